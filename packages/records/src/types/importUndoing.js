import { instant, uuid } from '../fields.js';

/**
 * It says that the import of an export was undone. It has the same stamp as the undoing's other
 * writes, which tells them from the person's own edits when that export is brought in again.
 */
export const importUndoing = {
  title: 'Undone import',
  fields: { id: uuid('id'), exportedAt: instant('exportedAt') },
  limit: { most: 1000, things: 'undone imports' },
  key: ['id'],
  required: ['exportedAt'],
  isNotImported: true,
};
