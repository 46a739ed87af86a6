import { PURGE_AFTER_DAYS } from '@selfcare/records';
import { useCallback } from 'react';
import { useConfirm } from './useDialog';
import { useUndoableEdit } from './useEdit';

/** Asks, deletes a routine or a product with `thunk`, and offers Undo. `leave` closes its screen. */
export function useDeletion() {
  const confirm = useConfirm();
  const editWithUndo = useUndoableEdit();
  return useCallback(
    async ({ what, name, effect, thunk, leave }) => {
      const isSure = await confirm({
        title: `Delete “${name}”?`,
        message: `${effect} You can restore it from Settings for ${PURGE_AFTER_DAYS} days.`,
        action: `Delete ${what}`,
      });
      const options = { isForNextScreen: Boolean(leave) };
      if (isSure && editWithUndo(thunk, `Deleted the ${what}`, options)) leave?.();
    },
    [confirm, editWithUndo],
  );
}
