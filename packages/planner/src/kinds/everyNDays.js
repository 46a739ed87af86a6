import { fields, RANGES } from '@selfcare/records';
import { repeating, toDayNumber } from '../dates.js';

const { unless, wholeNumber } = fields;
const { minimum, maximum } = RANGES.intervalDays;
const RULE = `a whole number from ${minimum} to ${maximum}`;

/** Due on its anchor and every `intervalDays` after it, each time for `daysOn` days. */
export const everyNDays = {
  fields: {
    intervalDays: {
      ...wholeNumber('Repeat interval', RANGES.patternDays),
      description: `${RULE}, or to ${RANGES.patternDays.maximum} with days on`,
    },
    daysOn: wholeNumber('Days on', RANGES.daysOn),
  },
  defaults: { intervalDays: 2 },
  problems: ({ intervalDays, daysOn, anchorDate }) => [
    ...unless(intervalDays, 'intervalDays', 'Repeat interval is required.'),
    ...unless(
      daysOn || !(intervalDays > maximum),
      'intervalDays',
      `Repeat interval must be ${RULE}.`,
    ),
    ...unless(anchorDate, 'anchorDate', 'First day is required.'),
    ...unless(
      !intervalDays || (daysOn ?? 1) < intervalDays,
      'daysOn',
      `Days on must be a whole number from 1 to ${intervalDays - 1}.`,
    ),
  ],
  dueDays({ intervalDays, daysOn, anchorDate }, first, last) {
    const anchor = toDayNumber(anchorDate);
    const firstRound = [anchor];
    while (firstRound.length < daysOn) firstRound.push(anchor + firstRound.length);
    return repeating(firstRound, intervalDays, Math.max(first, anchor), last);
  },
  interval: 'intervalDays',
  later: ({ intervalDays }, day, repeats) => day + intervalDays * repeats,
};
