import { applyTurn, datesFrom, readTurn } from '@selfcare/planner';
import { datesMovedAlong } from '../../src/forms/routine/routineForm.js';
import { keepingPlace } from '../../src/forms/routine/scheduleForm.js';
import { withParts } from '../../src/forms/routine/turnForm.js';
import { changeCycleSettings, logPeriod } from '../../src/store/edits/cycle.js';
import { saveRoutine } from '../../src/store/edits/routines.js';
import { selectWholeRoutine } from '../../src/store/selectors/records.js';
import { aloneDevice } from './support/aloneDevice.js';
import {
  addRoutine,
  editRoutine,
  editStep,
  linesFrom,
  march,
  newStep,
  plannedInMarch,
  removeStep,
  titlesOn,
  toggle,
} from './support/person.js';

let device;
beforeEach(async () => (device = await aloneDevice()));

const lines = (first, last) => linesFrom(device, march(first), march(last));
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, i) => first + i);
const every = (intervalDays, day, daysOn) => ({
  kind: 'everyNDays',
  intervalDays,
  anchorDate: march(day),
  ...(daysOn && { daysOn }),
});

describe('the first day', () => {
  test.each([
    [undefined, ['25', '25', '25', '50', '50']],
    ['tomorrow', ['25', '25', '25', '25', '50']],
    ['start', ['50', '50', '50', '50', '50']],
    [march(3), ['25', '25', '50', '50', '50']],
  ])('can be %s', async (appliesFrom, expected) => {
    const [dose] = addRoutine(device, ['25']).stepIds;
    device.goTo(4);
    editStep(device, dose, { title: '50', appliesFrom });
    device.goTo(9);
    expect(await lines(1, 5)).toEqual(expected);
  });

  test('is tomorrow for a step that is checked today, so the day says what was taken', async () => {
    const [dose, other] = addRoutine(device, ['25 mg', 'Walk']).stepIds;
    await toggle(device, dose);
    await toggle(device, other);
    editStep(device, dose, { title: '50 mg' });
    removeStep(device, other);
    expect(await lines(1, 2)).toEqual(['25 mg, Walk', '50 mg']);
  });

  test('is the start for a routine that was made today', async () => {
    device.goTo(22);
    const { id } = addRoutine(device, ['Clense'], { startDate: march(1) });
    editRoutine(device, id, {}, ([first]) => [
      { ...first, title: 'Cleanse' },
      newStep(device, 'Tone'),
    ]);
    expect(await titlesOn(device, march(1))).toEqual(['Cleanse', 'Tone']);
  });

  test('of a correction covers the edits before it, and only for its own field', async () => {
    const [dose] = addRoutine(device, ['10 mg']).stepIds;
    device.goTo(3);
    editStep(device, dose, { title: '5 mg' });
    device.goTo(5);
    editStep(device, dose, { note: 'With food', appliesFrom: 'start' });
    expect(await lines(2, 3)).toEqual(['10 mg', '5 mg']);
    editStep(device, dose, { title: '7 mg', appliesFrom: march(2) });
    expect(await lines(1, 3)).toEqual(['10 mg', '7 mg', '7 mg']);
  });
});

describe('an earlier start', () => {
  test('takes a first day that was moved with it back too', async () => {
    device.goTo(9);
    const { id } = addRoutine(device, ['Pill'], { defaultSchedule: every(28, 9, 21) });
    device.goTo(10);
    editRoutine(device, id, { startDate: march(1), defaultSchedule: every(28, 1, 21) });
    expect(await plannedInMarch(device, 31)).toEqual([...range(1, 21), 29, 30, 31]);
  });

  test('moves no pattern that the person did not move', async () => {
    device.goTo(4);
    const mask = { title: 'Mask', scheduleOverride: every(3, 4) };
    const { id, stepIds } = addRoutine(device, ['Wash', mask]);
    await toggle(device, stepIds[1]);
    editRoutine(device, id, { startDate: march(2) });
    expect(await lines(2, 7)).toEqual(['Wash', 'Wash', 'Wash, Mask', 'Wash', 'Wash', 'Wash, Mask']);
  });

  test('with the other dates moved along leaves a taper one dose a day', async () => {
    device.goTo(7);
    const stage = (title, day) => ({ title, startDate: march(day), endDate: march(day + 2) });
    const stages = [stage('30', 7), stage('20', 10), stage('10', 13)];
    const { id } = addRoutine(device, stages, { endDate: march(15) });
    device.goTo(12);
    const original = device.select(selectWholeRoutine, id);
    const draft = { ...original, original, routine: { ...original.routine, startDate: march(6) } };
    device.dispatch(saveRoutine({ ...draft, ...datesMovedAlong(draft) }));
    expect((await lines(5, 15)).join('|')).toBe('|30|30|30|20|20|20|10|10|10|');
  });
});

describe('a pattern of another length', () => {
  test.each([undefined, 'start'])('from %s keeps day 10 of a fourth pack', async (appliesFrom) => {
    const pack = every(28, 1, 21);
    const { id } = addRoutine(device, ['Pill'], { defaultSchedule: pack });
    const [packStart, today] = ['2027-05-24', '2027-06-02'];
    device.goTo(`${today}T12:00Z`);
    const defaultSchedule = keepingPlace(pack, { ...pack, intervalDays: 25 }, today);
    editRoutine(device, id, { defaultSchedule, appliesFrom });
    const days = await linesFrom(device, packStart, datesFrom(packStart, 26).at(-1));
    expect(days).toEqual([...Array(21).fill('Pill'), '', '', '', '', 'Pill']);
    expect(await lines(1, 2)).not.toEqual(['', '']);
  });

  test("keeps tonight's step of a turn", async () => {
    const { id, stepIds } = addRoutine(device, ['A', 'B']);
    const parts = (days) => stepIds.map((stepId, i) => ({ stepId, days: days[i] }));
    editRoutine(device, id, {}, (steps) =>
      applyTurn(steps, { startDate: march(1), parts: parts([1, 1]) }),
    );
    device.goTo(11);
    editRoutine(device, id, {}, (steps) =>
      applyTurn(steps, withParts(readTurn(steps), parts([1, 2]), march(11))),
    );
    expect((await lines(9, 15)).join('')).toBe('ABABBAB');
  });
});

test('a check stays in view when a period makes its step not due', async () => {
  device.dispatch(changeCycleSettings({ enabled: true }));
  device.dispatch(logPeriod('2027-02-04'));
  const [done] = addRoutine(device, ['Done', 'Open'], { cyclePhases: ['luteal'] }).stepIds;
  await toggle(device, done);
  device.dispatch(logPeriod(march(1)));
  expect(await titlesOn(device, march(1))).toEqual(['Done']);
});
