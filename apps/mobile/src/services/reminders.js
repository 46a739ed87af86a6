import { wallClockAt } from '@selfcare/planner';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

const CHANNEL = 'reminders';
const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
const inTurn = pLimit(1);

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android shows no permission prompt before a channel exists.
const createChannel = async () =>
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Routine reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });

/** On iOS a calendar trigger follows the person into a new time zone. Android has none. */
function triggerFor({ at, timeZone }) {
  if (Platform.OS !== 'ios') return { type: DATE, date: at, channelId: CHANNEL };
  const { date, time } = wallClockAt(at, timeZone);
  const [year, month, day, hour, minute] = [...date.split('-'), ...time.split(':')].map(Number);
  return { type: CALENDAR, year, month, day, hour, minute };
}

// After one refusal, Android gives the same answer as before it was ever asked.
let wasRefused = false;

// On Android, `granted` can stay true while the app's notifications are switched off.
function stateOf({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted && !wasRefused ? 'undetermined' : 'denied';
}

const permission = async () => stateOf(await Notifications.getPermissionsAsync());

const identifierOf = ({ at, timeZone, title, body }) => [at, timeZone, title, body].join('|');

async function replace(planned) {
  const wanted = planned.length > 0 && (await permission()) === 'granted' ? planned : [];
  const wantedIds = new Set(wanted.map(identifierOf));
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const pendingIds = new Set(pending.map(({ identifier }) => identifier));
  for (const identifier of pendingIds) {
    if (!wantedIds.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (wanted.length > 0) await createChannel();
  for (const reminder of wanted) {
    const identifier = identifierOf(reminder);
    // Android drops the alarms of an app that was stopped, and still lists them.
    if (Platform.OS === 'ios' && pendingIds.has(identifier)) continue;
    const content = { title: reminder.title, body: reminder.body, sound: true };
    await Notifications.scheduleNotificationAsync({
      identifier,
      content,
      trigger: triggerFor(reminder),
    });
  }
}

export const reminders = {
  ringOnlyWhileOpen: false,
  /** Resolves to granted, denied or undetermined. */
  permission,
  async requestPermission() {
    await createChannel();
    wasRefused = (await Notifications.requestPermissionsAsync()).status !== 'granted';
    return wasRefused ? 'denied' : 'granted';
  },
  openSettings: () => Linking.openSettings(),
  replace: (planned) => inTurn(() => replace(planned)),
  onOpened(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
