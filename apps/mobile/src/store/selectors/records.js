import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { linedUp } from '@selfcare/planner';
import { byPosition, isLive, merge, recordKey } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { asOfToday } from '../../forms/routine/copies.js';
import { itemIn, tableOf } from '../tables.js';

const NONE = [];
const mergeOnce = weakMapMemoize(merge);
const valuesOf = weakMapMemoize((table) => Object.values(table));
const changesOf = weakMapMemoize((table) => Object.values(table).map(({ change }) => change));

/** The loaded changes of a type that the server has. */
export const selectConfirmed = (state, type) => valuesOf(tableOf(state.confirmed.tables, type));

/** The changes of a type in the outbox. */
export const selectQueued = (state, type) => changesOf(tableOf(state.outbox, type));

/** `{ [key]: record }` as the screens show it: confirmed changes, with queued ones merged in. */
export const overlaid = weakMapMemoize((confirmed, queued) => {
  const changes = new Map();
  for (const change of [...confirmed, ...queued]) {
    const key = recordKey(change.type, change.record);
    changes.set(key, changes.has(key) ? mergeOnce(changes.get(key), change) : change);
  }
  return Object.fromEntries([...changes].map(([key, { record }]) => [key, record]));
});

export const selectByKey = (state, type) =>
  overlaid(selectConfirmed(state, type), selectQueued(state, type));

/** The loaded records of a type, deleted ones too. */
export const selectAllOf = (state, type) => valuesOf(selectByKey(state, type));

/** The change, live or deleted, whose record has the identifying fields of `identity`. */
export const selectChange = ({ confirmed, outbox }, type, identity) =>
  mergeOnce(itemIn(confirmed.tables, type, identity), itemIn(outbox, type, identity)?.change);

export const selectRecord = (state, type, identity) => selectChange(state, type, identity)?.record;

export function selectLive(state, type, identity) {
  const record = selectRecord(state, type, identity);
  return isLive(record) ? record : null;
}

const liveOf = (type) =>
  createSelector(
    (state) => selectAllOf(state, type),
    (records) => records.filter(isLive),
  );

export const selectRoutines = liveOf('routine');
export const selectProducts = liveOf('product');

/** In the order of their products' names, which is the same on every device. */
export const selectAllTags = createSelector(
  [(state) => selectAllOf(state, 'stepProduct'), (state) => selectByKey(state, 'product')],
  (tags, products) => sortBy(tags, ({ productId }) => products[productId]?.name?.toLowerCase()),
);

export const selectTags = createSelector(selectAllTags, (tags) => tags.filter(isLive));

export const selectStepsByRoutine = createSelector(
  liveOf('step'),
  (steps) =>
    new Map(
      Object.entries(groupBy([...steps].sort(byPosition), 'routineId')).map(([routineId, own]) => [
        routineId,
        linedUp(own),
      ]),
    ),
);

export const selectSteps = (state, routineId) => selectStepsByRoutine(state).get(routineId) ?? NONE;

const selectTagsByStep = createSelector(selectTags, (tags) => groupBy(tags, (tag) => tag.stepId));

/** `{ routine, steps }` with each step's `productIds`, as the editor and copies take it. */
export const selectWholeRoutine = createSelector(
  [
    (state, id) => selectLive(state, 'routine', { id }),
    selectSteps,
    selectTagsByStep,
    (state) => selectByKey(state, 'product'),
    (state) => state.clock.date,
  ],
  (routine, steps, tagsByStep, products, today) =>
    routine &&
    asOfToday(today, {
      routine,
      steps: steps.map((step) => ({
        ...step,
        productIds: (tagsByStep[step.id] ?? [])
          .map((tag) => tag.productId)
          .filter((id) => isLive(products[id])),
      })),
    }),
);

/** The live steps that use a product, as `{ routine, step }`. */
export const selectProductUses = createSelector(
  [
    selectTags,
    (state) => selectByKey(state, 'step'),
    (state) => selectByKey(state, 'routine'),
    (_, productId) => productId,
  ],
  (tags, steps, routines, productId) =>
    tags
      .filter((tag) => tag.productId === productId && isLive(steps[tag.stepId]))
      .map(({ stepId }) => ({ step: steps[stepId], routine: routines[steps[stepId].routineId] }))
      .filter(({ routine }) => isLive(routine)),
);
