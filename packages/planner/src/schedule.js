import { A_SUNDAY, toDayNumber } from './dates.js';

const MONDAY = 1;

/** For each count of days a week, the weekdays that spread them evenly from Monday. */
const SPREADS = Array.from({ length: 7 }, (_, count) =>
  Array.from({ length: count }, (__, i) => MONDAY + Math.floor((7 * i) / count)),
);

/** The weekdays (0 is Sunday) of a `weekdays` or `timesPerWeek` schedule. */
export const weekdaysOf = ({ kind, weekdays, timesPerWeek }) =>
  kind === 'weekdays' ? weekdays : SPREADS[timesPerWeek];

/**
 * The due-date rules. Every kind comes down to one pattern of day numbers: due on each of `bases`,
 * and whole multiples of `every` days before and after it, from `first` to `last`.
 */
function patternOf(schedule, first, last, runsBeforeAnchor) {
  switch (schedule.kind) {
    case 'daily':
      return { every: 1, bases: [0], first, last };
    case 'weekdays':
    case 'timesPerWeek':
      return { every: 7, bases: weekdaysOf(schedule).map((day) => A_SUNDAY + day), first, last };
    case 'everyNDays': {
      const anchor = toDayNumber(schedule.anchorDate);
      const bases = [anchor];
      while (bases.length < schedule.daysOn) bases.push(anchor + bases.length);
      const from = runsBeforeAnchor ? first : Math.max(first, anchor);
      return { every: schedule.intervalDays, bases, first: from, last };
    }
    default:
      throw new RangeError(`Unknown kind of schedule: ${schedule.kind}`);
  }
}

export const fitsPattern = ({ every, bases, first, last }, day) =>
  day >= first && day <= last && bases.some((base) => (day - base) % every === 0);

export const isDue = (schedule, date) =>
  fitsPattern(patternOf(schedule, -Infinity, Infinity), toDayNumber(date));

export const effectiveSchedule = (routine, step) =>
  step.scheduleOverride ?? routine.defaultSchedule;

export const effectiveSlot = (routine, step) => step.timeSlotOverride ?? routine.timeSlot;

const startOf = ({ startDate }) => (startDate ? toDayNumber(startDate) : -Infinity);
const endOf = ({ endDate }) => (endDate ? toDayNumber(endDate) : Infinity);

/** The first and last day number within both the routine's dates and the step's. */
export const boundsOf = (routine, step) => ({
  first: Math.max(startOf(routine), startOf(step)),
  last: Math.min(endOf(routine), endOf(step)),
});

/** A pattern that began on a former start also fills the days that an earlier start added. */
function beganOn(formerStart, { anchorDate, intervalDays }, { takesTurns }) {
  const offset = toDayNumber(anchorDate) - toDayNumber(formerStart);
  return takesTurns ? offset >= 0 && offset < intervalDays : offset === 0;
}

/** The pattern of a step's schedule within its dates. */
export function stepPattern(routine, step) {
  const { first, last } = boundsOf(routine, step);
  const schedule = effectiveSchedule(routine, step);
  const formerStart = step.formerStart ?? routine.formerStart;
  return patternOf(schedule, first, last, formerStart && beganOn(formerStart, schedule, step));
}
