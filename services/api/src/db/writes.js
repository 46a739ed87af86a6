// Each write to a person's records raises their counter, `seq`, and leaves a random mark. A restored
// database uses the same numbers again but not the same marks, so a cursor from before is unknown.
import { randomUUID } from 'node:crypto';
import { saveRows } from './records.js';
import { toRow } from './recordRows.js';

export const FIRST_WRITE = { seq: 0, mark: 'new' };

export const latestWriteOf = (user) => ({ seq: user.sync_seq, mark: user.sync_mark });

/** Stores changes as the account's next write. `user` must have been read under its lock. */
export async function commitWrite(trx, user, changes) {
  const rows = changes.map((change, index) => toRow(user.id, user.sync_seq + index + 1, change));
  const write = { seq: user.sync_seq + rows.length, mark: randomUUID().slice(-12) };
  await trx('users').where({ id: user.id }).update({ sync_seq: write.seq, sync_mark: write.mark });
  await trx('sync_marks').insert({ user_id: user.id, ...write });
  await saveRows(trx, rows);
  return write;
}

export async function isKnownWrite(db, user, { seq, mark }) {
  const isIt = (write) => write.seq === seq && write.mark === mark;
  if (isIt(latestWriteOf(user)) || isIt(FIRST_WRITE)) return true;
  return Boolean(await db('sync_marks').where({ user_id: user.id, seq, mark }).first('seq'));
}
