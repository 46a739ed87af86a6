import { wallClockAt } from '@selfcare/planner';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { askToBeWoken, canBeWoken } from './backgroundTasks';
import { answerIn, contentOf, reminderIn } from './notificationContent';
import { BUTTONS, isAnswer } from './reminderButtons';
import { stillToRing } from './stillToRing';

const CHANNEL = 'reminders';
const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
const { HIGH, NONE } = Notifications.AndroidImportance;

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

// On iOS the library keeps a tap only in memory, and lets the system suspend the app at once. So
// there every button opens the app, and no tap is lost.
const setUpButtons = () =>
  Promise.all(
    Object.entries(BUTTONS).map(([category, buttons]) =>
      Notifications.setNotificationCategoryAsync(
        category,
        buttons.map(({ action, title }) => ({
          identifier: action,
          buttonTitle: title,
          options: { opensAppToForeground: Platform.OS === 'ios' || !isAnswer(action) },
        })),
      ),
    ),
  );

/** On iOS a calendar trigger follows the person into a new time zone. Android has none. */
function triggerFor({ at, timeZone }) {
  // A time in the past would never ring. A trigger with no time rings at once.
  if (!(at > Date.now())) return { channelId: CHANNEL };
  // iOS drops the milliseconds, and refuses the time if that puts it in the past.
  const instant = { type: DATE, date: Math.ceil(at / 1000) * 1000, channelId: CHANNEL };
  if (Platform.OS !== 'ios' || !timeZone) return instant;
  const { date, time } = wallClockAt(at, timeZone);
  const [year, month, day, hour, minute] = [...date.split('-'), ...time.split(':')].map(Number);
  return { type: CALENDAR, year, month, day, hour, minute };
}

const schedule = (reminder) =>
  Notifications.scheduleNotificationAsync({
    identifier: reminder.key,
    content: contentOf(reminder),
    trigger: triggerFor(reminder),
  });

async function mayBeDelayed() {
  const { granted, canAskAgain } = await Notifications.getExactAlarmPermissionsAsync();
  return !granted && canAskAgain;
}

function onResponse(listener) {
  const subscription = Notifications.addNotificationResponseReceivedListener(listener);
  return () => subscription.remove();
}

/** The phone's notifications, for one run of the app. services/index.js describes them. */
export function createReminders() {
  const queue = pLimit(1);
  // After one refusal, Android gives the same answer as before it was ever asked.
  let wasDenied = false;
  // The kind of alarm with which this run has set every reminder, once it has.
  let armedAs;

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

  async function replace(planned, overdue = []) {
    const isWanted = planned.length + overdue.length > 0 && (await permission()) === 'granted';
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const held = new Map(requests.map((request) => [request.identifier, reminderIn(request)]));
    const wanted = isWanted ? stillToRing([...held.keys()], planned, overdue) : [];
    const unchanged = wanted.filter((reminder) => isEqual(held.get(reminder.key), reminder));
    // One refusal must not cost the reminders behind it.
    const errors = [];
    const keep = (error) => errors.push(error);

    const alarms = isWanted ? { isExact: !(await mayBeDelayed()) } : armedAs;
    const isArmed = isEqual(alarms, armedAs);
    if (!isArmed) await Promise.all([setUpButtons().catch(keep), askToBeWoken()]);
    // Android drops the alarms of an app that was stopped, and still lists them.
    const mayBeDropped = ({ at }) => Platform.OS === 'android' && !isArmed && at > Date.now();

    for (const key of held.keys()) {
      if (!unchanged.some((reminder) => reminder.key === key))
        await Notifications.cancelScheduledNotificationAsync(key).catch(keep);
    }
    for (const reminder of wanted) {
      if (!unchanged.includes(reminder) || mayBeDropped(reminder))
        await schedule(reminder).catch(keep);
    }
    if (errors.length > 0) throw errors[0];
    armedAs = alarms;
  }

  return {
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
    mayBeDelayed,
    openAlarmSettings: () => Notifications.requestExactAlarmPermissionsAsync(),
    canBeRenewed: canBeWoken,
    hasButtons: () => true,
    replace: (planned, overdue) => queue(() => replace(planned, overdue)),
    ringNow: schedule,
    shown: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => ({
        ...reminderIn(request),
        key: request.identifier,
      })),
    dismiss: (key) => Notifications.dismissNotificationAsync(key),
    onOpened: (listener) =>
      onResponse(
        ({ actionIdentifier, notification }) =>
          isAnswer(actionIdentifier) || listener(reminderIn(notification.request)),
      ),
    onAnswer(listener) {
      function hear(response) {
        const answer = response && answerIn(response);
        if (!answer) return;
        Notifications.clearLastNotificationResponse();
        listener(answer);
      }
      // The tap that started the app came before anything listened.
      hear(Notifications.getLastNotificationResponse());
      return onResponse(hear);
    },
  };
}
