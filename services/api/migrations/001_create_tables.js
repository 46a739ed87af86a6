// Instants are milliseconds since 1970, so that both databases compare and return them alike.

const belongsToUser = (table) =>
  table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');

export async function up(db) {
  // Record names are read by prefix, which needs byte order whatever the database's locale is.
  const bytewiseText = db.client.dialect === 'postgresql' ? 'text collate "C"' : 'text';

  await db.schema.createTable('users', (table) => {
    table.uuid('id').primary();
    table.text('email').notNullable().unique();
    table.text('display_name').notNullable();
    table.text('timezone').notNullable();
    table.text('password_hash');
    table.bigint('email_proven_at');
    table.bigint('created_at').notNullable();
    table.bigint('trial_started_at').notNullable();
    table.text('product_id');
    table.bigint('paid_until');
    table.bigint('entitlement_updated_at').notNullable();
    table.bigint('sync_seq').notNullable();
    table.text('sync_mark').notNullable();
  });

  await db.schema.createTable('sessions', (table) => {
    table.text('token_hash').primary();
    belongsToUser(table).index();
    table.bigint('opened_by_code_at');
    table.bigint('expires_at').notNullable();
  });

  await db.schema.createTable('codes', (table) => {
    table.text('email_hash').primary();
    table.text('code_hash').notNullable();
    table.integer('tries').notNullable();
    table.bigint('expires_at').notNullable();
  });

  await db.schema.createTable('attempts', (table) => {
    table.text('subject_hash').notNullable();
    table.text('kind').notNullable();
    table.integer('count').notNullable();
    table.bigint('expires_at').notNullable();
    table.primary(['subject_hash', 'kind']);
  });

  await db.schema.createTable('records', (table) => {
    belongsToUser(table);
    table.specificType('name', bytewiseText).notNullable();
    table.text('type').notNullable();
    table.bigint('seq').notNullable();
    table.integer('pull_rank').notNullable();
    table.uuid('parent_id');
    table.boolean('is_live').notNullable();
    table.bigint('purge_at');
    table.text('body').notNullable();
    table.primary(['user_id', 'name']);
    table.index(['user_id', 'seq']);
    table.index(['user_id', 'pull_rank', 'seq']);
    table.index(['user_id', 'parent_id', 'type']);
    table.index(['purge_at'], 'records_to_purge', { predicate: db.whereNotNull('purge_at') });
  });

  await db.schema.createTable('sync_marks', (table) => {
    belongsToUser(table);
    table.bigint('seq').notNullable();
    table.text('mark').notNullable();
    table.primary(['user_id', 'seq']);
  });

  await db.schema.createTable('shares', (table) => {
    table.uuid('id').primary();
    belongsToUser(table);
    table.uuid('routine_id').notNullable();
    table.text('snapshot').notNullable();
    table.text('shared_on').notNullable();
    table.bigint('created_at').notNullable();
    table.bigint('revoked_at');
    table.index(['user_id', 'routine_id']);
  });

  await db.schema.createTable('push_tokens', (table) => {
    belongsToUser(table);
    table.text('token').notNullable();
    table.text('platform').notNullable();
    table.primary(['user_id', 'token']);
  });
}

export async function down(db) {
  const childrenFirst = 'push_tokens shares sync_marks records attempts codes sessions users';
  for (const name of childrenFirst.split(' ')) await db.schema.dropTable(name);
}
