// The form holds a ramp (see the planner's ramps.js) whose stages have a `length` and a `unit` in
// place of `days`, as the person types them. A last stage with no unit goes on for good.
import { applyRamp, identityOf, isInTurn, readRamp, USUAL_STAGE_DAYS } from '@selfcare/planner';
import { LIMITS, RANGES, TOO_MANY_STEPS } from '@selfcare/records';
import { findProblems } from '@selfcare/validation/app';
import uniqBy from 'lodash/uniqBy.js';
import { byField, hasErrors } from '../errors.js';
import { stepErrors } from './routineForm.js';
import { isValidSchedule } from './scheduleForm.js';

const DAYS_IN = { days: 1, weeks: 7 };

const times = (timesPerWeek) => ({ kind: 'timesPerWeek', timesPerWeek });
const every = (intervalDays) => ({ kind: 'everyNDays', intervalDays });
const DAILY = { kind: 'daily' };

export const STAGE_SCHEDULES = [times(1), times(2), every(3), times(3), every(2), DAILY];

const weeks = (length) => ({ length, unit: 'weeks' });
const FOR_GOOD = { length: 1, unit: null };

/** The stages that a new ramp starts with, for each purpose. */
const FIRST_STAGES = {
  often: () => [
    { schedule: times(2), ...weeks(2) },
    { schedule: times(3), ...weeks(2) },
    { schedule: DAILY, ...FOR_GOOD },
  ],
  dose: ({ scheduleOverride: own }) =>
    Array(3).fill({ schedule: own && isValidSchedule(own) ? own : null, ...weeks(1) }),
};

/** The steps that can have stages, with one step for each ramp that there is. */
export const stepsForRamps = (steps) =>
  uniqBy(
    steps.filter((step) => !isInTurn(step) && !step.times),
    identityOf,
  );

export const newRamp = (step, purpose, { startDate, newId }) => ({
  id: newId(),
  startDate,
  stages: FIRST_STAGES[purpose](step).map((stage, i) => ({
    ...stage,
    stepId: i === 0 ? step.id : newId(),
    title: step.title,
  })),
});

const lengthOf = (days) => (days % 7 === 0 ? weeks(days / 7) : { length: days, unit: 'days' });

const daysOf = ({ length, unit }) =>
  unit && (Number.isInteger(length) ? length * DAYS_IN[unit] : length);

export function reopenRamp(steps, rampId) {
  const ramp = readRamp(steps, rampId);
  const stages = ramp.stages.map(({ days, ...stage }) => ({
    ...stage,
    ...(days ? lengthOf(days) : FOR_GOOD),
  }));
  return { ...ramp, stages };
}

/** The ramp as the planner takes it. */
export const inDays = (ramp) => ({
  ...ramp,
  stages: ramp.stages.map((stage) => ({ ...stage, days: daysOf(stage) })),
});

/** A draft's steps with the ramp in them. One stage alone is no ramp, and keeps its saved start. */
export function stepsWithRamp({ original, steps }, ramp) {
  const written = applyRamp(steps, inDays(ramp));
  const saved =
    ramp.stages.length === 1 && original.steps.find(({ id }) => id === ramp.stages[0].stepId);
  return written.map((step) =>
    step.id === saved?.id ? { ...step, startDate: saved.startDate ?? null } : step,
  );
}

export const withStage = (ramp, index, fields) => ({
  ...ramp,
  stages: ramp.stages.map((stage, i) => (i === index ? { ...stage, ...fields } : stage)),
});

/** The stage lasts a week longer, and the later ones wait. */
export const withStageHeld = (ramp, index) =>
  withStage(ramp, index, lengthOf(daysOf(ramp.stages[index]) + 7));

/** One more stage, like the last. If that went on for good, the new one does so in its place. */
export function withStageAdded(ramp, stepId) {
  const last = ramp.stages.at(-1);
  const { stages } = withStage(
    ramp,
    ramp.stages.length - 1,
    last.unit ? {} : lengthOf(USUAL_STAGE_DAYS),
  );
  const { anchorDate, ...schedule } = last.schedule ?? {};
  return { ...ramp, stages: [...stages, { ...last, stepId, schedule: last.schedule && schedule }] };
}

/** If the last stage went on for good, the one that is last now does. */
export function withoutStage(ramp, index) {
  const shorter = { ...ramp, stages: ramp.stages.filter((_, i) => i !== index) };
  return ramp.stages[index].unit ? shorter : withStage(shorter, index - 1, FOR_GOOD);
}

export const lengthRange = (unit) => ({
  minimum: 1,
  maximum: Math.floor(RANGES.stageDays.maximum / DAYS_IN[unit]),
});

/** By field: `startDate`, `stages.<index>.days`, `stages.<index>.title`, or `stages` for them all. */
export function rampErrors({ routine, steps }, ramp) {
  const errors = byField(findProblems('ramp', inDays(ramp)));
  if (hasErrors(errors)) return errors;
  const written = applyRamp(steps, inDays(ramp));
  if (written.length > LIMITS.stepsPerRoutine) return { stages: TOO_MANY_STEPS };
  ramp.stages.forEach(({ stepId }, i) => {
    const { title, startDate, endDate } = stepErrors(
      routine.id,
      written.find(({ id }) => id === stepId),
    );
    if (title) errors[`stages.${i}.title`] = title;
    if (startDate || endDate) errors.stages = startDate ?? endDate;
  });
  return errors;
}
