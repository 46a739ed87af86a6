// A ramp changes one step in stages: more and more often, or a smaller dose each week. Each stage
// is a step with its own dates, and they share a `rampId`.
//
// Here a ramp is `{ id, startDate, stages: [{ stepId, title, schedule, days }] }`. A stage with no
// `schedule` follows the routine's, and the last one goes on for good if it has no `days`.
import { byPosition, isLive } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import { addDays, daysBetween } from '../dates.js';
import { anchorMoved } from './rounds.js';

/** How long a stage that went on for good lasts, once another follows it. */
export const USUAL_STAGE_DAYS = 14;

/** The steps that are the stages of a ramp, first to last. */
export const stagesOf = (steps, rampId) =>
  sortBy(
    steps.filter((step) => rampId && step.rampId === rampId),
    'startDate',
  );

/** The same for a step and for all other stages of its ramp. */
export const identityOf = (step) => step.rampId ?? step.id;

/** A step or, if it is a stage, all the stages of its ramp among its routine's `steps`. */
export const withItsStages = (step, steps) => (step.rampId ? stagesOf(steps, step.rampId) : [step]);

/** The stage that a date lies in. Before the first or after the last, that one. */
export const stageOn = (date, stages) =>
  stages.findLast(({ startDate }) => startDate <= date) ?? stages[0];

/** Whether two schedules differ in nothing but their first day. */
export const haveSameRhythm = (a, b) =>
  Boolean(a && b) && isEqual(omit(a, 'anchorDate'), omit(b, 'anchorDate'));

const lengthOf = ({ startDate, endDate }) =>
  startDate && endDate ? daysBetween(startDate, endDate) + 1 : null;

export function readRamp(steps, rampId) {
  const members = stagesOf(steps, rampId);
  return {
    id: rampId,
    startDate: members[0].startDate,
    stages: members.map((step) => ({
      stepId: step.id,
      title: step.title,
      schedule: step.scheduleOverride ?? null,
      days: lengthOf(step),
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

/**
 * The schedule of a stage that begins on `startDate`. If it is as often as the one `before` it, the
 * days go on from there: a new dose of a step that is due every 3 days never comes a day after the
 * old one. Any other schedule that the stage `was` on moves with it, and a new one begins with it.
 */
function scheduleFrom(startDate, schedule, { was, before }) {
  if (haveSameRhythm(schedule, before) && before.anchorDate) return before;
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
    // Before a new ramp's first stage comes the step as it was.
    const before = (i === 0 ? !was.rampId && was : written[place])?.scheduleOverride;
    const stage = {
      ...(was ?? omit(written[place], 'position', 'createdAt')),
      ...dates[i],
      id: stepId,
      title,
      scheduleOverride: scheduleFrom(dates[i].startDate, schedule, { was, before }),
      rampId: stages.length > 1 ? id : null,
    };
    place = was ? found : place + 1;
    written.splice(place, was ? 1 : 0, stage);
  });
  return written;
}

const follows = (stage, before) =>
  before.endDate && daysBetween(before.endDate, stage.startDate) === 1;

/** New dates for the stages of one ramp, unless each begins the day after the one before it ends. */
function lineUp(members) {
  const byDate = sortBy(members, 'startDate');
  if (byDate.every((stage, i) => i === 0 || follows(stage, byDate[i - 1]))) return [];
  const inOrder = [...members].sort(byPosition);
  const stages = inOrder.map((stage) => ({
    days: lengthOf(stage) ?? (stage === inOrder.at(-1) ? null : USUAL_STAGE_DAYS),
  }));
  let before;
  return datesOfStages({ startDate: byDate[0].startDate, stages }).map((dates, i) => {
    const stage = inOrder[i];
    before = scheduleFrom(dates.startDate, stage.scheduleOverride, { was: stage, before });
    return { ...stage, ...dates, scheduleOverride: before };
  });
}

/**
 * A routine's steps, with one stage of each ramp at a time. Stored dates can overlap or leave a gap
 * if one device added or removed a stage while another changed the lengths. Each stage then keeps
 * its length, and waits for the one before it.
 */
export function withStagesLinedUp(steps) {
  const stages = steps.filter((step) => step.rampId && step.startDate && isLive(step));
  if (stages.length === 0) return steps;
  const moved = Object.values(groupBy(stages, 'rampId')).flatMap(lineUp);
  return steps.map((step) => moved.find(({ id }) => id === step.id) ?? step);
}
