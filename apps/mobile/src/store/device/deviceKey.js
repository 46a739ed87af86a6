import { readValue, rowOf } from './rows.js';

const DEVICE_KEY = 'keyOfDevice';

/**
 * The random key by which the server knows this device again, after signing out too. The app works
 * without it, so one that cannot be read is replaced, and one that cannot be stored is used anyway.
 */
export async function deviceKeyOf({ storage, newId }) {
  const stored = await readValue(storage, DEVICE_KEY).catch(() => null);
  if (stored?.key) return stored.key;
  const key = newId();
  await storage.write({ put: [rowOf(DEVICE_KEY, { key })] }).catch(() => {});
  return key;
}
