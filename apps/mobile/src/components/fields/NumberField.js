import { StyleSheet } from 'react-native';
import { size, space } from '../../../styles';
import { typedNumber } from '../../forms/typedNumber';
import { lowerFirst } from '../../text/words';
import { IconButton } from '../common/Button';
import { Field, FieldLabel } from './Field';
import { Row, Stack } from '../common/Stack';
import { Input } from './TextField';

/** A whole number to type or to step through `range`. `onChange` gets text if it isn't one. */
export function NumberField({ label, name = label, unit, value, range, hint, error, onChange }) {
  const step = (by) => {
    const next = Number.isInteger(value) ? value + by : range.minimum;
    onChange(Math.min(range.maximum, Math.max(range.minimum, next)));
  };
  return (
    <Field hint={hint} error={error}>
      <Row gap="sm" wrap>
        <Stack gap="none" style={styles.label}>
          <FieldLabel>{unit ? `${label} (${unit})` : label}</FieldLabel>
        </Stack>
        <Row gap="none">
          <IconButton
            icon="remove-circle-outline"
            scale="lg"
            tone="accentText"
            label={`Decrease ${lowerFirst(name)}`}
            onPress={() => step(-1)}
          />
          <Input
            label={name}
            error={error}
            value={String(value ?? '')}
            inputMode="numeric"
            selectTextOnFocus
            onChange={(text) => onChange(typedNumber(text))}
            style={styles.input}
          />
          <IconButton
            icon="add-circle-outline"
            scale="lg"
            tone="accentText"
            label={`Increase ${lowerFirst(name)}`}
            onPress={() => step(1)}
          />
        </Row>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: size.shortLabel },
  input: { width: size.numberInput, paddingHorizontal: space.xs, textAlign: 'center' },
});
