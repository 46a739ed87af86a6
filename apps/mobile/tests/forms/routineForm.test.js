import { randomUUID as newId } from 'node:crypto';
import { readTurn } from '@selfcare/planner';
import { EXAMPLES, fromExample } from '../../src/forms/routine/examples.js';
import { newRoutine } from '../../src/forms/routine/newRoutine.js';
import {
  canBePlanned,
  firstDayFor,
  isDraftValid,
  withoutStep,
  withStart,
} from '../../src/forms/routine/routineForm.js';
import { keepingPlace, newSchedule } from '../../src/forms/routine/scheduleForm.js';
import { march } from '../store/support/person.js';

const TODAY = march(10);
const draftOf = (example, fields) => ({
  ...fromExample(example, { ...newRoutine(newId(), TODAY), ...fields }, { firstDay: TODAY, newId }),
  isNew: true,
});
const skinCycling = () => draftOf(EXAMPLES.find(({ routine }) => routine.name === 'Skin cycling'));
const startingOn = (draft, date) => ({ ...draft, ...withStart(draft, date) });
const anchorsOf = ({ routine, steps }) =>
  [routine.defaultSchedule, ...steps.map((step) => step.scheduleOverride)]
    .filter(Boolean)
    .map(({ anchorDate }) => anchorDate);

describe('an example', () => {
  test.each(EXAMPLES)('$routine.name can be saved as it is', (example) => {
    expect(isDraftValid(draftOf(example))).toBe(true);
  });

  test('keeps a name that was typed before it was picked', () => {
    expect(draftOf(EXAMPLES[0], { name: 'Mine' }).routine.name).toBe('Mine');
  });

  test('with a turn starts it on the first day', () => {
    const { startDate, parts } = readTurn(skinCycling().steps);
    expect([startDate, parts.map(({ days }) => days)]).toEqual([TODAY, [1, 1, 2]]);
  });
});

describe('another start date', () => {
  test("moves a new routine's patterns along, and its turn as a whole", () => {
    expect(anchorsOf(startingOn(skinCycling(), march(20)))).toEqual([20, 20, 21, 22].map(march));
  });

  test('still moves them after the date was half typed or cleared', () => {
    const typed = ['unreadable', null, march(3)].reduce(startingOn, skinCycling());
    expect(anchorsOf(typed)).toEqual([3, 3, 4, 5].map(march));
  });

  test('leaves a pattern that was given a first day of its own', () => {
    const draft = draftOf(EXAMPLES[0], { defaultSchedule: newSchedule('everyNDays', march(12)) });
    expect(anchorsOf(startingOn(draft, march(3)))).toEqual([march(12)]);
  });

  test('leaves the patterns of a saved routine', () => {
    const moved = startingOn({ ...skinCycling(), isNew: false }, march(3));
    expect(moved.routine.startDate).toBe(march(3));
    expect(anchorsOf(moved)).toEqual([10, 10, 11, 12].map(march));
  });
});

test.each([
  ['a new routine that starts earlier', true, march(3), march(3)],
  ['a saved routine that has started', false, march(3), TODAY],
  ['a saved routine that starts later', false, march(20), march(20)],
  ['a routine with no start', true, null, TODAY],
])('the first day of a new pattern, in %s', (_, isNew, startDate, firstDay) => {
  expect(firstDayFor({ routine: { startDate }, isNew }, TODAY)).toBe(firstDay);
});

describe('a pattern that gets another length', () => {
  const pill = { kind: 'everyNDays', intervalDays: 28, daysOn: 21, anchorDate: '2026-12-07' };

  test.each([
    ['keeps today as day 10 of the pack', 25, march(10), march(1)],
    ['starts a pack today if today is past its new end', 25, march(27), march(27)],
    ['keeps its first day if it has not begun', 25, '2026-12-01', pill.anchorDate],
    ['has its first day again with its old length', 28, march(10), pill.anchorDate],
    ['keeps its first day while the length is half typed', null, march(10), pill.anchorDate],
  ])('%s', (_, intervalDays, today, anchorDate) => {
    expect(keepingPlace(pill, { ...pill, intervalDays }, today)).toEqual({
      ...pill,
      intervalDays,
      anchorDate,
    });
  });
});

test('a half-typed pattern is not previewed, even while the name is still empty', () => {
  const defaultSchedule = { kind: 'everyNDays', daysOn: 21, intervalDays: null, anchorDate: TODAY };
  const routine = newRoutine(newId(), TODAY);
  expect(canBePlanned(routine)).toBe(true);
  expect(canBePlanned({ ...routine, defaultSchedule })).toBe(false);
  expect(canBePlanned(routine, { id: newId(), title: '', scheduleOverride: defaultSchedule })).toBe(
    false,
  );
});

describe('removing a step', () => {
  test('leaves the last of a turn with its days, as a schedule of its own', () => {
    const { steps } = skinCycling();
    const two = withoutStep(steps, steps[1]);
    expect(readTurn(two).parts.filter(({ stepId }) => stepId)).toHaveLength(2);
    const one = withoutStep(two, steps[2]);
    expect(readTurn(one)).toBeNull();
    expect(one[1].scheduleOverride).toEqual(steps[3].scheduleOverride);
  });

  test('leaves no step taking its place', () => {
    const steps = [{ id: 'a' }, { id: 'b', insteadOf: 'a' }, { id: 'c', insteadOf: 'b' }];
    expect(withoutStep(steps, steps[0]).map(({ insteadOf }) => insteadOf)).toEqual([null, 'b']);
  });
});
