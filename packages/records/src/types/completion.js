import { timeDone } from '../fields.js';
import { ofStepAndDay } from './ofStepAndDay.js';

/** A check: it says that a step was done on a day. */
export const completion = {
  ...ofStepAndDay,
  title: 'Completion',
  fields: { ...ofStepAndDay.fields, ...timeDone },
  together: [Object.keys(timeDone)],
  limit: { most: 1_000_000, things: 'checks' },
};
