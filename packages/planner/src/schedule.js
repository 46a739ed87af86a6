import { toDayNumber } from './dates.js';
import { KINDS } from './kinds/index.js';

// A kind from a later release is never due here.
const NEVER = { every: 1, bases: [] };

/** A schedule's pattern (see kinds/index.js), kept within the day numbers `from` to `last`. */
function patternOf(schedule, from, last) {
  const { every, bases, first = from } = KINDS[schedule?.kind]?.pattern(schedule) ?? NEVER;
  return { every, bases, first: Math.max(first, from), last };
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

/** The pattern of a step's schedule within its dates. */
export function stepPattern(routine, step) {
  const { first, last } = boundsOf(routine, step);
  return patternOf(effectiveSchedule(routine, step), first, last);
}
