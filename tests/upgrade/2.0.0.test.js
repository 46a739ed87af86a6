import { addExport, previewExport } from '../../apps/mobile/src/store/imports/exports.js';
import { selectNightEnds } from '../../apps/mobile/src/store/selectors/plan.js';
import { startApp } from '../../apps/mobile/src/store/session.js';
import { sync } from '../../apps/mobile/tests/store/support/person.js';
import { ENGINES } from '../../services/api/tests/support/databases.js';
import { expectInStep } from '../support/twoDevices.js';
import { BEA, createWorld, recordsIn } from '../support/world.js';
import { samplesOf } from './samples.js';

const { daysOn, NOW, readSample, recordedDays, sampleDatabase, sampleDevice } = samplesOf('2.0.0');
const exported = readSample('export');

let database, world;

async function openServer(postgresUrl) {
  database = await sampleDatabase(postgresUrl);
  world = await createWorld({ database: database.location }, NOW);
}

async function openDevice() {
  const device = sampleDevice(world, 'device');
  await device.dispatch(startApp());
  return device;
}

afterEach(async () => {
  await world.api.close();
  await database.remove();
});

describe.each(ENGINES)('a 2.0.0 database on $engine', ({ postgresUrl }) => {
  beforeEach(() => openServer(postgresUrl));

  test('gives a new device every record and every day, and keeps its link', async () => {
    const device = await world.signedIn('login');
    await sync(device);
    expect(await daysOn(device)).toEqual(recordedDays('server'));
    expect(await world.serverRecords(device)).toEqual(recordsIn(exported));
    await expectInStep(world, device);
    const [{ id, snapshot }] = exported.shares;
    expect(await world.clientOf(device).getShare(id)).toMatchObject({ snapshot });
  });

  test("merges a 2.0.0 device's unsynced edits with its own", async () => {
    const device = await openDevice();
    await sync(device);
    await expectInStep(world, device);
    expect(await daysOn(device)).toEqual(recordedDays('merged'));
  });
});

test('a 2.0.0 device opens offline with its days, settings, draft and timer', async () => {
  await openServer();
  const device = await openDevice();
  expect(await daysOn(device)).toEqual(recordedDays('device'));
  expect(device.select(selectNightEnds)).toBe('05:00');
  expect(Object.values(device.state().leftDrafts)).toMatchObject([
    { routine: { name: 'Now and then' } },
  ]);
  expect(Object.values(device.state().timers)).toHaveLength(1);
  expect(device.requests).toEqual([]);
});

test('an export of 2.0.0 comes into another account whole', async () => {
  await openServer();
  const device = await world.signedIn('register', BEA);
  await sync(device);
  const plan = await device.dispatch(previewExport(JSON.stringify(exported)));
  await device.dispatch(addExport(plan));
  await sync(device);
  expect(plan.file.unreadable).toBe(0);
  expect(await daysOn(device)).toEqual(recordedDays('server'));
  const { records } = await world.clientOf(device).exportAccount();
  for (const type of ['addition', 'dayNote', 'move', 'period', 'preferences'])
    expect(records[type]).toHaveLength(exported.records[type].length);
});
