import { byPosition, RANGES } from '@selfcare/records';

// Positions leave room between them, so only a step that was added or moved gets a new one, and
// another device's move of a different step stays.
const SPACING = 65_536;

/** Positions for `steps` around those that stay, or null if there is no room between them. */
function positionsAround(steps, staying) {
  const positions = [];
  let low = 0;
  for (const next of [...staying, null]) {
    const end = next ? steps.findIndex(({ id }) => id === next.id) : steps.length;
    const count = end - positions.length;
    const room = (next?.position ?? RANGES.position.maximum) - low;
    const gap = Math.min(SPACING, Math.floor(room / (count + 1)));
    if (count > 0 && gap < 1) return null;
    for (let i = 1; i <= count; i += 1) positions.push(low + gap * i);
    if (next) positions.push((low = next.position));
  }
  return positions;
}

/** The steps with positions in their order. A stored one that was not moved has its own already. */
export function positioned(steps, isStored) {
  const staying = [];
  for (const step of steps.filter((each) => isStored(each) && 'position' in each)) {
    if (staying.length === 0 || byPosition(staying.at(-1), step) < 0) staying.push(step);
  }
  const positions = positionsAround(steps, staying) ?? positionsAround(steps, []);
  return steps.map((step, i) => ({ ...step, position: positions[i] }));
}
