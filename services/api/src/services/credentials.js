// Every password and code is checked here, so that none escapes the limits on guessing.
import { hash, verify } from '@node-rs/argon2';
import { FOR_AN_EMAIL } from '../accountLimits.js';
import { newCode, saveCode, tryCode } from '../db/codes.js';
import { findUserByEmail } from '../db/users.js';
import { Refusal } from '../errors.js';
import { limitEmail, limitGuess } from './attemptLimits.js';
import { mailerFor } from './localRun.js';
import { deviceKeyOf, networkOf } from './network.js';

export const hashPassword = (request, password) =>
  request.server.queueSignIn(networkOf(request), () => hash(password));

/** Resolves to the account that has this email and this password, or to null. */
export const findByPassword = (request, email, password) =>
  limitGuess(request, email, FOR_AN_EMAIL.passwords, async () => {
    const user = await findUserByEmail(request.server.db, email);
    if (user?.password_hash) return (await verify(user.password_hash, password)) ? user : null;
    await hash(password); // So that an address without a password takes as long to refuse.
    return null;
  });

// A device's key stays the same when a phone changes networks.
const askerOf = (request) => deviceKeyOf(request) ?? networkOf(request);

/** The code is saved only once it is sent, so a failure leaves the one before it working. */
export async function sendCode(request, email) {
  const code = newCode();
  await limitEmail(request, email, async () => {
    try {
      await mailerFor(request).sendCode({ email, code });
    } catch (err) {
      request.log.error({ err }, 'A sign-in code could not be sent');
      throw new Refusal(
        503,
        'mail_unavailable',
        'The code could not be sent. Check the address, or try again later.',
      );
    }
  });
  const { db, now } = request.server;
  await saveCode(db, { email, asker: askerOf(request), code }, now());
}

/** This does not use the code up. The transaction that acts on it does that. */
export function isRightCode(request, email, code) {
  const { db, now } = request.server;
  return limitGuess(request, email, FOR_AN_EMAIL.codes, () =>
    tryCode(db, { email, asker: askerOf(request), code }, now()),
  );
}
