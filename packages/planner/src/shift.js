import { addDays, daysBetween } from './dates.js';
import { isInTurn, readTurn } from './turns.js';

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
 * A pattern that was chosen months after the start would keep the next person waiting as long, so
 * one that was running on `sharedOn` goes back by whole rounds. In a course, with its end or its
 * dated steps, a late pattern may be a stage of it, and only a turn goes back.
 */
function underWay({ routine, steps }, start, sharedOn) {
  const isCourse = routine.endDate || steps.some((step) => step.startDate || step.endDate);
  const turn = readTurn(steps);
  function earlier(schedule, began) {
    if (schedule?.kind !== 'everyNDays' || !(began <= sharedOn)) return schedule;
    const { anchorDate, intervalDays } = schedule;
    const rounds = Math.max(0, Math.floor(daysBetween(start, began) / intervalDays));
    return { ...schedule, anchorDate: addDays(anchorDate, -rounds * intervalDays) };
  }
  const alone = (schedule) => (isCourse ? schedule : earlier(schedule, schedule?.anchorDate));
  return {
    routine: { ...routine, defaultSchedule: alone(routine.defaultSchedule) },
    steps: steps.map((step) => {
      const { scheduleOverride: own } = step;
      if (!own) return step;
      return {
        ...step,
        scheduleOverride: isInTurn(step) ? earlier(own, turn.startDate) : alone(own),
      };
    }),
  };
}

/** The routine and its steps with all their dates moved together, so that it starts on `date`. */
export function startingOn(whole, date, sharedOn) {
  const start = whole.routine.startDate ?? earliestDate(whole, date) ?? date;
  const days = daysBetween(start, date);
  const { routine, steps } = underWay(whole, start, sharedOn);
  return {
    routine: { ...shifted(routine, 'defaultSchedule', days), startDate: date },
    steps: steps.map((step) => shifted(step, 'scheduleOverride', days)),
  };
}
