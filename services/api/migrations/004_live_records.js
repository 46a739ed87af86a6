// With `is_live` in the index, finding a routine's live steps reads none of its deleted ones.

export const up = (db) =>
  db.schema.alterTable('records', (table) => {
    table.dropIndex(['user_id', 'parent_id', 'type']);
    table.index(['user_id', 'parent_id', 'type', 'is_live']);
  });

export const down = (db) =>
  db.schema.alterTable('records', (table) => {
    table.dropIndex(['user_id', 'parent_id', 'type', 'is_live']);
    table.index(['user_id', 'parent_id', 'type']);
  });
