// An email has one code for each asker (a device or a network address). So a stranger who asks for
// a code does not cancel the one that its owner is about to type.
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
 * Whether the code is right. A guess is compared with one code only, the asker's own or else the
 * newest, so asking for many gives no better odds. Wrong tries by others are counted separately.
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

/** Uses a code up. Resolves to false if another request has done so first. */
export const spendCode = async (db, email, code) =>
  (await codesOf(db, email)
    .where({ code_hash: hashOf(email, code) })
    .delete()) > 0;

export const deleteCodes = (db, email) => codesOf(db, email).delete();
