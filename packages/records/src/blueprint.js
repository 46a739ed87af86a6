import pickBy from 'lodash/pickBy.js';
import { TYPES } from './types/index.js';

export const byPosition = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

function taken(type, record, isOwn) {
  const { shared, copied = [] } = TYPES[type];
  const fields = isOwn ? [...shared, ...copied] : shared;
  return pickBy(record, (value, field) => value != null && fields.includes(field));
}

/**
 * What a share takes of a routine and its steps or, with `isOwn`, what a duplicate takes. Its steps
 * have no ids, so one that takes another's place has that one's index, as `insteadOfIndex`.
 */
export function blueprintOf(routine, steps, { isOwn } = {}) {
  const inOrder = [...steps].sort(byPosition);
  return {
    routine: taken('routine', routine, isOwn),
    steps: inOrder.map((step) => {
      const insteadOfIndex = inOrder.findIndex(({ id }) => id === step.insteadOf);
      return { ...taken('step', step, isOwn), ...(insteadOfIndex >= 0 && { insteadOfIndex }) };
    }),
  };
}

/** A blueprint's steps with an id each, from `idFor(index)`, and linked by those ids. */
export function withStepIds(steps, idFor) {
  const ids = steps.map((_, index) => idFor(index));
  return steps.map(({ insteadOfIndex, ...step }, index) => ({
    ...step,
    id: ids[index],
    ...(ids[insteadOfIndex] && { insteadOf: ids[insteadOfIndex] }),
  }));
}
