// A counter is `{ subject, kind, most, windowMs }`. Its subject is an email or a network address.
import { digest } from './digest.js';

const attemptsOf = (db, subject) => db('attempts').where({ subject_hash: digest(subject) });

/** Adds one to a counter unless it is full. Resolves to `{ isCounted, endsAt }`, its window's end. */
export async function countAttempt(db, { subject, kind, most, windowMs }, now) {
  const inWindow = (kept, fresh) =>
    db.raw(`case when attempts.expires_at > ? then ${kept} else ${fresh} end`, [now]);
  const [counted] = await db('attempts')
    .insert({ subject_hash: digest(subject), kind, count: 1, expires_at: now + windowMs })
    .onConflict(['subject_hash', 'kind'])
    .merge({
      count: inWindow('attempts.count + 1', '1'),
      expires_at: inWindow('attempts.expires_at', 'excluded.expires_at'),
    })
    .whereRaw('attempts.count < ? or attempts.expires_at <= ?', [most, now])
    .returning('expires_at');
  const row = counted ?? (await attemptsOf(db, subject).where({ kind }).first('expires_at'));
  return { isCounted: Boolean(counted), endsAt: row?.expires_at ?? now };
}

export const uncountAttempt = (db, { subject, kind }, endsAt) =>
  attemptsOf(db, subject)
    .where({ kind, expires_at: endsAt })
    .where('count', '>', 0)
    .decrement('count');

/** Deletes the subject's counters whose kind matches `pattern`, as in SQL's LIKE. */
export const deleteAttempts = (db, subject, pattern = '%') =>
  attemptsOf(db, subject).where('kind', 'like', pattern).delete();
