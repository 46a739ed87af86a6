// Three devices on the real store and sync code, against the real server. SIMULATION_RUNS sets the
// number of seeds; `-t "seed 17$"` repeats one.
import { DAY_MS } from '@selfcare/records';
import { readLastDone } from '../../apps/mobile/src/store/device/doneDays.js';
import { selectBucket } from '../../apps/mobile/src/store/selectors/records.js';
import { syncNow } from '../../apps/mobile/src/store/sync/syncNow.js';
import { addRoutine, sync } from '../../apps/mobile/tests/store/support/person.js';
import { createRandom } from '../support/random.js';
import { expectInStep } from '../support/twoDevices.js';
import { createWorld } from '../support/world.js';
import { randomEdit, valueOf } from './edits.js';
import { createLedger } from './ledger.js';
import { unreliableDevice } from './unreliableDevice.js';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 40);
const TURNS = 80;
// Turns lie further apart than a stamp may be ahead, and a run is shorter than any large error.
const MINUTES_A_TURN = [6, 120];
const CLOCK_ERRORS_MS = [-365 * DAY_MS, -40 * DAY_MS, -120_000, 0, 120_000, 365 * DAY_MS];

let world, model, beginning, restoreBeginning;
const faultCounts = {};

beforeAll(async () => {
  world = await createWorld();
  model = await world.signedIn('register');
  addRoutine(model, ['Cleanse', 'Tone'], { startDate: '2026-01-01' });
  await sync(model);
  await model.storage.settled();
  beginning = world.time;
  restoreBeginning = await world.backUp();
});

afterAll(() => world.api.close());

async function simulate(seed) {
  world.time = beginning;
  await restoreBeginning();
  const random = createRandom(seed);
  const atFirst = Object.entries(await world.serverRecords(model));
  const ledger = createLedger(atFirst.map(([name, record]) => [name, valueOf(record)]));
  const faults = {
    areOn: true,
    count: (name) => (faultCounts[name] = (faultCounts[name] ?? 0) + 1),
  };
  const doubtfulClocks = new Set();

  async function edit(device) {
    const when = { device, time: world.time, isOnTime: !doubtfulClocks.has(device) };
    const writes = randomEdit(device, random).map((write) => ledger.note({ ...when, ...write }));
    await device.storage.settled();
    for (const write of writes) write.isStored = true;
  }

  async function trySync(device) {
    if (!(await device.dispatch(syncNow()))) return;
    await device.storage.settled();
    doubtfulClocks.delete(device);
    ledger.noteSync(device, world.time);
  }

  const devices = [];
  while (devices.length < 3) {
    devices.push(await unreliableDevice({ world, model, random, faults, duringRequest: edit }));
  }

  let restore = restoreBeginning;
  for (let turn = 0; turn < TURNS; turn += 1) {
    world.wait(random.between(...MINUTES_A_TURN));
    const device = random.pick(devices);
    if (random.chance(0.03)) restore = await world.backUp();
    if (random.chance(0.02)) {
      faults.count('database restore');
      await restore();
    }
    if (random.chance(0.08)) {
      faults.count('clock change');
      device.skewMs = random.pick(CLOCK_ERRORS_MS);
      doubtfulClocks.add(device);
    }
    await device.survive(() => (random.chance(0.55) ? edit(device) : trySync(device)));
  }

  faults.areOn = false;
  world.wait(MINUTES_A_TURN[0]);
  await sync(...devices, ...devices);
  return { devices, ledger };
}

async function expectDerivedDataTrue(device, onServer) {
  const inMemory = Object.keys(device.state().confirmed).flatMap((name) =>
    Object.entries(device.select(selectBucket, name)).map(([key, record]) => [
      `${name.split('/')[0]}/${key}`,
      record,
    ]),
  );
  expect(inMemory).toEqual(inMemory.map(([name]) => [name, onServer[name]]));

  const completions = Object.values(onServer).filter((record) => record.completedAt);
  const lastDone = Object.fromEntries(completions.map(({ stepId }) => [stepId, null]));
  for (const { stepId, date, deletedAt } of completions) {
    if (!deletedAt && date > (lastDone[stepId] ?? '')) lastDone[stepId] = date;
  }
  expect(await device.dispatch(readLastDone(Object.keys(lastDone)))).toEqual(lastDone);
}

test.each(Array.from({ length: RUNS }, (_, i) => i + 1))(
  'all converge and no last write is lost, seed %i',
  async (seed) => {
    const { devices, ledger } = await simulate(seed);
    await expectInStep(world, ...devices);
    const onServer = await world.serverRecords(model);
    expect(ledger.losses((name) => valueOf(onServer[name]))).toEqual([]);
    for (const device of devices) await expectDerivedDataTrue(device, onServer);
  },
);

test('every kind of fault struck', () => {
  expect(Object.keys(faultCounts)).toHaveLength(10);
});
