import { useSelector } from 'react-redux';
import { setRunsOn } from '../../store/edits/cycle';
import { selectToday } from '../../store/selectors/plan';
import { dayAndMonth } from '../../text/dates';
import { useEdit } from '../useEdit';
import { useNotice } from '../useNotice';

/** `(cycle, runsOn)` says that no period followed that cycle's, or takes it back, and offers Undo. */
export function useRunsOn(onDone) {
  const edit = useEdit();
  const notify = useNotice();
  const today = useSelector(selectToday);
  return (cycle, runsOn) => {
    const done = edit(setRunsOn(cycle, runsOn));
    const text = runsOn
      ? `One long cycle from ${dayAndMonth(cycle.start, today)}`
      : 'Periods are estimated again';
    if (done) notify(text, done.result);
    onDone?.();
  };
}
