// An address has one code for each asker, so a stranger who asks for one voids nobody else's.
import { randomInt } from 'node:crypto';
import { CODE_LIMITS } from '../accountLimits.js';
import { digest } from './digest.js';

const codesOf = (db, email) => db('codes').where({ email_hash: digest(email) });

const hashOf = (email, text) => digest(`${email} ${text}`);

export const newCode = () => String(randomInt(1_000_000)).padStart(6, '0');

export const saveCode = (db, { email, asker, code }, now) =>
  db('codes')
    .insert({
      email_hash: digest(email),
      asker_hash: hashOf(email, asker),
      code_hash: hashOf(email, code),
      tries: 0,
      tries_by_others: 0,
      expires_at: now + CODE_LIMITS.minutes * 60_000,
    })
    .onConflict(['email_hash', 'asker_hash'])
    .merge();

/**
 * Whether the code is right. A guess meets one code only, so more codes give no better odds: the
 * asker's own, or else the newest. Wrong tries by others leave the asker's own tries untouched.
 */
export async function tryCode(db, { email, asker, code }, now) {
  const askers = await codesOf(db, email)
    .where('expires_at', '>', now)
    .orderBy('expires_at', 'desc')
    .pluck('asker_hash');
  if (askers.length === 0) return false;
  const [own, guessed] = [hashOf(email, asker), hashOf(email, code)];
  const [asker_hash, tries] = askers.includes(own)
    ? [own, 'tries']
    : [askers[0], 'tries_by_others'];
  // One statement, so that parallel guesses gain nothing.
  const [tried] = await codesOf(db, email)
    .where({ asker_hash })
    .where(tries, '<', CODE_LIMITS.tries)
    .update(tries, db.raw('?? + case when code_hash = ? then 0 else 1 end', [tries, guessed]))
    .returning('code_hash');
  return tried?.code_hash === guessed;
}

/** Resolves to false if another request has spent it. */
export const spendCode = async (db, email, code) =>
  (await codesOf(db, email)
    .where({ code_hash: hashOf(email, code) })
    .delete()) > 0;

export const deleteCodes = (db, email) => codesOf(db, email).delete();
