// The one place that knows the records of release 1.0.0. The server's migration, the device's
// and the import of an export all call it.
import {
  afterErasure,
  changedFields,
  changesToEdit,
  ERASURE,
  historyOf,
  merge,
  nameOf,
  toInstant,
  TYPES,
  updatedMs,
} from '@selfcare/records';
import pickBy from 'lodash/pickBy.js';
import { estimatedPeriods } from './cycle.js';
import { format1NameOf, stagesReader, withoutFormat1Fields } from './format1.js';

/** By name, the last write of each record, without the cycle data that had been erased. */
function lastWrites(changes) {
  const byName = new Map();
  for (const { type, record: owned } of changes) {
    const { userId, ...record } = owned;
    const name = format1NameOf(type, record);
    byName.set(name, merge(byName.get(name), { type, record }));
  }
  const erasure = byName.get(ERASURE)?.record;
  const isKept = ({ type, record }) => afterErasure({ type: record.of ?? type, record }, erasure);
  return new Map([...byName].filter(([, change]) => isKept(change)));
}

const withCleared = (fields, state) => ({
  ...Object.fromEntries(fields.map((field) => [field, undefined])),
  ...state,
});

/**
 * Goes through a record's stages, and makes an edit wherever a day would read differently.
 * `converted` is a Map, by name, of the record and its edits so far. Returns the same afterwards.
 */
function replay({ type, record }, stages, converted) {
  const name = nameOf(type, record);
  const result = new Map(converted ?? [[name, { type, record: stages[0].state }]]);
  const { history = [] } = TYPES[type];

  function edit(values, { updatedAt }, firstDay) {
    if (Object.keys(values).length === 0) return;
    const held = result.get(name);
    const at = toInstant(Math.max(Date.parse(updatedAt), updatedMs(held.record) + 1));
    for (const change of changesToEdit(held, values, { at, firstDay })) {
      const changed = nameOf(change.type, change.record);
      result.set(changed, merge(result.get(changed), change));
    }
  }

  for (const { firstDay, state } of stages) {
    const [held, ...edits] = [...result.values()].map((change) => change.record);
    const differing = changedFields(historyOf(held, edits)(firstDay), withCleared(history, state));
    const withPast = pickBy(differing, (_, field) => history.includes(field));
    edit(withPast, state, firstDay);
  }
  const { updatedAt, ...latest } = withCleared(['deletedAt', 'estimated'], stages.at(-1).state);
  edit(changedFields(result.get(name).record, latest), record);
  return result;
}

const changesIn = (converted) => [...converted.values()].flatMap((each) => [...each.values()]);

function convertAll(byName, converted) {
  const stagesOf = stagesReader(byName);
  return new Map([
    ...[...byName]
      .filter(([, { type }]) => type !== 'version')
      .map(([name, change]) => [name, replay(change, stagesOf(change), converted.get(name))]),
    ...estimatedPeriods(byName, changesIn(converted)).map((change) => {
      const name = nameOf(change.type, change.record);
      return [name, new Map([[name, change]])];
    }),
  ]);
}

const isCompletion = ({ type }) => type === 'completion';

/**
 * Turns one account's format 1 records into changes that read the same on every day. Both lists
 * are of `{ type, record }`; `unsynced` is a device's queue, and comes back as only the fields that
 * it changed. Completions stay as they are, so a caller may leave them out.
 */
export function upgradeRecords(synced, unsynced = []) {
  const convert = (changes, converted) =>
    convertAll(lastWrites(changes.filter((change) => !isCompletion(change))), converted);
  const before = convert(synced, new Map());
  const after = unsynced.length > 0 ? convert([...synced, ...unsynced], before) : before;
  const known = new Set(changesIn(before));
  return {
    synced: [...known, ...synced.filter(isCompletion)],
    unsynced: [
      ...changesIn(after).filter((change) => !known.has(change)),
      ...unsynced.filter(isCompletion),
    ],
  };
}

const upgradeWhole = ({ routine, steps }) => ({
  routine: withoutFormat1Fields(routine),
  steps: steps.map(withoutFormat1Fields),
});

/** A routine that was being edited, and not yet saved. */
export const upgradeDraft = ({ isFresh, ...draft }) => ({
  ...draft,
  ...upgradeWhole(draft),
  original: upgradeWhole(draft.original),
});
