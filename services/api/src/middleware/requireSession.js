import { resumeSession } from '../db/sessions.js';
import { unauthorized } from '../errors.js';

export async function requireSession(request) {
  if (request.routeOptions.config.open) return;
  const { db, now } = request.server;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const resumed = token && (await resumeSession(db, token, now()));
  if (!resumed) throw unauthorized();
  Object.assign(request, resumed);
}
