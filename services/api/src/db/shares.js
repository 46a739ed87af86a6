import { randomUUID } from 'node:crypto';
import { DAY_MS, PURGE_AFTER_DAYS } from '@selfcare/records';
import { ACCOUNT_LIMITS } from '../accountLimits.js';
import { limitReached } from '../errors.js';
import { deleteInBatches } from './deleteInBatches.js';

// A snapshot can be most of a megabyte.
const SHARES_PER_BATCH = 2;

const { links, linkBytes } = ACCOUNT_LIMITS;

export const sharesOf = (db, userId) => db('shares').where({ user_id: userId });

const liveSharesOf = (db, userId) => sharesOf(db, userId).whereNull('revoked_at');

/** Says in words which limit these links and one more of `newBytes` would pass. False if none. */
async function limitPassed(db, shares, newBytes) {
  const { count, bytes } = await shares.first(
    db.raw('count(*) as count, coalesce(sum(octet_length(snapshot)), 0) as bytes'),
  );
  if (count >= links) return `An account holds at most ${links} live links.`;
  return (
    bytes + newBytes > linkBytes &&
    `The links of an account hold at most ${linkBytes / 1e6} MB of routines.`
  );
}

/** Revoked links take room too, and are deleted when it is needed. */
async function makeRoom(trx, userId, newBytes) {
  if (!(await limitPassed(trx, sharesOf(trx, userId), newBytes))) return;
  const passed = await limitPassed(trx, liveSharesOf(trx, userId), newBytes);
  if (passed) throw limitReached(`${passed} Revoke some in Settings, under Shared links.`);
  await sharesOf(trx, userId).whereNotNull('revoked_at').delete();
}

/** The account must be locked. */
export async function insertShare(trx, { userId, routineId, snapshot, sharedOn }, now) {
  const id = randomUUID();
  const text = JSON.stringify(snapshot);
  await makeRoom(trx, userId, Buffer.byteLength(text));
  await trx('shares').insert({
    id,
    user_id: userId,
    routine_id: routineId,
    routine_name: JSON.stringify(snapshot.routine.name),
    snapshot: text,
    shared_on: sharedOn,
    created_at: now,
  });
  return id;
}

/** Newest first, without their snapshots. An account from before the limit may have more. */
export const listLiveShares = (db, userId) =>
  liveSharesOf(db, userId)
    .orderBy('created_at', 'desc')
    .limit(links)
    .select('id', 'routine_id', 'routine_name', 'created_at');

/** Yields all of an account's links, oldest first, in pages of one. */
export async function* readShares(db, userId) {
  for (const id of await sharesOf(db, userId).orderBy('created_at').pluck('id')) {
    const page = await db('shares').where({ id });
    if (page.length > 0) yield page;
  }
}

export const findLiveShare = (db, id) =>
  db('shares')
    .join('users', 'users.id', 'user_id')
    .where({ 'shares.id': id, revoked_at: null, is_deleted: false })
    .first('snapshot', 'shared_on', 'display_name');

/** Ends the person's live links that match `only`, which is given to knex's `where`. */
export const revokeShares = (db, userId, now, only = {}) =>
  liveSharesOf(db, userId).where(only).update({ revoked_at: now });

export async function revokeSharesOfRoutines(db, userId, routineIds, now) {
  if (routineIds.length === 0) return;
  await revokeShares(db, userId, now, (query) => query.whereIn('routine_id', routineIds));
}

export const deleteShares = (shares) => deleteInBatches(shares, 'id', SHARES_PER_BATCH);

export const purgeRevokedShares = (db, now) =>
  deleteShares(db('shares').where('revoked_at', '<=', now - PURGE_AFTER_DAYS * DAY_MS));
