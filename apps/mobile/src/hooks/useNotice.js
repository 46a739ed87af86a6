import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { noticeShown } from '../store/slices/notice';

export function useNotice() {
  const dispatch = useDispatch();
  return useCallback((text, undo) => dispatch(noticeShown({ text, undo })), [dispatch]);
}
