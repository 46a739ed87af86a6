import { isPausedOn } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { selectRoutines } from '../../store/selectors/records';
import { dayAndMonth } from '../../text/dates';
import { LineWithLink } from './LineWithLink';

function selectLine(state) {
  const today = state.clock.date;
  const on = selectRoutines(state).filter(({ isActive }) => isActive);
  const paused = on.filter((routine) => isPausedOn(routine, today));
  if (paused.length === 0) return null;
  const ends = new Set(paused.map(({ pause }) => pause.to));
  const [end] = ends;
  const several = paused.length === on.length ? 'Your routines are' : 'Some routines are';
  const who = paused.length === 1 ? `${paused[0].name} is` : several;
  return `${who} paused${ends.size === 1 && end ? ` until ${dayAndMonth(end, today)}` : ''}.`;
}

/** Says why routines are absent, for as long as they are. */
export function PauseLine() {
  const line = useSelector(selectLine);
  return line ? <LineWithLink text={line} link="Change" to="Pause" /> : null;
}
