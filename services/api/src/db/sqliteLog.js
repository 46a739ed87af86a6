// SQLite first writes to a log, and a "checkpoint" later copies the log into the database.
import { letOthersIn } from '../letOthersIn.js';
import { isPostgres } from './connection.js';

const PAGES_PER_CHECKPOINT = 1000; // SQLite's default.
const RETRY_MS = 1000;

const retries = new WeakMap();

/**
 * Runs a large `write()`. Its commit would also do a checkpoint, which takes as long again. Here
 * those who waited for the write are answered first.
 */
export async function withLateCheckpoint(db, write) {
  if (isPostgres(db)) return write();
  await db.raw('pragma wal_autocheckpoint = 0');
  const result = await write().finally(async () => {
    await letOthersIn();
    await db.raw(`pragma wal_autocheckpoint = ${PAGES_PER_CHECKPOINT}`);
  });
  await db.raw('pragma wal_checkpoint(PASSIVE)');
  await letOthersIn();
  return result;
}

/**
 * SQLite overwrites deleted rows, but its log keeps them until it is emptied. That cannot be done
 * while a backup reads the file, and is then tried again until it works.
 */
export async function dropDeletedPages(db) {
  if (isPostgres(db)) return;
  const [{ busy }] = await db.raw('pragma wal_checkpoint(TRUNCATE)');
  clearTimeout(retries.get(db));
  // After an error, such as a closed database, the next upkeep does it.
  const retry = () => dropDeletedPages(db).catch(() => {});
  if (busy) retries.set(db, setTimeout(retry, RETRY_MS).unref());
}
