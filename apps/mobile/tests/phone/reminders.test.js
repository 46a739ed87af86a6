import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { addRoutine, sync } from '../store/support/person';
import { control, newPhone, openApp, settle, tap } from './support/app';
import { notifications } from './support/notifications';
import { pick } from './support/picker';

const OFF = 'Notifications are off in system settings';
const pendingTimes = () =>
  [...notifications.pending.values()].map(({ trigger: { date, year, month, day, hour, minute } }) =>
    new Date(date ?? Date.UTC(year, month - 1, day, hour, minute)).toISOString(),
  );

let phone;
beforeEach(async () => {
  phone = await newPhone();
  addRoutine(phone, ['Cleanse'], { timeSlot: 'evening' });
  await sync(phone);
  await openApp(phone);
  await tap('Cleanse');
  await tap('Edit');
});

test.each([
  ['refused at the prompt', { answer: 'refusedOnce' }],
  ['refused for good', { permission: 'denied' }],
  ['switched off in the settings', { permission: 'switchedOff' }],
])('12. Denied reminders: %s', async (_, system) => {
  Object.assign(notifications, system);
  await tap('Reminder', 'switch');
  expect(screen.getByText(OFF)).toBeVisible();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await tap('Save routine');
  expect(screen.getByText(/^Reminder at .* · Not allowed on this device$/)).toBeVisible();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('allowing notifications in the system settings takes effect on return', async () => {
  notifications.permission = 'denied';
  await tap('Reminder', 'switch');
  await tap('Save routine');
  await tap('Edit');
  expect(screen.getByText(OFF)).toBeVisible();

  notifications.permission = 'granted';
  act(() => phone.services.appEvents.onForeground.fire());
  await settle();
  expect(screen.queryByText(OFF)).toBeNull();
  expect(pendingTimes()[0]).toBe('2027-03-01T21:00:00.000Z');
});

test('a reminder rings at the picked time, until the routine is switched off', async () => {
  await tap('Reminder', 'switch');
  expect(await pick('Reminder time', 'time', '2023-01-01T19:45:00Z')).toEqual({
    shown: '2023-01-01T21:00:00.000Z',
    timeZoneName: 'UTC',
  });
  await tap('Save routine');
  expect(pendingTimes().slice(0, 2)).toEqual([
    '2027-03-01T19:45:00.000Z',
    '2027-03-02T19:45:00.000Z',
  ]);

  await tap('Active', 'switch');
  expect(pendingTimes()).toEqual([]);
});

test('a tap on a reminder opens Today, from wherever the app was', async () => {
  await tap('Back');
  await tap('Back');
  await tap('Settings', 'tab');
  await tap(/Cycle/);
  act(notifications.tap);
  await settle();
  expect(control('Today', 'tab')).toBeSelected();
});
