import { randomUUID } from 'node:crypto';
import { createAppStore } from '../../../src/store/createAppStore.js';
import { startApp } from '../../../src/store/session.js';
import { createMemoryStorage } from './memoryStorage.js';

export const ADA = { email: 'ada@example.com', password: 'a long enough password' };

function createEvent() {
  const listeners = new Set();
  const listen = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return Object.assign(listen, { fire: () => listeners.forEach((listener) => listener()) });
}

/**
 * The real store on stand-ins for a phone. `rows`, `oldValues`, `keychain` and `reminders` outlast a
 * `restart()`; `skewMs` and `timeZone` set its clock apart from `now()`.
 */
export function createDevice({ now, createApi, newId = randomUUID }) {
  const device = {
    rows: new Map(),
    oldValues: new Map(),
    keychain: null,
    reminders: [],
    skewMs: 0,
    timeZone: 'UTC',

    dispatch: (action) => device.store.dispatch(action),
    select: (selector, ...args) => selector(device.store.getState(), ...args),
    state: () => device.store.getState(),
    storedText: () =>
      [...device.rows.values()]
        .flatMap(Object.values)
        .concat([...device.oldValues])
        .join('\n'),

    /** A new process that has loaded nothing yet. */
    boot() {
      device.storage = createMemoryStorage(device.rows, device.oldValues);
      device.services = {
        storage: device.storage,
        format1Storage: device.storage,
        sessionToken: {
          load: async () => device.keychain,
          save: async (session) => (device.keychain = session),
          clear: async () => (device.keychain = null),
        },
        clock: { now: () => now() + device.skewMs, timeZone: () => device.timeZone },
        appEvents: {
          onForeground: createEvent(),
          onBackground: createEvent(),
          onConnectionChange: createEvent(),
        },
        reminders: {
          replace: async (reminders) => (device.reminders = reminders),
          shown: async () => [],
          onAnswer: createEvent(),
        },
        forgetExport: () => (device.hasExport = false),
        billing: {},
        pushChannel: { platform: 'ios', register: async () => 'token', onMessage: createEvent() },
        newId,
        createApi,
      };
      device.store = createAppStore(device.services);
    },

    async restart() {
      await device.storage.settled();
      device.boot();
      await device.dispatch(startApp());
    },
  };
  device.boot();
  return device;
}
