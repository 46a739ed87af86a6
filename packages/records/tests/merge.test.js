import fc from 'fast-check';
import { afterErasure, merge, recordKey, stamped, tombstoneOf } from '../src/index.js';

const at = (seconds) => new Date(seconds * 1000).toISOString();

const whole = (seconds, fields, type = 'step') => ({
  type,
  record: { ...fields, updatedAt: at(seconds) },
});

/** A change that was written whole at 0, and whose `fields` were written at `seconds`. */
function edited({ type, record }, seconds, fields) {
  const stamps = Object.fromEntries(Object.keys(fields).map((field) => [field, at(seconds)]));
  return stamped(type, { ...record, ...fields }, { '*': record.updatedAt, ...stamps });
}

const inBothOrders = (a, b) => {
  expect(merge(a, b)).toEqual(merge(b, a));
  return merge(a, b);
};

describe('merge', () => {
  const dose = whole(0, { id: 'a', title: '10 mg' });

  test('keeps the last write of each field', () => {
    expect(
      inBothOrders(edited(dose, 1, { title: '5 mg' }), edited(dose, 2, { note: 'With food' })),
    ).toEqual({
      type: 'step',
      record: { id: 'a', title: '5 mg', note: 'With food', updatedAt: at(2) },
      stamps: { '*': at(0), title: at(1), note: at(2) },
    });
  });

  test('takes a change without stamps for a whole write, absent fields included', () => {
    const later = whole(3, { id: 'a', title: '20 mg' });
    expect(inBothOrders(edited(dose, 2, { note: 'Old' }), later)).toEqual(later);
    expect(inBothOrders(edited(dose, 4, { note: 'New' }), later).record).toMatchObject({
      title: '20 mg',
      note: 'New',
    });
  });

  test('keeps a later edit inside a deleted record', () => {
    const { record } = inBothOrders(
      edited(dose, 1, { deletedAt: at(1) }),
      edited(dose, 2, { title: 'B' }),
    );
    expect(record).toMatchObject({ title: 'B', deletedAt: at(1) });
  });

  test('never puts one write’s start after another’s end', () => {
    const course = whole(0, { startDate: '2027-03-01', endDate: '2027-03-31' });
    const { record } = inBothOrders(
      edited(course, 1, { endDate: '2027-03-05' }),
      edited(course, 2, { startDate: '2027-03-20' }),
    );
    expect(record).toMatchObject({ startDate: '2027-03-20', endDate: '2027-03-31' });
  });

  test('compares instants, whatever their zones', () => {
    const [earlier, later] = ['2027-03-01T12:00:00+02:00', '2027-03-01T11:00:00Z'].map(
      (updatedAt) => ({ type: 'step', record: { title: updatedAt, updatedAt } }),
    );
    expect(inBothOrders(earlier, later)).toEqual(later);
  });

  test('gives a tie to a deletion, and lets a purge beat a later edit', () => {
    const gone = whole(1, { id: 'a', title: 'A', deletedAt: at(1) });
    const live = whole(1, { id: 'a', title: 'A', deletedAt: null });
    expect(inBothOrders(gone, live)).toEqual(gone);
    expect(inBothOrders(tombstoneOf(gone), whole(9, { id: 'a' }))).toEqual(tombstoneOf(gone));
    expect(tombstoneOf(gone).record).not.toHaveProperty('title');
  });

  test('finds nothing new in another order of keys', () => {
    const held = whole(1, { schedule: { kind: 'daily', daysOn: 1 }, title: 'A' });
    expect(merge(held, whole(1, { title: 'A', schedule: { daysOn: 1, kind: 'daily' } }))).toBe(
      held,
    );
  });

  const values = {
    title: fc.constantFrom('A', 'B'),
    note: fc.constantFrom(null, 'N'),
    startDate: fc.constantFrom(null, '2027-03-01', '2027-03-09'),
    endDate: fc.constantFrom('2027-03-05', '2027-03-20'),
    scheduleOverride: fc.constantFrom({ kind: 'daily' }, { weekdays: [1], kind: 'weekdays' }),
    deletedAt: fc.constantFrom(null, at(0)),
    fromALaterRelease: fc.nat(1),
  };
  const someOf = (model) => fc.record(model, { requiredKeys: [], noNullPrototype: true });
  const anyStamp = fc.nat(3).map(at);
  const anyChange = fc
    .tuple(
      someOf(values),
      someOf(Object.fromEntries(Object.keys(values).map((field) => [field, anyStamp]))),
      anyStamp,
      fc.nat(9),
    )
    .map(([record, stamps, wholeStamp, dice]) => {
      const change = stamped('step', record, { ...stamps, '*': wholeStamp });
      return dice === 0 ? tombstoneOf(change) : change;
    });
  const merged = (changes) => changes.reduce((held, next) => merge(held, next), changes[0]);
  const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 500 });

  test('ends the same in any order of arrival', () => {
    const twoOrders = fc
      .array(anyChange, { minLength: 2 })
      .chain((all) =>
        fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
      );
    holds(twoOrders, ([one, other]) => void expect(merged(one)).toEqual(merged(other)));
  });

  test('ends the same however changes were merged on the way', () => {
    holds(anyChange, anyChange, anyChange, (a, b, c) => {
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
    });
  });

  test('is not changed by a repetition', () => {
    holds(fc.array(anyChange, { minLength: 1 }), (changes) => {
      const result = merged(changes);
      for (const again of [...changes, result]) expect(merge(result, again)).toBe(result);
    });
  });
});

describe('an erasure', () => {
  const left = (change) => afterErasure(change, { updatedAt: at(5) });

  test('takes the cycle data that was made up to its own stamp, and nothing else', () => {
    const taken = [
      whole(5, {}, 'period'),
      edited(whole(1, {}, 'period'), 9, { cycleLength: 30 }),
      whole(1, {}, 'cycleSettings'),
      whole(1, { of: 'cycleSettings' }, 'edit'),
    ];
    expect(taken.filter(left)).toEqual([]);
    const kept = [
      whole(6, {}, 'period'),
      whole(1, {}, 'routine'),
      whole(1, { of: 'step' }, 'edit'),
    ];
    expect(kept.map(left)).toEqual(kept);
  });

  test('leaves a later change of the settings, without their dates', () => {
    const settings = whole(
      1,
      { enabled: true, lastPeriodStart: '2027-02-01', periodLength: 4 },
      'cycleSettings',
    );
    expect(
      left(edited(settings, 9, { cycleLength: 30, lastPeriodStart: '2027-03-02', runsOn: true }))
        .record,
    ).toEqual({
      enabled: false,
      cycleLength: 30,
      updatedAt: at(9),
    });
  });
});

test('completions and tags are identified by their pair, not their id', () => {
  expect(recordKey('completion', { id: 'x', stepId: 's', date: '2027-03-01' })).toBe(
    's/2027-03-01',
  );
  expect(recordKey('stepProduct', { id: 'x', stepId: 's', productId: 'p' })).toBe('s/p');
});
