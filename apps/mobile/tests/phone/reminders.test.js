import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { addRoutine, sync } from '../store/support/person';
import { control, follow, newPhone, openApp, settle, tap } from './support/app';
import { nativeModules, notifications, openAlarmSettings } from './support/notifications';
import { pick } from './support/picker';
import { system } from './support/system';

const OFF = 'Notifications are off in system settings';
const pendingTimes = () =>
  [...notifications.pending.values()].map(
    ({ trigger: { timestamp, year, month, day, hour, minute } }) =>
      new Date(timestamp ?? Date.UTC(year, month - 1, day, hour, minute)).toISOString(),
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

async function returnToApp() {
  act(() => phone.services.appEvents.onForeground.fire());
  await settle();
}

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
  expect(nativeModules.ExpoNotificationScheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('allowing notifications in the system settings takes effect on return', async () => {
  notifications.permission = 'denied';
  await tap('Reminder', 'switch');
  await tap('Save routine');
  await tap('Edit');
  expect(screen.getByText(OFF)).toBeVisible();

  notifications.permission = 'granted';
  await returnToApp();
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

test('a failure to schedule is said at once, and shown until another try works', async () => {
  notifications.fails = () => true;
  await tap('Reminder', 'switch');
  await tap('Save routine');
  expect(screen.getByText("Some reminders couldn't be set. Settings says why.")).toBeVisible();
  expect(screen.getByText(/^Reminder at .* · May not ring/)).toBeVisible();

  await tap('Back');
  await tap('Settings', 'tab');
  expect(screen.getByText('Failed to schedule the notification.')).toBeVisible();
  notifications.fails = () => false;
  await tap('Try again');
  expect(screen.queryByText('Failed to schedule the notification.')).toBeNull();
  expect(pendingTimes()[0]).toBe('2027-03-01T21:00:00.000Z');
});

describe('without exact alarms', () => {
  const offers = () => screen.queryAllByRole('button', { name: 'Open alarm settings' });
  const ON_ANDROID_ONLY = Platform.select({ android: 1, ios: 0 });

  beforeEach(async () => {
    Object.assign(notifications, { permission: 'granted', allowsExactAlarms: false });
    await returnToApp();
  });

  test('the editor leads to the setting, on Android only', async () => {
    expect(offers()).toHaveLength(0);
    await tap('Reminder', 'switch');
    offers().forEach((offer) => fireEvent.press(offer));
    await settle();
    expect(openAlarmSettings).toHaveBeenCalledTimes(ON_ANDROID_ONLY);
  });

  test('Settings offers it until it is allowed, and then the alarms are set again', async () => {
    await tap('Reminder', 'switch');
    await tap('Save routine');
    expect(screen.queryAllByText(/May be delayed/)).toHaveLength(ON_ANDROID_ONLY);
    await tap('Back');
    await tap('Settings', 'tab');
    expect(offers()).toHaveLength(ON_ANDROID_ONLY);

    const schedule = nativeModules.ExpoNotificationScheduler.scheduleNotificationAsync.mockClear();
    notifications.allowsExactAlarms = true;
    await returnToApp();
    expect(offers()).toHaveLength(0);
    expect(schedule).toHaveBeenCalledTimes(ON_ANDROID_ONLY * pendingTimes().length);
  });

  test('someone with no reminder is not told about it', async () => {
    await follow('selfcare://settings');
    expect(screen.getByText('Allowed')).toBeVisible();
    expect(offers()).toHaveLength(0);
  });
});

test.each([
  [true, /^Reminder at 21.00$/],
  [false, /^Reminder at \D*9.00/],
])("with the phone's 24-hour switch at %s, a time reads %s", async (uses24hourClock, text) => {
  Object.assign(system, { uses24hourClock });
  await tap('Reminder', 'switch');
  await tap('Save routine');
  expect(screen.getByText(text)).toBeVisible();
});

test('a tap on a reminder opens Today, from wherever the app was', async () => {
  await tap('Back');
  await tap('Back');
  await tap('Settings', 'tab');
  await tap(/Cycle/);
  await act(() => notifications.tap());
  await settle();
  expect(control('Today', 'tab')).toBeSelected();
});
