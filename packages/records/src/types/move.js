import { date, optional, unless, uuid } from '../fields.js';
import { ofStepAndDay } from './ofStepAndDay.js';

/** One day's exception: the step leaves `date` and is listed on `to`. With no `to`, it is a skip. */
export const move = {
  ...ofStepAndDay,
  title: 'Move',
  fields: {
    ...ofStepAndDay.fields,
    to: optional(date('to')),
    // On a skip that is part of a rest: the step whose pattern was put off by a day with it.
    restOf: optional(uuid('restOf')),
  },
  problems: (record) => unless(record.to !== record.date, 'to', 'to must differ from date.'),
  limit: { most: 200_000, things: 'skips and moves' },
  dayOf: (record) => (record.to > record.date ? record.to : record.date),
  bearsOnEarlierDays: true,
};
