import { createContext, useCallback, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * `ask({ title, message, options, cancelLabel })` shows a sheet of options, each
 * `{ label, icon, isDestructive }`, and resolves to the one chosen, or to null.
 */
export const useDialog = () => useContext(DialogContext).ask;

/** Cancels the open question, if there is one. */
export function useDialogDismissal() {
  const { answer } = useContext(DialogContext);
  return useCallback(() => answer(null), [answer]);
}

/** Asks before something that can't be undone, and resolves to whether to go ahead. */
export function useConfirm() {
  const ask = useDialog();
  return useCallback(
    async ({ action, ...question }) =>
      Boolean(await ask({ ...question, options: [{ label: action, isDestructive: true }] })),
    [ask],
  );
}
