import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { entriesOf, LAST_DATE, planDays } from '@selfcare/planner';
import { isLive } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import { covers } from '../slices/confirmed.js';
import { CHECK_TYPES } from './checks.js';
import { selectLookBack } from './lookBack.js';
import { selectPlanInput } from './plan.js';
import { overlaid, selectConfirmed, selectQueued } from './records.js';

const NONE = [];

export const selectAreDaysLoaded = (state, range) =>
  state.confirmed.ranges.some((loaded) => covers(loaded, range));

/** Whether the checks from before these days that the plan goes by are loaded too. */
export const selectHasLookBack = (state, range) =>
  state.confirmed.ranges.some(
    (loaded) => covers(loaded, range) && isEqual(loaded.lookBack, selectLookBack(state)),
  );

export const selectFirstLoadedDay = (state) =>
  state.confirmed.ranges.reduce((first, { from }) => (from < first ? from : first), LAST_DATE);

// Grouped apart, so that a tap, which changes only the outbox, goes through no history.
const byDate = weakMapMemoize((changes) => groupBy(changes, 'record.date'));

const undueOn = weakMapMemoize((day, confirmed, queued) => {
  const listed = new Set(entriesOf(day).flatMap(({ stepId, left }) => (left ? [] : stepId)));
  return Object.values(overlaid(confirmed, queued)).filter(({ stepId }) => !listed.has(stepId));
});

const undueChecksOn = (days, confirmed, queued) =>
  days.flatMap((day) =>
    undueOn(day, byDate(confirmed)[day.date] ?? NONE, byDate(queued)[day.date] ?? NONE),
  );

/** A check changes what a day lists only if its step was not due, so only those replan the days. */
const undueSelector = (selectDue, type) =>
  createSelector(
    [selectDue, (state) => selectConfirmed(state, type), (state) => selectQueued(state, type)],
    undueChecksOn,
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
  );

const hasLeftItsDay = ({ stepId, date }, moves) =>
  moves.some((move) => isLive(move) && move.stepId === stepId && move.date === date);

/**
 * Makes the selector of the planned days in a range, which is null until they are loaded. `instead`
 * replaces parts of the planner's input. A step that is listed only for its check stays in view if
 * it was unchecked after `viewedSince` (ms), so that a slip of the finger can be put right, unless
 * it has been skipped or moved.
 */
export function plannedDaysSelector({ from, to }, { instead, viewedSince } = {}) {
  const selectInput = createSelector(selectPlanInput, (input) => ({
    ...input,
    ...instead,
  }));
  const selectDue = createSelector(selectInput, (input) => planDays(input, from, to));
  const keptInView = (check, moves) =>
    Date.parse(check.deletedAt) >= viewedSince && !hasLeftItsDay(check, moves)
      ? { ...check, deletedAt: null }
      : check;
  const selectDays = createSelector(
    [selectInput, selectDue, ...CHECK_TYPES.map((type) => undueSelector(selectDue, type))],
    (input, due, ...undue) => {
      const checks = undue.flat().map((check) => keptInView(check, input.moves));
      if (checks.length === 0) return due;
      return planDays({ ...input, completions: [...input.completions, ...checks] }, from, to);
    },
  );
  return (state) => (selectAreDaysLoaded(state, { from, to }) ? selectDays(state) : null);
}
