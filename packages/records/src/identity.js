import { TYPES } from './types/index.js';

// A type from a later release must be identified by these, so that this one can keep its records.
const KEY_OF_ANY_TYPE = ['id', 'stepId', 'date'];

/** What identifies a record among one person's records of its type. */
export const recordKey = (type, record) =>
  (TYPES[type]?.key ?? KEY_OF_ANY_TYPE).map((field) => record[field]).join('/') || 'only';

/** What identifies a record among all of one person's records, such as `period/2027-03-01`. */
export const nameOf = (type, record) => `${type}/${recordKey(type, record)}`;

export const isLive = (record) => Boolean(record) && !record.deletedAt;

/** The ids of the `routine` and the `step` that a record is purged with, where it names them. */
export const ownersOf = (type, record) => TYPES[type]?.owners?.(record) ?? {};

export const routineIdOf = (type, record) =>
  type === 'routine' ? record.id : ownersOf(type, record).routine;
