import { DAY_MS, fields, RANGES } from '@selfcare/records';
import { mod, toDayNumber, weekdayOf } from '../dates.js';

const { unless, wholeNumber } = fields;

const LAST_WEEK = -1;
const WEEKS = [1, 2, 3, 4, LAST_WEEK];

// Months are counted from January 1970.
const firstDayOf = (month) => Date.UTC(1970, month, 1) / DAY_MS;

function monthOf(day) {
  const date = new Date(day * DAY_MS);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

/** The day of `month` with the same date as `day`, or the last day of a shorter month. */
const sameDateIn = (month, day) =>
  Math.min(firstDayOf(month) + day - firstDayOf(monthOf(day)), firstDayOf(month + 1) - 1);

function sameWeekdayIn(month, day, week) {
  const earliest =
    week === LAST_WEEK ? firstDayOf(month + 1) - 7 : firstDayOf(month) + 7 * (week - 1);
  return earliest + mod(weekdayOf(day) - weekdayOf(earliest), 7);
}

const sameDayIn = (month, day, week) =>
  week ? sameWeekdayIn(month, day, week) : sameDateIn(month, day);

/** The values of `week` with which a monthly schedule is due on a date: one, or 4 and the last. */
export function weeksOfMonth(date) {
  const day = toDayNumber(date);
  return WEEKS.filter((week) => sameWeekdayIn(monthOf(day), day, week) === day);
}

/** On its anchor's date every few months or, with `week`, on the anchor's weekday in that week. */
export const monthly = {
  fields: {
    intervalMonths: wholeNumber('Repeat interval', RANGES.intervalMonths),
    week: {
      title: 'Week',
      description: '1, 2, 3, 4, or -1 for the last',
      type: 'integer',
      enum: WEEKS,
    },
  },
  defaults: { intervalMonths: 1 },
  problems: ({ intervalMonths, anchorDate }) => [
    ...unless(intervalMonths, 'intervalMonths', 'Repeat interval is required.'),
    ...unless(anchorDate, 'anchorDate', 'First day is required.'),
  ],
  dueDays({ intervalMonths, week, anchorDate }, first, last) {
    const anchor = toDayNumber(anchorDate);
    const from = Math.max(first, anchor);
    const days = [];
    let month = monthOf(from) + mod(monthOf(anchor) - monthOf(from), intervalMonths);
    for (; firstDayOf(month) <= last; month += intervalMonths) {
      const day = sameDayIn(month, anchor, week);
      if (day >= from && day <= last) days.push(day);
    }
    return days;
  },
  later: ({ intervalMonths, week }, day, repeats) =>
    sameDayIn(monthOf(day) + intervalMonths * repeats, day, week),
  interval: 'intervalMonths',
  anchorMoved({ week }, anchor, from, to) {
    if (!week) return anchor + to - from;
    const nextMonthFrom = (day) =>
      monthOf(day) + (sameWeekdayIn(monthOf(day), anchor, week) < day ? 1 : 0);
    const months = nextMonthFrom(to) - nextMonthFrom(from);
    return months === 0 ? anchor : sameWeekdayIn(monthOf(anchor) + months, anchor, week);
  },
};
