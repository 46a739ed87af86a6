import { LIMITS } from '@selfcare/records';
import fc from 'fast-check';
import { ENGINES } from './support/databases.js';
import { expectSameChanges } from './support/people.js';
import {
  at,
  completion,
  cycleSettings,
  deleted,
  edited,
  period,
  edit,
  product,
  routine,
  step,
  tag,
  times,
  unowned,
} from './support/records.js';
import { useApi } from './support/useApi.js';

describe.each(ENGINES)('sending changes on $engine', (engine) => {
  const api = useApi(engine);
  const evening = routine();
  const cleanse = step(evening);
  let mia;
  beforeEach(async () => {
    mia = await api.signUp();
  });

  test('every type comes back as it was sent, with its owner', async () => {
    const gel = product({ userId: 'someone else' });
    const changes = [
      evening,
      cleanse,
      gel,
      tag(cleanse, gel),
      completion(cleanse, '2027-03-09'),
      cycleSettings(),
      period('2027-03-01'),
      edit(cleanse, 'title', '2027-03-08'),
    ];
    const reply = await mia.push(...changes);
    expect(reply).toMatchObject({
      hasMore: false,
      rejected: [],
      reset: false,
      currentComplete: true,
      remaining: 0,
      serverTime: at(0),
    });
    expectSameChanges(unowned(reply.changes), unowned(changes));
    expect(new Set(reply.changes.map(({ record }) => record.userId))).toEqual(
      new Set([mia.user.id]),
    );
  });

  test("a pull has the caller's own writes and those of other devices, once", async () => {
    await mia.push();
    expect(unowned((await mia.push(evening)).changes)).toEqual([evening]);
    await mia.another().push(cleanse);
    const check = completion(cleanse, '2027-03-10');
    expect(unowned((await mia.push(check)).changes)).toEqual([cleanse, check]);
    expect(await mia.pull()).toEqual([]);
  });

  test('a stale or repeated change is accepted and does nothing', async () => {
    const newer = edited(evening, 5, { name: 'Newer' });
    const { cursor } = await mia.push(newer);
    expect(await mia.push(evening, newer)).toMatchObject({ cursor, changes: [], rejected: [] });
    expect(await mia.everything()).toEqual([newer]);
  });

  test('a completion is its step and date, whatever its id, and unchecking deletes it', async () => {
    const [first, second] = [evening, cleanse].map(({ record: { id } }) =>
      completion(cleanse, '2027-03-10', { id }),
    );
    await mia.push(first);
    await mia.another().push(edited(second, 1));
    expect(await mia.everything()).toEqual([edited(second, 1)]);
    await mia.push(deleted(first, 2));
    expect(await mia.everything()).toEqual([deleted(first, 2)]);
  });

  test('the outcome depends neither on order nor on batching', async () => {
    const edit = fc.tuple(fc.nat(2), fc.constantFrom('A', 'B'), fc.boolean());
    const converges = fc.asyncProperty(
      fc.array(edit, { minLength: 2, maxLength: 6 }),
      async (edits) => {
        const [together, apart] = [product(), product()];
        const editsOf = (original) =>
          edits.map(([seconds, name, isGone]) =>
            edited(original, seconds, { name, deletedAt: isGone ? at(seconds) : null }),
          );
        await mia.push(...editsOf(together));
        await Promise.all(
          editsOf(apart)
            .reverse()
            .map((change) => mia.another().push(change)),
        );
        const all = await mia.everything();
        const [one, other] = [together, apart].map(({ record: { id } }) => ({
          ...all.find(({ record }) => record.id === id).record,
          id: null,
        }));
        expect(one).toEqual(other);
      },
    );
    await fc.assert(converges, { seed: 5, numRuns: 20 });
  });

  test('a bad change is rejected alone, with its cause', async () => {
    const { rejected } = await mia.push(
      routine({ name: ' ' }),
      evening,
      { type: 'mood', record: {} },
      { type: 'step', record: [] },
      edited(cleanse, 301),
      edited(cleanse, 300),
    );
    expect(rejected).toEqual([
      { index: 0, code: 'invalid_record', message: 'Name must be 1 to 60 characters long.' },
      { index: 2, code: 'invalid_record', message: expect.stringContaining('type must be one of') },
      { index: 3, code: 'invalid_record', message: 'record must be an object.' },
      { index: 4, code: 'clock_ahead', message: expect.stringContaining('5 minutes') },
    ]);
    expect(await mia.everything()).toEqual([evening, edited(cleanse, 300)]);
  });

  test('any text survives, and a step may come before its routine', async () => {
    const odd = step(evening, {
      title: 'a\u0000b\ud800 ?$1',
      note: `'); drop table records; -- \\u0000 <b>🧴`,
    });
    await mia.push(odd);
    expect(await mia.everything()).toEqual([odd]);
  });

  test.each([
    ['routines', LIMITS.routines, '1,000 routines', () => routine()],
    ['steps', LIMITS.stepsPerRoutine, '200 steps', () => step(evening)],
    ['products', LIMITS.products, '5,000 products', () => product()],
  ])(
    'only an addition can hit the limit on %s, after the deletions',
    async (_, most, named, make) => {
      const full = times(most - 1, make);
      await mia.upload(full);
      const tooMany = (index) => ({
        index,
        code: 'limit_reached',
        message: expect.stringContaining(named),
      });
      const extra = make();
      expect((await mia.push(make(), extra, edited(extra, 1))).rejected).toEqual([
        tooMany(1),
        tooMany(2),
      ]);
      expect(
        (await mia.push(edited(full[0], 1), deleted(make(), 1), step(routine()))).rejected,
      ).toEqual([]);
      expect((await mia.push(extra, deleted(full[0], 2))).rejected).toEqual([]);
      expect((await mia.push(edited(full[0], 3))).rejected).toEqual([tooMany(0)]);
    },
  );

  test('large batches that race cannot pass a limit', async () => {
    const batches = times(3, () => times(100, () => step(evening)));
    await Promise.all(batches.map((batch) => mia.another().push(...batch)));
    expect(await mia.everything()).toHaveLength(LIMITS.stepsPerRoutine);
  });

  test('devices that race cannot pass a limit', async () => {
    await mia.upload(times(LIMITS.stepsPerRoutine - 2, () => step(evening)));
    const replies = await Promise.all(times(6, () => mia.another().push(step(evening))));
    expect(replies.flatMap(({ rejected }) => rejected)).toHaveLength(4);
    expect(await mia.everything()).toHaveLength(LIMITS.stepsPerRoutine);
  });
});
