import { DAY_MS } from '@selfcare/records';
import { ENGINES } from './support/databases.js';
import { expectRefusal, expectSameChanges } from './support/people.js';
import {
  at,
  completion,
  daysAgo,
  deleted,
  edited,
  period,
  product,
  routine,
  step,
  tag,
  times,
  unowned,
  edit,
} from './support/records.js';
import { useApi } from './support/useApi.js';

const day = (days) => at(days * 86_400);
const receipt = (planId, purchasedAt) => ({ store: 'local', planId, purchasedAt });

describe.each(ENGINES)('on $engine', (engine) => {
  const api = useApi(engine);
  const evening = routine();
  const cleanse = step(evening);
  let mia;
  beforeEach(async () => {
    mia = await api.signUp();
  });

  test('the name and the time zone change separately', async () => {
    await mia.updateAccount({ displayName: '  Mia \n K ' });
    await mia.updateAccount({ timezone: 'Europe/Berlin' });
    expect(await mia.updateAccount({})).toEqual({
      user: { ...mia.user, displayName: 'Mia K', timezone: 'Europe/Berlin' },
    });
    await expectRefusal(mia.updateAccount({ trialStartedAt: day(99) }), 400, 'invalid_request');
  });

  test('the trial ends after 14 days', async () => {
    api.advance(14 * DAY_MS - 1);
    expect((await mia.getEntitlement()).status).toBe('trial');
    api.advance(1);
    expect(await mia.getEntitlement()).toMatchObject({ status: 'expired', expiresAt: day(14) });
  });

  test('a receipt counts from its purchase, once, and a renewal adds to the time that is left', async () => {
    const monthly = await mia.submitReceipt(receipt('monthly', day(-1)));
    expect(monthly).toMatchObject({ status: 'active', productId: 'monthly', expiresAt: day(29) });
    api.advance(DAY_MS);
    expect(await mia.submitReceipt(receipt('monthly', day(-1)))).toEqual(monthly);

    const [yearly, again] = await Promise.all(
      times(2, () => mia.submitReceipt(receipt('yearly', day(500)))),
    );
    expect(yearly).toMatchObject({ productId: 'yearly', expiresAt: day(394), updatedAt: day(1) });
    expect(again).toEqual(yearly);
    expect(await mia.submitReceipt(receipt('monthly', day(-100)))).toEqual(yearly);
    expect(await mia.submitReceipt(receipt('monthly', day(1)))).toMatchObject({
      productId: 'monthly',
      expiresAt: day(424),
    });
  });

  test('after a gap, a new purchase starts on its own day', async () => {
    await mia.submitReceipt(receipt('monthly', day(0)));
    api.advance(50 * DAY_MS);
    expect((await mia.submitReceipt(receipt('monthly', day(50)))).expiresAt).toBe(day(80));
  });

  test('a sync brings the account as another device has left it', async () => {
    const entitlement = await mia.submitReceipt(receipt('monthly', day(0)));
    const { user } = await mia.updateAccount({ displayName: 'Mia' });
    expect(await mia.another().push()).toMatchObject({ user, entitlement });
  });

  test('an unknown plan or store buys nothing', async () => {
    await expectRefusal(mia.submitReceipt(receipt('forever', day(0))), 400, 'invalid_request');
    await expectRefusal(
      mia.submitReceipt({ ...receipt('yearly', day(0)), store: 'constructor' }),
      403,
      'purchases_unavailable',
    );
    expect((await mia.getEntitlement()).productId).toBeNull();
  });

  test('the export has all of the data and no secret', async () => {
    const gel = product();
    const changes = [
      evening,
      cleanse,
      gel,
      tag(cleanse, gel),
      period('2027-03-01'),
      edit(evening, 'name', '2027-03-01'),
      ...times(2100, (days) => completion(cleanse, daysAgo(days))),
    ];
    await mia.upload(changes);
    const share = await mia.createShare(evening.record.id);
    for (const platform of ['ios', 'android']) await mia.savePushToken({ token: 'abc', platform });

    await mia.submitReceipt(receipt('monthly', day(0)));

    const { records, ...rest } = await mia.exportAccount();
    expect(rest).toEqual({
      format: 2,
      stamps: {},
      exportedAt: at(0),
      ...(await mia.getAccount()),
      shares: [
        {
          id: share.id,
          routineId: evening.record.id,
          snapshot: (await mia.getShare(share.id)).snapshot,
          createdAt: at(0),
          revokedAt: null,
        },
      ],
      purchases: [{ productId: 'monthly', purchasedAt: day(0) }],
      pushTokens: [{ token: 'abc', platform: 'android' }],
    });
    const exported = Object.entries(records).flatMap(([type, list]) =>
      list.map((record) => ({ type, record })),
    );
    expectSameChanges(unowned(exported), changes);
  });

  test("another account can neither read nor change this one's data, by any id", async () => {
    const hers = [evening, cleanse, completion(cleanse, '2027-03-01'), period('2027-03-01')];
    await mia.push(...hers);
    await mia.savePushToken({ token: 'abc', platform: 'ios' });
    const share = await mia.createShare(evening.record.id);
    const before = await mia.exportAccount();

    const zoe = await api.signUp();
    expect(await zoe.sync({ cursor: mia.cursor, changes: [] })).toMatchObject({
      reset: true,
      changes: [],
    });
    await expectRefusal(zoe.createShare(evening.record.id), 404, 'not_found');
    await expectRefusal(zoe.revokeShare(share.id), 404, 'not_found');
    expect((await zoe.listShares()).shares).toEqual([]);
    expect(JSON.stringify(await zoe.exportAccount())).not.toMatch(`${evening.record.id}`);

    await zoe.push(edited(evening, 1, { userId: mia.user.id }), step(evening, { title: 'Hers' }));
    const { snapshot } = await zoe.getShare((await zoe.createShare(evening.record.id)).id);
    expect(snapshot.steps).toMatchObject([{ title: 'Hers' }]);
    await zoe.push(...hers.map((change) => deleted(change, 2)));
    await zoe.push(edited(deleted(evening, 3), 3, { purged: true }), {
      type: 'cycleErasure',
      record: { updatedAt: at(3) },
    });
    await zoe.savePushToken({ token: 'abc', platform: 'web' });
    await zoe.deleteAccount();

    expect(await mia.exportAccount()).toEqual(before);
    expect(await mia.pull()).toEqual([]);
  });
});
