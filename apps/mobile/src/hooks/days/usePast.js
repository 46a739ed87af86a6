import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLoaded } from '../useTask';

/**
 * The `data` or `error` of a thunk from store/history, or of none. While the screen is in front, it
 * is read again after each edit and each sync that brings something; the last data stays meanwhile.
 */
export function usePast(thunk) {
  const dispatch = useDispatch();
  const outbox = useSelector((state) => state.outbox);
  const cursor = useSelector((state) => state.sync.checkpoint.cursor);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- these two say when to read again
  const read = useCallback(() => dispatch(thunk), [dispatch, thunk, outbox, cursor]);
  return useLoaded(useIsFocused() && thunk ? read : null);
}
