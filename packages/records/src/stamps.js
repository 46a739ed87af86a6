// A change is `{ type, record, stamps? }`. `stamps['*']` is the time of the record's last whole
// write, and each field that was written later has its own. Without `stamps`, it is a whole write.

export const toInstant = (ms) => new Date(ms).toISOString();

const USUAL_LENGTH = toInstant(0).length;

/** The time of a record's newest write, in ms. */
export const updatedMs = (record) => Date.parse(record.updatedAt);

/** Below zero if `a` is the earlier. Two spellings of one instant also have a fixed order. */
export function compareInstants(a, b) {
  if (a === b) return 0;
  // Parsing is slow, and instants as toInstant writes them sort as text.
  const areUsual = a.length === USUAL_LENGTH && b.length === USUAL_LENGTH;
  return (areUsual ? 0 : Date.parse(a) - Date.parse(b)) || (a < b ? -1 : 1);
}

const laterOf = (a, b) => (compareInstants(b, a) > 0 ? b : a);

export const latestOf = (instants) => instants.reduce(laterOf);

export const stampsOf = ({ record, stamps }) => stamps ?? { '*': record.updatedAt };

/** When any of these fields was last written. */
export function stampOf(change, fields) {
  const stamps = stampsOf(change);
  return fields.reduce((latest, field) => laterOf(latest, stamps[field] ?? latest), stamps['*']);
}

/** A change whose `updatedAt` is its newest stamp, and that has `stamps` only if it needs them. */
export const stamped = (type, record, stamps) => ({
  type,
  record: { ...record, updatedAt: latestOf(Object.values(stamps)) },
  ...(Object.keys(stamps).length > 1 && { stamps }),
});
