import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { byPosition, isLive, recordKey } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import { bucketOf, overlay } from '../buckets.js';

const NOTHING = {};
const NONE = [];
const overlayOnce = weakMapMemoize(overlay);

/** A bucket as the screens show it: the confirmed records with the outbox laid over them. */
export function selectBucket({ confirmed, outbox }, name) {
  const base = confirmed[name] ?? NOTHING;
  return outbox.pending[name] ? overlayOnce(base, outbox.pending[name]) : base;
}

/** The record, live or deleted, that has the identifying fields of `identity`. */
export function selectRecord(state, type, identity) {
  const bucket = selectBucket(state, bucketOf(type, identity));
  const key = recordKey(type, identity);
  // An id from a web address can be any word, such as "constructor".
  return Object.hasOwn(bucket, key) ? bucket[key] : undefined;
}

export function selectLive(state, type, identity) {
  const record = selectRecord(state, type, identity);
  return isLive(record) ? record : null;
}

const listOf = (type) =>
  createSelector(
    (state) => selectBucket(state, type),
    (bucket) => Object.values(bucket),
  );

const liveOf = (selectAll) => createSelector(selectAll, (records) => records.filter(isLive));

export const selectAllSteps = listOf('step');
export const selectAllTags = listOf('stepProduct');
export const selectAllPeriods = listOf('period');
export const selectRoutines = liveOf(listOf('routine'));
export const selectProducts = liveOf(listOf('product'));
export const selectTags = liveOf(selectAllTags);

const selectStepsByRoutine = createSelector(
  selectAllSteps,
  (steps) => new Map(Object.entries(groupBy(steps.filter(isLive).sort(byPosition), 'routineId'))),
);

export const selectSteps = (state, routineId) => selectStepsByRoutine(state).get(routineId) ?? NONE;

const selectTagsByStep = createSelector(selectTags, (tags) => groupBy(tags, (tag) => tag.stepId));

/** `{ routine, steps }` with each step's `productIds`, as the editor and copies take it. */
export const selectWholeRoutine = createSelector(
  [
    (state, id) => selectLive(state, 'routine', { id }),
    selectSteps,
    selectTagsByStep,
    (state) => selectBucket(state, 'product'),
  ],
  (routine, steps, tagsByStep, products) =>
    routine && {
      routine,
      steps: steps.map((step) => ({
        ...step,
        productIds: (tagsByStep[step.id] ?? [])
          .map((tag) => tag.productId)
          .filter((id) => isLive(products[id])),
      })),
    },
);

/** The live steps that use a product, as `{ routine, step }`. */
export const selectProductUses = createSelector(
  [
    selectTags,
    (state) => selectBucket(state, 'step'),
    (state) => selectBucket(state, 'routine'),
    (_, productId) => productId,
  ],
  (tags, steps, routines, productId) =>
    tags
      .filter((tag) => tag.productId === productId && isLive(steps[tag.stepId]))
      .map(({ stepId }) => ({ step: steps[stepId], routine: routines[steps[stepId].routineId] }))
      .filter(({ routine }) => isLive(routine)),
);
