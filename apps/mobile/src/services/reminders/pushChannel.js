import { Platform } from 'react-native';

/** The local PushChannel: no vendor, a made-up token, and messages only through `deliver`. */
export function createLocalPushChannel({ reminders }) {
  const handlers = new Set();
  return {
    platform: Platform.OS,
    register: async () =>
      (await reminders.permission()) === 'granted' ? `local-${Platform.OS}` : null,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliver: (message) => handlers.forEach((handler) => handler(message)),
  };
}
