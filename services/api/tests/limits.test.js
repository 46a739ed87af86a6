import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { LIMITS, TYPES } from '@selfcare/records';
import chunk from 'lodash/chunk.js';
import { ACCOUNT_LIMITS } from '../src/accountLimits.js';
import { ENGINES } from './support/databases.js';
import { expectRefusal, PASSWORD } from './support/people.js';
import {
  at,
  completion,
  cycleSettings,
  deleted,
  edit,
  edited,
  heavyText,
  period,
  product,
  routine,
  START,
  step,
  tag,
  times,
  withFields,
} from './support/records.js';
import { useApi } from './support/useApi.js';

describe.each(ENGINES)('limits on $engine', (engine) => {
  const api = useApi(engine);
  const evening = routine();
  const cleanse = step(evening);
  let mia;

  beforeEach(async () => {
    mia = await api.signUp();
    await mia.push(evening);
  });

  const createLink = () => mia.createShare(evening.record.id);
  const countOf = async (table) => (await api.dump())[table].length;

  /** Gives the account rows that would take long to make through the API. */
  const fill = (table, count, make) =>
    api.server.db.batchInsert(
      table,
      times(count, (index) => ({ user_id: mia.user.id, ...make(index) })),
      200,
    );

  const expectLimit = (call, named) =>
    expect(call).rejects.toMatchObject({
      status: 409,
      code: 'limit_reached',
      message: expect.stringContaining(named),
    });

  test.each([
    ['routine', '5,000 routines', () => deleted(routine(), 1)],
    ['product', '10,000 products', () => deleted(product(), 1)],
    ['step', '25,000 steps', () => step(routine())],
    ['stepProduct', '50,000 product tags', () => tag(step(evening), product())],
    ['completion', '1,000,000 checks', () => completion(step(evening), '2027-03-01')],
    ['edit', '100,000 edits', () => edit(routine(), 'name', '2027-03-01')],
    ['period', '2,000 periods', (index) => period(`2027-03-0${index + 1}`)],
  ])(
    'every %s counts, deleted or orphaned, and one too many names the limit',
    async (type, named, make) => {
      await api.server
        .db('users')
        .update({ record_counts: JSON.stringify({ [type]: TYPES[type].limit.most - 1 }) });
      const [last, extra] = times(2, make);
      expect((await mia.push(last)).rejected).toEqual([]);
      expect((await mia.push(extra, edited(last, 2))).rejected).toEqual([
        { index: 0, code: 'limit_reached', message: expect.stringContaining(named) },
      ]);
    },
  );

  test.each([
    ['a routine', '5,000', LIMITS.editsPerRecord, evening, 'name'],
    ['the cycle settings', '500', LIMITS.editsOfCycleSettings, cycleSettings(), 'enabled'],
  ])('%s can have %s edits', async (_, named, most, change, field) => {
    const editAt = (seconds) => edit(edited(change, seconds), field, '2027-03-01');
    const stored = times(most - 1, (seconds) => editAt(-seconds));
    await mia.upload(stored);
    const ofAnother = edit(routine(), 'name', '2027-03-01');
    expect(
      (await mia.push(editAt(1), editAt(2), ofAnother, edited(stored[0], 1))).rejected,
    ).toEqual([
      { index: 1, code: 'limit_reached', message: `This record holds at most ${named} edits.` },
    ]);
  });

  test('a batch that changes megabytes of stored records lands whole, in several writes', async () => {
    const products = times(120, () => product({ notes: heavyText(LIMITS.productNotes) }));
    for (const some of chunk(products, 60)) await mia.push(...some);
    await mia.pull();
    const before = await countOf('sync_marks');

    const rated = products.map((each) =>
      withFields(edited(each, -1, { notes: '' }), 1, { rating: 5 }),
    );
    const reply = await mia.push(...rated, product({ rating: 6 }));
    expect(reply).toMatchObject({ hasMore: true, rejected: [{ index: 120 }] });
    const pulled = [...reply.changes, ...(await mia.pull())];
    expect(pulled.map(({ record }) => [record.id, record.rating, record.notes.length])).toEqual(
      products.map(({ record }) => [record.id, 5, LIMITS.productNotes]),
    );
    expect(await countOf('sync_marks')).toBe(before + 3);
  });

  test('a check far in the future is rejected', async () => {
    expect((await mia.push(completion(cleanse, '2999-01-01'))).rejected).toMatchObject([
      { message: expect.stringContaining('at most 10 years ahead') },
    ]);
  });

  test('500 links can be live, also when several are made at once, and revoking one makes room', async () => {
    const first = await createLink();
    const [{ id, ...row }] = (await api.dump()).shares;
    await fill('shares', ACCOUNT_LIMITS.links - 3, () => ({ ...row, id: randomUUID() }));
    await Promise.allSettled(times(5, createLink));
    await expectLimit(createLink(), 'at most 500 live links. Revoke some');

    await mia.revokeShare(first.id);
    await createLink();
    expect(await countOf('shares')).toBe(ACCOUNT_LIMITS.links);

    await fill('shares', 5, () => ({ ...row, id: randomUUID() }));
    expect((await mia.listShares()).shares).toHaveLength(ACCOUNT_LIMITS.links);
  });

  test('links to a large routine stop at 10 MB, revoked ones included', async () => {
    await mia.upload(times(LIMITS.stepsPerRoutine, () => step(evening, { note: heavyText(500) })));
    const links = [];
    await expectLimit(
      (async () => {
        while (links.length < 20) links.push(await createLink());
      })(),
      'at most 10 MB',
    );
    await mia.revokeShare(links[0].id);
    await createLink();
    const { shares } = await mia.exportAccount();
    expect(shares).toHaveLength(links.length);
    expect(JSON.stringify(shares).length / ACCOUNT_LIMITS.linkBytes).toBeCloseTo(0.95, 1);
  });

  test('one purchase too many is refused, and adds no time', async () => {
    const bought = (index) => ({ purchased_at: index, paid_from: index, paid_until: index });
    await fill('purchases', ACCOUNT_LIMITS.purchases, (index) => ({
      product_id: 'monthly',
      ...bought(index),
    }));
    await expectLimit(
      mia.submitReceipt({ store: 'local', planId: 'yearly', purchasedAt: at(0) }),
      '500 purchases',
    );
    expect((await mia.getEntitlement()).status).toBe('trial');
  });

  test('the oldest session, device and push token give way to a new one', async () => {
    const { sessions, knownDevices, pushTokens } = ACCOUNT_LIMITS;
    await fill('sessions', sessions - 1, (index) => ({
      token_hash: `${index}`,
      expires_at: START + index,
    }));
    await fill('known_devices', knownDevices, (index) => ({
      key_hash: `${index}`,
      seen_at: index,
    }));
    await fill('push_tokens', pushTokens, (index) => ({
      token: `${index}`,
      platform: 'ios',
      saved_at: index,
    }));

    await api
      .deviceAt('127.0.0.1', { deviceKey: randomUUID() })
      .login({ email: mia.email, password: PASSWORD });
    await mia.savePushToken({ token: 'new', platform: 'ios' });
    const tables = await api.dump();
    for (const [table, key, most] of [
      ['sessions', 'token_hash', sessions],
      ['known_devices', 'key_hash', knownDevices],
      ['push_tokens', 'token', pushTokens],
    ]) {
      const keys = tables[table].map((row) => row[key]);
      expect([keys.length, keys.includes('0'), keys.includes('1')]).toEqual([most, false, true]);
    }
  });

  test('only a few exports run at once, and one that is finished or abandoned makes room', async () => {
    await mia.upload(times(400, () => product({ notes: 'x'.repeat(2000) })));
    const headers = { authorization: `Bearer ${mia.token}` };
    const unread = await Promise.all(
      times(ACCOUNT_LIMITS.exportsAtOnce, () =>
        api.server.inject({ url: '/export', headers, payloadAsStream: true }),
      ),
    );
    await expectRefusal(mia.exportAccount(), 429, 'too_many_attempts');
    expect((await (await api.signUp()).exportAccount()).shares).toEqual([]);
    for (const reply of unread) expect((await json(reply.stream())).success).toBe(true);
    expect((await mia.exportAccount()).records.product).toHaveLength(400);

    // If an abandoned one kept its place, the refusals would never end.
    const baseUrl = await api.server.listen({ host: '127.0.0.1', port: 0 });
    for (const encoding of ['gzip', 'identity']) {
      for (let started = 0; started <= ACCOUNT_LIMITS.exportsAtOnce;) {
        const request = get(`${baseUrl}/export`, {
          headers: { ...headers, 'accept-encoding': encoding },
        });
        const [response] = await once(request, 'response');
        response.destroy();
        if (response.statusCode === 200) started += 1;
      }
    }
  });
});
