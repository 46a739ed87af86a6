import { date, instant, optional, requiredText, uuid } from '../fields.js';

/**
 * One value that a field was given: the `title` `of` the step with this `key` became "5 mg", from
 * `firstDay` on. history.js reads these.
 */
export const edit = {
  title: 'Edit',
  fields: {
    of: requiredText('of', 40),
    key: requiredText('key', 80),
    field: requiredText('field', 40),
    value: { title: 'value' },
    firstDay: optional(date('firstDay')),
    editedAt: instant('editedAt'),
    routineId: optional(uuid('routineId')),
  },
  limit: { most: 100_000, things: 'edits' },
  key: ['key', 'of', 'field', 'editedAt'],
  dayOf: (record) => record.firstDay,
  bearsOnEarlierDays: true,
  owners({ of, key, routineId }) {
    if (of === 'routine') return { routine: key };
    return of === 'cycleSettings' ? {} : { routine: routineId, step: key.split('/')[0] };
  },
};
