import { fields } from '@selfcare/records';
import { A_SUNDAY, repeating } from '../dates.js';

export const weekdays = {
  fields: {
    weekdays: {
      title: 'Chosen days',
      description: 'a list of different days from 0 (Sunday) to 6',
      type: 'array',
      maxItems: 7,
      uniqueItems: true,
      items: fields.wholeNumber('Day of the week', { minimum: 0, maximum: 6 }),
    },
  },
  defaults: { weekdays: [] },
  problems: (schedule) =>
    fields.unless(schedule.weekdays?.length, 'weekdays', 'Choose at least one day of the week.'),
  dueDays: (schedule, first, last) =>
    repeating(
      schedule.weekdays.map((day) => A_SUNDAY + day),
      7,
      first,
      last,
    ),
};
