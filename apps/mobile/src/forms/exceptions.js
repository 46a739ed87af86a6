// What a skip, a move or a rest would change. The menu plans with this to say the result before
// the tap, and the store saves the same.
import {
  addDays,
  effectiveSchedule,
  entriesOf,
  haveSameRhythm,
  isInTurn,
  nextPlannedDates,
  planDays,
  timesBetween,
  withItsStages,
} from '@selfcare/planner';
import { isLive } from '@selfcare/records';
import { areTimesOfOneStep } from './routine/stepTimes.js';

export const isMedicine = ({ category }) => ['medications', 'supplements'].includes(category);

/** `{ put, dropped }`: the moves that take a planned `entry` from `date` to `to`, or skip it. */
export function movesFor({ stepId, routineId, arrivals = [], isAlsoDue }, date, to) {
  const isWayBack = (move) => move.date === to;
  // One move takes one listing off a day. If Sunday's mask was moved onto the next Sunday, that
  // day has two, so the earlier move gets the new day as well.
  const [, ...following] = isAlsoDue ? [null, ...arrivals] : arrivals;
  const needsOwn = isAlsoDue || !arrivals.slice(0, 1).some(isWayBack);
  const from = [...(needsOwn ? [{ date }] : []), ...following.filter((move) => !isWayBack(move))];
  return {
    put: from.map((move) => ({ stepId, routineId, date: move.date, to })),
    dropped: arrivals.filter(isWayBack),
  };
}

// Days that go by weekdays, months or the last time would not stay shifted.
const canShiftByADay = ({ kind, weekdays, fromLastDone }) =>
  !fromLastDone && (kind === 'everyNDays' || (kind === 'everyNWeeks' && !weekdays));

/** The `updates` that move a step's pattern, or its whole turn, by some days. */
export function patternMovedBy(days, { routine, steps }, stepId) {
  const step = steps.find(({ id }) => id === stepId);
  const moved = (type, record, field) => ({
    type,
    record,
    values: { [field]: { ...record[field], anchorDate: addDays(record[field].anchorDate, days) } },
  });
  if (!step || !canShiftByADay(effectiveSchedule(routine, step))) return [];
  if (!step.scheduleOverride) return [moved('routine', routine, 'defaultSchedule')];
  // One time of several must not drift off the days of the others.
  if (steps.some((other) => areTimesOfOneStep(step, other))) return [];
  const together = isInTurn(step)
    ? steps.filter(isInTurn)
    : withItsStages(step, steps).filter((stage) =>
        haveSameRhythm(stage.scheduleOverride, step.scheduleOverride),
      );
  return together.map((each) => moved('step', each, 'scheduleOverride'));
}

/** The planner's input for one routine, as it would be after a change. */
function inputAfter(input, routineId, { put, dropped = [], updates = [] }) {
  const isReplaced = (move) =>
    [...put, ...dropped].some(({ stepId, date }) => stepId === move.stepId && date === move.date);
  const updated = (record) => ({
    ...record,
    ...updates.find((each) => each.record.id === record.id)?.values,
  });
  return {
    ...input,
    routines: input.routines.filter(({ id }) => id === routineId).map(updated),
    steps: input.steps.filter((step) => step.routineId === routineId).map(updated),
    moves: [...input.moves.filter((move) => !isReplaced(move)), ...put],
  };
}

/** The ids of a step and of the other stages of its ramp, from the planner's input. */
export const stageIdsOf = (step, { steps }) =>
  withItsStages(
    step,
    steps.filter(({ routineId }) => routineId === step.routineId),
  ).map(({ id }) => id);

/** The next day that would list a step in any of its stages, after a change to what `date` lists. */
export function nextAfter(input, { step, routineId }, date, change) {
  const from = date < input.today ? input.today : addDays(date, 1);
  return nextPlannedDates(inputAfter(input, routineId, change), from, {
    stepIds: stageIdsOf(step, input),
  })[0];
}

/**
 * Resting is a skip, and the step's pattern a day later from tomorrow: `{ put, updates }`. Null
 * where it isn't offered. With a medicine, it could lengthen a pill's break or drop a last dose.
 */
export function restFor(input, entry, date, isDone) {
  const { stepId, routineId, arrivals, isWaiting } = entry;
  const routine = input.routines.find(({ id }) => id === routineId);
  const steps = input.steps.filter((step) => step.routineId === routineId && isLive(step));
  const updates = patternMovedBy(1, { routine, steps }, stepId);
  if (updates.length === 0 || arrivals || isWaiting || isMedicine(routine)) return null;

  const listedWith = (put) =>
    entriesOf(planDays(inputAfter({ ...input, today: date }, routineId, { put }), date, date)[0]);
  const listed = listedWith([]);
  const goesWithRoutine = ({ step }) =>
    !step.scheduleOverride || timesBetween(step.scheduleOverride);
  const resting = updates[0].type === 'routine' ? listed.filter(goesWithRoutine) : [entry];
  if (resting.some(isDone)) return null;

  const put = [];
  // A step whose place was taken comes back with a skip, and must rest too.
  const isNew = (each) => !listed.some((before) => before.stepId === each.stepId);
  for (let more = resting; more.length > 0; more = listedWith(put).filter(isNew)) {
    const skips = more.flatMap((each) => movesFor(each, date, null).put);
    put.push(...skips.map((move) => ({ ...move, restOf: stepId })));
  }
  return { put, updates };
}
