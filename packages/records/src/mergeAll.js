// What a batch of changes does to the stored records, the same on the server and on a device.
import { afterErasure, ERASURE, isCycleData } from './erasure.js';
import { nameOf, ownersOf } from './identity.js';
import { merge } from './merge.js';

const ownerNames = ({ type, record }) =>
  Object.entries(ownersOf(type, record)).flatMap(([owner, id]) =>
    id ? nameOf(owner, { id }) : [],
  );

/** The names of the stored records that decide what becomes of these changes. */
export const namesToConsult = (changes) => [
  ...new Set(
    changes.flatMap((change) => [
      nameOf(change.type, change.record),
      ...ownerNames(change),
      ...(isCycleData(change) ? [ERASURE] : []),
    ]),
  ),
];

/** The tombstone of a routine or step that this change belongs to, if `byName` has one. */
export const purgedOwnerOf = (change, byName) =>
  ownerNames(change)
    .map((name) => byName.get(name))
    .map((owner) => owner && (owner.record.purged ? owner : purgedOwnerOf(owner, byName)))
    .find(Boolean);

/**
 * Merges `changes` into `held`, a Map from name to stored change. Returns the changes to store as
 * `updated`, and the stored ones that an erasure of cycle data takes away as `erased`.
 */
export function mergeAll(held, changes) {
  const erasures = changes.filter(({ type }) => type === 'cycleErasure');
  const erasure = erasures.reduce((a, b) => merge(a, b), held.get(ERASURE))?.record;
  const latest = new Map([...held].map(([name, change]) => [name, afterErasure(change, erasure)]));
  for (const change of changes) {
    const name = nameOf(change.type, change.record);
    const merged = merge(latest.get(name), afterErasure(change, erasure));
    // A Map keeps the order of insertion, so this lists the results in the order of the changes.
    latest.delete(name);
    latest.set(name, merged);
  }
  const isUpdate = ([name, change]) =>
    change && change !== held.get(name) && !purgedOwnerOf(change, latest);
  return {
    updated: [...latest].filter(isUpdate).map(([, change]) => change),
    erased: [...held].filter(([name]) => !latest.get(name)).map(([, change]) => change),
  };
}
