import { findProblems } from '@selfcare/validation/app';
import { byField } from './errors.js';

const ANY_STAMP = '2000-01-01T00:00:00.000Z';

/** What the server would say of a record that is not stamped yet, by field. */
export const recordErrors = (type, record) =>
  byField(findProblems(type, { ...record, updatedAt: ANY_STAMP }));
