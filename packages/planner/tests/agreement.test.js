import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import {
  addDays,
  datesFrom,
  nextDates,
  nextPlannedDate,
  nextPlannedDates,
  planDays,
} from '../src/index.js';
import {
  anyCycles,
  anyDate,
  anyLongSchedule,
  anyRoutine,
  SEEDED,
  settingsWith,
} from './support/arbitraries.js';
import { datesOfStep, every, routineOf, stepsOf } from './support/build.js';
import { datesOf, stepOccurrences } from './support/recurrence.js';

const ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
];

function plannedInZone(TZ, cases) {
  const script = fileURLToPath(new URL('support/planFromStdin.js', import.meta.url));
  const options = { input: JSON.stringify(cases), env: { ...process.env, TZ } };
  const { timeZone, dates } = JSON.parse(execFileSync(process.execPath, [script], options));
  expect(timeZone).toBe(TZ);
  return dates;
}

function datesInZone(timeZone, defaultSchedule, from, to) {
  const only = { routine: routineOf({ defaultSchedule }), steps: stepsOf({ A: {} }), from, to };
  return plannedInZone(timeZone, [only])[0][0];
}

test.each(['Europe/Berlin', 'America/Los_Angeles'])('every 7 days, in %s', (zone) => {
  expect(datesInZone(zone, every(7, '2027-03-05'), '2027-03-06', '2027-03-20')).toEqual([
    '2027-03-12',
    '2027-03-19',
  ]);
});

test('every 2 days from a day that has no midnight', () => {
  const dates = datesInZone('America/Santiago', every(2, '2027-09-05'), '2027-09-04', '2027-09-10');
  expect(dates).toEqual(['2027-09-05', '2027-09-07', '2027-09-09']);
});

test.each(ZONES)('a process in %s plans what rrule-temporal expands there', (zone) => {
  const cases = fc
    .sample(fc.tuple(anyRoutine, anyDate), { seed: SEEDED.seed + ZONES.indexOf(zone), numRuns: 80 })
    .map(([whole, from]) => ({ ...whole, from, to: addDays(from, 90) }));
  const expected = cases.map(({ routine, steps, from, to }) =>
    steps.map((step) => datesOf(stepOccurrences(routine, step, from, to, zone))),
  );
  expect(expected.flat(2).length).toBeGreaterThan(1000);
  expect(plannedInZone(zone, cases)).toEqual(expected);
});

test('weeks and months agree with rrule-temporal over three years, with a leap day', () => {
  const [from, to] = ['2027-03-01', '2030-02-28'];
  const steps = stepsOf({ A: {} });
  for (const defaultSchedule of fc.sample(anyLongSchedule, { ...SEEDED, numRuns: 2000 })) {
    const routine = routineOf({ defaultSchedule });
    const found = nextPlannedDates({ routines: [routine], steps }, from, { count: 12 });
    const last = found[11] < to ? found[11] : to;
    expect([defaultSchedule, found.filter((date) => date <= last)]).toEqual([
      defaultSchedule,
      datesOf(stepOccurrences(routine, steps[0], from, last, 'UTC')),
    ]);
  }
});

test('a single day, a range and the next dates agree', () => {
  const anySettings = fc.option(anyCycles.map(settingsWith));
  const property = fc.property(anyRoutine, anySettings, anyDate, (whole, cycleSettings, from) => {
    const { routine, steps } = whole;
    const input = { routines: [routine], steps, cycleSettings };
    const to = addDays(from, 41);
    const oneByOne = datesFrom(from, 42).flatMap((date) => planDays(input, date, date));
    expect(planDays(input, from, to)).toEqual(oneByOne);

    const next = steps.map((step) => nextDates({ routine, step, cycleSettings }, from, 42));
    expect(next.map((dates) => dates.filter((date) => date <= to))).toEqual(
      steps.map(({ id }) => datesOfStep(input, id, from, to)),
    );
    expect(nextPlannedDate(input, from)).toBe(next.flat().sort()[0] ?? null);
  });
  fc.assert(property, SEEDED);
});
