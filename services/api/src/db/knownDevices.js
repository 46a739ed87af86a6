import { ACCOUNT_LIMITS } from '../accountLimits.js';
import { digest } from './digest.js';
import { keepNewest } from './keepNewest.js';
import { findUserByEmail } from './users.js';

const knownDevicesOf = (db, userId) => db('known_devices').where({ user_id: userId });

// With the account in it, the hash does not show that two accounts share a device.
const hashOf = (userId, deviceKey) => digest(`${userId} ${deviceKey}`);

/** Does nothing for a client that has no key. */
export async function rememberDevice(db, userId, deviceKey, now) {
  if (!deviceKey) return;
  const key_hash = hashOf(userId, deviceKey);
  const others = knownDevicesOf(db, userId).whereNot({ key_hash });
  await keepNewest(others, ACCOUNT_LIMITS.knownDevices - 1, { key: 'key_hash', time: 'seen_at' });
  await db('known_devices')
    .insert({ user_id: userId, key_hash, seen_at: now })
    .onConflict(['user_id', 'key_hash'])
    .merge();
}

export async function isKnownDevice(db, email, deviceKey) {
  const user = await findUserByEmail(db, email);
  if (!user) return false;
  const key_hash = hashOf(user.id, deviceKey);
  return Boolean(await knownDevicesOf(db, user.id).where({ key_hash }).first());
}

export const forgetDevices = (db, userId) => knownDevicesOf(db, userId).delete();
