// What an export does to an account. It only ever adds: its deletions, purges and erasures take
// nothing away, and each field keeps the later of the two writes.
import {
  afterErasure,
  changesToEdit,
  compareInstants,
  ERASURE,
  isLive,
  mergeAll,
  nameOf,
  ownersOf,
  RECORD_TYPES,
  stampOf,
  TYPES,
} from '@selfcare/records';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';

const nameIn = ({ type, record }) => nameOf(type, record);

/** The fields in which two states of a record differ. */
const differingFields = (a, b) =>
  Object.keys({ ...a, ...b }).filter(
    (field) => field !== 'updatedAt' && !isEqual(a[field] ?? null, b[field] ?? null),
  );

const valuesOf = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

/** Returns a function that finds the `importUndoing` record, if an Undo last wrote a change's field. */
function undoingsIn(held) {
  const undoings = [...held.values()].filter(({ type }) => type === 'importUndoing');
  const byStamp = new Map(undoings.map(({ record }) => [record.updatedAt, record]));
  return (change, field) => byStamp.get(stampOf(change, [field]));
}

const nextId = (id) =>
  ((parseInt(id.slice(0, 8), 16) + 1) % 2 ** 32).toString(16).padStart(8, '0') + id.slice(8);

/**
 * An undone import is purged in time, and a purged id can never be used again. Its records then
 * come in under the next free ids, which are the same ones whenever the file is read.
 */
function withFreeIds(changes, held, undoingOf) {
  const isSpent = (type, id) => {
    const change = held.get(nameOf(type, { id }));
    return change?.record.purged && undoingOf(change, 'deletedAt');
  };
  const ids = new Map();
  const renew = (type, { id }, firstTry) => {
    let free = firstTry ?? id;
    while (isSpent(type, free)) free = nextId(free);
    if (free !== id) ids.set(id, free);
  };
  for (const { type, record } of changes.filter((change) => TYPES[change.type].tombstone)) {
    const owner = ids.get(ownersOf(type, record).routine);
    renew(type, record, owner && record.id.slice(0, 24) + owner.slice(0, 8) + record.id.slice(-4));
  }
  const renewed = (value) =>
    typeof value === 'string'
      ? value
          .split('/')
          .map((part) => ids.get(part) ?? part)
          .join('/')
      : undefined;
  return ids.size > 0 ? cloneDeepWith(changes, renewed) : changes;
}

// Past days still show a removed step, and the name of a deleted product.
const outlivesDeletion = (type) =>
  TYPES[type].tombstone || TYPES[type].history?.includes('deletedAt');

/** Whether a change is one that could only take something away from the account. */
function removes({ type, record }, held) {
  if (type === 'edit') {
    const subject = held.get(`${record.of}/${record.key}`)?.record;
    if (record.field === 'deletedAt' && record.value && isLive(subject)) return true;
  }
  return !isLive(record) && (held.has(nameOf(type, record)) || !outlivesDeletion(type));
}

/** Lets a second import overwrite what Undo wrote, although Undo's stamp is the newer one. */
function withUndoingReversed(merged, incoming, { exportedAt, undoingOf, at }) {
  const wasUndone = (field) => {
    const undoing = undoingOf(merged, field);
    return (
      undoing && (field === 'deletedAt' || compareInstants(exportedAt, undoing.exportedAt) >= 0)
    );
  };
  const fields = differingFields(merged.record, incoming.record).filter(wasUndone);
  return fields.length > 0
    ? changesToEdit(merged, valuesOf(incoming.record, fields), { at }).at(-1)
    : merged;
}

/**
 * Compares an export with `held`, a Map by name of all the account's changes. It gives:
 *
 *   writes     `{ before, after }` for each record that it adds or changes. `at` stamps a redo
 *   added      The live records that the account gains, as changes
 *   updated    The account's records of which the export has a later version
 *   deleted    The export's records that have been deleted or erased in the account since
 */
export function planImport({ changes: all, exportedAt }, held, at) {
  const undoingOf = undoingsIn(held);
  const imported = sortBy(
    all.filter(({ type }) => !TYPES[type].isNotImported),
    ({ type }) => RECORD_TYPES.indexOf(type),
  );
  const changes = withFreeIds(imported, held, undoingOf).filter((change) => !removes(change, held));
  const merged = new Map(mergeAll(held, changes).updated.map((change) => [nameIn(change), change]));
  const erasure = held.get(ERASURE)?.record;
  const results = changes.map((incoming) => {
    const before = held.get(nameIn(incoming));
    const latest = merged.get(nameIn(incoming)) ?? before;
    const isOpen = latest && !latest.record.purged && afterErasure(incoming, erasure);
    const after = isOpen
      ? withUndoingReversed(latest, incoming, { exportedAt, undoingOf, at })
      : latest;
    return { incoming, before, after };
  });
  const writes = results
    .filter(
      ({ before, after }) =>
        after && (!before || differingFields(before.record, after.record).length > 0),
    )
    .map(({ before, after }) => ({ before, after }));

  const written = new Map(writes.map(({ after }) => [nameIn(after), after]));
  const routineOf = ({ type, record }) => {
    const { routine, step } = ownersOf(type, record);
    const name = nameOf('step', { id: step });
    const id = routine ?? (written.get(name) ?? held.get(name))?.record.routineId;
    return id && nameOf('routine', { id });
  };
  const isShown = (change, stateOf) =>
    isLive(change?.record) && (!routineOf(change) || isLive(stateOf(routineOf(change))?.record));
  const wasShown = ({ before }) => isShown(before, (name) => held.get(name));
  const willShow = ({ after }) => isShown(after, (name) => written.get(name) ?? held.get(name));
  return {
    exportedAt,
    // Deleting a routine hides all that it has, so Undo can leave those records alone.
    writes: writes.map((write) => ({
      ...write,
      goesWithRoutine: Boolean(routineOf(write.after)) && !held.has(routineOf(write.after)),
    })),
    added: results.filter((each) => willShow(each) && !wasShown(each)).map(({ after }) => after),
    updated: writes.filter((each) => willShow(each) && wasShown(each)).map(({ after }) => after),
    deleted: results
      .filter(
        ({ incoming, after }) =>
          isLive(incoming.record) && !routineOf(incoming) && !isLive(after?.record),
      )
      .map(({ incoming }) => incoming),
  };
}

/** The changes, stamped `at`, that take back a plan's `writes`. What was edited since stays. */
export function changesToUndo({ writes, exportedAt }, held, { at, id }) {
  const undone = writes.flatMap(({ before, after, goesWithRoutine }) => {
    const current = held.get(nameIn(after));
    if (goesWithRoutine || !isLive(current?.record)) return [];
    if (!isLive(before?.record)) return changesToEdit(current, { deletedAt: at }, { at });
    const fields = differingFields(before.record, after.record).filter(
      (field) => stampOf(current, [field]) === stampOf(after, [field]),
    );
    return fields.length > 0 ? changesToEdit(current, valuesOf(before.record, fields), { at }) : [];
  });
  return [{ type: 'importUndoing', record: { id, exportedAt, updatedAt: at } }, ...undone];
}
