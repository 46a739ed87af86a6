import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  addDays,
  cyclePauses,
  cycleSettingsFrom,
  dependsOnChecks,
  effectiveSchedule,
  gapsWithEstimates,
  KINDS,
  reminderTimeOf,
} from '@selfcare/planner';
import { afterErasure, DEFAULT_PREFERENCES, isLive } from '@selfcare/records';
import zipObject from 'lodash/zipObject.js';
import { selectDecidingChecks } from './lookBack.js';
import {
  selectAllOf,
  selectAllTags,
  selectByKey,
  selectChange,
  selectLive,
  selectRecord,
  selectRoutines,
  selectSteps,
} from './records.js';

export const selectToday = (state) => state.clock.date;

export const selectErasure = (state) => selectRecord(state, 'cycleErasure', {});

// Erased cycle data leaves the screens at once, and the device's storage a moment later.
const leftByErasure = weakMapMemoize(afterErasure);

export function selectCycleChange(state) {
  const change = selectChange(state, 'cycleSettings', {});
  return change && leftByErasure(change, selectErasure(state));
}

const selectCycleRecord = (state) => selectCycleChange(state)?.record;

export const selectPeriods = createSelector(
  [(state) => selectAllOf(state, 'period'), selectErasure],
  (periods, erasure) =>
    periods.filter((record) => afterErasure({ type: 'period', record }, erasure)),
);

export const selectCycleSettings = createSelector(
  [selectCycleRecord, selectPeriods],
  cycleSettingsFrom,
);

export const selectCyclePauses = createSelector(
  [selectCycleRecord, (state) => selectAllOf(state, 'edit'), selectErasure],
  (record, edits, erasure) =>
    cyclePauses(
      record,
      edits.filter((edit) => afterErasure({ type: 'edit', record: edit }, erasure)),
    ),
);

export const selectCycleGaps = createSelector(
  [selectCycleSettings, selectCyclePauses],
  gapsWithEstimates,
);

export const selectIsTracking = (state) => Boolean(selectCycleSettings(state)?.enabled);

export function selectHasPhases(state) {
  const settings = selectCycleSettings(state);
  return Boolean(settings?.enabled && settings.lastPeriodStart);
}

// A tag outlives its product if another device added it before hearing of the deletion.
export const selectPlannedTags = createSelector(
  [selectAllTags, (state) => selectByKey(state, 'product')],
  (tags, products) => tags.filter((tag) => !isLive(tag) || isLive(products[tag.productId])),
);

export const selectHasReminders = (state) =>
  selectRoutines(state).some(
    (routine) =>
      routine.isActive && [routine, ...selectSteps(state, routine.id)].some(reminderTimeOf),
  );

export const selectPreference = (state, name) =>
  selectLive(state, 'preferences', {})?.[name] ?? DEFAULT_PREFERENCES[name];

export const selectNightEnds = (state) => selectPreference(state, 'nightEnds');

/** The day whose evening is the current one: until the night ends, that is yesterday. */
export function selectTonight(state) {
  const { date, time } = state.clock;
  return time < selectNightEnds(state) ? addDays(date, -1) : date;
}

/** What it takes to tell the time of day of a check. */
export const selectClockSettings = createSelector(
  [(state) => state.clock.timeZone, selectNightEnds],
  (timeZone, nightEnds) => ({ timeZone, nightEnds }),
);

/** On a new device, a step that goes by its last check would look due until that has arrived. */
const selectPlannedSteps = createSelector(
  [
    (state) => selectAllOf(state, 'step'),
    (state) => selectByKey(state, 'routine'),
    (state) => !state.sync.checkpoint.hasHistory && selectDecidingChecks(state),
  ],
  (steps, routines, checksSoFar) =>
    checksSoFar
      ? steps.filter(
          (step) =>
            !dependsOnChecks(effectiveSchedule(routines[step.routineId] ?? {}, step)) ||
            checksSoFar.some(({ stepId }) => stepId === step.id),
        )
      : steps,
);

const INPUT_PARTS = {
  routines: selectRoutines,
  steps: selectPlannedSteps,
  stepProducts: selectPlannedTags,
  edits: (state) => selectAllOf(state, 'edit'),
  moves: (state) => selectAllOf(state, 'move'),
  completions: selectDecidingChecks,
  cycleSettings: selectCycleSettings,
  today: selectToday,
};

/**
 * The planner's input, which is right for the days that are loaded. Of the checks, it has only
 * those that a schedule goes by.
 */
export const selectPlanInput = createSelector(Object.values(INPUT_PARTS), (...parts) =>
  zipObject(Object.keys(INPUT_PARTS), parts),
);

/** Whether a later release has stored something that this one cannot show. */
export const selectNeedsUpdate = createSelector(
  [selectPlanInput, (state) => state.sync.checkpoint.unknownTypes.length > 0],
  ({ routines, steps }, hasUnknownTypes) => {
    const on = routines.filter(({ isActive }) => isActive);
    const ids = new Set(on.map(({ id }) => id));
    const schedules = [
      ...on.map((routine) => routine.defaultSchedule),
      ...steps.map((step) => isLive(step) && ids.has(step.routineId) && step.scheduleOverride),
    ];
    return hasUnknownTypes || schedules.some((schedule) => schedule && !KINDS[schedule.kind]);
  },
);
