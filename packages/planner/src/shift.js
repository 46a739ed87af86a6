import { addDays, daysBetween } from './dates.js';
import { withPatternsMoved } from './rounds.js';
import { isInTurn } from './turns.js';

function shifted(record, scheduleField, days) {
  const moved = { ...record };
  for (const field of ['startDate', 'endDate']) {
    if (record[field]) moved[field] = addDays(record[field], days);
  }
  const schedule = record[scheduleField];
  if (schedule?.anchorDate) {
    moved[scheduleField] = { ...schedule, anchorDate: addDays(schedule.anchorDate, days) };
  }
  return moved;
}

function earliestDate({ routine, steps }, today) {
  // An end alone says nothing of a beginning: what has not ended yet is running today.
  const beginning = ({ startDate, endDate }) =>
    startDate ?? (endDate && [endDate, today].sort()[0]);
  const schedules = [routine.defaultSchedule, ...steps.map((step) => step.scheduleOverride)];
  return [
    ...schedules.filter((each) => each?.kind === 'everyNDays').map((each) => each.anchorDate),
    ...[routine, ...steps].map(beginning).filter(Boolean),
  ].sort()[0];
}

/**
 * A turn that was added in June to a routine from January would keep a copy waiting five months. So
 * a pattern that was running on `sharedOn` goes back to the first round. In a course, which has an
 * end or dated steps, a late pattern may be a stage of it, so there only a turn goes back.
 */
function underWay(whole, start, sharedOn) {
  const { routine, steps } = whole;
  const isCourse = routine.endDate || steps.some((step) => step.startDate || step.endDate);
  return withPatternsMoved(whole, ({ intervalDays }, began, record) => {
    if (!(began <= sharedOn) || (isCourse && !isInTurn(record))) return 0;
    return -intervalDays * Math.max(0, Math.floor(daysBetween(start, began) / intervalDays));
  });
}

/** A routine's start date or, without one, its earliest date, or `today`. */
export const startOf = (whole, today) =>
  whole.routine.startDate ?? earliestDate(whole, today) ?? today;

/** The routine and its steps with all their dates moved together, so that it starts on `date`. */
export function startingOn(whole, date, sharedOn) {
  const start = startOf(whole, date);
  const days = daysBetween(start, date);
  const { routine, steps } = underWay(whole, start, sharedOn);
  return {
    routine: { ...shifted(routine, 'defaultSchedule', days), startDate: date },
    steps: steps.map((step) => shifted(step, 'scheduleOverride', days)),
  };
}
