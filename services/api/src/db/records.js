import { nameOf, RECORD_TYPES } from '@selfcare/records';
import chunk from 'lodash/chunk.js';
import without from 'lodash/without.js';
import { deleteInBatches } from './deleteInBatches.js';
import { toRecord } from './recordRows.js';

const MOST_COUNTED = 50_000;
const ROWS_PER_STATEMENT = 500;
const KEY = ['user_id', 'name'];
const PULLED_COLUMNS = ['type', 'seq', 'pull_rank', 'body', 'stamps'];

// Long jobs go in batches of about 500 KB at most. A note can have 24 KB, and a check has under 1 KB.
const BATCH_OF_LONG_RECORDS = { dayNote: 20, product: 40, step: 100, edit: 100 };
const BATCH = 500;

const batchOf = (type) => BATCH_OF_LONG_RECORDS[type] ?? BATCH;

const recordsOf = (db, userId) => db('records').where({ user_id: userId });

const childrenOf = (db, userId, parentId, type) =>
  recordsOf(db, userId).where({ parent_id: parentId, type });

// Names are ASCII, and "~" sorts after all that they contain.
const starting = (db, userId, prefix) =>
  recordsOf(db, userId).whereBetween('name', [prefix, `${prefix}~`]);

export const findRows = (db, userId, names) => recordsOf(db, userId).whereIn('name', names);

export async function countBytes(db, userId, names) {
  const sum = db.raw('coalesce(sum(octet_length(body)), 0) as bytes');
  return (await findRows(db, userId, names).first(sum)).bytes;
}

export const findRowsStarting = (db, userId, prefix) => starting(db, userId, prefix).select();

export async function findRecord(db, userId, type, identity) {
  const [row] = await findRows(db, userId, [nameOf(type, identity)]);
  return row && toRecord(row);
}

/** The names and types of one batch of the rows that have this `prefix`, or this `parentId`. */
export function findBatch(db, userId, { prefix, parentId }) {
  const rows = prefix
    ? starting(db, userId, prefix).limit(batchOf(prefix.split('/')[0]))
    : recordsOf(db, userId).where({ parent_id: parentId }).limit(batchOf('step'));
  return rows.select('name', 'type');
}

export async function deleteRecords(db, userId) {
  for (const type of RECORD_TYPES) {
    await deleteInBatches(starting(db, userId, `${type}/`), 'name', batchOf(type));
  }
}

export const hasLiveRowStarting = async (db, userId, prefix) =>
  Boolean(await starting(db, userId, prefix).where({ is_live: true }).first('name'));

export const isProductTagged = async (db, userId, productId) =>
  Boolean(
    await starting(db, userId, 'stepProduct/')
      .where('name', 'like', `%/${productId}`)
      .first('name'),
  );

// For SQLite, knex would join the rows with "union all", which is slow to prepare.
function insertOrUpdate(db, rows) {
  const columns = Object.keys(rows[0]);
  const values = `(${columns.map(() => '?')})`;
  // Setting the key again would have SQLite rewrite its index too.
  const updates = without(columns, ...KEY).map((column) => `${column} = excluded.${column}`);
  return db.raw(
    `insert into "records" (${columns}) values ${rows.map(() => values)}
     on conflict (${KEY}) do update set ${updates}`,
    rows.flatMap((row) => columns.map((column) => row[column])),
  );
}

export async function saveRows(db, userId, rows, removed) {
  for (const some of chunk(removed, ROWS_PER_STATEMENT)) {
    const names = some.map(({ name }) => name);
    await findRows(db, userId, names).delete();
  }
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) await insertOrUpdate(db, some);
}

/** Resolves to `{ type, parent_id, count }` for the live records of these types and parents. */
export async function countLive(db, userId, types, parentIds) {
  const counting = () =>
    recordsOf(db, userId)
      .whereIn('type', types)
      .where({ is_live: true })
      .groupBy('parent_id', 'type')
      .select('parent_id', 'type')
      .count({ count: '*' });
  const ids = parentIds.filter(Boolean);
  return [
    ...(ids.length > 0 ? await counting().whereIn('parent_id', ids) : []),
    ...(ids.length < parentIds.length ? await counting().whereNull('parent_id') : []),
  ];
}

/** In one statement, a Map from each prefix to what `ask(rows)` selects of the rows that have it. */
async function askOfEach(db, userId, prefixes, ask) {
  if (prefixes.length === 0) return new Map();
  const rows = recordsOf(db, userId).whereRaw("name between column1 and column1 || '~'");
  const answers = await db
    .from(db.raw(`(values ${prefixes.map(() => '(?)')}) as prefixes`, prefixes))
    .select('column1', ask(rows).as('answer'));
  return new Map(answers.map(({ column1, answer }) => [column1, answer]));
}

/** Resolves to a Map from each prefix to the number of names that start with it. */
export const countStarting = (db, userId, prefixes) =>
  askOfEach(db, userId, prefixes, (rows) => rows.count());

/** Those of the prefixes that some name starts with. */
export async function prefixesInUse(db, userId, prefixes) {
  const firstName = (rows) => rows.orderBy('name').limit(1).select('name');
  const firstNames = await askOfEach(db, userId, prefixes, firstName);
  return prefixes.filter((prefix) => firstNames.get(prefix));
}

export async function findLiveSteps(db, userId, routineId) {
  const steps = childrenOf(db, userId, routineId, 'step').where({ is_live: true });
  return (await steps.select('body')).map(toRecord);
}

/** The names of one batch of a routine's steps, deleted ones included. */
export const findBatchOfSteps = (db, userId, routineId) =>
  childrenOf(db, userId, routineId, 'step').limit(batchOf('step')).pluck('name');

/** Yields a query's rows in pages, so that a long history never sits in memory whole. */
async function* inPages(query, prefix, size) {
  let after = prefix;
  for (;;) {
    const rows = await query
      .clone()
      .where('name', '>', after)
      .where('name', '<', `${prefix}~`)
      .orderBy('name')
      .limit(size);
    if (rows.length > 0) yield rows;
    if (rows.length < size) return;
    after = rows.at(-1).name;
  }
}

export const readType = (db, userId, type) =>
  inPages(recordsOf(db, userId).select('name', 'body'), `${type}/`, batchOf(type));

export const readStamps = (db, userId) =>
  inPages(recordsOf(db, userId).whereNotNull('stamps').select('name', 'stamps'), '', BATCH);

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

/** How many rows are left from a position. It stops at a number that is quick to count. */
export async function countFrom(db, userId, position, upTo) {
  const count = async (rows) => {
    const some = rows.select('seq').limit(MOST_COUNTED).as('some');
    return (await db.from(some).count({ count: '*' }).first()).count;
  };
  return (
    (position.backlog ? await count(backlogOf(db, userId, position)) : 0) +
    (await count(writtenSince(db, userId, position, upTo)))
  );
}

export const findRowsToPurge = (db, now) =>
  db('records')
    .join('users', 'users.id', 'user_id')
    .where({ is_deleted: false })
    .where('purge_at', '<=', now)
    .orderBy('purge_at')
    .limit(BATCH)
    .select('user_id', 'name');

export const markPurged = (db, userId, names) =>
  findRows(db, userId, names).update({ purge_at: null });
