import { accountsChanged } from '../slices/session.js';
import { storedObject } from './storedShape.js';

const KEY = 'device';

/** The format of everything that the app stores on the device. */
export const DEVICE_FORMAT = 1;

/** `{ format, accounts }`: who has data here, and in what format. */
export async function readDirectory(storage) {
  const [text] = await storage.getMany([KEY]);
  if (text == null) return { format: DEVICE_FORMAT, accounts: {} };
  const { format, accounts } = JSON.parse(text);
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
    await services.storage.setMany([[KEY, JSON.stringify({ format: DEVICE_FORMAT, accounts })]]);
    dispatch(accountsChanged(accounts));
  };
