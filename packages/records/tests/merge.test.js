import fc from 'fast-check';
import { isErased, purgedTombstone, recordKey, supersedes } from '../src/index.js';

const at = (seconds) => new Date(seconds * 1000).toISOString();

describe('supersedes', () => {
  test('the later instant wins, whatever its zone', () => {
    const [earlier, later] = ['2027-03-01T12:00:00+02:00', '2027-03-01T11:00:00Z'].map(
      (updatedAt) => ({ updatedAt }),
    );
    expect([
      supersedes(later, earlier),
      supersedes(earlier, later),
      supersedes(earlier, undefined),
    ]).toEqual([true, false, true]);
  });

  test('a tie goes to a deletion, and a purge beats a later edit', () => {
    const gone = { id: 'a', name: 'A', updatedAt: at(1), deletedAt: at(1) };
    expect(supersedes(gone, { id: 'a', name: 'Z', updatedAt: at(1) })).toBe(true);
    expect(supersedes(purgedTombstone(gone), { id: 'a', updatedAt: at(9) })).toBe(true);
    expect(purgedTombstone(gone)).not.toHaveProperty('name');
  });

  test('neither the order of keys nor userId makes a record new', () => {
    const sent = { updatedAt: at(1), schedule: { kind: 'daily', daysOn: 1 } };
    const pulled = { userId: 'u', schedule: { daysOn: 1, kind: 'daily' }, updatedAt: at(1) };
    expect([supersedes(sent, pulled), supersedes(pulled, sent)]).toEqual([false, false]);
  });

  test('every order of arrival ends with the same record', () => {
    const record = fc.record({
      name: fc.constantFrom('A', 'B'),
      updatedAt: fc.nat(2).map(at),
      deletedAt: fc.constantFrom(null, at(0)),
      purged: fc.boolean(),
    });
    const twoOrders = fc
      .array(record, { minLength: 1 })
      .chain((list) =>
        fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
      );
    const merged = (list) => list.reduce((held, next) => (supersedes(next, held) ? next : held));
    fc.assert(
      fc.property(twoOrders, ([one, other]) => void expect(merged(one)).toEqual(merged(other))),
      { seed: 1 },
    );
  });
});

test('an erasure takes the cycle data up to its own stamp, and nothing else', () => {
  const erased = (type, seconds, fields) =>
    isErased(type, { updatedAt: at(seconds), ...fields }, { updatedAt: at(5) });
  expect([
    erased('period', 5),
    erased('cycleSettings', 1),
    erased('version', 1, { of: 'cycleSettings' }),
  ]).toEqual([true, true, true]);
  expect([erased('period', 6), erased('routine', 1), erased('version', 1, { of: 'step' })]).toEqual(
    [false, false, false],
  );
  expect(isErased('period', { updatedAt: at(1) }, undefined)).toBe(false);
});

test('completions and tags are identified by their pair, not their id', () => {
  expect(recordKey('completion', { id: 'x', stepId: 's', date: '2027-03-01' })).toBe(
    's/2027-03-01',
  );
  expect(recordKey('stepProduct', { id: 'x', stepId: 's', productId: 'p' })).toBe('s/p');
});
