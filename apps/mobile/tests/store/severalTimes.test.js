import { blueprintOf } from '@selfcare/records';
import { stepErrors, withGroupMoved, groupsOf } from '../../src/forms/routine/routineForm.js';
import { fieldsForTimes, timeSetTo } from '../../src/forms/routine/stepTimes.js';
import {
  changeDraft,
  changeDraftRoutine,
  changeDraftStep,
  setSeveralTimes,
} from '../../src/store/edits/changeDraft.js';
import { duplicateRoutine } from '../../src/store/edits/copies.js';
import { openDraft } from '../../src/store/edits/openDraft.js';
import { saveRoutine } from '../../src/store/edits/routines.js';
import { selectOutboxEntries } from '../../src/store/selectors/account.js';
import { selectWholeRoutine } from '../../src/store/selectors/records.js';
import { draftClosed } from '../../src/store/slices/draft.js';
import { aloneDevice } from './support/aloneDevice.js';
import { editStep, entriesOn, isDone, march, newStep, sync, toggle } from './support/person.js';

let device, id;
const draft = () => device.state().draft;
const stored = (routineId = id) => device.select(selectWholeRoutine, routineId);
const listed = async (day) =>
  (await entriesOn(device, march(day))).map(({ step }) => `${step.reminderTime} ${step.title}`);

function edit(routineId, change) {
  device.dispatch(openDraft(routineId, {}));
  change(draft().steps[0]);
  const saved = device.dispatch(saveRoutine(draft()));
  device.dispatch(draftClosed());
  return saved;
}

const setTimes = (step, times) =>
  device.dispatch(changeDraftStep(step.id, fieldsForTimes(step, times)));

beforeEach(async () => {
  device = await aloneDevice();
  id = edit(undefined, () => {
    device.dispatch(setSeveralTimes(true));
    device.dispatch(changeDraftRoutine({ name: '10 mg' }));
  });
  await sync(device);
  device.goTo(3);
});

test('three times are three steps, which take the name and open as one', async () => {
  expect(await listed(3)).toEqual(['08:00 10 mg', '14:00 10 mg', '20:00 10 mg']);
  expect(stored().steps.map((step) => step.timeSlotOverride)).toEqual([
    'morning',
    'afternoon',
    'evening',
  ]);
  edit(id, () => expect(draft().steps).toHaveLength(1));
  expect(device.select(selectOutboxEntries)).toEqual([]);
});

test('a new title is for every time, and from tomorrow once any of them is checked', async () => {
  await toggle(device, stored().steps[1].id);
  edit(id, (step) => device.dispatch(changeDraftStep(step.id, { title: '5 mg' })));
  expect(await listed(3)).toEqual(['08:00 10 mg', '14:00 10 mg', '20:00 10 mg']);
  expect(await listed(4)).toEqual(['08:00 5 mg', '14:00 5 mg', '20:00 5 mg']);
});

test('removing the first time and adding one in the night leaves the others their checks', async () => {
  const [, second] = stored().steps;
  await toggle(device, second.id, march(2));
  const atNight = timeSetTo({ id: device.services.newId() }, '01:00', '04:00');
  edit(id, (step) => setTimes(step, [atNight, ...step.times.slice(1)]));
  await sync(device);
  expect(await listed(2)).toEqual(['08:00 10 mg', '14:00 10 mg', '20:00 10 mg']);
  expect(await listed(3)).toEqual(['14:00 10 mg', '20:00 10 mg', '01:00 10 mg']);
  expect(await isDone(device, second.id, march(2))).toBe(true);
});

test('the times move together, and one that differs is edited apart', () => {
  edit(id, (step) => {
    const steps = withGroupMoved(groupsOf([step, newStep(device, 'Water')]), 0, 1);
    device.dispatch(changeDraft({ steps }));
  });
  expect(stored().steps.map(({ title }) => title)).toEqual(['Water', '10 mg', '10 mg', '10 mg']);
  editStep(device, stored().steps[3].id, { title: '20 mg' });
  device.dispatch(openDraft(id, {}));
  expect(draft().steps.map(({ times }) => times?.length)).toEqual([undefined, 2, undefined]);
});

test.each([
  ['08:00', 'Each time must be different.'],
  [null, 'Choose a time.'],
])('a time of %s is refused', (typed, message) => {
  device.dispatch(openDraft(id, {}));
  const [step] = draft().steps;
  setTimes(step, [...step.times.slice(0, 2), timeSetTo(step.times[2], typed, '04:00')]);
  expect(stepErrors(id, draft().steps[0])).toEqual({ reminderTime: message });
});

test('a duplicate takes times, timers and reminders, and a share all but the reminders', () => {
  const timers = { waitSeconds: 1200, durationSeconds: 30 };
  edit(id, (step) => device.dispatch(changeDraftStep(step.id, timers)));
  const [, copied] = stored(device.dispatch(duplicateRoutine(id))).steps;
  const [, shared] = blueprintOf(stored().routine, stored().steps).steps;
  expect(copied).toMatchObject({ ...timers, reminderTime: '14:00', reminderEnabled: true });
  expect(shared).toMatchObject({ ...timers, reminderTime: '14:00' });
  expect(shared).not.toHaveProperty('reminderEnabled');
});
