import { setImmediate as nextTurn } from 'node:timers/promises';
import { startBackgroundWork } from '../../apps/mobile/src/store/backgroundWork.js';
import { hasDeletionNotice } from '../../apps/mobile/src/store/device/deletionNotice.js';
import { collectExport } from '../../apps/mobile/src/store/exportData.js';
import { refreshReminders } from '../../apps/mobile/src/store/reminders/refresh.js';
import { selectHasUnsynced } from '../../apps/mobile/src/store/selectors/account.js';
import { selectProducts, selectRoutines } from '../../apps/mobile/src/store/selectors/records.js';
import {
  deleteAccount,
  removeFromDevice,
  signIn,
  startApp,
} from '../../apps/mobile/src/store/session.js';
import { signOut } from '../../apps/mobile/src/store/signOut.js';
import { syncNow } from '../../apps/mobile/src/store/sync/syncNow.js';
import { isWrite } from '../../apps/mobile/tests/store/support/memoryStorage.js';
import {
  addProduct,
  editRoutine,
  editStep,
  march,
  sync,
  toggle,
} from '../../apps/mobile/tests/store/support/person.js';
import { FOR_AN_EMAIL } from '../../services/api/src/accountLimits.js';
import { expectInStep, twoDevices } from '../support/twoDevices.js';
import { ADA, BEA, recordsIn } from '../support/world.js';

let world, a, b, routine;

beforeEach(async () => ({ world, a, b, routine } = await twoDevices()));

afterEach(() => world.api.close());

const userKeys = (device) => [...device.rows.keys()].filter((key) => key.startsWith('user/'));

async function expireSession(device) {
  await world.clientOf(device).logout();
  expect(await device.dispatch(syncNow())).toBe(false);
}

test('edits outlast a 401, arrive once, and never in another account', async () => {
  world.goTo(march(5));
  for (const name of ['Serum', 'Cream', 'Oil']) addProduct(a, name);
  for (const day of [1, 2, 3, 4, 5]) await toggle(a, routine.stepIds[0], march(day));
  await expireSession(a);
  await a.restart();
  expect(a.state().session.status).toBe('signedOut');

  await a.dispatch(signIn('register', BEA));
  await sync(a);
  expect([a.select(selectRoutines), a.select(selectProducts)]).toEqual([[], []]);
  expect(await world.serverRecords(a)).toEqual({});
  expect(recordsIn((await a.dispatch(collectExport())).data)).toEqual({});
  await a.dispatch(signOut());

  await a.dispatch(signIn('login', ADA));
  await sync(a, b);
  const names = Object.keys(await world.serverRecords(a));
  expect(names.filter((name) => /^(product|completion)/.test(name))).toHaveLength(8);
  await expectInStep(world, a, b);
});

test('a 401 clears the token and the reminders; the data goes only when asked', async () => {
  editRoutine(a, routine.id, { reminderEnabled: true, reminderTime: '21:00' });
  await a.dispatch(refreshReminders());
  expect(a.reminders).not.toEqual([]);
  const { userId } = a.keychain;
  await expireSession(a);
  await a.dispatch(refreshReminders());
  expect([a.keychain, a.reminders, a.select(selectRoutines)]).toEqual([null, [], []]);
  expect(a.storedText()).toMatch('21:00');

  await a.dispatch(removeFromDevice(userId));
  expect(userKeys(a)).toEqual([]);
  expect(a.storedText()).not.toMatch(ADA.email);
});

test('signing out clears the device and ends the session', async () => {
  const client = world.clientOf(a);
  await a.dispatch(signOut());
  expect([a.state().session.status, a.keychain, userKeys(a)]).toEqual(['signedOut', null, []]);
  await expect(client.getAccount()).rejects.toMatchObject({ status: 401 });
});

test('signing out offline leaves no token, and ends the session once there is a connection', async () => {
  const { token } = a.keychain;
  const client = world.clientOf(a);
  world.api.fail({ lose: 'request', times: Infinity });
  await a.dispatch(signOut());
  expect([a.state().session.status, a.keychain, userKeys(a)]).toEqual(['signedOut', null, []]);
  expect(a.storedText()).not.toContain(token);

  world.api.heal();
  expect((await client.getAccount()).user.email).toBe(ADA.email);
  await a.restart();
  const stop = startBackgroundWork(a.store, a.services);
  while (a.storedText().includes('signOut/')) await nextTurn();
  stop();
  await expect(client.getAccount()).rejects.toMatchObject({ status: 401 });
});

test('a device that has signed in before gets in while a stranger on its network guesses', async () => {
  await a.dispatch(signOut());
  await a.restart();
  const guess = (password) => world.device().dispatch(signIn('login', { ...ADA, password }));
  for (let count = 0; count < FOR_AN_EMAIL.passwords.fromOne; count += 1)
    await expect(guess('wrong')).rejects.toMatchObject({ status: 401 });
  await expect(guess(ADA.password)).rejects.toMatchObject({ status: 429 });

  await a.dispatch(signIn('login', ADA));
  expect(a.state().session.status).toBe('ready');
});

