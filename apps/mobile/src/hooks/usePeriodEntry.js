import { DEFAULT_LENGTHS } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { hasErrors, recordErrors } from '../forms/errors';
import { RefusedEdit } from '../store/edits/commit';
import { selectToday } from '../store/selectors/plan';
import { dayAndMonth } from '../text/dates';
import { useNotice } from './useEdit';

/** `save(period, thunk)` checks a period, stores it and offers Undo; or it sets `errors`. */
export function usePeriodEntry(onSaved) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const today = useSelector(selectToday);
  const [errors, setErrors] = useState({});

  function save(period, thunk) {
    const found = recordErrors('period', { ...DEFAULT_LENGTHS, ...period });
    setErrors(found);
    if (hasErrors(found)) return;
    try {
      notify(`Period start saved: ${dayAndMonth(period.start, today)}`, dispatch(thunk));
      onSaved?.();
    } catch (error) {
      if (!(error instanceof RefusedEdit)) throw error;
      setErrors({ start: error.message });
    }
  }

  return { errors, save, today };
}
