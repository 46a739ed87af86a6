import { LIMITS, TYPES } from '@selfcare/records';
import { commit, create } from '../../apps/mobile/src/store/edits/commit.js';
import { saveProduct } from '../../apps/mobile/src/store/edits/products.js';
import { selectHasUnsynced, selectOutbox } from '../../apps/mobile/src/store/selectors/account.js';
import {
  selectAllOf,
  selectProducts,
  selectRoutines,
} from '../../apps/mobile/src/store/selectors/records.js';
import { changesReplaced } from '../../apps/mobile/src/store/slices/outbox.js';
import { syncNow } from '../../apps/mobile/src/store/sync/syncNow.js';
import {
  addProduct,
  editStep,
  isDone,
  march,
  sync,
  titlesOn,
  toggle,
} from '../../apps/mobile/tests/store/support/person.js';
import { generateAccount } from '../../bench/account.js';
import { deviceRecords } from '../support/deviceRecords.js';
import { expectInStep, twoDevices } from '../support/twoDevices.js';

let world, a, b, cleanse, tone;

beforeEach(async () => {
  let routine;
  ({ world, a, b, routine } = await twoDevices());
  [cleanse, tone] = routine.stepIds;
});

afterEach(() => world.api.close());

const addProducts = (device, count, fields) =>
  Array.from({ length: count }, (_, i) => addProduct(device, `Product ${i}`, fields));

test.each([{ lose: 'request' }, { lose: 'reply' }, { timeout: true }, { status: 500 }])(
  'an edit outlasts %j and a restart',
  async (fault) => {
    await toggle(a, cleanse);
    world.api.fail({ path: '/sync', ...fault });
    expect(await a.dispatch(syncNow())).toBe(false);
    expect(a.state().sync.failure).toBe(fault.status ? 'error' : 'offline');
    await a.restart();
    await sync(a, b);
    expect(await isDone(b, cleanse, march(1))).toBe(true);
    await expectInStep(world, a, b);
  },
);

test('an edit made while its record is on the way is sent too', async () => {
  editStep(a, cleanse, { title: 'First' });
  const syncing = sync(a);
  editStep(a, cleanse, { title: 'Second' });
  await syncing;
  await sync(b);
  expect(await titlesOn(b, march(1))).toEqual(['Second', 'Tone']);
});

test('at a limit, a device keeps its change across a restart, and sends it once there is room', async () => {
  const setCount = (completion) =>
    world.api.server.db('users').update({ record_counts: JSON.stringify({ completion }) });
  await setCount(TYPES.completion.limit.most);
  await toggle(a, cleanse);
  await sync(a);
  await a.restart();
  const { rejected } = a.select(selectOutbox);
  expect(rejected).toMatchObject([{ rejection: expect.stringContaining('1,000,000 checks') }]);
  expect(await isDone(a, cleanse, march(1))).toBe(true);

  await setCount(0);
  a.dispatch(changesReplaced({ added: rejected.map(({ change }) => change) }));
  await sync(a, b);
  expect(await isDone(b, cleanse, march(1))).toBe(true);
});

test('a rejected change is set aside and kept, while the rest land', async () => {
  const id = addProduct(a, 'x'.repeat(81));
  editStep(a, tone, { title: 'Toner' });
  await sync(a, b);
  expect(await titlesOn(b, march(1))).toEqual(['Cleanse', 'Toner']);
  expect(b.select(selectProducts)).toEqual([]);

  await a.restart();
  await sync(a);
  expect(JSON.parse(a.requests.at(-1).data).changes).toEqual([]);
  expect(a.select(selectOutbox).rejected).toMatchObject([
    { rejection: expect.stringContaining('Name') },
  ]);
  expect(a.select(selectProducts)[0].name).toHaveLength(81);

  a.dispatch(saveProduct({ id, name: 'Mended' }));
  await sync(a, b);
  await expectInStep(world, a, b);
});

test.each([
  ['count', 1100, {}],
  ['size', 250, { notes: '肌'.repeat(LIMITS.productNotes) }],
])('a large outbox is sent in batches, by %s', async (_, count, fields) => {
  const product = { name: 'Serum', category: 'skincare', status: 'using', ...fields };
  const edit = () => create('product', { ...product, id: a.services.newId() });
  a.dispatch(commit(Array.from({ length: count }, edit)));
  a.requests.length = 0;
  await sync(a, b);
  expect(a.requests.length).toBeGreaterThan(1);
  expect(b.select(selectProducts)).toHaveLength(count);
  await expectInStep(world, a, b);
});

describe('after the database is restored from last week', () => {
  async function editThenRestore(edit) {
    const restore = await world.backUp();
    world.goTo(march(8));
    await edit();
    await sync(a);
    await restore();
  }

  test("A loses nothing, uploads what is missing and gets B's edits", async () => {
    await editThenRestore(async () => {
      editStep(a, cleanse, { title: 'From A' });
      await toggle(a, cleanse, march(3));
    });
    for (let i = 0; i < 12; i += 1) {
      addProduct(b, 'From B');
      await sync(b);
    }
    await sync(a, b);
    expect(a.select(selectProducts)).toHaveLength(12);
    expect(await titlesOn(b, march(8))).toEqual(['From A', 'Tone']);
    expect(await titlesOn(b, march(3))).toEqual(['Cleanse', 'Tone']);
    expect(await isDone(b, cleanse, march(3))).toBe(true);
    await expectInStep(world, a, b);
  });

  test('an upload of several batches goes on after a lost reply and a restart', async () => {
    await editThenRestore(() => addProducts(a, 600));
    const stop = a.store.subscribe(() => {
      if (!a.state().sync.checkpoint.resend?.from) return;
      world.api.fail({ path: '/sync', lose: 'reply' });
      stop();
    });
    expect(await a.dispatch(syncNow())).toBe(false);
    await a.restart();
    expect(a.select(selectHasUnsynced)).toBe(true);
    await sync(a, b);
    expect(b.select(selectProducts)).toHaveLength(600);
    await expectInStep(world, a, b);
  });
});

test('a first sync makes Today usable before old completions arrive, and shows progress', async () => {
  const changes = generateAccount({ years: 0.4, today: march(1) });
  for (let i = 0; i < changes.length; i += LIMITS.changesPerSync) {
    const batch = { cursor: null, changes: changes.slice(i, i + LIMITS.changesPerSync) };
    expect((await world.clientOf(a).sync(batch)).rejected).toEqual([]);
  }
  const fresh = await world.signedIn('login');
  let whenUsable;
  const progress = new Set();
  fresh.store.subscribe(() => {
    const { checkpoint, download } = fresh.state().sync;
    if (download) progress.add(download.received + download.remaining);
    if (!checkpoint.hasCurrent) return;
    whenUsable ??= {
      routines: fresh.select(selectRoutines),
      names: Object.keys(deviceRecords(fresh)).join(),
    };
  });
  await sync(fresh);

  expect(whenUsable.routines).toHaveLength(41);
  expect(whenUsable.names).toMatch('2027-02-28');
  expect(whenUsable.names).not.toMatch(/completion\/[\w-]+\/2026-10/);
  expect([...progress]).toEqual([changes.length + 3]);
  expect(fresh.state().sync.download).toBeNull();
  const inMemory = new Set(fresh.select(selectAllOf, 'completion').map(({ date }) => date));
  expect([...inMemory]).toEqual(['2027-02-28']);
  expect(fresh.select(selectAllOf, 'edit')).toEqual([]);
  await expectInStep(world, fresh);
});
