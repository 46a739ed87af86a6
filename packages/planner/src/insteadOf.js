/** Whether following `insteadOf` from a step leads back to it. Such a ring is ignored. */
function isInRing(step, byId) {
  let next = byId.get(step.insteadOf);
  for (let hops = 0; next && next !== step && hops < byId.size; hops += 1) {
    next = byId.get(next.insteadOf);
  }
  return next === step;
}

/** For each of `steps`, the indexes of those that take its place on the days that list them. */
export function replacersOf(steps) {
  const byId = new Map(steps.map((step) => [step.id, step]));
  const replacers = new Map(steps.map(({ id }) => [id, []]));
  steps.forEach((step, index) => {
    if (!isInRing(step, byId)) replacers.get(step.insteadOf)?.push(index);
  });
  return [...replacers.values()];
}
