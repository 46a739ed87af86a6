import { StyleSheet } from 'react-native';
import { size, textWidth } from '../../../styles';
import { Row, Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

/** `{ [label]: value }` in two columns. Those with no value are left out. */
export function Facts({ facts }) {
  return (
    <Row wrap style={styles.facts}>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Stack key={label} accessible gap="none" style={styles.fact}>
            <Hint>{label}</Hint>
            <Text variant="strong">{value}</Text>
          </Stack>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start' },
  fact: { flexGrow: 1, flexBasis: '40%', minWidth: textWidth(size.word) },
});
