import fc from 'fast-check';
import { addDays, applyRamp, canReplace, datesFrom, readRamp, startingOn } from '../src/index.js';
import { anyDate, SEEDED } from './support/arbitraries.js';
import {
  checks,
  datesOfStep,
  every,
  march,
  onWeekdays,
  routineOf,
  stepIdsOn,
  stepsOf,
} from './support/build.js';

const times = (timesPerWeek) => ({ kind: 'timesPerWeek', timesPerWeek });
const stage = (stepId, schedule, days) => ({ stepId, title: 'Retinoid', schedule, days });
const planOf = (steps) => ({ routines: [routineOf()], steps });

const STEPS = stepsOf({ first: { note: 'A pea-sized amount' }, cream: {} });
const RAMP = {
  id: 'ramp',
  startDate: '2027-03-01',
  stages: [stage('first', times(2), 14), stage('second', times(3), 14), stage('third', null, null)],
};

const datesOfRamp = (input, from, to) =>
  RAMP.stages.flatMap(({ stepId }) => datesOfStep(input, stepId, from, to));

test('twice a week for two weeks, three times for two, then nightly', () => {
  const steps = applyRamp(STEPS, RAMP);
  expect(datesOfRamp(planOf(steps), ...march(1, 30))).toEqual(
    march(1, 4, 8, 11, 15, 17, 19, 22, 24, 26, 29, 30),
  );
  expect(steps.map(({ id, note }) => note ?? id)).toEqual([
    ...Array(3).fill(STEPS[0].note),
    'cream',
  ]);
});

test('any daily taper has one stage on each day, reads back, and is written again unchanged', () => {
  const anyLengths = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 2, maxLength: 6 });
  const property = fc.property(anyDate, anyLengths, (startDate, lengths) => {
    const stages = lengths.map((days, i) => stage(i === 0 ? 'first' : `stage ${i}`, null, days));
    const ramp = { id: 'ramp', startDate, stages };
    const steps = applyRamp(STEPS.slice(0, 1), ramp);
    const days = stages.flatMap(({ stepId, days: count }) => Array(count).fill([stepId]));
    const dates = datesFrom(addDays(startDate, -1), days.length + 2);
    expect(dates.map((date) => stepIdsOn(planOf(steps), date))).toEqual([[], ...days, []]);
    expect(readRamp(steps, 'ramp')).toEqual(ramp);
    expect(applyRamp(steps, ramp)).toEqual(steps);
  });
  fc.assert(property, SEEDED);
});

test('with one stage left it is a plain step, and what replaced a removed stage replaces that', () => {
  const peel = { id: 'peel', insteadOf: 'third' };
  const steps = applyRamp([...applyRamp(STEPS, RAMP), peel], {
    ...RAMP,
    stages: [stage('first', null, null)],
  });
  expect(steps).toMatchObject([
    { rampId: null, endDate: null },
    { id: 'cream' },
    { insteadOf: 'first' },
  ]);
});

test('a step that takes the place of one stage takes the place of all, and none can take its own', () => {
  const [peel] = stepsOf({ peel: { insteadOf: 'first', scheduleOverride: onWeekdays(1) } });
  const steps = [...applyRamp(STEPS, RAMP), peel];
  expect(datesOfRamp(planOf(steps), ...march(1, 30))).toEqual(march(4, 11, 17, 19, 24, 26, 30));
  const [first, second, , cream] = steps;
  expect([peel, first, cream].map((other) => canReplace(second, other, steps))).toEqual([
    false,
    false,
    true,
  ]);
});

test.each([
  ['begins with the copy, if it was under way', '2027-03-20', {}, '2027-06-07'],
  ['keeps its distance, if it had not begun', '2027-02-20', {}, '2027-07-05'],
  ['keeps its place in a course', '2027-03-20', { endDate: '2027-05-01' }, '2027-07-05'],
])('a ramp that came long after the start %s', (_, sharedOn, fields, startDate) => {
  const routine = routineOf({ startDate: '2027-02-01', ...fields });
  const { steps } = startingOn({ routine, steps: applyRamp(STEPS, RAMP) }, '2027-06-07', sharedOn);
  expect(readRamp(steps, 'ramp')).toMatchObject({ ...RAMP, startDate });
});

describe('a change of dose keeps the days of the step', () => {
  const doses = (schedule) =>
    applyRamp(stepsOf({ first: { scheduleOverride: schedule } }), {
      ...RAMP,
      startDate: '2027-03-02',
      stages: [
        stage('first', schedule, 7),
        stage('second', schedule, 7),
        stage('third', schedule, 7),
      ],
    });

  test('every 3 days, also when a stage is made longer', () => {
    const steps = doses(every(3, '2027-03-01'));
    expect(datesOfRamp(planOf(steps), ...march(2, 20))).toEqual(march(4, 7, 10, 13, 16, 19));
    const ramp = readRamp(steps, 'ramp');
    ramp.stages[0].days = 14;
    expect(datesOfRamp(planOf(applyRamp(steps, ramp)), ...march(2, 20))).toEqual(
      march(4, 7, 10, 13, 16, 19),
    );
  });

  test('5 days after the last time, whichever dose that was', () => {
    const steps = doses({ ...every(5, '2027-03-02'), fromLastDone: true });
    const input = { ...planOf(steps), completions: checks('first', 8), today: '2027-03-09' };
    expect(datesOfRamp(input, ...march(9, 20))).toEqual(march(13, 18));
  });
});
