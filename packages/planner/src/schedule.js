import { mod, toDayNumber, weekdayOfDayNumber } from './dates.js';

const MONDAY = 1;

/** The weekdays (0 is Sunday) of a `weekdays` or `timesPerWeek` schedule. */
export function weekdaysOf({ kind, weekdays, timesPerWeek }) {
  if (kind === 'weekdays') return weekdays;
  return Array.from(
    { length: timesPerWeek },
    (_, i) => MONDAY + Math.floor((7 * i) / timesPerWeek),
  );
}

const always = () => true;

/** The due-date rules, as a test of day numbers. */
export function dueTest(schedule) {
  switch (schedule.kind) {
    case 'daily':
      return always;
    case 'weekdays':
    case 'timesPerWeek': {
      const mask = weekdaysOf(schedule).reduce((bits, weekday) => bits | (1 << weekday), 0);
      return (day) => (mask & (1 << weekdayOfDayNumber(day))) !== 0;
    }
    case 'everyNDays': {
      const anchor = toDayNumber(schedule.anchorDate);
      const daysOn = schedule.daysOn ?? 1;
      return (day) => day >= anchor && mod(day - anchor, schedule.intervalDays) < daysOn;
    }
    default:
      throw new RangeError(`Unknown kind of schedule: ${schedule.kind}`);
  }
}

export const isDue = (schedule, date) => dueTest(schedule)(toDayNumber(date));

export const effectiveSchedule = (routine, step) =>
  step.scheduleOverride ?? routine.defaultSchedule;

export const effectiveSlot = (routine, step) => step.timeSlotOverride ?? routine.timeSlot;

/** The first and last day number within both the routine's dates and the step's. */
export function boundsOf(routine, step) {
  const start = ({ startDate }) => (startDate ? toDayNumber(startDate) : -Infinity);
  const end = ({ endDate }) => (endDate ? toDayNumber(endDate) : Infinity);
  return { first: Math.max(start(routine), start(step)), last: Math.min(end(routine), end(step)) };
}

/** Whether a step's schedule and dates put it on a day number. */
export function stepTest(routine, step) {
  const { first, last } = boundsOf(routine, step);
  const isDueOn = dueTest(effectiveSchedule(routine, step));
  return (day) => day >= first && day <= last && isDueOn(day);
}
