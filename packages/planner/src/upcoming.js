import { isLive, RANGES } from '@selfcare/records';
import { canFitCycle, cycleReader, fitsCycle, hasNoForecast } from './cycle.js';
import { addDays, daysBetween, LAST_DATE, toDate, toDayNumber } from './dates.js';
import { findListings } from './listings.js';
import { boundsOf, effectiveSchedule, isPausedOn } from './schedule.js';

// An every-few-days pattern and any cycle repeat together within this many days.
const LONGEST_GAP_DAYS = RANGES.intervalDays.maximum * RANGES.cycleLength.maximum;
const FIRST_LOOK_DAYS = 32;

/** The day after which nothing that has not been due for the longest gap ever will be. */
function horizonOf({ routines, steps, moves = [] }, from) {
  const dates = [
    ...[...routines, ...steps].flatMap((record) => [
      record.startDate,
      record.pause?.to,
      (record.scheduleOverride ?? record.defaultSchedule)?.anchorDate,
    ]),
    ...moves.map(({ to }) => to),
  ];
  const latest = dates.reduce((found, date) => (date > found ? date : found), from);
  return Math.min(toDayNumber(latest) + LONGEST_GAP_DAYS, toDayNumber(LAST_DATE));
}

/**
 * Up to `count` dates, from `from` on, that list a step. `input` is that of planDays, and `stepId`
 * names the one step to look for.
 */
export function nextPlannedDates(input, from, { count = 1, stepId } = {}) {
  const positionOn = cycleReader(input);
  const found = new Set();
  const list = (_, entry, days) => {
    if (!stepId || entry.stepId === stepId) days.forEach((day) => found.add(day));
  };
  let first = toDayNumber(from);
  let horizon;
  // Most steps are found in the first few weeks, so each look is longer than the one before.
  for (let length = FIRST_LOOK_DAYS; found.size < count; length *= 4) {
    horizon ??= horizonOf(input, from);
    if (first > horizon) break;
    const last = Math.min(first + length - 1, horizon);
    findListings(input, { from: toDate(first), to: toDate(last) }, positionOn, list);
    first = last + 1;
  }
  return [...found]
    .sort((a, b) => a - b)
    .slice(0, count)
    .map(toDate);
}

/** The first date from `from` on with any step of a routine that is switched on, or null. */
export const nextPlannedDate = (input, from) => nextPlannedDates(input, from)[0] ?? null;

/**
 * Up to `count` dates from `today` on that would list a `step` of a `routine` that may be unsaved or
 * off. None means never again. Without `step`, those of a step that inherits everything. Its other
 * `steps`, and the rest of planDays's input, count too if they are given.
 */
export function nextDates({ routine, step = {}, steps = [], ...input }, today, count) {
  const { id: routineId = 'routine' } = routine;
  const { id: stepId = 'step' } = step;
  const all = [...steps.filter(({ id }) => id !== stepId), { ...step, id: stepId }];
  return nextPlannedDates(
    {
      ...input,
      routines: [{ ...routine, id: routineId, isActive: true }],
      steps: all.map((each, position) => ({ ...each, routineId, position })),
      today,
    },
    today,
    { count, stepId },
  );
}

/**
 * For several days on and then days off: the next due `date`, which `day` of the days on it is, and
 * the `daysOff` that follow, unless the step ends first. Null for other schedules.
 */
export function nextRun({ routine, step = {} }, from) {
  const { kind, anchorDate, intervalDays, daysOn } = effectiveSchedule(routine, step);
  const [date] = kind === 'everyNDays' && daysOn > 1 ? nextDates({ routine, step }, from, 1) : [];
  if (!date) return null;
  const day = (daysBetween(anchorDate, date) % intervalDays) + 1;
  const daysOff = { from: addDays(date, daysOn - day + 1), to: addDays(date, intervalDays - day) };
  const resumes = boundsOf(routine, step).last > toDayNumber(daysOff.to);
  return { date, day, daysOn, daysOff: resumes ? daysOff : null };
}

/** Whether a step that would be due but for the cycle may be, once the cycle goes on. */
const awaitsCycle = (settings, routine, step) =>
  hasNoForecast(settings) && canFitCycle(settings, [routine, step]);

/** Why a step has no next date: `ended`, `phases`, `awaitsCycle`, `dates`; null if it has one. */
export function whyNeverDue({ routine: own, step = {}, cycleSettings }, from) {
  const routine = { ...own, pause: null };
  if (nextDates({ routine, step, cycleSettings }, from, 1).length > 0) return null;
  if (nextDates({ routine, step }, from, 1).length > 0) {
    return awaitsCycle(cycleSettings, routine, step) ? 'awaitsCycle' : 'phases';
  }
  const { first, last } = boundsOf(routine, step);
  return first <= last && last < toDayNumber(from) ? 'ended' : 'dates';
}

/**
 * Why a routine has nothing on `today`, as `{ reason, date, phase }`, or null if it has. The reason
 * is `ended`, `empty`, `paused`, `awaitsCycle`, `asNeeded`, `never`, `notStarted`, `phase` or `schedule`.
 */
export function whyNotToday({ routine, steps, ...input }, today) {
  const live = steps.filter(isLive);
  const routines = [{ ...routine, isActive: true }];
  const date = nextPlannedDate({ ...input, routines, steps, today }, today);
  const lastDay = Math.max(
    ...(live.length > 0 ? live : [{}]).map((step) => boundsOf(routine, step).last),
  );
  if (!date && lastDay < toDayNumber(today)) return { reason: 'ended', date: toDate(lastDay) };
  if (live.length === 0) return { reason: 'empty' };
  if (isPausedOn(routine, today)) return { reason: 'paused', date: routine.pause.to };
  if (date === today) return null;
  if (!date) {
    const whyNever = (step) => whyNeverDue({ ...input, routine, step }, today);
    if (live.some((step) => whyNever(step) === 'awaitsCycle')) return { reason: 'awaitsCycle' };
    const isAsNeeded = (step) => effectiveSchedule(routine, step).kind === 'asNeeded';
    return { reason: live.some(isAsNeeded) ? 'asNeeded' : 'never' };
  }
  if (routine.startDate > today) return { reason: 'notStarted', date: routine.startDate };
  const positionOn = cycleReader(input);
  const phase = positionOn(toDayNumber(date))?.phase;
  const isOutOfPhase = !routine.cycleDays && !fitsCycle(routine, positionOn(toDayNumber(today)));
  return phase && isOutOfPhase ? { reason: 'phase', date, phase } : { reason: 'schedule', date };
}
