import { Platform } from 'react-native';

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
const tapListeners = new Set();

/** The system's side: its `permission`, the person's `answer` to the prompt, and what is `pending`. */
export const notifications = {
  reset: () =>
    Object.assign(notifications, {
      permission: 'undetermined',
      answer: 'granted',
      pending: new Map(),
    }),
  tap: () => tapListeners.forEach((listener) => listener({})),
};
notifications.reset();

export const library = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler() {},
  setNotificationChannelAsync: jest.fn(async () => {}),
  getPermissionsAsync: async () => ANSWERS[notifications.permission],
  requestPermissionsAsync: jest.fn(async () => {
    if (notifications.permission === 'undetermined')
      notifications.permission = notifications.answer;
    return ANSWERS[notifications.permission];
  }),
  getAllScheduledNotificationsAsync: async () => [...notifications.pending.values()],
  scheduleNotificationAsync: jest.fn(async (request) => {
    notifications.pending.set(request.identifier, request);
  }),
  cancelScheduledNotificationAsync: async (identifier) => notifications.pending.delete(identifier),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
