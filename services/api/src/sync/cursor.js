// A cursor holds two things: `write`, the account's newest write when it was issued, and `position`,
// how far the device has pulled. A position is `since`, a write number; while a first pull lasts,
// `backlog`, the next of the records up to `since`; and `remaining`, so that they are counted once.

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
