import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { describeStorage } from '../../store/support/storageSuite';
import { sqlite } from '../support/sqlite';

const SECRET = 'Levothyroxine 75';
// Longer than a page of the file, so that SQLite spreads it over several.
const LONG_SECRET = `${SECRET}, `.repeat(2000);

function startApp() {
  sqlite.stopApp();
  let service;
  jest.isolateModules(() => (service = require('../../../src/services/storage/storage')));
  ({ format1Storage } = service);
  return service.storage;
}

function failWhen(isFailing) {
  sqlite.before = (...statement) => {
    if (isFailing(...statement)) throw new Error('The disk is full.');
  };
}

const EVERYTHING = { from: '', to: '~' };

let storage, format1Storage;
const put = (values) =>
  storage.write({ put: Object.entries(values).map(([key, value]) => ({ key, value })) });
const keys = async () => (await storage.read(EVERYTHING)).map(({ key }) => key);

beforeEach(() => {
  sqlite.reset();
  storage = startApp();
});

describeStorage(() => storage);

test('rows outlast a restart', async () => {
  await put({ a: LONG_SECRET });
  expect(await startApp().get(['a'])).toEqual([{ key: 'a', value: LONG_SECRET }]);
});

test('a write that fails halfway changes nothing, and the calls behind it go on', async () => {
  await put({ a: '1' });
  failWhen((_, [rows]) => rows?.includes('"b"'));
  const failed = storage.write({ remove: [EVERYTHING], put: [{ key: 'b', value: '2' }] });
  const next = put({ c: '3' });
  await expect(failed).rejects.toThrow('The disk is full.');
  await next;
  expect(await keys()).toEqual(['a', 'c']);
});

test('a database that failed to open is opened by the next call', async () => {
  failWhen(() => true);
  await expect(keys()).rejects.toThrow('The disk is full.');
  failWhen(() => false);
  expect(await keys()).toEqual([]);
});

describe.each([
  ['short', SECRET],
  ['long', LONG_SECRET],
])('a %s value leaves the bytes of the file and its journal', (_, value) => {
  beforeEach(async () => {
    await put({ before: '1', secret: value, after: '2' });
    expect(sqlite.holds(SECRET)).toBe(true);
    storage = startApp();
  });

  test('when it is removed', async () => {
    await storage.write({ remove: [{ from: 'secret', to: 'secret' }] });
    expect(sqlite.holds(SECRET)).toBe(false);
  });

  test('when it is replaced', async () => {
    await put({ secret: '' });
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
    expect(await format1Storage.readAll()).toEqual([{ key: 'kept', value: 'Cleanse' }]);
    expect(sqlite.holds(SECRET)).toBe(false);
  });

  test('leaves no trace once its data has been moved', async () => {
    await format1Storage.leaveOnly({ key: 'device', value: '{}' });
    expect(await format1Storage.readAll()).toEqual([{ key: 'device', value: '{}' }]);
    expect(sqlite.holds('Cleanse')).toBe(false);
  });

  test('opens on a full disk too, and loses the traces at a later start', async () => {
    failWhen((sql) => sql.includes('VACUUM'));
    expect(await format1Storage.readAll()).toHaveLength(1);
    failWhen(() => false);
    await startApp().get([]);
    expect(sqlite.holds(SECRET)).toBe(false);
  });
});
