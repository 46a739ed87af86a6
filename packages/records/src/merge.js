export const stampOf = (record) => Date.parse(record.updatedAt);

const sortKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

// The server adds userId, so it must not decide a tie.
const contentOf = (record) => JSON.stringify({ ...record, userId: undefined }, sortKeys);

/**
 * Whether `incoming` replaces `held`. The last write wins. A purge beats everything, and a tie
 * goes to a deletion, then to the greater content, so that every device picks the same record.
 */
export function supersedes(incoming, held) {
  if (!held) return true;
  const lead =
    Boolean(incoming.purged) - Boolean(held.purged) ||
    stampOf(incoming) - stampOf(held) ||
    Boolean(incoming.deletedAt) - Boolean(held.deletedAt);
  if (lead !== 0) return lead > 0;
  // Nearly every tie is one record seen twice, which needs no sorting of keys.
  return JSON.stringify(incoming) !== JSON.stringify(held) && contentOf(incoming) > contentOf(held);
}

/** All that stays of a deleted routine after its purge. */
export const purgedTombstone = ({ id, updatedAt, deletedAt }) => ({
  id,
  updatedAt,
  deletedAt,
  purged: true,
});

export const isCycleData = (type, record) =>
  type === 'period' ||
  type === 'cycleSettings' ||
  (type === 'version' && record.of === 'cycleSettings');

/** Erasing cycle data leaves no tombstones, since a period's tombstone would keep its date. */
export const isErased = (type, record, erasure) =>
  Boolean(erasure) && isCycleData(type, record) && stampOf(record) <= stampOf(erasure);
