import { timeDone, uuid } from '../fields.js';
import { ofStepAndDay } from './ofStepAndDay.js';

/**
 * One more time that a step was done on a day, such as a second painkiller. A step has only one
 * check a day, so each such time is a record of its own, and two devices lose none.
 */
export const addition = {
  ...ofStepAndDay,
  title: 'Addition',
  fields: { id: uuid('id'), ...ofStepAndDay.fields, ...timeDone },
  key: [...ofStepAndDay.key, 'id'],
  required: ['completedAt'],
  together: [Object.keys(timeDone)],
  limit: { most: 200_000, things: 'added times' },
};
