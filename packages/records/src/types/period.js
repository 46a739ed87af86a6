import { date, flag, periodLength, wholeNumber } from '../fields.js';
import { RANGES } from '../limits.js';

export const period = {
  title: 'Period',
  fields: {
    start: date('Period start'),
    cycleLength: wholeNumber('Cycle length', RANGES.irregularCycleLength),
    periodLength,
    // No period is estimated between this one and the next that is logged.
    runsOn: flag('runsOn'),
    // Nobody logged it. It is stored because the period after it was said to be late.
    estimated: flag('estimated'),
  },
  limit: { most: 2000, things: 'periods' },
  key: ['start'],
  required: ['cycleLength', 'periodLength'],
};
