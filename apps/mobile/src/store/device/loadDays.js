import { addDays, LAST_DATE } from '@selfcare/planner';
import { isLive, RECORD_TYPES, TYPES } from '@selfcare/records';
import uniqBy from 'lodash/uniqBy.js';
import { selectAreDaysLoaded, selectFirstLoadedDay, selectHasLookBack } from '../selectors/days.js';
import { selectLookBack } from '../selectors/lookBack.js';
import { selectConfirmed, selectQueued } from '../selectors/records.js';
import { recordsLoaded } from '../slices/confirmed.js';
import { readLastStored } from './lastDone.js';

const TYPES_OF_A_DAY = RECORD_TYPES.filter((type) => TYPES[type].dayOf && type !== 'edit');

/**
 * Resolves to the whole history of each record that one of `edits` is of, or that has an edit in the
 * outbox, unless it is in memory already.
 */
export async function readHistories(disk, state, edits) {
  const loaded = new Set(selectConfirmed(state, 'edit').map(({ record }) => record.key));
  const records = [...edits, ...selectQueued(state, 'edit')].map(({ record }) => record);
  const reads = uniqBy(records, 'key')
    .filter(({ key }) => !loaded.has(key))
    .map(({ key, of }) => disk.readStarting(`edit/${key}/${of}/`));
  return (await Promise.all(reads)).flat();
}

/**
 * Resolves to what a range of days needs besides the current records: its checks, the moves since it
 * began, and the history of whatever has been edited since then.
 */
export async function readForDays(disk, state, { from, to }) {
  const loadedFrom = selectFirstLoadedDay(state);
  const readSince = (type, first) =>
    from < loadedFrom ? disk.readDays(type, first, loadedFrom) : [];
  const [laterEdits, ...ofDays] = await Promise.all([
    readSince('edit', addDays(from, 1)),
    ...TYPES_OF_A_DAY.map((type) =>
      TYPES[type].bearsOnEarlierDays ? readSince(type, from) : disk.readDays(type, from, to),
    ),
  ]);
  return [...ofDays.flat(), ...(await readHistories(disk, state, laterEdits))];
}

/** Resolves to a step's last `count` checks before a day, and its skips and moves since. */
async function readLastTimes(disk, state, wanted) {
  const checks = await readLastStored(disk, state, wanted);
  const since = checks.findLast(({ record }) => isLive(record))?.record.date ?? '';
  const prefix = `move/${wanted.stepId}/`;
  const moves = await disk.readBetween({ from: prefix + since, to: prefix + wanted.before });
  return [...checks, ...moves];
}

/** Resolves to what a loaded range needs from before it, as `recordsLoaded` takes it. */
export async function readLookBack(disk, state, range, today) {
  const lookBack = selectLookBack(state);
  const before = range.from < today ? range.from : today;
  const subjects = lookBack.deciding.flatMap(({ routineId, stepIds }) => [
    { record: { of: 'routine', key: routineId } },
    ...stepIds.map((key) => ({ record: { of: 'step', key } })),
  ]);
  const found = await Promise.all([
    readHistories(disk, state, subjects),
    ...lookBack.deciding.flatMap(({ stepIds, count }) =>
      stepIds.map((stepId) => readLastTimes(disk, state, { stepId, before, count })),
    ),
    ...(range.to >= today ? lookBack.mentioned : []).map((stepId) =>
      readLastStored(disk, state, { stepId, before, count: 1 }),
    ),
  ]);
  return { changes: found.flat(), range: { from: range.from, to: range.to, lookBack } };
}

/** The days that Today and the reminders need: last evening, and everything since. */
export const recentDays = (today) => ({ from: addDays(today, -1), to: LAST_DATE });

export const loadDays =
  (range) =>
  (dispatch, getState, { account: { disk } }) =>
    disk.oneAtATime(async () => {
      // What is loaded can add to what must be looked back at, and an edit meanwhile too.
      while (!selectHasLookBack(getState(), range)) {
        const state = getState();
        const [ofDays, earlier] = await Promise.all([
          selectAreDaysLoaded(state, range) ? [] : readForDays(disk, state, range),
          readLookBack(disk, state, range, state.clock.date),
        ]);
        dispatch(recordsLoaded({ ...earlier, changes: [...ofDays, ...earlier.changes] }));
      }
    });
