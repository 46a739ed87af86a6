import { createSelector } from '@reduxjs/toolkit';
import { cycleSettingsFrom } from '@selfcare/planner';
import { isErased } from '@selfcare/records';
import {
  selectAllPeriods,
  selectAllSteps,
  selectAllTags,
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

/** What the planner needs for today and later days. */
export const selectPlanInput = createSelector(
  [selectRoutines, selectAllSteps, selectAllTags, selectCycleSettings, selectToday],
  (routines, steps, stepProducts, cycleSettings, today) => ({
    routines,
    steps,
    stepProducts,
    cycleSettings,
    today,
  }),
);
