import { wallClockAt } from '@selfcare/planner';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { identifierOf, reminderChanges } from './reminderChanges';

const CHANNEL = 'reminders';
const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
const { HIGH, NONE } = Notifications.AndroidImportance;
const queue = pLimit(1);

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * Android shows no permission prompt before a channel exists. Expo Go refuses to make one, and the
 * library then rings on a channel of its own. Resolves to the channel as the person has set it.
 */
async function ensureChannel() {
  if (Platform.OS !== 'android') return null;
  const channel = { name: 'Routine reminders', importance: HIGH };
  return Notifications.setNotificationChannelAsync(CHANNEL, channel).catch(() => null);
}

/** On iOS a calendar trigger follows the person into a new time zone. Android has none. */
function triggerFor({ at, timeZone }) {
  if (Platform.OS !== 'ios') return { type: DATE, date: at, channelId: CHANNEL };
  const { date, time } = wallClockAt(at, timeZone);
  const [year, month, day, hour, minute] = [...date.split('-'), ...time.split(':')].map(Number);
  return { type: CALENDAR, year, month, day, hour, minute };
}

// After one refusal, Android gives the same answer as before it was ever asked.
let wasDenied = false;

// On Android, `granted` can stay true while the app's notifications are switched off.
function stateOf({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted && !wasDenied ? 'undetermined' : 'denied';
}

async function permission() {
  const state = stateOf(await Notifications.getPermissionsAsync());
  const isChannelOff = state === 'granted' && (await ensureChannel())?.importance === NONE;
  return isChannelOff ? 'denied' : state;
}

function schedule(reminder) {
  const { at, title, body } = reminder;
  return Notifications.scheduleNotificationAsync({
    identifier: identifierOf(reminder),
    content: { title, body, sound: true },
    // A time in the past would never ring. A trigger with no time rings at once.
    trigger: at > Date.now() ? triggerFor(reminder) : { channelId: CHANNEL },
  });
}

async function replace(planned, overdue = []) {
  const isWanted = planned.length + overdue.length > 0 && (await permission()) === 'granted';
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const { toCancel, toSchedule } = reminderChanges(
    pending.map(({ identifier }) => identifier),
    isWanted ? { planned, overdue } : {},
  );
  // One refusal must not cost the reminders behind it.
  const errors = [];
  const keep = (error) => errors.push(error);
  for (const identifier of toCancel)
    await Notifications.cancelScheduledNotificationAsync(identifier).catch(keep);
  for (const reminder of toSchedule) await schedule(reminder).catch(keep);
  if (errors.length > 0) throw errors[0];
}

export const reminders = {
  ringOnlyWhileOpen: false,
  /** Resolves to granted, denied or undetermined. */
  permission,
  async requestPermission() {
    await ensureChannel();
    wasDenied = (await Notifications.requestPermissionsAsync()).status !== 'granted';
    return wasDenied ? 'denied' : 'granted';
  },
  openSettings: () => Linking.openSettings(),
  /** Whether Android may delay reminders, until the person allows exact alarms. */
  async mayBeDelayed() {
    const { granted, canAskAgain } = await Notifications.getExactAlarmPermissionsAsync();
    return !granted && canAskAgain;
  },
  openAlarmSettings: () => Notifications.requestExactAlarmPermissionsAsync(),
  replace: (planned, overdue) => queue(() => replace(planned, overdue)),
  onOpened(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
