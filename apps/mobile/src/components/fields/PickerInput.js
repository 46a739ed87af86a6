import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useContext, useImperativeHandle, useState } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { useColors } from '../../../styles';
import { dateWithYear, timeOfDay } from '../../text/dates';
import { FieldContext, useInputStyles } from './Field';
import { Stack } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

// The picker works in UTC, so that no zone can move the day or the time that was chosen.
const MODES = {
  date: {
    toPicker: (date) => new Date(`${date}T12:00:00Z`),
    fromPicker: (picked) => picked.toISOString().slice(0, 10),
    describe: dateWithYear,
    iosDisplay: 'inline',
  },
  time: {
    toPicker: (time) => new Date(`2023-01-01T${time}:00Z`),
    fromPicker: (picked) => picked.toISOString().slice(11, 16),
    describe: timeOfDay,
    iosDisplay: 'spinner',
  },
};

/** The system's picker for a `date` (YYYY-MM-DD) or a `time` (HH:mm). */
export function PickerInput({ mode, label, value, max, error, onChange }) {
  const input = useInputStyles();
  const colors = useColors();
  const now = useSelector(({ clock }) => clock[mode]);
  const [isOpen, setIsOpen] = useState(false);
  const { toPicker, fromPicker, describe, iosDisplay } = MODES[mode];
  const shown = value ? describe(value) : `Choose a ${mode}`;
  const picker = {
    mode,
    value: toPicker(value ?? now),
    maximumDate: max && toPicker(max),
    timeZoneName: 'UTC',
    onValueChange: (_, picked) => onChange(fromPicker(picked)),
  };

  function open() {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports no choice of what is already marked.
    if (!value) onChange(now);
    setIsOpen(!value || !isOpen);
  }
  useImperativeHandle(useContext(FieldContext).inputRef, () => ({ focus: open }));

  return (
    <Stack gap="sm">
      <Tappable
        label={`${label}: ${shown}`}
        onPress={open}
        style={[input.box, error && input.invalid]}
      >
        <Text tone={value ? 'text' : 'muted'}>{shown}</Text>
      </Tappable>
      {isOpen && value && (
        <DateTimePicker {...picker} display={iosDisplay} accentColor={colors.accentText} />
      )}
    </Stack>
  );
}
