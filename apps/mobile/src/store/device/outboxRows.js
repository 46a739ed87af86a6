import { createPersistoid, getStoredState } from 'redux-persist';
import { tableOf, withItems } from '../tables.js';
import { exactly, rowOf, startingWith, storedChange, valueIn } from './rows.js';

/** The entries that differ between two states of the outbox, as `[name, entry or undefined]`. */
const differences = (before, after) =>
  Object.keys(after)
    .filter((type) => after[type] !== before[type])
    .flatMap((type) => {
      const [old, now] = [tableOf(before, type), after[type]];
      const keys = [
        ...Object.keys(now).filter((key) => now[key] !== old[key]),
        ...Object.keys(old).filter((key) => !now[key]),
      ];
      return keys.map((key) => [`${type}/${key}`, now[key]]);
    });

/** A storage engine for redux-persist that keeps each entry in a row, and writes only what changed. */
function rowEngine(withStorage) {
  let latest = {};
  // An entry stays here until a write of it has succeeded, so the next write makes up for a failure.
  const unsaved = new Map();
  return {
    async getItem(prefix) {
      const rows = await withStorage((storage) => storage.read(startingWith(prefix)));
      const entries = new Map(
        rows.map(valueIn).map((entry) => [storedChange(entry.change), entry]),
      );
      latest = withItems({}, entries.keys(), (_, change) => entries.get(change));
      return { tables: latest };
    },

    async setItem(prefix, { tables }) {
      for (const difference of differences(latest, tables)) unsaved.set(...difference);
      latest = tables;
      const writing = [...unsaved];
      if (writing.length === 0) return;
      const remove = writing.filter(([, entry]) => !entry).map(([name]) => exactly(prefix + name));
      const put = writing.flatMap(([name, entry]) => (entry ? rowOf(prefix + name, entry) : []));
      await withStorage((storage) => storage.write({ remove, put }));
      for (const [name, entry] of writing) if (unsaved.get(name) === entry) unsaved.delete(name);
    },
  };
}

/** Loads and saves the outbox, as the rows whose keys start with `prefix`. */
export function createOutboxKeeper(prefix, withStorage) {
  let failedWrites = 0;
  const config = {
    key: prefix,
    keyPrefix: '',
    storage: rowEngine(withStorage),
    serialize: false,
    deserialize: false,
    writeFailHandler: () => (failedWrites += 1),
  };
  // Not persistReducer: that writes its initial state over stored data that it failed to read.
  const writer = createPersistoid(config);

  return {
    load: async () => (await getStoredState(config)).tables,

    /** Resolves to whether the write succeeded. */
    async save(tables) {
      const failedBefore = failedWrites;
      // A copy, or redux-persist would skip a second try at the same state.
      writer.update({ tables: { ...tables } });
      await writer.flush();
      return failedWrites === failedBefore;
    },
  };
}
