// Which changes of a batch take effect. `held` is a Map from name to the stored record.
import { isCycleData, isErased, supersedes } from '@selfcare/records';
import { nameOf, parentIdOf } from '../db/recordRows.js';

const ERASURE = nameOf('cycleErasure', {});

const routineName = (id) => nameOf('routine', { id });

/** The names of the stored records that decide what becomes of these changes. */
export function namesToConsult(changes) {
  const names = new Set();
  for (const { type, name, record } of changes) {
    names.add(name);
    const parentId = parentIdOf(type, record);
    if (parentId) names.add(routineName(parentId));
    if (isCycleData(type, record)) names.add(ERASURE);
  }
  return [...names];
}

/** The changes that replace what went before them, in order: the last for a name is its winner. */
function effective(changes, held) {
  const latest = new Map(held);
  const taken = changes.filter(({ name, record }) => {
    const wins = supersedes(record, latest.get(name));
    if (wins) latest.set(name, record);
    return wins;
  });
  return { taken, latest };
}

/**
 * Returns `winners`, the changes to store, one a name, and `deletedRoutineIds`, those deleted by
 * the batch even if it revives them too.
 */
export function mergeChanges(changes, held) {
  const { taken, latest } = effective(changes, held);
  const routineOfStep = new Map(
    changes
      .filter(({ type }) => type === 'step')
      .map(({ record }) => [record.id, record.routineId]),
  );
  const winners = new Map();

  for (const change of taken) {
    const { type, name, record } = change;
    const parentId = parentIdOf(type, record);
    const parent = parentId && latest.get(routineName(routineOfStep.get(parentId) ?? parentId));
    if (!parent?.purged && !isErased(type, record, latest.get(ERASURE))) winners.set(name, change);
  }

  // A device that still edits a purged routine gets the tombstone again, wherever its cursor is.
  for (const { type, name: ownName, record } of changes) {
    const name = type === 'routine' ? ownName : routineName(parentIdOf(type, record));
    if (!record.purged && latest.get(name)?.purged) {
      winners.set(name, { type: 'routine', name, record: latest.get(name) });
    }
  }

  const deletions = taken.filter(({ type, record }) => type === 'routine' && record.deletedAt);
  return {
    winners: [...winners.values()],
    deletedRoutineIds: deletions.map(({ record }) => record.id),
  };
}
