import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Runs one statement on a PostgreSQL server, outside any of the API's connections. */
export async function runSql(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/**
 * An empty database to throw away, as `{ location, remove() }`: a new one on the server of
 * `postgresUrl`, or without that a SQLite file.
 */
export async function createScratchDatabase(postgresUrl) {
  if (!postgresUrl) {
    const folder = await mkdtemp(join(tmpdir(), 'planner-'));
    return {
      location: join(folder, 'data/planner.sqlite'),
      remove: () => rm(folder, { recursive: true }),
    };
  }
  const name = `scratch_${randomBytes(8).toString('hex')}`;
  await runSql(postgresUrl, `create database ${name}`);
  return {
    location: Object.assign(new URL(postgresUrl), { pathname: name }).href,
    remove: () => runSql(postgresUrl, `drop database ${name} with (force)`),
  };
}

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

/** The rows of a `describe.each`: SQLite always, and PostgreSQL where a server is given. */
export const ENGINES = [
  { engine: 'SQLite' },
  ...(TEST_DATABASE_URL ? [{ engine: 'PostgreSQL', postgresUrl: TEST_DATABASE_URL }] : []),
];
