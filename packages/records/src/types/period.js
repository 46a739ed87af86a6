import { cycleLengths, date } from '../fields.js';

export const period = {
  title: 'Period',
  fields: { start: date('Period start'), ...cycleLengths },
  limit: { most: 2000, things: 'periods' },
  key: ['start'],
  required: Object.keys(cycleLengths),
};
