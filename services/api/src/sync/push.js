import { setImmediate as letOthersIn } from 'node:timers/promises';
import {
  CYCLE_DATA_PREFIXES,
  LIMITS,
  merge,
  mergeAll,
  nameOf,
  namesToConsult,
  purgedOwnerOf,
} from '@selfcare/records';
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import { dropDeletedPages } from '../db/connection.js';
import { toChange, toRow } from '../db/recordRows.js';
import { countBytes, findRows, findRowsStarting } from '../db/records.js';
import { revokeShares } from '../db/shares.js';
import { withUserLocked } from '../db/users.js';
import { commitWrite, latestWriteOf } from '../db/writes.js';
import { purgeContents } from './purge.js';
import { findOverQuota } from './quotas.js';

const SMALL_WRITE = 50;

const GONE = { code: 'gone', message: 'This was deleted long ago, and cannot be edited.' };

const named = (change) => [nameOf(change.type, change.record), change];

/** By name, the stored rows that these changes bear on. An erasure bears on all cycle data. */
async function rowsToConsult(trx, userId, changes) {
  const rows = await findRows(trx, userId, namesToConsult(changes));
  const prefixes = changes.some(({ type }) => type === 'cycleErasure') ? CYCLE_DATA_PREFIXES : [];
  for (const prefix of prefixes) rows.push(await findRowsStarting(trx, userId, prefix));
  return new Map(rows.flat().map((row) => [row.name, row]));
}

/** Resolves to the `changes` that are taken, what they do to `held`, and what is `rejected`. */
async function mergeWithinLimits(trx, user, sent, held) {
  const isGone = ({ name, onlyIfKnown }) => onlyIfKnown && !held.has(name);
  const rejections = new Map(sent.filter(isGone).map(({ name }) => [name, GONE]));
  const taken = () => sent.filter(({ name }) => !rejections.has(name)).map(({ change }) => change);

  const merged = mergeAll(held, taken());
  const overQuota = await findOverQuota(trx, user, merged.updated, held);
  for (const [name, message] of overQuota) rejections.set(name, { code: 'limit_reached', message });
  return {
    changes: taken(),
    ...(overQuota.size > 0 ? mergeAll(held, taken()) : merged),
    rejected: sent
      .filter(({ name }) => rejections.has(name))
      .map(({ index, name }) => ({ index, ...rejections.get(name) })),
  };
}

/** A device that still edits what was purged gets the tombstone again, wherever its cursor is. */
function tombstonesToRepeat(changes, latest) {
  const tombstoneFor = (change) => {
    const own = latest.get(nameOf(change.type, change.record));
    return own?.record.purged ? own : (purgedOwnerOf(change, latest) ?? []);
  };
  return changes.filter(({ record }) => !record.purged).flatMap(tombstoneFor);
}

async function endLinksOfDeleted(trx, userId, changes, held, now) {
  const isDeletion = ([name, change]) => {
    const before = held.get(name);
    return before && !before.record.deletedAt && merge(before, change).record.deletedAt;
  };
  const deletions = changes
    .filter(({ type }) => type === 'routine')
    .map(named)
    .filter(isDeletion);
  const ids = deletions.map(([, { record }]) => record.id);
  if (ids.length > 0)
    await revokeShares(trx, userId, now, (query) => query.whereIn('routine_id', ids));
}

async function pushUnderLock(trx, user, sent, now) {
  const all = sent.map(({ change }) => change);
  const stored = await rowsToConsult(trx, user.id, all);
  const held = new Map([...stored].map(([name, row]) => [name, toChange(row)]));
  const { changes, updated, erased, rejected } = await mergeWithinLimits(trx, user, sent, held);
  await endLinksOfDeleted(trx, user.id, changes, held, now);

  const repeated = tombstonesToRepeat(changes, new Map([...held, ...updated.map(named)]));
  const rows = uniq([...updated, ...repeated])
    .map(named)
    .map(([name, change]) => toRow(change, stored.get(name), now));
  const { write, written } = await commitWrite(trx, user, {
    rows,
    added: rows.filter(({ name }) => !stored.has(name)),
    removed: erased.map(named).map(([name]) => stored.get(name)),
  });
  const tombstones = updated.filter(({ record }) => record.purged);
  return { write, written, rejected, erased, tombstones };
}

async function pushPart(db, userId, sent, now) {
  const { erased, tombstones, ...pushed } = await withUserLocked(db, userId, (trx, user) =>
    pushUnderLock(trx, user, sent, now),
  );
  // A large write is as much as others should wait for, without what follows it.
  if (sent.length + erased.length >= SMALL_WRITE) await letOthersIn();
  for (const tombstone of tombstones) await purgeContents(db, userId, tombstone);
  if (erased.length + tombstones.length > 0) await dropDeletedPages(db);
  return pushed;
}

/** An erasure, or small changes to very long records, can rewrite far more than was sent. */
async function isTooHeavy(db, userId, sent) {
  if (sent.length <= SMALL_WRITE) return false;
  if (sent.some(({ change }) => change.type === 'cycleErasure')) return true;
  const names = sent.map(({ name }) => name);
  return (await countBytes(db, userId, names)) > LIMITS.requestBytes;
}

/**
 * Applies valid changes, in one write unless that would hold others up. Resolves to what commitWrite
 * does, and what was `rejected`.
 */
export async function pushChanges(db, sender, sent, now) {
  const size = (await isTooHeavy(db, sender.id, sent)) ? SMALL_WRITE : sent.length;
  const parts = [];
  for (const part of chunk(sent, size)) parts.push(await pushPart(db, sender.id, part, now));
  return {
    write: parts.at(-1)?.write ?? latestWriteOf(sender),
    written: parts.flatMap(({ written }) => written),
    rejected: parts.flatMap(({ rejected }) => rejected),
  };
}
