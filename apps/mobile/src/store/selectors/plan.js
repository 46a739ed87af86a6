import { createSelector } from '@reduxjs/toolkit';
import { cycleSettingsFrom } from '@selfcare/planner';
import { isErased, isLive } from '@selfcare/records';
import {
  selectAllPeriods,
  selectAllSteps,
  selectAllTags,
  selectBucket,
  selectRecord,
  selectRoutines,
} from './records.js';

export const selectToday = (state) => state.clock.date;

export const selectErasure = (state) => selectRecord(state, 'cycleErasure', {});

export function selectCycleRecord(state) {
  const record = selectRecord(state, 'cycleSettings', {});
  return record && !isErased('cycleSettings', record, selectErasure(state)) ? record : undefined;
}

export const selectPeriods = createSelector([selectAllPeriods, selectErasure], (periods, erasure) =>
  periods.filter((period) => !isErased('period', period, erasure)),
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
  [selectAllTags, (state) => selectBucket(state, 'product')],
  (tags, products) => tags.filter((tag) => !isLive(tag) || isLive(products[tag.productId])),
);

/** What the planner needs for today and later days. */
export const selectPlanInput = createSelector(
  [selectRoutines, selectAllSteps, selectPlannedTags, selectCycleSettings, selectToday],
  (routines, steps, stepProducts, cycleSettings, today) => ({
    routines,
    steps,
    stepProducts,
    cycleSettings,
    today,
  }),
);
