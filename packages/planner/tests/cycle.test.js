import fc from 'fast-check';
import {
  addDays,
  averageCycle,
  cycleOn,
  cyclePauses,
  cyclePosition,
  cycleSettingsFrom,
  datesFrom,
  daysBetween,
  expectedPeriod,
  gapsWithEstimates,
  phaseDates,
  phaseDays,
  startCorrectedByLastStart,
  startCorrectedByLog,
  whyNoPhase,
} from '../src/index.js';
import { anyCycles, anyLengths, SEEDED, settingsWith } from './support/arbitraries.js';
import { datesOfStep, march, routineOf, stepsOf, switched, tracking } from './support/build.js';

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

  test('the day before the only start is luteal, day 28', () => {
    expect(cyclePosition(logged('2027-03-01'), '2027-02-28')).toEqual({ day: 28, phase: 'luteal' });
  });

  test('lengths 21 and 10 have no follicular and no ovulatory day', () => {
    expect(phaseDays({ cycleLength: 21, periodLength: 10 })).toEqual({
      menstrual: { first: 1, last: 10 },
      follicular: null,
      ovulatory: null,
      luteal: { first: 11, last: 21 },
    });
  });
});

describe('several periods', () => {
  test('a late period leaves the earlier days, and the count runs on', () => {
    const settings = logged('2027-03-01', '2027-04-03');
    for (const date of march(1, 2, 3, 4, 5))
      expect(cyclePosition(settings, date).phase).toBe('menstrual');
    expect(cyclePosition(settings, '2027-03-31')).toEqual({ day: 31, phase: 'luteal' });
    expect(cyclePosition(settings, '2027-04-03')).toEqual({ day: 1, phase: 'menstrual' });
  });

  test('an early period cuts the cycle short', () => {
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
    expect(march(28, 29).map((date) => cycleOn(settings, date).estimated)).toEqual([
      undefined,
      true,
    ]);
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

const positionsOn = (settings, ...dates) => dates.map((date) => cyclePosition(settings, date));
const luteal = (day) => ({ day, phase: 'luteal' });
const FIRST_DAY = { day: 1, phase: 'menstrual' };

describe('a cycle that runs on', () => {
  const late = tracking('2027-03-01', { runsOn: true });

  test('is luteal past its length, up to day 120, and then has no phase', () => {
    expect(positionsOn(late, '2027-03-29', '2027-06-28', '2027-06-29')).toEqual([
      luteal(29),
      luteal(120),
      null,
    ]);
    expect(whyNoPhase(late, '2027-06-29')).toBe('tooLong');
    expect(phaseDates(late, '2027-03-30').luteal).toEqual({ from: '2027-03-16', to: '2027-03-30' });
  });

  test('changes no day before the expected start, nor before the first period', () => {
    const dates = datesFrom('2027-01-01', 87);
    expect(positionsOn(late, ...dates)).toEqual(positionsOn(tracking('2027-03-01'), ...dates));
  });

  test('has no period before the next logged one, which does not run on itself', () => {
    const settings = tracking('2027-05-06', {
      earlierCycles: [{ start: '2027-03-01', runsOn: true }],
    });
    expect(positionsOn(settings, '2027-03-29', '2027-05-05', '2027-05-06', '2027-06-03')).toEqual([
      luteal(29),
      luteal(66),
      FIRST_DAY,
      FIRST_DAY,
    ]);
    expect(gapsWithEstimates(settings)).toEqual([]);
  });

  test('is the one that the settings named, even when a later period is stored', () => {
    const periods = [{ start: '2027-04-05', cycleLength: 28, periodLength: 5 }];
    expect(cycleSettingsFrom(late, [])).toMatchObject({ runsOn: true });
    expect(cycleSettingsFrom(late, periods)).toMatchObject({
      runsOn: false,
      earlierCycles: [{ start: '2027-03-01', runsOn: true }],
    });
  });
});

describe('an irregular cycle of 52 days', () => {
  const irregular = { irregular: true, cycleLength: 52 };

  test('is ovulatory on days 37 to 39, and runs on', () => {
    const settings = tracking('2027-03-01', irregular);
    expect(phaseDays(settings).ovulatory).toEqual({ first: 37, last: 39 });
    expect(cyclePosition(settings, '2027-04-22')).toEqual(luteal(53));
    expect(expectedPeriod(settings, '2027-04-22')).toBeNull();
  });

  test('leaves the cycles from before it as they were', () => {
    const settings = { ...logged('2027-03-01', '2027-05-06'), ...irregular };
    expect(cyclePosition(settings, '2027-03-29')).toEqual(FIRST_DAY);
  });

  test('may have an average of over 40 days', () => {
    const settings = logged('2027-01-01', '2027-02-20', '2027-04-21', '2027-06-06');
    expect(averageCycle(settings)).toBeNull();
    expect(averageCycle({ ...settings, ...irregular })).toEqual({ days: 52, cycles: 3 });
  });
});

describe('an estimated period', () => {
  const stored = (...estimates) =>
    cycleSettingsFrom(
      tracking('2027-03-01'),
      estimates.map((fields) => ({
        estimated: true,
        updatedAt: '2027-04-01T00:00:00Z',
        ...fields,
      })),
    );

  test.each([
    ['2027-03-28', undefined, undefined],
    ['2027-03-29', '2027-03-29', '2027-03-01'],
    ['2027-04-16', '2027-03-29', '2027-03-01'],
    ['2027-05-25', '2027-05-24', '2027-04-26'],
  ])('on %s is that of %s, after the cycle of %s', (today, start, before) => {
    const expected = expectedPeriod(tracking('2027-03-01'), today);
    expect([expected?.start, expected?.before.start]).toEqual([start, before]);
  });

  test('can run on, and leaves the estimates before it', () => {
    const settings = stored({ start: '2027-04-26', runsOn: true });
    expect(settings.lastPeriodStart).toBe('2027-03-01');
    expect(positionsOn(settings, '2027-03-29', '2027-04-26', '2027-05-24')).toEqual([
      FIRST_DAY,
      FIRST_DAY,
      luteal(29),
    ]);
    expect(expectedPeriod(settings, '2027-05-24')).toBeNull();
  });

  test('gives way to a logged start or a newer estimate nearby, and to a cycle that runs on', () => {
    const estimate = { start: '2027-03-31' };
    const startOf = (settings) => cycleOn(settings, '2027-04-01').start;
    expect(startOf(stored(estimate))).toBe('2027-03-31');
    expect(startOf(stored(estimate, { start: '2027-04-15', estimated: false }))).toBe('2027-03-01');
    expect(
      startOf(stored(estimate, { start: '2027-04-03', updatedAt: '2027-04-02T00:00:00Z' })),
    ).toBe('2027-03-01');
    expect(startOf({ ...stored(estimate), runsOn: true })).toBe('2027-03-01');
  });

  test('lies in a gap of a cycle and 21 days, unless the cycle was paused then', () => {
    expect(gapsWithEstimates(logged('2027-03-01', '2027-04-18'))).toEqual([]);
    const settings = logged('2027-03-01', '2027-04-19');
    const gap = { from: '2027-03-01', to: '2027-04-19', estimate: '2027-03-29' };
    expect(gapsWithEstimates(settings, [{ from: '2027-01-01', to: '2027-02-28' }])).toEqual([gap]);
    expect(gapsWithEstimates(settings, [{ from: '2027-03-20', to: '2027-04-18' }])).toEqual([]);
  });
});

describe('what is tied to the cycle', () => {
  const datesWith = (routine, step, input) =>
    datesOfStep(
      { routines: [routineOf(routine)], steps: stepsOf({ A: step }), ...input },
      'A',
      '2027-03-01',
      '2027-04-30',
    );
  const cycleSettings = logged('2027-03-01', '2027-04-03');

  test('a step on cycle days 14 to 25 follows each start', () => {
    expect(datesWith({}, { cycleDays: { first: 14, last: 25 } }, { cycleSettings })).toEqual([
      ...datesFrom('2027-03-14', 12),
      ...datesFrom('2027-04-16', 12),
    ]);
  });

  test('cycle days with no last day go on until the next period', () => {
    expect(datesWith({ cycleDays: { first: 27 } }, {}, { cycleSettings })).toEqual([
      ...datesFrom('2027-03-27', 7),
      ...datesFrom('2027-04-29', 2),
    ]);
  });

  test('all that the routine and the step have must fit', () => {
    const routine = { cyclePhases: ['ovulatory', 'luteal'], cycleDays: { first: 1, last: 17 } };
    expect(datesWith(routine, { cyclePhases: ['luteal', 'menstrual'] }, { cycleSettings })).toEqual(
      [...march(16, 17), ...datesFrom('2027-04-18', 2)],
    );
  });

  test('with tracking off it is due every day, even if the cycle had been paused', () => {
    const off = { ...cycleSettings, enabled: false, paused: true };
    expect(
      datesWith({}, { cycleDays: { first: 3, last: 3 } }, { cycleSettings: off }),
    ).toHaveLength(61);
  });

  test('a pause takes the phase away from its first day, and leaves the days before', () => {
    const paused = { ...cycleSettings, paused: true };
    const edits = switched('paused', false, ['2027-04-20']);
    expect(cyclePosition(paused, '2027-04-20')).toBeNull();
    expect(whyNoPhase(paused, '2027-04-20')).toBe('paused');
    expect(datesWith({ cycleDays: { first: 1 } }, {}, { cycleSettings: paused, edits })).toEqual(
      datesFrom('2027-03-01', 50),
    );
    expect(datesWith({}, {}, { cycleSettings: paused, edits })).toHaveLength(61);
  });

  test('pauses are listed with their last days', () => {
    const edits = switched('paused', false, march(5, 10, 20));
    expect(cyclePauses({ paused: true }, edits)).toEqual([
      { from: '2027-03-05', to: '2027-03-09' },
      { from: '2027-03-20' },
    ]);
  });
});
