/** Map.groupBy, which Hermes lacks. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (let i = 0; i < items.length; i += 1) {
    const item = items[i];
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
