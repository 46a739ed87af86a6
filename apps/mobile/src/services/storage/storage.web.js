import { openDB, unwrap } from 'idb';

const ROWS = 'rows';
let database;

function openRows() {
  const forget = () => (database = null);
  // Not a new version of 1.0.0's database: a tab of that release would keep it from upgrading.
  database = openDB('self-care-routine-planner-rows', 1, {
    upgrade: (db) => db.createObjectStore(ROWS, { keyPath: 'key' }).createIndex('day', 'day'),
    // The browser closes the database when the site's data is cleared.
    terminated: forget,
    blocking() {
      database.then((db) => db.close());
      forget();
    },
  });
  database.catch(forget);
  return database;
}

let sharedReading;

/** Reads that are asked for together share a transaction: opening one costs more than a short read. */
async function reading() {
  const db = await (database ?? openRows());
  if (!sharedReading) queueMicrotask(() => (sharedReading = null));
  return (sharedReading ??= db.transaction(ROWS));
}

async function writing() {
  const db = await (database ?? openRows());
  // A read that is asked for after this write must see it.
  sharedReading = null;
  return db.transaction(ROWS, 'readwrite');
}

const rangeOf = ({ from, to }) => IDBKeyRange.bound(from, to);

async function readBackwards(store, range, limit) {
  const rows = [];
  let cursor = await store.openCursor(range, 'prev');
  while (cursor && rows.push(cursor.value) !== limit) cursor = await cursor.continue();
  return rows;
}

// `unwrap` saves a promise for each row, of which a first sync has tens of thousands.
export const storage = {
  async get(keys) {
    const { store, done } = await reading();
    const requests = keys.map((key) => unwrap(store).get(key));
    await done;
    return requests.map(({ result }) => result).filter(Boolean);
  },

  async read({ by, limit, backwards, ...range }) {
    const { store } = await reading();
    if (backwards) return readBackwards(store, rangeOf(range), limit);
    return (by === 'day' ? store.index(by) : store).getAll(rangeOf(range), limit);
  },

  async write({ remove = [], put = [] }) {
    const transaction = await writing();
    const store = unwrap(transaction.store);
    try {
      for (const range of remove) store.delete(rangeOf(range));
      for (const row of put) store.put(row);
      // Otherwise it commits on a later task of the page, which a reload may never give it.
      transaction.commit();
    } catch (error) {
      // Or the requests made so far would still be committed.
      transaction.abort();
      await transaction.done.catch(() => {});
      throw error;
    }
    await transaction.done;
  },
};

async function withFormat1Store(mode, requestsOf) {
  const db = await openDB('self-care-routine-planner', 1, {
    upgrade: (created) => created.createObjectStore('data'),
  });
  const { store, done } = db.transaction('data', mode);
  return Promise.all([...requestsOf(store), done]).finally(() => db.close());
}

export const format1Storage = {
  async readAll() {
    const [keys, values] = await withFormat1Store('readonly', (store) => [
      store.getAllKeys(),
      store.getAll(),
    ]);
    return keys.map((key, index) => ({ key, value: values[index] }));
  },
  leaveOnly: ({ key, value }) =>
    withFormat1Store('readwrite', (store) => [store.clear(), store.put(value, key)]),
};
