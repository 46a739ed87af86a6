import { createClient } from '@selfcare/client';
import { v4 as newId } from 'uuid';
import { takeHourCycleFrom } from '../text/dates';
import { appEvents } from './appEvents';
import { createLocalBilling } from './billing';
import { clock } from './time/clock';
import { API_URL } from './config';
import { hourCycle } from './time/hourCycle';
import { createLocalPushChannel } from './reminders/pushChannel';
import { createReminders } from './reminders/reminders';
import { forgetExport } from './files/saveFile';
import { sessionToken } from './storage/sessionToken';
import { format1Storage, storage } from './storage/storage';

takeHourCycleFrom(hourCycle);
const reminders = createReminders();

/** All of the device and the network that the store uses. Tests pass their own. */
export const services = {
  /** `get(keys)`, `read(range)`, `write({ remove, put })`: see docs/storage.md. */
  storage,
  /** `readAll()`, `leaveOnly(row)`: where release 1.0.0 kept its data. */
  format1Storage,
  /** `load()`, `save({ userId, token })`, `clear()`. */
  sessionToken,
  /** `now()`, `timeZone()`. */
  clock,
  /** `onForeground`, `onBackground`, `onConnectionChange`: each takes a listener and returns its stop. */
  appEvents,
  /**
   * `replace(planned, overdue)` takes two lists of `{ key, at, title, body }`, which
   * store/reminders/wanted.js makes. Also `shown()`, `dismiss(key)`, `ringNow(reminder)`, `onOpened`,
   * `onAnswer`, and permissions.
   */
  reminders,
  /** Removes the last export, which the app holds on to while it is shared or saved. */
  forgetExport,
  billing: createLocalBilling({ clock }),
  pushChannel: createLocalPushChannel({ reminders }),
  newId,
  createApi: ({ token, ...options }) =>
    createClient({ baseUrl: API_URL, getToken: () => token, ...options }),
};
