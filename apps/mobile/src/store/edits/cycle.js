import {
  DEFAULT_LENGTHS,
  lengthsOf,
  loggedCycles,
  startCorrectedByLastStart,
  startCorrectedByLog,
} from '@selfcare/planner';
import { isCycleData, isLive } from '@selfcare/records';
import { changesIn } from '../buckets.js';
import { selectCycleRecord, selectCycleSettings, selectPeriods } from '../selectors/plan.js';
import { readClock } from '../slices/clock.js';
import { changesDropped } from '../slices/outbox.js';
import { changedFields, hasFields } from './changedFields.js';
import { commit, deleted, RefusedEdit } from './commit.js';

const NOT_TRACKING = 'Switch cycle tracking on first.';

/** Sets any of `enabled`, `cycleLength` and `periodLength`. */
export const changeCycleSettings = (fields) => (dispatch, getState) => {
  const stored = selectCycleRecord(getState());
  const previous = isLive(stored) ? stored : undefined;
  const lastPeriodStart = selectCycleSettings(getState())?.lastPeriodStart ?? null;
  const base = previous ?? { enabled: false, ...DEFAULT_LENGTHS, lastPeriodStart };
  const record = { ...base, ...fields };
  dispatch(commit([{ type: 'cycleSettings', record, previous, keepsPast: true }]));
};

/** Returns the thunk that undoes it. */
export const setExpectedStarts = (expectedStarts) => (dispatch, getState) => {
  const stored = selectCycleRecord(getState());
  if (!isLive(stored)) throw new RefusedEdit(NOT_TRACKING);
  dispatch(
    commit([{ type: 'cycleSettings', record: { ...stored, expectedStarts }, yields: true }]),
  );
  return setExpectedStarts(stored.expectedStarts ?? []);
};

function periodEdits(state, cycles, { remove, put }) {
  const stored = new Map(
    selectPeriods(state)
      .filter(isLive)
      .map((period) => [period.start, period]),
  );
  // This also fixes the lengths of a cycle that has just ended, which were the settings' till now.
  const isStale = (cycle) => hasFields(changedFields(stored.get(cycle.start) ?? {}, cycle));
  const isGone = remove && !cycles.some(({ start }) => start === remove);
  return [
    ...cycles.filter(isStale).map((record) => ({ record, yields: record.start !== put?.start })),
    ...(isGone ? [{ record: deleted({ start: remove }) }] : []),
  ].map((edit) => ({ type: 'period', ...edit }));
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
    if (!settings) throw new RefusedEdit(NOT_TRACKING);
    const before = loggedCycles(settings);
    const removed = before.find(({ start }) => start === remove);
    const cycles = before
      .filter((cycle) => cycle !== removed)
      .map((cycle) => backTo.find(({ start }) => start === cycle.start) ?? cycle);
    if (put) {
      if (put.start > today) throw new RefusedEdit('Period start must be today or an earlier day.');
      if (cycles.some(({ start }) => start === put.start)) {
        throw new RefusedEdit('A period that starts on that day is already logged.');
      }
      cycles.push({ ...lengthsOf(removed ?? settings), ...put });
    }

    const record = selectCycleRecord(state);
    const lastPeriodStart =
      cycles
        .map(({ start }) => start)
        .sort()
        .at(-1) ?? null;
    const edits = periodEdits(state, cycles, { remove, put });
    if (lastPeriodStart !== record.lastPeriodStart) {
      edits.push({ type: 'cycleSettings', record: { ...record, lastPeriodStart }, yields: true });
    }
    dispatch(commit(edits));
    return changePeriods({ remove: put?.start, put: removed, backTo: before });
  };

const enterStart = (startCorrectedBy) => (start) => (dispatch, getState) => {
  const remove = startCorrectedBy(selectCycleSettings(getState()), start);
  return dispatch(changePeriods({ remove, put: { start } }));
};

export const logPeriod = enterStart(startCorrectedByLog);

export const setLastPeriodStart = enterStart(startCorrectedByLastStart);

export const eraseCycleData = () => (dispatch, getState) => {
  dispatch(commit([{ type: 'cycleErasure', record: {} }]));
  const unsent = changesIn(getState().outbox.pending);
  dispatch(changesDropped(unsent.filter(({ type, record }) => isCycleData(type, record))));
};
