// The native half of expo-notifications. The library's own JavaScript runs on top.
import { Platform } from 'react-native';
import { refuse } from './refuse';

// As the library's native code answers. Android 13 may ask twice, and calls "never asked" denied.
const ANDROID_MAY_ASK = { status: 'denied', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const ANSWERS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: DENIED,
  ...Platform.select({
    ios: {
      undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
      refusedOnce: DENIED,
      switchedOff: DENIED,
    },
    android: {
      undetermined: ANDROID_MAY_ASK,
      refusedOnce: ANDROID_MAY_ASK,
      switchedOff: { status: 'denied', granted: true, canAskAgain: true },
    },
  }),
};
const IS_ANDROID = Platform.OS === 'android';
const IMPORTANCE = { unknown: 0, none: 2, max: 7 };
const MOST_PENDING = Platform.select({ ios: 64, android: 500 });
const tapListeners = new Set();

/** The system's side. */
export const notifications = {
  reset: () =>
    Object.assign(notifications, {
      permission: 'undetermined',
      /** What the person answers to the prompt. */
      answer: 'granted',
      allowsExactAlarms: true,
      isExpoGo: false,
      isChannelOff: false,
      /** Given a request, says whether the system fails to schedule it. */
      fails: () => false,
      channels: new Set(),
      pending: new Map(),
      /** The content of each notification that rang at once. */
      shown: [],
    }),
  tap() {
    const response = { notification: { request: { content: {} } } };
    tapListeners.forEach((listener) => listener(response));
  },
};
notifications.reset();

function checkRequest({ identifier, content, trigger }) {
  if (typeof identifier !== 'string') refuse('The identifier must be a string.');
  if ([content.title, content.body].some((text) => typeof (text ?? '') !== 'string'))
    refuse('The title and the body must be strings.');
  if (trigger?.type === 'date' && !Number.isFinite(trigger.timestamp))
    refuse('Invalid value provided as date of trigger.');
  if (trigger?.type !== 'calendar') return;
  if (IS_ANDROID) refuse('Trigger of type: calendar is not supported on Android.');
  const { year, month, day, hour, minute } = trigger;
  if (![year, month, day, hour, minute].every((part) => Number.isInteger(part ?? 0)))
    refuse('The parts of a calendar trigger must be whole numbers.');
}

async function schedule(identifier, content, trigger) {
  const request = { identifier, content, trigger };
  checkRequest(request);
  if (notifications.fails(request)) throw new Error('Failed to schedule the notification.');
  const { pending, shown } = notifications;
  if (!trigger || trigger.type === 'channel') shown.push(content);
  // Android drops a time in the past without a word, along with what had that identifier.
  else if (trigger.timestamp < Date.now()) pending.delete(identifier);
  else pending.set(identifier, request);
  if (pending.size > MOST_PENDING) refuse(`The system holds only ${MOST_PENDING} notifications.`);
  return identifier;
}

async function setChannel(id, { name, importance }) {
  if (notifications.isExpoGo) throw new Error('There is no NotificationsChannelsProvider.');
  if (typeof name !== 'string') refuse('A channel needs a name.');
  if (!(importance >= IMPORTANCE.unknown && importance <= IMPORTANCE.max))
    refuse(`${importance} is no importance.`);
  notifications.channels.add(id);
  return { id, name, importance: notifications.isChannelOff ? IMPORTANCE.none : importance };
}

async function requestPermission() {
  const canPrompt = !IS_ANDROID || notifications.isExpoGo || notifications.channels.size > 0;
  if (canPrompt && notifications.permission === 'undetermined')
    notifications.permission = notifications.answer;
  return ANSWERS[notifications.permission];
}

const exactAlarms = async () =>
  notifications.allowsExactAlarms ? ANSWERS.granted : ANDROID_MAY_ASK;
export const openAlarmSettings = jest.fn(exactAlarms);

export const nativeModules = {
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: jest.fn(schedule),
    getAllScheduledNotificationsAsync: async () => [...notifications.pending.values()],
    cancelScheduledNotificationAsync: async (id) => notifications.pending.delete(id),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: setChannel },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ANSWERS[notifications.permission],
    requestPermissionsAsync: requestPermission,
    getExactAlarmPermissionsAsync: exactAlarms,
    requestExactAlarmPermissionsAsync: openAlarmSettings,
  },
  ExpoNotificationsEmitter: {
    addListener(event, listener) {
      if (event === 'onDidReceiveNotificationResponse') tapListeners.add(listener);
      return { remove: () => tapListeners.delete(listener) };
    },
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsHandlerModule: {},
};
