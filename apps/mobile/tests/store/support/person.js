// What a person does and sees, through the thunks and selectors that the screens use.
import { entriesOf } from '@selfcare/planner';
import { loadDays } from '../../../src/store/device/loadDays.js';
import { toggleDone } from '../../../src/store/edits/completions.js';
import { saveProduct } from '../../../src/store/edits/products.js';
import { saveRoutine } from '../../../src/store/edits/routines.js';
import { plannedDaysSelector } from '../../../src/store/selectors/days.js';
import {
  selectLive,
  selectRecord,
  selectWholeRoutine,
} from '../../../src/store/selectors/records.js';
import { readClock } from '../../../src/store/slices/clock.js';
import { syncNow } from '../../../src/store/sync/syncNow.js';

export const march = (day) => `2027-03-${String(day).padStart(2, '0')}`;

export const newStep = (device, fields) => ({
  id: device.services.newId(),
  productIds: [],
  ...(typeof fields === 'string' ? { title: fields } : fields),
});

/** Saves a daily routine that starts today. A step is its title, or its fields. */
export function addRoutine(device, steps, fields) {
  const routine = {
    id: device.services.newId(),
    name: 'Skincare',
    category: 'skincare',
    timeSlot: 'morning',
    defaultSchedule: { kind: 'daily' },
    isActive: true,
    reminderEnabled: false,
    cyclePhases: [],
    startDate: device.dispatch(readClock()),
    ...fields,
  };
  const draft = { routine, steps: steps.map((step) => newStep(device, step)) };
  return { id: device.dispatch(saveRoutine(draft)), stepIds: draft.steps.map(({ id }) => id) };
}

/** Opens the editor, and saves other `fields`, the steps of `editSteps`, and any `appliesFrom`. */
export function editRoutine(device, id, { appliesFrom, ...fields }, editSteps = (steps) => steps) {
  const original = device.select(selectWholeRoutine, id);
  const routine = { ...original.routine, ...fields };
  device.dispatch(
    saveRoutine({ original, routine, steps: editSteps(original.steps), appliesFrom }),
  );
}

const routineOfStep = (device, id) => device.select(selectRecord, 'step', { id }).routineId;

export const editStep = (device, stepId, { appliesFrom, ...fields }) =>
  editRoutine(device, routineOfStep(device, stepId), { appliesFrom }, (steps) =>
    steps.map((step) => (step.id === stepId ? { ...step, ...fields } : step)),
  );

export const removeStep = (device, stepId, appliesFrom) =>
  editRoutine(device, routineOfStep(device, stepId), { appliesFrom }, (steps) =>
    steps.filter(({ id }) => id !== stepId),
  );

export function addProduct(device, name, fields) {
  const id = device.services.newId();
  device.dispatch(saveProduct({ id, name, category: 'skincare', status: 'using', ...fields }));
  return id;
}

export const openDay = (device, date) => device.dispatch(loadDays({ from: date, to: date }));

export async function toggle(device, stepId, date = device.dispatch(readClock())) {
  await openDay(device, date);
  device.dispatch(toggleDone({ stepId, routineId: routineOfStep(device, stepId), date }));
}

export async function isDone(device, stepId, date) {
  await openDay(device, date);
  return Boolean(device.select(selectLive, 'completion', { stepId, date }));
}

export async function daysShown(device, from, to) {
  device.dispatch(readClock());
  await device.dispatch(loadDays({ from, to }));
  return device.select(plannedDaysSelector({ from, to }));
}

export const entriesOn = async (device, date) =>
  entriesOf((await daysShown(device, date, date))[0]);

export const titlesOn = async (device, date) =>
  (await entriesOn(device, date)).map(({ step }) => step.title);

/** The days of March, up to `lastDay`, that list anything. */
export async function plannedInMarch(device, lastDay) {
  const days = await daysShown(device, march(1), march(lastDay));
  return days.flatMap((day, i) => (entriesOf(day).length > 0 ? [i + 1] : []));
}

/** Syncs each device in turn, and throws if one fails. */
export async function sync(...devices) {
  for (const device of devices) {
    if (await device.dispatch(syncNow())) continue;
    throw new Error(`The sync failed: ${device.state().sync.failure}.`);
  }
}

/** The titles that each day lists, one line a day, such as "Cleanse, Tone". */
export const linesFrom = async (device, from, to) =>
  (await daysShown(device, from, to)).map((day) =>
    entriesOf(day)
      .map(({ step }) => step.title)
      .join(', '),
  );
