import { upgradeRecords } from '@selfcare/upgrade';
import { openDraft } from '../../apps/mobile/src/store/edits/openDraft.js';
import { saveRoutine } from '../../apps/mobile/src/store/edits/routines.js';
import { selectOutbox } from '../../apps/mobile/src/store/selectors/account.js';
import { startApp } from '../../apps/mobile/src/store/session.js';
import { isWrite } from '../../apps/mobile/tests/store/support/memoryStorage.js';
import { sync, titlesOn } from '../../apps/mobile/tests/store/support/person.js';
import { deviceOn } from '../../services/api/tests/support/people.js';
import { expectInStep } from '../support/twoDevices.js';
import { BEA, createWorld } from '../support/world.js';
import { samplesOf } from './samples.js';

const { recordedDays, daysOn, NOW, readSample, sampleDatabase, sampleDevice } = samplesOf('1.0.0');

const TODAY = NOW.slice(0, 10);

let world, database, a;

beforeEach(async () => {
  database = await sampleDatabase();
  world = await createWorld({ database: database.location }, NOW);
  // Otherwise the purge at start could still be at work while records are compared.
  await world.api.server.runUpkeep();
  a = sampleDevice(world, 'device');
});

afterEach(async () => {
  await world.api.close();
  await database.remove();
});

const start = (device) => device.dispatch(startApp());

test('offline, every day reads as it did, and only the mark for an old tab is left behind', async () => {
  await start(a);
  expect(await daysOn(a)).toEqual(recordedDays('device'));
  expect([...a.oldValues]).toEqual([['device', '{"format":2}']]);
  expect(a.storedText()).not.toMatch(/addedOn|changedOn|"version"/);
});

test('both drafts are still there, and can be saved', async () => {
  await start(a);
  const drafts = Object.values(a.state().leftDrafts);
  expect(drafts.map(({ isNew = false }) => isNew).sort()).toEqual([false, true]);
  for (const { routine, steps, isNew } of drafts) {
    a.dispatch(openDraft(isNew ? undefined : routine.id, { resumesNew: true }));
    a.dispatch(saveRoutine(a.state().draft));
    expect(await titlesOn(a, TODAY)).toContain(steps.at(-1).title);
  }
  await sync(a);
  await expectInStep(world, a);
});

test.each([
  ['with the unsynced edits', (b) => [a, b]],
  ['without them', (b) => [b, a, b]],
])('two devices end up alike, and like a new one, if the one %s is first', async (_, order) => {
  const b = sampleDevice(world, 'second-device');
  await Promise.all([a, b].map(start));
  expect(await daysOn(b)).toEqual(recordedDays('server'));
  const c = await world.signedIn('login');
  await sync(...order(b), c);
  await expectInStep(world, a, b, c);
  for (const device of [a, b, c]) expect(await daysOn(device)).toEqual(recordedDays('merged'));
});

describe.each([0, 1, 2])('an upgrade that is stopped at write %i', (index) => {
  function atThatWrite(hook, stop) {
    let writes = 0;
    a.storage[hook] = (method) => (isWrite(method) && writes++ === index ? stop() : undefined);
  }

  async function expectNextStartToFinish() {
    a.boot();
    await start(a);
    expect(await daysOn(a)).toEqual(recordedDays('device'));
    expect(Object.keys(a.state().leftDrafts)).toHaveLength(2);
    expect(a.storedText()).not.toMatch(/addedOn|upgrading/);
  }

  test.each(['before', 'after'])(
    'by a kill just %s it finishes at the next start',
    async (hook) => {
      await new Promise((killed) => {
        atThatWrite(hook, () => new Promise(killed));
        start(a);
      });
      await expectNextStartToFinish();
    },
  );

  test('by a full disk says so, and finishes at the next start', async () => {
    atThatWrite('before', () => Promise.reject(new Error('The disk is full.')));
    await start(a);
    expect(a.state().session.status).toBe('loadFailed');
    await expectNextStartToFinish();
  });
});

test('a 1.0.0 tab that synced with the new server loses no edit once it is updated', async () => {
  const key = [...a.oldValues.keys()].find((name) => name.endsWith('/outbox'));
  const pending = Object.entries(JSON.parse(JSON.parse(a.oldValues.get(key)).pending));
  const changes = pending.flatMap(([bucket, records]) =>
    Object.values(records).map((record) => ({ type: bucket.split('/')[0], record })),
  );
  const { rejected } = await deviceOn(world.api, a.keychain.token).push(...changes);
  // That tab keeps what is turned down in its queue, as the sample has it.
  expect(rejected.map(({ index }) => changes[index].type)).toContain('version');

  await start(a);
  await sync(a);
  expect(a.select(selectOutbox)).toEqual({ waiting: [], rejected: [] });
  expect(await daysOn(a)).toEqual(recordedDays('merged'));
});

test('a damaged key stops nothing else from being converted, and is kept for a copy', async () => {
  const key = [...a.oldValues.keys()].find((name) => name.endsWith('/product'));
  a.oldValues.set(key, '{"cut off');
  await start(a);
  expect(a.state().session.status).toBe('damaged');
  expect(a.storedText()).toMatch('{"cut off');
  expect(a.storedText()).toMatch('Daily tablets');
});

test('an export of format 1 converts to the same days', async () => {
  const { records } = readSample('export');
  const changes = Object.entries(records).flatMap(([type, list]) =>
    list.map((record) => ({ type, record })),
  );
  const other = await world.signedIn('register', BEA);
  await deviceOn(world.api, other.keychain.token).upload(upgradeRecords(changes).synced);
  await sync(other);
  expect(await daysOn(other)).toEqual(recordedDays('server'));
});
