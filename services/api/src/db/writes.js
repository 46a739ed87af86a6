// Each write to a person's records raises their counter, `seq`, and leaves a random mark. After a
// backup is restored, the same numbers are used again with other marks. That is how the server
// notices that a device has seen writes that are lost.
import { randomUUID } from 'node:crypto';
import countBy from 'lodash/countBy.js';
import { saveRows } from './records.js';

export const FIRST_WRITE = { seq: 0, mark: 'new' };

// Years of use. A cursor that is older than the marks makes its device download afresh.
const MARKS_KEPT = 100_000;
const MARKS_PER_CLEARING = 1000;

const oldestMarkAt = (seq) => seq - (seq % MARKS_PER_CLEARING) - MARKS_KEPT;

export const latestWriteOf = (user) => ({ seq: user.sync_seq, mark: user.sync_mark });

/** How many records of each type an account has, deleted ones too. Counting would take too long. */
export const recordCountsOf = (user) => JSON.parse(user.record_counts);

/** Whether no record was written or removed between two readings of an account's row. */
export const hasSameRecords = (before, after) =>
  before.sync_seq === after.sync_seq && before.record_counts === after.record_counts;

function recordCountsAfter(user, added, removed) {
  const counts = recordCountsOf(user);
  for (const [type, count] of Object.entries(countBy(added, 'type')))
    counts[type] = (counts[type] ?? 0) + count;
  for (const [type, count] of Object.entries(countBy(removed, 'type'))) counts[type] -= count;
  return JSON.stringify(counts);
}

/**
 * Stores `rows` as the account's next write, and deletes the rows in `removed`. `added` are those
 * of `rows` that are new. `user` must have been read under its lock. Resolves to the newest
 * `write`, and the rows as they were `written`.
 */
export async function commitWrite(trx, user, { rows = [], added = [], removed = [] }) {
  const { id: userId, sync_seq: before } = user;
  const write =
    rows.length > 0
      ? { seq: before + rows.length, mark: randomUUID().slice(-12) }
      : latestWriteOf(user);
  await trx('users')
    .where({ id: userId })
    .update({
      sync_seq: write.seq,
      sync_mark: write.mark,
      record_counts: recordCountsAfter(user, added, removed),
    });
  if (rows.length > 0) await trx('sync_marks').insert({ user_id: userId, ...write });
  if (oldestMarkAt(write.seq) > Math.max(0, oldestMarkAt(before))) {
    await trx('sync_marks')
      .where({ user_id: userId })
      .where('seq', '<', oldestMarkAt(write.seq))
      .delete();
  }
  const numbered = rows.map((row, index) => ({ ...row, user_id: userId, seq: before + index + 1 }));
  await saveRows(trx, userId, numbered, removed);
  return { write, written: numbered };
}

/** Notes that the tombstone of write `seq` is gone, so a device that missed it must start over. */
export const noteForgotten = (trx, user, seq) =>
  trx('users')
    .where({ id: user.id })
    .update({ forgotten_seq: Math.max(user.forgotten_seq, seq) });

/**
 * Whether a device can go on from its cursor (`known`), has missed deletions that the server no
 * longer remembers (`stale`), or has seen writes that the server has lost (`unknown`).
 */
export async function standingOf(db, user, { write: { seq, mark }, position }) {
  if (seq < oldestMarkAt(user.sync_seq)) return 'stale';
  const isIt = (write) => write.seq === seq && write.mark === mark;
  const isKnown =
    isIt(latestWriteOf(user)) ||
    isIt(FIRST_WRITE) ||
    (await db('sync_marks').where({ user_id: user.id, seq, mark }).first('seq'));
  if (!isKnown) return 'unknown';
  // This also bounds how many newer rows a pull must step over.
  const oldest = Math.max(user.forgotten_seq, oldestMarkAt(user.sync_seq));
  return position.since < oldest ? 'stale' : 'known';
}
