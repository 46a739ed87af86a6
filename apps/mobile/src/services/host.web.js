import { APP_SCHEME } from './config';
import { listen } from './listen';

const LOCK = 'self-care-routine-planner';
// After a reload, the page before this one needs a moment to let go.
const PATIENCE_MS = 400;

let latestClaim;
let isOutdated = false;

export const host = {
  /**
   * Makes this the one live tab, since two would overwrite each other's stored data. Without
   * `steal` it waits for the other tab to close. `onBlocked` gets `elsewhere` or `insecure`.
   */
  claim({ steal, onHeld, onBlocked }) {
    if (!window.isSecureContext) return onBlocked('insecure');
    // A new claim ends the one before it, whether that is waiting for the lock or holding it.
    latestClaim?.abort();
    latestClaim = new AbortController();
    const { signal } = latestClaim;
    const ended = new Promise((resolve) => signal.addEventListener('abort', resolve));
    const block = () => signal.aborted || onBlocked('elsewhere');
    const timer = setTimeout(block, PATIENCE_MS);
    navigator.locks
      .request(LOCK, steal ? { steal } : { signal }, () => {
        clearTimeout(timer);
        onHeld();
        return ended;
      })
      .catch(block);
  },

  /** On Back, Safari brings the page back as it was left, but without its lock. Returns a stop. */
  onRestored: (listener) =>
    listen(window, ['pageshow'], ({ persisted }) => persisted && listener()),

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
