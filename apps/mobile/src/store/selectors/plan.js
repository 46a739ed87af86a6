import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { cycleSettingsFrom, KINDS } from '@selfcare/planner';
import { afterErasure, isLive } from '@selfcare/records';
import {
  selectAllOf,
  selectAllTags,
  selectByKey,
  selectChange,
  selectRecord,
  selectRoutines,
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

export function selectHasPhases(state) {
  const settings = selectCycleSettings(state);
  return Boolean(settings?.enabled && settings.lastPeriodStart);
}

// A tag outlives its product if another device added it before hearing of the deletion.
const selectPlannedTags = createSelector(
  [selectAllTags, (state) => selectByKey(state, 'product')],
  (tags, products) => tags.filter((tag) => !isLive(tag) || isLive(products[tag.productId])),
);

/** What the planner needs, but for the checks. It is right for the days that are loaded. */
export const selectPlanInput = createSelector(
  [
    selectRoutines,
    (state) => selectAllOf(state, 'step'),
    selectPlannedTags,
    (state) => selectAllOf(state, 'edit'),
    selectCycleSettings,
    selectToday,
  ],
  (routines, steps, stepProducts, edits, cycleSettings, today) => ({
    routines,
    steps,
    stepProducts,
    edits,
    cycleSettings,
    today,
  }),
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
