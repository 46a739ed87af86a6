// Changes that need the password or an emailed code as proof. The rules are in docs/accounts.md.
import { spendCode } from '../db/codes.js';
import { endSessions, withSessionLocked } from '../db/sessions.js';
import { confirmEmail, findUserByEmail, updateUser } from '../db/users.js';
import { Refusal } from '../errors.js';
import { resetPasswordLimits } from '../services/attemptLimits.js';
import { findByPassword, hashPassword, isRightCode } from '../services/credentials.js';
import { mailerFor } from '../services/localRun.js';
import { userView } from './views.js';

const FRESH_SESSION_MS = 15 * 60_000;

// None of these is a 401, which tells a client that its session has ended.
const noProof = () =>
  new Refusal(
    403,
    'code_required',
    'This needs your current password, or a code sent to your email.',
  );
const wrongPassword = () => new Refusal(403, 'wrong_password', 'That is not your password.');
const wrongCode = (code) => new Refusal(403, code, 'That code is wrong or has expired.');

async function checkProof(request) {
  const { user } = request;
  const { currentPassword, currentCode } = request.body;
  if (!currentPassword && !currentCode) throw noProof();
  if (
    currentPassword &&
    (await findByPassword(request, user.email, currentPassword))?.id !== user.id
  )
    throw wrongPassword();
  if (currentCode && !(await isRightCode(request, user.email, currentCode)))
    throw wrongCode('wrong_current_code');
}

/** Runs `work(trx, user)` after checkProof. A code that was the proof confirms the address too. */
const spendingProof = ({ server, session, body: { currentCode } }, work) =>
  withSessionLocked(server.db, session, async (trx, user) => {
    if (!currentCode) return work(trx, user);
    if (!(await spendCode(trx, user.email, currentCode))) throw wrongCode('wrong_current_code');
    return work(trx, await confirmEmail(trx, user, server.now()));
  });

export async function prove(request) {
  await checkProof(request);
  return spendingProof(request, (trx, user) => ({ user: userView(user) }));
}

export async function setPassword(request) {
  const { server, body, session } = request;
  const isFresh = server.now() - (session.opened_by_code_at ?? -Infinity) <= FRESH_SESSION_MS;
  if (!isFresh || body.currentPassword || body.currentCode) await checkProof(request);
  const passwordHash = await hashPassword(request, body.password);
  return spendingProof(request, async (trx, { id, email }) => {
    await endSessions(trx, id, { except: session });
    await resetPasswordLimits(trx, email);
    return { user: userView(await updateUser(trx, id, { password_hash: passwordHash })) };
  });
}

async function announceChange(request) {
  try {
    await mailerFor(request).sendEmailChanged({ email: request.user.email });
  } catch (err) {
    // The change stands, or a mistyped address could never be corrected.
    request.log.error({ err }, 'A change of email could not be announced');
  }
}

export async function changeEmail(request) {
  const { db, now } = request.server;
  const { email, code } = request.body;
  if (email === request.user.email)
    throw new Refusal(400, 'invalid_request', 'That is your email already.');
  await checkProof(request);
  if (!(await isRightCode(request, email, code))) throw wrongCode('wrong_code');

  const changed = await spendingProof(request, async (trx, user) => {
    if (!(await spendCode(trx, email, code))) throw wrongCode('wrong_code');
    return updateUser(trx, user.id, { email, email_proven_at: now() });
  }).catch(async (error) => {
    // The unique index decides, since someone may register the address at this very moment.
    if (error instanceof Refusal || !(await findUserByEmail(db, email))) throw error;
    throw new Refusal(
      409,
      'email_taken',
      'That email has an account of its own. Delete that one first, or use another email.',
    );
  });
  await announceChange(request);
  return { user: userView(changed) };
}
