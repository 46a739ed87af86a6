// A record is stored as the JSON that came. The other columns are derived from it, for look-ups.
import { DAY_MS, isLive, PURGE_AFTER_DAYS, recordKey, routineIdOf } from '@selfcare/records';

const CURRENT_RANK = -1_000_000;
const VERSION_RANK = 1_000_000;

export const FIRST_RANK = CURRENT_RANK;

export const nameOf = (type, record) => `${type}/${recordKey(type, record)}`;

/** The routine that a record goes with or, if it names none, its step. */
export function parentIdOf(type, record) {
  if (type === 'routine') return null;
  if (type !== 'version') return routineIdOf(type, record) ?? record.stepId ?? null;
  return record.routineId ?? routineIdOf(record.of, record.state) ?? record.state.stepId ?? null;
}

export const rankOfDay = (instant) => -Math.floor(instant / DAY_MS);

/** A first pull runs in this order: current records, completions from the newest back, versions. */
function pullRankOf(type, record) {
  if (type === 'completion') return rankOfDay(Date.parse(record.date));
  return type === 'version' ? VERSION_RANK : CURRENT_RANK;
}

export const purgeTimeOf = (type, record) =>
  type === 'routine' && record.deletedAt && !record.purged
    ? Date.parse(record.deletedAt) + PURGE_AFTER_DAYS * DAY_MS
    : null;

export const toRow = (userId, seq, { type, record }) => ({
  user_id: userId,
  name: nameOf(type, record),
  type,
  seq,
  pull_rank: pullRankOf(type, record),
  parent_id: parentIdOf(type, record),
  is_live: isLive(record),
  purge_at: purgeTimeOf(type, record),
  // JSON escapes NUL and lone surrogates, which PostgreSQL's text cannot hold.
  body: JSON.stringify(record),
});

export const toRecord = (row) => JSON.parse(row.body);

/** A record as it leaves the server. */
export const toOwnedRecord = (row, userId) => Object.assign(toRecord(row), { userId });
