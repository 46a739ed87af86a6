import { useMemo, useRef, useState } from 'react';
import { DialogContext } from '../../hooks/useDialog';
import { lateSheet } from './lateSheet';

const DialogSheet = lateSheet('DialogSheet');

/** One sheet for every question, since iOS can't show a second while the first is closing. */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const settle = useRef(null);
  const dialogs = useMemo(
    () => ({
      ask: (question) =>
        new Promise((resolve) => {
          settle.current = resolve;
          setDialog({ ...question, isOpen: true });
        }),
      answer(option) {
        setDialog((shown) => (shown?.isOpen ? { ...shown, isOpen: false } : shown));
        settle.current?.(option);
      },
    }),
    [],
  );
  const { answer } = dialogs;

  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog && <DialogSheet {...dialog} onAnswer={answer} onClose={() => answer(null)} />}
    </DialogContext>
  );
}
