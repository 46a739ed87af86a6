import { createSelector } from '@reduxjs/toolkit';
import { byDayOrder, slotsOf } from '@selfcare/planner';
import { TIME_SLOTS } from '@selfcare/records';
import { selectRoutines, selectStepsByRoutine } from './records.js';

/** `{ slot, items }` for each time of day that has several routines, in the order of Today. */
export const selectRoutinesToOrder = createSelector(
  [selectRoutines, selectStepsByRoutine],
  (routines, stepsOf) =>
    TIME_SLOTS.map((slot) => ({
      slot,
      items: routines
        .filter((each) => slotsOf(each, stepsOf.get(each.id) ?? []).includes(slot))
        .sort(byDayOrder),
    })).filter(({ items }) => items.length > 1),
);
