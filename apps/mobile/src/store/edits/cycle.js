import {
  DEFAULT_LENGTHS,
  isSamePeriod,
  lengthsOf,
  loggedCycles,
  startCorrectedByLastStart,
  startCorrectedByLog,
} from '@selfcare/planner';
import { blankCycleSettings, changedFields, isLive, updatedMs } from '@selfcare/records';
import isEmpty from 'lodash/isEmpty.js';
import {
  selectCycleChange,
  selectCycleSettings,
  selectErasure,
  selectPeriods,
} from '../selectors/plan.js';
import { readClock } from '../slices/clock.js';
import { applyErasure } from '../sync/applyErasure.js';
import { commit, create, NotAllowed, NOW, update } from './commit.js';

const NOT_TRACKING = 'Switch cycle tracking on first.';

/** The settings as they stand. With none yet, defaults that lose to what any other device has set. */
function heldSettings(state) {
  const stored = selectCycleChange(state);
  if (isLive(stored?.record)) return stored;
  const before = [stored?.record, selectErasure(state)].filter(Boolean);
  const { type, record } = blankCycleSettings(Math.max(0, ...before.map(updatedMs)));
  return { type, record: { ...record, ...DEFAULT_LENGTHS } };
}

function settingsWrites(state, fields) {
  const held = heldSettings(state);
  const values = changedFields(held.record, fields);
  const firstDay = 'enabled' in values ? state.clock.date : undefined;
  return isEmpty(values) ? [] : [{ ...update('cycleSettings', {}, values, firstDay), held }];
}

/** Sets any of `enabled`, `cycleLength` and `periodLength`. */
export const changeCycleSettings = (fields) => (dispatch, getState) => {
  dispatch(readClock());
  dispatch(commit(settingsWrites(getState(), fields)));
};

/** Returns the thunk that undoes it. */
export const setExpectedStarts = (expectedStarts) => (dispatch, getState) => {
  const settings = selectCycleSettings(getState());
  if (!settings) throw new NotAllowed(NOT_TRACKING);
  dispatch(changeCycleSettings({ expectedStarts }));
  return setExpectedStarts(settings.expectedStarts ?? []);
};

function periodWrites(state, cycles, remove) {
  const stored = new Map(
    selectPeriods(state)
      .filter(isLive)
      .map((period) => [period.start, period]),
  );
  // This also fixes the lengths of a cycle that has just ended, which were the settings' till now.
  const writesFor = (cycle) => {
    if (!stored.has(cycle.start)) return create('period', cycle);
    const values = changedFields(stored.get(cycle.start), cycle);
    return isEmpty(values) ? [] : update('period', cycle, values);
  };
  // Another device may have logged the same period on a day nearby. That one goes too.
  const gone = (remove ? [...new Set([remove, ...stored.keys()])] : [])
    .filter((start) => isSamePeriod(start, remove))
    .filter((start) => !cycles.some((cycle) => cycle.start === start));
  return [
    ...cycles.flatMap(writesFor),
    ...gone.map((start) => create('period', { start, deletedAt: NOW })),
  ];
}

/**
 * Removes the period that starts on `remove`, adds the period `put`, or both. `put` needs only a
 * `start`. Returns the thunk that undoes it, whose `backTo` has the lengths that each cycle had.
 */
export const changePeriods =
  ({ remove, put, backTo = [] }) =>
  (dispatch, getState) => {
    const today = dispatch(readClock());
    const state = getState();
    const settings = selectCycleSettings(state);
    if (!settings) throw new NotAllowed(NOT_TRACKING);
    const before = loggedCycles(settings);
    const removed = before.find(({ start }) => start === remove);
    const cycles = before
      .filter((cycle) => cycle !== removed)
      .map((cycle) => backTo.find(({ start }) => start === cycle.start) ?? cycle);
    if (put) {
      if (put.start > today) throw new NotAllowed('Period start must be today or an earlier day.');
      if (cycles.some(({ start }) => isSamePeriod(start, put.start))) {
        throw new NotAllowed('A period that starts on or near that day is already logged.');
      }
      cycles.push({ ...lengthsOf(removed ?? settings), ...put });
    }

    const lastPeriodStart =
      cycles
        .map(({ start }) => start)
        .sort()
        .at(-1) ?? null;
    const writes = [
      ...periodWrites(state, cycles, remove),
      ...settingsWrites(state, { lastPeriodStart }),
    ];
    dispatch(commit(writes, { after: [selectErasure(state), ...selectPeriods(state)] }));
    return changePeriods({ remove: put?.start, put: removed, backTo: before });
  };

const enterStart = (startCorrectedBy) => (start) => (dispatch, getState) => {
  const remove = startCorrectedBy(selectCycleSettings(getState()), start);
  return dispatch(changePeriods({ remove, put: { start } }));
};

export const logPeriod = enterStart(startCorrectedByLog);

export const setLastPeriodStart = enterStart(startCorrectedByLastStart);

export const eraseCycleData = () => (dispatch, getState) => {
  const after = [selectCycleChange(getState())?.record, ...selectPeriods(getState())];
  dispatch(commit([create('cycleErasure', {})], { after }));
  // If the device's storage fails now, the next sync does it.
  return dispatch(applyErasure()).catch(() => {});
};
