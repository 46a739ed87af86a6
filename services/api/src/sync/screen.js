import { MAX_STAMP_LEAD_MS, purgedTombstone, RECORD_TYPES, stampOf } from '@selfcare/records';
import { findProblems } from '@selfcare/validation/server';
import { nameOf } from '../db/recordRows.js';
import { describeProblems } from '../errors.js';

const invalid = (message) => ({ code: 'invalid_record', message });

function screenChange(change, now) {
  const { type, record: sent } = change ?? {};
  if (!RECORD_TYPES.includes(type))
    return invalid(`type must be one of ${RECORD_TYPES.join(', ')}.`);
  if (typeof sent !== 'object' || !sent || Array.isArray(sent))
    return invalid('record must be an object.');
  const { userId, ...record } = sent;
  const problems = findProblems(type, record);
  if (problems.length > 0) return invalid(describeProblems(problems));
  if (stampOf(record) > now + MAX_STAMP_LEAD_MS) {
    return {
      code: 'clock_ahead',
      message: `updatedAt is over ${MAX_STAMP_LEAD_MS / 60_000} minutes ahead of the server's clock.`,
    };
  }
  return {
    type,
    name: nameOf(type, record),
    record: record.purged ? purgedTombstone(record) : record,
  };
}

/**
 * Parts a request's changes into `valid`, as `{ index, type, name, record }`, and `rejected`, as
 * `{ index, code, message }`.
 */
export function screenChanges(changes, now) {
  const screened = changes.map((change, index) => ({ index, ...screenChange(change, now) }));
  return {
    valid: screened.filter(({ code }) => !code),
    rejected: screened.filter(({ code }) => code),
  };
}
