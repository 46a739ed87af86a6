import { byPosition, RANGES } from '@selfcare/records';
import fc from 'fast-check';
import { groupsOf, withGroupMoved } from '../../src/forms/routine/routineForm.js';
import { positioned } from '../../src/store/edits/positions.js';

const { maximum } = RANGES.position;

const ids = (steps) => steps.map(({ id }) => id);

test('any order is kept, whatever positions the steps had', () => {
  const anyPosition = fc.oneof(fc.nat(3), fc.nat(maximum), fc.constant(maximum), fc.constant(null));
  const property = fc.property(fc.array(anyPosition, { maxLength: 12 }), (before) => {
    const steps = before.map((position, i) => ({ id: `step ${(i * 7) % 13}`, position }));
    const after = positioned(steps, ({ position }) => position !== null);
    expect(ids([...after].sort(byPosition))).toEqual(ids(steps));
    for (const { position } of after) {
      expect(Number.isInteger(position) && position >= 0 && position <= maximum).toBe(true);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test.each([
  [0, 3],
  [3, 0],
  [1, 2],
  [2, 1],
])('moving step %i to %i renumbers it alone', (from, to) => {
  const before = positioned(
    [...'abcd'].map((id) => ({ id })),
    () => false,
  );
  const after = positioned(withGroupMoved(groupsOf(before), from, to), () => true);
  const isAsItWas = (step) =>
    before.some(({ id, position }) => id === step.id && position === step.position);
  expect(ids(after.filter((step) => !isAsItWas(step)))).toEqual([before[from].id]);
});
