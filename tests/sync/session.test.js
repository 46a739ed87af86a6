import { collectExport } from '../../apps/mobile/src/store/exportData.js';
import { refreshReminders } from '../../apps/mobile/src/store/reminders.js';
import { selectHasUnsynced } from '../../apps/mobile/src/store/selectors/account.js';
import { selectProducts, selectRoutines } from '../../apps/mobile/src/store/selectors/records.js';
import {
  deleteAccount,
  removeFromDevice,
  signIn,
  signOut,
} from '../../apps/mobile/src/store/session.js';
import { syncNow } from '../../apps/mobile/src/store/sync/syncNow.js';
import {
  addProduct,
  editRoutine,
  editStep,
  march,
  sync,
  toggle,
} from '../../apps/mobile/tests/store/support/person.js';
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

test('Y2: edits outlast a 401, arrive once, and never in another account', async () => {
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

test('signing out works offline', async () => {
  world.api.fail({ lose: 'request', times: Infinity });
  await a.dispatch(signOut());
  expect([a.state().session.status, a.keychain, userKeys(a)]).toEqual(['signedOut', null, []]);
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

test('deleting the account clears this device and signs out the others; offline, nothing goes', async () => {
  world.api.fail({ lose: 'request' });
  await expect(a.dispatch(deleteAccount())).rejects.toThrow("You're offline");
  expect(a.select(selectRoutines)).toHaveLength(1);

  await a.dispatch(deleteAccount());
  expect(userKeys(a)).toEqual([]);
  await b.dispatch(syncNow());
  expect(b.state().session.status).toBe('signedOut');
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
