import { isDue, planDays } from '../src/index.js';
import { addMonths, monthOf } from '../src/months.js';
import {
  DAILY,
  datesOfStep,
  every,
  march,
  onWeekdays,
  routineOf,
  stepIdsIn,
  stepIdsOn,
  stepsOf,
  timesAWeek,
  tracking,
} from './support/build.js';

const planOf = (routine, steps) => ({ routines: [routineOf(routine)], steps: stepsOf(steps) });

describe("with only the spec's fields", () => {
  const steps = { A: {}, B: { scheduleOverride: onWeekdays(1, 4) } };

  test('a range has both ends, and each day has the three slots', () => {
    expect(planDays({ routines: [], steps: [] }, ...march(1, 2))).toMatchObject(
      march(1, 2).map((date) => ({ date, morning: [], afternoon: [], evening: [] })),
    );
    expect(planDays(planOf({}, steps), ...march(2, 1))).toEqual([]);
  });

  test('a step follows its override, or else its routine', () => {
    expect(stepIdsOn(planOf({}, steps), '2027-03-02')).toEqual(['A']);
    expect(stepIdsOn(planOf({}, steps), '2027-03-04')).toEqual(['A', 'B']);
  });

  test('an override replaces the default, and is not narrowed by it', () => {
    const input = planOf({ defaultSchedule: onWeekdays(0) }, steps);
    expect(datesOfStep(input, 'B', ...march(1, 7))).toEqual(march(1, 4));
  });

  test.each([DAILY, onWeekdays(1), timesAWeek(1)])(
    '$kind is due before its anchor and before the routine was made',
    (defaultSchedule) => {
      expect(stepIdsOn(planOf({ defaultSchedule }, { A: {} }), '1969-12-29')).toEqual(['A']);
    },
  );

  test('everyNDays is not due before its anchor', () => {
    const input = planOf({ defaultSchedule: every(3, '2027-03-07') }, { A: {} });
    expect(datesOfStep(input, 'A', ...march(1, 13))).toEqual(march(7, 10, 13));
  });

  test.each([
    [1, [1]],
    [2, [1, 4]],
    [3, [1, 3, 5]],
    [4, [1, 2, 4, 6]],
    [5, [1, 2, 3, 5, 6]],
    [6, [1, 2, 3, 4, 5, 6]],
  ])('%i times a week falls on fixed days', (times, days) => {
    const input = planOf({ defaultSchedule: timesAWeek(times) }, { A: {} });
    expect(datesOfStep(input, 'A', ...march(1, 7))).toEqual(march(...days));
  });

  test.each([{ isActive: false }, { deletedAt: '2027-03-01T00:00:00.000Z' }])(
    'a routine with %j shows nothing',
    (routine) => expect(stepIdsOn(planOf(routine, steps), '2027-03-04')).toEqual([]),
  );

  test('a removed step, and one without its routine, are left out', () => {
    const input = planOf({}, { A: { deletedAt: '2027-03-01T00:00:00Z' }, B: { routineId: 'x' } });
    expect(stepIdsOn(input, '2027-03-04')).toEqual([]);
  });

  test('phases filter while tracking is on, and only then', () => {
    const input = planOf({ cyclePhases: ['menstrual', 'ovulatory'] }, { A: {} });
    const datesWith = (cycleSettings) =>
      datesOfStep({ ...input, cycleSettings }, 'A', ...march(1, 28));
    expect(datesWith(tracking('2027-03-01'))).toEqual(march(1, 2, 3, 4, 5, 13, 14, 15));
    expect(datesWith(tracking(null))).toEqual([]);
    for (const off of [undefined, null, tracking('2027-03-01', { enabled: false })]) {
      expect(datesWith(off)).toHaveLength(28);
    }
  });

  test('a past day lists the completions of a routine that is switched off', () => {
    const completions = [{ stepId: 'A', date: '2027-03-02' }];
    const input = { ...planOf({ isActive: false }, steps), completions, today: '2027-03-05' };
    expect(datesOfStep(input, 'A', ...march(1, 9))).toEqual(march(2));
  });

  test('a kind from a later release is never due, and the other steps are planned', () => {
    expect(isDue({ kind: 'lunar' }, '2027-03-01')).toBe(false);
    const later = {
      A: {},
      B: { scheduleOverride: { kind: 'lunar' } },
      C: { timeSlotOverride: 'night' },
    };
    expect(stepIdsOn(planOf({}, later), '2027-03-01')).toEqual(['A', 'C']);
  });

  test('every day lists a step that was checked on it, due or not, and removed or not', () => {
    const completions = march(2, 5, 6).flatMap((date) =>
      ['B', 'C'].map((stepId) => ({ stepId, date })),
    );
    const input = {
      ...planOf({}, { ...steps, C: { deletedAt: '2027-03-01T00:00:00Z' } }),
      completions,
      today: '2027-03-05',
    };
    expect(datesOfStep(input, 'B', ...march(1, 7))).toEqual(march(1, 2, 4, 5, 6));
    expect(datesOfStep(input, 'C', ...march(1, 7))).toEqual(march(2, 5, 6));
  });
});

