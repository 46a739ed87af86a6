import {
  CYCLE_DATA_PREFIXES,
  isLive,
  LIMITS,
  merge,
  mergeAll,
  nameOf,
  namesToConsult,
  purgedOwnerOf,
} from '@selfcare/records';
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import { commitLarge, dropDeletedPages } from '../db/connection.js';
import { toChange, toRow } from '../db/recordRows.js';
import { countBytes, findRows, findRowsStarting } from '../db/records.js';
import { revokeSharesOfRoutines } from '../db/shares.js';
import { findUser, withUserLocked } from '../db/users.js';
import { commitWrite, hasSameRecords, latestWriteOf } from '../db/writes.js';
import { purgeContents } from './purge.js';
import { findOverQuota } from './quotas.js';

const SMALL_WRITE = 50;

const GONE = { code: 'gone', message: 'This was deleted long ago, and cannot be edited.' };

const named = (change) => [nameOf(change.type, change.record), change];

/** By name, the stored rows that these changes bear on. An erasure bears on all cycle data. */
async function rowsToConsult(db, userId, changes) {
  const rows = await findRows(db, userId, namesToConsult(changes));
  const prefixes = changes.some(({ type }) => type === 'cycleErasure') ? CYCLE_DATA_PREFIXES : [];
  for (const prefix of prefixes) rows.push(await findRowsStarting(db, userId, prefix));
  return new Map(rows.flat().map((row) => [row.name, row]));
}

/** Resolves to the `changes` that are taken, what they do to `held`, and what is `rejected`. */
async function mergeWithinLimits(db, user, sent, held) {
  const isGone = ({ name, onlyIfKnown }) => onlyIfKnown && !held.has(name);
  const rejections = new Map(sent.filter(isGone).map(({ name }) => [name, GONE]));
  const taken = () => sent.filter(({ name }) => !rejections.has(name)).map(({ change }) => change);

  const merged = mergeAll(held, taken());
  const overQuota = await findOverQuota(db, user, merged.updated, held);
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

/** The ids of the live routines that these changes delete. */
function routinesDeletedBy(changes, held) {
  const isDeletion = ([name, change]) =>
    isLive(held.get(name)?.record) && !isLive(merge(held.get(name), change).record);
  return changes
    .filter(({ type }) => type === 'routine')
    .map(named)
    .filter(isDeletion)
    .map(([, { record }]) => record.id);
}

/** Works out what the changes do to the account, and writes nothing. */
async function draftWrite(db, user, sent, now) {
  const all = sent.map(({ change }) => change);
  const stored = await rowsToConsult(db, user.id, all);
  const held = new Map([...stored].map(([name, row]) => [name, toChange(row)]));
  const { changes, updated, erased, rejected } = await mergeWithinLimits(db, user, sent, held);
  const repeated = tombstonesToRepeat(changes, new Map([...held, ...updated.map(named)]));
  const rows = uniq([...updated, ...repeated])
    .map(named)
    .map(([name, change]) => toRow(change, stored.get(name), now));
  return {
    rows,
    added: rows.filter(({ name }) => !stored.has(name)),
    removed: erased.map(named).map(([name]) => stored.get(name)),
    deletedRoutineIds: routinesDeletedBy(changes, held),
    tombstones: updated.filter(({ record }) => record.purged),
    rejected,
  };
}

/**
 * The write is drafted before the account is locked, because SQLite serves nobody else during the
 * lock. It is drafted again if another device has written in between.
 */
async function pushPart(db, sender, sent, now) {
  const early = await draftWrite(db, sender, sent, now);
  const commit = () =>
    withUserLocked(db, sender.id, async (trx, user) => {
      const draft = hasSameRecords(sender, user) ? early : await draftWrite(trx, user, sent, now);
      await revokeSharesOfRoutines(trx, user.id, draft.deletedRoutineIds, now);
      return { ...draft, ...(await commitWrite(trx, user, draft)) };
    });
  const isLarge = sent.length + early.removed.length >= SMALL_WRITE;
  const { write, written, rejected, removed, tombstones } = await (isLarge
    ? commitLarge(db, commit)
    : commit());

  for (const tombstone of tombstones) await purgeContents(db, sender.id, tombstone);
  if (removed.length + tombstones.length > 0) await dropDeletedPages(db);
  return { write, written, rejected };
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
  for (const part of chunk(sent, size)) {
    const user = parts.length === 0 ? sender : await findUser(db, sender.id);
    parts.push(await pushPart(db, user, part, now));
  }
  return {
    write: parts.at(-1)?.write ?? latestWriteOf(sender),
    written: parts.flatMap(({ written }) => written),
    rejected: parts.flatMap(({ rejected }) => rejected),
  };
}
