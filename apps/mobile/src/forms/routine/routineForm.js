import {
  anchorMoved,
  applyRamp,
  applyTurn,
  identityOf,
  isCalendarDate,
  isInTurn,
  isPattern,
  readRamp,
  readTurn,
  startingOn,
} from '@selfcare/planner';
import { LIMITS, LINE_BREAK, tidyLine, tidyParagraphs, TOO_MANY_STEPS } from '@selfcare/records';
import { hasErrors } from '../errors.js';
import { recordErrors } from '../recordErrors.js';
import { stepFromName, timeProblem, timesOf } from './stepTimes.js';

const tidyRoutine = (routine) => ({ ...routine, name: tidyLine(routine.name) });

const tidyStep = (step) => ({
  ...step,
  title: tidyLine(step.title),
  note: tidyParagraphs(step.note ?? '') || null,
});

/** What a draft's step is called, even while its title is cleared. */
export const titleOf = ({ title }) => tidyLine(title) || 'Step with no title';

// A value for each field that says nothing of when a routine or a step is due.
const UNTIMED = {
  routine: { name: 'Any', reminderEnabled: false, reminderTime: null },
  step: { title: 'Any', note: null, reminderTime: null, waitSeconds: null, durationSeconds: null },
};

/** What is wrong with a record's schedule, dates or cycle, even while its name is wrong too. */
const timingErrors = (type, record) => recordErrors(type, { ...record, ...UNTIMED[type] });

const allErrors = (type, record) => ({
  ...timingErrors(type, record),
  ...recordErrors(type, record),
});

const stepRecord = (routineId, { productIds, times, ...step }) => ({
  position: 0,
  ...step,
  routineId,
});

export const routineErrors = (routine) => allErrors('routine', tidyRoutine(routine));

export function stepErrors(routineId, step) {
  const times = timesOf(step);
  const reminderTime = times.map((_, i) => timeProblem(times, i)).find(Boolean);
  return {
    ...allErrors('step', stepRecord(routineId, { ...tidyStep(step), reminderTime: null })),
    ...(reminderTime && { reminderTime }),
  };
}

const isStepTimingValid = (routineId, step) =>
  !hasErrors(timingErrors('step', stepRecord(routineId, step)));

/** Whether the planner can be asked about a routine, and about its `step` if one is given. */
export const canBePlanned = (routine, step) =>
  !hasErrors(timingErrors('routine', routine)) && (!step || isStepTimingValid(routine.id, step));

/** The steps that the planner can be asked about: a draft may hold some that are half typed. */
export const plannableSteps = (routine, steps) =>
  steps.filter((step) => isStepTimingValid(routine.id, step));

/** The draft as it is saved. A step whose text was not edited stays exactly as it is stored. */
export function tidyDraft(draft) {
  const isAsStored = ({ id, title, note }) =>
    draft.original.steps.some(
      (each) => each.id === id && each.title === title && each.note === note,
    );
  const steps = draft.steps.map((step) => (isAsStored(step) ? step : tidyStep(step)));
  return { ...draft, routine: tidyRoutine(draft.routine), steps };
}

export const isDraftValid = ({ routine, steps }) =>
  !hasErrors(routineErrors(routine)) &&
  !steps.some((step) => hasErrors(stepErrors(routine.id, step)));

/** Whether "Add a step" holds a list for the reader. One line is one step, exactly as typed. */
export const isList = (text) => LINE_BREAK.test(text.trim()) || /→|->/.test(text);

/** The steps with the one that was typed, if any, or an `error` if they would be too many. */
export function withTypedStep(steps, text, newId) {
  const title = tidyLine(text);
  if (!title) return { steps };
  if (steps.length >= LIMITS.stepsPerRoutine) return { error: TOO_MANY_STEPS };
  return { steps: [...steps, { id: newId(), title, productIds: [] }] };
}

/** The steps that a routine is saved with: a reminder needs at least one. */
export const stepsToSave = (routine, steps, newId) =>
  steps.length === 0 && routine.reminderEnabled && tidyLine(routine.name)
    ? [stepFromName(routine, newId())]
    : steps;

