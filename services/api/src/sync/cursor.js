// A cursor holds `write`, the account's newest write when the cursor was made, and `position`, which
// says how far the device has downloaded:
//
//   since       The device needs all that was written after this number.
//   backlog     During a first download, the next of the older records that it needs. Else null.
//   remaining   How many records are to come, so that each page need not count them again.

const FORMAT = /^(\d{1,15})\.([\w-]{1,20})\.(\d{1,15})\.(\d{1,15})(?:\.(-?\d{1,7})\.(\d{1,15}))?$/;

export const encodeCursor = (write, { since, remaining, backlog }) =>
  [write.seq, write.mark, since, remaining, ...(backlog ? [backlog.rank, backlog.seq] : [])].join(
    '.',
  );

/** Returns `{ write, position }`, or null for anything that encodeCursor did not make. */
export function decodeCursor(cursor) {
  const match = typeof cursor === 'string' && FORMAT.exec(cursor);
  if (!match) return null;
  const [, seq, mark, since, remaining, rank, backlogSeq] = match;
  if (Number(since) > Number(seq)) return null;
  return {
    write: { seq: Number(seq), mark },
    position: {
      since: Number(since),
      remaining: Number(remaining),
      backlog: rank ? { rank: Number(rank), seq: Number(backlogSeq) } : null,
    },
  };
}
