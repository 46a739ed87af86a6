import { useNavigation } from '@react-navigation/native';
import { Tappable } from '../common/Tappable';
import { Hint, Text } from '../common/Text';

/** A quiet sentence that ends in a `link`. A tap anywhere on it opens the screen `to`. */
export function LineWithLink({ text, link, to }) {
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate(to)}>
      <Hint>
        {text}{' '}
        <Text variant="label" tone="accentText">
          {link}
        </Text>
      </Hint>
    </Tappable>
  );
}
