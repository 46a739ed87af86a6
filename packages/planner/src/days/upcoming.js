import { isLive, RANGES } from '@selfcare/records';
import { canFitCycle, cycleReader, fitsCycle, hasNoForecast } from '../cycle.js';
import { addDays, daysBetween, LAST_DATE, toDate, toDayNumber } from '../dates.js';
import { KINDS } from '../kinds/index.js';
import { findListings } from './listings.js';
import { identityOf } from '../editing/ramps.js';
import { isPattern, roundLength } from '../editing/rounds.js';
import { boundsOf, effectiveSchedule, isPausedOn, timesBetween } from '../schedule.js';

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
 * Up to `count` dates, from `from` on, that list a step. `input` is that of planDays, and `stepIds`
 * names the only steps to look for.
 */
export function nextPlannedDates(input, from, { count = 1, stepIds } = {}) {
  const positionOn = cycleReader(input);
  const found = new Set();
  const list = (_, entry, days) => {
    if (!stepIds || stepIds.includes(entry.stepId)) days.forEach((day) => found.add(day));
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
    { count, stepIds: [stepId] },
  );
}

/**
 * For several days on and then days off: the next due `date`, which `day` of the days on it is, and
 * the `daysOff` that follow, unless the step ends first. Null for other schedules.
 */
export function nextRun({ routine, step = {} }, from) {
  const schedule = effectiveSchedule(routine, step);
  const { anchorDate, daysOn, weekdays } = schedule;
  const intervalDays = isPattern(schedule) && daysOn > 1 && !weekdays && roundLength(schedule);
  const [date] = daysOn < intervalDays ? nextDates({ routine, step }, from, 1) : [];
  if (!date) return null;
  const day = (daysBetween(anchorDate, date) % intervalDays) + 1;
  const daysOff = { from: addDays(date, daysOn - day + 1), to: addDays(date, intervalDays - day) };
  const resumes = boundsOf(routine, step).last > toDayNumber(daysOff.to);
  return { date, day, daysOn, daysOff: resumes ? daysOff : null };
}

/** Whether a step that would be due but for the cycle may be, once the cycle goes on. */
const awaitsCycle = (settings, routine, step) =>
  hasNoForecast(settings) && canFitCycle(settings, [routine, step]);

/** Why a step that goes by the times that its routine is done can never count any, if so. */
function whyNoTimes(routine, steps) {
  if (routine.defaultSchedule.kind === 'asNeeded') return 'routineAsNeeded';
  return steps.length === 0 && 'nothingToCount';
}

/** Why a step's schedule and its dates leave it no day from `from` on. */
function whyNoDay({ routine, step, steps }, from) {
  if (step.endDate < routine.startDate) return 'endsBeforeRoutine';
  if (step.startDate > routine.endDate) return 'startsAfterRoutine';
  if (boundsOf(routine, step).last < toDayNumber(from)) return 'ended';
  const schedule = effectiveSchedule(routine, step);
  if (timesBetween(schedule)) return whyNoTimes(routine, steps) || 'dates';
  return nextDates({ routine: { defaultSchedule: schedule } }, from, 1).length > 0
    ? 'dates'
    : 'weekdays';
}

/**
 * Why a step has no next date, among its routine's `steps`; null if it has one, or is as needed. The
 * reason is one of those above, `phases`, `awaitsCycle`, or `replaced` if another step always takes
 * its place.
 */
export function whyNeverDue({ routine: own, step = {}, steps: all = [], cycleSettings }, from) {
  const routine = { ...own, pause: null };
  const schedule = effectiveSchedule(routine, step);
  if (schedule.kind === 'asNeeded' || !KINDS[schedule.kind]) return null;
  const others = all.filter(({ id }) => id !== step.id);
  // Only the steps that bear on this one are planned, since an editor asks about each of them.
  const steps = timesBetween(schedule) ? others.filter((each) => !each.scheduleOverride) : [];
  const mayBeReplaced = all.some(
    (each) =>
      identityOf(each) === identityOf(step) &&
      others.some(({ insteadOf }) => insteadOf === each.id),
  );
  const isDue = (input) => nextDates({ routine, step, steps, ...input }, from, 1).length > 0;
  if (isDue({ cycleSettings, steps: mayBeReplaced ? others : steps })) return null;
  if (isDue({ cycleSettings })) return 'replaced';
  if (isDue()) return awaitsCycle(cycleSettings, routine, step) ? 'awaitsCycle' : 'phases';
  return whyNoDay({ routine, step, steps }, from);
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
