import { nextDates, nextPlannedDate, whyNeverDue, whyNotToday } from '../src/index.js';
import {
  every,
  march,
  onWeekdays,
  routineOf,
  stepsOf,
  timesAWeek,
  tracking,
} from './support/build.js';

const TODAY = '2027-03-10';

test('next dates begin with today, and stop at the end date', () => {
  const routine = routineOf({ defaultSchedule: timesAWeek(3), endDate: '2027-03-15' });
  expect(nextDates({ routine }, TODAY, 2)).toEqual(march(10, 12));
  expect(nextDates({ routine }, TODAY, 9)).toEqual(march(10, 12, 15));
});

test('a first date is found however far away it is', () => {
  const routine = routineOf({ defaultSchedule: every(90, '2060-01-01') });
  expect(nextDates({ routine }, TODAY, 1)).toEqual(['2060-01-01']);
});

test('a schedule and a phase that meet only after years are found to meet', () => {
  const routine = routineOf({
    defaultSchedule: every(81, '2027-03-03'),
    cyclePhases: ['menstrual'],
  });
  const cycleSettings = tracking('2027-03-01', { cycleLength: 40, periodLength: 2 });
  expect(nextDates({ routine, cycleSettings }, TODAY, 1)).toEqual(['2035-08-06']);
});

test('the next planned date ignores what is off or removed', () => {
  const routines = [routineOf(), routineOf({ id: 'off', isActive: false })];
  const steps = [
    ...stepsOf({ gone: { deletedAt: '2027-03-01T00:00:00Z' }, A: { startDate: '2027-03-20' } }),
    ...stepsOf({ B: {} }, 'off'),
  ];
  expect(nextPlannedDate({ routines, steps }, TODAY)).toBe('2027-03-20');
  expect(nextPlannedDate({ routines, steps: [] }, TODAY)).toBeNull();
});

describe('why a step is never due', () => {
  const ovulatory = { cyclePhases: ['ovulatory'] };

  test('these lengths have no ovulatory day', () => {
    const cycleSettings = tracking('2027-03-01', { cycleLength: 21, periodLength: 10 });
    expect(whyNeverDue({ routine: routineOf(ovulatory), cycleSettings }, TODAY)).toBe('phases');
  });

  test('after a Sunday start, twice a week never meets the ovulatory days', () => {
    const routine = routineOf({ ...ovulatory, defaultSchedule: timesAWeek(2) });
    expect(whyNeverDue({ routine, cycleSettings: tracking('2027-03-07') }, TODAY)).toBe('phases');
    expect(whyNeverDue({ routine, cycleSettings: tracking('2027-03-08') }, TODAY)).toBeNull();
    expect(whyNeverDue({ routine }, TODAY)).toBeNull();
  });

  test.each([{ paused: true }, { runsOn: true }, { irregular: true }, { lastPeriodStart: null }])(
    'with %j, the next period is awaited, unless no cycle could fit',
    (fields) => {
      const cycleSettings = tracking('2027-03-01', fields);
      const routine = routineOf({ cyclePhases: ['menstrual'] });
      expect(whyNeverDue({ routine, cycleSettings }, TODAY)).toBe('awaitsCycle');
      expect(whyNeverDue({ routine, step: ovulatory, cycleSettings }, TODAY)).toBe('phases');
      expect(whyNotToday({ routine, steps: stepsOf({ A: {} }), cycleSettings }, TODAY)).toEqual({
        reason: 'awaitsCycle',
      });
    },
  );

  test.each([
    ['ended', {}, { endDate: '2027-03-09' }],
    ['startsAfterRoutine', { endDate: '2027-03-20' }, { startDate: '2027-03-21' }],
    ['endsBeforeRoutine', { startDate: '2027-03-20' }, { endDate: '2027-03-19' }],
    [
      'weekdays',
      {},
      {
        scheduleOverride: {
          kind: 'everyNWeeks',
          intervalWeeks: 2,
          anchorDate: '2027-03-01',
          daysOn: 2,
          weekdays: [5],
        },
      },
    ],
    [null, { defaultSchedule: { kind: 'asNeeded' } }, {}],
    ['dates', { endDate: '2027-03-14' }, { scheduleOverride: onWeekdays(1) }],
    [null, {}, { endDate: TODAY }],
  ])('%s: a routine with %j, a step with %j', (reason, routine, step) => {
    expect(whyNeverDue({ routine: routineOf(routine), step }, TODAY)).toBe(reason);
  });

  const fourth = { scheduleOverride: { kind: 'everyNthTime', intervalTimes: 4 } };
  test.each([
    [null, {}, { A: fourth, B: {} }],
    ['nothingToCount', {}, { A: fourth, B: { scheduleOverride: onWeekdays(1) } }],
    ['routineAsNeeded', { defaultSchedule: { kind: 'asNeeded' } }, { A: fourth, B: {} }],
    ['dates', { endDate: '2027-03-12' }, { A: fourth, B: {} }],
    ['replaced', {}, { A: {}, B: { insteadOf: 'A' } }],
    [null, {}, { A: {}, B: { insteadOf: 'A', ...fourth } }],
    [
      null,
      {},
      { A: {}, B: { insteadOf: 'A' }, C: { insteadOf: 'B', scheduleOverride: onWeekdays(1) } },
    ],
  ])('%s: a routine with %j, and the first of %j', (reason, routine, fieldsById) => {
    const steps = stepsOf(fieldsById);
    expect(whyNeverDue({ routine: routineOf(routine), step: steps[0], steps }, TODAY)).toBe(reason);
  });
});

describe('why a routine is not on Today', () => {
  const why = (routine, steps = stepsOf({ A: {} })) =>
    whyNotToday(
      { routine: routineOf(routine), steps, cycleSettings: tracking('2027-03-01') },
      TODAY,
    );

  test.each([
    [{}, null],
    [{ isActive: false }, null],
    [{ endDate: '2027-03-09' }, { reason: 'ended', date: '2027-03-09' }],
    [{ startDate: '2027-03-12' }, { reason: 'notStarted', date: '2027-03-12' }],
    [{ defaultSchedule: onWeekdays(1) }, { reason: 'schedule', date: '2027-03-15' }],
    [{ cyclePhases: ['luteal'] }, { reason: 'phase', phase: 'luteal', date: '2027-03-16' }],
    [{ cycleDays: { first: 20 } }, { reason: 'schedule', date: '2027-03-20' }],
    [{ cyclePhases: ['ovulatory'], defaultSchedule: onWeekdays(3) }, { reason: 'never' }],
  ])('%j', (routine, expected) => expect(why(routine)).toEqual(expected));

  test('it has no steps', () => expect(why({}, [])).toEqual({ reason: 'empty' }));
});
