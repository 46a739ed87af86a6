import { changeDraftRoutine } from '../../src/store/edits/changeDraft.js';
import { openDraft } from '../../src/store/edits/openDraft.js';
import { selectAppliesFrom } from '../../src/store/selectors/draft.js';
import { readClock } from '../../src/store/slices/clock.js';
import { draftChanged } from '../../src/store/slices/draft.js';
import { aloneDevice } from './support/aloneDevice.js';
import { addRoutine, march } from './support/person.js';

let device;
const routine = () => device.state().draft.routine;
const open = (routineId) => device.dispatch(openDraft(routineId, { resumesNew: true }));
const change = (fields) => device.dispatch(changeDraftRoutine(fields));

beforeEach(async () => (device = await aloneDevice()));

test('a new routine that is continued days later has its dates as they were left', async () => {
  open();
  change({ name: 'Left' });
  device.goTo(6);
  await device.restart();
  open();
  expect(routine()).toMatchObject({
    name: 'Left',
    startDate: march(1),
    defaultSchedule: { anchorDate: march(1) },
  });
});

test('"from tomorrow" keeps meaning the day that it meant', () => {
  open(addRoutine(device, ['A']).id);
  device.dispatch(draftChanged({ appliesFrom: 'tomorrow', chosenOn: march(1) }));
  const choices = [1, 2, 3].map((day) => {
    device.goTo(day);
    device.dispatch(readClock());
    return device.select(selectAppliesFrom, device.state().draft);
  });
  expect(choices).toEqual(['tomorrow', 'today', march(2)]);
});

describe('fields that the person has not touched', () => {
  const after = (...changes) => {
    changes.forEach(change);
    const { category, timeSlot, reminderTime } = routine();
    return [category, timeSlot, reminderTime];
  };
  const reminder = { reminderEnabled: true };

  test.each([
    [
      [{ name: 'Evening vitamins' }, reminder],
      ['supplements', 'evening', '21:00'],
    ],
    [
      [reminder, { timeSlot: 'evening' }],
      ['skincare', 'evening', '21:00'],
    ],
    [
      [reminder, { reminderTime: '20:15' }],
      ['skincare', 'evening', '20:15'],
    ],
    [
      [{ name: 'Vitamin C' }, { name: 'Vitamin C serum' }],
      ['skincare', 'morning', null],
    ],
    [[{ name: 'PM meds' }], ['medications', 'evening', null]],
    [
      [{ name: 'Run' }, { name: 'Runny nose' }],
      ['skincare', 'morning', null],
    ],
    [
      [{ category: 'skincare', timeSlot: 'morning' }, { name: 'Night pills' }],
      ['skincare', 'morning', null],
    ],
    [
      [reminder, { reminderTime: '08:00' }, { timeSlot: 'evening' }],
      ['skincare', 'evening', '08:00'],
    ],
  ])('follow the others in a new routine: %j', (changes, expected) => {
    open();
    expect(after(...changes)).toEqual(expected);
  });

  test('stay in a saved routine, except for a reminder that it never had', () => {
    open(addRoutine(device, ['A']).id);
    expect(after({ name: 'Night pills' }, reminder)).toEqual(['skincare', 'morning', '08:00']);
    expect(after({ timeSlot: 'afternoon' })).toEqual(['skincare', 'afternoon', '13:00']);
  });
});

test('a draft outlasts another being opened over it', () => {
  const { id } = addRoutine(device, ['A']);
  open();
  change({ name: 'Underneath' });
  open(id);
  expect(routine().name).toBe('Skincare');
  open();
  expect(routine().name).toBe('Underneath');
});

describe('"Stays until done"', () => {
  const every = (intervalDays, fields) => ({
    kind: 'everyNDays',
    intervalDays,
    anchorDate: march(1),
    ...fields,
  });
  const stays = () => Boolean(routine().defaultSchedule.staysUntilDone);
  const edit = (fields) => change({ defaultSchedule: { ...routine().defaultSchedule, ...fields } });

  test.each([
    [false, every(13)],
    [true, every(14)],
    [false, every(28, { daysOn: 21 })],
    [true, { kind: 'everyNWeeks', intervalWeeks: 2, anchorDate: march(1) }],
    [false, { kind: 'everyNWeeks', intervalWeeks: 2, weekdays: [1, 4], anchorDate: march(1) }],
    [true, { kind: 'monthly', intervalMonths: 1, week: 1, anchorDate: march(7) }],
  ])('starts as %s for %j, and never for medicines', (expected, defaultSchedule) => {
    open();
    change({ defaultSchedule });
    expect(stays()).toBe(expected);
    change({ name: 'B12 injection' });
    expect(stays()).toBe(false);
  });

  test('follows the interval until the person sets it, even past a half-typed one', () => {
    open();
    change({ defaultSchedule: every(20) });
    edit({ intervalDays: 3 });
    expect(stays()).toBe(false);
    edit({ intervalDays: 30 });
    edit({ staysUntilDone: false });
    edit({ intervalDays: '' });
    edit({ intervalDays: 40 });
    expect(stays()).toBe(false);
  });

  test('is not added to a saved schedule by another edit', () => {
    open(addRoutine(device, ['A'], { defaultSchedule: every(20), category: 'medications' }).id);
    change({ category: 'other' });
    change({ name: 'Filter' });
    expect(stays()).toBe(false);
  });
});
