import { PHASES, TIME_SLOTS } from '@selfcare/records';
import fc from 'fast-check';
import { addDays } from '../../src/index.js';
import { addMonths } from '../../src/months.js';
import { DAILY, every, onWeekdays, routineOf, stepsOf, timesAWeek } from './build.js';

export const SEEDED = { seed: 20270301, numRuns: 150 };

export const between = (min, max) => fc.integer({ min, max });
export const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });

/** Takes in a leap day and several changes of clocks. */
export const anyDate = between(0, 500).map((days) => addDays('2027-01-01', days));

const someWeekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });

const anyMonthEnd = fc
  .tuple(between(0, 16), between(0, 3))
  .map(([months, back]) => addDays(addMonths('2027-01-31', months), -back));

const weekly = fc
  .record(
    {
      intervalWeeks: between(1, 52),
      anchorDate: anyDate,
      daysOn: between(1, 21),
      weekdays: someWeekdays,
    },
    { requiredKeys: ['intervalWeeks', 'anchorDate'] },
  )
  .filter(({ intervalWeeks, daysOn }) => !(daysOn > 7 * intervalWeeks))
  .map((fields) => ({ kind: 'everyNWeeks', ...fields }));

const monthly = fc.record({
  kind: fc.constant('monthly'),
  intervalMonths: fc.oneof(between(1, 3), between(1, 24)),
  anchorDate: fc.oneof(anyDate, anyMonthEnd),
  week: fc.constantFrom(undefined, undefined, 1, 2, 3, 4, -1),
});

export const anyLongSchedule = fc.oneof(weekly, monthly, monthly);

const anySchedule = fc.oneof(
  anyLongSchedule,
  fc.constant(DAILY),
  someWeekdays.map((days) => onWeekdays(...days)),
  between(1, 6).map(timesAWeek),
  fc.tuple(between(2, 90), anyDate).map(([days, anchor]) => every(days, anchor)),
  fc
    .tuple(between(2, 28), anyDate, fc.nat())
    .map(([days, anchor, on]) => every(days, anchor, 1 + (on % (days - 1)))),
);

export const anyLengths = fc.record({ cycleLength: between(21, 40), periodLength: between(2, 10) });

/** One to five logged periods, 10 to 90 days apart, oldest first. */
export const anyCycles = fc
  .array(fc.tuple(between(10, 90), anyLengths), { minLength: 1, maxLength: 5 })
  .map((cycles) => {
    let start = '2027-01-01';
    return cycles.map(([gap, lengths]) => ({ start: (start = addDays(start, gap)), ...lengths }));
  });

export function settingsWith(cycles) {
  const { start, ...lengths } = cycles.at(-1);
  return { enabled: true, lastPeriodStart: start, ...lengths, earlierCycles: cycles.slice(0, -1) };
}

const anyBounds = fc
  .tuple(anyDate, anyDate, fc.boolean(), fc.boolean())
  .map(([a, b, hasStart, hasEnd]) => {
    const [startDate, endDate] = [a, b].sort();
    return { ...(hasStart && { startDate }), ...(hasEnd && { endDate }) };
  });

const bounded = (fields) =>
  fc.tuple(fc.record(fields), maybe(anyBounds)).map(([own, bounds]) => ({ ...own, ...bounds }));

const anySlot = fc.constantFrom(...TIME_SLOTS);
const anyStep = bounded({ scheduleOverride: maybe(anySchedule), timeSlotOverride: maybe(anySlot) });

export const anyRoutine = fc.record({
  routine: bounded({
    defaultSchedule: anySchedule,
    timeSlot: anySlot,
    cyclePhases: fc.subarray(PHASES),
  }).map(routineOf),
  steps: fc.array(anyStep, { minLength: 1, maxLength: 3 }).map((steps) => stepsOf({ ...steps })),
});
