import Store from 'expo-sqlite/kv-store';
import { storage } from '../../../src/services/storage';

// Writes take longer than reads, so calls that overlapped would end out of order.
const [READ_MS, WRITE_MS] = [1, 50];
const after = (ms, work) => async (argument) => {
  await new Promise((resolve) => setTimeout(resolve, ms));
  return work(argument);
};

beforeEach(() => {
  const values = new Map();
  Object.assign(Store, {
    multiSet: jest.fn(after(WRITE_MS, (pairs) => pairs.forEach((pair) => values.set(...pair)))),
    multiRemove: after(WRITE_MS, (keys) => keys.forEach((key) => values.delete(key))),
    multiGet: after(READ_MS, (keys) => keys.map((key) => [key, values.get(key) ?? null])),
    getAllKeys: after(READ_MS, () => [...values.keys()]),
  });
});

async function outcomesOf(calls) {
  const outcomes = Promise.allSettled(calls);
  await jest.runAllTimersAsync();
  return (await outcomes).map(({ value, reason }) => value ?? reason?.message);
}

test('calls run one at a time, in the order in which they were made', async () => {
  const [, read, , keys] = await outcomesOf([
    storage.setMany(Object.entries({ a: '1', b: '2' })),
    storage.getMany(['b', 'missing', 'a']),
    storage.removeMany(['a']),
    storage.keys(),
  ]);
  expect(read).toEqual(['2', null, '1']);
  expect(keys).toEqual(['b']);
});

test('a failed write is reported, and the calls behind it go on', async () => {
  Store.multiSet.mockRejectedValueOnce(new Error('The disk is full.'));
  const calls = [storage.setMany([['a', '1']]), storage.setMany([['b', '2']]), storage.keys()];
  expect(await outcomesOf(calls)).toEqual(['The disk is full.', undefined, ['b']]);
});
