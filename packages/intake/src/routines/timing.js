// Stage 9: an entry's `when` into the ways of reading it. With more than one, the person is asked.
import { addDays, datesFrom, KINDS, scheduleProblems, slotAt } from '@selfcare/planner';
import { DEFAULT_PREFERENCES, TIME_SLOTS } from '@selfcare/records';
import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';
import { AS_NEEDED, DAILY, onAndOff, timesAWeek } from './phrases/frequency.js';
import { turnSchedule } from './turns.js';
import { within } from './when.js';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const [NOON, HALF_DAY, DAY] = [12 * 60, 12 * 60, 24 * 60];
const LONGEST_COURSE = 3660;

const onWeekdays = (weekdays) => (weekdays.length === 7 ? DAILY : { kind: 'weekdays', weekdays });

function isPossible(schedule) {
  const { fields = {} } = KINDS[schedule.kind];
  const isInRange = ([name, { minimum = -1, maximum = Infinity }]) =>
    !(schedule[name] < minimum || schedule[name] > maximum);
  const anchored = { ...schedule, anchorDate: '2000-01-01' };
  return (
    Object.entries(fields).every(isInRange) &&
    scheduleProblems(anchored, { isOfStep: true }).length === 0
  );
}

/** "Twice a week (Mon, Thu)" and "every other Sunday" are each one schedule. */
function withWeekdays(schedule, weekdays) {
  if (schedule.kind === 'everyNWeeks') return [{ ...schedule, weekdays }];
  if (schedule.kind === 'monthly') return [{ week: 1, ...schedule }];
  const agrees = schedule.kind === 'daily' || schedule.timesPerWeek === weekdays.length;
  return agrees ? [onWeekdays(weekdays)] : [onWeekdays(weekdays), schedule];
}

function schedulesSaid(when) {
  const { often, weekdays, exceptDays, days, daysOff, turn, dayOfMonth } = when;
  if (when.isAsNeeded) return [AS_NEEDED, ...(weekdays ? [onWeekdays(weekdays)] : [])];
  if (turn) return [turnSchedule(turn)];
  if (days && daysOff) return [onAndOff(days, daysOff)];
  if (exceptDays)
    return [onWeekdays((weekdays ?? WEEK).filter((day) => !exceptDays.includes(day)))];
  if (weekdays)
    return (often ?? [DAILY]).flatMap((each) => withWeekdays(each, [...weekdays].sort()));
  if (when.isOccasional) return [...(often ?? []), AS_NEEDED, timesAWeek(1)];
  if (when.isOnCondition) return [...(often ?? []), AS_NEEDED];
  if (when.isLimit) return [...(often ?? []), AS_NEEDED];
  // "Daily, 21 days on and 7 off" is one pattern.
  const patterns = often?.filter(({ daysOn }) => daysOn);
  return patterns?.length
    ? patterns
    : (often ?? [dayOfMonth ? { kind: 'monthly', intervalMonths: 1 } : DAILY]);
}

const clockAt = (minute) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** "9:30" is in the evening under that heading, or after a later time in a timetable. */
function minuteOf({ minute, isExact }, slots, lastMinute) {
  const isLate = slots
    ? !slots.includes('morning')
    : minute < 5 * 60 || (lastMinute >= NOON && minute + HALF_DAY >= lastMinute);
  return !isExact && isLate ? (minute + HALF_DAY) % DAY : minute;
}

function spreadOverDay(count) {
  if (count <= 3)
    return [[undefined], ['morning', 'evening'], TIME_SLOTS][count - 1].map((slot) => ({ slot }));
  return Array.from({ length: count }, (_, i) => ({
    slot: TIME_SLOTS[Math.round((2 * i) / (count - 1))],
  }));
}

/** Each way of reading the times of day, as a list of `{ slot?, time? }`. */
function timesSaid({ slots, times, perDay, often, isAsNeeded, isOnCondition }, clock) {
  const named = times
    ? times.map((time) => {
        clock.lastMinute = minuteOf(time, slots, clock.lastMinute);
        const said = clockAt(clock.lastMinute);
        return { slot: slotAt(said, DEFAULT_PREFERENCES.nightEnds), time: said };
      })
    : slots?.map((slot) => ({ slot }));
  if (isAsNeeded || (isOnCondition && !often)) return [named?.slice(0, 1) ?? spreadOverDay(1)];
  if (!perDay) return [named?.length ? named : spreadOverDay(1)];
  const counted = perDay.map((count) => (count === named?.length ? named : spreadOverDay(count)));
  return named && !perDay.includes(named.length) ? [named, ...counted] : counted;
}

/**
 * `{ readings, isUnsure }`, where a reading is `{ schedule, times }` and the first is the likeliest.
 * `clock` remembers the last time of day that the text named.
 */
export function readingsOf({ when, doubt }, clock) {
  const whens = [when, ...(doubt?.otherwise ? [within(when, doubt.otherwise)] : [])];
  const said = uniqWith(whens.flatMap(schedulesSaid), isEqual);
  const schedules = said.filter(isPossible);
  const timesOffered = doubt?.isOfTime ? TIME_SLOTS.map((slot) => [{ slot }]) : [];
  const times = uniqWith(
    [...whens.flatMap((each) => timesSaid(each, clock)), ...timesOffered],
    isEqual,
  );
  const isUnsure = Boolean(
    doubt ||
    (when.isUnclear && !(when.isAsNeeded && when.isLimit)) ||
    (when.dayOfMonth && !when.often) ||
    said.length > 1 ||
    schedules.length === 0 ||
    times.length > 1 ||
    (times[0].length > TIME_SLOTS.length && !when.times) ||
    (when.follows && !when.often && !when.weekdays && !when.turn) ||
    (when.isOnCondition && when.weekdays) ||
    (when.daysOff && !when.days) ||
    (when.exceptDays && when.often?.some(({ kind }) => kind !== 'daily')) ||
    when.days > LONGEST_COURSE ||
    when.dayOfMonth > 31,
  );
  const readings = (schedules.length > 0 ? schedules : [AS_NEEDED]).flatMap((schedule) =>
    times.map((each) => ({ schedule, times: each })),
  );
  return { readings, isUnsure };
}

const weekdayOf = (date) => new Date(date).getUTCDay();

function firstDayOf(schedule, { turn, weekdays, dayOfMonth }, start) {
  if (turn && schedule.intervalDays) return addDays(start, turn.first - 1);
  const isFirst = (date) => {
    if (schedule.kind === 'monthly' && dayOfMonth) return Number(date.slice(8)) === dayOfMonth;
    return weekdays.includes(weekdayOf(date));
  };
  const isPlaced =
    KINDS[schedule.kind].later && (weekdays || (dayOfMonth && schedule.kind === 'monthly'));
  return (isPlaced && datesFrom(start, 62).find(isFirst)) || start;
}

/** A step's `schedule` with its first day, and its dates if it is part of a course. */
export function datedFrom(today, schedule, when) {
  const { daysBefore, days, daysOff } = when;
  const startDate = addDays(today, Math.min(daysBefore ?? 0, LONGEST_COURSE));
  const ends = days > 0 && days <= LONGEST_COURSE && !daysOff;
  return {
    schedule: {
      ...schedule,
      anchorDate: schedule.anchorDate ?? firstDayOf(schedule, when, startDate),
    },
    ...((ends || daysBefore > 0) && { startDate }),
    ...(ends && { endDate: addDays(startDate, days - 1) }),
  };
}
