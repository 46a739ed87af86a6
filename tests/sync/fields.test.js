// Two devices edit one record, each unaware of the other.
import { applyRamp, applyTurn, loggedCycles, readTurn, turnLength } from '@selfcare/planner';
import memoize from 'lodash/memoize.js';
import {
  changeCycleSettings,
  eraseCycleData,
  logPeriod,
} from '../../apps/mobile/src/store/edits/cycle.js';
import { saveProduct } from '../../apps/mobile/src/store/edits/products.js';
import { setRoutineActive } from '../../apps/mobile/src/store/edits/routines.js';
import { refreshReminders } from '../../apps/mobile/src/store/reminders/refresh.js';
import { selectCycleSettings } from '../../apps/mobile/src/store/selectors/plan.js';
import { selectLive, selectSteps } from '../../apps/mobile/src/store/selectors/records.js';
import {
  addProduct,
  editRoutine,
  editStep,
  entriesOn,
  linesFrom,
  march,
  newStep,
  sync,
} from '../../apps/mobile/tests/store/support/person.js';
import { deviceOn } from '../../services/api/tests/support/people.js';
import { expectOnBoth, twoDevices } from '../support/twoDevices.js';

let both, world, a, b, routine, cleanse, tone;

beforeEach(async () => {
  both = await twoDevices();
  ({ world, a, b, routine } = both);
  [cleanse, tone] = routine.stepIds;
});

afterEach(() => world.api.close());

const firstStepOn = (day) => async (device) => {
  const [{ step }] = await entriesOn(device, march(day));
  return [step.title, step.note ?? null];
};

test('a new dose and a new note both hold, each from its own day', async () => {
  editStep(a, cleanse, { title: '10 mg' });
  await sync(a, b);
  world.goTo(march(5));
  editStep(a, cleanse, { title: '5 mg' });
  world.goTo(march(8));
  editStep(b, cleanse, { note: 'With food' });
  world.goTo(march(10));
  await expectOnBoth(both, firstStepOn(4), ['10 mg', null]);
  await expectOnBoth(both, firstStepOn(7), ['5 mg', null]);
  for (const day of [8, 10]) await expectOnBoth(both, firstStepOn(day), ['5 mg', 'With food']);
});

test('a routine that is switched off stays off, and silent, after a later rename', async () => {
  editRoutine(a, routine.id, { reminderEnabled: true, reminderTime: '21:00' });
  await sync(a, b);
  world.goTo(march(3));
  a.dispatch(setRoutineActive(routine.id, false));
  world.goTo(march(4));
  editRoutine(b, routine.id, { name: 'Renamed' });
  const look = async (device) => {
    await device.dispatch(refreshReminders());
    const { name } = device.select(selectLive, 'routine', routine);
    return [name, device.reminders, await linesFrom(device, march(2), march(4))];
  };
  await expectOnBoth(both, look, ['Renamed', [], ['Cleanse, Tone', '', '']]);
});

test("a product's note and its rating both hold", async () => {
  const id = addProduct(a, 'Serum');
  await sync(a, b);
  a.dispatch(saveProduct({ id, notes: 'Stings' }));
  world.wait(1);
  b.dispatch(saveProduct({ id, rating: 2 }));
  const look = (device) => device.select(selectLive, 'product', { id });
  await expectOnBoth(both, look, expect.objectContaining({ notes: 'Stings', rating: 2 }));
});

test('a turn that is moved keeps one step a night, though one of them gets a note', async () => {
  const turnFrom = (startDate) => (steps) =>
    applyTurn(steps, {
      parts: [cleanse, tone].map((stepId) => ({ stepId, days: 1 })),
      ...readTurn(steps),
      startDate,
    });
  editRoutine(a, routine.id, {}, turnFrom(march(1)));
  await sync(a, b);
  world.goTo(march(3));
  editRoutine(a, routine.id, {}, turnFrom(march(2)));
  world.goTo(march(4));
  editStep(b, tone, { note: 'Thinly' });
  await expectOnBoth(both, (device) => linesFrom(device, march(1), march(6)), [
    ...['Cleanse', 'Tone'],
    ...['Tone', 'Cleanse', 'Tone', 'Cleanse'],
  ]);
});

describe('a turn that two devices change has one step a night', () => {
  // A part is a step's first letter and its days, such as "C2". Mask and Oil are new steps.
  const TITLES = { C: 'Cleanse', T: 'Tone', M: 'Mask', O: 'Oil' };
  const setTurn = (device, text) =>
    editRoutine(device, routine.id, {}, (stored) => {
      const parts = text.split(' ').map(([letter, days]) => ({
        step: stored.find(({ title }) => title[0] === letter) ?? newStep(device, TITLES[letter]),
        days: Number(days),
      }));
      return applyTurn(
        parts.map(({ step }) => step),
        { startDate: march(1), parts: parts.map(({ step, days }) => ({ stepId: step.id, days })) },
      );
    });
  const nights = async (device) =>
    (await linesFrom(device, march(1), march(8))).join('').replace(/[a-z]/g, '');

  test.each([
    ['a step is added, and one grows', 'C1 T1 M1', 'C2 T1', 'CCTMCCTM'],
    ['a step is added, and the round grows more', 'C1 T1 M1', 'C1 T3', 'CTTTMCTT'],
    ['the later save has all the steps', 'C2 T1', 'C1 T1 M1', 'CTMCTMCT'],
    ['each adds a step', 'C1 T1 M1', 'C1 T1 O1', expect.stringMatching(/^(CTMO|CTOM)\1$/)],
  ])('%s', async (_, onA, onB, expected) => {
    setTurn(a, 'C1 T1');
    await sync(a, b);
    setTurn(a, onA);
    world.wait(1);
    setTurn(b, onB);
    await expectOnBoth(both, nights, expected);
    expect(turnLength(readTurn(a.select(selectSteps, routine.id)))).toBe(
      a.select(selectSteps, routine.id)[0].scheduleOverride.intervalDays,
    );
  });
});

