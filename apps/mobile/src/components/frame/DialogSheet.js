import { Button } from '../common/Button';
import { Stack } from '../common/Stack';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from './Sheet';
import { Text } from '../common/Text';

/** An action of a menu has an icon or a category; the answer to a question is a button. */
const isAction = ({ icon, category }) => Boolean(icon || category);

function Option({ label, icon, category, isDestructive, onPress }) {
  if (!isAction({ icon, category }))
    return <Button label={label} tone={isDestructive ? 'danger' : 'outline'} onPress={onPress} />;
  return (
    <MenuRow
      icon={icon}
      category={category}
      title={label}
      tone={isDestructive ? 'error' : undefined}
      onPress={onPress}
    />
  );
}

/** A question or a menu, as `useDialog` describes it. */
export function DialogSheet({ message, options, onAnswer, ...sheet }) {
  return (
    <Sheet {...sheet}>
      {message && (
        <Text tone="muted" centered>
          {message}
        </Text>
      )}
      <Stack gap={options.some(isAction) ? 'none' : 'md'}>
        {options.map((option) => (
          <Option key={option.id ?? option.label} {...option} onPress={() => onAnswer(option)} />
        ))}
      </Stack>
    </Sheet>
  );
}
