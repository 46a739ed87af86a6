// The native half of expo-notifications. The library's own JavaScript runs on top.
import { instantOf } from '@selfcare/planner';
import memoize from 'lodash/memoize';
import { Platform } from 'react-native';
import { refuse } from './refuse';
import { tasks } from './tasks';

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
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const tapListeners = new Set();
let lastResponse = null;

/** As NotificationSerializer.java and NotificationRecords.swift hand a request back. */
function serialized({ content: { data, ...content }, ...request }) {
  const carried = IS_ANDROID ? { dataString: data && JSON.stringify(data) } : { data };
  return { ...request, content: { ...content, ...carried } };
}

function present(request) {
  notifications.shown.push(request.content);
  notifications.presented.set(request.identifier, {
    request: serialized(request),
    date: IS_ANDROID ? Date.now() : Date.now() / 1000,
  });
}

const instantIn = memoize((timeZone) =>
  memoize((wallMs) => {
    const wall = new Date(wallMs).toISOString();
    return instantOf({ date: wall.slice(0, 10), time: wall.slice(11, 16) }, timeZone);
  }),
);

const ringTimeOf = ({ timestamp, year, month, day, hour, minute }, timeZone) =>
  timestamp ?? instantIn(timeZone)(Date.UTC(year, month - 1, day, hour, minute));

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
      /** Pending, but with no alarm behind them. */
      unarmed: new Set(),
      categories: new Map(),
      /** The content of each notification that has rung. */
      shown: [],
      /** Those that are still on the screen. */
      presented: new Map(),
    }),

  /**
   * Moves the clock on to the next ring, but no further than `end`. A wall time that a change of zone
   * has jumped over never rings.
   */
  ringNext(end, timeZone) {
    const timeOf = ({ trigger }) => ringTimeOf(trigger, timeZone);
    const ahead = [...notifications.pending.values()].filter(
      (request) => timeOf(request) > Date.now() && !notifications.unarmed.has(request.identifier),
    );
    jest.setSystemTime(Math.min(end, ...ahead.map(timeOf)));
    for (const request of ahead.filter((each) => timeOf(each) === Date.now())) {
      notifications.pending.delete(request.identifier);
      present(request);
    }
  },

  buttonsOf: (id) =>
    notifications.categories.get(
      notifications.presented.get(id).request.content.categoryIdentifier,
    ) ?? [],

  /**
   * Taps a notification, or its button with this title. Resolves to whether that `opensApp`, and a
   * way to report the same tap `again`. It follows ExpoHandlingDelegate.kt and EmitterModule.swift.
   */
  async tap(id, title, { isInForeground = true } = {}) {
    const notification = notifications.presented.get(id) ?? { request: { content: {} } };
    const button = title && notifications.buttonsOf(id).find((each) => each.buttonTitle === title);
    if (title && !button) throw new Error(`The notification has no ${title}.`);
    const response = { notification, actionIdentifier: button?.identifier ?? DEFAULT_ACTION };
    const opensApp = !button || button.options.opensAppToForeground;
    if (!button || !IS_ANDROID) notifications.presented.delete(id);
    async function report() {
      // A suspended iOS app may never run the listener.
      if (!IS_ANDROID && !opensApp && !isInForeground) return;
      lastResponse = response;
      tapListeners.forEach((listener) => listener(response));
      if (IS_ANDROID && button && !isInForeground) await tasks.run('notification', response);
    }
    await report();
    return { opensApp, again: report };
  },

  /** The app's process ends. On Android, a force-quit takes its alarms with it. */
  stopApp({ isForced } = {}) {
    tapListeners.clear();
    lastResponse = null;
    if (isForced && IS_ANDROID) notifications.unarmed = new Set(notifications.pending.keys());
  },
};
notifications.reset();

function checkRequest({ identifier, content, trigger }) {
  if (typeof identifier !== 'string') refuse('The identifier must be a string.');
  if ([content.title, content.body].some((text) => typeof (text ?? '') !== 'string'))
    refuse('The title and the body must be strings.');
  if (trigger?.type === 'date' && !Number.isFinite(trigger.timestamp))
    refuse('Invalid value provided as date of trigger.');
  if (!IS_ANDROID && Math.floor(trigger?.timestamp / 1000) * 1000 <= Date.now())
    refuse('The time interval must be greater than 0.');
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
  const { pending, unarmed } = notifications;
  unarmed.delete(identifier);
  if (!trigger || trigger.type === 'channel') present(request);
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
    getAllScheduledNotificationsAsync: async () =>
      [...notifications.pending.values()].map(serialized),
    cancelScheduledNotificationAsync: jest.fn(async (id) => notifications.pending.delete(id)),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: setChannel },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ANSWERS[notifications.permission],
    requestPermissionsAsync: requestPermission,
    getExactAlarmPermissionsAsync: exactAlarms,
    requestExactAlarmPermissionsAsync: openAlarmSettings,
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id, actions) => notifications.categories.set(id, actions),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => [...notifications.presented.values()],
    dismissNotificationAsync: async (id) => notifications.presented.delete(id),
  },
  ExpoBackgroundNotificationTasksModule: {
    registerTaskAsync: async (name) => tasks.registered.set('notification', name),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    emit() {},
    addListener(event, listener) {
      if (event === 'onDidReceiveNotificationResponse') tapListeners.add(listener);
      return { remove: () => tapListeners.delete(listener) };
    },
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsHandlerModule: {},
};
