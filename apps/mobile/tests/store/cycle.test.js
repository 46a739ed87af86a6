import { cycleOn, datesFrom, expectedPeriod, loggedCycles } from '@selfcare/planner';
import { isLive, PHASES } from '@selfcare/records';
import { duplicateRoutine } from '../../src/store/edits/copies.js';
import {
  changeCycleSettings,
  changePeriods,
  eraseCycleData,
  logPeriod,
  setCyclePaused,
  setLastPeriodStart,
  setRunsOn,
} from '../../src/store/edits/cycle.js';
import {
  selectCycleGaps,
  selectCyclePauses,
  selectCycleSettings,
  selectPeriods,
} from '../../src/store/selectors/plan.js';
import { selectWholeRoutine } from '../../src/store/selectors/records.js';
import { aloneDevice } from './support/aloneDevice.js';
import {
  addRoutine,
  daysShown,
  editStep,
  march,
  plannedInMarch,
  sync,
  titlesOn,
} from './support/person.js';

const THREE = ['2027-01-04', '2027-02-01', march(1)];

let device;
const cycles = () => loggedCycles(device.select(selectCycleSettings));
const starts = () => cycles().map(({ start }) => start);
const log = (...dates) => dates.map((date) => device.dispatch(logPeriod(date))).at(-1);
const set = (fields) => device.dispatch(changeCycleSettings(fields));

beforeEach(async () => {
  device = await aloneDevice();
  set({ enabled: true });
});

test.each([
  ['the field', setLastPeriodStart],
  ['logging', logPeriod],
])('a start corrected by %s stays one period', async (_, enter) => {
  device.goTo(5);
  device.dispatch(enter(march(1)));
  device.dispatch(enter(march(3)));
  await sync(device);
  expect(starts()).toEqual([march(3)]);
});

test('switching tracking off applies from today, and forgets nothing', async () => {
  log(march(1));
  for (const phase of PHASES) {
    device.goTo(`2027-03-01T13:0${PHASES.indexOf(phase)}Z`);
    addRoutine(device, [phase], { cyclePhases: [phase] });
  }
  device.goTo(14);
  set({ enabled: false });
  device.goTo(15);
  await sync(device);
  await device.restart();

  expect(await titlesOn(device, march(3))).toEqual(['menstrual']);
  expect(await titlesOn(device, march(13))).toEqual(['ovulatory']);
  for (const day of [14, 15, 16]) expect(await titlesOn(device, march(day))).toEqual(PHASES);
  const days = await daysShown(device, march(13), march(14));
  expect(days.map(({ position }) => position)).toEqual([{ day: 13, phase: 'ovulatory' }, null]);
  expect(starts()).toEqual([march(1)]);
});

test("a period logged with last year's date leaves the others, and can be removed", () => {
  log(...THREE, '2026-03-01');
  expect(starts()).toEqual(['2026-03-01', ...THREE]);
  device.dispatch(changePeriods({ remove: '2026-03-01' }));
  expect(starts()).toEqual(THREE);
});

test('new lengths apply to the current cycle, which keeps them once it has ended', () => {
  log(THREE[0], THREE[1]);
  set({ cycleLength: 30 });
  log(THREE[2]);
  set({ cycleLength: 25 });
  expect(cycles().map(({ cycleLength }) => cycleLength)).toEqual([28, 30, 25]);
});

test.each([
  ['a new period', logPeriod(march(20))],
  ['a correction', logPeriod(march(3))],
  ['the same start again', logPeriod(march(1))],
  ['a correction by weeks', setLastPeriodStart('2027-02-15')],
  [
    'a correction past the period before',
    changePeriods({ remove: march(1), put: { start: '2026-03-01' } }),
  ],
  ['removing the latest', changePeriods({ remove: march(1) })],
  ['removing an earlier one', changePeriods({ remove: THREE[1] })],
  [
    'corrected lengths',
    changePeriods({ remove: THREE[0], put: { start: THREE[0], periodLength: 3 } }),
  ],
])('undoing %s brings back every start and length', async (_, change) => {
  log(...THREE);
  set({ cycleLength: 33 });
  device.goTo(20);
  const before = cycles();
  const undo = device.dispatch(change);
  await sync(device);
  device.dispatch(undo);
  await sync(device);
  expect(cycles()).toEqual(before);
});

