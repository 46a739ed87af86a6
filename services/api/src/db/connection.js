import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import SqliteClient from '@photostructure/knex-sqlite';
import knex from 'knex';
import pg from 'pg';
import * as createTables from '../../migrations/001_create_tables.js';
import * as edits from '../../migrations/002_edits.js';
import * as accounts from '../../migrations/003_accounts.js';
import * as liveRecords from '../../migrations/004_live_records.js';

export const IN_MEMORY = ':memory:';

const MIGRATIONS = {
  '001_create_tables': createTables,
  '002_edits': edits,
  '003_accounts': accounts,
  '004_live_records': liveRecords,
};
const MIGRATION_LOCK = 7_351_902;

// Every bigint here is a counter or an instant, well inside what a number holds.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const isPostgresUrl = (location) => /^postgres(ql)?:\/\//.test(location);

export const isPostgres = (db) => db.client.dialect === 'postgresql';

function sqliteConfig(filename) {
  if (filename !== IN_MEMORY) {
    mkdirSync(dirname(filename), { recursive: true, mode: 0o700 });
    // SQLite gives its journal files the mode of this one.
    closeSync(openSync(filename, 'a', 0o600));
  }
  const afterCreate = (connection, done) => {
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
    connection.pragma('secure_delete = ON');
    // With these two, the largest write stays in memory until its commit. The cache has 16 MB.
    connection.pragma('cache_size = -16000');
    connection.pragma('temp_store = MEMORY');
    // Waiting for another program, such as a backup, would stop this whole process.
    connection.pragma('busy_timeout = 0');
    done();
  };
  return {
    client: SqliteClient,
    connection: { filename },
    useNullAsDefault: true,
    pool: { min: 1, max: 1, afterCreate },
  };
}

const migrate = (db) =>
  db.transaction(async (trx) => {
    // knex's own lock fails a second process that starts at the same time; this one makes it wait.
    if (isPostgres(db)) await trx.raw('select pg_advisory_xact_lock(?)', [MIGRATION_LOCK]);
    await trx.migrate.latest({
      migrationSource: {
        getMigrations: async () => Object.keys(MIGRATIONS),
        getMigrationName: (name) => name,
        getMigration: async (name) => MIGRATIONS[name],
      },
    });
  });

/** `location` is a PostgreSQL URL, the path of a SQLite file, or IN_MEMORY. */
export async function openDatabase(location) {
  const db = knex({
    ...(isPostgresUrl(location)
      ? { client: 'pg', connection: location, pool: { min: 0, max: 10 } }
      : sqliteConfig(location)),
    // Otherwise an error's message quotes the query's values, which are personal data.
    compileSqlOnError: false,
  });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
