import { addDays, daysBetween } from './dates.js';
import { isInTurn, readTurn, turnLength } from './turns.js';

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

/** A turn that was added months after the start would keep the next person waiting as long. */
function withTurnUnderWay(steps, start, sharedOn) {
  const turn = readTurn(steps);
  if (!turn || !(turn.startDate <= sharedOn)) return steps;
  const rounds = Math.max(0, Math.floor(daysBetween(start, turn.startDate) / turnLength(turn)));
  const earlier = (schedule) => ({
    ...schedule,
    anchorDate: addDays(schedule.anchorDate, -rounds * turnLength(turn)),
  });
  return steps.map((step) =>
    isInTurn(step) ? { ...step, scheduleOverride: earlier(step.scheduleOverride) } : step,
  );
}

/**
 * The routine and its steps with all their dates moved together, so that it starts on `date`.
 * A turn that was running on `sharedOn` begins in the first round, on the same days as before.
 */
export function startingOn({ routine, steps }, date, sharedOn) {
  const start = routine.startDate ?? earliestDate({ routine, steps }, date) ?? date;
  const days = daysBetween(start, date);
  return {
    routine: { ...shifted(routine, 'defaultSchedule', days), startDate: date },
    steps: withTurnUnderWay(steps, start, sharedOn).map((step) =>
      shifted(step, 'scheduleOverride', days),
    ),
  };
}
