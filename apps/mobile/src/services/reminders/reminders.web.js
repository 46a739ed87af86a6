import { listen } from '../listen';
import { BUTTONS, isAnswer } from './reminderButtons';
import { stillToRing } from './stillToRing';

const CHECK_MS = 15_000;
const TOO_LATE_MS = 60 * 60_000;

const permissionNow = () =>
  ({ granted: 'granted', default: 'undetermined' })[window.Notification?.permission] ?? 'denied';

function whereToAllow() {
  // Safari on an iPhone has notifications only in an app on the Home Screen.
  if (!window.Notification) return navigator.standalone === false ? 'homeScreen' : 'nowhere';
  return matchMedia('(display-mode: standalone)').matches ? 'deviceSettings' : 'addressBar';
}

// Only a notification of the service worker can have buttons, and not in every browser.
const hasButtons = () => window.Notification?.maxActions >= 2;

async function activeWorker() {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : null;
}

export function createReminders() {
  const taps = new EventTarget();
  const unheardAnswers = [];
  const shownByPage = new Set();
  let pending = [];
  let timer;

  function hear({ action, ...tap }) {
    if (isAnswer(action)) unheardAnswers.push({ action, ...tap });
    taps.dispatchEvent(new CustomEvent(isAnswer(action) ? 'answer' : 'opened', { detail: tap }));
  }
  // See public/notification-click.js.
  navigator.serviceWorker?.addEventListener('message', ({ data }) => data?.tap && hear(data.tap));

  async function show(reminder) {
    const { key: tag, title, body, buttons } = reminder;
    const options = { tag, body, icon: '/icon-192.png', data: { reminder, shownAt: Date.now() } };
    const worker = await activeWorker();
    if (worker && hasButtons()) {
      return worker.showNotification(title, { ...options, actions: BUTTONS[buttons] ?? [] });
    }
    try {
      const notification = new Notification(title, options);
      shownByPage.add(notification);
      notification.onclose = () => shownByPage.delete(notification);
      notification.onclick = () => {
        window.focus();
        hear({ reminder });
      };
    } catch {
      // Browsers on phones allow them only through the service worker.
      await worker?.showNotification(title, options);
    }
  }

  async function allShown() {
    const worker = permissionNow() === 'granted' && (await activeWorker());
    return [...shownByPage, ...((worker && (await worker.getNotifications?.())) || [])];
  }

  // A long timer would stand still while the computer sleeps, so it looks at the clock often.
  function ringWhatIsDue() {
    const now = Date.now();
    const due = pending.filter(({ at }) => at <= now && now - at < TOO_LATE_MS);
    pending = pending.filter(({ at }) => at > now);
    // The permission can be withdrawn at any time, and Settings then says so.
    for (const reminder of due) show(reminder).catch(() => {});
    clearTimeout(timer);
    const wait = Math.min(CHECK_MS, ...pending.map(({ at }) => at - now));
    if (pending.length > 0) timer = setTimeout(ringWhatIsDue, wait);
  }

  return {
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
    canBeRenewed: async () => false,
    hasButtons,
    async replace(planned, overdue = []) {
      const heldKeys = pending.map(({ key }) => key);
      pending = permissionNow() === 'granted' ? stillToRing(heldKeys, planned, overdue) : [];
      ringWhatIsDue();
    },
    ringNow: show,
    shown: async () => (await allShown()).map(({ tag, data }) => ({ ...data?.reminder, key: tag })),
    async dismiss(key) {
      for (const notification of (await allShown()).filter(({ tag }) => tag === key)) {
        notification.close();
        shownByPage.delete(notification);
      }
    },
    onOpened: (listener) => listen(taps, ['opened'], ({ detail }) => listener(detail.reminder)),
    onAnswer(listener) {
      const passOn = () => unheardAnswers.splice(0).forEach((answer) => listener(answer));
      passOn();
      return listen(taps, ['answer'], passOn);
    },
  };
}
