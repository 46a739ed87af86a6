import { createStore, delMany, getMany, keys, promisifyRequest } from 'idb-keyval';

const store = createStore('self-care-routine-planner', 'data');

export const storage = {
  getMany: (names) => getMany(names, store),
  setMany: (pairs) =>
    store('readwrite', (table) => {
      for (const [key, text] of pairs) table.put(text, key);
      // Otherwise it commits on a later turn of the page, which a reload may never give it.
      table.transaction.commit();
      return promisifyRequest(table.transaction);
    }),
  removeMany: (names) => delMany(names, store),
  keys: () => keys(store),
};
