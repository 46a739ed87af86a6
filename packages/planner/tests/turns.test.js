import fc from 'fast-check';
import { addDays, applyTurn, datesFrom, readTurn, turnLength, turnProblem } from '../src/index.js';
import { anyDate, SEEDED } from './support/arbitraries.js';
import { datesOfStep, every, march, routineOf, stepIdsOn, stepsOf } from './support/build.js';

const planOf = (steps) => ({ routines: [routineOf()], steps });
const part = (stepId, days = 1) => ({ stepId, days });

const STEPS = stepsOf({ cleanse: {}, exfoliate: {}, retinoid: {}, recovery: {} });
const SKIN_CYCLING = {
  startDate: '2027-03-01',
  parts: [part('exfoliate'), part('retinoid'), part('recovery', 2)],
};

test('skin cycling', () => {
  const input = planOf(applyTurn(STEPS, SKIN_CYCLING));
  expect(STEPS.map(({ id }) => datesOfStep(input, id, ...march(1, 8)))).toEqual([
    march(1, 2, 3, 4, 5, 6, 7, 8),
    march(1, 5),
    march(2, 6),
    march(3, 4, 7, 8),
  ]);
});

describe('any turn', () => {
  const anyDays = fc.tuple(fc.integer({ min: 1, max: 7 }), fc.nat(3));
  const anyTurn = fc
    .tuple(
      anyDate,
      fc.shuffledSubarray(STEPS, { minLength: 1 }),
      fc.array(anyDays, { minLength: 4 }),
    )
    .map(([startDate, members, lengths]) => ({
      startDate,
      parts: members
        .flatMap(({ id }, i) => [part(id, lengths[i][0]), part(null, lengths[i][1])])
        .filter(({ days }) => days > 0),
    }))
    .filter((turn) => !turnProblem(turn));
  const holds = (check) => fc.assert(fc.property(anyTurn, check), SEEDED);

  test('reads back as it was written', () => {
    holds((turn) => expect(readTurn(applyTurn(STEPS, turn))).toEqual(turn));
  });

  test.each([0, 1, -1])('shifted by %i, gives each day to its one step or to rest', (shift) => {
    holds((turn) => {
      const startDate = addDays(turn.startDate, shift);
      const written = applyTurn(STEPS, turn);
      const steps = applyTurn(written, { ...readTurn(written), startDate });
      const input = planOf(steps.filter(({ takesTurns }) => takesTurns));
      const round = turn.parts.flatMap(({ stepId, days }) =>
        Array(days).fill(stepId ? [stepId] : []),
      );
      const dates = datesFrom(addDays(startDate, -1), 1 + 2 * turnLength(turn));
      expect(dates.map((date) => stepIdsOn(input, date))).toEqual([[], ...round, ...round]);
    });
  });
});

test('a step that leaves the turn inherits again, and other overrides stay', () => {
  const own = stepsOf({ mask: { scheduleOverride: every(3, '2027-03-01') } });
  const steps = applyTurn(applyTurn([...STEPS, ...own], SKIN_CYCLING), null);
  expect(steps.filter(({ scheduleOverride }) => scheduleOverride)).toEqual(own);
  expect(readTurn(steps)).toBeNull();
});

test('a Sunday step that joined a turn goes back to Sundays, or keeps its days from the turn', () => {
  const sundays = { kind: 'weekdays', weekdays: [0] };
  const steps = STEPS.map((step) =>
    step.id === 'exfoliate' ? { ...step, scheduleOverride: sundays } : step,
  );
  const turned = applyTurn(applyTurn(steps, SKIN_CYCLING), SKIN_CYCLING);
  const datesAfter = (options) =>
    datesOfStep(planOf(applyTurn(turned, null, options)), 'exfoliate', ...march(1, 8));
  expect(datesAfter()).toEqual(march(7));
  expect(datesAfter({ keepsDays: true })).toEqual(march(1, 5));
});

test("a removed step's days become rest", () => {
  const steps = applyTurn(STEPS, SKIN_CYCLING).filter(({ id }) => id !== 'retinoid');
  expect(readTurn(steps).parts).toEqual([part('exfoliate'), part(null), part('recovery', 2)]);
});

test('a turn needs two parts with a step among them, and 90 days at most', () => {
  expect(turnProblem({ parts: [part('a', 3)] })).toMatch('two steps');
  expect(turnProblem({ parts: [part(null), part(null)] })).toMatch('two steps');
  expect(turnProblem({ parts: [part('a', 45), part(null, 45)] })).toBeNull();
  expect(turnProblem({ parts: [part('a', 45), part('b', 46)] })).toMatch('90 days');
});
