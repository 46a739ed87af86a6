import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { NotAllowed } from '../store/edits/commit';
import { useNotice } from './useNotice';

/** Dispatches an edit and returns `{ result }`. If it is refused, says why and returns null. */
export function useEdit() {
  const dispatch = useDispatch();
  const notify = useNotice();
  return useCallback(
    (thunk) => {
      try {
        return { result: dispatch(thunk) };
      } catch (error) {
        if (!(error instanceof NotAllowed)) throw error;
        notify(error.message);
        return null;
      }
    },
    [dispatch, notify],
  );
}
