import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { DialogContext } from '../../hooks/useDialog';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** An action of a menu has an icon or a category; the answer to a question is a button. */
function Option({ label, icon, category, isDestructive, onPress }) {
  if (!icon && !category)
    return <Button label={label} tone={isDestructive ? 'danger' : 'outline'} onPress={onPress} />;
  return (
    <ListRow
      icon={icon}
      category={category}
      title={label}
      tone={isDestructive ? 'error' : undefined}
      endIcon={null}
      onPress={onPress}
    />
  );
}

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
          <View>
            {dialog.options.map((option) => (
              <Option key={option.id ?? option.label} {...option} onPress={() => answer(option)} />
            ))}
          </View>
        </Sheet>
      )}
    </DialogContext>
  );
}
