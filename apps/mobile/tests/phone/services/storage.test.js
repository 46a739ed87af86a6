import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { sqlite } from '../support/sqlite';

const SECRET = 'Levothyroxine 75';
// Longer than a page of the file, so that SQLite spreads it over several.
const LONG_SECRET = `${SECRET}, `.repeat(2000);

function startApp() {
  sqlite.stopApp();
  let service;
  jest.isolateModules(() => (service = require('../../../src/services/storage')));
  return service.storage;
}

function failWhen(isFailing) {
  sqlite.before = (...statement) => {
    if (isFailing(...statement)) throw new Error('The disk is full.');
  };
}

let storage;
beforeEach(() => {
  sqlite.reset();
  storage = startApp();
});

test('calls run one at a time, in the order in which they were made', async () => {
  const [, read, , keys] = await Promise.all([
    storage.setMany(Object.entries({ a: '1', b: '2' })),
    storage.getMany(['b', 'missing', 'a']),
    storage.removeMany(['a']),
    storage.keys(),
  ]);
  expect(read).toEqual(['2', null, '1']);
  expect(keys).toEqual(['b']);
});

test('any text comes back as it was, after a restart', async () => {
  const pairs = ['007', `"'; --`, 'Crème 🧴', LONG_SECRET].map((text) => [text, text]);
  await storage.setMany(pairs);
  const keys = pairs.map(([key]) => key);
  expect(await startApp().getMany(keys)).toEqual(keys);
});

test('a write that fails halfway stores nothing, and the calls behind it go on', async () => {
  failWhen((_, [key]) => key === 'b');
  const failed = storage.setMany(Object.entries({ a: '1', b: '2' }));
  const next = storage.setMany([['c', '3']]);
  await expect(failed).rejects.toThrow('The disk is full.');
  await next;
  expect(await storage.keys()).toEqual(['c']);
});

test('a database that failed to open is opened by the next call', async () => {
  failWhen(() => true);
  await expect(storage.keys()).rejects.toThrow('The disk is full.');
  failWhen(() => false);
  expect(await storage.keys()).toEqual([]);
});

describe.each([
  ['short', SECRET],
  ['long', LONG_SECRET],
])('a %s value leaves the bytes of the file and its journal', (_, value) => {
  beforeEach(async () => {
    await storage.setMany(Object.entries({ before: '1', secret: value, after: '2' }));
    expect(sqlite.holds(SECRET)).toBe(true);
    storage = startApp();
  });

  test('when it is removed', async () => {
    await storage.removeMany(['secret']);
    expect(sqlite.holds(SECRET)).toBe(false);
  });

  test('when it is replaced', async () => {
    await storage.setMany([['secret', '']]);
    expect(sqlite.holds(SECRET)).toBe(false);
  });
});

describe('a database that 1.0.0 wrote through kv-store', () => {
  beforeEach(async () => {
    const store = new SQLiteStorage('ExpoSQLiteStorage');
    await store.multiSet(Object.entries({ kept: 'Cleanse', secret: LONG_SECRET }));
    await store.multiRemove(['secret']);
    await store.close();
    expect(sqlite.holds(SECRET)).toBe(true);
  });

  test('opens whole, and loses the traces of what was deleted then', async () => {
    expect(await storage.getMany(['kept', 'secret'])).toEqual(['Cleanse', null]);
    expect(sqlite.holds(SECRET)).toBe(false);
  });

  test('opens on a full disk too, and loses the traces at a later start', async () => {
    failWhen((sql) => sql.includes('VACUUM'));
    expect(await storage.keys()).toEqual(['kept']);
    failWhen(() => false);
    await startApp().keys();
    expect(sqlite.holds(SECRET)).toBe(false);
  });
});
