// Three devices on the real store and sync code, against the real server. SIMULATION_RUNS sets the
// number of seeds; `-t "seed 17$"` repeats one.
import { addDays, datesFrom, daysBetween } from '@selfcare/planner';
import { DAY_MS } from '@selfcare/records';
import isEqual from 'lodash/isEqual.js';
import { NotAllowed } from '../../apps/mobile/src/store/edits/commit.js';
import { syncNow } from '../../apps/mobile/src/store/sync/syncNow.js';
import { openDay, sync } from '../../apps/mobile/tests/store/support/person.js';
import { createRandom } from '../support/random.js';
import { expectInStep } from '../support/twoDevices.js';
import { createWorld } from '../support/world.js';
import { daysOnDevice, fieldsOnServer, lastDoneOnDevice } from './compare.js';
import { makeRoutine, randomEdit } from './edits.js';
import { createModel } from './model.js';
import { unreliableDevice } from './unreliableDevice.js';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 40);
const ACTIONS = 80;
// Actions lie further apart than a stamp may be ahead, and a run is shorter than any large error.
const MINUTES_APART = [6, 400];
const CLOCK_ERRORS_MS = [-365 * DAY_MS, -40 * DAY_MS, -120_000, 0, 0, 120_000, 365 * DAY_MS];
const FIRST_DAY_CHECKED = '2027-02-24';

let world, template, firstWrites, beginning, restoreBeginning;
const faultCounts = {};
const compared = { all: 0, exactly: 0 };

const today = () => new Date(world.time).toISOString().slice(0, 10);

beforeAll(async () => {
  world = await createWorld();
  template = await world.signedIn('register');
  firstWrites = makeRoutine(template, ['Cleanse', 'Tone']);
  await sync(template);
  await template.storage.settled();
  beginning = world.time;
  restoreBeginning = await world.backUp();
});

afterAll(() => world.api.close());

function unlessNotAllowed(edit) {
  try {
    return edit();
  } catch (error) {
    if (error instanceof NotAllowed) return [];
    throw error;
  }
}

async function simulate(seed) {
  world.time = beginning;
  await restoreBeginning();
  const random = createRandom(seed);
  const model = createModel();
  const faults = {
    areOn: true,
    count: (name) => (faultCounts[name] = (faultCounts[name] ?? 0) + 1),
  };
  const doubtfulClocks = new Set();
  const recentDay = () => addDays(today(), -random.between(0, 3));

  async function note(device, meant) {
    const when = { device, time: world.time, isOnTime: !doubtfulClocks.has(device) };
    const writes = meant.map(({ firstValues, ...write }) => {
      if (firstValues) model.noteFirstValues(write.name, firstValues);
      return model.note({ ...when, ...write });
    });
    await device.storage.settled();
    for (const write of writes) write.isStored = true;
  }

  const edit = (device, day = recentDay()) =>
    note(
      device,
      unlessNotAllowed(() => randomEdit(device, random, day)),
    );

  const openAndEdit = (device, day = recentDay()) =>
    // After a crash in between, the app is still starting and has no screen to edit in.
    openDay(device, day).then(() => device.state().session.userId && edit(device, day));

  async function trySync(device) {
    if (!(await device.dispatch(syncNow()))) return;
    await device.storage.settled();
    doubtfulClocks.delete(device);
    model.noteSync(device, world.time);
  }

  await note(template, firstWrites);
  const devices = [];
  while (devices.length < 3) {
    devices.push(await unreliableDevice({ world, template, random, faults, duringRequest: edit }));
  }

  let restore = restoreBeginning;
  for (let action = 0; action < ACTIONS; action += 1) {
    world.wait(random.between(...MINUTES_APART));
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
    await device.survive(() => (random.chance(0.55) ? openAndEdit(device) : trySync(device)));
  }

  faults.areOn = false;
  world.wait(MINUTES_APART[0]);
  for (const device of devices) {
    device.skewMs = 0;
    // It may have crashed in work that outlasted its last action, such as an erasure.
    await device.survive(async () => {});
  }
  await sync(...devices, ...devices, ...devices);
  for (const device of devices) model.noteSync(device, world.time);
  return { devices, model };
}

test.each(Array.from({ length: RUNS }, (_, i) => i + 1))(
  'all end up alike, with every field and every day as the model says, seed %i',
  async (seed) => {
    const { devices, model } = await simulate(seed);
    await expectInStep(world, ...devices);
    const onServer = await world.serverRecords(template);
    const newestFirst = datesFrom(
      FIRST_DAY_CHECKED,
      daysBetween(FIRST_DAY_CHECKED, today()) + 3,
    ).reverse();
    const findings = fieldsOnServer(model, onServer);
    for (const device of devices) {
      findings.push(...(await daysOnDevice(model, device, newestFirst, today())));
      findings.push(...(await lastDoneOnDevice(device, onServer)));
    }
    compared.all += findings.length;
    compared.exactly += findings.filter(({ allowed }) => allowed.length === 1).length;
    const isWrong = ({ value, allowed }) => !allowed.some((each) => isEqual(each, value));
    expect(findings.filter(isWrong)).toEqual([]);
  },
);

test('every kind of fault struck, and the model still left only one answer nearly everywhere', () => {
  expect(Object.keys(faultCounts)).toHaveLength(10);
  expect(compared.exactly / compared.all).toBeGreaterThan(0.9);
});