test.each([{}, { status: 401 }])(
  'a late answer %j to the last person does not touch the next',
  async (fault) => {
    addProduct(b, 'Serum');
    await sync(b);
    let answer;
    const held = new Promise((resolve) => (answer = resolve));
    const shared = world.device({
      async adapter(config) {
        const reply = await world.api.adapter(config);
        return config.url === '/sync' ? held.then(() => reply) : reply;
      },
    });
    await shared.dispatch(signIn('login', ADA));
    world.api.fail({ path: '/sync', ...fault });
    const syncing = shared.dispatch(syncNow());
    await world.clientOf(shared).getAccount();
    await shared.dispatch(signOut());
    await shared.dispatch(signIn('register', BEA));
    answer();

    expect(await syncing).toBe(false);
    expect(shared.state()).toMatchObject({ session: { status: 'ready' }, sync: { failure: null } });
    expect([shared.select(selectProducts), userKeys(shared)]).toEqual([[], []]);
    expect(shared.keychain).not.toBeNull();
  },
);

describe('deleting the account', () => {
  /** How a device stands after its next sync and a restart. */
  async function afterSync(device) {
    await device.dispatch(syncNow());
    await device.restart();
    return {
      status: device.state().session.status,
      hasData: userKeys(device).length > 0 || device.storedText().includes(ADA.email),
      saysWhy: await device.dispatch(hasDeletionNotice()),
    };
  }

  const ERASED = { status: 'signedOut', hasData: false, saysWhy: true };
  const KEPT = { status: 'signedOut', hasData: true, saysWhy: false };

  test('erases this device, and the others when they return, with their reminders and last export', async () => {
    editRoutine(b, routine.id, { reminderEnabled: true, reminderTime: '21:00' });
    await b.dispatch(refreshReminders());
    b.hasExport = true;
    await a.dispatch(deleteAccount());
    expect(await afterSync(a)).toEqual({ ...ERASED, saysWhy: false });

    world.goTo('2028-03-01');
    expect(await afterSync(b)).toEqual(ERASED);
    await b.dispatch(refreshReminders());
    expect([b.keychain, b.reminders, b.hasExport]).toEqual([null, [], false]);
    await b.dispatch(signIn('register', ADA));
    expect(await b.dispatch(hasDeletionNotice())).toBe(false);
  });

  test('erases nothing if the request is lost, and erases at the next sync if the reply is', async () => {
    for (const lose of ['request', 'reply']) {
      expect(await afterSync(a)).toMatchObject({ status: 'ready', hasData: true });
      world.api.fail({ lose });
      await expect(a.dispatch(deleteAccount())).rejects.toThrow("You're offline");
    }
    expect(await afterSync(a)).toEqual(ERASED);
  });

  test('is finished at the next start on a device whose storage failed', async () => {
    await a.dispatch(deleteAccount());
    b.storage.before = (method) =>
      isWrite(method) && Promise.reject(new Error('The disk is busy.'));
    await b.dispatch(syncNow());
    b.boot();
    await b.dispatch(startApp());
    expect(userKeys(b)).not.toEqual([]);
    expect(await afterSync(b)).toEqual(ERASED);
  });

  test('erases no device whose session had ended before', async () => {
    await world.clientOf(a).logoutOthers();
    await a.dispatch(deleteAccount());
    expect(await afterSync(b)).toEqual(KEPT);
  });

  test('is not what a device concludes from a backup that lacks its account', async () => {
    const restore = await world.backUp();
    const later = await world.signedIn('register', BEA);
    addProduct(later, 'Serum');
    await sync(later);
    await restore();
    expect(await afterSync(later)).toEqual(KEPT);
  });
});

test.each([
  ['online', null, ['Only on the server']],
  ['offline', { lose: 'request' }, []],
  ['after a fault of the server', { status: 500 }, []],
])('an export has old history and unsynced edits, %s', async (_, fault, products) => {
  await toggle(a, routine.stepIds[0]);
  await sync(a);
  addProduct(b, 'Only on the server');
  await sync(b);
  world.goTo(march(9));
  await a.restart();
  editStep(a, routine.stepIds[1], { title: 'Unsynced' });
  if (fault) world.api.fail(fault);

  const {
    data: { user, records },
    failure,
  } = await a.dispatch(collectExport());
  expect(Boolean(failure)).toBe(Boolean(fault));
  expect(user.email).toBe(ADA.email);
  expect(records.step.map(({ title }) => title).sort()).toEqual(['Cleanse', 'Unsynced']);
  expect(records.completion).toMatchObject([{ date: march(1) }]);
  expect(records.product.map(({ name }) => name)).toEqual(products);
  expect(a.select(selectHasUnsynced)).toBe(true);
});

test('the device is cleared even if a 401 overtakes the answer to deleting the account', async () => {
  const device = world.device({
    async adapter(config) {
      const reply = await world.api.adapter(config);
      if (config.method === 'delete') await device.dispatch(syncNow());
      return reply;
    },
  });
  await device.dispatch(signIn('login', ADA));
  await sync(device);
  await device.dispatch(deleteAccount());
  expect([device.state().session.status, userKeys(device)]).toEqual(['signedOut', []]);
});
