// Some of what a day shows depends on checks from long before it: "six weeks after the last time",
// or "Last done Sunday". Only those last checks are loaded, however long the history.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { checksNeededFor, isDaily } from '@selfcare/planner';
import { isLive, routineIdOf } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import { CHECK_TYPES, selectOfStep } from './checks.js';
import { selectAllOf, selectRoutines } from './records.js';

const KEEP_IF_EQUAL = { resultEqualityCheck: isEqual };

/**
 * `deciding` lists, as `{ routineId, stepIds, count }`, the routines that go by their last `count`
 * checks. `mentioned` has the ids of the other steps whose last check Today mentions.
 */
export const selectLookBack = createSelector(
  [selectRoutines, (state) => selectAllOf(state, 'step'), (state) => selectAllOf(state, 'edit')],
  (routines, allSteps, edits) => {
    const [stepsOf, editsOf] = [allSteps, edits].map((records) => groupBy(records, 'routineId'));
    const lookBack = { deciding: [], mentioned: [] };
    for (const routine of routines) {
      const steps = stepsOf[routine.id] ?? [];
      const count = checksNeededFor([
        routine.defaultSchedule,
        ...steps.map((step) => step.scheduleOverride),
        ...(editsOf[routine.id] ?? []).map(({ value }) => value),
      ]);
      if (count > 0) {
        lookBack.deciding.push({
          routineId: routine.id,
          stepIds: steps.map(({ id }) => id),
          count,
        });
      } else if (routine.isActive) {
        const mentioned = steps.filter(
          (step) => isLive(step) && (step.rampId || !isDaily(routine, step)),
        );
        lookBack.mentioned.push(...mentioned.map(({ id }) => id));
      }
    }
    return lookBack;
  },
  { memoize: lruMemoize, memoizeOptions: KEEP_IF_EQUAL },
);

/** Whether at most one routine is on, and all of its days are alike. */
export function selectIsSimplePlan(state) {
  const { deciding, mentioned } = selectLookBack(state);
  const on = selectRoutines(state).filter(({ isActive }) => isActive);
  const isOn = ({ routineId }) => on.some(({ id }) => id === routineId);
  return on.length <= 1 && mentioned.length === 0 && !deciding.some(isOn);
}

export function isLookedBackAt(state, { type, record }) {
  const { deciding, mentioned } = selectLookBack(state);
  const isOf = ({ routineId, stepIds }) =>
    routineId === routineIdOf(type, record) || stepIds.includes(record.stepId);
  return mentioned.includes(record.stepId) || deciding.some(isOf);
}

/** The loaded checks of the routines that go by their checks. No other check changes this list. */
export const selectDecidingChecks = lruMemoize(
  (state) =>
    selectLookBack(state)
      .deciding.flatMap(({ stepIds }) => stepIds)
      .flatMap((stepId) => CHECK_TYPES.flatMap((type) => selectOfStep(state, type, stepId))),
  KEEP_IF_EQUAL,
);
