// A phone as it is in a pocket: the real store and services with no screens, while time passes and
// the app is opened, closed and woken.
import { wallClockAt } from '@selfcare/planner';
import { whenWoken } from '../../../src/services/reminders/backgroundTasks';
import { createLocalBilling } from '../../../src/services/billing';
import { createReminders } from '../../../src/services/reminders/reminders';
import { purchase } from '../../../src/store/account';
import { startBackgroundWork } from '../../../src/store/backgroundWork';
import { wakeUp } from '../../../src/store/reminders/wakeUp';
import { startApp } from '../../../src/store/session';
import { aloneDevice } from '../../store/support/aloneDevice';
import { notifications } from './notifications';

const SETTLE_MS = 1500;

let phone;
whenWoken((answer) => phone.dispatch(wakeUp(answer)));

const settle = () => jest.advanceTimersByTimeAsync(SETTLE_MS);

/** A subscriber's phone, with the app closed. `rung` has each ring, with its `wallTime` there. */
export async function phoneInPocket(now, timeZone = 'UTC') {
  jest.setSystemTime(Date.parse(now));
  notifications.permission = 'granted';
  phone = await aloneDevice({ now: () => Date.now() });
  phone.timeZone = timeZone;
  phone.services.billing = createLocalBilling(phone.services);
  await phone.dispatch(purchase('yearly'));
  let noted = 0;

  function noteRings() {
    const { date, time } = wallClockAt(Date.now(), phone.timeZone);
    for (const { data } of notifications.shown.slice(noted))
      phone.rung.push({ ...JSON.parse(data.reminder), wallTime: `${date}T${time}` });
    noted = notifications.shown.length;
  }

  Object.assign(phone, {
    rung: [],

    async close(how) {
      await phone.storage.settled();
      notifications.stopApp(how);
      phone.boot();
      phone.services.reminders = createReminders();
    },

    /** Opens the app, does something in it, and closes it. */
    async use(doSomething) {
      const stop = startBackgroundWork(phone.store, phone.services);
      await phone.dispatch(startApp());
      await settle();
      await doSomething?.();
      await settle();
      stop();
      noteRings();
      await phone.close();
    },

    /** Taps a button of the latest notification, while the app is not running. */
    async answer(title, key = phone.rung.at(-1).key) {
      const tap = await notifications.tap(key, title, { isInForeground: false });
      await (tap.opensApp ? phone.use() : phone.close());
      return tap;
    },

    waitUntil(instant) {
      const end = typeof instant === 'string' ? Date.parse(instant) : instant;
      while (Date.now() < end) {
        notifications.ringNext(end, phone.timeZone);
        noteRings();
      }
    },
  });
  await phone.close();
  return phone;
}
