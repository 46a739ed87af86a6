import { LIMITS, nameOf } from '@selfcare/records';
import { startingWith } from '../device/rows.js';

// A UTF-16 unit takes three bytes at most, so this is safe without encoding anything.
const MAX_BATCH_CHARACTERS = Math.floor(LIMITS.requestBytes / 3) - 1000;

/** As many of the first entries as one request may carry. An entry has a `change`. */
export function firstBatch(entries) {
  let characters = 0;
  const batch = entries.slice(0, LIMITS.changesPerSync);
  const overflow = batch.findIndex(
    (entry) => (characters += JSON.stringify(entry).length) > MAX_BATCH_CHARACTERS,
  );
  return overflow < 0 ? batch : batch.slice(0, Math.max(overflow, 1));
}

/**
 * The next batch of all that a restored server may have lost. `resend` is `{ types, from }`: the
 * types left to send, and the name to go on from. Resolves to the entries, and what is left after.
 */
export async function resendBatch(disk, { types, from }) {
  const [type, ...later] = types;
  const names = { ...startingWith(`${type}/`), ...(from && { from }) };
  const stored = await disk.readBetween({ ...names, limit: LIMITS.changesPerSync + 1 });
  const entries = firstBatch(stored.map((change) => ({ change })));
  const next = stored[entries.length];
  if (next) return { entries, resend: { types, from: nameOf(type, next.record) } };
  const resend = later.length > 0 ? { types: later } : null;
  return entries.length === 0 && resend ? resendBatch(disk, resend) : { entries, resend };
}
