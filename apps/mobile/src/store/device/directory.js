import { accountsChanged } from '../slices/session.js';
import { readValue, rowOf, startingWith, storedObject } from './rows.js';

export const DIRECTORY = 'device';

/** The format of everything that the app stores on the device. */
export const DEVICE_FORMAT = 2;

export const directoryRow = (accounts) => rowOf(DIRECTORY, { format: DEVICE_FORMAT, accounts });

const UPGRADING = 'upgrading';

// A tab that still runs 1.0.0 finds this, and asks to be updated.
const MOVED_ON = rowOf(DIRECTORY, { format: DEVICE_FORMAT });

/**
 * Moves what release 1.0.0 stored into rows. The old data stays whole until the new is, and each
 * step is one transaction, so after a crash or a full disk the next start simply goes on.
 */
async function upgradeDevice({ storage, format1Storage }) {
  const old = await format1Storage.readAll();
  if (old.some(({ value }) => value !== MOVED_ON.value)) {
    const { rowsFromFormat1 } = await import('./format1.js');
    const put = [...rowsFromFormat1(old), rowOf(UPGRADING, {})];
    await storage.write({ remove: [startingWith('')], put });
    await format1Storage.leaveOnly(MOVED_ON);
  }
  if (old.length > 0) await storage.write({ remove: [startingWith(UPGRADING)] });
}

/** `{ format, accounts }`: who has data here, and in what format. */
export async function readDirectory(services) {
  const keys = (await services.storage.get([DIRECTORY, UPGRADING])).map(({ key }) => key);
  if (!keys.includes(DIRECTORY) || keys.includes(UPGRADING)) await upgradeDevice(services);
  const directory = await readValue(services.storage, DIRECTORY);
  if (!directory) return { format: DEVICE_FORMAT, accounts: {} };
  const { format, accounts } = directory;
  // A newer format may have another shape.
  return format > DEVICE_FORMAT ? { format } : { format, accounts: storedObject(accounts) };
}

/** Sets one person's `{ user, entitlement }`, or removes them if it is null. */
export const saveAccountEntry =
  (userId, entry) =>
  async (dispatch, getState, { services }) => {
    const { [userId]: previous, ...others } = getState().session.accounts;
    if (JSON.stringify(previous) === JSON.stringify(entry)) return;
    const accounts = entry ? { ...others, [userId]: entry } : others;
    await services.storage.write({ put: [directoryRow(accounts)] });
    dispatch(accountsChanged(accounts));
  };