describe('routines that people follow', () => {
  test('21 days on and 7 off', () => {
    const input = planOf({ defaultSchedule: every(28, '2027-03-01', 21) }, { pill: {} });
    const firstThreeWeeks = Array.from({ length: 21 }, (_, i) => i + 1);
    expect(datesOfStep(input, 'pill', '2027-02-01', '2027-03-29')).toEqual(
      march(...firstThreeWeeks, 29),
    );
  });

  test('a taper lists one dose a day, then nothing', () => {
    const dose = (first, last) => ({ startDate: march(first)[0], endDate: march(last)[0] });
    const input = planOf({}, { '40 mg': dose(1, 3), '30 mg': dose(4, 10), '20 mg': dose(11, 17) });
    const doses = march(3, 4, 5, 17, 18).map((date) => stepIdsOn(input, date));
    expect(doses).toEqual([['40 mg'], ['30 mg'], ['30 mg'], ['20 mg'], []]);
  });

  test('a morning and an evening dose for seven days', () => {
    const course = { startDate: '2027-03-01', endDate: '2027-03-07' };
    const input = planOf(course, { first: {}, second: { timeSlotOverride: 'evening' } });
    const [seventh, eighth] = planDays(input, ...march(7, 8));
    expect([seventh.morning, seventh.evening].map(stepIdsIn)).toEqual([['first'], ['second']]);
    expect([eighth.morning, eighth.evening]).toEqual([[], []]);
  });

  test("a step's dates cannot reach outside its routine's", () => {
    const step = { startDate: '2027-03-01', endDate: '2027-03-09' };
    const input = planOf({ startDate: '2027-03-03', endDate: '2027-03-04' }, { step });
    expect(datesOfStep(input, 'step', ...march(1, 9))).toEqual(march(3, 4));
  });
});

describe('order in a slot', () => {
  test('routines by reminder time, those without one last, then oldest first', () => {
    const routines = [
      { id: 'new', createdAt: '2027-02-01T00:00:00Z' },
      { id: 'silenced', createdAt: '2027-01-15T00:00:00Z', reminderTime: '05:00' },
      { id: 'late', reminderEnabled: true, reminderTime: '23:59' },
      { id: 'old', createdAt: '2027-01-15T01:00:00+02:00' },
      {
        id: 'early',
        createdAt: '2027-02-02T00:00:00Z',
        reminderEnabled: true,
        reminderTime: '06:30',
      },
    ].map(routineOf);
    const steps = routines.flatMap(({ id }) => stepsOf({ [id]: {} }, id));
    expect(stepIdsOn({ routines, steps }, '2027-03-01')).toEqual([
      'early',
      'late',
      'old',
      'silenced',
      'new',
    ]);
  });

  test('steps by position, and a tie the same way in any order of input', () => {
    const input = planOf({}, { c: { position: 10 }, b: { position: 2 }, a: { position: 2 } });
    expect(stepIdsOn(input, '2027-03-01')).toEqual(['a', 'b', 'c']);
    input.steps.reverse();
    expect(stepIdsOn(input, '2027-03-01')).toEqual(['a', 'b', 'c']);
  });
});

describe('past days', () => {
  const edit = (firstDay, value, editedAt) => ({
    of: 'step',
    key: 'A',
    field: 'title',
    value,
    firstDay,
    editedAt,
  });

  test('after a journey west, the later edit stands although its date is earlier', () => {
    const edits = [
      edit('1900-01-01', 'first', '2027-01-01T00:00:00Z'),
      edit('2027-03-03', 'in Tokyo', '2027-03-02T16:00:00Z'),
      edit('2027-03-02', 'in Honolulu', '2027-03-03T01:00:00Z'),
      edit('2027-03-05', 'last', '2027-03-05T20:00:00Z'),
    ];
    const input = planOf({}, { A: { title: 'last' } });
    const days = planDays({ ...input, edits, today: '2027-03-09' }, ...march(1, 5));
    expect(days.map(({ morning }) => morning[0].step.title)).toEqual([
      'first',
      'in Honolulu',
      'in Honolulu',
      'in Honolulu',
      'last',
    ]);
  });

  test('while a routine was off, only its completions are listed', () => {
    const completions = [{ stepId: 'A', date: '2027-03-02' }];
    const edits = [
      edit(undefined, false, '2027-01-01T00:00:00Z'),
      edit('2027-03-04', true, '2027-03-04T08:00:00Z'),
    ].map((each) => ({ ...each, of: 'routine', key: 'routine', field: 'isActive' }));
    const input = { ...planOf({}, { A: {} }), edits, completions };
    expect(datesOfStep({ ...input, today: '2027-03-09' }, 'A', ...march(1, 5))).toEqual(
      march(2, 4, 5),
    );
  });
});

test('calendar arithmetic knows leap days and short months', () => {
  expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
  expect(monthOf('2027-02-10')).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});
