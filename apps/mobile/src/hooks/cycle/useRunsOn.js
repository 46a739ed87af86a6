import { useSelector } from 'react-redux';
import { setRunsOn } from '../../store/edits/cycle';
import { selectToday } from '../../store/selectors/plan';
import { dayAndMonth } from '../../text/dates';
import { useUndoableEdit } from '../useEdit';

/** `(cycle, runsOn)` says that no period followed that cycle's, or takes it back, and offers Undo. */
export function useRunsOn(onDone) {
  const editWithUndo = useUndoableEdit();
  const today = useSelector(selectToday);
  return (cycle, runsOn) => {
    const text = runsOn
      ? `One long cycle from ${dayAndMonth(cycle.start, today)}`
      : 'Periods are estimated again';
    editWithUndo(setRunsOn(cycle, runsOn), text);
    onDone?.();
  };
}
