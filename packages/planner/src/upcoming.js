import { isLive, RANGES } from '@selfcare/records';
import { fitsPhase, positionFinder } from './cycle.js';
import { addDays, daysBetween, LAST_DATE, toDate, toDayNumber } from './dates.js';
import { boundsOf, effectiveSchedule, fitsPattern, stepPattern } from './schedule.js';
import { stretchesIn } from './stretches.js';

// Any schedule and any cycle repeat together within this many days.
const LONGEST_PATTERN = RANGES.intervalDays.maximum * RANGES.cycleLength.maximum;

function phaseFinder(cycleSettings) {
  const positionOn = positionFinder(cycleSettings?.enabled ? cycleSettings : null);
  return (day) => positionOn(day)?.phase;
}

function upcomingDays(routine, pattern, phaseOn, fromDay, count) {
  const start = Math.max(fromDay, pattern.first);
  const found = [];
  for (let day = start; day <= pattern.last && found.length < count; day += 1) {
    if (day > (found.at(-1) ?? start) + LONGEST_PATTERN) break;
    if (fitsPattern(pattern, day) && fitsPhase(routine, phaseOn(day))) found.push(day);
  }
  return found;
}

/**
 * Up to `count` dates, from `from` on, on which a step is due while its routine is switched on.
 * None means never again. Without `step`, those of a step that inherits everything.
 */
export const nextDates = ({ routine, step = {}, cycleSettings }, from, count) =>
  upcomingDays(
    routine,
    stepPattern(routine, step),
    phaseFinder(cycleSettings),
    toDayNumber(from),
    count,
  ).map(toDate);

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

/** Why a step has no next date: `ended`, `phases`, `dates`; null if it has one. */
export function whyNeverDue({ routine, step = {}, cycleSettings }, from) {
  if (nextDates({ routine, step, cycleSettings }, from, 1).length > 0) return null;
  if (nextDates({ routine, step }, from, 1).length > 0) return 'phases';
  const { first, last } = boundsOf(routine, step);
  return first <= last && last < toDayNumber(from) ? 'ended' : 'dates';
}

/** The first date from `from` on with any step of a routine that is switched on, or null. */
export function nextPlannedDate(input, from) {
  const phaseOn = phaseFinder(input.cycleSettings);
  let earliest = Infinity;
  for (const { routine, rows, first, last } of stretchesIn(input, { from, to: LAST_DATE })) {
    for (const { pattern } of rows.filter((row) => row.pattern)) {
      const inStretch = { ...pattern, last: Math.min(pattern.last, last) };
      earliest = Math.min(earliest, ...upcomingDays(routine, inStretch, phaseOn, first, 1));
    }
  }
  return earliest === Infinity ? null : toDate(earliest);
}

/**
 * Why a routine has nothing on `today`, as `{ reason, date, phase }`, or null if it has. The
 * reason is `ended`, `notStarted`, `empty`, `never`, `phase` or `schedule`.
 */
export function whyNotToday({ routine, steps, cycleSettings }, today) {
  const live = steps.filter(isLive);
  const lastDay = Math.max(
    ...(live.length > 0 ? live : [{}]).map((step) => boundsOf(routine, step).last),
  );
  if (lastDay < toDayNumber(today)) return { reason: 'ended', date: toDate(lastDay) };
  if (live.length === 0) return { reason: 'empty' };
  const routines = [{ ...routine, isActive: true }];
  const date = nextPlannedDate({ routines, steps, cycleSettings }, today);
  if (date === today) return null;
  if (!date) return { reason: 'never' };
  if (routine.startDate > today) return { reason: 'notStarted', date: routine.startDate };
  const phaseOn = phaseFinder(cycleSettings);
  return fitsPhase(routine, phaseOn(toDayNumber(today)))
    ? { reason: 'schedule', date }
    : { reason: 'phase', date, phase: phaseOn(toDayNumber(date)) };
}
