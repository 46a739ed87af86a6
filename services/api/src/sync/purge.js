// Thirty days after the server learns of a deletion or an edit, whatever no day shows is erased.
import {
  changesToEdit,
  hiddenEdits,
  historyOf,
  isLive,
  nameOf,
  prefixesOwnedBy,
  recordKey,
  THE_START,
  toInstant,
  tombstoneOf,
  TYPES,
  updatedMs,
} from '@selfcare/records';
import { findBatch, findBatchOfSteps, findRowsToPurge } from '../db/recordBatches.js';
import { toChange, toRecord, toRow } from '../db/recordRows.js';
import {
  findRows,
  findRowsStarting,
  hasLiveRowStarting,
  isProductTagged,
  markPurged,
  prefixesInUse,
} from '../db/records.js';
import { deleteShares, sharesOf } from '../db/shares.js';
import { withUserLocked } from '../db/users.js';
import { commitWrite, noteForgotten } from '../db/writes.js';
import { Refusal } from '../errors.js';
import { letOthersIn } from '../letOthersIn.js';

/**
 * Removes rows until `nextBatch(db)` finds none. Each batch is a write of its own, so that years of
 * checks hold up nobody else's request.
 */
async function removeAll(db, userId, nextBatch) {
  const removeBatch = async (trx, user) =>
    commitWrite(trx, user, { removed: await nextBatch(trx) });
  while ((await nextBatch(db)).length > 0) {
    await withUserLocked(db, userId, removeBatch);
    await letOthersIn();
  }
}

/** Removes the tags, edits, checks and the like of the routines or steps with these ids. */
async function removeOwnedBy(db, userId, ids) {
  for (const prefix of await prefixesInUse(db, userId, ids.flatMap(prefixesOwnedBy))) {
    await removeAll(db, userId, (from) => findBatch(from, userId, { prefix }));
  }
  await letOthersIn();
}

/** A step goes after what it owns, since that is found by the step's id. */
async function removeSteps(db, userId, routineId) {
  for (let names; (names = await findBatchOfSteps(db, userId, routineId)).length > 0;) {
    await removeOwnedBy(
      db,
      userId,
      names.map((name) => name.split('/')[1]),
    );
    await removeAll(db, userId, (from) => findRows(from, userId, names).select('name', 'type'));
  }
}

/** Erases what belonged to a purged record. If this is cut short, the next purge finishes it. */
export async function purgeContents(db, userId, { type, record }) {
  await removeOwnedBy(db, userId, [record.id]);
  await removeSteps(db, userId, record.id);
  // Such as the checks of a step that never arrived.
  await removeAll(db, userId, (from) => findBatch(from, userId, { parentId: record.id }));
  await deleteShares(sharesOf(db, userId).where({ routine_id: record.id }));
  await markPurged(db, userId, [nameOf(type, record)]);
}

/** Whether some day shows a deleted step or tag: it was there then, or it was checked. */
async function isStillShown(trx, userId, { type, record }) {
  if (!TYPES[type].history?.includes('deletedAt')) return false;
  const key = recordKey(type, record);
  const edits = (await findRowsStarting(trx, userId, `edit/${key}/${type}/deletedAt/`)).map(
    toRecord,
  );
  const stateOn = historyOf(record, edits);
  const wasThere = edits.some(({ firstDay }) => isLive(stateOn(firstDay ?? THE_START)));
  return wasThere || hasLiveRowStarting(trx, userId, `completion/${key}/`);
}

async function removeHiddenEdits(trx, user, { key, of, field }, now) {
  const rows = await findRowsStarting(trx, user.id, `edit/${key}/${of}/${field}/`);
  const old = rows.filter((row) => row.purge_at <= now).map((row) => ({ ...toRecord(row), row }));
  await commitWrite(trx, user, { removed: hiddenEdits(old).map(({ row }) => row) });
  // Otherwise the purge would come back for each of these edits, and read them all each time.
  const seen = old.filter(({ row }) => row.is_live && row.purge_at).map(({ row }) => row.name);
  await markPurged(trx, user.id, seen);
}

/** Settings that still name a removed period would bring it back once its tombstone is gone. */
async function settingsWithout({ start }, trx, userId) {
  const [settings] = (await findRows(trx, userId, [nameOf('cycleSettings', {})])).map(toChange);
  if (settings?.record.lastPeriodStart !== start) return [];
  const at = toInstant(updatedMs(settings.record) + 1);
  return changesToEdit(settings, { lastPeriodStart: null }, { at });
}

async function forget(trx, user, row, now) {
  const changes = row.type === 'period' ? await settingsWithout(toRecord(row), trx, user.id) : [];
  const rows = changes.map((change) => toRow(change, null, now));
  await commitWrite(trx, user, { rows, removed: [row] });
  await noteForgotten(trx, user, row.seq);
}

async function leaveTombstone(trx, user, change, now) {
  const tombstone = tombstoneOf(change);
  const { type, record } = tombstone;
  if (type === 'product' && !(await isProductTagged(trx, user.id, record.id))) delete record.name;
  await commitWrite(trx, user, { rows: [toRow(tombstone, null, now)] });
  return tombstone;
}

/** Resolves to the record's tombstone, if it has one afterwards. */
async function purgeRecord(trx, user, name, now) {
  // Read under the lock: a device may have restored it, or another process purged it.
  const [row] = await findRows(trx, user.id, [name]);
  if (!((row?.purge_at ?? Infinity) <= now)) return null;
  const change = toChange(row);
  if (change.record.purged) return change;

  if (row.type === 'edit' && row.is_live) await removeHiddenEdits(trx, user, change.record, now);
  else if (!(await isStillShown(trx, user.id, change))) {
    if (TYPES[row.type].tombstone) return leaveTombstone(trx, user, change, now);
    await forget(trx, user, row, now);
  }
  await markPurged(trx, user.id, [name]);
  return null;
}

async function purge(db, { user_id: userId, name }, now) {
  const tombstone = await withUserLocked(db, userId, (trx, user) =>
    purgeRecord(trx, user, name, now),
  );
  if (tombstone) await purgeContents(db, userId, tombstone);
  await letOthersIn();
}

function ignoreDeletedAccount(error) {
  if (!(error instanceof Refusal)) throw error;
}

export async function purgeRecords(db, now) {
  for (let due; (due = await findRowsToPurge(db, now)).length > 0;) {
    for (const row of due) await purge(db, row, now).catch(ignoreDeletedAccount);
  }
}
