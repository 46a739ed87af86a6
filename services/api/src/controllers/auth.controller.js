// The ways to sign in. The rules are in docs/accounts.md.
import { FROM_A_NETWORK } from '../accountLimits.js';
import { spendCode } from '../db/codes.js';
import { pushTokensOf } from '../db/pushTokens.js';
import { revokeShares } from '../db/shares.js';
import {
  confirmEmail,
  insertUser,
  lockOrInsertUser,
  updateUser,
  withUserLocked,
} from '../db/users.js';
import { Refusal } from '../errors.js';
import { limitNetwork } from '../services/attemptLimits.js';
import { findByPassword, hashPassword, isRightCode, sendCode } from '../services/credentials.js';
import { shutOutDevices, signIn } from '../services/sessions.js';
import { signedInView } from './views.js';

const wrongPassword = () =>
  new Refusal(401, 'invalid_credentials', 'That email and password do not match.');

const wrongCode = () => new Refusal(401, 'invalid_code', 'That code is wrong or has expired.');

const passwordNeeded = () =>
  new Refusal(
    409,
    'password_needed',
    'This is the first code for an account that was made with a password. Without that password, it clears the password, signs out the other devices and ends the shared links.',
  );

export async function register(request) {
  const { server, body } = request;
  await limitNetwork(request, FROM_A_NETWORK.signUps);
  const passwordHash = await hashPassword(request, body.password);
  return server.db.transaction(async (trx) => {
    const user = await insertUser(trx, { ...body, passwordHash }, server.now());
    if (!user)
      throw new Refusal(409, 'email_taken', 'This email already has an account. Sign in instead.');
    return signedInView(request, user, await signIn(trx, request, user));
  });
}

/** Resolves to the account whose email and password are in the body. */
async function requirePassword(request) {
  const user = await findByPassword(request, request.body.email, request.body.password);
  if (!user) throw wrongPassword();
  return user;
}

export async function login(request) {
  const found = await requirePassword(request);
  return withUserLocked(request.server.db, found.id, async (trx, user) => {
    // The password may have been changed or cleared while it was being checked.
    if (user.password_hash !== found.password_hash) throw wrongPassword();
    return signedInView(request, user, await signIn(trx, request, user));
  });
}

export async function requestCode(request) {
  await sendCode(request, request.body.email);
  return {};
}

/** Someone else may have registered this address, so their password, sessions and links end. */
async function takeOver(trx, user, now) {
  await shutOutDevices(trx, user);
  await pushTokensOf(trx, user.id).delete();
  await revokeShares(trx, user.id, now);
  await updateUser(trx, user.id, { password_hash: null });
}

export async function verifyCode(request) {
  const { server, body } = request;
  const { email, code, password, askFirst } = body;
  if (!(await isRightCode(request, email, code))) throw wrongCode();
  const provenHash = password ? (await requirePassword(request)).password_hash : null;

  return server.db.transaction(async (trx) => {
    const found = await lockOrInsertUser(trx, body, server.now());
    const passwordCleared = found.email_proven_at === null && found.password_hash !== provenHash;
    if (passwordCleared && (askFirst || password)) throw passwordNeeded();
    if (!(await spendCode(trx, email, code))) throw wrongCode();
    if (passwordCleared) await takeOver(trx, found, server.now());
    const user = await confirmEmail(trx, found, server.now());
    const token = await signIn(trx, request, user, { byCode: true });
    return { ...signedInView(request, user, token), passwordCleared };
  });
}
