// For data that the app cannot open: a row is damaged, or the server has lost its account.
import { exportOf } from '../exportData.js';
import { CHECKPOINT, DRAFTS, OUTBOX, prefixOf, RECORDS } from './accountDisk.js';
import { directoryRow, readDirectory } from './directory.js';
import { exactly, isDamage, startingWith, storedChange, valueIn } from './rows.js';

/** Reads an account's rows one by one, so that a damaged one costs no other. */
async function readWhatIsLeft(storage, userId) {
  const prefix = prefixOf(userId);
  const found = { changes: [], drafts: {}, unreadable: {} };
  for (const row of await storage.read(startingWith(prefix))) {
    const name = row.key.slice(prefix.length);
    try {
      const value = valueIn(row);
      if (name.startsWith(RECORDS)) found.changes.push(storedChange(value));
      if (name.startsWith(OUTBOX)) found.changes.push(storedChange(value.change));
      if (name === DRAFTS) found.drafts = value;
    } catch {
      found.unreadable[name] = row.value;
    }
  }
  return found;
}

const unlessDamaged = (reading, mend = () => null) =>
  reading.catch((error) => (isDamage(error) ? mend() : Promise.reject(error)));

/** Resolves to an export of all that the device has of a person, by default the one signed in. */
export const collectRescueCopy =
  (userId) =>
  async (_, getState, { services }) => {
    const owner = userId ?? (await unlessDamaged(services.sessionToken.load()))?.userId;
    const { changes, ...rest } = await readWhatIsLeft(services.storage, owner);
    return exportOf({ ...getState().session.accounts[owner], ...rest }, changes, services.clock);
  };

/** Drops what is damaged, and what the server can send again. Unsynced changes and drafts stay. */
export const clearDamage =
  () =>
  async (_, __, { services }) => {
    const { storage, sessionToken } = services;
    await unlessDamaged(readDirectory(services), () => storage.write({ put: [directoryRow({})] }));
    const userId = (await unlessDamaged(sessionToken.load(), sessionToken.clear))?.userId;
    if (!userId) return;
    const { unreadable } = await readWhatIsLeft(storage, userId);
    const keys = [CHECKPOINT, ...Object.keys(unreadable)].map((name) => prefixOf(userId) + name);
    await storage.write({
      remove: [startingWith(prefixOf(userId) + RECORDS), ...keys.map(exactly)],
    });
  };
