import { addDays, LAST_DATE } from '@selfcare/planner';
import { RECORD_TYPES, TYPES } from '@selfcare/records';
import uniqBy from 'lodash/uniqBy.js';
import { selectAreDaysLoaded, selectFirstLoadedDay } from '../selectors/days.js';
import { selectConfirmed, selectQueued } from '../selectors/records.js';
import { recordsLoaded } from '../slices/confirmed.js';

const TYPES_OF_A_DAY = RECORD_TYPES.filter((type) => TYPES[type].day && type !== 'edit');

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
 * Resolves to what a range of days needs besides the current records: its checks, and the history
 * of whatever has been edited since it began.
 */
export async function readForDays(disk, state, { from, to }) {
  const loadedFrom = selectFirstLoadedDay(state);
  const [laterEdits, ...ofDays] = await Promise.all([
    from < loadedFrom ? disk.readDays('edit', addDays(from, 1), loadedFrom) : [],
    ...TYPES_OF_A_DAY.map((type) => disk.readDays(type, from, to)),
  ]);
  return [...ofDays.flat(), ...(await readHistories(disk, state, laterEdits))];
}

/** The days that Today and the reminders need: last evening, and everything since. */
export const recentDays = (today) => ({ from: addDays(today, -1), to: LAST_DATE });

export const loadDays =
  (range) =>
  (dispatch, getState, { account: { disk } }) =>
    disk.oneAtATime(async () => {
      if (selectAreDaysLoaded(getState(), range)) return;
      dispatch(recordsLoaded({ changes: await readForDays(disk, getState(), range), range }));
    });
