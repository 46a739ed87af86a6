import { isKnownWrite } from '../db/writes.js';
import { decodeCursor } from '../sync/cursor.js';
import { beginningAt, pullPage } from '../sync/pull.js';
import { pushChanges } from '../sync/push.js';
import { screenChanges } from '../sync/screen.js';
import { iso } from './views.js';

export async function sync({ server, user, body }) {
  const { db } = server;
  const now = server.now();
  const cursor = decodeCursor(body.cursor);
  const isKnown = cursor !== null && (await isKnownWrite(db, user, cursor.write));

  const { valid, rejected } = screenChanges(body.changes ?? [], now);
  const { write, rejected: overQuota } = await pushChanges(db, user, valid, now);

  const position = isKnown ? cursor.position : beginningAt(write);
  return {
    ...(await pullPage(db, user.id, { position, write }, now)),
    rejected: [...rejected, ...overQuota].sort((a, b) => a.index - b.index),
    reset: !isKnown && body.cursor != null,
    serverTime: iso(now),
  };
}
