// The days that a step's schedule, its dates, its routine's pause and the cycle give it.
import { fitsCycle, isTiedToCycle } from '../cycle.js';
import { toDate } from '../dates.js';
import { boundsOf, dueDays, effectiveSchedule, isPausedOn } from '../schedule.js';

export const isPaused = (routine, day) =>
  Boolean(routine.pause) && isPausedOn(routine, toDate(day));

const isUnhindered = (routine, step, day, positionOn) =>
  !isPaused(routine, day) &&
  fitsCycle(routine, positionOn(day)) &&
  fitsCycle(step, positionOn(day));

/** Whether a step could be due on a day, if its schedule said so. */
export function mayBeDue(routine, step, day, positionOn) {
  const { first, last } = boundsOf(routine, step);
  return day >= first && day <= last && isUnhindered(routine, step, day, positionOn);
}

/** A step's due days from `first` to `last`. It has none here if they depend on its last time. */
export function calendarDays(routine, step, { first, last }, positionOn) {
  const schedule = effectiveSchedule(routine, step);
  if (schedule?.fromLastDone) return [];
  const bounds = boundsOf(routine, step);
  const days = dueDays(schedule, Math.max(first, bounds.first), Math.min(last, bounds.last));
  return routine.pause || isTiedToCycle(routine) || isTiedToCycle(step)
    ? days.filter((day) => isUnhindered(routine, step, day, positionOn))
    : days;
}
