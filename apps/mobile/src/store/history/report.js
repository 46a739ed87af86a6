import { byDayOrder, loggedCycles } from '@selfcare/planner';
import { byPosition, isLive } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import { momentOf } from '../../forms/timesDone.js';
import { selectAccount } from '../selectors/account.js';
import { selectClockSettings, selectCycleSettings } from '../selectors/plan.js';
import { selectProductNamer } from '../selectors/productNames.js';
import { selectAllOf, selectRoutines } from '../selectors/records.js';
import { syncNow } from '../sync/syncNow.js';
import {
  isWithin,
  reading,
  readNotes,
  readTimelines,
  readTimesDone,
  selectIsHistoryComing,
} from './reads.js';
import { stretchOn } from './timeline.js';

// A poor connection must not hold the report up. It then says what may be missing.
const SYNC_PATIENCE_MS = 3000;

function unlessSlow(syncing) {
  let timer;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, SYNC_PATIENCE_MS, false)));
  return Promise.race([syncing, late]).finally(() => clearTimeout(timer));
}

/** The steps of today and of the days ahead, each with the timeline from today on. */
function currentList(routines, timelines, today) {
  const ahead = timelines
    .map((all) => [stretchOn(all, today), ...all.filter(({ from }) => from > today)])
    .filter((timeline) => timeline.some(({ step }) => isLive(step)));
  const byRoutine = groupBy(ahead, ([{ routine }]) => routine.id);
  return routines.map((routine) => {
    const own = byRoutine[routine.id] ?? [];
    return { routine: own[0]?.[0].routine ?? routine, timelines: own };
  });
}

const UNKNOWN_LAST = 'later than any date';

async function readDone(disk, state, steps, timelines, range) {
  const settings = selectClockSettings(state);
  const productsOf = memoize(({ productIds }) => selectProductNamer(state)(productIds));
  const ofSteps = steps.map(async ({ id }, index) =>
    (await readTimesDone(disk, state, { stepId: id, ...range })).flatMap(({ date, times }) => {
      const stretch = stretchOn(timelines[index], date);
      const { routine, step } = stretch;
      const products = productsOf(stretch);
      return times.map((done) => ({ date, at: momentOf(done, settings), routine, step, products }));
    }),
  );
  return (await Promise.all(ofSteps)).flat();
}

const readReport = ({ from, to, routineIds, withNotes, withPeriods }, hasSynced) =>
  reading(async (disk, state) => {
    const range = { from, to };
    const today = state.clock.date;
    const routines = selectRoutines(state)
      .filter(({ id }) => !routineIds || routineIds.includes(id))
      .sort(byDayOrder);
    const stepsOf = groupBy(selectAllOf(state, 'step'), 'routineId');
    const steps = routines.flatMap(({ id }) =>
      (stepsOf[id] ?? []).filter(({ purged }) => !purged).sort(byPosition),
    );
    const timelines = await readTimelines(disk, state, steps);
    const doneOn = groupBy(await readDone(disk, state, steps, timelines, range), 'date');
    const notes = withNotes ? await readNotes(disk, state, range) : [];
    const noteOn = new Map(notes.map(({ date, text }) => [date, text]));
    const periodStarts = (withPeriods ? loggedCycles(selectCycleSettings(state)) : [])
      .map(({ start }) => start)
      .filter((start) => isWithin(range, start));
    const dates = [...new Set([...Object.keys(doneOn), ...noteOn.keys(), ...periodStarts])].sort();

    return {
      ...range,
      today,
      withNotes,
      name: selectAccount(state).user.displayName,
      mayLack: selectIsHistoryComing(state) ? 'history' : !hasSynced && 'latest',
      nameProducts: selectProductNamer(state),
      list: currentList(routines, timelines, today),
      days: dates.map((date) => ({
        date,
        done: sortBy(doneOn[date], ({ at }) => (at ? at.date + at.time : UNKNOWN_LAST)),
        note: noteOn.get(date),
        startsPeriod: periodStarts.includes(date),
      })),
    };
  });

/**
 * Resolves to the facts of a report on the days `from` one `to` another, for the `routineIds` or,
 * without them, for all. `mayLack` is 'history' while that is still being fetched, and 'latest' if
 * the server could not be asked for what other devices have entered.
 */
export const collectReport = (choices) => async (dispatch) =>
  dispatch(readReport(choices, await unlessSlow(dispatch(syncNow()))));
