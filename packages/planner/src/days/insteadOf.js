// A step that takes the place of one stage of a ramp takes the place of them all.
import { identityOf } from '../editing/ramps.js';

/** Whether `step` can take the place of `other`: following `insteadOf` from that must not lead back. */
export function canReplace(step, other, steps) {
  const reached = new Set([identityOf(other)]);
  for (const identity of reached) {
    for (const each of steps) {
      const next = identityOf(each) === identity && steps.find(({ id }) => id === each.insteadOf);
      if (next) reached.add(identityOf(next));
    }
  }
  return !reached.has(identityOf(step));
}

/** For each of `steps`, the indexes of those that take its place. A ring of them is ignored. */
export function replacersOf(steps) {
  const replacers = new Map(steps.map((step) => [identityOf(step), []]));
  steps.forEach((step, index) => {
    const other = step.insteadOf && steps.find(({ id }) => id === step.insteadOf);
    if (other && canReplace(step, other, steps)) replacers.get(identityOf(other)).push(index);
  });
  return steps.map((step) => replacers.get(identityOf(step)));
}
