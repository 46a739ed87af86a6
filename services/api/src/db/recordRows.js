// A record is stored as JSON, with its stamps beside it. The other columns are for look-ups.
import { DAY_MS, dayOf, isLive, nameOf, ownersOf, PURGE_AFTER_DAYS } from '@selfcare/records';

export const FIRST_RANK = -1_000_001;
export const CURRENT_RANK = -1_000_000;

/** The routine that a record goes with or, if it names none, its step. */
export function parentIdOf({ type, record }) {
  const { routine, step } = ownersOf(type, record);
  return routine ?? step ?? null;
}

export const rankOfDay = (instant) => -Math.floor(instant / DAY_MS);

/**
 * A first pull brings edits first, since a record may hold a dose that starts only tomorrow. Then
 * come the current records, and then those of each day, from the newest back.
 */
function pullRankOf({ type, record }) {
  if (type === 'edit') return FIRST_RANK;
  const day = dayOf(type, record);
  return day ? rankOfDay(Date.parse(day)) : CURRENT_RANK;
}

/** When the purge should look at a record that is written `now`, over the row `held`. */
function purgeTimeOf({ type, record }, held, now) {
  if (record.purged) return now;
  if (isLive(record) && type !== 'edit') return null;
  const isSameDeletion = held && toRecord(held).deletedAt === record.deletedAt;
  return (isSameDeletion && held.purge_at) || now + PURGE_AFTER_DAYS * DAY_MS + 1;
}

/** A change's row, but for the `user_id` and `seq` that its write gives it. */
export const toRow = (change, held, now) => ({
  name: nameOf(change.type, change.record),
  type: change.type,
  pull_rank: pullRankOf(change),
  parent_id: parentIdOf(change),
  is_live: isLive(change.record),
  purge_at: purgeTimeOf(change, held, now),
  // JSON escapes NUL and lone surrogates, which PostgreSQL's text cannot hold.
  body: JSON.stringify(change.record),
  stamps: JSON.stringify(change.stamps) ?? null,
});

export const toRecord = (row) => JSON.parse(row.body);

export const toChange = (row) => ({
  type: row.type,
  record: toRecord(row),
  ...(row.stamps && { stamps: JSON.parse(row.stamps) }),
});

/** A change as it leaves the server. */
export function toOwnedChange(row, userId) {
  const change = toChange(row);
  change.record.userId = userId;
  return change;
}
