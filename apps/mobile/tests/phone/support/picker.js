import androidDialogs from '@react-native-community/datetimepicker/src/picker.android';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tap } from './app';

async function pickOnAndroid(field, mode, timestamp) {
  const { open } = androidDialogs[mode];
  open.mockResolvedValueOnce({ action: `${mode}SetAction`, timestamp });
  await tap(field);
  const [{ value, timeZoneName }] = open.mock.lastCall;
  return { shown: value, timeZoneName };
}

async function pickOnIos(field, mode, timestamp) {
  await tap(field);
  const picker = screen.UNSAFE_getByProps({ mode, enabled: true });
  const { date, timeZoneName } = picker.props;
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
