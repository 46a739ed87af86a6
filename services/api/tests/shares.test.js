import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@selfcare/records';
import { ENGINES } from './support/databases.js';
import { expectRefusal } from './support/people.js';
import {
  at,
  completion,
  cycleSettings,
  deleted,
  edited,
  period,
  product,
  routine,
  step,
  tag,
} from './support/records.js';
import { useApi } from './support/useApi.js';

describe.each(ENGINES)('shares on $engine', (engine) => {
  const api = useApi(engine, { publicUrl: 'https://planner.example.com' });
  const evening = routine({
    reminderEnabled: true,
    reminderTime: '21:15',
    cyclePhases: ['luteal'],
    cycleDays: { first: 14, last: 25 },
  });
  const ties = { cyclePhases: ['luteal'], cycleDays: { first: 20 } };
  const cleanse = step(evening, { note: 'Gently\u0000' });
  const gel = product();
  let mia;
  let share;

  beforeEach(async () => {
    mia = await api.signUp({ displayName: 'Mia', timezone: 'Pacific/Auckland' });
    await mia.push(
      step(evening, { position: 1, title: 'Moisturise', ...ties }),
      deleted(step(evening), 1),
      step(routine()),
      ...[evening, cleanse, gel, tag(cleanse, gel), completion(cleanse, '2027-03-09')],
      ...[cycleSettings({ lastPeriodStart: '2027-03-01' }), period('2027-03-01')],
    );
    share = await mia.createShare(evening.record.id);
  });

  const expectUnavailable = (call) =>
    expect(call).rejects.toMatchObject({
      status: 404,
      message: 'This routine is no longer available.',
    });

  test('anyone reads the snapshot, which has no product, email, reminder or cycle date', async () => {
    await mia.push(edited(evening, 5, { name: 'Changed later' }));
    expect(await api.device().getShare(share.id)).toEqual({
      id: share.id,
      senderName: 'Mia',
      sharedOn: '2027-03-11',
      snapshot: {
        routine: {
          name: 'Evening skincare',
          category: 'skincare',
          timeSlot: 'evening',
          defaultSchedule: { kind: 'daily' },
          cyclePhases: ['luteal'],
          cycleDays: { first: 14, last: 25 },
        },
        steps: [
          { position: 0, title: 'Cleanse', note: 'Gently\u0000' },
          { position: 1, title: 'Moisturise', ...ties },
        ],
      },
    });
  });

  test('a sender without a name, in an unknown zone, is nameless and dated in UTC', async () => {
    await mia.updateAccount({ displayName: '', timezone: 'Mars/Olympus' });
    const { id } = await mia.createShare(evening.record.id);
    expect(await mia.getShare(id)).toMatchObject({ senderName: '', sharedOn: '2027-03-10' });
  });

  test('the owner lists a link until they revoke it', async () => {
    expect(share.url).toBe(`https://planner.example.com/s/${share.id}`);
    expect((await mia.listShares()).shares).toEqual([
      { ...share, routineId: evening.record.id, routineName: 'Evening skincare', createdAt: at(0) },
    ]);
    await mia.revokeShare(share.id);
    expect((await mia.listShares()).shares).toEqual([]);
    await expectUnavailable(mia.getShare(share.id));
  });

  test('a link can be revoked twice, and 30 days after the first time nothing of it is left', async () => {
    const kept = await mia.createShare(evening.record.id);
    const storedAfter = async (days) => {
      api.advance(days * DAY_MS);
      await api.server.runUpkeep();
      return (await api.dump()).shares.map(({ id }) => id).sort();
    };
    await mia.revokeShare(share.id);
    expect(await storedAfter(29)).toEqual([share.id, kept.id].sort());
    expect(await mia.revokeShare(share.id)).toEqual({});
    expect(await storedAfter(1)).toEqual([kept.id]);
  });

  test('an unknown or malformed id is not found', async () => {
    for (const id of [randomUUID(), 'nonsense', "' or 1=1", '\u0000'])
      await expectUnavailable(mia.getShare(id));
    for (const url of ['/shares/%zz', `/shares/${'a'.repeat(500)}`]) {
      expect((await api.server.inject(url)).json()).toMatchObject({
        success: false,
        code: 'not_found',
      });
    }
  });

  test('deleting the routine ends its links, even if an edit revives it', async () => {
    await mia.push(deleted(evening, -1));
    expect((await mia.getShare(share.id)).id).toBe(share.id);
    await mia.push(deleted(evening, 1), edited(evening, 2));
    await expectUnavailable(mia.getShare(share.id));
    await mia.push(deleted(evening, 3));
    await expectRefusal(mia.createShare(evening.record.id), 404, 'not_found');
  });

  test('deleting the account ends its links', async () => {
    await mia.deleteAccount();
    await expectUnavailable(api.device().getShare(share.id));
  });

  test('after the trial, sharing needs a subscription, and syncing and revoking do not', async () => {
    api.advance(14 * DAY_MS);
    await expectRefusal(mia.createShare(evening.record.id), 402, 'subscription_required');
    expect((await mia.push(routine())).changes).toHaveLength(1);
    await mia.revokeShare(share.id);
    await mia.submitReceipt({ store: 'local', planId: 'monthly', purchasedAt: at(0) });
    expect((await mia.createShare(evening.record.id)).id).not.toBe(share.id);
  });
});
