import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@selfcare/records';
import { digest } from './digest.js';

const LIFETIME_MS = 90 * DAY_MS;

/** Resolves to the token, which only the caller ever sees. */
export async function openSession(db, userId, now, { byCode = false } = {}) {
  const token = randomBytes(32).toString('base64url');
  await db('sessions').insert({
    token_hash: digest(token),
    user_id: userId,
    opened_by_code_at: byCode ? now : null,
    expires_at: now + LIFETIME_MS,
  });
  return token;
}

/** Resolves to `{ session, user }`, or to null, and renews the session at most once a day. */
export async function resumeSession(db, token, now) {
  const row = await db('sessions')
    .join('users', 'users.id', 'user_id')
    .where({ token_hash: digest(token) })
    .first('users.*', 'token_hash', 'opened_by_code_at', 'expires_at');
  if (!row || row.expires_at <= now) return null;
  const { token_hash, opened_by_code_at, expires_at, ...user } = row;
  if (expires_at < now + LIFETIME_MS - DAY_MS) {
    await db('sessions')
      .where({ token_hash })
      .update({ expires_at: now + LIFETIME_MS });
  }
  return { session: { token_hash, opened_by_code_at }, user };
}

export const endSession = (db, { token_hash }) => db('sessions').where({ token_hash }).delete();

export const endSessions = (db, userId, { except } = {}) =>
  db('sessions')
    .where({ user_id: userId })
    .whereNot({ token_hash: except?.token_hash ?? '' })
    .delete();
