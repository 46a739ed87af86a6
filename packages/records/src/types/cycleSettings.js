import { cycleLengths, date, flag, optional } from '../fields.js';
import { LIMITS } from '../limits.js';

export const cycleSettings = {
  title: 'Cycle settings',
  fields: {
    enabled: flag('enabled'),
    lastPeriodStart: optional(date('Last period start')),
    expectedStarts: {
      title: 'Expected starts',
      description: `a list of at most ${LIMITS.expectedStarts} dates`,
      type: 'array',
      maxItems: LIMITS.expectedStarts,
      items: date('Expected start'),
    },
    ...cycleLengths,
  },
  limit: { most: 1, things: 'set of cycle settings' },
  key: [],
  required: ['enabled'],
  // Corrected dates and lengths reach back, so only the switch has a past.
  history: ['enabled'],
};
