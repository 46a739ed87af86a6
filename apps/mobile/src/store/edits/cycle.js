import {
  addDays,
  cycleOn,
  cycleSettingsFrom,
  DEFAULT_LENGTHS,
  daysBetween,
  isSamePeriod,
  lengthsOf,
  loggedCycles,
  startCorrectedByLastStart,
  startCorrectedByLog,
} from '@selfcare/planner';
import { addMonths } from '@selfcare/planner/months';
import {
  blankCycleSettings,
  changedFields,
  changesToEdit,
  isLive,
  stampsOf,
  updatedMs,
} from '@selfcare/records';
import isEmpty from 'lodash/isEmpty.js';
import partition from 'lodash/partition.js';
import { dayAndMonth } from '../../text/dates.js';
import {
  selectCycleChange,
  selectCyclePauses,
  selectCycleSettings,
  selectErasure,
  selectPeriods,
} from '../selectors/plan.js';
import { readClock } from '../slices/clock.js';
import { applyErasure } from '../sync/applyErasure.js';
import { commit, create, NotAllowed, NOW, update } from './commit.js';

// Anything earlier is a slip in the year.
const YEARS_BACK = 10;

const startOf = ({ start }) => start;

function requireSettings(state) {
  const settings = selectCycleSettings(state);
  if (!settings) throw new NotAllowed('Switch cycle tracking on first.');
  return settings;
}

function checkDate(name, date, today) {
  if (date > today) throw new NotAllowed(`${name} must be today or an earlier day.`);
  if (date < addMonths(today, -12 * YEARS_BACK)) {
    throw new NotAllowed(`${name} must be within the last ${YEARS_BACK} years.`);
  }
}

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

/**
 * Stores a period that was worked out from the other cycle data. It counts as made when the settings
 * were, so that an erasure which this device has not heard of takes its date too.
 */
function derivedPeriodWrite(state, { runsOn, ...cycle }) {
  const made = {
    type: 'period',
    record: { ...cycle, updatedAt: stampsOf(heldSettings(state))['*'] },
  };
  return {
    type: 'period',
    identity: cycle,
    toChanges: (_, timing) => [made, ...(runsOn ? changesToEdit(made, { runsOn }, timing) : [])],
  };
}

function periodWrites(state, cycles, removed) {
  const stored = new Map(selectPeriods(state).map((period) => [period.start, period]));
  const { lastPeriodStart } = heldSettings(state).record;
  // This also fixes the lengths of a cycle that has just ended, which were the settings' till now.
  const writesFor = (cycle) => {
    const period = stored.get(cycle.start);
    if (!period && (cycle.estimated || cycle.start === lastPeriodStart))
      return derivedPeriodWrite(state, cycle);
    if (!isLive(period)) return create('period', cycle);
    const values = changedFields(period, { runsOn: false, estimated: false, ...cycle });
    return isEmpty(values) ? [] : update('period', cycle, values);
  };
  // Another device may have logged the same period on a day nearby. That one goes too.
  const doubles = [...stored.values()]
    .filter((period) => isLive(period) && !period.estimated)
    .map(startOf)
    .filter((start) => removed.some((other) => isSamePeriod(start, other)));
  const gone = [...new Set([...removed, ...doubles])].filter(
    (start) => !cycles.some((cycle) => cycle.start === start),
  );
  return [
    ...cycles.flatMap(writesFor),
    ...gone.map((start) => create('period', { start, deletedAt: NOW })),
  ];
}

/**
 * Removes the cycles with the starts in `remove`, and stores those in `put`, logged or estimated.
 * Returns the thunk that undoes it.
 */
const replaceCycles =
  ({ remove = [], put = [] }) =>
  (dispatch, getState) => {
    const state = getState();
    const settings = requireSettings(state);
    const before = [...loggedCycles(settings), ...settings.estimatedCycles];
    const named = [...remove, ...put.map(startOf)];
    const wanted = [...before.filter(({ start }) => !named.includes(start)), ...put];
    const { lastPeriodStart, estimatedCycles } = cycleSettingsFrom({}, wanted);
    // An estimate that no longer counts must not stay on as a date that nobody can see or remove.
    const counts = ({ start, estimated }) =>
      !estimated || (lastPeriodStart && estimatedCycles.map(startOf).includes(start));
    const [cycles, spent] = partition(wanted, counts);
    const touched = [...named, ...spent.map(startOf)];
    const writes = [
      ...periodWrites(state, cycles, remove),
      ...spent.map(({ start }) => create('period', { start, deletedAt: NOW })),
      ...settingsWrites(state, { lastPeriodStart, runsOn: false }),
    ];
    dispatch(commit(writes, { after: [selectErasure(state), ...selectPeriods(state)] }));
    // The latest cycle takes the settings' lengths, so its own are put back too.
    const back = before.filter(({ start }) => [...touched, lastPeriodStart].includes(start));
    const added = touched.filter((start) => !before.some((cycle) => cycle.start === start));
    return replaceCycles({ remove: added, put: back });
  };

