// Each write to a person's records raises their counter, `seq`, and leaves a random mark. A restored
// database uses the same numbers again but not the same marks, so a cursor from before is unknown.
import { randomUUID } from 'node:crypto';
import { isPostgres } from './connection.js';
import { placeholders, runPrepared } from './prepared.js';
import { toRow } from './recordRows.js';

export const FIRST_WRITE = { seq: 0, mark: 'new' };

const RAISE_COUNTER = `update users set sync_seq = ?, sync_mark = ? where id = ? and sync_mark = ?
  returning id, sync_seq, sync_mark`;
const INSERT_MARK = 'insert into sync_marks (user_id, seq, mark)';
const OR_REPLACE = `on conflict (user_id, name) do update set seq = excluded.seq, body = excluded.body,
  parent_id = excluded.parent_id, is_live = excluded.is_live, purge_at = excluded.purge_at`;

// The steps of the function below as one statement: one round trip instead of five.
const ALL_AT_ONCE = `with raised as (${RAISE_COUNTER}),
  marked as (${INSERT_MARK} select * from raised),
  saved as (insert into records select sent.* from raised,
    json_populate_recordset(null::records, ?) sent ${OR_REPLACE})
  select id from raised`;

async function commitStepByStep(trx, counter, rows) {
  const raised = await runPrepared(trx, RAISE_COUNTER, counter);
  if (raised.length === 0) return raised;
  await runPrepared(trx, `${INSERT_MARK} values (?, ?, ?)`, Object.values(raised[0]));
  const columns = Object.keys(rows[0]);
  const values = placeholders(rows.length, `(${placeholders(columns.length)})`);
  await runPrepared(
    trx,
    `insert into records (${columns}) values ${values} ${OR_REPLACE}`,
    rows.flatMap(Object.values),
  );
  return raised;
}

export const latestWriteOf = (user) => ({ seq: user.sync_seq, mark: user.sync_mark });

/**
 * Stores changes as the write after the latest one in `user`, all or nothing. Resolves to
 * `{ write, rows }`, or to null if another write has come since that row was read.
 */
export async function commitWrite(db, user, changes) {
  const rows = changes.map((change, index) => toRow(user.id, user.sync_seq + index + 1, change));
  const write = { seq: user.sync_seq + rows.length, mark: randomUUID().slice(-12) };
  const counter = [write.seq, write.mark, user.id, user.sync_mark];
  const raised = isPostgres(db)
    ? await runPrepared(db, ALL_AT_ONCE, [...counter, JSON.stringify(rows)])
    : await db.transaction((trx) => commitStepByStep(trx, counter, rows));
  return raised.length > 0 ? { write, rows } : null;
}

export async function isKnownWrite(db, user, { seq, mark }) {
  const isIt = (write) => write.seq === seq && write.mark === mark;
  if (isIt(latestWriteOf(user)) || isIt(FIRST_WRITE)) return true;
  return Boolean(await db('sync_marks').where({ user_id: user.id, seq, mark }).first('seq'));
}
