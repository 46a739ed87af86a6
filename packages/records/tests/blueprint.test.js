import { blueprintOf } from '../src/index.js';

test('a blueprint has the plan in order, and nothing personal', () => {
  const routine = { id: 'r', userId: 'u', name: 'Evening', reminderTime: '21:00', endDate: null };
  const steps = [
    { id: 'c', routineId: 'r', position: 1, title: 'Third' },
    { id: 'b', routineId: 'r', position: 0, title: 'Second', note: null },
    { id: 'a', routineId: 'r', position: 0, title: 'First', addedOn: '2027-03-01' },
  ];
  expect(blueprintOf(routine, steps)).toEqual({
    routine: { name: 'Evening' },
    steps: [
      { position: 0, title: 'First' },
      { position: 0, title: 'Second' },
      { position: 1, title: 'Third' },
    ],
  });
  expect(steps[0].id).toBe('c');
});
