import { instant, uuid } from '../fields.js';

/**
 * It says that the import of an export was undone. All that Undo wrote has this record's stamp. So
 * a second import can bring back what Undo deleted, and leave what the person deleted.
 */
export const importUndoing = {
  title: 'Undone import',
  fields: { id: uuid('id'), exportedAt: instant('exportedAt') },
  limit: { most: 1000, things: 'undone imports' },
  key: ['id'],
  required: ['exportedAt'],
  isNotImported: true,
};
