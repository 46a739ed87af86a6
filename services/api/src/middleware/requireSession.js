import { isOfDeletedAccount, resumeSession } from '../db/sessions.js';
import { accountDeleted, unauthorized } from '../errors.js';
import { deviceKeyOf } from '../services/network.js';

const tokenOf = ({ headers }) => /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

export async function requireSession(request) {
  if (request.routeOptions.config.open) return;
  const { db, now } = request.server;
  const token = tokenOf(request);
  const resumed =
    token && (await resumeSession(db, { token, deviceKey: deviceKeyOf(request) }, now()));
  if (!resumed) throw unauthorized();
  Object.assign(request, resumed);
}

/** An error handler, and not part of the check above: the account can go while a request runs. */
export async function explainEndedSession(error, request) {
  const token = error.code === 'unauthorized' && tokenOf(request);
  const wasDeleted = token && (await isOfDeletedAccount(request.server.db, token));
  throw wasDeleted ? accountDeleted() : error;
}