test('undoing the only period leaves none', () => {
  device.dispatch(log(march(1)));
  expect(device.select(selectCycleSettings)).toMatchObject({
    enabled: true,
    lastPeriodStart: null,
  });
});

test('a future start, and a second period on one day, are refused', () => {
  log(...THREE);
  expect(() => log(march(2))).toThrow('today or an earlier day');
  const clash = changePeriods({ remove: THREE[0], put: { start: THREE[1] } });
  expect(() => device.dispatch(clash)).toThrow('already logged');
  expect(starts()).toEqual(THREE);
});

test.each([
  ['2027-01-30', 'comes after the one of February 1'],
  ['2027-02-05', 'comes after the one of February 1'],
  ['1927-03-01', 'comes after the one of February 1'],
])('%s as the last start is refused, and takes no period away', (start, message) => {
  log(...THREE);
  expect(() => device.dispatch(setLastPeriodStart(start))).toThrow(message);
  expect(starts()).toEqual(THREE);
});

test('a start in 1927 is refused for the only period too', () => {
  log(march(1));
  expect(() => device.dispatch(setLastPeriodStart('1927-03-01'))).toThrow('last 10 years');
  expect(starts()).toEqual([march(1)]);
});

const settings = () => device.select(selectCycleSettings);
const positions = async (from, to) =>
  (await daysShown(device, from, to)).map(({ position }) => position);
const dayOn = async (date) => (await positions(date, date))[0]?.day;

describe('a period that has not started', () => {
  function answerOn(date) {
    device.goTo(`${date}T12:00Z`);
    return device.dispatch(setRunsOn(expectedPeriod(settings(), date).before, true));
  }

  const storedStarts = () =>
    device
      .select(selectPeriods)
      .filter(isLive)
      .map(({ start }) => start)
      .sort();

  beforeEach(() => void log(march(1)));

  test('leaves no estimate behind when the only period is removed', () => {
    answerOn('2027-05-27');
    const undo = device.dispatch(changePeriods({ remove: march(1) }));
    expect(storedStarts()).toEqual([]);
    device.dispatch(undo);
    expect(storedStarts()).toEqual([march(1), '2027-04-26']);
  });

  test('needs one answer, which the next period ends and a correction keeps', async () => {
    answerOn(march(29));
    device.goTo('2027-05-06T12:00Z');
    log('2027-05-06', march(2));
    await sync(device);
    expect(await dayOn('2027-05-05')).toBe(65);
    expect(await dayOn('2027-06-03')).toBe(1);
    expect(device.select(selectCycleGaps)).toEqual([]);
  });

  test.each(['2027-04-16', '2027-05-25'])(
    'on %s changes no day before the expected one, and can be taken back later',
    async (date) => {
      const before = await positions(march(1), '2027-06-30');
      const expected = expectedPeriod(settings(), date).start;
      answerOn(date);
      await sync(device);
      await device.restart();
      const after = await positions(march(1), '2027-06-30');
      const changed = after.findIndex((position, i) => position.day !== before[i].day);
      expect(after[changed]).toEqual({ day: 29, phase: 'luteal' });
      expect(datesFrom(march(1), 122)[changed]).toBe(expected);

      device.dispatch(setRunsOn(cycleOn(settings(), date), false));
      await sync(device);
      expect(await positions(march(1), '2027-06-30')).toEqual(before);
      expect(settings()).toMatchObject({ lastPeriodStart: march(1), estimatedCycles: [] });
    },
  );

  test.each(['2027-04-26', '2027-04-28'])(
    'stays late when the estimate before it is logged as %s, and when that is undone',
    async (start) => {
      answerOn('2027-05-27');
      const undo = log(start);
      await sync(device);
      expect(storedStarts()).toEqual([march(1), start]);
      expect(cycleOn(settings(), '2027-05-27')).toEqual({ ...cycles()[1], start, runsOn: true });
      device.dispatch(undo);
      await sync(device);
      expect(starts()).toEqual([march(1)]);
      expect(await dayOn('2027-05-27')).toBe(32);
    },
  );
});

