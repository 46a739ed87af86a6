import { StyleSheet } from 'react-native';
import { size, textWidth } from '../../../styles';
import { IconButton } from '../common/Button';
import { Field } from './Field';
import { PickerInput } from './PickerInput';
import { Row, Stack } from '../common/Stack';

/** A date or, with `mode="time"`, a time of day. An `optional` one can be cleared. */
export function DateField({ mode = 'date', label, hint, error, optional, ...props }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="xs" wrap style={styles.row}>
        <Stack style={styles.picker}>
          <PickerInput mode={mode} label={label} error={error} {...props} />
        </Stack>
        {optional && props.value && (
          <IconButton
            icon="close-circle-outline"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => props.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(size.shortLabel) },
});
