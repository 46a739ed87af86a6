import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@selfcare/records';
import { closeAccount } from '../src/services/accountDeletion.js';
import { purgeRecords } from '../src/sync/purge.js';
import { ENGINES } from './support/databases.js';
import { deviceOn, expectRefusal, PASSWORD } from './support/people.js';
import { at, completion, daysAgo, deleted, routine, step, times } from './support/records.js';
import { useApi } from './support/useApi.js';

describe.each(ENGINES)('deleting an account on $engine', (engine) => {
  const api = useApi(engine);
  const evening = routine();
  const cleanse = step(evening);
  let mia;
  let share;

  beforeEach(async () => {
    mia = await api.signUp();
    await mia.upload([
      evening,
      cleanse,
      ...times(600, (days) => completion(cleanse, daysAgo(days))),
    ]);
    share = await mia.createShare(evening.record.id);
  });

  const login = (device = api.device()) => device.login({ email: mia.email, password: PASSWORD });

  async function answerTo({ token }) {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await api.server.inject({ method: 'POST', url: '/sync', headers, payload: {} });
    const { code, reason } = reply.json();
    return [reply.statusCode, code, reason];
  }

  const DELETED = [401, 'unauthorized', 'account_deleted'];
  const ENDED = [401, 'unauthorized', undefined];

  test('leaves no row but a bare hash for each session', async () => {
    await mia.savePushToken({ token: 'token', platform: 'web' });
    await mia.submitReceipt({ store: 'local', planId: 'yearly', purchasedAt: at(0) });
    await mia.prove({ currentCode: await api.codeSentTo(mia.email) });
    await login(api.deviceAt('127.0.0.1', { deviceKey: randomUUID() }));
    await api.codeSentTo(mia.email);
    const {
      attempts: attemptsBefore,
      deleted_account_tokens: _,
      test_writes,
      ...before
    } = await api.dump();
    for (const rows of Object.values(before)) expect(rows).not.toEqual([]);

    await mia.deleteAccount();
    const { attempts, deleted_account_tokens: hashes, ...after } = await api.dump();
    expect(Object.values(after).flat()).toEqual([]);
    expect(hashes).toEqual(times(2, () => ({ token_hash: expect.any(String) })));
    // What stays counts the network address, and is not the account's.
    const subjects = (rows) => new Set(rows.map((row) => row.subject_hash)).size;
    expect([subjects(attemptsBefore), subjects(attempts)]).toEqual([2, 1]);
    expect(await (await api.signUp({ email: mia.email })).everything()).toEqual([]);
  });

  test('is told to the sessions that were live, however late they ask, and to no others', async () => {
    const [signedOut, idle] = [await login(), await login()];
    await api.device(signedOut.token).logout();
    api.advance(60 * DAY_MS);
    const tablet = await login();
    await mia.push();
    api.advance(30 * DAY_MS);

    await mia.deleteAccount();
    api.advance(1000 * DAY_MS);
    await api.server.runUpkeep();
    await api.signUp({ email: mia.email });
    for (const live of [mia, tablet]) expect(await answerTo(live)).toEqual(DELETED);
    for (const other of [signedOut, idle, { token: 'unknown' }])
      expect(await answerTo(other)).toEqual(ENDED);
  });

  test('is not what a server says of an account that it has lost', async () => {
    await api.server.db('users').delete();
    expect(await answerTo(mia)).toEqual(ENDED);
  });

  test('is told to the requests that it overtakes, and none of them leaves a row', async () => {
    const reasons = [];
    async function writeUntilRefused() {
      const onUnauthorized = (reason) => reasons.push(reason);
      const device = deviceOn({ adapter: api.adapter, onUnauthorized }, mia.token);
      for (;;) await device.push(routine());
    }
    await Promise.allSettled([...times(4, writeUntilRefused), mia.deleteAccount()]);
    expect(reasons).toEqual(times(4, () => ({ wasAccountDeleted: true })));
    expect(await api.dump()).toMatchObject({ users: [], records: [] });
  });

  test('takes effect at once, and is finished at the next start if it was cut short', async () => {
    const zoe = await api.signUp();
    await zoe.push(evening);
    await mia.push(deleted(cleanse, 1));
    const { db, now } = api.server;
    await db.transaction(async (trx) =>
      closeAccount(trx, await trx('users').where({ id: mia.user.id }).first(), now()),
    );
    api.advance(31 * DAY_MS);
    await purgeRecords(db, now());

    expect(await answerTo(mia)).toEqual(DELETED);
    await expectRefusal(login(), 401, 'invalid_credentials');
    await expectRefusal(api.device().getShare(share.id), 404, 'not_found');
    expect(JSON.stringify(await api.dump())).not.toContain(mia.email);

    await api.restart(() => {});
    await api.server.ready();
    await api.restart(() => {});
    expect(JSON.stringify(await api.dump())).not.toContain(mia.user.id);
    expect(await zoe.everything()).toEqual([evening]);
  });
});
