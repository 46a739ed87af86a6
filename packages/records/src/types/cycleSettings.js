import { date, flag, optional, periodLength, unless, wholeNumber } from '../fields.js';
import { RANGES } from '../limits.js';

const { cycleLength: usual, irregularCycleLength: irregular } = RANGES;
const LENGTHS = `a whole number from ${usual.minimum} to ${usual.maximum}, or to ${irregular.maximum} if the cycle is irregular`;

export const cycleSettings = {
  title: 'Cycle settings',
  fields: {
    enabled: flag('enabled'),
    paused: flag('paused'),
    lastPeriodStart: optional(date('Last period start')),
    // Of the cycle that `lastPeriodStart` names. The app keeps this on the period instead.
    runsOn: flag('runsOn'),
    irregular: flag('irregular'),
    cycleLength: { ...wholeNumber('Cycle length', irregular), description: LENGTHS },
    periodLength,
  },
  limit: { most: 1, things: 'set of cycle settings' },
  key: [],
  required: ['enabled'],
  problems: (record) =>
    unless(
      record.irregular || !(record.cycleLength > usual.maximum),
      'cycleLength',
      `Cycle length must be ${LENGTHS}.`,
    ),
  together: [
    ['lastPeriodStart', 'runsOn'],
    ['cycleLength', 'irregular'],
  ],
  // Corrected dates and lengths reach back, so only the switches have a past.
  history: ['enabled', 'paused'],
};
