import { DAY_MS } from '@selfcare/records';

export const LAST_DATE = '2999-12-31';

export const mod = (value, divisor) => ((value % divisor) + divisor) % divisor;

/** Days since 1 January 1970. This and its inverse run in loops, where moment is too slow. */
export const toDayNumber = (date) => Date.parse(date) / DAY_MS;

export const toDate = (dayNumber) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

/** The day number of a Sunday. */
export const A_SUNDAY = 3;

/** A day number's day of the week, from 0 for Sunday. */
export const weekdayOf = (day) => mod(day - A_SUNDAY, 7);

/** The day numbers from `first` to `last` that lie a multiple of `every` from one of `bases`. */
export function repeating(bases, every, first, last) {
  const days = [];
  for (let b = 0; b < bases.length; b += 1) {
    for (let day = first + mod(bases[b] - first, every); day <= last; day += every) days.push(day);
  }
  return days;
}

const DATE = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Whether text is a real day between the years 1900 and 2999. */
export const isCalendarDate = (text) =>
  DATE.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));

export const addDays = (date, days) => toDate(toDayNumber(date) + days);

export const daysBetween = (from, to) => toDayNumber(to) - toDayNumber(from);

export function datesFrom(from, count) {
  const first = toDayNumber(from);
  return Array.from({ length: count }, (_, index) => toDate(first + index));
}

/** The week that a date lies in, where weeks start on `firstWeekday` (0 is Sunday). */
export function weekOf(date, firstWeekday) {
  const from = addDays(date, -mod(weekdayOf(toDayNumber(date)) - firstWeekday, 7));
  return { from, to: addDays(from, 6) };
}
