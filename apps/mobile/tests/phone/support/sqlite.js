// The native half of expo-sqlite, on real SQLite files. The library's own JavaScript runs on top.
// It has the asynchronous calls only, and follows SQLiteModule.swift and NativeStatement.swift.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { randomUUID } from 'node:crypto';
import { DatabaseSync } from '@photostructure/sqlite';
import { Platform } from 'react-native';

const folder = path.join(tmpdir(), `phone-sqlite-${randomUUID()}`);
const openDatabases = new Set();

function stillOpen(resource) {
  if (!resource) throw new Error('Access to closed resource');
  return resource;
}

function boundValue(value) {
  if (typeof value === 'object' && value !== null) throw new Error('Invalid bind parameter');
  // Android binds a whole number as an integer. iOS binds it as a real, and ends text at a NUL.
  if (Platform.OS === 'android') return Number.isInteger(value) ? BigInt(value) : value;
  return typeof value === 'string' ? value.split('\0')[0] : value;
}

class NativeDatabase {
  users = 1;

  constructor(file, options) {
    const key = JSON.stringify([file, options]);
    const shared = [...openDatabases].find((database) => database.key === key);
    if (shared && !options.useNewConnection) {
      shared.users++;
      return shared;
    }
    // As on a phone: no waiting for a lock, and no foreign keys until a PRAGMA asks for them.
    const connection = new DatabaseSync(file, { timeout: 0, enableForeignKeyConstraints: false });
    openDatabases.add(Object.assign(this, { file, key, connection }));
  }

  async initAsync() {
    stillOpen(this.connection);
  }

  async isInTransactionAsync() {
    return stillOpen(this.connection).isTransaction;
  }

  async execAsync(sql) {
    await sqlite.before?.(sql, []);
    stillOpen(this.connection).exec(sql);
  }

  async prepareAsync(statement, sql) {
    statement.prepared = stillOpen(this.connection).prepare(sql);
    statement.prepared.setReturnArrays(true);
    statement.prepared.setAllowBareNamedParameters(false);
    statement.prepared.setAllowUnknownNamedParameters(true);
  }

  async closeAsync() {
    stillOpen(this.connection);
    if (--this.users === 0) this.disconnect();
  }

  disconnect() {
    this.connection.close();
    this.connection = null;
    openDatabases.delete(this);
  }
}

class NativeStatement {
  rows = [];

  async runAsync(database, values, blobs, areInOrder) {
    const bound = Object.fromEntries([
      ...Object.entries(values).map(([name, value]) => [name, boundValue(value)]),
      ...Object.entries(blobs).map(([name, bytes]) => [name, Buffer.from(bytes)]),
    ]);
    const parameters = areInOrder ? Object.values(bound) : [bound];
    await sqlite.before?.(stillOpen(this.prepared).sourceSQL, parameters);
    const connection = stillOpen(database.connection);
    this.rows = Array.from(stillOpen(this.prepared).all(...parameters), (row) => Array.from(row));
    const counts = 'SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId';
    return { ...connection.prepare(counts).get(), firstRowValues: this.rows.shift() ?? [] };
  }

  async stepAsync() {
    stillOpen(this.prepared);
    return this.rows.shift() ?? null;
  }

  async getAllAsync() {
    stillOpen(this.prepared);
    return this.rows.splice(0);
  }

  async getColumnNamesAsync() {
    return Array.from(stillOpen(this.prepared).columns(), ({ name }) => name);
  }

  async finalizeAsync(database) {
    [this.prepared, database.connection].forEach(stillOpen);
    this.prepared = null;
  }
}

export const nativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: folder,
  async ensureDatabasePathExistsAsync(file) {
    fs.mkdirSync(path.dirname(file), { recursive: true });
  },
  async deleteDatabaseAsync(file) {
    if ([...openDatabases].some((database) => database.file === file))
      throw new Error(`Unable to delete database ${file} that is currently open`);
    if (!fs.existsSync(file)) throw new Error(`Database ${file} not found`);
    for (const ending of ['', '-journal', '-wal', '-shm'])
      fs.rmSync(file + ending, { force: true });
  },
};

/** The phone's side of its databases. */
export const sqlite = {
  /** Set `before(sql, parameters)` to watch each statement, delay it or make it fail. */
  before: null,

  /** Whether the bytes of any database, or of its journal, hold the text. */
  holds: (text) =>
    fs.readdirSync(folder).some((name) => fs.readFileSync(path.join(folder, name)).includes(text)),

  /** Ends the app's process: its connections close, and an open transaction is lost. */
  stopApp: () => openDatabases.forEach((database) => database.disconnect()),

  /** Leaves a phone with no database. */
  reset() {
    sqlite.stopApp();
    sqlite.before = null;
    fs.rmSync(folder, { recursive: true, force: true });
  },
};
