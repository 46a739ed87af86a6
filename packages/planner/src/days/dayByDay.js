// Plans a routine one day at a time, for when the calendar alone does not tell: a step has been
// moved, takes another's place, or depends on what has been done.
import { calendarDays, isPaused, mayBeDue } from './calendarDays.js';
import { toDate, toDayNumber } from '../dates.js';
import { replacersOf } from './insteadOf.js';
import { KINDS } from '../kinds/index.js';
import { createProgress } from './progress.js';
import { effectiveSchedule, LONGEST_INTERVAL_DAYS, timesBetween } from '../schedule.js';
import { stretchesIn } from './stretches.js';

const NONE = [];

const stays = (schedule) => schedule?.staysUntilDone && !timesBetween(schedule);

/** The day from which a schedule that counts from the last time is due. */
function dueFrom(schedule, lastTime) {
  const anchor = toDayNumber(schedule.anchorDate);
  return lastTime < anchor ? anchor : KINDS[schedule.kind]?.later(schedule, lastTime, 1);
}

/** The earlier days on which a step that stays until done may have been left open. */
function daysLeftOpen(stretches, { today, positionOn }, progress) {
  const { routine, rows } = stretches.find(({ first, last }) => first <= today && last >= today);
  const staying = rows.filter(({ entry }) => stays(effectiveSchedule(routine, entry.step)));
  return staying.flatMap(({ entry: { stepId } }) => {
    const { checks, arrivals } = progress.steps.get(stepId);
    const due = stretches.flatMap(({ routine: then, rows: rowsThen, first, last }) => {
      const { isOn, entry } = rowsThen.find((row) => row.entry.stepId === stepId);
      const before = { first, last: Math.min(last, today - 1) };
      return isOn ? calendarDays(then, entry.step, before, positionOn) : NONE;
    });
    const lastCheck = Math.max(...[...checks].filter((day) => day < today));
    return [Math.max(...due), ...Object.keys(arrivals).map(Number)].filter(
      (day) => day > lastCheck,
    );
  });
}

/** Makes `(day)`, which says of each row whether it `isDue` and `isWaiting` from an earlier day. */
function dueReader(stretch, { today, positionOn }, progress) {
  const { routine, rows } = stretch;
  const calendarOf = (step) => new Set(calendarDays(routine, step, stretch, positionOn));
  const calendars = rows.map(({ isOn, entry }) => isOn && calendarOf(entry.step));
  const routineCalendar = calendarOf({});

  /** By a step's own schedule or, for `{}`, the routine's. */
  function standing(step, calendar, own, day) {
    const schedule = effectiveSchedule(routine, step);
    if (calendar.has(day)) return { isDue: true };
    let since = day === today && stays(schedule) ? own?.openSince : undefined;
    // After two years, an open step stops waiting.
    if (since < today - LONGEST_INTERVAL_DAYS) since = undefined;
    if (schedule?.fromLastDone && day >= today && !(own?.putOffTo > day)) {
      since = dueFrom(schedule, (step.scheduleOverride ? own : progress).lastTime);
    }
    const isDue = since <= day && mayBeDue(routine, step, day, positionOn);
    return { isDue, isWaiting: isDue && since < day && day === today };
  }

  return (day) => {
    const ownOf = ({ stepId }) => progress.steps.get(stepId);
    const standings = rows.map(({ isOn, entry }, i) =>
      isOn ? standing(entry.step, calendars[i], ownOf(entry), day) : { isDue: false },
    );
    const isRoutineDay = () =>
      standing({}, routineCalendar, null, day).isDue ||
      rows.some(({ entry }, i) => !entry.step.scheduleOverride && standings[i].isWaiting);
    return rows.map(({ isOn, entry }, i) => {
      const times = isOn && timesBetween(entry.step.scheduleOverride);
      if (!times) return standings[i];
      const hasComeRound = ownOf(entry).timesWithout >= times && !(ownOf(entry).putOffTo > day);
      return {
        isDue: hasComeRound && isRoutineDay() && mayBeDue(routine, entry.step, day, positionOn),
      };
    });
  };
}

