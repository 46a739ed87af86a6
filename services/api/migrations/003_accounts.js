const DAY_MS = 86_400_000;
const PLAN_DAYS = { monthly: 30, yearly: 365 };

const belongsToUser = (table) =>
  table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');

async function giveEachAskerACode(db) {
  const codes = await db('codes');
  await db.schema.dropTable('codes');
  await db.schema.createTable('codes', (table) => {
    table.text('email_hash').notNullable();
    table.text('asker_hash').notNullable();
    table.text('code_hash').notNullable();
    table.integer('tries').notNullable();
    table.integer('tries_by_others').notNullable();
    table.bigint('expires_at').notNullable();
    table.primary(['email_hash', 'asker_hash']);
  });
  for (const code of codes)
    await db('codes').insert({ ...code, asker_hash: '', tries_by_others: 0 });
}

/** So that a list of links reads no snapshot. The name is JSON, which can hold any character. */
async function nameShares(db) {
  await db.schema.alterTable('shares', (table) => {
    table.text('routine_name');
    table.index(['revoked_at'], 'shares_to_purge', { predicate: db.whereNotNull('revoked_at') });
  });
  for (const id of await db('shares').pluck('id')) {
    const { snapshot } = await db('shares').where({ id }).first('snapshot');
    const { name } = JSON.parse(snapshot).routine;
    await db('shares')
      .where({ id })
      .update({ routine_name: JSON.stringify(name) });
  }
}

async function listPurchases(db) {
  await db.schema.createTable('purchases', (table) => {
    belongsToUser(table);
    table.text('product_id').notNullable();
    table.bigint('purchased_at').notNullable();
    table.bigint('paid_from').notNullable();
    table.bigint('paid_until').notNullable();
    table.primary(['user_id', 'product_id', 'purchased_at']);
  });
  const buyers = await db('users')
    .whereIn('product_id', Object.keys(PLAN_DAYS))
    .select({ user_id: 'id' }, 'product_id', 'paid_until');
  for (const buyer of buyers) {
    const boughtAt = buyer.paid_until - PLAN_DAYS[buyer.product_id] * DAY_MS;
    await db('purchases').insert({ ...buyer, purchased_at: boughtAt, paid_from: boughtAt });
  }
}

export async function up(db) {
  await giveEachAskerACode(db);
  await nameShares(db);
  await listPurchases(db);

  await db.schema.alterTable('users', (table) => {
    table.boolean('is_deleted').notNullable().defaultTo(false);
  });

  await db.schema.alterTable('push_tokens', (table) => {
    table.bigint('saved_at').notNullable().defaultTo(0);
  });

  await db.schema.createTable('known_devices', (table) => {
    belongsToUser(table);
    table.text('key_hash').notNullable();
    table.bigint('seen_at').notNullable();
    table.primary(['user_id', 'key_hash']);
  });

  // No owner and no date, so that a row says nothing about anyone.
  await db.schema.createTable('deleted_account_tokens', (table) => {
    table.text('token_hash').primary();
  });

  await db.schema.createTable('test_writes', (table) => {
    table.binary('filler').notNullable();
  });
}

export async function down() {
  throw new Error('To go back, restore a backup from before the upgrade.');
}
