// A round is one repeat of a pattern: one pack of a 21/7 pill, or each step of a turn once.
import { addDays, daysBetween } from './dates.js';
import { isInTurn, readTurn } from './turns.js';

/**
 * Where a pattern must start, once its round is `newLength` days long, for today to keep its place:
 * day 10 stays day 10. If the new round has no such day, the next round starts today.
 */
export function startKeepingPlace({ start, length }, newLength, today) {
  if (start >= today) return start;
  const daysIn = daysBetween(start, today) % length;
  return daysIn < newLength ? addDays(today, -daysIn) : today;
}

/** The day on which a step's pattern begins. All the steps of a turn begin with its first. */
export const patternStartOf = (step, steps) =>
  isInTurn(step) ? readTurn(steps).startDate : step.scheduleOverride.anchorDate;

/**
 * The routine and its steps with each every-few-days schedule moved by
 * `daysFor(schedule, start, record)` days, where `start` is the day on which its pattern begins.
 */
export function withPatternsMoved({ routine, steps }, daysFor) {
  function moved(record, field, startOf) {
    const schedule = record[field];
    if (schedule?.kind !== 'everyNDays') return record;
    const days = daysFor(schedule, startOf(), record);
    return { ...record, [field]: { ...schedule, anchorDate: addDays(schedule.anchorDate, days) } };
  }
  return {
    routine: moved(routine, 'defaultSchedule', () => routine.defaultSchedule.anchorDate),
    steps: steps.map((step) => moved(step, 'scheduleOverride', () => patternStartOf(step, steps))),
  };
}
