import { LIMITS } from '@selfcare/records';
import { typeOfBucket } from '../buckets.js';

// A UTF-16 unit takes three bytes at most, so this is safe without encoding anything.
const MAX_BATCH_CHARACTERS = Math.floor(LIMITS.requestBytes / 3) - 1000;
const BUCKETS_PER_READ = 25;

/** As many of the first changes as one request may carry. */
export function firstBatch(changes) {
  let characters = 0;
  const batch = changes.slice(0, LIMITS.changesPerSync);
  const overflow = batch.findIndex(
    (change) => (characters += JSON.stringify(change).length + 1) > MAX_BATCH_CHARACTERS,
  );
  return overflow < 0 ? batch : batch.slice(0, Math.max(overflow, 1));
}

/**
 * The next batch of a full exchange. `resend` is `{ buckets, after }`: the buckets left to upload,
 * and the last key sent from the first of them. Returns the changes, and what is left after them.
 */
export async function resendBatch(disk, { buckets, after }) {
  const names = buckets.slice(0, BUCKETS_PER_READ);
  const stored = await disk.inTurn(() => disk.read(names));
  const places = names.flatMap((name, index) =>
    Object.keys(stored[name])
      .filter((key) => index > 0 || key > after)
      .sort()
      .map((key) => ({
        index,
        key,
        change: { type: typeOfBucket(name), record: stored[name][key] },
      })),
  );
  const changes = firstBatch(places.map(({ change }) => change));
  const isCut = changes.length < places.length;
  const { index, key } = isCut ? places[changes.length - 1] : { index: names.length, key: '' };
  return {
    changes,
    resend: index < buckets.length ? { buckets: buckets.slice(index), after: key } : null,
  };
}
