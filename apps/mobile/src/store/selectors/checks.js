import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { withItsStages } from '@selfcare/planner';
import { compareInstants, isLive } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  overlaid,
  selectAllOf,
  selectConfirmed,
  selectLive,
  selectQueued,
  selectSteps,
} from './records.js';

const NONE = [];

/** The types of record that say that a step was done on a day. */
export const CHECK_TYPES = ['completion', 'addition'];

const selectAdditionsByDay = createSelector(
  (state) => selectAllOf(state, 'addition'),
  (additions) => groupBy(additions.filter(isLive), ({ stepId, date }) => `${stepId}/${date}`),
);

export const selectAdditions = (state, { stepId, date }) =>
  selectAdditionsByDay(state)[`${stepId}/${date}`] ?? NONE;

/** A day's check and added times, earliest first. The check itself may be the first added time. */
export const timesInOrder = (check, additions) =>
  check || additions.length > 0
    ? uniqBy([...additions, ...(check ? [check] : [])], 'completedAt').sort((a, b) =>
        compareInstants(a.completedAt ?? '', b.completedAt ?? ''),
      )
    : NONE;

const inOrder = weakMapMemoize(timesInOrder);

/** A record for each time that a step was done on a loaded day, earliest first. */
export const selectTimesDone = (state, stepAndDay) =>
  inOrder(selectLive(state, 'completion', stepAndDay), selectAdditions(state, stepAndDay));

export const selectIsDone = (state, stepAndDay) => selectTimesDone(state, stepAndDay).length > 0;

/** Those of a day's planned entries that are still to be done. */
export const selectOpenEntries = (state, entries, date) =>
  entries.filter(({ stepId, left }) => !left && !selectIsDone(state, { stepId, date }));

// Grouped apart, so that a tap, which changes only the outbox, goes through no history.
const byStep = weakMapMemoize((changes) => groupBy(changes, 'record.stepId'));
const liveIn = weakMapMemoize((byKey) => Object.values(byKey).filter(isLive));

/** A step's loaded records of a type, such as its checks. */
export const selectOfStep = (state, type, stepId) =>
  liveIn(
    overlaid(
      byStep(selectConfirmed(state, type))[stepId] ?? NONE,
      byStep(selectQueued(state, type))[stepId] ?? NONE,
    ),
  );

/** The last day before `date` on which a step was done in any of its stages, of the loaded days. */
export const selectLastDoneBefore = (state, { step, date }) =>
  withItsStages(step, selectSteps(state, step.routineId))
    .flatMap(({ id }) => selectOfStep(state, 'completion', id))
    .reduce(
      (last, check) => (check.date < date && !(check.date < last) ? check.date : last),
      undefined,
    );
