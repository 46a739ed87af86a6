import { PURGE_AFTER_DAYS } from '@selfcare/records';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { noticeShown } from '../store/slices/notice';
import { useConfirm } from './useDialog';
import { useEdit } from './useEdit';

/** Asks, deletes a routine or a product with `thunk`, and offers Undo. `leave` closes its screen. */
export function useDeletion() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const edit = useEdit();
  return useCallback(
    async ({ what, name, effect, thunk, leave }) => {
      const isSure = await confirm({
        title: `Delete “${name}”?`,
        message: `${effect} You can restore it from Settings for ${PURGE_AFTER_DAYS} days.`,
        action: `Delete ${what}`,
      });
      const deletion = isSure && edit(thunk);
      if (!deletion) return;
      const notice = { text: `Deleted the ${what}`, undo: deletion.result };
      dispatch(noticeShown({ ...notice, isForNextScreen: Boolean(leave) }));
      leave?.();
    },
    [confirm, dispatch, edit],
  );
}
