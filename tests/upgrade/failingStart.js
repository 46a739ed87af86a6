// Runs the database's migrations, and fails at the first statement that matches a pattern:
//
//   node failingStart.js <location> <pattern> kill|fill
import knex from 'knex';
import { openDatabase } from '../../services/api/src/db/connection.js';

const [location, pattern, fault] = process.argv.slice(2);
const { query } = knex.Client.prototype;

knex.Client.prototype.query = function failingQuery(connection, statement) {
  if (!new RegExp(pattern).test(statement.sql)) return query.call(this, connection, statement);
  if (fault === 'kill') process.kill(process.pid, 'SIGKILL');
  return Promise.reject(new Error('The disk is full.'));
};

await (await openDatabase(location)).destroy();
