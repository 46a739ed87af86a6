import { nameOf } from '@selfcare/records';
import chunk from 'lodash/chunk.js';
import without from 'lodash/without.js';
import { toRecord } from './recordRows.js';

const ROWS_PER_STATEMENT = 500;
const KEY = ['user_id', 'name'];

export const recordsOf = (db, userId) => db('records').where({ user_id: userId });

export const childrenOf = (db, userId, parentId, type) =>
  recordsOf(db, userId).where({ parent_id: parentId, type });

// Names are ASCII, and "~" sorts after all that they contain.
export const findRowsStarting = (db, userId, prefix) =>
  recordsOf(db, userId).whereBetween('name', [prefix, `${prefix}~`]);

export const findRows = (db, userId, names) => recordsOf(db, userId).whereIn('name', names);

export async function countBytes(db, userId, names) {
  const sum = db.raw('coalesce(sum(octet_length(body)), 0) as bytes');
  return (await findRows(db, userId, names).first(sum)).bytes;
}

export async function findRecord(db, userId, type, identity) {
  const [row] = await findRows(db, userId, [nameOf(type, identity)]);
  return row && toRecord(row);
}

export const hasLiveRowStarting = async (db, userId, prefix) =>
  Boolean(await findRowsStarting(db, userId, prefix).where({ is_live: true }).first('name'));

export const isProductTagged = async (db, userId, productId) =>
  Boolean(
    await findRowsStarting(db, userId, 'stepProduct/')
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

export const markPurged = (db, userId, names) =>
  findRows(db, userId, names).update({ purge_at: null });
