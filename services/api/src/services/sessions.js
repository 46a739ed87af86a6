import { forgetDevices } from '../db/knownDevices.js';
import { endSessions, openSession } from '../db/sessions.js';
import { resetKnownDeviceLimits } from './attemptLimits.js';
import { deviceKeyOf } from './network.js';

/** Resolves to the token of a new session for the device that is asking. */
export const signIn = (trx, request, user, { byCode } = {}) =>
  openSession(trx, user.id, { deviceKey: deviceKeyOf(request), byCode }, request.server.now());

/** Ends the sessions, and forgets that their devices ever signed in: they may be in the wrong hands. */
export async function shutOutDevices(trx, user, { except } = {}) {
  await endSessions(trx, user.id, { except });
  await forgetDevices(trx, user.id);
  await resetKnownDeviceLimits(trx, user.email);
}
