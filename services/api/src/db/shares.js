import { randomUUID } from 'node:crypto';

export const sharesOf = (db, userId) => db('shares').where({ user_id: userId });

export const liveSharesOf = (db, userId) => sharesOf(db, userId).whereNull('revoked_at');

export async function insertShare(db, { userId, routineId, snapshot, sharedOn }, now) {
  const id = randomUUID();
  await db('shares').insert({
    id,
    user_id: userId,
    routine_id: routineId,
    snapshot: JSON.stringify(snapshot),
    shared_on: sharedOn,
    created_at: now,
  });
  return id;
}

export const findLiveShare = (db, id) =>
  db('shares')
    .join('users', 'users.id', 'user_id')
    .where({ 'shares.id': id, revoked_at: null })
    .first('snapshot', 'shared_on', 'display_name');

/** Ends the person's live links whose columns match `only`, and resolves to their number. */
export const revokeShares = (db, userId, now, only = {}) =>
  liveSharesOf(db, userId).where(only).update({ revoked_at: now });
