import fc from 'fast-check';
import {
  addDays,
  averageCycle,
  awaitsPeriod,
  cyclePosition,
  cycleSettingsFrom,
  datesFrom,
  daysBetween,
  phaseDates,
  phaseDays,
  startCorrectedByLastStart,
  startCorrectedByLog,
  startsIfLate,
} from '../src/index.js';
import { anyCycles, anyLengths, SEEDED, settingsWith } from './support/arbitraries.js';
import { march, tracking } from './support/build.js';

const logged = (...starts) =>
  settingsWith(starts.map((start) => ({ start, cycleLength: 28, periodLength: 5 })));

describe('the formula', () => {
  const range = (first, last) => Array.from({ length: last - first + 1 }, (_, i) => first + i);
  const PAIRS = range(21, 40).flatMap((cycleLength) =>
    range(2, 10).map((periodLength) => ({ cycleLength, periodLength })),
  );

  // Painted from the cycle's end, where the last 13 days are luteal and the 3 before ovulatory.
  const paintedCycle = ({ cycleLength, periodLength }) =>
    Array(cycleLength)
      .fill('follicular')
      .fill('ovulatory', -16)
      .fill('luteal', -13)
      .fill('menstrual', 0, periodLength);

  test('holds for all 180 pairs of lengths, two cycles before the start and three after', () => {
    expect(PAIRS).toHaveLength(180);
    for (const lengths of PAIRS) {
      const cycle = paintedCycle(lengths).map((phase, i) => ({ day: i + 1, phase }));
      const dates = datesFrom(addDays('2028-03-01', -2 * cycle.length), 5 * cycle.length);
      const settings = tracking('2028-03-01', lengths);
      expect(dates.map((date) => cyclePosition(settings, date))).toEqual(
        Array(5).fill(cycle).flat(),
      );
    }
  });

  test("each phase's days are those of the formula, for all pairs", () => {
    for (const lengths of PAIRS) {
      const spelledOut = Object.entries(phaseDays(lengths)).flatMap(([phase, days]) =>
        days ? range(days.first, days.last).map(() => phase) : [],
      );
      expect(spelledOut).toEqual(paintedCycle(lengths));
    }
  });

  test('16 days after the start is luteal, day 17', () => {
    expect(cyclePosition(logged('2027-03-01'), '2027-03-17')).toEqual({ day: 17, phase: 'luteal' });
  });

  test.each([undefined, null, tracking(null), tracking('2027-03-01', { enabled: false })])(
    'gives nothing for %j',
    (settings) => expect(cyclePosition(settings, '2027-03-02')).toBeNull(),
  );

  test('C4: the day before the only start is luteal, day 28', () => {
    expect(cyclePosition(logged('2027-03-01'), '2027-02-28')).toEqual({ day: 28, phase: 'luteal' });
  });

  test('C5: lengths 21 and 10 have no follicular and no ovulatory day', () => {
    expect(phaseDays({ cycleLength: 21, periodLength: 10 })).toEqual({
      menstrual: { first: 1, last: 10 },
      follicular: null,
      ovulatory: null,
      luteal: { first: 11, last: 21 },
    });
  });
});

