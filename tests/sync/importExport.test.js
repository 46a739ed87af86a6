import { toInstant } from '@selfcare/records';
import {
  eraseCycleData,
  changeCycleSettings,
  logPeriod,
} from '../../apps/mobile/src/store/edits/cycle.js';
import { deleteProduct, saveProduct } from '../../apps/mobile/src/store/edits/products.js';
import { deleteRoutine } from '../../apps/mobile/src/store/edits/routines.js';
import {
  collectExport,
  exportOf as exportOfChanges,
} from '../../apps/mobile/src/store/exportData.js';
import { addExport, previewExport } from '../../apps/mobile/src/store/imports/exports.js';
import { selectCycleSettings } from '../../apps/mobile/src/store/selectors/plan.js';
import {
  selectLive,
  selectProducts,
  selectRoutines,
} from '../../apps/mobile/src/store/selectors/records.js';
import {
  addProduct,
  addRoutine,
  editStep,
  isDone,
  linesFrom,
  march,
  removeStep,
  sync,
  toggle,
} from '../../apps/mobile/tests/store/support/person.js';
import { generateAccount } from '../../bench/account.js';
import { purgeRecords } from '../../services/api/src/sync/purge.js';
import { expectInStep } from '../support/twoDevices.js';
import { BEA, createWorld } from '../support/world.js';
import { samplesOf } from '../upgrade/samples.js';

const { recordedDays, daysOn, NOW, readSample } = samplesOf('1.0.0');

let world;
afterEach(() => world.api.close());

const exportOf = async (device) => JSON.stringify((await device.dispatch(collectExport())).data);
const preview = (device, file) => device.dispatch(previewExport(file));
const bringIn = async (device, file) => device.dispatch(addExport(await preview(device, file)));
const typesIn = (changes) => changes.map(({ type }) => type);
const week = (device) => linesFrom(device, march(1), march(4));

/** Ada has a routine with a check, a product and a period. Bea's account is empty. */
async function twoAccounts() {
  world = await createWorld();
  const ada = await world.signedIn('register');
  const bea = await world.signedIn('register', BEA);
  const routine = addRoutine(ada, ['10 mg', 'Tone']);
  const productId = addProduct(ada, 'Serum', { rating: 3 });
  await toggle(ada, routine.stepIds[0]);
  ada.dispatch(changeCycleSettings({ enabled: true }));
  ada.dispatch(logPeriod(march(1)));
  await sync(ada, bea);
  world.goTo(march(2));
  return { ada, bea, ...routine, productId };
}

test('an export of release 1.0.0 shows every day as it was, on another server, also after an undo', async () => {
  world = await createWorld({}, toInstant(new Date(NOW).getTime()));
  const device = await world.signedIn('register');
  await sync(device);
  const file = JSON.stringify(readSample('export'));
  const empty = await daysOn(device);

  const undo = await bringIn(device, file);
  expect(await daysOn(device)).toEqual(recordedDays('server'));
  await sync(device);
  expect(await preview(device, file)).toMatchObject({ isEmpty: true, file: { unreadable: 0 } });

  await device.dispatch(undo);
  expect(await daysOn(device)).toEqual(empty);
  await sync(device);

  const other = await world.signedIn('login');
  await sync(other);
  await bringIn(other, file);
  await sync(other, device);
  await expectInStep(world, device, other);
  expect(await daysOn(device)).toEqual(recordedDays('server'));
});

test('a long past is stored in parts, with progress, and reaches the server after a restart', async () => {
  world = await createWorld();
  const device = await world.signedIn('register');
  await sync(device);
  const changes = generateAccount({ years: 0.25, today: march(1) });
  const checks = changes.filter(({ type, record }) => type === 'completion' && !record.deletedAt);
  const file = JSON.stringify(exportOfChanges({}, changes, device.services.clock));
  const [plan, progress] = [await preview(device, file), []];

  const { adapter } = world.api;
  let isOffline = true;
  const offline = Object.assign(
    world.device({
      adapter: (request) => (isOffline ? Promise.reject(new Error('Offline')) : adapter(request)),
    }),
    { rows: device.rows, keychain: device.keychain },
  );
  await offline.restart();
  await offline.dispatch(addExport(plan, (part) => progress.push(part)));
  expect(progress).not.toEqual([]);
  expect(await isDone(offline, checks[0].record.stepId, checks[0].record.date)).toBe(true);
  expect((await preview(offline, file)).isEmpty).toBe(true);

  await offline.restart();
  isOffline = false;
  await sync(offline);
  await expectInStep(world, offline);
  expect(
    Object.keys(await world.serverRecords(offline)).filter((name) =>
      name.startsWith('completion/'),
    ),
  ).toHaveLength(checks.length);
});

