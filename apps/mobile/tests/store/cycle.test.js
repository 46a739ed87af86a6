import { loggedCycles } from '@selfcare/planner';
import { PHASES } from '@selfcare/records';
import {
  changeCycleSettings,
  changePeriods,
  eraseCycleData,
  logPeriod,
  setLastPeriodStart,
} from '../../src/store/edits/cycle.js';
import { selectCycleSettings } from '../../src/store/selectors/plan.js';
import { aloneDevice } from './support/aloneDevice.js';
import { addRoutine, daysShown, march, sync, titlesOn } from './support/person.js';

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
])('C3: a start corrected by %s stays one period', async (_, enter) => {
  device.goTo(5);
  device.dispatch(enter(march(1)));
  device.dispatch(enter(march(3)));
  await sync(device);
  expect(starts()).toEqual([march(3)]);
});

test('C7: switching tracking off applies from today, and forgets nothing', async () => {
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

test("C8: a period logged with last year's date leaves the others, and can be removed", () => {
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
  ['a correction past the period before', setLastPeriodStart('2026-03-01')],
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

test('erased cycle data is gone at once, leaves the device, and does not return', async () => {
  log(THREE[0]);
  await sync(device);
  log(THREE[1]);
  device.dispatch(eraseCycleData());
  expect(device.select(selectCycleSettings)).toBeNull();

  set({ enabled: true });
  expect(starts()).toEqual([]);
  log(THREE[2]);
  await sync(device);
  await device.restart();
  expect(starts()).toEqual([THREE[2]]);
  expect(device.storedText()).not.toMatch(/2027-01-04|2027-02-01/);
});
