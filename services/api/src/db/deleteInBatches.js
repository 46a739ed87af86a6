import { letOthersIn } from '../letOthersIn.js';

/** Deletes a query's rows a few at a time, so that it holds up nobody. `key` tells them apart. */
export async function deleteInBatches(rows, key, perBatch = 1000) {
  for (;;) {
    const keys = await rows.clone().limit(perBatch).pluck(key);
    if (keys.length === 0) return;
    await rows.clone().whereIn(key, keys).delete();
    await letOthersIn();
  }
}
