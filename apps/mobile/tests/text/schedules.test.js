import { dateRange, dayAndMonth } from '../../src/text/dates.js';
import { describeCycleTies } from '../../src/text/cycle.js';
import {
  describeBounds,
  describeRun,
  describeSchedule,
  describeSlots,
  describeStep,
} from '../../src/text/schedules.js';
import { march } from '../store/support/person.js';

const TODAY = march(1);
const on = (...weekdays) => ({ kind: 'weekdays', weekdays });
const every = (intervalDays, daysOn) => ({ kind: 'everyNDays', intervalDays, daysOn });
const times = (timesPerWeek) => ({ kind: 'timesPerWeek', timesPerWeek });
const weeks = (intervalWeeks, fields) => ({
  kind: 'everyNWeeks',
  intervalWeeks,
  anchorDate: TODAY,
  ...fields,
});
const months = (intervalMonths, anchorDate, fields) => ({
  kind: 'monthly',
  intervalMonths,
  anchorDate,
  ...fields,
});

test.each([
  ['Daily', { kind: 'daily' }],
  ['Daily', on(0, 1, 2, 3, 4, 5, 6)],
  ['Thursdays', on(4)],
  ['Wednesdays and Sundays', on(0, 3)],
  ['Mon, Sat and Sun', on(0, 1, 6)],
  ['Once a week, on Mondays', times(1)],
  ['Twice a week, on Mondays and Thursdays', times(2)],
  ['3 times a week, on Mon, Wed and Fri', times(3)],
  ['Every other day', every(2)],
  ['Every 4 days', every(4, 1)],
  ['21 days on, 7 off', every(28, 21)],
  ['4 days after the last time', { ...every(4), fromLastDone: true, staysUntilDone: true }],
  ['Every week, on Mondays', weeks(1)],
  ['Every 24 weeks, on Mondays, stays until done', weeks(24, { staysUntilDone: true })],
  ['Every other week, on Mondays and Thursdays', weeks(2, { weekdays: [1, 4] })],
  ['Every 4 weeks for 5 days, from a Monday', weeks(4, { daysOn: 5 })],
  ['Every 4 weeks for 21 days, on Fridays', weeks(4, { daysOn: 21, weekdays: [5] })],
  ['6 weeks after the last time', weeks(6, { fromLastDone: true })],
  ['Every month, on the 1st', months(1, march(1))],
  ['Every other month, on the 12th', months(2, march(12))],
  ['Every 3 months, on the 30th, or the last day of February', months(3, march(30))],
  ['Every month, on the last day', months(1, march(31))],
  ['Every month, on the first Sunday', months(1, march(7), { week: 1 })],
  ['Every month, on the last Friday', months(1, march(26), { week: -1 })],
  ['1 month after the last time', months(1, march(1), { fromLastDone: true })],
  ['Every other time', { kind: 'everyNthTime', intervalTimes: 2 }],
  ['Every 23rd time', { kind: 'everyNthTime', intervalTimes: 23 }],
  ['As needed', { kind: 'asNeeded' }],
  ['Update the app to see this', { kind: 'byTheMoon' }],
])('a schedule reads "%s"', (words, schedule) => {
  expect(describeSchedule(schedule)).toBe(words);
});

test.each([
  ['Same as routine: daily', {}],
  ['Same as routine: daily · Evening', { timeSlotOverride: 'evening' }],
  ['Own schedule: Mondays and Thursdays', { scheduleOverride: on(1, 4) }],
  ['Own schedule: every other day', { scheduleOverride: every(2) }],
  [
    'Own schedule: every month, on the 15th · Instead of Retinal',
    { scheduleOverride: months(1, march(15)), insteadOf: 'retinal' },
  ],
])('a step reads "%s"', (words, step) => {
  const steps = [{ id: 'retinal', title: 'Retinal' }];
  expect(describeStep({ defaultSchedule: { kind: 'daily' } }, step, TODAY, steps)).toBe(words);
});

test("a start and an end read as a span, in the device's language", () => {
  const [startDate, endDate] = [march(4), march(10)];
  const [from, to] = [startDate, endDate].map((date) => dayAndMonth(date, TODAY));
  const records = [
    { startDate, endDate },
    { startDate },
    { endDate },
    { startDate, endDate: startDate },
    {},
  ];
  expect(records.map((record) => describeBounds(record, TODAY))).toEqual([
    `From ${from} to ${to}`,
    `From ${from}`,
    `Until ${to}`,
    `On ${from}`,
    null,
  ]);
});

describe('21 days on and 7 off, from 1 March', () => {
  const pill = { defaultSchedule: { ...every(28, 21), anchorDate: TODAY } };
  const daysOff = (from, to) => `Days off: ${dateRange({ from, to }, TODAY)}`;

  test.each([
    [10, `Today is day 10 of 21\n${daysOff(march(22), march(28))}`],
    [21, `Today is day 21 of 21\n${daysOff(march(22), march(28))}`],
    [28, `Tomorrow is day 1 of 21\n${daysOff('2027-04-19', '2027-04-25')}`],
  ])('says where it stands on %i March', (day, words) => {
    expect(describeRun(pill, {}, march(day))).toBe(words);
  });

  test('names no days off if it ends before they do', () => {
    const course = { ...pill, endDate: march(28) };
    expect(describeRun(course, {}, TODAY)).toBe('Today is day 1 of 21');
    expect(describeRun(course, {}, march(22))).toBeNull();
  });
});

test("a routine names its steps' times of day and its phases, in order", () => {
  const routine = { timeSlot: 'evening', cyclePhases: ['luteal', 'menstrual'] };
  expect(describeSlots(routine, [])).toBe('Evening');
  expect(describeSlots(routine, [{}, { timeSlotOverride: 'morning' }])).toBe('Morning and evening');
  expect(describeCycleTies(routine)).toBe('Menstrual and luteal phases');
});
