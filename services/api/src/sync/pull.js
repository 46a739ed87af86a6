import { DAY_MS } from '@selfcare/records';
import sum from 'lodash/sum.js';
import { FIRST_RANK, rankOfDay, toOwnedChange } from '../db/recordRows.js';
import { countFrom, readFrom } from '../db/recordsToPull.js';
import { recordCountsOf } from '../db/writes.js';
import { encodeCursor } from './cursor.js';

const PAGE_RECORDS = 2000;
const PAGE_BYTES = 1_000_000;
const ROWS_PER_READ = 250; // Reading 2,000 of the largest records at once would take 48 MB.
const WRAPPING_BYTES = 95; // {"type":…,"record":…,"stamps":…} and userId

// Seven days, and one more because the device's date may be behind the server's.
const CURRENT_MS = 8 * DAY_MS;

export const beginningAt = (write, user) => ({
  since: write.seq,
  backlog: { rank: FIRST_RANK, seq: 0 },
  remaining: sum(Object.values(recordCountsOf(user))),
});

const positionAt = (row, { since }) =>
  row.seq <= since
    ? { since, backlog: { rank: row.pull_rank, seq: row.seq } }
    : { since: row.seq - 1, backlog: null };

/** Resolves to the rows of a `page`, and the `nextRow` if there is one. */
async function fillPage(position, read) {
  const page = [];
  let bytes = 0;
  for (let from = position; ;) {
    const rows = await read(from, ROWS_PER_READ + 1);
    for (const row of rows.slice(0, ROWS_PER_READ)) {
      bytes += Buffer.byteLength(row.body) + (row.stamps?.length ?? 0) + WRAPPING_BYTES;
      if (page.length === PAGE_RECORDS || bytes > PAGE_BYTES) return { page, nextRow: row };
      page.push(row);
    }
    if (rows.length <= ROWS_PER_READ) return { page };
    from = positionAt(rows.at(-1), position);
  }
}

/** The next page after `position`, up to `write`. `written` are the rows of this same request. */
export async function pullPage(db, userId, { position, write, written }, now) {
  const wasUpToDate = !position.backlog && position.since + written.length === write.seq;
  const { page, nextRow } = await fillPage(position, (from, limit) =>
    wasUpToDate
      ? written.filter(({ seq }) => seq > from.since).slice(0, limit)
      : readFrom(db, userId, from, write.seq, limit),
  );

  const next = nextRow ? positionAt(nextRow, position) : { since: write.seq, backlog: null };
  let remaining = nextRow ? position.remaining - page.length : 0;
  if (nextRow && remaining <= 0) remaining = await countFrom(db, userId, next, write.seq);

  return {
    cursor: encodeCursor(write, { ...next, remaining }),
    changes: page.map((row) => toOwnedChange(row, userId)),
    hasMore: Boolean(nextRow),
    remaining,
    currentComplete: !next.backlog || next.backlog.rank > rankOfDay(now - CURRENT_MS),
  };
}
