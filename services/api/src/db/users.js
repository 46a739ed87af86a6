import { randomUUID } from 'node:crypto';
import { unauthorized } from '../errors.js';
import { FIRST_WRITE } from './writes.js';

export const findUserByEmail = (db, email) => db('users').where({ email }).first();

/** Resolves to the new row, or to undefined when the address has an account. */
export async function insertUser(db, { email, displayName, timezone, passwordHash }, now) {
  const [user] = await db('users')
    .insert({
      id: randomUUID(),
      email,
      display_name: displayName ?? '',
      timezone: timezone ?? 'UTC',
      password_hash: passwordHash ?? null,
      created_at: now,
      trial_started_at: now,
      entitlement_updated_at: now,
      sync_seq: FIRST_WRITE.seq,
      sync_mark: FIRST_WRITE.mark,
    })
    .onConflict('email')
    .ignore()
    .returning('*');
  return user;
}

export async function updateUser(db, id, columns) {
  const [user] = await db('users').where({ id }).update(columns).returning('*');
  if (!user) throw unauthorized();
  return user;
}

/** Runs `work(trx, user)` while no other process can write to this account. */
export const withUserLocked = (db, id, work) =>
  // An update that changes nothing takes the lock on both databases.
  db.transaction(async (trx) => work(trx, await updateUser(trx, id, { email: trx.ref('email') })));

/** The rows of every table with a `user_id` go with it. */
export const deleteUser = (db, id) => db('users').where({ id }).delete();
