import fc from 'fast-check';
import { addDays, applyTurn, daysBetween, effectiveSchedule, startingOn } from '../src/index.js';
import { anyDate, anyRoutine, SEEDED } from './support/arbitraries.js';
import { datesOfStep, every, march, onWeekdays, routineOf, stepsOf } from './support/build.js';

const datesIn = ({ routine, steps }, stepId, from) =>
  datesOfStep({ routines: [routine], steps }, stepId, from, addDays(from, 60));

test('a shared routine plays out from its new start as it did from its own', () => {
  const started = anyRoutine.filter(({ routine }) => routine.startDate);
  const property = fc.property(started, anyDate, (whole, today) => {
    const copy = startingOn(whole, today);
    const offsets = (of, stepId) =>
      datesIn(of, stepId, of.routine.startDate).map((date) =>
        daysBetween(of.routine.startDate, date),
      );
    expect(copy.routine.startDate).toBe(today);
    for (const step of whole.steps) {
      if (!['daily', 'everyNDays'].includes(effectiveSchedule(whole.routine, step).kind)) continue;
      expect(offsets(copy, step.id)).toEqual(offsets(whole, step.id));
    }
  });
  fc.assert(property, SEEDED);
});

test('a copy never ends before it starts', () => {
  const property = fc.property(anyRoutine, anyDate, (whole, today) => {
    const { routine } = startingOn(whole, today);
    expect((routine.endDate ?? today) >= routine.startDate).toBe(true);
  });
  fc.assert(property, SEEDED);
});

test('without a start date, the earliest anchor moves to today; weekdays stay', () => {
  const steps = stepsOf({
    second: { scheduleOverride: every(40, '2026-01-02') },
    first: { scheduleOverride: every(40, '2026-01-01') },
    mondays: { scheduleOverride: onWeekdays(1) },
  });
  const copy = startingOn({ routine: routineOf(), steps }, '2027-03-03');
  expect(steps.map(({ id }) => datesIn(copy, id, '2027-03-01')[0])).toEqual(march(4, 3, 8));
});

test('a routine with only an end keeps the days that it has left', () => {
  const whole = { routine: routineOf({ endDate: '2027-03-05' }), steps: stepsOf({ A: {} }) };
  expect(datesIn(startingOn(whole, '2027-03-03'), 'A', '2027-03-01')).toEqual(march(3, 4, 5));
});

describe('a turn that was added long after the start', () => {
  const parts = [
    { stepId: 'a', days: 1 },
    { stepId: 'b', days: 2 },
  ];
  const whole = {
    routine: routineOf({ startDate: '2027-01-01' }),
    steps: applyTurn([{ id: 'a' }, { id: 'b' }], { startDate: '2027-03-03', parts }),
  };
  const anchorsWhenShared = (sharedOn) =>
    startingOn(whole, '2027-06-01', sharedOn).steps.map((step) => step.scheduleOverride.anchorDate);

  test('begins in the first round of the copy, if it was running', () => {
    expect(anchorsWhenShared('2027-03-10')).toEqual(['2027-06-02', '2027-06-03']);
  });

  test('keeps its distance from the start, if it had not begun', () => {
    expect(anchorsWhenShared('2027-03-02')).toEqual(['2027-08-01', '2027-08-02']);
  });
});

describe('a pattern that was chosen long after the start', () => {
  const steps = stepsOf({ A: {}, B: { scheduleOverride: every(3, '2027-05-22') } });
  const firstDates = (fields, sharedOn) => {
    const routine = routineOf({
      startDate: '2027-03-01',
      defaultSchedule: every(2, '2027-05-20'),
      ...fields,
    });
    const copy = startingOn({ routine, steps }, '2027-06-01', sharedOn);
    return copy.steps.map((step) => effectiveSchedule(copy.routine, step).anchorDate);
  };

  test('begins in the first round of the copy, if it was running', () => {
    expect(firstDates({}, '2027-05-25')).toEqual(['2027-06-01', '2027-06-02']);
    expect(firstDates({}, '2027-05-21')).toEqual(['2027-06-01', '2027-08-22']);
  });

  test('keeps its place in a course', () => {
    expect(firstDates({ endDate: '2027-06-30' }, '2027-05-25')).toEqual([
      '2027-08-20',
      '2027-08-22',
    ]);
  });
});
