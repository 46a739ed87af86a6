import { Platform } from 'react-native';
import { createLocalPushChannel } from '../../../src/services/reminders/pushChannel';
import { createReminders } from '../../../src/services/reminders/reminders';
import { refreshReminders } from '../../../src/store/reminders/refresh';
import { aloneDevice, marchNoon } from '../../store/support/aloneDevice';
import { addRoutine } from '../../store/support/person';
import { nativeModules, notifications } from '../support/notifications';

let reminders;
const pending = () => [...notifications.pending.values()];
const pendingBodies = () => pending().map(({ content }) => content.body);
const reminder = (body) => ({
  key: body,
  at: Date.UTC(2027, 2, 1, 20),
  timeZone: 'UTC',
  title: 'Time',
  body,
});

/** Android is given the instant; iOS the wall time with no zone, which travels with the person. */
const triggerOf = (instant, [month, day, hour, minute]) =>
  Platform.select({
    android: { type: 'date', timestamp: Date.parse(instant), channelId: 'reminders' },
    ios: { type: 'calendar', year: 2027, month, day, hour, minute, repeats: false },
  });

async function triggersFor(routine, { now, timeZone }) {
  jest.setSystemTime(Date.parse(now));
  const device = await aloneDevice({ now: () => Date.now() });
  device.timeZone = timeZone;
  device.services.reminders = reminders;
  addRoutine(device, ['Cleanse'], { reminderEnabled: true, ...routine });
  await device.dispatch(refreshReminders());
  return pending().map(({ trigger }) => trigger);
}

beforeEach(() => {
  reminders = createReminders();
  jest.setSystemTime(marchNoon(1));
  notifications.permission = 'granted';
});

test('Mondays at 20:00 in Stockholm stay at 20:00 when the clocks change', async () => {
  const routine = { reminderTime: '20:00', defaultSchedule: { kind: 'weekdays', weekdays: [1] } };
  const place = { now: '2027-03-20T12:00Z', timeZone: 'Europe/Stockholm' };
  expect(await triggersFor(routine, place)).toEqual([
    triggerOf('2027-03-22T19:00Z', [3, 22, 20, 0]),
    triggerOf('2027-03-29T18:00Z', [3, 29, 20, 0]),
  ]);
});

test.each([
  [
    'skipped',
    '2027-03-27T12:00Z',
    [
      triggerOf('2027-03-28T01:30Z', [3, 28, 3, 30]),
      triggerOf('2027-03-29T00:30Z', [3, 29, 2, 30]),
    ],
  ],
  [
    'repeated',
    '2027-10-30T12:00Z',
    [
      triggerOf('2027-10-31T00:30Z', [10, 31, 2, 30]),
      triggerOf('2027-11-01T01:30Z', [11, 1, 2, 30]),
    ],
  ],
])('02:30 in Berlin has one reminder on the night it is %s', async (_, now, expected) => {
  const triggers = await triggersFor({ reminderTime: '02:30' }, { now, timeZone: 'Europe/Berlin' });
  expect(triggers.slice(0, 2)).toEqual(expected);
});

test('what is no longer planned is cancelled, and the latest of two quick plans stands', async () => {
  await Promise.all([
    reminders.replace(['Old', 'Kept'].map(reminder)),
    reminders.replace(['Kept', 'New'].map(reminder)),
  ]);
  expect(pendingBodies()).toEqual(['Kept', 'New']);
});

test('an unchanged reminder is set again only on Android, by a new run of the app', async () => {
  await reminders.replace([reminder('Kept')]);
  await reminders.replace([reminder('Kept')]);
  await createReminders().replace([reminder('Kept')]);
  expect(nativeModules.ExpoNotificationScheduler.scheduleNotificationAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 2 }),
  );
  expect(pendingBodies()).toEqual(['Kept']);
});

test('withdrawing the permission cancels what is pending', async () => {
  await reminders.replace([reminder('Planned')]);
  notifications.permission = 'denied';
  await reminders.replace([reminder('Planned')]);
  expect(pending()).toEqual([]);
});

test('only Android gets a channel, and before it is asked for the permission', async () => {
  notifications.permission = 'undetermined';
  expect(await reminders.permission()).toBe('undetermined');
  expect(await reminders.requestPermission()).toBe('granted');
  expect([...notifications.channels]).toEqual(Platform.OS === 'android' ? ['reminders'] : []);
});

test('in Expo Go, which refuses to make a channel, it still asks and schedules', async () => {
  Object.assign(notifications, { isExpoGo: true, permission: 'undetermined' });
  expect(await reminders.requestPermission()).toBe('granted');
  await reminders.replace([reminder('Planned')]);
  expect(pendingBodies()).toEqual(['Planned']);
});

test("switching off Android's channel counts as denying the permission", async () => {
  notifications.isChannelOff = true;
  expect(await reminders.permission()).toBe(Platform.select({ ios: 'granted', android: 'denied' }));
});

test('a reminder that fails is reported, and the ones behind it are scheduled', async () => {
  notifications.fails = ({ content }) => content.body === 'First';
  await expect(reminders.replace(['First', 'Second'].map(reminder))).rejects.toThrow('Failed');
  expect(pendingBodies()).toEqual(['Second']);
});

describe('the local PushChannel', () => {
  const channel = createLocalPushChannel({ reminders: createReminders() });

  test('has a token when notifications are allowed, and none when they are not', async () => {
    expect(await channel.register()).toBe(`local-${Platform.OS}`);
    notifications.permission = 'denied';
    expect(await channel.register()).toBeNull();
  });

  test('hands a message to a handler until that is removed', () => {
    const handler = jest.fn();
    const stop = channel.onMessage(handler);
    channel.deliver('first');
    stop();
    channel.deliver('second');
    expect(handler.mock.calls).toEqual([['first']]);
  });
});
