import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { DialogContext } from '../../hooks/useDialog';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** An action of a menu has an icon; the answer to a question is a button. */
function Option({ label, icon, isDestructive, onPress }) {
  if (!icon)
    return <Button label={label} tone={isDestructive ? 'danger' : 'outline'} onPress={onPress} />;
  return (
    <ListRow
      icon={icon}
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
          <View>
            {dialog.options.map((option) => (
              <Option key={option.label} {...option} onPress={() => answer(option)} />
            ))}
          </View>
        </Sheet>
      )}
    </DialogContext>
  );
}
