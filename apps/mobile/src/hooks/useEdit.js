import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { NotAllowed } from '../store/edits/commit';
import { noticeShown } from '../store/slices/notice';
import { useNotice } from './useNotice';

/** `{ result }` of an edit, or the `reason` why it is not allowed. */
export function attempt(dispatch, thunk) {
  try {
    return { result: dispatch(thunk) };
  } catch (error) {
    if (!(error instanceof NotAllowed)) throw error;
    return { reason: error.message };
  }
}

/** Dispatches an edit and returns `{ result }`. If it is refused, says why and returns null. */
export function useEdit() {
  const dispatch = useDispatch();
  const notify = useNotice();
  return useCallback(
    (thunk) => {
      const outcome = attempt(dispatch, thunk);
      if (outcome.reason) notify(outcome.reason);
      return outcome.reason ? null : outcome;
    },
    [dispatch, notify],
  );
}

/** The same for an edit that returns its Undo, which a notice then offers beside `text`. */
export function useUndoableEdit() {
  const dispatch = useDispatch();
  const edit = useEdit();
  return useCallback(
    (thunk, text, options) => {
      const outcome = edit(thunk);
      if (outcome) dispatch(noticeShown({ text, undo: outcome.result, ...options }));
      return outcome;
    },
    [dispatch, edit],
  );
}

/** The same from a sheet, which it closes. If the edit is refused, it returns why, for a field to show. */
export function useSheetAction(close) {
  const dispatch = useDispatch();
  return (thunk, text) => {
    const { result: undo, reason } = attempt(dispatch, thunk);
    dispatch(noticeShown({ text: reason ?? text, undo }));
    if (!reason) close();
    return reason;
  };
}
