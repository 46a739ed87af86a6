import { date, flag, optional, unless } from '../fields.js';
import { ofStepAndDay } from './ofStepAndDay.js';

/** One day's exception: the step leaves `date` and is listed on `to`. With no `to`, it is a skip. */
export const move = {
  ...ofStepAndDay,
  title: 'Move',
  fields: {
    ...ofStepAndDay.fields,
    to: optional(date('to')),
    // A skip that also put the step's pattern off by a day.
    isRest: flag('isRest'),
  },
  problems: (record) => unless(record.to !== record.date, 'to', 'to must differ from date.'),
  limit: { most: 200_000, things: 'skips and moves' },
  dayOf: (record) => (record.to > record.date ? record.to : record.date),
  bearsOnEarlierDays: true,
};
