// The app's IndexedDB, reached from outside the app.

/** Runs in the page: `write` rows into a store, and resolve to all that it then holds. */
async function useStore({ name, store, write = [] }) {
  const done = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const opening = indexedDB.open(name);
  opening.onupgradeneeded = () => opening.result.createObjectStore(store);
  const database = await done(opening);
  const opened = database.transaction(store, 'readwrite').objectStore(store);
  for (const args of write) opened.put(...args);
  return done(opened.getAll()).finally(() => database.close());
}

const ROWS = { name: 'self-care-routine-planner-rows', store: 'rows' };
const FORMAT_1 = { name: 'self-care-routine-planner', store: 'data' };

export async function storedText({ page }) {
  const rows = await page.evaluate(useStore, ROWS);
  return [...rows.map(({ value }) => value), ...(await page.evaluate(useStore, FORMAT_1))].join();
}

/** Cuts off the first row whose key contains `part`. */
export async function damageRow({ page }, part) {
  const row = (await page.evaluate(useStore, ROWS)).find(({ key }) => key.includes(part));
  await page.evaluate(useStore, { ...ROWS, write: [[{ ...row, value: row.value.slice(0, 40) }]] });
}

/** Stores `[key, value]` pairs where release 1.0.0 kept them. */
export const storeAsFormat1 = ({ page }, pairs) =>
  page.evaluate(useStore, { ...FORMAT_1, write: pairs.map(([key, value]) => [value, key]) });