/** A move takes one step off its day: the one that was due there, or one that was moved there. */
function withMoves({ isDue, isWaiting }, own, day, isPossible) {
  const arrivals = (isPossible && own.arrivals[day]) || NONE;
  const left = isPossible ? own.departures.get(day) : undefined;
  const isWanted = Number(isDue) + arrivals.length > Number(Boolean(left));
  return { isDue, isWaiting, arrivals, left, isWanted };
}

function walk(stretch, context, progress, note) {
  const { routine, rows, first, last } = stretch;
  const readDue = dueReader(stretch, context, progress);
  const replacers = replacersOf(rows.map(({ entry }) => entry.step));
  const owns = rows.map(({ entry }) => progress.steps.get(entry.stepId));

  for (let day = first; day <= last; day += 1) {
    const isRunning = !isPaused(routine, day);
    const states = readDue(day).map((due, i) =>
      withMoves(due, owns[i], day, isRunning && rows[i].isOn),
    );
    const isChecked = (i) => owns[i].checks.has(day) && day <= context.lastDayWithChecks(routine);
    const isListed = (i) => isChecked(i) || (states[i].isWanted && !replacers[i].some(isListed));

    const listed = new Set();
    states.forEach((state, i) => {
      if (isListed(i)) listed.add(rows[i].entry.stepId);
      if (listed.has(rows[i].entry.stepId)) note(rows[i], day, state);
      else if (state.left) note(rows[i], day, { hasLeft: true, ...state });
      // A step that was done after its due day, and before the day it was moved to, is not open.
      const arrives = owns[i].arrivals[day]?.some(({ from }) => from > owns[i].lastTime);
      if (!state.isDue && !(arrives && rows[i].isOn)) return;
      // One that was moved into a pause waits for the pause to end.
      owns[i].openSince = listed.has(rows[i].entry.stepId) || !isRunning ? day : -Infinity;
    });
    progress.endDay(day, day >= context.today ? listed : undefined);
  }
}

function remarksOn({ isDue, isWaiting, arrivals, left, hasLeft }) {
  if (hasLeft) return { left: left.record };
  return {
    ...(isWaiting && { isWaiting }),
    ...(arrivals.length > 0 && {
      arrivals: arrivals.map(({ record }) => record),
      isAlsoDue: isDue,
    }),
  };
}

/** With no `today`, a routine is taken to have been done as planned from its very first day. */
function firstDayOf(routine, steps, range) {
  const schedules = [routine.defaultSchedule, ...steps.map((step) => step.scheduleOverride)];
  const dates = [routine.startDate, ...schedules.map((schedule) => schedule?.anchorDate)];
  const days = dates.filter(Boolean).map(toDayNumber);
  return days.length > 0 ? Math.min(...days) : range.first;
}

/**
 * By step id, the days of `range` that list it, as `{ day, remarks }`. `looksBack` says whether any
 * of the routine's schedules depends on what has been done.
 */
export function planDayByDay(input, routine, range, { looksBack, happenings, ...shared }) {
  const steps = input.steps.filter(({ routineId }) => routineId === routine.id);
  const today = input.today ? toDayNumber(input.today) : firstDayOf(routine, steps, range);
  const context = { ...shared, today };
  const progress = createProgress(steps, happenings);
  const stretchesFrom = (first) =>
    stretchesIn(
      { routines: [routine], steps, edits: input.edits },
      { from: toDate(first), to: toDate(range.last) },
    );

  let { first } = range;
  if (looksBack && range.last >= today) {
    const earliest = today - LONGEST_INTERVAL_DAYS;
    const open = daysLeftOpen(stretchesFrom(earliest), context, progress);
    first = Math.min(first, today, ...open.filter((day) => day >= earliest));
  }
  progress.catchUpTo(first);

  const listings = new Map(steps.map(({ id }) => [id, []]));
  function note({ entry }, day, state) {
    if (day >= range.first) listings.get(entry.stepId).push({ day, remarks: remarksOn(state) });
  }
  for (const stretch of stretchesFrom(first)) walk(stretch, context, progress, note);
  return listings;
}
