import isEqual from 'lodash/isEqual.js';
import { compareInstants, latestOf, stamped, stampOf, stampsOf } from './stamps.js';
import { TYPES } from './types/index.js';

const NOT_FIELDS = ['*', 'updatedAt'];

/** A field and those that merge with it as one, such as a start date and its end date. */
export const groupOf = (type, field) =>
  TYPES[type]?.together?.find((group) => group.includes(field)) ?? [field];

const fieldsOf = ({ record, stamps }) =>
  [...Object.keys(record), ...Object.keys(stamps ?? {})].filter(
    (name) => !NOT_FIELDS.includes(name),
  );

const sortKeys = (_, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

// An absent value sorts first and null second, so that a tie goes to a deletion.
const sortable = (value) => (value === null ? ' ' : (JSON.stringify(value, sortKeys) ?? ''));

function winnerOf(group, a, b) {
  const lead = compareInstants(stampOf(a, group), stampOf(b, group));
  if (lead !== 0) return lead > 0 ? a : b;
  const contentOf = ({ record }) => group.map((field) => sortable(record[field])).join('\n');
  return contentOf(a) >= contentOf(b) ? a : b;
}

/**
 * Two changes of one record as one: the last write wins for each field, a tie goes to the greater
 * content, and a purge beats everything. The result is the same in any order and any number of
 * times. It is `held` itself if `incoming` brings nothing new.
 */
export function merge(held, incoming) {
  if (!held || !incoming) return held ?? incoming;
  if (!held.record.purged !== !incoming.record.purged) return held.record.purged ? held : incoming;

  const record = {};
  const stamps = { '*': latestOf([stampsOf(held)['*'], stampsOf(incoming)['*']]) };
  for (const field of new Set([...fieldsOf(held), ...fieldsOf(incoming)])) {
    const group = groupOf(held.type, field);
    const winner = winnerOf(group, held, incoming);
    if (winner.record[field] !== undefined) record[field] = winner.record[field];
    const stamp = stampOf(winner, group);
    if (stamp !== stamps['*']) for (const member of group) stamps[member] = stamp;
  }
  const merged = stamped(held.type, record, stamps);
  return isEqual(merged, held) ? held : merged;
}
