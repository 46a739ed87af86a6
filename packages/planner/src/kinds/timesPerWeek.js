import { fields, RANGES } from '@selfcare/records';
import { weekdays } from './weekdays.js';

const MONDAY = 1;

/** The weekdays (0 is Sunday) that spread a number of times evenly over the week, from Monday. */
export const spreadOverWeek = (times) =>
  Array.from({ length: times }, (_, i) => MONDAY + Math.floor((7 * i) / times));

export const timesPerWeek = {
  fields: { timesPerWeek: fields.wholeNumber('Times a week', RANGES.timesPerWeek) },
  defaults: { timesPerWeek: 2 },
  problems: (schedule) =>
    fields.unless(schedule.timesPerWeek, 'timesPerWeek', 'Times a week is required.'),
  dueDays: (schedule, first, last) =>
    weekdays.dueDays({ weekdays: spreadOverWeek(schedule.timesPerWeek) }, first, last),
};
