import fc from 'fast-check';
import { addDays, anchorMoved, isDue, roundStartOn, startKeepingPlace } from '../src/index.js';
import { anyDate, SEEDED } from './support/arbitraries.js';
import { datesOfStep, every, routineOf, stepsOf } from './support/build.js';

const weeks = (intervalWeeks, anchorDate, fields) => ({
  kind: 'everyNWeeks',
  intervalWeeks,
  anchorDate,
  ...fields,
});
const months = (intervalMonths, anchorDate, fields) => ({
  kind: 'monthly',
  intervalMonths,
  anchorDate,
  ...fields,
});

const anyPattern = fc.oneof(
  fc.tuple(fc.integer({ min: 2, max: 90 }), anyDate).map((parts) => every(...parts)),
  fc
    .tuple(fc.integer({ min: 1, max: 8 }), anyDate, fc.constantFrom({}, { weekdays: [1, 4] }))
    .map((parts) => weeks(...parts)),
  fc
    .tuple(
      fc.integer({ min: 1, max: 12 }),
      anyDate,
      fc.constantFrom({}, { week: 1 }, { week: 4 }, { week: -1 }),
    )
    .map((parts) => months(...parts)),
  fc
    .tuple(
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom('2027-01-31', '2027-03-30', '2028-02-29'),
    )
    .map((parts) => months(...parts)),
);

const datesOf = (defaultSchedule, from) =>
  datesOfStep(
    { routines: [routineOf({ defaultSchedule })], steps: stepsOf({ A: {} }) },
    'A',
    from,
    addDays(from, 400),
  );

test('a pattern that begins with another of its rounds has the same days, at month ends too', () => {
  const property = fc.property(anyPattern, anyDate, (pattern, date) => {
    const anchorDate = roundStartOn(date, pattern);
    const from = [anchorDate, pattern.anchorDate].sort()[1];
    expect(datesOf({ ...pattern, anchorDate }, from)).toEqual(datesOf(pattern, from));
  });
  fc.assert(property, { ...SEEDED, numRuns: 200 });
});

test('a copy that waits some days gets the days that it would have had if it were made then', () => {
  const property = fc.property(
    anyPattern,
    anyDate,
    anyDate,
    anyDate,
    (pattern, start, made, on) => {
      const moved = (schedule, from, to) => ({
        ...schedule,
        anchorDate: anchorMoved(schedule, from, to),
      });
      // The editor keeps a first day in its week of the month.
      fc.pre(!pattern.week || isDue(pattern, pattern.anchorDate));
      expect(moved(moved(pattern, start, made), made, on)).toEqual(moved(pattern, start, on));
    },
  );
  fc.assert(property, SEEDED);
});

test.each([
  ['day 10 stays day 10 in weeks', weeks(4, '2026-12-07', { daysOn: 21 }), weeks(5), '2027-03-01'],
  ['also from days to weeks', every(28, '2026-12-07', 21), weeks(5), '2027-03-01'],
  ['a shorter round of weeks keeps its weekday', weeks(4, '2027-01-22'), weeks(2), '2027-03-12'],
  ['months count from the latest time', months(1, '2026-10-15'), months(3), '2027-02-15'],
  ['fewer months keep their date', months(6, '2026-11-15'), months(1), '2027-03-15'],
  ['the same length moves nothing', months(1, '2026-10-15'), months(1), '2026-10-15'],
])('on 10 March, with another length: %s', (_, before, after, start) => {
  expect(startKeepingPlace(before, after, '2027-03-10')).toBe(start);
});
