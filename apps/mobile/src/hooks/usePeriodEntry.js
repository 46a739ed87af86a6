import { DEFAULT_LENGTHS } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { hasErrors, recordErrors } from '../forms/errors';
import { NotAllowed } from '../store/edits/commit';
import { selectToday } from '../store/selectors/plan';
import { dayAndMonth } from '../text/dates';
import { useNotice } from './useNotice';

/** `save(period, thunk, movedFrom)` checks a period, stores it and offers Undo; or sets `errors`. */
export function usePeriodEntry(onSaved) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const today = useSelector(selectToday);
  const [errors, setErrors] = useState({});

  function save(period, thunk, movedFrom) {
    const found = recordErrors('period', { ...DEFAULT_LENGTHS, ...period });
    setErrors(found);
    if (hasErrors(found)) return;
    try {
      const start = dayAndMonth(period.start, today);
      const isMoved = movedFrom && movedFrom !== period.start;
      notify(
        isMoved
          ? `Period start moved from ${dayAndMonth(movedFrom, today)} to ${start}`
          : `Period start saved: ${start}`,
        dispatch(thunk),
      );
      onSaved?.();
    } catch (error) {
      if (!(error instanceof NotAllowed)) throw error;
      setErrors({ start: error.message });
    }
  }

  return { errors, save, today };
}
