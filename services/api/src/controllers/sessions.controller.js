import { rememberDevice } from '../db/knownDevices.js';
import { endSession, withSessionLocked } from '../db/sessions.js';
import { deviceKeyOf } from '../services/network.js';
import { shutOutDevices } from '../services/sessions.js';

export async function logout({ server, session }) {
  await endSession(server.db, session);
  return {};
}

export async function logoutByHash({ server, body }) {
  const token_hash = Buffer.from(body.tokenHash, 'hex').toString('base64url');
  await endSession(server.db, { token_hash });
  return {};
}

export async function logoutOthers(request) {
  const { server, session } = request;
  await withSessionLocked(server.db, session, async (trx, user) => {
    await shutOutDevices(trx, user, { except: session });
    await rememberDevice(trx, user.id, deviceKeyOf(request), server.now());
  });
  return {};
}
