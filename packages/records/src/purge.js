import pick from 'lodash/pick.js';
import { RECORD_TYPES, TYPES } from './types/index.js';

/** All that stays of a deleted record after its purge. It beats any later change. */
export const tombstoneOf = ({ type, record }) => ({
  type,
  record: { ...pick(record, [...TYPES[type].tombstone, 'updatedAt', 'deletedAt']), purged: true },
});

const OWNED_TYPES = RECORD_TYPES.filter((type) => type !== 'step' && TYPES[type].owners);

/** The prefixes of the names of a routine's or a step's own records, such as its edits and checks. */
export const prefixesOwnedBy = (id) => OWNED_TYPES.map((type) => `${type}/${id}/`);

/** The prefixes of the names of all that is purged with a record. `stepIds` are a routine's steps. */
export const prefixesPurgedWith = ({ id }, stepIds) => [
  ...prefixesOwnedBy(id),
  ...stepIds.flatMap((stepId) => [...prefixesOwnedBy(stepId), `step/${stepId}`]),
];

/** Whether a deleted record still has all that it needs to be live again. */
export const isRestorable = (type, record) =>
  Boolean(record?.deletedAt) &&
  !record.purged &&
  TYPES[type].required.every((field) => record[field] != null);
