import { isErased, isLive } from '@selfcare/records';
import { dropDeletedPages } from '../db/connection.js';
import { toRecord } from '../db/recordRows.js';
import { deleteRecords, deleteRoutineContents, findRecords, readType } from '../db/records.js';
import { revokeShares, sharesOf } from '../db/shares.js';
import { withUserLocked } from '../db/users.js';
import { commitWrite, latestWriteOf } from '../db/writes.js';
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

/** Stores changes and deletes what they erase. `user` must have been read under its lock. */
export async function storeChanges(trx, user, changes) {
  if (changes.length === 0) return latestWriteOf(user);
  const write = await commitWrite(trx, user, changes);
  for (const { record } of changes.filter(isEraser)) {
    if (record.purged) await purgeRoutine(trx, user.id, record.id);
    else await eraseCycleData(trx, user.id, record);
  }
  return write;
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

/** Applies valid changes in one write. Resolves to the newest `write`, and what was `rejected`. */
export async function pushChanges(db, sender, changes, now) {
  if (changes.length === 0) return { write: latestWriteOf(sender), rejected: [] };
  const userId = sender.id;
  const { hasErased, ...pushed } = await withUserLocked(db, userId, async (trx, user) => {
    const { winners, deletedRoutineIds, rejected } = await mergeWithinQuotas(trx, userId, changes);
    for (const id of deletedRoutineIds) await revokeShares(trx, userId, now, { routine_id: id });
    const write = await storeChanges(trx, user, winners);
    return { write, rejected, hasErased: winners.some(isEraser) };
  });
  if (hasErased) await dropDeletedPages(db);
  return pushed;
}
