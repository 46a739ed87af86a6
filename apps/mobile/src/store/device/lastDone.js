import { addDays } from '@selfcare/planner';
import { isLive, merge } from '@selfcare/records';
import maxBy from 'lodash/maxBy.js';
import { selectQueued } from '../selectors/records.js';
import { itemIn } from '../tables.js';

const asShown = (state, change) =>
  merge(change, itemIn(state.outbox, change.type, change.record)?.change).record;

/**
 * Resolves to the stored changes that hold the first `count` live records `from` one name `to` another
 * or, `backwards`, the last. It reads further only while too many of the rows are deleted ones.
 */
export async function readLiveStored(disk, state, { count, ...range }) {
  for (let limit = count; ; limit *= 8) {
    const stored = await disk.readBetween({ ...range, limit });
    const live = stored.filter((change) => isLive(asShown(state, change)));
    if (stored.length < limit || live.length >= count) return stored;
  }
}

/** The same for a step's last `count` checks before a day, newest first. */
export function readLastStored(disk, state, { stepId, before, count }) {
  const from = `completion/${stepId}/`;
  const to = from + addDays(before, -1);
  return readLiveStored(disk, state, { from, to, count, backwards: true });
}

/** Resolves to at least a step's last `count` checks up to today, synced or not. */
async function readChecks(disk, state, stepId, count) {
  const before = addDays(state.clock.date, 1);
  const stored = await readLastStored(disk, state, { stepId, before, count });
  const queued = selectQueued(state, 'completion')
    .map(({ record }) => record)
    .filter((record) => record.stepId === stepId && record.date < before);
  return [...stored.map((change) => asShown(state, change)), ...queued].filter(isLive);
}

/** Resolves to a step's latest check up to today, or to undefined. */
export const readLastCheck = async (disk, state, stepId) =>
  maxBy(await readChecks(disk, state, stepId, 1), 'date');

/** At least the last `count` checks of each of these steps, in one list. */
export const readLastChecks =
  (stepIds, count) =>
  (_, getState, { account: { disk } }) =>
    disk.oneAtATime(async () => {
      const checks = await Promise.all(
        stepIds.map((id) => readChecks(disk, getState(), id, count)),
      );
      return checks.flat();
    });

/** Resolves to the record of the very last time that a step was done, or to null. */
async function readLastTime(disk, state, stepId) {
  const check = await readLastCheck(disk, state, stepId);
  if (!check) return null;
  const stored = await disk.readStarting(`addition/${stepId}/${check.date}/`);
  const queued = selectQueued(state, 'addition').filter(
    ({ record }) => record.stepId === stepId && record.date === check.date,
  );
  const added = [...stored, ...queued].map((change) => asShown(state, change)).filter(isLive);
  return maxBy([check, ...added], ({ completedAt }) => Date.parse(completedAt) || 0);
}

/** `{ [stepId]: the record of its last time, with its date, or null }`. */
export const readLastDone =
  (stepIds) =>
  (_, getState, { account: { disk } }) =>
    disk.oneAtATime(async () => {
      const times = await Promise.all(stepIds.map((id) => readLastTime(disk, getState(), id)));
      return Object.fromEntries(stepIds.map((id, index) => [id, times[index]]));
    });
