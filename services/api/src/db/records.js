import chunk from 'lodash/chunk.js';
import { toRecord } from './recordRows.js';

const ROWS_PER_READ = 1000;
const ROWS_PER_INSERT = 250; // SQLite takes 500 in one statement at most.
const PULLED_COLUMNS = ['type', 'seq', 'pull_rank', 'body'];

const recordsOf = (db, userId) => db('records').where({ user_id: userId });

const childrenOf = (db, userId, parentId, type) =>
  recordsOf(db, userId).where({ parent_id: parentId, type });

const count = async (query) => (await query.count({ rows: '*' }).first()).rows;

/** Resolves to a Map from name to record, of those that exist. */
export async function findRecords(db, userId, names) {
  const rows = await recordsOf(db, userId).whereIn('name', names).select('name', 'body');
  return new Map(rows.map((row) => [row.name, toRecord(row)]));
}

export async function saveRows(db, rows) {
  for (const some of chunk(rows, ROWS_PER_INSERT)) {
    await db('records').insert(some).onConflict(['user_id', 'name']).merge();
  }
}

export const deleteRecords = (db, userId, names) =>
  recordsOf(db, userId).whereIn('name', names).delete();

export const countLive = (db, userId, type, parentId) =>
  count(childrenOf(db, userId, parentId, type).where({ is_live: true }));

export async function findLiveSteps(db, userId, routineId) {
  const steps = childrenOf(db, userId, routineId, 'step').where({ is_live: true });
  return (await steps.select('body')).map(toRecord);
}

/** Deletes what names the routine, and what names only one of its steps. */
export async function deleteRoutineContents(db, userId, routineId) {
  const steps = await childrenOf(db, userId, routineId, 'step').select('body');
  for (const parentId of [...steps.map((step) => toRecord(step).id), routineId]) {
    await recordsOf(db, userId).where({ parent_id: parentId }).delete();
  }
}

/** Yields the rows of one type in pages, so that a long history never sits in memory whole. */
export async function* readType(db, userId, type) {
  let after = `${type}/`;
  for (;;) {
    const rows = await recordsOf(db, userId)
      .where('name', '>', after)
      .where('name', '<', `${type}0`) // "0" is the character after "/".
      .orderBy('name')
      .limit(ROWS_PER_READ)
      .select('name', 'body');
    if (rows.length > 0) yield rows;
    if (rows.length < ROWS_PER_READ) return;
    after = rows.at(-1).name;
  }
}

// "+ 0" keeps the database on the index of the order and off the one of `seq`.
const backlogOf = (db, userId, { backlog, since }) =>
  recordsOf(db, userId).whereRaw('(pull_rank, seq) >= (?, ?) and seq + 0 <= ?', [
    backlog.rank,
    backlog.seq,
    since,
  ]);

const writtenSince = (db, userId, { since }, upTo) =>
  recordsOf(db, userId).where('seq', '>', since).where('seq', '<=', upTo);

/** Up to `limit` rows from a position: what is left of its backlog, then what was written since. */
export async function readFrom(db, userId, position, upTo, limit) {
  const backlog = position.backlog
    ? await backlogOf(db, userId, position)
        .orderBy(['pull_rank', 'seq'])
        .limit(limit)
        .select(PULLED_COLUMNS)
    : [];
  if (backlog.length === limit || position.since === upTo) return backlog;
  const recent = await writtenSince(db, userId, position, upTo)
    .orderBy('seq')
    .limit(limit - backlog.length)
    .select(PULLED_COLUMNS);
  return backlog.concat(recent);
}

export const countFrom = async (db, userId, position, upTo) =>
  (position.backlog ? await count(backlogOf(db, userId, position)) : 0) +
  (await count(writtenSince(db, userId, position, upTo)));

export const findRoutinesToPurge = (db, now) =>
  db('records').where('purge_at', '<', now).select('user_id', 'name');
