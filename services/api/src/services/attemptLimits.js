import { countAttempt, deleteAttempts, uncountAttempt } from '../db/attempts.js';
import { tooManyAttempts } from '../errors.js';
import { networkOf } from './network.js';

const QUARTER_HOUR = 15 * 60_000;

export const BY_ACCOUNT = {
  passwords: { kind: 'password', most: 10, windowMs: QUARTER_HOUR },
  codes: { kind: 'code', most: 20, windowMs: 24 * QUARTER_HOUR },
  emails: { kind: 'email', most: 5, windowMs: QUARTER_HOUR },
};

// Generous, because a household or a campus shares one address.
export const BY_ADDRESS = {
  signUps: { kind: 'sign-up', most: 1000, windowMs: QUARTER_HOUR },
  guesses: { kind: 'guess', most: 100, windowMs: QUARTER_HOUR },
  emails: { kind: 'email', most: 100, windowMs: QUARTER_HOUR },
};

/** Counts an attempt in the database, where every process sees it, and refuses one too many. */
export async function spendAttempt({ db, now }, limit, subject) {
  const { count, expires_at } = await countAttempt(db, limit, subject, now());
  if (count > limit.most) throw tooManyAttempts(expires_at - now());
}

/**
 * Resolves to what `guess()` does, and counts against the account and the address when that is
 * falsy. It counts first and gives back after, so that parallel guesses cannot slip past.
 */
export async function limitGuess(request, accountLimit, guess) {
  const { server, body } = request;
  await spendAttempt(server, BY_ADDRESS.guesses, networkOf(request));
  await spendAttempt(server, accountLimit, body.email);
  const outcome = await guess();
  if (outcome) {
    await uncountAttempt(server.db, BY_ADDRESS.guesses, networkOf(request));
    await deleteAttempts(server.db, body.email, accountLimit);
  }
  return outcome;
}
