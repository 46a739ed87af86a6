import { fields, RANGES } from '@selfcare/records';
import { toDayNumber } from '../dates.js';

const { unless, wholeNumber } = fields;

/** Due on its anchor and every `intervalDays` after it, each time for `daysOn` days. */
export const everyNDays = {
  fields: {
    intervalDays: wholeNumber('Repeat interval', RANGES.intervalDays),
    daysOn: wholeNumber('Days on', RANGES.daysOn),
  },
  defaults: { intervalDays: 2 },
  problems: ({ intervalDays, daysOn, anchorDate }) => [
    ...unless(intervalDays, 'intervalDays', 'Repeat interval is required.'),
    ...unless(anchorDate, 'anchorDate', 'First day is required.'),
    ...unless(
      !intervalDays || (daysOn ?? 1) < intervalDays,
      'daysOn',
      `Days on must be a whole number from 1 to ${intervalDays - 1}.`,
    ),
  ],
  pattern({ intervalDays, daysOn, anchorDate }) {
    const first = toDayNumber(anchorDate);
    const bases = [first];
    while (bases.length < daysOn) bases.push(first + bases.length);
    return { every: intervalDays, bases, first };
  },
};
