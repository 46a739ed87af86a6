import { RANGES } from '@selfcare/records';
import { turnErrors, withMembers, withParts } from '../../src/forms/routine/turnForm.js';

const turnOf = (days, startDate = '2027-03-01') => ({
  startDate,
  parts: days.map((count, i) => ({ stepId: `step ${i}`, days: count })),
});

test.each([
  [[1, 1, 2], []],
  [[1, RANGES.turnPartDays.maximum], []],
  [[1, 0], ['parts.1.days']],
  [
    ['two', 1.5],
    ['parts.0.days', 'parts.1.days'],
  ],
  [[2, RANGES.turnPartDays.maximum], ['parts']],
  [[1], ['parts']],
])('a turn of %j days has errors in %j', (days, fields) => {
  expect(Object.keys(turnErrors(turnOf(days))).sort()).toEqual(fields);
});

test('a first day that does not exist is named', () => {
  expect(turnErrors(turnOf([1, 1], '2027-02-30'))).toEqual({
    startDate: expect.stringMatching(/first day/i),
  });
});

test('steps that join go last with one day, and the others and the rests stay as they were', () => {
  const rest = { stepId: null, days: 2 };
  const [first, second] = turnOf([3, 4]).parts;
  expect(withMembers({ parts: [first, rest, second] }, ['new', second.stepId]).parts).toEqual([
    rest,
    second,
    { stepId: 'new', days: 1 },
  ]);
});

test('a longer part leaves today where it is, also in a turn that was just moved by a day', () => {
  const startFor = (days) =>
    withParts(turnOf([1, 1, 2], '2027-03-02'), turnOf(days).parts, '2027-03-15').startDate;
  expect(startFor([1, 1, 3])).toBe('2027-03-14');
  expect(startFor([1, 1, ''])).toBe('2027-03-02');
});