test('irregular cycles stay long once the cycle is regular again', async () => {
  log('2026-10-01', '2026-12-01');
  set({ irregular: true, cycleLength: 52 });
  log('2027-02-20');
  set({ irregular: false, cycleLength: 30 });
  await sync(device);
  expect(cycles().map(({ cycleLength, runsOn }) => [cycleLength, runsOn])).toEqual([
    [28, undefined],
    [52, true],
    [30, undefined],
  ]);
});

describe('a pause', () => {
  const pauses = () => device.select(selectCyclePauses);

  beforeEach(() => {
    log(march(1));
    addRoutine(device, ['Cleanse', { title: 'Magnesium', cyclePhases: ['luteal'] }]);
    device.goTo(25);
  });

  test('leaves out what is tied from its first day, until a period ends it', async () => {
    device.dispatch(setCyclePaused(true, march(20)));
    await sync(device);
    await device.restart();
    expect(await titlesOn(device, march(19))).toEqual(['Cleanse', 'Magnesium']);
    expect(await titlesOn(device, march(20))).toEqual(['Cleanse']);

    device.goTo('2028-02-01T12:00Z');
    log('2027-02-01');
    expect(pauses()).toEqual([{ from: march(20) }]);
    const undo = log('2028-01-30');
    expect(pauses()).toEqual([{ from: march(20), to: '2028-01-29' }]);
    expect(await positions('2028-01-29', '2028-01-30')).toEqual([
      null,
      { day: 1, phase: 'menstrual' },
    ]);
    expect(device.select(selectCycleGaps)).toEqual([]);
    device.dispatch(undo);
    expect(pauses()).toEqual([{ from: march(20) }]);
  });

  test('can be undone, also where it reached back into an earlier one', () => {
    device.dispatch(setCyclePaused(true, march(5)));
    device.dispatch(setCyclePaused(false, march(10)));
    const undo = device.dispatch(setCyclePaused(true, march(7)));
    expect(pauses()).toEqual([{ from: march(5) }]);
    device.dispatch(undo);
    expect(pauses()).toEqual([{ from: march(5), to: march(9) }]);
  });
});

test("a step's phases and cycle days keep their past, and go with a copy", async () => {
  log(march(1));
  const cycleDays = { first: 3, last: 20 };
  const { id, stepIds } = addRoutine(device, ['Iron'], { cycleDays });
  device.goTo(10);
  const ties = { cyclePhases: ['luteal'], cycleDays: { first: 18 } };
  editStep(device, stepIds[0], ties);
  await sync(device);
  expect(await plannedInMarch(device, 28)).toEqual([3, 4, 5, 6, 7, 8, 9, 18, 19, 20]);
  expect(device.select(selectWholeRoutine, device.dispatch(duplicateRoutine(id)))).toMatchObject({
    routine: { cycleDays },
    steps: [ties],
  });
});

test('erased cycle data is gone at once, leaves the device, and does not return', async () => {
  log(THREE[0]);
  device.dispatch(setCyclePaused(true, '2027-01-20'));
  await sync(device);
  log(THREE[1]);
  device.dispatch(setRunsOn(cycleOn(settings(), march(1)), true));
  device.dispatch(eraseCycleData());
  expect(device.select(selectCycleSettings)).toBeNull();

  set({ enabled: true });
  expect(starts()).toEqual([]);
  log(THREE[2]);
  await sync(device);
  await device.restart();
  expect(starts()).toEqual([THREE[2]]);
  expect(device.storedText()).not.toMatch(/2027-01-04|2027-01-20|2027-02-01|paused|estimated/);
});
