// Works out what a device's changes do to an account, and writes nothing.
import {
  CYCLE_DATA_PREFIXES,
  isLive,
  merge,
  mergeAll,
  nameOf,
  namesToConsult,
  purgedOwnerOf,
  stampsOf,
} from '@selfcare/records';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import { toChange, toRow } from '../db/recordRows.js';
import { findRows, findRowsStarting } from '../db/records.js';
import { letOthersIn } from '../letOthersIn.js';
import { findOverQuota } from './quotas.js';

/** From this many records on, a write takes long enough for others to notice. */
export const LARGE_WRITE = 50;

const GONE = { code: 'gone', message: 'This was deleted long ago, and cannot be edited.' };

async function pauseIfLarge(sent) {
  if (sent.length >= LARGE_WRITE) await letOthersIn();
}

const named = (change) => [nameOf(change.type, change.record), change];

/** By name, the stored rows that these changes depend on. For an erasure, that is all cycle data. */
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

  await pauseIfLarge(sent);
  const merged = mergeAll(held, taken());
  await pauseIfLarge(sent);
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

/** As little of a change as says whether it is deleted, since merging all of it again is slow. */
const deletionOf = (change) => ({
  type: change.type,
  record: pick(change.record, ['deletedAt', 'purged']),
  stamps: pick(stampsOf(change), ['*', 'deletedAt']),
});

/** The ids of the live routines that these changes delete, even if a later one restores them. */
function routinesDeletedBy(changes, held) {
  const deletes = (before, change) =>
    isLive(before?.record) && !isLive(merge(deletionOf(before), deletionOf(change)).record);
  return changes
    .filter(({ type }) => type === 'routine')
    .filter((change) => deletes(held.get(nameOf('routine', change.record)), change))
    .map(({ record }) => record.id);
}

export async function draftWrite(db, user, sent, now) {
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
