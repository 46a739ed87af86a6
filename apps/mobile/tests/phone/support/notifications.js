const ANSWERS = {
  undetermined: { granted: false, canAskAgain: true },
  granted: { granted: true, canAskAgain: true },
  denied: { granted: false, canAskAgain: false },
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
