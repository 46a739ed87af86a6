import { createSelector } from '@reduxjs/toolkit';
import { addDays, changedAfter, datesFrom, daysBetween, entriesOf } from '@selfcare/planner';
import { isErased } from '@selfcare/records';
import { completionBucket, versionBucket } from '../buckets.js';
import { selectErasure, selectPlanInput } from './plan.js';
import { selectBucket } from './records.js';

/** The buckets of versions that the days from `date` on are planned from. */
export function versionBucketsFor({ routines, steps, stepProducts, cycleSettings, today }, date) {
  if (date >= today) return [];
  const hasChanged = (record) => changedAfter(record, date);
  const changedParts = new Set(
    [...steps, ...stepProducts].filter(hasChanged).map(({ routineId }) => routineId),
  );
  const owners = routines
    .filter((routine) => hasChanged(routine) || changedParts.has(routine.id))
    .map(({ id }) => id);
  return [...owners, ...(cycleSettings && hasChanged(cycleSettings) ? [null] : [])].map(
    versionBucket,
  );
}

/** The buckets to load before planning `from` to `to`: none unless `from` is in the past. */
export function pastBucketsFor(planInput, from, to) {
  const lastPastDate = to < planInput.today ? to : addDays(planInput.today, -1);
  const pastDates = datesFrom(from, Math.max(0, daysBetween(from, lastPastDate) + 1));
  return [...versionBucketsFor(planInput, from), ...pastDates.map(completionBucket)];
}

/** The planner's `versions`, from their loaded buckets. */
export const versionsIn = (buckets, erasure) =>
  buckets.flatMap(Object.values).filter((version) => !isErased('version', version, erasure));

/** The planner's input for the days from `date` on, once their buckets are loaded. */
export function selectInputSince(state, date) {
  const input = selectPlanInput(state);
  const buckets = versionBucketsFor(input, date).map((name) => selectBucket(state, name));
  return { ...input, versions: versionsIn(buckets, selectErasure(state)) };
}

const undueChecksOn = (day) =>
  createSelector(
    (state) => selectBucket(state, completionBucket(day.date)),
    (bucket) => {
      const listed = new Set(entriesOf(day).map(({ stepId }) => stepId));
      return Object.values(bucket).filter(({ stepId }) => !listed.has(stepId));
    },
  );

/** Makes the selector of the completions before `today` whose steps these `days` do not list. */
export function undueChecksSelector(days, today) {
  const selectors = days.filter(({ date }) => date < today).map(undueChecksOn);
  return (state) => selectors.flatMap((select) => select(state));
}
