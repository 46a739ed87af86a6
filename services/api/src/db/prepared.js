// Every check-off runs the same few statements. Building and planning them anew took longer than
// running them, so they are written as SQL and prepared once, on a connection borrowed from knex.
import { isPostgres } from './connection.js';
import { digest } from './digest.js';

// A statement with more values than this comes from a large batch, and is rarely seen again.
const MOST_VALUES = 30;

const preparedOn = new WeakMap();

function prepareOnPostgres(client, connection, sql, isKept) {
  const query = { text: client.positionBindings(sql), name: isKept ? digest(sql) : undefined };
  return async (values) => (await connection.query({ ...query, values })).rows;
}

function prepareOnSqlite(client, connection, sql) {
  const statement = connection.prepare(sql);
  return (values) => {
    const bound = values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
    if (statement.reader) return statement.all(...bound);
    statement.run(...bound);
    return [];
  };
}

/** Resolves to the statement's rows. `db` may be a transaction. */
export async function runPrepared(db, sql, values) {
  const { client } = db;
  const connection = await client.acquireConnection();
  try {
    if (!preparedOn.has(connection)) preparedOn.set(connection, new Map());
    const kept = preparedOn.get(connection);
    const isKept = values.length <= MOST_VALUES;
    const prepare = isPostgres(db) ? prepareOnPostgres : prepareOnSqlite;
    const run = kept.get(sql) ?? prepare(client, connection, sql, isKept);
    if (isKept) kept.set(sql, run);
    return await run(values);
  } finally {
    await client.releaseConnection(connection);
  }
}

export const placeholders = (count, each = '?') => Array(count).fill(each).join(', ');
