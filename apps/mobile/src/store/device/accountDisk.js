import { dayOf, nameOf } from '@selfcare/records';
import pLimit from 'p-limit';
import { createOutboxKeeper } from './outboxRows.js';
import { isDamage, readValue, rowOf, startingWith, storedChange, valueIn } from './rows.js';

export const CHECKPOINT = 'checkpoint';
export const DRAFTS = 'drafts';
export const DELETED_ELSEWHERE = 'deletedElsewhere';
export const REMINDER_TIMES = 'reminderTimes';
export const TIMERS = 'timers';
export const RECORDS = 'record/';
export const OUTBOX = 'outbox/';

export const prefixOf = (userId) => `user/${userId}/`;

export const eraseAccountDisk = (storage, userId) =>
  storage.write({ remove: [startingWith(prefixOf(userId))] });

const dayKey = (userId, type, date) => `${prefixOf(userId)}${type}/${date}`;

export function recordRow(userId, change) {
  const { type, record } = change;
  const date = dayOf(type, record);
  return {
    ...rowOf(prefixOf(userId) + RECORDS + nameOf(type, record), change),
    ...(date && { day: dayKey(userId, type, date) }),
  };
}

/**
 * One person's rows on the device. Once it is closed, every call fails, so work that was under way
 * can touch neither the device nor the next person's store. `onDamage` hears of an unreadable row.
 */
export function openAccountDisk(storage, userId, onDamage) {
  const prefix = prefixOf(userId);
  const keyOf = (name) => prefix + RECORDS + name;
  let isOpen = true;

  async function whileOpen(work) {
    const result = isOpen && (await work());
    if (!isOpen) throw new Error('The account is closed.');
    return result;
  }

  const reading = (work) =>
    whileOpen(work).catch((error) => {
      if (isOpen && isDamage(error)) onDamage();
      throw error;
    });

  const changesIn = (readRows) =>
    reading(async () => (await readRows()).map((row) => storedChange(valueIn(row))));

  const readBetween = ({ from, to, ...options }) =>
    changesIn(() => storage.read({ from: keyOf(from), to: keyOf(to), ...options }));

  return {
    isOpen: () => isOpen,
    close: () => (isOpen = false),
    whileOpen,

    /** Runs loads and merges one at a time, so that none sees half of another. */
    oneAtATime: pLimit(1),

    readValue: (name) => reading(() => readValue(storage, prefix + name)),

    /** The records with these names, of those that there are. */
    readNamed: (names) => changesIn(() => storage.get(names.map(keyOf))),

    /** The records whose names lie `from` one `to` another; also takes `limit` and `backwards`. */
    readBetween,

    readStarting: (start) => readBetween(startingWith(start)),

    readDays: (type, from, to) =>
      changesIn(() =>
        storage.read({ by: 'day', from: dayKey(userId, type, from), to: dayKey(userId, type, to) }),
      ),

    /** In one transaction: removes the records whose names start with `gone`, and stores the rest. */
    write: ({ gone = [], changes = [], values = {} }) =>
      whileOpen(() =>
        storage.write({
          remove: gone.map((start) => startingWith(keyOf(start))),
          put: [
            ...changes.map((change) => recordRow(userId, change)),
            ...Object.entries(values).map(([name, value]) => rowOf(prefix + name, value)),
          ],
        }),
      ),

    outbox: createOutboxKeeper(prefix + OUTBOX, (work) => whileOpen(() => work(storage))),
  };
}
