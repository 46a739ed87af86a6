// What a device has yet to download. sync/cursor.js says what a position is.
import { recordsOf } from './records.js';

const MOST_COUNTED = 50_000;
const PULLED_COLUMNS = ['type', 'seq', 'pull_rank', 'body', 'stamps'];

// Without "+ 0", the database might use the index on `seq`, and then have to sort the rows.
const backlogOf = (db, userId, { backlog, since }) =>
  recordsOf(db, userId).whereRaw('(pull_rank, seq) >= (?, ?) and seq + 0 <= ?', [
    backlog.rank,
    backlog.seq,
    since,
  ]);

const writtenSince = (db, userId, { since }, upTo) =>
  recordsOf(db, userId).where('seq', '>', since).where('seq', '<=', upTo);

/** Up to `limit` rows from a position: what is left of its backlog, then what was written since. */
export async function readFrom(db, userId, position, upTo, limit) {
  const backlog = position.backlog
    ? await backlogOf(db, userId, position)
        .orderBy(['pull_rank', 'seq'])
        .limit(limit)
        .select(PULLED_COLUMNS)
    : [];
  if (backlog.length === limit || position.since === upTo) return backlog;
  const recent = await writtenSince(db, userId, position, upTo)
    .orderBy('seq')
    .limit(limit - backlog.length)
    .select(PULLED_COLUMNS);
  return backlog.concat(recent);
}

/** How many rows are left from a position. It stops at a number that is quick to count. */
export async function countFrom(db, userId, position, upTo) {
  const count = async (rows) => {
    const some = rows.select('seq').limit(MOST_COUNTED).as('some');
    return (await db.from(some).count({ count: '*' }).first()).count;
  };
  return (
    (position.backlog ? await count(backlogOf(db, userId, position)) : 0) +
    (await count(writtenSince(db, userId, position, upTo)))
  );
}
