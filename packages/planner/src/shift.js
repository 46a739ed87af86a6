import { addDays, daysBetween } from './dates.js';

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

/** The routine and its steps with all their dates moved together, so that it starts on `date`. */
export function startingOn({ routine, steps }, date) {
  const start = routine.startDate ?? earliestDate({ routine, steps }, date) ?? date;
  const days = daysBetween(start, date);
  return {
    routine: { ...shifted(routine, 'defaultSchedule', days), startDate: date },
    steps: steps.map((step) => shifted(step, 'scheduleOverride', days)),
  };
}
