import dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tap } from './app';

async function pickOnAndroid(field, mode, timestamp) {
  const { open } = mode === 'date' ? dateDialog : timeDialog;
  open.mockResolvedValueOnce({ action: `${mode}SetAction`, timestamp });
  await tap(field);
  const [{ value, timeZoneName, is24Hour }] = open.mock.lastCall;
  // Without this, or a `locale` on iOS, the picker follows the phone's 24-hour switch.
  expect(is24Hour).toBeUndefined();
  return { shown: value, timeZoneName };
}

async function pickOnIos(field, mode, timestamp) {
  await tap(field);
  const picker = screen.UNSAFE_getByProps({ mode, enabled: true });
  const { date, timeZoneName, locale } = picker.props;
  expect(locale).toBeUndefined();
  fireEvent(picker, 'change', { nativeEvent: { timestamp } });
  await tap(field);
  return { shown: date, timeZoneName };
}

/** Opens a field's system picker and chooses an instant. Resolves to what the picker opened on. */
export async function pick(label, mode, chosen) {
  const pickOn = Platform.OS === 'ios' ? pickOnIos : pickOnAndroid;
  const { shown, timeZoneName } = await pickOn(new RegExp(`^${label}:`), mode, Date.parse(chosen));
  return { shown: new Date(shown).toISOString(), timeZoneName };
}
