import { cycleOn, loggedCycles } from '@selfcare/planner';
import { groupsOf, withGroupMoved } from '../../apps/mobile/src/forms/routine/routineForm.js';
import { readLastDone } from '../../apps/mobile/src/store/device/lastDone.js';
import {
  changeCycleSettings,
  changePeriods,
  eraseCycleData,
  logPeriod,
  setCyclePaused,
  setRunsOn,
} from '../../apps/mobile/src/store/edits/cycle.js';
import { deleteProduct } from '../../apps/mobile/src/store/edits/products.js';
import {
  deleteRoutine,
  saveRoutine,
  setRoutineActive,
} from '../../apps/mobile/src/store/edits/routines.js';
import { refreshReminders } from '../../apps/mobile/src/store/reminders/refresh.js';
import {
  selectCyclePauses,
  selectCycleSettings,
} from '../../apps/mobile/src/store/selectors/plan.js';
import { selectWholeRoutine } from '../../apps/mobile/src/store/selectors/records.js';
import {
  addProduct,
  editRoutine,
  editStep,
  entriesOn,
  isDone,
  march,
  newStep,
  removeStep,
  sync,
  titlesOn,
  toggle,
} from '../../apps/mobile/tests/store/support/person.js';
import { expectInStep, expectOnBoth, twoDevices } from '../support/twoDevices.js';

let both, world, a, b, routine, cleanse, tone;

beforeEach(async () => {
  both = await twoDevices();
  ({ world, a, b, routine } = both);
  [cleanse, tone] = routine.stepIds;
});

afterEach(() => world.api.close());

const titles = (day) => (device) => titlesOn(device, march(day));

test('a step checked on two phones is one completion, and one uncheck ends it', async () => {
  const done = (device) => isDone(device, cleanse, march(1));
  await toggle(a, cleanse);
  await toggle(b, cleanse);
  await expectOnBoth(both, done, true);
  const names = Object.keys(await world.serverRecords(a));
  expect(names.filter((name) => name.startsWith('completion/'))).toHaveLength(1);
  await toggle(b, cleanse);
  await expectOnBoth(both, done, false);
});

test('edits to two steps of one routine both survive', async () => {
  editStep(a, cleanse, { title: 'From A' });
  editStep(b, tone, { title: 'From B' });
  await expectOnBoth(both, titles(1), ['From A', 'From B']);
});

test.each([
  ['added above', (steps) => [newStep(b, 'New'), ...steps], ['New', 'From A', 'Tone']],
  ['added between', ([x, y]) => [x, newStep(b, 'New'), y], ['From A', 'New', 'Tone']],
  ['moved above', (steps) => withGroupMoved(groupsOf(steps), 1, 0), ['Tone', 'From A']],
])('an edit of a step survives another being %s elsewhere', async (_, rearrange, expected) => {
  editStep(a, cleanse, { title: 'From A' });
  world.wait(1);
  editRoutine(b, routine.id, {}, rearrange);
  await expectOnBoth(both, titles(1), expected);
});

test.each([
  ['edit', () => editStep(a, tone, { title: 'From A' }), ['Cleanse', 'From A']],
  ['removal', () => removeStep(a, tone), ['Cleanse']],
])('moving a step does not undo its %s elsewhere', async (_, change, expected) => {
  world.goTo(march(3));
  change();
  world.goTo(march(4));
  editRoutine(b, routine.id, {}, (steps) => withGroupMoved(groupsOf(steps), 1, 0));
  world.goTo(march(6));
  await expectOnBoth(both, titles(2), ['Cleanse', 'Tone']);
  await expectOnBoth(both, titles(3), expected);
  for (const day of [4, 6]) await expectOnBoth(both, titles(day), [...expected].reverse());
});

test('saving a move does not bring back a step whose removal arrived meanwhile', async () => {
  const original = b.select(selectWholeRoutine, routine.id);
  removeStep(a, tone);
  await sync(a, b);
  b.dispatch(
    saveRoutine({ ...original, original, steps: withGroupMoved(groupsOf(original.steps), 1, 0) }),
  );
  await expectOnBoth(both, titles(1), ['Cleanse']);
});

test('the later edit wins, whichever is synced first', async () => {
  editStep(b, cleanse, { title: 'Earlier' });
  world.wait(1);
  editStep(a, cleanse, { title: 'Later' });
  await expectOnBoth(both, titles(1), ['Later', 'Tone']);
});

test('a purged routine stays deleted, and its content leaves every device', async () => {
  const c = await world.signedIn('login');
  await toggle(a, cleanse);
  editRoutine(b, routine.id, { name: 'Older edit' });
  world.goTo(march(2));
  editStep(a, tone, { title: 'Toner' });
  await sync(a, c);
  a.dispatch(deleteRoutine(routine.id));
  await sync(a);

  world.goTo('2027-04-02');
  await world.api.server.runUpkeep();
  editRoutine(c, routine.id, { name: 'Newer edit' });
  await toggle(c, tone);
  await sync(c);
  await expectOnBoth(both, titles(1), []);
  await expectInStep(world, c);
  expect(Object.values(await world.serverRecords(a))).toMatchObject([{ purged: true }]);
  for (const device of [a, b, c]) {
    await device.storage.settled();
    expect(device.storedText()).not.toMatch(/Skincare|Cleanse|Tone|edit/);
    expect(await device.dispatch(readLastDone([cleanse]))).toEqual({ [cleanse]: null });
  }
});

