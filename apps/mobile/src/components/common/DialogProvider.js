import { useCallback, useState } from 'react';
import { DialogContext } from '../../hooks/useDialog';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** One sheet for every question, since iOS can't show a second while the first is closing. */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const ask = useCallback(
    (question) => new Promise((resolve) => setDialog({ ...question, resolve, isOpen: true })),
    [],
  );

  function answer(option) {
    setDialog({ ...dialog, isOpen: false });
    dialog.resolve(option);
  }

  return (
    <DialogContext value={ask}>
      {children}
      {dialog && (
        <Sheet
          isOpen={dialog.isOpen}
          title={dialog.title}
          cancelLabel={dialog.cancelLabel}
          onClose={() => answer(null)}
        >
          {dialog.message && (
            <Text tone="muted" centered>
              {dialog.message}
            </Text>
          )}
          {dialog.options.map((option) => (
            <Button
              key={option.label}
              label={option.label}
              icon={option.icon}
              tone={option.tone ?? 'outline'}
              onPress={() => answer(option)}
            />
          ))}
        </Sheet>
      )}
    </DialogContext>
  );
}