/** The steps without one, or its whole ramp. None is left taking its place, or taking turns alone. */
export function withoutStep(steps, removed) {
  const ids = steps.filter((step) => identityOf(step) === identityOf(removed)).map(({ id }) => id);
  const kept = steps
    .filter((step) => !ids.includes(step.id))
    .map((step) => (ids.includes(step.insteadOf) ? { ...step, insteadOf: null } : step));
  const endsTurn = steps.filter(isInTurn).length === 2 && kept.filter(isInTurn).length === 1;
  return endsTurn ? applyTurn(kept, null, { keepsDays: true }) : kept;
}

export function moved(items, from, to) {
  const reordered = [...items];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
}

/** A step or routine that moves gives up its position, so that it is the one to get another. */
export const unplaced = ({ position, ...record }) => record;

/** The steps as they are put in order: one by one, but the stages of a ramp together. */
export const groupsOf = (steps) =>
  [...new Set(steps.map(identityOf))].map((id) => ({
    id,
    members: steps.filter((step) => identityOf(step) === id),
  }));

export const withGroupMoved = (groups, from, to) =>
  moved(groups, from, to).flatMap(({ members }, i) => (i === to ? members.map(unplaced) : members));

/** Where a new pattern begins: on the start date, if that lies ahead or the routine `isNew`. */
export function firstDayFor({ routine, step = {}, isNew }, today) {
  const start = step.startDate ?? routine.startDate;
  return isCalendarDate(start ?? '') && (isNew || start > today) ? start : today;
}

/** A schedule that began on the date `from`, moved to `to`. Any other stays. */
const following = (schedule, from, to) =>
  from && schedule?.anchorDate === from
    ? { ...schedule, anchorDate: anchorMoved(schedule, from, to) }
    : schedule;

/**
 * The draft's `routine` and `steps` with another start date. Until a routine is first saved, the
 * patterns that began on the old start move along; `patternStart` remembers it while a date is
 * half typed.
 */
export function withStart({ routine, steps, isNew, patternStart = routine.startDate }, startDate) {
  if (!isNew || !isCalendarDate(startDate ?? ''))
    return { routine: { ...routine, startDate }, patternStart };
  const follow = (schedule) => following(schedule, patternStart, startDate);
  const turn = readTurn(steps);
  const turned =
    turn?.startDate === patternStart ? applyTurn(steps, { ...turn, startDate }) : steps;
  const ramped = steps
    .filter((step) => step.rampId && step.startDate === patternStart)
    .map(({ rampId }) => readRamp(steps, rampId))
    .filter((ramp) => ramp.startDate === patternStart)
    .reduce((all, ramp) => applyRamp(all, { ...ramp, startDate }), turned);
  return {
    routine: { ...routine, startDate, defaultSchedule: follow(routine.defaultSchedule) },
    steps: ramped.map((step) =>
      isInTurn(step) || step.rampId
        ? step
        : { ...step, scheduleOverride: follow(step.scheduleOverride) },
    ),
    patternStart: startDate,
  };
}

/** A step with another start date. A first day that the person has not set follows it. */
export function withStepStart(draft, step, startDate, today) {
  const started = { ...step, startDate };
  const [before, anchorDate] = [step, started].map((each) =>
    firstDayFor({ ...draft, step: each }, today),
  );
  if (isInTurn(step)) return started;
  return { ...started, scheduleOverride: following(step.scheduleOverride, before, anchorDate) };
}

function hasDatesToMove({ routine, steps }) {
  const isDated = (step) => step.startDate || step.endDate || isPattern(step.scheduleOverride);
  return routine.endDate || isPattern(routine.defaultSchedule) || steps.some(isDated);
}

/**
 * For a stored routine whose start has moved, the draft's changes that move its other dates as
 * far; else null. `datesStart` is the start that those dates belong to.
 */
export function datesMovedAlong(draft) {
  const { routine, steps, isNew, datesStart = draft.original.routine.startDate } = draft;
  const { startDate, endDate, defaultSchedule } = routine;
  const dates = [
    startDate,
    datesStart,
    endDate ?? startDate,
    defaultSchedule.anchorDate ?? startDate,
  ];
  if (isNew || startDate === datesStart || !hasDatesToMove(draft)) return null;
  if (!dates.every((date) => isCalendarDate(date ?? ''))) return null;
  if (plannableSteps(routine, steps).length < steps.length) return null;
  const asItWas = { ...draft, ...withStart(draft, datesStart) };
  return { ...startingOn(asItWas, startDate), patternStart: startDate, datesStart: startDate };
}