function newCycle(settings, start) {
  const estimate = settings.estimatedCycles.find((cycle) => isSamePeriod(cycle.start, start));
  const runsOn = settings.irregular || estimate?.runsOn;
  return { start, ...lengthsOf(settings), ...(runsOn && { runsOn: true }) };
}

/** Logs periods that are not logged yet, all at once. Returns the thunk that undoes it. */
export const logEarlierPeriods = (starts) => (dispatch, getState) => {
  const settings = requireSettings(getState());
  return dispatch(replaceCycles({ put: starts.map((start) => newCycle(settings, start)) }));
};

/**
 * Removes the period that starts on `remove`, logs the period `put`, or both. `put` needs only a
 * `start`. Returns the thunk that undoes it.
 */
export const changePeriods =
  ({ remove, put }) =>
  (dispatch, getState) => {
    const today = dispatch(readClock());
    const settings = requireSettings(getState());
    if (!put) return dispatch(replaceCycles({ remove: [remove] }));

    checkDate('Period start', put.start, today);
    const logged = loggedCycles(settings);
    if (logged.some(({ start }) => start !== remove && isSamePeriod(start, put.start))) {
      throw new NotAllowed('A period that starts on or near that day is already logged.');
    }
    // What was said of a cycle stays with it when its start is corrected, or no longer an estimate.
    const cycle = logged.find(({ start }) => start === remove) ?? newCycle(settings, put.start);
    return dispatch(replaceCycles({ remove: remove ? [remove] : [], put: [{ ...cycle, ...put }] }));
  };

/**
 * Says that no period followed the one of `cycle`, as `cycleOn` gives it, or takes that back.
 * Returns the thunk that undoes it.
 */
export const setRunsOn = (cycle, runsOn) => (dispatch, getState) => {
  const settings = requireSettings(getState());
  const { start } = cycle;
  // An estimate that the formula gives anyway was stored only for this.
  const estimatedCycles = settings.estimatedCycles.filter((each) => each.start !== start);
  const isNeedless =
    !runsOn && cycle.estimated && cycleOn({ ...settings, estimatedCycles }, start).start === start;
  return dispatch(
    replaceCycles(isNeedless ? { remove: [start] } : { put: [{ ...cycle, runsOn }] }),
  );
};

/** Sets any of `enabled`, `irregular`, `cycleLength` and `periodLength`. */
export const changeCycleSettings = (fields) => (dispatch, getState) => {
  const today = dispatch(readClock());
  const before = selectCycleSettings(getState());
  dispatch(commit(settingsWrites(getState(), fields)));

  // No longer irregular: periods are estimated again. But if one is overdue by the usual length,
  // that would change past days, so this cycle still runs on.
  const settings = selectCycleSettings(getState());
  const latest = before?.irregular && !settings.irregular && loggedCycles(settings).at(-1);
  if (latest?.runsOn && daysBetween(latest.start, today) < latest.cycleLength) {
    dispatch(setRunsOn(latest, false));
  }
};

/** Pauses the cycle from `firstDay`, or ends its pause. Returns the thunk that undoes it. */
export const setCyclePaused = (paused, firstDay) => (dispatch, getState) => {
  requireSettings(getState());
  checkDate('The first day', firstDay, dispatch(readClock()));
  // No further back than the last change, so that an earlier pause stays and Undo is exact.
  const { from, to } = selectCyclePauses(getState()).at(-1) ?? {};
  const earliest = paused ? to && addDays(to, 1) : from;
  const day = firstDay < earliest ? earliest : firstDay;
  const write = update('cycleSettings', {}, { paused }, day);
  dispatch(commit([{ ...write, held: heldSettings(getState()) }]));
  return setCyclePaused(!paused, day);
};

/** A period that starts during the pause ends it. */
const enterStart = (start, remove) => (dispatch, getState) => {
  const undos = [dispatch(changePeriods({ remove, put: { start } }))];
  const pause = selectCyclePauses(getState()).at(-1);
  if (pause && !pause.to && !remove && start >= pause.from) {
    undos.push(dispatch(setCyclePaused(false, start)));
  }
  return () => undos.forEach(dispatch);
};

export const logPeriod = (start) => (dispatch, getState) =>
  dispatch(enterStart(start, startCorrectedByLog(selectCycleSettings(getState()), start)));

export const setLastPeriodStart = (start) => (dispatch, getState) => {
  const settings = requireSettings(getState());
  const previous = settings.earlierCycles.at(-1)?.start;
  if (previous && (start < previous || isSamePeriod(start, previous))) {
    throw new NotAllowed(
      `Your last period comes after the one of ${dayAndMonth(previous, dispatch(readClock()))}. To add an earlier one, tap My period started.`,
    );
  }
  return dispatch(enterStart(start, startCorrectedByLastStart(settings, start)));
};

export const eraseCycleData = () => (dispatch, getState) => {
  const after = [selectCycleChange(getState())?.record, ...selectPeriods(getState())];
  dispatch(commit([create('cycleErasure', {})], { after }));
  // If the device's storage fails now, the next sync does it.
  return dispatch(applyErasure()).catch(() => {});
};
