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

function earliestDate({ routine, steps }) {
  const schedules = [routine.defaultSchedule, ...steps.map((step) => step.scheduleOverride)];
  return [
    ...schedules.filter((each) => each?.kind === 'everyNDays').map((each) => each.anchorDate),
    ...[routine, ...steps].flatMap(({ startDate, endDate }) => startDate ?? endDate ?? []),
  ].sort()[0];
}

/** The routine and its steps with all their dates moved together, so that it starts on `date`. */
export function startingOn({ routine, steps }, date) {
  const days = daysBetween(routine.startDate ?? earliestDate({ routine, steps }) ?? date, date);
  return {
    routine: { ...shifted(routine, 'defaultSchedule', days), startDate: date },
    steps: steps.map((step) => shifted(step, 'scheduleOverride', days)),
  };
}
