// A ramp changes one step in stages: more and more often, or a smaller dose each week. Each stage
// is a step with its own dates, and they share a `rampId`.
//
// Here a ramp is `{ id, startDate, stages: [{ stepId, title, schedule, days }] }`. A stage with no
// `schedule` follows the routine's, and the last one goes on for good if it has no `days`.
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import { addDays, daysBetween } from './dates.js';
import { anchorMoved } from './rounds.js';

/** The steps that are the stages of a ramp, first to last. */
export const stagesOf = (steps, rampId) =>
  sortBy(
    steps.filter((step) => rampId && step.rampId === rampId),
    'startDate',
  );

/** The same for a step and for all other stages of its ramp. */
export const identityOf = (step) => step.rampId ?? step.id;

export function readRamp(steps, rampId) {
  const members = stagesOf(steps, rampId);
  return {
    id: rampId,
    startDate: members[0].startDate,
    stages: members.map(({ id, title, scheduleOverride, startDate, endDate }) => ({
      stepId: id,
      title,
      schedule: scheduleOverride ?? null,
      days: startDate && endDate ? daysBetween(startDate, endDate) + 1 : null,
    })),
  };
}

/** Each stage's `{ startDate, endDate }`. */
export function datesOfStages({ startDate: first, stages }) {
  let next = first;
  return stages.map(({ days }) => {
    const startDate = next;
    next = days && addDays(startDate, days);
    return { startDate, endDate: next ? addDays(next, -1) : null };
  });
}

/** A schedule that a stage already had moves with it, and a new one begins with it. */
function scheduleFrom(startDate, schedule, was) {
  const isKept = schedule?.anchorDate && was?.rampId && was.startDate;
  const anchorDate = isKept ? anchorMoved(schedule, was.startDate, startDate) : startDate;
  return schedule && { ...schedule, anchorDate };
}

/**
 * The steps with a ramp written into them. Its first stage must be one of them. A stage that is not
 * becomes a step after the one before it, with the same note, products and so on.
 */
export function applyRamp(steps, ramp) {
  const { id, stages } = ramp;
  const dates = datesOfStages(ramp);
  const isDropped = (step) =>
    step?.rampId === id && !stages.some(({ stepId }) => stepId === step.id);
  const written = steps
    .filter((step) => !isDropped(step))
    .map((step) =>
      isDropped(steps.find((each) => each.id === step.insteadOf))
        ? { ...step, insteadOf: stages[0].stepId }
        : step,
    );
  let place;
  stages.forEach(({ stepId, title, schedule }, i) => {
    const found = written.findIndex((step) => step.id === stepId);
    const was = written[found];
    const stage = {
      ...(was ?? omit(written[place], 'position', 'createdAt')),
      ...dates[i],
      id: stepId,
      title,
      scheduleOverride: scheduleFrom(dates[i].startDate, schedule, was),
      rampId: stages.length > 1 ? id : null,
    };
    place = was ? found : place + 1;
    written.splice(place, was ? 1 : 0, stage);
  });
  return written;
}
