import { openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';

// The file and the table are those of expo-sqlite's kv-store. That store cannot erase: it opens a
// new connection for each write, and `secure_delete` holds for one connection only.
const FILE = 'ExpoSQLiteStorage';
const SET_UP = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS storage (key TEXT PRIMARY KEY NOT NULL, value TEXT);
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

const runForEach = (sql, rows) =>
  queued((db) =>
    db.withTransactionAsync(async () => {
      for (const parameters of rows) await db.runAsync(sql, parameters);
    }),
  );

const readColumn = (sql, ...parameters) =>
  queued(async (db) => (await db.getAllAsync(sql, parameters)).flatMap(Object.values));

export const storage = {
  getMany: (keys) =>
    readColumn(
      `SELECT storage.value FROM json_each(?) AS wanted
       LEFT JOIN storage ON storage.key = wanted.value ORDER BY wanted.key`,
      JSON.stringify(keys),
    ),
  setMany: (pairs) => runForEach('REPLACE INTO storage (key, value) VALUES (?, ?)', pairs),
  removeMany: (keys) => runForEach('DELETE FROM storage WHERE key = ?', keys),
  keys: () => readColumn('SELECT key FROM storage'),
};
