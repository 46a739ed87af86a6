import { entriesOf, nextDates, planDays } from '../src/index.js';
import { checks, datesOfStep, every, march, moved, routineOf, stepsOf } from './support/build.js';

const monthly = (intervalMonths, anchorDate, week) => ({
  kind: 'monthly',
  intervalMonths,
  anchorDate,
  week,
});
const weekly = (intervalWeeks, fields) => ({
  kind: 'everyNWeeks',
  intervalWeeks,
  anchorDate: '2027-03-01',
  ...fields,
});

test.each([
  ['on the 1st', monthly(1, '2027-04-01'), ['2027-04-01', '2027-05-01']],
  ['every 3 months', monthly(3, '2027-11-30'), ['2027-11-30', '2028-02-29', '2028-05-30']],
  ['the first Sunday', monthly(1, '2027-03-07', 1), ['2027-03-07', '2027-04-04']],
  ['the last Monday', monthly(1, '2027-03-01', -1), ['2027-03-29', '2027-04-26']],
  ['every 24 weeks', weekly(24), ['2027-03-01', '2027-08-16']],
  ['every other Monday and Thursday', weekly(2, { weekdays: [1, 4] }), march(1, 4, 15, 18)],
  ['as needed', { kind: 'asNeeded' }, []],
])('%s', (_, defaultSchedule, expected) => {
  const routine = routineOf({ defaultSchedule });
  expect(nextDates({ routine }, '2027-03-01', expected.length || 1)).toEqual(expected);
});

test('84 days on and 7 off', () => {
  const routine = routineOf({ defaultSchedule: every(91, '2027-03-01', 84) });
  expect(nextDates({ routine }, '2027-05-22', 3)).toEqual([
    '2027-05-22',
    '2027-05-23',
    '2027-05-31',
  ]);
});

describe('washing 4 days after the last time', () => {
  const clarify = {
    scheduleOverride: { kind: 'everyNthTime', intervalTimes: 4 },
    insteadOf: 'Shampoo',
  };
  const planOn = (day, happened) => ({
    routines: [routineOf({ defaultSchedule: { ...every(4, '2027-03-01'), fromLastDone: true } })],
    steps: stepsOf({ Shampoo: {}, Clarify: clarify, Condition: {} }),
    today: march(day)[0],
    ...happened,
  });
  const daysOf = (stepId, input) => datesOfStep(input, stepId, ...march(1, 18));

  test('waits on today, and the later ones move along', () => {
    const input = planOn(6, { completions: checks('Shampoo', 1) });
    expect(daysOf('Condition', input)).toEqual(march(6, 10, 14, 18));
    expect(entriesOf(planDays(input, ...march(6, 6))[0])[0].isWaiting).toBe(true);
  });

  test('keeps its other steps on the day of the first check', () => {
    const input = planOn(6, { completions: checks('Shampoo', 1, 6) });
    expect(daysOf('Condition', input)).toEqual(march(6, 10, 14, 18));
  });

  test('clarifies at the fourth wash, in place of the shampoo', () => {
    const input = planOn(11, { completions: checks('Shampoo', 1, 6, 10) });
    expect(daysOf('Clarify', input)).toEqual(march(14));
    expect(daysOf('Shampoo', input)).toEqual(march(1, 6, 10, 18));
  });

  test('counts from a day on which all of it was skipped, but not from one skipped step', () => {
    const skipping = (...ids) =>
      planOn(6, { completions: checks('Shampoo', 1), moves: ids.map((id) => moved(id, 5, null)) });
    expect(daysOf('Condition', skipping('Condition'))[0]).toBe('2027-03-06');
    expect(daysOf('Condition', skipping('Shampoo', 'Condition'))[0]).toBe('2027-03-09');
  });

  test('ignores a check from before its first day', () => {
    const completions = [{ stepId: 'Shampoo', date: '2027-02-28' }];
    expect(daysOf('Condition', planOn(1, { completions }))[0]).toBe('2027-03-01');
  });
});

describe('a toothbrush head every 3 months, which stays until done', () => {
  const datesOn = (day, happened) =>
    datesOfStep(
      {
        routines: [
          routineOf({ defaultSchedule: { ...monthly(3, '2027-03-01'), staysUntilDone: true } }),
        ],
        steps: stepsOf({ Head: {} }),
        today: march(day)[0],
        ...happened,
      },
      'Head',
      '2027-03-02',
      '2027-06-30',
    ).map((date) => date.slice(5));

  test.each([
    ['is on today, and the next does not move', 20, {}, ['03-20', '06-01']],
    ['goes once it is done', 20, { completions: checks('Head', 9) }, ['03-09', '06-01']],
    ['goes once it is skipped', 20, { moves: [moved('Head', 9, null)] }, ['06-01']],
    [
      'is away until the day it was moved to',
      10,
      { moves: [moved('Head', 9, 12)] },
      ['03-12', '06-01'],
    ],
    [
      'waits again after that day',
      13,
      { moves: [moved('Head', 9, 12)] },
      ['03-12', '03-13', '06-01'],
    ],
  ])('%s', (_, today, happened, expected) => expect(datesOn(today, happened)).toEqual(expected));
});
