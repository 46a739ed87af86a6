import { date, optional, uuid } from '../fields.js';

/** What the types share that say something about one step on one day. */
export const ofStepAndDay = {
  fields: { stepId: uuid('stepId'), date: date('date'), routineId: optional(uuid('routineId')) },
  key: ['stepId', 'date'],
  dayOf: (record) => record.date,
  owners: ({ routineId, stepId }) => ({ routine: routineId, step: stepId }),
};
