import { View } from 'react-native';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from './Sheet';
import { Text } from '../common/Text';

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

/** A question or a menu, as `useDialog` describes it. */
export function DialogSheet({ message, options, onAnswer, ...sheet }) {
  return (
    <Sheet {...sheet}>
      {message && (
        <Text tone="muted" centered>
          {message}
        </Text>
      )}
      <View>
        {options.map((option) => (
          <Option key={option.id ?? option.label} {...option} onPress={() => onAnswer(option)} />
        ))}
      </View>
    </Sheet>
  );
}
