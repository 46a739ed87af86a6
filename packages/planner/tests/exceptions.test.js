import { entriesOf, planDays, planReminders } from '../src/index.js';
import {
  checks,
  datesOfStep,
  march,
  moved,
  onWeekdays,
  routineOf,
  stepIdsOn,
  stepsOf,
} from './support/build.js';

const SUNDAYS = { scheduleOverride: onWeekdays(0) };
const planOf = (steps, more, routine) => ({
  routines: [routineOf(routine)],
  steps: stepsOf(steps),
  ...more,
});
const inMarch = (input, stepId) => datesOfStep(input, stepId, ...march(1, 21));

test.each([
  ['skipped', [moved('Mask', 7, null)], [14, 21]],
  ['moved later', [moved('Mask', 7, 8)], [8, 14, 21]],
  ['moved earlier', [moved('Mask', 14, 12)], [7, 12, 21]],
  ['moved onto its next day', [moved('Mask', 7, 14)], [14, 21]],
  ['moved, and then moved on', [moved('Mask', 7, 8), moved('Mask', 8, 9)], [9, 14, 21]],
  ['moved, and then skipped', [moved('Mask', 7, 8), moved('Mask', 8, null)], [14, 21]],
  ['moved to a day that it had left', [moved('Mask', 7, 8), moved('Mask', 14, 7)], [7, 8, 21]],
  ['moved, and that undone', [{ ...moved('Mask', 7, 8), deletedAt: 'then' }], [7, 14, 21]],
])("Sunday's mask, %s", (_, moves, days) => {
  expect(inMarch(planOf({ Mask: SUNDAYS }, { moves }), 'Mask')).toEqual(march(...days));
});

test('a step that has left stays in its place for a screen that asks, and says where it went', () => {
  const moves = [moved('Mask', 7, 8)];
  const input = planOf({ Mask: SUNDAYS, Rinse: {} }, { moves, keepsMoved: true });
  expect(planDays(input, ...march(7, 8)).map(entriesOf)).toMatchObject([
    [{ stepId: 'Mask', left: moves[0] }, { stepId: 'Rinse' }],
    [{ stepId: 'Mask', arrivals: moves, isAlsoDue: false }, { stepId: 'Rinse' }],
  ]);
});

test("a course's last dose can be moved past its end", () => {
  const input = planOf({ Dose: {} }, { moves: [moved('Dose', 2, 3)] }, { endDate: march(2)[0] });
  expect(inMarch(input, 'Dose')).toEqual(march(1, 3));
});

describe('a pause', () => {
  const pause = { from: '2027-03-08', to: '2027-03-14' };

  test('has nothing due, not even a moved step, hides no check, and ends by itself', () => {
    const happened = { moves: [moved('Mask', 7, 9)], completions: checks('Mask', 10) };
    expect(inMarch(planOf({ Mask: SUNDAYS }, happened, { pause }), 'Mask')).toEqual(march(10, 21));
    expect(stepIdsOn(planOf({ A: {} }, {}, { pause }), '2027-03-15')).toEqual(['A']);
    const endless = planOf({ A: {} }, {}, { pause: { from: pause.from } });
    expect(stepIdsOn(endless, '2030-01-01')).toEqual([]);
  });

  test('loses no step that stays until done and was moved into it', () => {
    const quarterly = { kind: 'monthly', intervalMonths: 3, anchorDate: '2027-03-01' };
    const steps = { Brush: { scheduleOverride: { ...quarterly, staysUntilDone: true } } };
    const on = (today) =>
      stepIdsOn(planOf(steps, { moves: [moved('Brush', 1, 9)], today }, { pause }), today);
    expect(march(5, 9, 15).map(on)).toEqual([[], [], ['Brush']]);
  });

  test('and skips and moves take the reminders with them', () => {
    const routine = { reminderEnabled: true, reminderTime: '08:00', pause };
    const moves = [moved('Mask', 7, 6), moved('Mask', 21, null)];
    const [now, until] = march(1, 31).map(Date.parse);
    const reminders = planReminders(planOf({ Mask: SUNDAYS }, { moves }, routine), {
      now,
      until,
      timeZone: 'UTC',
    });
    expect(reminders.map(({ at }) => new Date(at).getUTCDate())).toEqual([6, 28]);
  });
});

test('an evening reminder at 07:00 rings the next morning only if the night lasts that long', () => {
  const routine = { timeSlot: 'evening', reminderEnabled: true, reminderTime: '07:00' };
  const [now, until] = march(1, 10).map(Date.parse);
  const ringsOn = (nightEnds) =>
    planReminders(planOf({ Mask: SUNDAYS }, {}, { ...routine, startDate: '2027-03-01' }), {
      ...{ now, until, timeZone: 'UTC', nightEnds },
    }).map(({ at }) => new Date(at).getUTCDate());
  expect([ringsOn('04:00'), ringsOn('08:00')]).toEqual([[7], [8]]);
});

describe('instead of', () => {
  const peel = {
    scheduleOverride: { kind: 'monthly', intervalMonths: 1, anchorDate: '2027-03-15' },
    insteadOf: 'Retinal',
  };
  const on15th = (more) => stepIdsOn(planOf({ Retinal: {}, Peel: peel }, more), '2027-03-15');

  test('the peel takes the place of the retinal, unless it is skipped or that is checked', () => {
    expect(on15th({})).toEqual(['Peel']);
    expect(on15th({ moves: [moved('Peel', 15, null)] })).toEqual(['Retinal']);
    expect(on15th({ completions: checks('Retinal', 15) })).toEqual(['Retinal', 'Peel']);
  });

  test('two steps that each stand for the other hide neither', () => {
    const input = planOf({
      A: { insteadOf: 'B' },
      B: { insteadOf: 'A' },
      C: { insteadOf: 'gone' },
    });
    expect(stepIdsOn(input, '2027-03-01')).toEqual(['A', 'B', 'C']);
  });
});
