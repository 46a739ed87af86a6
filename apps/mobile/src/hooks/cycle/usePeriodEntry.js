import { DEFAULT_LENGTHS } from '@selfcare/planner';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { hasErrors } from '../../forms/errors';
import { recordErrors } from '../../forms/recordErrors';
import { selectCycleGaps, selectToday } from '../../store/selectors/plan';
import { dayAndMonth } from '../../text/dates';
import { attempt } from '../useEdit';
import { useNotice } from '../useNotice';

const overlap = (gap, other) => gap.from < other.to && other.from < gap.to;

/**
 * `save(period, thunk, movedFrom)` checks a period, stores it and offers Undo; or sets `errors`. If
 * that opens a `gap` with room for an unlogged period, `onSaved` is left to whoever asks about it.
 */
export function usePeriodEntry(onSaved) {
  const store = useStore();
  const notify = useNotice();
  const today = useSelector(selectToday);
  const [errors, setErrors] = useState({});
  const [gap, setGap] = useState(null);

  function save(period, thunk, movedFrom) {
    const found = recordErrors('period', { ...DEFAULT_LENGTHS, ...period });
    setErrors(found);
    if (hasErrors(found)) return;
    const known = selectCycleGaps(store.getState());
    const { result: undo, reason } = attempt(store.dispatch, thunk);
    if (reason) return setErrors({ start: reason });
    const start = dayAndMonth(period.start, today);
    const isMoved = movedFrom && movedFrom !== period.start;
    notify(
      isMoved
        ? `Period start moved from ${dayAndMonth(movedFrom, today)} to ${start}`
        : `Period start saved: ${start}`,
      undo,
    );
    const opened = selectCycleGaps(store.getState()).find(
      (each) => !known.some((other) => overlap(each, other)),
    );
    if (opened) setGap(opened);
    else onSaved?.();
  }

  return { errors, save, gap, today };
}
