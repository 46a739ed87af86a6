import { listen } from './listen';

export const appEvents = {
  onForeground: (listener) =>
    listen(window, ['visibilitychange', 'focus'], () => !document.hidden && listener()),
  onBackground: (listener) =>
    listen(window, ['visibilitychange'], () => document.hidden && listener()),
  onConnectionChange: (listener) => listen(window, ['online', 'offline'], () => listener()),
};
