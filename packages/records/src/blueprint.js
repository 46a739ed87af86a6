import pickBy from 'lodash/pickBy.js';
import { TYPES } from './types/index.js';

export const byPosition = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

function taken(type, record, isOwn) {
  const { shared, copied = [] } = TYPES[type];
  const fields = isOwn ? [...shared, ...copied] : shared;
  return pickBy(record, (value, field) => value != null && fields.includes(field));
}

/** What a share takes of a routine and its steps or, with `isOwn`, what a duplicate takes. */
export const blueprintOf = (routine, steps, { isOwn } = {}) => ({
  routine: taken('routine', routine, isOwn),
  steps: [...steps].sort(byPosition).map((step) => taken('step', step, isOwn)),
});