test('edits from two devices merge in the past as they do today', async () => {
  world.goTo(march(15));
  editStep(a, cleanse, { title: 'From A' });
  await sync(a);
  world.goTo(march(20));
  editStep(b, tone, { title: 'From B' });
  world.goTo(march(25));
  await expectOnBoth(both, titles(14), ['Cleanse', 'Tone']);
  await expectOnBoth(both, titles(17), ['From A', 'Tone']);
  await expectOnBoth(both, titles(21), ['From A', 'From B']);
});

test('a product deleted on one device does not show where the other tagged it', async () => {
  const id = addProduct(a, 'Serum');
  await sync(a, b);
  a.dispatch(deleteProduct(id));
  editStep(b, cleanse, { productIds: [id] });
  await expectOnBoth(both, async (device) => (await entriesOn(device, march(1)))[0].productIds, []);
});

test('a routine switched off on another phone has nothing pending after a sync', async () => {
  editRoutine(a, routine.id, { reminderEnabled: true, reminderTime: '21:00' });
  await sync(a, b);
  await a.dispatch(refreshReminders());
  expect(a.reminders).toHaveLength(14);
  b.dispatch(setRoutineActive(routine.id, false));
  await sync(b, a);
  await a.dispatch(refreshReminders());
  expect(a.reminders).toEqual([]);
});

describe('cycle data', () => {
  const cycles = (device) =>
    loggedCycles(device.select(selectCycleSettings)).map(({ start, cycleLength }) => [
      start,
      cycleLength,
    ]);

  beforeEach(async () => {
    a.dispatch(changeCycleSettings({ enabled: true }));
    a.dispatch(logPeriod('2027-02-01'));
    await sync(a, b);
    world.wait(10);
  });

  test('a period logged on one device survives a change of length on the other', async () => {
    a.dispatch(logPeriod(march(1)));
    await sync(a);
    world.wait(10);
    b.dispatch(changeCycleSettings({ cycleLength: 30 }));
    await expectOnBoth(both, cycles, [
      ['2027-02-01', 28],
      [march(1), 30],
    ]);
  });

  test('logging a period does not bring back one that the other device removed', async () => {
    b.dispatch(changeCycleSettings({ cycleLength: 30 }));
    a.dispatch(changePeriods({ remove: '2027-02-01' }));
    world.wait(10);
    b.dispatch(logPeriod(march(1)));
    await expectOnBoth(both, cycles, [[march(1), 30]]);
  });

  test.each(['2027-02-01', march(1)])(
    'saying that the cycle of %s runs on undoes no erasure on the other device',
    async (start) => {
      a.dispatch(eraseCycleData());
      world.wait(10);
      b.dispatch(setRunsOn(cycleOn(b.select(selectCycleSettings), start), true));
      await expectOnBoth(both, (device) => device.select(selectCycleSettings), null);
      expect(JSON.stringify(await world.serverRecords(a))).not.toMatch('period/');
    },
  );

  test('a late answer stays with its own cycle when the other device has logged the next', async () => {
    a.dispatch(logPeriod(march(1)));
    world.wait(10);
    b.dispatch(setRunsOn(cycleOn(b.select(selectCycleSettings), '2027-02-01'), true));
    const runningOn = (device) =>
      loggedCycles(device.select(selectCycleSettings)).map(({ runsOn = false }) => runsOn);
    await expectOnBoth(both, runningOn, [true, false]);
  });

  test('a pause that began weeks ago reaches the other device with its first day', async () => {
    a.dispatch(setCyclePaused(true, '2027-02-10'));
    b.dispatch(changeCycleSettings({ irregular: true, cycleLength: 52 }));
    await expectOnBoth(both, (device) => device.select(selectCyclePauses), [
      { from: '2027-02-10' },
    ]);
    await b.restart();
    expect(b.select(selectCyclePauses)).toEqual([{ from: '2027-02-10' }]);
    expect(a.select(selectCycleSettings)).toMatchObject({ paused: true, cycleLength: 52 });
  });

  test('an erasure reaches the server and the other device, with its unsent edits', async () => {
    b.dispatch(logPeriod('2027-02-27'));
    b.dispatch(setCyclePaused(true, '2027-02-28'));
    b.dispatch(changeCycleSettings({ cycleLength: 30 }));
    world.wait(10);
    a.dispatch(eraseCycleData());
    await expectOnBoth(both, (device) => device.select(selectCycleSettings), null);
    const everywhere = [
      JSON.stringify(await world.serverRecords(a)),
      a.storedText(),
      b.storedText(),
    ];
    expect(everywhere.join()).not.toMatch(/2027-02-|cycleLength/);
  });
});
