import { cycleOn, cyclePosition, whyNoPhase } from '@selfcare/planner';
import { PHASES, RANGES } from '@selfcare/records';
import { PHASE } from './labels.js';
import { capitalized, dotted, listed, lowerFirst } from './words.js';

/** For the reasons of the planner's `whyNoPhase`: the state, and what will end it. */
export const NO_PHASE = {
  paused: { label: 'Cycle paused', until: 'until you end the pause' },
  noPeriod: { label: 'No period logged yet', until: 'until you log a period' },
  tooLong: {
    label: `No phase after day ${RANGES.cycleDay.maximum}`,
    until: 'until you log a period',
  },
};

export const describeLeftOut = (reason) =>
  `Steps that follow your cycle are left out ${NO_PHASE[reason].until}.`;

/** A day's place in the cycle. It is an estimate if it counts from a period that nobody logged. */
export const describePosition = ({ phase, day }, isEstimate) =>
  `${PHASE[phase].label} · day ${day}${isEstimate ? ' (estimate)' : ''}`;

/** Where the cycle of someone who tracks it stands today. */
export function describeCycle(settings, today) {
  const position = cyclePosition(settings, today);
  return position
    ? describePosition(position, cycleOn(settings, today).estimated)
    : NO_PHASE[whyNoPhase(settings, today)].label;
}

/** For `cycleDays`, or one phase of the planner's `phaseDays`. */
export function describeDayRange(days) {
  if (!days) return 'No such day';
  if (!days.last) return `Day ${days.first} onwards`;
  return days.first === days.last ? `Day ${days.first}` : `Days ${days.first}–${days.last}`;
}

/** "Luteal phase · Cycle days 14–25", or nothing for a routine or step that has neither. */
export function describeCycleTies({ cyclePhases, cycleDays }) {
  const chosen = PHASES.filter((phase) => cyclePhases?.includes(phase));
  return dotted(
    chosen.length > 0 && capitalized(`${listed(chosen)} ${chosen.length > 1 ? 'phases' : 'phase'}`),
    cycleDays && `Cycle ${lowerFirst(describeDayRange(cycleDays))}`,
  );
}
