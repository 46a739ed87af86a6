import { isErased, isLive } from '@selfcare/records';
import { dropDeletedPages } from '../db/connection.js';
import { toRecord, toRow } from '../db/recordRows.js';
import {
  deleteRecords,
  deleteRoutineContents,
  findRecords,
  readType,
  saveRows,
} from '../db/records.js';
import { revokeShares, sharesOf } from '../db/shares.js';
import { beginWrite } from '../db/writes.js';
import { mergeChanges, namesToConsult } from './merge.js';
import { findOverQuota } from './quotas.js';

async function eraseCycleData(trx, userId, erasure) {
  for (const type of ['cycleSettings', 'period', 'version']) {
    for await (const rows of readType(trx, userId, type)) {
      const erased = rows.filter((row) => isErased(type, toRecord(row), erasure));
      await deleteRecords(
        trx,
        userId,
        erased.map(({ name }) => name),
      );
    }
  }
}

async function purgeRoutine(trx, userId, routineId) {
  await deleteRoutineContents(trx, userId, routineId);
  await sharesOf(trx, userId).where({ routine_id: routineId }).delete();
}

const isEraser = ({ type, record }) => type === 'cycleErasure' || record.purged;

/** Stores changes under the numbers that `write` took, and deletes what they erase. */
export async function storeChanges(trx, userId, write, changes) {
  const firstSeq = write.seq - changes.length + 1;
  const rows = changes.map((change, offset) => toRow(userId, firstSeq + offset, change));
  if (rows.length > 0) await saveRows(trx, rows);
  for (const { record } of changes.filter(isEraser)) {
    if (record.purged) await purgeRoutine(trx, userId, record.id);
    else await eraseCycleData(trx, userId, record);
  }
  return rows;
}

async function mergeWithinQuotas(trx, userId, changes) {
  const held = await findRecords(trx, userId, namesToConsult(changes));
  const merged = mergeChanges(changes, held);
  const overQuota = await findOverQuota(trx, userId, merged.winners, held);
  if (overQuota.size === 0) return { ...merged, rejected: [] };

  const isRefused = ({ name, record }) => overQuota.has(name) && isLive(record);
  return {
    ...mergeChanges(
      changes.filter((change) => !isRefused(change)),
      held,
    ),
    rejected: changes
      .filter(isRefused)
      .map(({ index, name }) => ({ index, code: 'limit_reached', message: overQuota.get(name) })),
  };
}

/**
 * Applies valid changes in one transaction. Resolves to the `write`, what was `rejected`, and
 * `written`: the rows that now stand after write number `since`, or null if it erased any.
 */
export async function pushChanges(db, userId, changes, now) {
  const pushed = await db.transaction(async (trx) => {
    const write = await beginWrite(trx, userId, changes.length);
    const { winners, deletedRoutineIds, rejected } = await mergeWithinQuotas(trx, userId, changes);
    for (const id of deletedRoutineIds) await revokeShares(trx, userId, now, { routine_id: id });
    const rows = await storeChanges(trx, userId, write, winners);
    const written = winners.some(isEraser) ? null : { since: write.seq - changes.length, rows };
    return { write, rejected, written };
  });
  if (!pushed.written) await dropDeletedPages(db);
  return pushed;
}
