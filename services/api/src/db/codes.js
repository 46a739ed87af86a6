import { randomInt } from 'node:crypto';
import { digest } from './digest.js';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

const codeRow = (db, email) => db('codes').where({ email_hash: digest(email) });

const hashOf = (email, code) => digest(`${email} ${code}`);

/** Resolves to a new code, which replaces the address's earlier one. */
export async function issueCode(db, email, now) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await db('codes')
    .insert({
      email_hash: digest(email),
      code_hash: hashOf(email, code),
      tries: 0,
      expires_at: now + CODE_MINUTES * 60_000,
    })
    .onConflict('email_hash')
    .merge();
  return code;
}

/** Whether the code is right. Each statement is atomic, so parallel guesses gain nothing. */
export async function spendCode(db, email, code, now) {
  const mayTry = await codeRow(db, email)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expires_at', '>', now)
    .increment('tries');
  if (!mayTry) return false;
  return (
    (await codeRow(db, email)
      .where({ code_hash: hashOf(email, code) })
      .delete()) > 0
  );
}

export const deleteCode = (db, email) => codeRow(db, email).delete();
