import { isLive, recordKey } from '@selfcare/records';
import { changeProblems } from '@selfcare/validation/server';
import { generateAccount, recordsByType } from '../bench/account.js';

const today = '2027-03-01';
const changes = generateAccount({ today });
const heavy = recordsByType(changes);

test("the benchmark's account has the stated size", () => {
  const counts = ['routine', 'step', 'product', 'completion'].map(
    (type) => heavy[type].filter(isLive).length,
  );
  expect(counts).toEqual([40, 200, 150, 54_780]);
});

test('each of its records is valid, and there only once', () => {
  expect(changes.flatMap(changeProblems)).toEqual([]);
  const keys = changes.map(({ type, record }) => `${type}/${recordKey(type, record)}`);
  expect(new Set(keys).size).toBe(changes.length);
});

test('without history, it has the same routines and steps', () => {
  const fresh = recordsByType(generateAccount({ today, years: 0 }));
  const contentOf = ({ routine, step }) =>
    [...routine, ...step].filter(isLive).map(({ updatedAt, ...content }) => content);
  expect(contentOf(fresh)).toEqual(contentOf(heavy));
  expect([...fresh.edit, ...fresh.completion]).toEqual([]);
});
