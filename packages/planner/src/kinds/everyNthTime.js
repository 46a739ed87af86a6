import { fields, RANGES } from '@selfcare/records';

/** For a step that is part of every second, third, … time that its routine is done. */
export const everyNthTime = {
  fields: { intervalTimes: fields.wholeNumber('Number of times', RANGES.intervalTimes) },
  defaults: { intervalTimes: 2 },
  problems: ({ intervalTimes }, { isOfStep }) => [
    ...fields.unless(isOfStep, 'kind', 'Only a step can be due every few times.'),
    ...fields.unless(intervalTimes, 'intervalTimes', 'Number of times is required.'),
  ],
  dueDays: () => [],
  timesBetween: ({ intervalTimes }) => intervalTimes - 1,
};
