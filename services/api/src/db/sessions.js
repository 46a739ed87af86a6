import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@selfcare/records';
import { ACCOUNT_LIMITS } from '../accountLimits.js';
import { unauthorized } from '../errors.js';
import { digest } from './digest.js';
import { keepNewest } from './keepNewest.js';
import { rememberDevice } from './knownDevices.js';
import { withUserLocked } from './users.js';

const LIFETIME_MS = 90 * DAY_MS;

const sessionsOf = (db, userId) => db('sessions').where({ user_id: userId });

const rowOf = (db, { token_hash }) => db('sessions').where({ token_hash });

/** Resolves to the token, which only the caller ever sees. */
export async function openSession(db, userId, { deviceKey, byCode }, now) {
  const token = randomBytes(32).toString('base64url');
  await keepNewest(sessionsOf(db, userId), ACCOUNT_LIMITS.sessions - 1, {
    key: 'token_hash',
    time: 'expires_at',
  });
  await db('sessions').insert({
    token_hash: digest(token),
    user_id: userId,
    opened_by_code_at: byCode ? now : null,
    expires_at: now + LIFETIME_MS,
  });
  await rememberDevice(db, userId, deviceKey, now);
  return token;
}

export async function requireLiveSession(db, session) {
  if (!(await rowOf(db, session).first('token_hash'))) throw unauthorized();
}

/** As withUserLocked, for work that must not be done once its session has been ended. */
export const withSessionLocked = (db, session, work) =>
  withUserLocked(db, session.user_id, async (trx, user) => {
    await requireLiveSession(trx, session);
    return work(trx, user);
  });

/** Resolves to `{ session, user }`, or to null, and renews the session at most once a day. */
export async function resumeSession(db, { token, deviceKey }, now) {
  const row = await db('sessions')
    .join('users', 'users.id', 'user_id')
    .where({ token_hash: digest(token) })
    .first('users.*', 'token_hash', 'opened_by_code_at', 'expires_at');
  if (!row || row.expires_at <= now) return null;
  const { token_hash, opened_by_code_at, expires_at, ...user } = row;
  const session = { token_hash, opened_by_code_at, user_id: user.id };
  if (expires_at < now + LIFETIME_MS - DAY_MS) {
    await withSessionLocked(db, session, async (trx) => {
      await rowOf(trx, session).update({ expires_at: now + LIFETIME_MS });
      await rememberDevice(trx, user.id, deviceKey, now);
    });
  }
  return { session, user };
}

export const endSession = (db, session) => rowOf(db, session).delete();

export const endSessions = (db, userId, { except } = {}) =>
  sessionsOf(db, userId)
    .whereNot({ token_hash: except?.token_hash ?? '' })
    .delete();

/** Keeps the hashes of the tokens that are live now, so that their devices can be told. */
export async function endSessionsForDeletion(trx, userId, now) {
  const live = sessionsOf(trx, userId).where('expires_at', '>', now).select('token_hash');
  await trx('deleted_account_tokens').insert(live);
  await endSessions(trx, userId);
}

export const isOfDeletedAccount = async (db, token) =>
  Boolean(
    await db('deleted_account_tokens')
      .where({ token_hash: digest(token) })
      .first(),
  );
