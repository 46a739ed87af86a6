import { randomUUID } from 'node:crypto';

export const START = Date.parse('2027-03-10T12:00:00.000Z');

/** A stamp some seconds after START. */
export const at = (seconds) => new Date(START + seconds * 1000).toISOString();

const change = (type, record) => ({ type, record: { updatedAt: at(0), ...record } });

export const routine = (fields) =>
  change('routine', {
    id: randomUUID(),
    name: 'Evening skincare',
    category: 'skincare',
    timeSlot: 'evening',
    defaultSchedule: { kind: 'daily' },
    isActive: true,
    ...fields,
  });

export const step = (parent, fields) =>
  change('step', {
    id: randomUUID(),
    routineId: parent.record.id,
    position: 0,
    title: 'Cleanse',
    ...fields,
  });

export const product = (fields) =>
  change('product', {
    id: randomUUID(),
    name: 'Gel',
    category: 'skincare',
    status: 'using',
    ...fields,
  });

export const tag = (ofStep, ofProduct, fields) =>
  change('stepProduct', { stepId: ofStep.record.id, productId: ofProduct.record.id, ...fields });

export const completion = (ofStep, date, fields) =>
  change('completion', { stepId: ofStep.record.id, date, ...fields });

export const dayNote = (date, fields) =>
  change('dayNote', { id: randomUUID(), date, text: 'A little dry', ...fields });

export const period = (start, fields) =>
  change('period', { start, cycleLength: 28, periodLength: 5, ...fields });

export const cycleSettings = (fields) => change('cycleSettings', { enabled: true, ...fields });

export const cycleErasure = (fields) => change('cycleErasure', fields);

/** A value that a field of a routine, a step or the cycle settings had from `firstDay`. */
export const edit = ({ type, record }, field, firstDay, fields) =>
  change('edit', {
    of: type,
    key: record.id ?? 'only',
    field,
    value: record[field],
    firstDay,
    editedAt: record.updatedAt,
    updatedAt: record.updatedAt,
    ...fields,
  });

export const edited = ({ type, record }, seconds, fields) =>
  change(type, { ...record, ...fields, updatedAt: at(seconds) });

export const deleted = (original, seconds) => edited(original, seconds, { deletedAt: at(seconds) });

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Text that takes the most room: each of these characters is six bytes in JSON. */
export const heavyText = (length) => '\u0001'.repeat(length);

export const daysAgo = (days) => at(-days * 86_400).slice(0, 10);

/** Pulled changes as they were sent. */
export const unowned = (changes) =>
  changes.map(({ type, record: { userId, ...record }, stamps }) => ({ type, record, stamps }));

/** A change in which only these fields are newer. */
export const withFields = (original, seconds, fields) => ({
  ...edited(original, seconds, fields),
  stamps: {
    '*': original.record.updatedAt,
    ...Object.fromEntries(Object.keys(fields).map((field) => [field, at(seconds)])),
  },
});
