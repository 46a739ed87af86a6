import { randomUUID } from 'node:crypto';
import { unauthorized } from '../errors.js';
import { FIRST_WRITE } from './writes.js';

export const findUserByEmail = (db, email) => db('users').where({ email }).first();

const inserting = (db, { email, displayName, timezone, passwordHash }, now) =>
  db('users')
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
    .returning('*')
    .onConflict('email');

/** Resolves to the new row, or to undefined when the address has an account. */
export const insertUser = async (db, fields, now) => (await inserting(db, fields, now).ignore())[0];

/** One statement, so that the account cannot move to another address between finding and locking. */
export const lockOrInsertUser = async (trx, fields, now) =>
  (await inserting(trx, fields, now).merge(['email']))[0];

const liveUser = (db, id) => db('users').where({ id, is_deleted: false });

function onlyUserIn([user]) {
  if (!user) throw unauthorized();
  return user;
}

export const findUser = async (db, id) => onlyUserIn(await liveUser(db, id));

export const updateUser = async (db, id, columns) =>
  onlyUserIn(await liveUser(db, id).update(columns).returning('*'));

export const confirmEmail = (db, { id, email_proven_at }, now) =>
  updateUser(db, id, { email_proven_at: email_proven_at ?? now });

/** Runs `work(trx, user)` while no other process can write to this account. */
export const withUserLocked = (db, id, work) =>
  // SQLite has no row locks and needs none: it refuses a write that follows an outdated read.
  db.transaction(async (trx) => work(trx, onlyUserIn(await liveUser(trx, id).forNoKeyUpdate())));
