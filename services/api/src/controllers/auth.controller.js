import { hash, verify } from '@node-rs/argon2';
import { deleteAttempts } from '../db/attempts.js';
import { issueCode, spendCode } from '../db/codes.js';
import { pushTokensOf } from '../db/pushTokens.js';
import { endSession, endSessions, openSession } from '../db/sessions.js';
import { revokeShares } from '../db/shares.js';
import { findUserByEmail, insertUser, updateUser, withUserLocked } from '../db/users.js';
import { Refusal } from '../errors.js';
import { BY_ACCOUNT, BY_ADDRESS, limitGuess, spendAttempt } from '../services/attemptLimits.js';
import { networkOf } from '../services/network.js';
import { accountView, iso } from './views.js';

const SET_PASSWORD_MINUTES = 15;

const signedIn = (server, user, token) => ({
  token,
  ...accountView(server, user),
  serverTime: iso(server.now()),
});

const wrongPassword = () =>
  new Refusal(401, 'invalid_credentials', 'That email and password do not match.');

export async function register(request) {
  const { server, body } = request;
  await spendAttempt(server, BY_ADDRESS.signUps, networkOf(request));
  const passwordHash = await hash(body.password);
  return server.db.transaction(async (trx) => {
    const user = await insertUser(trx, { ...body, passwordHash }, server.now());
    if (!user)
      throw new Refusal(409, 'email_taken', 'This email already has an account. Sign in instead.');
    return signedIn(server, user, await openSession(trx, user.id, server.now()));
  });
}

async function findByPassword(db, { email, password }) {
  const user = await findUserByEmail(db, email);
  if (user?.password_hash) return (await verify(user.password_hash, password)) ? user : null;
  await hash(password); // So that an address without a password takes as long to refuse.
  return null;
}

export async function login(request) {
  const { server, body } = request;
  const found = await limitGuess(request, BY_ACCOUNT.passwords, () =>
    findByPassword(server.db, body),
  );
  if (!found) throw wrongPassword();
  return withUserLocked(server.db, found.id, async (trx, user) => {
    // The address's owner may have cleared the password while it was being checked.
    if (user.password_hash !== found.password_hash) throw wrongPassword();
    return signedIn(server, user, await openSession(trx, user.id, server.now()));
  });
}

export async function requestCode(request) {
  const { server } = request;
  const { email } = request.body;
  await spendAttempt(server, BY_ADDRESS.emails, networkOf(request));
  await spendAttempt(server, BY_ACCOUNT.emails, email);
  const code = await issueCode(server.db, email, server.now());
  try {
    await server.mailer.sendCode({ email, code });
  } catch (err) {
    request.log.error({ err }, 'A sign-in code could not be sent');
    throw new Refusal(
      503,
      'mail_unavailable',
      'The code could not be sent. Check the address, or try again later.',
    );
  }
  return {};
}

/** Whoever registered an address may not own it: its first proof ends all that they set up. */
async function proveAddress(trx, userId, now) {
  await endSessions(trx, userId);
  await pushTokensOf(trx, userId).delete();
  await revokeShares(trx, userId, now);
  await updateUser(trx, userId, { email_proven_at: now, password_hash: null });
}

export async function verifyCode(request) {
  const { server, body } = request;
  const { db, now } = server;
  const isRight = await limitGuess(request, BY_ACCOUNT.codes, () =>
    spendCode(db, body.email, body.code, now()),
  );
  if (!isRight) throw new Refusal(401, 'invalid_code', 'That code is wrong or has expired.');

  const { id } = (await insertUser(db, body, now())) ?? (await findUserByEmail(db, body.email));
  return withUserLocked(db, id, async (trx, user) => {
    const isFirstProof = user.email_proven_at === null;
    if (isFirstProof) await proveAddress(trx, id, now());
    return {
      ...signedIn(server, user, await openSession(trx, id, now(), { byCode: true })),
      passwordCleared: isFirstProof && user.password_hash !== null,
    };
  });
}

export async function setPassword({ server, body, user, session }) {
  const openedAt = session.opened_by_code_at ?? -Infinity;
  if (server.now() - openedAt > SET_PASSWORD_MINUTES * 60_000) {
    throw new Refusal(
      403,
      'code_required',
      `Sign in with an emailed code first, then set the password within ${SET_PASSWORD_MINUTES} minutes.`,
    );
  }
  const passwordHash = await hash(body.password);
  await server.db.transaction(async (trx) => {
    await updateUser(trx, user.id, { password_hash: passwordHash });
    await endSessions(trx, user.id, { except: session });
    await deleteAttempts(trx, user.email, BY_ACCOUNT.passwords);
  });
  return {};
}

export async function logout({ server, session }) {
  await endSession(server.db, session);
  return {};
}
