import { listen } from './listen';

const CHECK_MS = 15_000;
const TOO_LATE_MS = 60 * 60_000;
const OPENED = 'reminder-opened';
const taps = new EventTarget();

let pending = [];
let timer;

const permissionNow = () =>
  ({ granted: 'granted', default: 'undetermined' })[window.Notification?.permission] ?? 'denied';

function whereToAllow() {
  // Safari on an iPhone has notifications only in an app on the Home Screen.
  if (!window.Notification) return navigator.standalone === false ? 'homeScreen' : 'nowhere';
  return matchMedia('(display-mode: standalone)').matches ? 'deviceSettings' : 'addressBar';
}

function show({ title, body }) {
  const options = { body, icon: '/icon-192.png' };
  try {
    new Notification(title, options).onclick = () => {
      window.focus();
      taps.dispatchEvent(new Event(OPENED));
    };
  } catch {
    // Browsers on phones allow them only through the service worker.
    navigator.serviceWorker.ready.then((worker) => worker.showNotification(title, options));
  }
}

// A long timer would stand still while the computer sleeps, so it looks at the clock often.
function ringThenWaitFor(next) {
  const now = Date.now();
  pending.filter(({ at }) => at <= now && now - at < TOO_LATE_MS).forEach(show);
  pending = permissionNow() === 'granted' ? next.filter(({ at }) => at > now) : [];
  clearTimeout(timer);
  if (pending.length === 0) return;
  timer = setTimeout(() => ringThenWaitFor(pending), Math.min(pending[0].at - now, CHECK_MS));
}

navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data === OPENED) taps.dispatchEvent(new Event(OPENED));
});

export const reminders = {
  ringOnlyWhileOpen: true,
  permission: async () => permissionNow(),
  async requestPermission() {
    await window.Notification?.requestPermission();
    return permissionNow() === 'granted' ? 'granted' : 'denied';
  },
  // A page cannot open the browser's settings.
  openSettings: null,
  whereToAllow,
  mayBeDelayed: async () => false,
  replace: async (planned) => ringThenWaitFor(planned),
  onOpened: (listener) => listen(taps, [OPENED], () => listener()),
};
