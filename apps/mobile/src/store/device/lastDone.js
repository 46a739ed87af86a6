import { isLive, merge } from '@selfcare/records';
import maxBy from 'lodash/maxBy.js';
import { selectQueued } from '../selectors/records.js';
import { itemIn } from '../tables.js';

/** Resolves to a step's latest check up to today, synced or not, or to undefined. */
export async function readLastCheck(disk, state, stepId) {
  const today = state.clock.date;
  const names = { from: `completion/${stepId}/`, to: `completion/${stepId}/${today}` };
  const asShown = (change) =>
    merge(change, itemIn(state.outbox, 'completion', change.record)?.change).record;
  const queued = selectQueued(state, 'completion')
    .map(({ record }) => record)
    .filter((record) => record.stepId === stepId && record.date <= today);

  // It looks further back only while the latest rows are all unchecked ones.
  for (let limit = 2; ; limit *= 8) {
    const stored = (await disk.readBetween({ ...names, limit, backwards: true })).map(asShown);
    if (stored.length < limit || stored.some(isLive)) {
      return maxBy([...stored, ...queued].filter(isLive), 'date');
    }
  }
}

/** `{ [stepId]: the latest date done, or null }`. */
export const readLastDone =
  (stepIds) =>
  (_, getState, { account: { disk } }) =>
    disk.oneAtATime(async () => {
      const checks = await Promise.all(stepIds.map((id) => readLastCheck(disk, getState(), id)));
      return Object.fromEntries(stepIds.map((id, index) => [id, checks[index]?.date ?? null]));
    });
