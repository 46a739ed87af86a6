import { addDays, daysBetween } from '../dates.js';
import { anchorMoved, isPattern, roundStartFrom, withPatternsMoved } from './rounds.js';
import { isInTurn } from './turns.js';

function shifted(record, scheduleField, from, to) {
  const moved = { ...record };
  for (const field of ['startDate', 'endDate']) {
    if (record[field]) moved[field] = addDays(record[field], daysBetween(from, to));
  }
  const schedule = record[scheduleField];
  if (schedule?.anchorDate) {
    moved[scheduleField] = { ...schedule, anchorDate: anchorMoved(schedule, from, to) };
  }
  return moved;
}

function earliestDate({ routine, steps }, today) {
  // An end alone says nothing of a beginning: what has not ended yet is running today.
  const beginning = ({ startDate, endDate }) =>
    startDate ?? (endDate && [endDate, today].sort()[0]);
  const schedules = [routine.defaultSchedule, ...steps.map((step) => step.scheduleOverride)];
  return [
    ...schedules.filter(isPattern).map((each) => each.anchorDate),
    ...[routine, ...steps].map(beginning).filter(Boolean),
  ].sort()[0];
}

const isDated = ({ startDate, endDate }) => startDate || endDate;

/** The steps with their ramps moved back together, so that the first begins on `start`. */
function withRampsFrom(steps, start, sharedOn) {
  const [began] = steps.flatMap((step) => (step.rampId && step.startDate) || []).sort();
  if (!(began > start && began <= sharedOn)) return steps;
  return steps.map((step) =>
    step.rampId ? shifted(step, 'scheduleOverride', began, start) : step,
  );
}

/**
 * A copy starts at the beginning: if skin cycling was added in June to a routine from January, the
 * copy does not wait five months for it. This holds for each pattern or ramp that had begun by
 * `sharedOn`. A course (a routine with an end, or with dated steps) may start a step later on
 * purpose, so there it holds only for steps that take turns.
 */
function underWay({ routine, steps }, start, sharedOn) {
  const isCourse = routine.endDate || steps.some((step) => isDated(step) && !step.rampId);
  const whole = { routine, steps: isCourse ? steps : withRampsFrom(steps, start, sharedOn) };
  return withPatternsMoved(whole, (pattern, began, record) => {
    const isFree = isInTurn(record) || !(isCourse || record.rampId);
    return isFree && began > start && began <= sharedOn
      ? roundStartFrom(start, pattern, began)
      : began;
  });
}

/** A routine's start date or, without one, its earliest date, or `today`. */
export const startOf = (whole, today) =>
  whole.routine.startDate ?? earliestDate(whole, today) ?? today;

/** The routine and its steps with all their dates moved together, so that it starts on `date`. */
export function startingOn(whole, date, sharedOn) {
  const start = startOf(whole, date);
  const { routine, steps } = underWay(whole, start, sharedOn);
  return {
    routine: { ...shifted(routine, 'defaultSchedule', start, date), startDate: date },
    steps: steps.map((step) => shifted(step, 'scheduleOverride', start, date)),
  };
}
