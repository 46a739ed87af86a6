import { fields, TIME_SLOTS } from '@selfcare/records';
import { isTiedToCycle } from './cycle.js';
import { toDayNumber } from './dates.js';
import { KINDS } from './kinds/index.js';

/** The longest interval of any schedule: 24 months. */
export const LONGEST_INTERVAL_DAYS = 731;

/** The fields that any schedule may have, whatever its kind. */
export const SCHEDULE_OPTIONS = {
  anchorDate: fields.date('First day'),
  staysUntilDone: fields.flag('Stays until done'),
  fromLastDone: fields.flag('Count from when I last did it'),
};

/** Whether a schedule is one plain interval, which can be counted from the last time. */
export const canCountFromLastDone = ({ kind, daysOn, weekdays, week }) =>
  Boolean(KINDS[kind]?.later) && !(daysOn > 1 || weekdays || week);

/** What is wrong with a schedule whose fields are each valid. */
export const scheduleProblems = (schedule, owner) => [
  ...(KINDS[schedule.kind]?.problems?.(schedule, owner) ?? []),
  ...fields.unless(
    !schedule.fromLastDone || !KINDS[schedule.kind] || canCountFromLastDone(schedule),
    'fromLastDone',
    'Only a plain interval, such as every 4 days, can count from the last time.',
  ),
];

/** A schedule's due days by the calendar alone. A kind from a later release has none. */
export const dueDays = (schedule, first, last) =>
  (first <= last && KINDS[schedule?.kind]?.dueDays(schedule, first, last)) || [];

export function isDue(schedule, date) {
  const day = toDayNumber(date);
  return dueDays(schedule, day, day).length > 0;
}

/** For a step that is due every few times: how often its routine is done without it. */
export const timesBetween = (schedule) => KINDS[schedule?.kind]?.timesBetween?.(schedule);

/** Whether a schedule's due days depend on what has been done. */
export const dependsOnChecks = (schedule) =>
  Boolean(schedule?.staysUntilDone || schedule?.fromLastDone || timesBetween(schedule));

/** How many of each step's last checks these schedules go by. 0 if none of them does. */
export const checksNeededFor = (schedules) =>
  Math.max(0, ...schedules.filter(dependsOnChecks).map((each) => timesBetween(each) ?? 1));

export const effectiveSchedule = (routine, step) =>
  step.scheduleOverride ?? routine.defaultSchedule;

export const effectiveSlot = (routine, step) => step.timeSlotOverride ?? routine.timeSlot;

/** The part of the day that a time (HH:mm) lies in. */
export function slotAt(time, nightEnds) {
  if (time < nightEnds || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** The times of day at which a routine has steps or, with no steps, its own. */
export const slotsOf = (routine, steps) =>
  TIME_SLOTS.filter((slot) =>
    (steps.length > 0 ? steps : [{}]).some((step) => effectiveSlot(routine, step) === slot),
  );

/** Whether a step is the same on every day that it runs. */
export function isDaily(routine, step) {
  const { kind, weekdays } = effectiveSchedule(routine, step) ?? {};
  const isEveryDay = kind === 'daily' || (kind === 'weekdays' && weekdays.length === 7);
  return isEveryDay && !isTiedToCycle(routine) && !isTiedToCycle(step);
}

const startOf = ({ startDate }) => (startDate ? toDayNumber(startDate) : -Infinity);
const endOf = ({ endDate }) => (endDate ? toDayNumber(endDate) : Infinity);

/** The first and last day number within both the routine's dates and the step's. */
export const boundsOf = (routine, step) => ({
  first: Math.max(startOf(routine), startOf(step)),
  last: Math.min(endOf(routine), endOf(step)),
});

export const isPausedOn = ({ pause }, date) =>
  Boolean(pause) && pause.from <= date && !(pause.to < date);