test('a preview changes nothing, and an account has nothing to gain from its own export', async () => {
  const { ada, bea } = await twoAccounts();
  const file = await exportOf(ada);
  expect((await preview(ada, file)).isEmpty).toBe(true);
  const stored = bea.storedText();
  expect(typesIn((await preview(bea, file)).added)).toEqual(
    expect.arrayContaining(['routine', 'step', 'product', 'period', 'completion']),
  );
  expect(bea.storedText()).toBe(stored);
});

test('it overwrites nothing newer, and leaves deleted what was deleted since', async () => {
  const { ada, stepIds, productId } = await twoAccounts();
  const file = await exportOf(ada);
  editStep(ada, stepIds[0], { title: '5 mg' });
  await toggle(ada, stepIds[0], march(1));
  ada.dispatch(deleteProduct(productId));
  await ada.dispatch(eraseCycleData());

  const { isEmpty, deleted } = await preview(ada, file);
  expect(isEmpty).toBe(true);
  expect(typesIn(deleted)).toEqual(expect.arrayContaining(['product', 'period']));
});

test("an export's deletions, purges and erasures remove nothing", async () => {
  const { ada, bea, id, stepIds, productId } = await twoAccounts();
  await bringIn(bea, await exportOf(ada));
  const before = await week(bea);

  removeStep(ada, stepIds[1]);
  await toggle(ada, stepIds[0], march(1));
  ada.dispatch(deleteProduct(productId));
  await ada.dispatch(eraseCycleData());
  await sync(ada);
  await bringIn(bea, await exportOf(ada));
  ada.dispatch(deleteRoutine(id));
  await sync(ada);
  await bringIn(bea, await exportOf(ada));
  world.goTo('2027-04-05');
  await purgeRecords(world.api.server.db, world.time);
  await bringIn(bea, await exportOf(ada));
  await sync(bea);

  expect(await week(bea)).toEqual(before);
  expect(await isDone(bea, stepIds[0], march(1))).toBe(true);
  expect(bea.select(selectProducts)).toHaveLength(1);
  expect(bea.select(selectCycleSettings).lastPeriodStart).toBe(march(1));
});

test('a later export brings its edits with their past, and that too can be undone and done again', async () => {
  const { ada, bea, stepIds, productId } = await twoAccounts();
  const first = await exportOf(ada);
  await bringIn(bea, first);
  world.goTo(march(3));
  editStep(ada, stepIds[0], { title: '5 mg' });
  await toggle(ada, stepIds[1]);
  const product = (device) => device.select(selectLive, 'product', { id: productId });
  ada.dispatch(saveProduct({ ...product(ada), rating: 5 }));
  const [second, old, edited] = [await exportOf(ada), await week(bea), await week(ada)];
  world.wait(5);
  bea.dispatch(saveProduct({ ...product(bea), notes: 'Mine' }));
  const seen = async () => [
    await week(bea),
    await isDone(bea, stepIds[1], march(3)),
    product(bea).rating,
    product(bea).notes,
  ];

  for (let round = 0; round < 2; round += 1) {
    const undo = await bringIn(bea, second);
    expect(await seen()).toEqual([edited, true, 5, 'Mine']);
    expect((await preview(bea, first)).isEmpty).toBe(true);
    await sync(bea);
    await bea.dispatch(undo);
    await sync(bea);
    expect(await seen()).toEqual([old, false, 3, 'Mine']);
  }
  await expectInStep(world, bea);
});

test('an undone import can be done again after its records have been purged', async () => {
  const { ada, bea } = await twoAccounts();
  const file = await exportOf(ada);
  await bea.dispatch(await bringIn(bea, file));
  await sync(bea);
  world.goTo('2027-04-05');
  await purgeRecords(world.api.server.db, world.time);
  await sync(bea);

  await bringIn(bea, file);
  await sync(bea);
  const [{ id }] = bea.select(selectRoutines);
  const stepId = Object.values(await world.serverRecords(bea)).find(
    (each) => each.routineId === id && each.title === '10 mg',
  ).id;
  expect([await week(bea), await isDone(bea, stepId, march(1))]).toEqual([await week(ada), true]);
  expect(bea.select(selectProducts)).toHaveLength(1);
  expect(bea.select(selectCycleSettings).lastPeriodStart).toBe(march(1));
  expect((await preview(bea, file)).isEmpty).toBe(true);
});

test('it waits for the account to arrive, and refuses an export from the future', async () => {
  const { ada, bea, stepIds } = await twoAccounts();
  const fresh = await world.signedIn('login', BEA);
  await expect(preview(fresh, await exportOf(ada))).rejects.toThrow(/still arriving/);

  world.goTo(march(9));
  await toggle(ada, stepIds[0]);
  const file = await exportOf(ada);
  world.goTo(march(2));
  await expect(preview(bea, file)).rejects.toThrow(/9.*2027.*not come yet/);
});
