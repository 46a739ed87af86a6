// In memory, the confirmed changes and the outbox are both tables: `{ [type]: { [key]: item } }`.
import { recordKey } from '@selfcare/records';

const NOTHING = {};

export const tableOf = (tables, type) => tables[type] ?? NOTHING;

/** The item for the record with the identifying fields of `identity`, if there is one. */
export function itemIn(tables, type, identity) {
  const [table, key] = [tableOf(tables, type), recordKey(type, identity)];
  // An id from a web address can be any word, such as "constructor".
  return Object.hasOwn(table, key) ? table[key] : undefined;
}

/**
 * The tables with each change's item replaced by `next(item, change)`, or removed if that is
 * undefined. Whatever stays the same keeps its identity.
 */
export function withItems(tables, changes, next) {
  const copies = {};
  for (const change of changes) {
    const { type, record } = change;
    const held = itemIn(copies[type] ? copies : tables, type, record);
    const item = next(held, change);
    if (item === held) continue;
    copies[type] ??= { ...tables[type] };
    if (item) copies[type][recordKey(type, record)] = item;
    else delete copies[type][recordKey(type, record)];
  }
  return Object.keys(copies).length > 0 ? { ...tables, ...copies } : tables;
}
