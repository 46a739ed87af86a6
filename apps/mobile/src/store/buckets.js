import { RECORD_ORDER, recordKey, supersedes } from '@selfcare/records';

// Records lie in buckets, `{ [recordKey]: record }`, in memory, in the outbox and on the device.
// History has many small buckets that load on demand, so its size costs nothing at the start.

export const CURRENT_BUCKETS = RECORD_ORDER.filter(
  (type) => !['completion', 'version'].includes(type),
);

export const completionBucket = (date) => `completion/${date}`;

export const versionBucket = (routineId) => `version/${routineId ?? 'cycle'}`;

export function bucketOf(type, record) {
  if (type === 'completion') return completionBucket(record.date);
  return type === 'version' ? versionBucket(record.routineId) : type;
}

export const typeOfBucket = (name) => name.split('/')[0];

const rank = (name) => RECORD_ORDER.indexOf(typeOfBucket(name));

export const inSendingOrder = (names) => [...names].sort((a, b) => rank(a) - rank(b));

export const addressOf = ({ type, record }) => ({
  bucket: bucketOf(type, record),
  key: recordKey(type, record),
});

export const changesIn = (buckets) =>
  inSendingOrder(Object.keys(buckets)).flatMap((name) =>
    Object.values(buckets[name]).map((record) => ({ type: typeOfBucket(name), record })),
  );

/** `base` with the records of `top` that win over its own; `base` itself if none does. */
export function overlay(base, top) {
  const winners = Object.entries(top).filter(([key, record]) => supersedes(record, base[key]));
  return winners.length === 0 ? base : { ...base, ...Object.fromEntries(winners) };
}

/** A list of changes as buckets. */
export function toBuckets(changes) {
  const buckets = {};
  for (const change of changes) {
    const { bucket, key } = addressOf(change);
    const { userId, ...record } = change.record;
    buckets[bucket] ??= {};
    if (supersedes(record, buckets[bucket][key])) buckets[bucket][key] = record;
  }
  return buckets;
}
