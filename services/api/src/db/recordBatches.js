// Exports, purges and deletions go through an account's records one small batch at a time.
import { RECORD_TYPES } from '@selfcare/records';
import { deleteInBatches } from './deleteInBatches.js';
import { childrenOf, findRowsStarting, recordsOf } from './records.js';

// How many records make about 500 KB at most. A note can have 24 KB, and a check has under 1 KB.
const BATCH_OF_LONG_RECORDS = { dayNote: 20, product: 40, step: 100, edit: 100 };
const BATCH = 500;

const batchOf = (type) => BATCH_OF_LONG_RECORDS[type] ?? BATCH;

/** The names and types of one batch of the rows that have this `prefix`, or this `parentId`. */
export function findBatch(db, userId, { prefix, parentId }) {
  const rows = prefix
    ? findRowsStarting(db, userId, prefix).limit(batchOf(prefix.split('/')[0]))
    : recordsOf(db, userId).where({ parent_id: parentId }).limit(batchOf('step'));
  return rows.select('name', 'type');
}

export async function deleteRecords(db, userId) {
  for (const type of RECORD_TYPES) {
    await deleteInBatches(findRowsStarting(db, userId, `${type}/`), 'name', batchOf(type));
  }
}

/** The names of one batch of a routine's steps, deleted ones included. */
export const findBatchOfSteps = (db, userId, routineId) =>
  childrenOf(db, userId, routineId, 'step').limit(batchOf('step')).pluck('name');

/** Yields a query's rows in batches, so that a long history never sits in memory whole. */
async function* inBatches(query, prefix, size) {
  let after = prefix;
  for (;;) {
    const rows = await query
      .clone()
      .where('name', '>', after)
      .where('name', '<', `${prefix}~`)
      .orderBy('name')
      .limit(size);
    if (rows.length > 0) yield rows;
    if (rows.length < size) return;
    after = rows.at(-1).name;
  }
}

export const readType = (db, userId, type) =>
  inBatches(recordsOf(db, userId).select('name', 'body'), `${type}/`, batchOf(type));

export const readStamps = (db, userId) =>
  inBatches(recordsOf(db, userId).whereNotNull('stamps').select('name', 'stamps'), '', BATCH);

export const findRowsToPurge = (db, now) =>
  db('records')
    .join('users', 'users.id', 'user_id')
    .where({ is_deleted: false })
    .where('purge_at', '<=', now)
    .orderBy('purge_at')
    .limit(BATCH)
    .select('user_id', 'name');
