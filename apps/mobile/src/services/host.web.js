import { APP_SCHEME } from './config';
import { listen } from './listen';

const LOCK = 'self-care-routine-planner';
// After a reload, the page before this one needs a moment to let go.
const PATIENCE_MS = 400;

let waiting;
let isOutdated = false;

export const host = {
  /**
   * Makes this the one live tab, since two would overwrite each other's stored data. Without
   * `steal` it waits for the other tab to close. `onBlocked` gets `elsewhere` or `insecure`.
   */
  claim({ steal, onHeld, onBlocked }) {
    if (!window.isSecureContext) return onBlocked('insecure');
    waiting?.abort();
    waiting = new AbortController();
    const timer = setTimeout(() => onBlocked('elsewhere'), PATIENCE_MS);
    let wasHeld = false;
    navigator.locks
      .request(LOCK, steal ? { steal } : { signal: waiting.signal }, () => {
        clearTimeout(timer);
        wasHeld = true;
        onHeld();
        return new Promise(() => {});
      })
      .catch(() => wasHeld && onBlocked('elsewhere'));
  },

  /** Keeps the app for use with no connection, and fetches a newer build for the next start. */
  cacheApp() {
    const { serviceWorker } = navigator;
    serviceWorker?.register('/sw.js').catch(() => {});
    let isControlled = Boolean(serviceWorker?.controller);
    serviceWorker?.addEventListener('controllerchange', () => {
      isOutdated = isControlled;
      isControlled = true;
    });
  },

  /** Once a newer build has replaced this one, its other files can no longer be loaded. */
  restartIfOutdated: () => isOutdated && window.location.reload(),

  protectStorage: () => navigator.storage?.persist?.(),

  /** A drag with a mouse ends in a click on whatever it began on. */
  ignoreClickAfterDrag() {
    const ignore = (event) => event.stopPropagation();
    window.addEventListener('click', ignore, true);
    setTimeout(() => window.removeEventListener('click', ignore, true));
  },

  openInPhoneApp: (path) => window.location.assign(`${APP_SCHEME}://${path}`),

  warnBeforeClosing: () => listen(window, ['beforeunload'], (event) => event.preventDefault()),
};
