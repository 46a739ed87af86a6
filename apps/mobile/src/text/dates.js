import { addDays, datesFrom, daysBetween } from '@selfcare/planner';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

const A_SUNDAY = '2023-01-01';

/**
 * Formats in the device's locale, and the month grid's calendar. In UTC, because a calendar date has
 * no zone to be moved by.
 */
function formatter(options) {
  let format;
  return (date) => {
    format ??= new Intl.DateTimeFormat(undefined, {
      timeZone: 'UTC',
      calendar: 'gregory',
      ...options,
    });
    return format.format(Date.parse(date));
  };
}

/** Adds the year to a date that is not in today's. */
function withYearIfNeeded(options) {
  const [plain, withYear] = [options, { ...options, year: 'numeric' }].map(formatter);
  return (date, today) => (date.slice(0, 4) === today.slice(0, 4) ? plain : withYear)(date);
}

export const fullDate = withYearIfNeeded({ weekday: 'long', day: 'numeric', month: 'long' });
export const dayAndMonth = withYearIfNeeded({ day: 'numeric', month: 'long' });
const shortDate = withYearIfNeeded({ day: 'numeric', month: 'short' });
export const weekdayAndDate = withYearIfNeeded({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
export const weekdayAndFullDate = withYearIfNeeded({
  weekday: 'short',
  day: 'numeric',
  month: 'long',
});
export const dateWithYear = formatter({ day: 'numeric', month: 'long', year: 'numeric' });
export const monthAndYear = formatter({ month: 'long', year: 'numeric' });
export const shortMonth = formatter({ month: 'short' });
export const weekdayAndDay = formatter({ weekday: 'short', day: 'numeric' });
export const weekdayAndDateWithYear = formatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const [longWeekday, abbreviatedWeekday, weekdayLetter] = ['long', 'short', 'narrow'].map(
  (weekday) => formatter({ weekday }),
);

const WIDEST_IN_A_CELL = 4;

/** Some languages, such as Arabic, don't shorten their weekdays, and get a letter. */
const cellWeekday = once(() =>
  datesFrom(A_SUNDAY, 7).every(
    (date) => abbreviatedWeekday(date).replace('.', '').length <= WIDEST_IN_A_CELL,
  )
    ? abbreviatedWeekday
    : weekdayLetter,
);
export const shortWeekday = (date) => cellWeekday()(date);

const digits = once(() => new Intl.NumberFormat());
export const dayOfMonth = (date) => digits().format(Number(date.slice(-2)));

let readHourCycle = () => undefined;

/** `read` gives Intl's `hourCycle` for times of day, or undefined to leave it to the locale. */
export function takeHourCycleFrom(read) {
  readHourCycle = read;
}

const hourAndMinute = memoize((hourCycle) =>
  formatter({ hour: 'numeric', minute: '2-digit', hourCycle }),
);

export const timeOfDay = (time) => hourAndMinute(readHourCycle())(`${A_SUNDAY}T${time}:00Z`);

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export const relativeDate = (date, today) =>
  NEAR_DAYS[daysBetween(today, date)] ?? weekdayAndDate(date, today);

/** "Sunday" within a week either way, or else "8 March". */
export const dayName = (date, today) =>
  Math.abs(daysBetween(today, date)) < 7 ? longWeekday(date) : dayAndMonth(date, today);

/** The same, but for "yesterday", "today" and "tomorrow". */
export const nearDay = (date, today) => NEAR_DAYS[daysBetween(today, date)] ?? dayName(date, today);

const YEAR_GOES_WITHOUT_SAYING_DAYS = 60;

export function dateRange({ from, to }, today) {
  const isNear = Math.abs(daysBetween(today, to)) <= YEAR_GOES_WITHOUT_SAYING_DAYS;
  const end = shortDate(to, isNear ? to : today);
  return from === to ? end : `${shortDate(from, from)} – ${end}`;
}

/** The seven days in the order of a week that starts on `first`, as `{ weekday, short, long }`. */
export const weekFrom = (first) =>
  Array.from({ length: 7 }, (_, i) => {
    const weekday = (first + i) % 7;
    const date = addDays(A_SUNDAY, weekday);
    return { weekday, short: shortWeekday(date), long: longWeekday(date) };
  });
