import { byPosition, RANGES } from '@selfcare/records';

// Positions leave room between them, so only a step or routine that was added or moved gets a new
// one, and another device's move of a different one stays.
const SPACING = 65_536;

/** Positions for `records` around those that stay, or null if there is no room between them. */
function positionsAround(records, staying) {
  const positions = [];
  let low = 0;
  for (const next of [...staying, null]) {
    const end = next ? records.findIndex(({ id }) => id === next.id) : records.length;
    const count = end - positions.length;
    const room = (next?.position ?? RANGES.position.maximum) - low;
    const gap = Math.min(SPACING, Math.floor(room / (count + 1)));
    if (count > 0 && gap < 1) return null;
    for (let i = 1; i <= count; i += 1) positions.push(low + gap * i);
    if (next) positions.push((low = next.position));
  }
  return positions;
}

/** The records with positions in their order. A stored one that was not moved has its own already. */
export function positioned(records, isStored) {
  const staying = [];
  for (const record of records.filter((each) => isStored(each) && each.position != null)) {
    if (staying.length === 0 || byPosition(staying.at(-1), record) < 0) staying.push(record);
  }
  const positions = positionsAround(records, staying) ?? positionsAround(records, []);
  return records.map((record, i) => ({ ...record, position: positions[i] }));
}
