import { addDays, entriesOf } from '@selfcare/planner';
import { PHASES, TIME_SLOTS } from '@selfcare/records';
import { createRandom } from '../../../../tests/support/random.js';
import { changeCycleSettings, logPeriod } from '../../src/store/edits/cycle.js';
import { deleteProduct } from '../../src/store/edits/products.js';
import { duplicateRoutine } from '../../src/store/edits/copies.js';
import { setRoutineActive } from '../../src/store/edits/routines.js';
import { selectToday } from '../../src/store/selectors/plan.js';
import { selectProducts, selectRoutines, selectSteps } from '../../src/store/selectors/records.js';
import { aloneDevice } from './support/aloneDevice.js';
import {
  addProduct,
  addRoutine,
  daysShown,
  editRoutine,
  editStep,
  isDone,
  march,
  newStep,
  plannedInMarch,
  removeStep,
  sync,
  titlesOn,
  toggle,
} from './support/person.js';

const onWeekdays = (...weekdays) => ({ kind: 'weekdays', weekdays });

describe.each([
  ['unsynced', () => {}],
  ['synced and reopened', (device) => sync(device).then(device.restart)],
])('with the edits %s', (_, afterEdits) => {
  let device;
  beforeEach(async () => (device = await aloneDevice()));

  test('a new schedule applies from the day of the edit', async () => {
    const { id } = addRoutine(device, ['Mask'], { defaultSchedule: onWeekdays(1, 4) });
    device.goTo(15);
    editRoutine(device, id, { defaultSchedule: { kind: 'daily' } });
    device.goTo(17);
    await afterEdits(device);
    expect(await plannedInMarch(device, 18)).toEqual([1, 4, 8, 11, 15, 16, 17, 18]);
  });

  test('an earlier day keeps its title and its check', async () => {
    const [dose] = addRoutine(device, ['0.25 mg'], { defaultSchedule: onWeekdays(1) }).stepIds;
    device.goTo(22);
    await toggle(device, dose);
    device.goTo(29);
    editStep(device, dose, { title: '0.5 mg' });
    await afterEdits(device);
    expect(await titlesOn(device, march(22))).toEqual(['0.25 mg']);
    expect(await isDone(device, dose, march(22))).toBe(true);
    expect(await titlesOn(device, march(29))).toEqual(['0.5 mg']);
  });

  test('a removed step stays on its earlier days, checked or not', async () => {
    const [toner] = addRoutine(device, ['Toner']).stepIds;
    device.goTo(11);
    await toggle(device, toner, march(5));
    removeStep(device, toner);
    device.goTo(13);
    await afterEdits(device);
    expect(await plannedInMarch(device, 14)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
    expect(await titlesOn(device, march(5))).toEqual(['Toner']);
    expect(await isDone(device, toner, march(5))).toBe(true);
  });

  test('moving the start date reaches back', async () => {
    device.goTo(10);
    const { id, stepIds } = addRoutine(device, ['Floss']);
    expect(await plannedInMarch(device, 10)).toEqual([10]);
    device.goTo(12);
    editRoutine(device, id, { startDate: march(7) });
    await toggle(device, stepIds[0], march(7));
    await afterEdits(device);
    expect(await plannedInMarch(device, 10)).toEqual([7, 8, 9, 10]);
    expect(await isDone(device, stepIds[0], march(7))).toBe(true);
  });

  test('the days on which a routine was off stay empty', async () => {
    const { id } = addRoutine(device, ['Walk']);
    device.goTo(10);
    device.dispatch(setRoutineActive(id, false));
    device.goTo(20);
    device.dispatch(setRoutineActive(id, true));
    device.goTo(21);
    await afterEdits(device);
    expect(await plannedInMarch(device, 21)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 20, 21]);
  });

  test('a step that was checked and removed on one day is listed on that day afterwards', async () => {
    const [toner] = addRoutine(device, ['Toner']).stepIds;
    await toggle(device, toner);
    removeStep(device, toner);
    device.goTo(3);
    await afterEdits(device);
    expect(await plannedInMarch(device, 3)).toEqual([1]);
  });
});

