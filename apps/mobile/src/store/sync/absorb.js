import {
  CYCLE_DATA_PREFIXES,
  dayOf,
  isCycleData,
  isLive,
  mergeAll,
  nameOf,
  namesToConsult,
  prefixesPurgedWith,
  purgedOwnerOf,
  RECORD_TYPES,
  TYPES,
} from '@selfcare/records';
import partition from 'lodash/partition.js';
import { readHistories } from '../device/loadDays.js';
import { selectAreDaysLoaded, selectFirstLoadedDay } from '../selectors/days.js';
import { isLookedBackAt } from '../selectors/lookBack.js';
import { selectConfirmed } from '../selectors/records.js';
import { recordsLoaded } from '../slices/confirmed.js';
import { itemIn } from '../tables.js';

const named = (change) => [nameOf(change.type, change.record), change];

const allConfirmed = (state) => RECORD_TYPES.flatMap((type) => selectConfirmed(state, type));

/** Resolves to a Map, by name, of the stored records that these changes bear on. */
async function readHeld(disk, changes) {
  const isErasing = changes.some(({ type }) => type === 'cycleErasure');
  const held = await Promise.all([
    disk.readNamed(namesToConsult(changes)),
    ...(isErasing ? CYCLE_DATA_PREFIXES.map(disk.readStarting) : []),
  ]);
  return new Map(held.flat().map(named));
}

/** What goes with the tombstones in `updated`: the starts of names, and the changes in memory. */
function purgedBy(updated, state) {
  const tombstones = new Map(updated.filter(({ record }) => record.purged).map(named));
  if (tombstones.size === 0) return { gone: [], removed: [] };
  const steps = selectConfirmed(state, 'step');
  const stepIdsOf = ({ id }) =>
    steps.filter(({ record }) => record.routineId === id).map(({ record }) => record.id);
  const owners = new Map([...steps.map(named), ...tombstones]);
  return {
    gone: [...tombstones.values()].flatMap(({ record }) =>
      prefixesPurgedWith(record, stepIdsOf(record)),
    ),
    removed: allConfirmed(state).filter((change) => purgedOwnerOf(change, owners)),
  };
}

async function mergeIntoStored(disk, state, changes, areNew) {
  if (areNew) return { updated: changes, gone: [], removed: [] };
  const { updated, erased } = mergeAll(await readHeld(disk, changes), changes);
  const { gone, removed } = purgedBy(updated, state);
  return {
    updated,
    gone: [...gone, ...erased.map(({ type, record }) => nameOf(type, record))],
    removed: [...removed, ...erased],
  };
}

const replaceStored = (state, changes) => ({
  updated: mergeAll(new Map(), changes).updated,
  gone: [''],
  removed: allConfirmed(state),
});

/** Resolves to what memory needs now that `updated` are stored: see slices/confirmed.js. */
async function neededInMemory(disk, state, updated) {
  const withHistory = new Set(selectConfirmed(state, 'edit').map(({ record }) => record.key));
  const loadedFrom = selectFirstLoadedDay(state);
  const isNeeded = ({ type, record }) => {
    if (type === 'edit') return withHistory.has(record.key) || isCycleData({ type, record });
    const date = dayOf(type, record);
    if (!date || itemIn(state.confirmed.tables, type, record)) return Boolean(TYPES[type]);
    if (TYPES[type].bearsOnEarlierDays) return date >= loadedFrom;
    return selectAreDaysLoaded(state, { from: date, to: date });
  };
  const [needed, others] = partition(updated, isNeeded);
  const edits = others.filter(
    ({ type, record }) => type === 'edit' && record.firstDay > loadedFrom,
  );
  return {
    changes: [...needed, ...(await readHistories(disk, state, edits))],
    outdatesLookBack: [...others, ...needed.filter(({ record }) => !isLive(record))].some(
      (change) => isLookedBackAt(state, change),
    ),
  };
}

/**
 * Merges changes into the confirmed records: on the device, in one transaction with `values`, and
 * then in memory. With `replacesAll`, nothing that was there before stays. With `isUnconfirmed`,
 * the changes have their effect on other records, but are not stored themselves. With `areNew`,
 * the caller has made sure that none of them is stored yet.
 */
export const absorb =
  (changes, { values, replacesAll, isUnconfirmed, areNew } = {}) =>
  (dispatch, getState, { account: { disk } }) =>
    disk.oneAtATime(async () => {
      const state = await disk.whileOpen(getState);
      const { gone, removed, ...merged } = replacesAll
        ? replaceStored(state, changes)
        : await mergeIntoStored(disk, state, changes, areNew);
      const updated = merged.updated.filter(
        ({ type }) => !isUnconfirmed || type !== 'cycleErasure',
      );
      if (values || updated.length + gone.length > 0) {
        await disk.write({ gone, changes: updated, values });
      }
      if (updated.length + removed.length === 0) return;
      dispatch(recordsLoaded({ ...(await neededInMemory(disk, getState(), updated)), removed }));
    });
