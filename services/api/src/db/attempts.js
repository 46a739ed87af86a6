import { digest } from './digest.js';

/** Adds one to the subject's window, or opens a new one. Resolves to `{ count, expires_at }`. */
export async function countAttempt(db, { kind, windowMs }, subject, now) {
  const inWindow = (kept, fresh) =>
    db.raw(`case when attempts.expires_at > ? then ${kept} else ${fresh} end`, [now]);
  const [attempts] = await db('attempts')
    .insert({ subject_hash: digest(subject), kind, count: 1, expires_at: now + windowMs })
    .onConflict(['subject_hash', 'kind'])
    .merge({
      count: inWindow('attempts.count + 1', '1'),
      expires_at: inWindow('attempts.expires_at', 'excluded.expires_at'),
    })
    .returning(['count', 'expires_at']);
  return attempts;
}

const attemptsOf = (db, subject) => db('attempts').where({ subject_hash: digest(subject) });

export const uncountAttempt = (db, { kind }, subject) =>
  attemptsOf(db, subject).where({ kind }).where('count', '>', 0).decrement('count');

export const deleteAttempts = (db, subject, limit) =>
  attemptsOf(db, subject)
    .where(limit ? { kind: limit.kind } : {})
    .delete();
