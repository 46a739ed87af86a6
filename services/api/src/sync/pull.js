import { DAY_MS } from '@selfcare/records';
import { FIRST_RANK, rankOfDay, toOwnedChange } from '../db/recordRows.js';
import { countFrom, readFrom } from '../db/records.js';
import { encodeCursor } from './cursor.js';

const PAGE_RECORDS = 2000;
const PAGE_BYTES = 1_000_000;
const WRAPPING_BYTES = 95; // {"type":…,"record":…,"stamps":…} and userId

// Seven days, and one more because the device's date may be behind the server's.
const CURRENT_MS = 8 * DAY_MS;

export const beginningAt = (write) => ({
  since: write.seq,
  backlog: { rank: FIRST_RANK, seq: 0 },
  remaining: 0,
});

function fillPage(rows) {
  let bytes = 0;
  const end = rows.findIndex((row, index) => {
    bytes += Buffer.byteLength(row.body) + (row.stamps?.length ?? 0) + WRAPPING_BYTES;
    return index === PAGE_RECORDS || bytes > PAGE_BYTES;
  });
  return end === -1 ? rows : rows.slice(0, end);
}

const positionAt = (row, { since }) =>
  row.seq <= since
    ? { since, backlog: { rank: row.pull_rank, seq: row.seq } }
    : { since: row.seq - 1, backlog: null };

/** The next page after `position`, up to `write`. `written` are the rows of this same request. */
export async function pullPage(db, userId, { position, write, written }, now) {
  const wasUpToDate = !position.backlog && position.since + written.length === write.seq;
  const rows = wasUpToDate
    ? written
    : await readFrom(db, userId, position, write.seq, PAGE_RECORDS + 1);
  const page = fillPage(rows);
  const nextRow = rows[page.length];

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
