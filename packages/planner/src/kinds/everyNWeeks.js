import { fields, RANGES } from '@selfcare/records';
import { weekdayOf } from '../dates.js';
import { everyNDays } from './everyNDays.js';

const { unless, wholeNumber } = fields;

/** Every few days, counted in weeks. With `weekdays`, on those days of the week that is on. */
export const everyNWeeks = {
  fields: { intervalWeeks: wholeNumber('Repeat interval', RANGES.intervalWeeks) },
  defaults: { intervalWeeks: 2 },
  problems: ({ intervalWeeks, daysOn, weekdays, anchorDate }) => [
    ...unless(intervalWeeks, 'intervalWeeks', 'Repeat interval is required.'),
    ...unless(anchorDate, 'anchorDate', 'First day is required.'),
    ...unless(
      !intervalWeeks || !(daysOn > 7 * intervalWeeks),
      'daysOn',
      `Days on must be a whole number from 1 to ${7 * intervalWeeks}.`,
    ),
    ...unless(weekdays?.length !== 0, 'weekdays', 'Choose at least one day of the week.'),
  ],
  dueDays({ intervalWeeks, daysOn, weekdays, anchorDate }, first, last) {
    const inDays = { intervalDays: 7 * intervalWeeks, daysOn: daysOn ?? (weekdays ? 7 : 1) };
    const days = everyNDays.dueDays({ ...inDays, anchorDate }, first, last);
    return weekdays ? days.filter((day) => weekdays.includes(weekdayOf(day))) : days;
  },
  later: ({ intervalWeeks }, day, repeats) => day + 7 * intervalWeeks * repeats,
  interval: 'intervalWeeks',
  anchorMoved({ weekdays }, anchor, from, to) {
    if (!weekdays) return anchor + to - from;
    const nextWeekFrom = (day) => Math.ceil((day - anchor) / 7);
    return anchor + 7 * (nextWeekFrom(to) - nextWeekFrom(from));
  },
};
