import { standingOf } from '../db/writes.js';
import { decodeCursor } from '../sync/cursor.js';
import { beginningAt, pullPage } from '../sync/pull.js';
import { pushChanges } from '../sync/push.js';
import { validateChanges } from '../sync/validateChanges.js';
import { accountView, iso } from './views.js';

export async function sync(request) {
  const { server, user, body } = request;
  const { db } = server;
  const now = server.now();
  const cursor = decodeCursor(body.cursor);
  const standing = cursor ? await standingOf(db, user, cursor) : 'unknown';
  const reset = standing === 'unknown' && body.cursor != null;

  const { valid, rejected: invalid } = await validateChanges(body.changes ?? [], now);
  // After a restore, a record that the server lacks was lost and not deleted.
  const sent = reset ? valid.map((each) => ({ ...each, onlyIfKnown: false })) : valid;
  const { write, written, rejected } = await pushChanges(db, user, sent, now);

  const position = standing === 'known' ? cursor.position : beginningAt(write, user);
  return {
    ...(await pullPage(db, user.id, { position, write, written }, now)),
    rejected: [...invalid, ...rejected].sort((a, b) => a.index - b.index),
    reset,
    afresh: standing === 'stale',
    ...accountView(request, user),
    serverTime: iso(now),
  };
}