describe('a taper that two devices change has one dose a day', () => {
  // A stage is its title and its days, such as "A3". A title alone goes on for good.
  let taper;

  beforeEach(() => {
    const ramp = { id: a.services.newId(), startDate: march(1) };
    const idOf = memoize((title) => (title === 'A' ? cleanse : a.services.newId()));
    const stageOf = ([title, days]) => ({
      stepId: idOf(title),
      title,
      schedule: null,
      days: Number(days) || null,
    });
    taper = (device, stages) =>
      editRoutine(device, routine.id, {}, (steps) =>
        applyRamp(
          steps.filter(({ id }) => id !== tone),
          { ...ramp, stages: stages.split(' ').map(stageOf) },
        ),
      );
  });

  const doses = async (device) => (await linesFrom(device, march(1), march(24))).join(',');
  const daysOf = (titles) => [...titles.padEnd(24)].map((title) => title.trim()).join(',');

  test.each([
    ['each changes another stage', 'A3 B2 C2', 'A5 B2 C2', 'A3 B3 C2', 'AAABBBCC'],
    ['a stage is added, and one grows', 'A3 B2 C2', 'A3 B2 C2 D1', 'A7 B2 C2', 'AAAAAAABBCCD'],
    ['the later save has all the lengths', 'A3 B2 C2', 'A7 B2 C2', 'A3 B2 C2 D1', 'AAABBCCD'],
    ['a stage is added, and one shrinks', 'A3 B4 C2', 'A3 B4 C2 D1', 'A3 B1 C2', 'AAABCCD'],
    ['a stage is removed, and one grows', 'A3 B2 C2', 'A3 C2', 'A4 B2 C2', 'AAAACC'],
    ['each adds a stage', 'A3 B2', 'A3 B2 C2', 'A3 B2 D2', /^A,A,A,B,B,(C,C,D,D|D,D,C,C),+$/],
    ['a stage follows one without end', 'A3 B', 'A3 B2 C', 'A4 B', `AAAA${'B'.repeat(14)}CCCCCC`],
  ])('%s', async (_, first, onA, onB, expected) => {
    taper(a, first);
    await sync(a, b);
    world.goTo(march(2));
    taper(a, onA);
    world.wait(1);
    taper(b, onB);
    const days = expected.test ? expect.stringMatching(expected) : daysOf(expected);
    await expectOnBoth(both, doses, days);
  });

  test('the editor has the dates that Today goes by', async () => {
    taper(a, 'A3 B2');
    await sync(a, b);
    taper(a, 'A3 B2 C2');
    world.wait(1);
    taper(b, 'A5 B2');
    const starts = (device) => device.select(selectSteps, routine.id).map((step) => step.startDate);
    await expectOnBoth(both, starts, [1, 6, 8].map(march));
  });
});

test('a program that sends a whole record without stamps replaces every field', async () => {
  world.goTo(march(5));
  editStep(a, cleanse, { note: 'With food' });
  await sync(a);
  world.wait(1);
  const updatedAt = new Date(world.time).toISOString();
  const record = { id: cleanse, routineId: routine.id, position: 0, title: 'Wash', updatedAt };
  await deviceOn(world.api, a.keychain.token).upload([{ type: 'step', record }]);
  await expectOnBoth(both, firstStepOn(5), ['Wash', null]);
});

describe('cycle data', () => {
  const settings = (device) => device.select(selectCycleSettings);

  beforeEach(async () => {
    a.dispatch(changeCycleSettings({ enabled: true }));
    a.dispatch(logPeriod('2027-02-01'));
    await sync(a, b);
    world.wait(10);
  });

  test('the two lengths both hold', async () => {
    a.dispatch(changeCycleSettings({ cycleLength: 31 }));
    world.wait(1);
    b.dispatch(changeCycleSettings({ periodLength: 7 }));
    const lengths = expect.objectContaining({ cycleLength: 31, periodLength: 7 });
    await expectOnBoth(both, settings, lengths);
  });

  test('a period that one logs as yesterday and the other as today is one period', async () => {
    a.dispatch(logPeriod('2027-02-28'));
    world.wait(1);
    b.dispatch(logPeriod(march(1)));
    const starts = (device) => loggedCycles(settings(device)).map(({ start }) => start);
    await expectOnBoth(both, starts, ['2027-02-01', march(1)]);
  });

  test('switching tracking off brings no erased date back', async () => {
    await a.dispatch(eraseCycleData());
    await sync(a);
    world.wait(1);
    b.dispatch(changeCycleSettings({ enabled: false }));
    await expectOnBoth(both, (device) => device.storedText().includes('2027-02-01'), false);
    expect(JSON.stringify(await world.serverRecords(a))).not.toMatch('2027-02-01');
  });

  test('an erasure takes the dates off the device with no connection', async () => {
    a.dispatch(logPeriod('2027-02-27'));
    await a.dispatch(eraseCycleData());
    await a.storage.settled();
    expect(a.storedText()).not.toMatch('2027-02-');
    await a.restart();
    await expectOnBoth(both, settings, null);
  });
});
