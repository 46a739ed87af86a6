// The phone's storage. The interface is described in docs/storage.md, and the web twin has it too.
import { openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';

// The file, and the table `storage`, are those in which release 1.0.0 kept its data.
const FILE = 'ExpoSQLiteStorage';
const SET_UP = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS storage (key TEXT PRIMARY KEY NOT NULL, value TEXT);
  CREATE TABLE IF NOT EXISTS rows (key TEXT PRIMARY KEY NOT NULL, day TEXT, value TEXT NOT NULL);
  CREATE INDEX IF NOT EXISTS rows_by_day ON rows (day) WHERE day IS NOT NULL;
`;
// Below this `user_version`, the file's free space may still hold deleted values.
const ERASED_VERSION = 2;

// The default journal stays, since a write-ahead log would keep copies of deleted values.
async function open() {
  const db = await openDatabaseAsync(FILE);
  await db.execAsync(SET_UP);
  const { user_version: version } = await db.getFirstAsync('PRAGMA user_version');
  if (version < ERASED_VERSION)
    // A full disk must not keep the data shut. The next start tries again.
    await db.execAsync(`VACUUM; PRAGMA user_version = ${ERASED_VERSION}`).catch(() => {});
  return db;
}

// One call at a time, or a statement of one call would join the transaction of another.
const queue = pLimit(1);
let database;
const queued = (work) => queue(async () => work((database ??= await open())));

const select = (sql, ...parameters) => queued((db) => db.getAllAsync(sql, parameters));

const inTransaction = (work) => queued((db) => db.withTransactionAsync(() => work(db)));

const ORDERS = { key: 'key', day: 'day, key' };

export const storage = {
  get: (keys) =>
    select(
      'SELECT key, value FROM rows WHERE key IN (SELECT value FROM json_each(?))',
      JSON.stringify(keys),
    ),

  read: ({ by = 'key', from, to, limit = -1, backwards }) =>
    select(
      `SELECT key, value FROM rows WHERE ${by} BETWEEN ? AND ?
       ORDER BY ${ORDERS[by]} ${backwards ? 'DESC' : ''} LIMIT ?`,
      from,
      to,
      limit,
    ),

  write: ({ remove = [], put = [] }) =>
    inTransaction(async (db) => {
      for (const { from, to } of remove) {
        await db.runAsync('DELETE FROM rows WHERE key BETWEEN ? AND ?', from, to);
      }
      await db.runAsync(
        `REPLACE INTO rows (key, day, value)
         SELECT value ->> 'key', value ->> 'day', value ->> 'value' FROM json_each(?)`,
        JSON.stringify(put),
      );
    }),
};

export const format1Storage = {
  readAll: () => select('SELECT key, value FROM storage'),
  leaveOnly: ({ key, value }) =>
    inTransaction(async (db) => {
      await db.runAsync('DELETE FROM storage');
      await db.runAsync('INSERT INTO storage (key, value) VALUES (?, ?)', key, value);
    }),
};
