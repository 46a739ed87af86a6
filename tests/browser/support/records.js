import { randomUUID } from 'node:crypto';

const DAILY = { kind: 'daily', anchorDate: '2027-03-01' };

/** The changes that make a routine, with only the spec's fields. A step is a title or its fields. */
export function routine(name, steps, fields = {}) {
  const id = randomUUID();
  const defaults = {
    category: 'skincare',
    timeSlot: 'morning',
    defaultSchedule: DAILY,
    isActive: true,
  };
  return [
    { type: 'routine', record: { id, name, ...defaults, ...fields } },
    ...steps.map((step, position) => ({
      type: 'step',
      record: {
        id: randomUUID(),
        routineId: id,
        position,
        ...(typeof step === 'string' ? { title: step } : step),
      },
    })),
  ];
}

export function taggedProduct(stepChange, name, fields = {}) {
  const id = randomUUID();
  return [
    { type: 'product', record: { id, name, category: 'skincare', status: 'using', ...fields } },
    { type: 'stepProduct', record: { stepId: stepChange.record.id, productId: id } },
  ];
}

export const cycle = (lastPeriodStart, lengths = {}) => ({
  type: 'cycleSettings',
  record: { enabled: true, lastPeriodStart, cycleLength: 28, periodLength: 5, ...lengths },
});

export const check = (stepChange, date, time) => ({
  type: 'completion',
  record: { stepId: stepChange.record.id, date, completedAt: `${date}T${time}:00Z` },
});

/** The edits by which a step had the title `before`, until its own began on `firstDay`. */
export function retitled({ record }, before, firstDay) {
  const edit = (value, fields) => ({
    type: 'edit',
    record: { of: 'step', key: record.id, field: 'title', value, ...fields },
  });
  return [
    edit(before, { editedAt: '2026-01-01T00:00:00Z' }),
    edit(record.title, { editedAt: '2026-01-02T00:00:00Z', firstDay }),
  ];
}
