import { date, instant, optional, uuid } from '../fields.js';

/** A check: it says that a step was done on a day. */
export const completion = {
  title: 'Completion',
  fields: {
    stepId: uuid('stepId'),
    date: date('date'),
    routineId: optional(uuid('routineId')),
    completedAt: optional(instant('completedAt')),
  },
  limit: { most: 1_000_000, things: 'checks' },
  key: ['stepId', 'date'],
  day: 'date',
  owners: ({ routineId, stepId }) => ({ routine: routineId, step: stepId }),
};