function randomEdits(device, random) {
  const today = () => device.select(selectToday);
  const soon = () => addDays(today(), random.between(0, 4));
  const routine = () => random.pick(device.select(selectRoutines));
  const products = () => device.select(selectProducts).filter(() => random.chance(0.5));
  const productIds = () => products().map(({ id }) => id);
  const text = () => `Text ${random.between(1, 999)}`;
  const schedule = () =>
    random.pick([
      { kind: 'daily' },
      onWeekdays(random.between(0, 6)),
      { kind: 'everyNDays', intervalDays: 2, anchorDate: addDays(soon(), -9) },
    ]);
  const ofRoutine = (fields) => () => editRoutine(device, routine().id, fields());
  const ofSteps = (editSteps) => () => editRoutine(device, routine().id, {}, editSteps);
  const withStep = (act) => () => {
    const step = random.pick(device.select(selectSteps, routine().id));
    return step && act(step.id);
  };
  const ofStep = (fields) => withStep((id) => editStep(device, id, fields()));
  return [
    () => addRoutine(device, [text(), text()], { startDate: soon() }),
    () => device.dispatch(duplicateRoutine(routine().id)),
    () => device.dispatch(setRoutineActive(routine().id, random.chance(0.7))),
    ofRoutine(() => ({ name: text(), timeSlot: random.pick(TIME_SLOTS) })),
    ofRoutine(() => ({ defaultSchedule: schedule() })),
    ofRoutine(() => ({ cyclePhases: PHASES.filter(() => random.chance(0.5)) })),
    ofRoutine(() => ({ reminderEnabled: true, reminderTime: `1${random.between(0, 9)}:00` })),
    ofRoutine(() => ({ endDate: random.chance(0.5) ? addDays(today(), 4) : null })),
    ofSteps((steps) => [...steps].reverse()),
    ofSteps((steps) => [newStep(device, { title: text(), productIds: productIds() }), ...steps]),
    ofStep(() => ({ title: text(), scheduleOverride: random.chance(0.6) ? schedule() : null })),
    ofStep(() => ({ timeSlotOverride: random.pick(TIME_SLOTS), endDate: addDays(soon(), -2) })),
    ofStep(() => ({ productIds: productIds() })),
    withStep((id) => removeStep(device, id)),
    () => addProduct(device, text()),
    () => products().forEach(({ id }) => device.dispatch(deleteProduct(id))),
    () => device.dispatch(changeCycleSettings({ enabled: random.chance(0.5) })),
    () => sync(device),
    device.restart,
  ];
}

const asSeen = (day) =>
  entriesOf(day).map(({ routine, step, productIds }) => ({
    slot: TIME_SLOTS.find((slot) => day[slot].some((entry) => entry.step === step)),
    name: routine.name,
    id: step.id,
    title: step.title,
    productIds: [...productIds].sort(),
  }));

test.each(Array.from({ length: 25 }, (_, i) => i + 1))(
  'no sequence of edits changes a day that has ended (seed %i)',
  async (seed) => {
    const random = createRandom(seed);
    const device = await aloneDevice({ newId: random.id });
    device.dispatch(changeCycleSettings({ enabled: true }));
    device.dispatch(logPeriod('2027-02-24'));
    addRoutine(device, ['A', { title: 'B', productIds: [addProduct(device, 'Serum')] }]);
    const edits = randomEdits(device, random);

    const atEachDaysEnd = [[]];
    for (let day = 1; day <= 16; day += 1) {
      for (let left = random.between(0, 6); left > 0; left -= 1) await random.pick(edits)();
      const shown = (await daysShown(device, '2027-02-28', march(day))).map(asSeen);
      expect(shown.slice(0, -1)).toEqual(atEachDaysEnd);
      atEachDaysEnd.push(shown.at(-1));
      device.goTo(day + 1);
      await daysShown(device, march(day + 1), march(day + 1));
    }
  },
);