describe('several periods', () => {
  test('C1: a late period leaves the earlier days, and the count runs on', () => {
    const settings = logged('2027-03-01', '2027-04-03');
    for (const date of march(1, 2, 3, 4, 5))
      expect(cyclePosition(settings, date).phase).toBe('menstrual');
    expect(cyclePosition(settings, '2027-03-31')).toEqual({ day: 31, phase: 'luteal' });
    expect(cyclePosition(settings, '2027-04-03')).toEqual({ day: 1, phase: 'menstrual' });
  });

  test('C2: an early period cuts the cycle short', () => {
    const settings = logged('2027-03-01', '2027-03-25');
    expect(cyclePosition(settings, '2027-03-24')).toEqual({ day: 24, phase: 'luteal' });
    expect(cyclePosition(settings, '2027-03-25')).toEqual({ day: 1, phase: 'menstrual' });
  });

  test('a prediction stands if the next logged start is 21 days later, and not if 20', () => {
    expect(cyclePosition(logged('2027-03-01', '2027-04-19'), '2027-03-29').day).toBe(1);
    expect(cyclePosition(logged('2027-03-01', '2027-04-18'), '2027-03-29').day).toBe(29);
  });

  test('a new period changes no earlier day, apart from a prediction that did not happen', () => {
    const anyGap = fc.integer({ min: 10, max: 130 });
    const property = fc.property(anyCycles, anyGap, anyLengths, (cycles, gap, lengths) => {
      const latest = cycles.at(-1);
      const start = addDays(latest.start, gap);
      const before = settingsWith(cycles);
      const after = settingsWith([...cycles, { start, ...lengths }]);
      const overdue = gap > latest.cycleLength ? gap % latest.cycleLength : 0;
      const missedFrom = addDays(start, overdue < 21 ? -overdue : 0);

      const dates = datesFrom('2026-12-01', daysBetween('2026-12-01', start));
      const expected = dates.map((date) => {
        const was = cyclePosition(before, date);
        return date < missedFrom ? was : { day: latest.cycleLength + was.day, phase: 'luteal' };
      });
      expect(dates.map((date) => cyclePosition(after, date))).toEqual(expected);
    });
    fc.assert(property, { ...SEEDED, numRuns: 60 });
  });

  test('the latest start comes from the periods, not from settings that missed it', () => {
    const periods = [
      { start: '2027-03-29', cycleLength: 28, periodLength: 5 },
      { start: '2027-03-01', cycleLength: 27, periodLength: 4 },
      { start: '2027-04-20', deletedAt: '2027-04-21T00:00:00Z' },
    ];
    expect(cycleSettingsFrom(tracking('2027-04-20'), periods)).toMatchObject({
      lastPeriodStart: '2027-03-29',
      earlierCycles: [periods[1]],
    });
    expect(cycleSettingsFrom(tracking('2027-05-01'), []).lastPeriodStart).toBe('2027-05-01');
  });

  test.each([
    ['2027-03-10', '2027-03-01', '2027-03-29'],
    ['2027-03-11', null, '2027-03-29'],
    ['2027-04-07', '2027-03-29', '2027-03-29'],
    ['2027-04-08', null, null],
  ])('%s corrects %s when logged, and %s as the last start', (date, byLog, byField) => {
    const settings = logged('2027-03-01', '2027-03-29');
    expect(startCorrectedByLog(settings, date)).toBe(byLog);
    expect(startCorrectedByLastStart(settings, date)).toBe(byField);
  });

  test('an average needs three whole cycles, and skips a gap that hides a period', () => {
    const starts = ['2027-01-01', '2027-01-31', '2027-03-03', '2027-05-03'];
    expect(averageCycle(logged(...starts))).toBeNull();
    expect(averageCycle(logged(...starts, '2027-06-04'))).toEqual({ days: 31, cycles: 3 });
  });

  test('from the expected start on, the dates are those of the predicted cycle', () => {
    const settings = logged('2027-03-01');
    expect(march(28, 29).map((date) => awaitsPeriod(settings, date))).toEqual([false, true]);
    expect(phaseDates(settings, '2027-03-28').luteal).toEqual({
      from: '2027-03-16',
      to: '2027-03-28',
    });
    expect(phaseDates(settings, '2027-03-29').menstrual).toEqual({
      from: '2027-03-29',
      to: '2027-04-02',
    });
  });
});

describe('a period that has not started by 30 March', () => {
  const late = tracking('2027-03-01', { expectedStarts: ['2027-03-31'] });

  test('keeps the days until then luteal, and is expected the day after', () => {
    expect(march(5, 29, 30, 31).map((date) => cyclePosition(late, date))).toEqual([
      { day: 5, phase: 'menstrual' },
      { day: 29, phase: 'luteal' },
      { day: 30, phase: 'luteal' },
      { day: 1, phase: 'menstrual' },
    ]);
    expect(phaseDates(late, '2027-03-30').luteal).toEqual({ from: '2027-03-16', to: '2027-03-30' });
  });

  test.each([
    ['a logged start', logged('2027-03-01', '2027-03-29')],
    ['a later logged start', logged('2027-03-01', '2027-04-04')],
    ['a longer cycle', tracking('2027-03-01', { cycleLength: 35 })],
  ])('gives way to %s', (_, settings) => {
    const positions = (of) => datesFrom('2027-03-01', 90).map((date) => cyclePosition(of, date));
    expect(positions({ ...settings, expectedStarts: ['2027-03-31'] })).toEqual(positions(settings));
  });

  test('stays as it is when the next is late too, and neither is logged', () => {
    expect(startsIfLate(late, '2027-04-27')).toBeNull();
    const twice = { ...late, expectedStarts: startsIfLate(late, '2027-04-28') };
    expect(cyclePosition(twice, '2027-04-28')).toEqual({ day: 29, phase: 'luteal' });
    for (const date of datesFrom('2027-03-01', 58))
      expect(cyclePosition(twice, date)).toEqual(cyclePosition(late, date));
  });

  test('can be put off once a day, from the expected start and for 20 days', () => {
    const offered = (settings) =>
      datesFrom('2027-03-01', 55).filter((date) => startsIfLate(settings, date));
    expect(offered(tracking('2027-03-01'))).toEqual(datesFrom('2027-03-29', 20));
    expect(offered(late)).toEqual(datesFrom('2027-03-31', 18));
    expect(offered(tracking(null))).toEqual([]);
  });
});
