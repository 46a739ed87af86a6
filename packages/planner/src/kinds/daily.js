import { repeating } from '../dates.js';

export const daily = { dueDays: (_, first, last) => repeating([0], 1, first, last) };
