// Records get stamps for their fields, and `version` records become `edit` records.
import { nameOf, updatedMs } from '@selfcare/records';
import { upgradeRecords } from '@selfcare/upgrade';
import { toChange, toRow } from '../src/db/recordRows.js';
import { commitWrite } from '../src/db/writes.js';

async function upgradeAccount(db, user) {
  const own = () => db('records').where({ user_id: user.id });
  // A live check is the same in both formats, and nearly every record is one.
  const removed = await own().whereNot((query) =>
    query.where({ type: 'completion', is_live: true }),
  );
  const held = new Map(removed.map((row) => [row.name, row]));
  const rows = upgradeRecords(removed.map(toChange)).synced.map((change) =>
    toRow(change, held.get(nameOf(change.type, change.record)), updatedMs(change.record)),
  );
  const { seq } = (await commitWrite(db, user, { rows, removed })).write;
  const counts = await own().groupBy('type').select('type').count({ count: '*' });
  await db('users')
    .where({ id: user.id })
    .update({
      record_counts: JSON.stringify(Object.fromEntries(counts.map(Object.values))),
      // Each device converts what it happens to have. Downloading afresh makes them all alike.
      forgotten_seq: seq,
    });
}

export async function up(db) {
  await db.schema.alterTable('records', (table) => {
    table.text('stamps');
    table.index(['user_id', 'name'], 'records_with_stamps', {
      predicate: db.whereNotNull('stamps'),
    });
  });
  await db.schema.alterTable('users', (table) => {
    table.bigint('forgotten_seq').notNullable().defaultTo(0);
    table.text('record_counts').notNullable().defaultTo('{}');
  });
  for (const id of await db('users').pluck('id')) {
    await upgradeAccount(db, await db('users').where({ id }).first());
  }
}

export function down() {
  throw new Error('Edits cannot become versions again. Restore a backup instead.');
}
