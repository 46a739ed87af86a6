// Where the server and the devices differ from the model. Each finding is `{ what, value, allowed }`.
import { TIME_SLOTS } from '@selfcare/records';
import { readLastDone } from '../../apps/mobile/src/store/device/lastDone.js';
import { selectLive } from '../../apps/mobile/src/store/selectors/records.js';
import { daysShown } from '../../apps/mobile/tests/store/support/person.js';
import { allowedEntry, IN_THE_END } from './model.js';

const MODELLED = ['routine', 'step', 'product', 'stepProduct', 'completion'];

/** Every field of every record on the server, beside what the model allows. */
export const fieldsOnServer = (model, onServer) =>
  MODELLED.flatMap(model.recordsOf).flatMap(([name, firstValues]) => {
    const record = onServer[name];
    const values = { ...record, isLive: record && !record.deletedAt };
    return (record ? Object.keys(firstValues) : ['isLive']).map((field) => ({
      what: `${name} ${field}`,
      value: values[field] || null,
      allowed: model.allowed(name, field, IN_THE_END),
    }));
  });

function shownOf(device, day, stepId) {
  const slot = TIME_SLOTS.find((each) => day[each].some((entry) => entry.stepId === stepId));
  if (!slot) return { isListed: false };
  const { routine, step, productIds } = day[slot].find((entry) => entry.stepId === stepId);
  const isDone = device.select(selectLive, 'completion', { stepId, date: day.date }) && true;
  const [{ name, category, reminderTime }, { title, note, waitSeconds }] = [routine, step];
  return {
    isListed: true,
    isDone,
    slot,
    name,
    category,
    reminderTime,
    title,
    note,
    waitSeconds,
    productIds,
  };
}

function tagsShown(model, device, { stepId, date, productIds }) {
  return model.recordsOf(`stepProduct/${stepId}`).flatMap(([name]) => {
    const id = name.split('/')[2];
    if (!device.select(selectLive, 'product', { id })) return [];
    const allowed = model.allowed(name, 'isLive', date);
    return { what: `${date} ${name}`, value: productIds.includes(id) || null, allowed };
  });
}

/** All that a device shows of every step on each of `dates`, which it loads one at a time. */
export async function daysOnDevice(model, device, dates, today) {
  const findings = [];
  for (const date of dates) {
    const [day] = await daysShown(device, date, date);
    for (const [name, { routineId }] of model.recordsOf('step')) {
      const stepId = name.split('/')[1];
      const allowed = allowedEntry(model, { stepId, routineId }, date, today);
      const { productIds, ...shown } = shownOf(device, day, stepId);
      for (const [part, value = null] of Object.entries(shown)) {
        findings.push({ what: `${date} ${name} ${part}`, value, allowed: allowed[part] });
      }
      if (productIds) findings.push(...tagsShown(model, device, { stepId, date, productIds }));
    }
  }
  return findings;
}

export async function lastDoneOnDevice(device, onServer) {
  const checks = Object.values(onServer).filter((record) => record.completedAt);
  const lastDone = await device.dispatch(readLastDone(checks.map(({ stepId }) => stepId)));
  return Object.entries(lastDone).map(([id, check]) => {
    const value = check?.date ?? null;
    const dates = checks
      .filter((each) => each.stepId === id && !each.deletedAt)
      .map(({ date }) => date);
    return { what: `last done ${id}`, value, allowed: [dates.sort().at(-1) ?? null] };
  });
}
