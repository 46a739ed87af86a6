import {
  DAY_MS,
  dayOf,
  LIMITS,
  MAX_STAMP_LEAD_MS,
  merge,
  nameOf,
  tombstoneOf,
  updatedMs,
} from '@selfcare/records';
import { changeProblems } from '@selfcare/validation/server';
import { describeProblems } from '../errors.js';
import { letOthersIn } from '../letOthersIn.js';

const MS_BETWEEN_PAUSES = 10;

const invalid = (message) => ({ code: 'invalid_record', message });

function validateChange(sent, now) {
  // A pulled record has `userId`, and may be sent back as it is.
  delete sent?.record?.userId;
  const problems = changeProblems(sent);
  if (problems.length > 0) return invalid(describeProblems(problems));
  const { type, record, stamps, onlyIfKnown } = sent;
  // Merging a change with itself makes its `updatedAt` and its `stamps` agree.
  const change = stamps ? merge({ type, record, stamps }, sent) : { type, record };
  if (updatedMs(change.record) > now + MAX_STAMP_LEAD_MS) {
    return {
      code: 'clock_ahead',
      message: `updatedAt is over ${MAX_STAMP_LEAD_MS / 60_000} minutes ahead of the server's clock.`,
    };
  }
  if (Date.parse(dayOf(type, record)) > now + LIMITS.yearsAhead * 366 * DAY_MS) {
    return invalid(`Its day must be at most ${LIMITS.yearsAhead} years ahead.`);
  }
  return {
    name: nameOf(type, record),
    change: record.purged ? tombstoneOf(change) : change,
    onlyIfKnown: onlyIfKnown === true,
  };
}

/**
 * Sorts a request's changes into `valid`, as `{ index, name, change, onlyIfKnown }`, and `rejected`,
 * as `{ index, code, message }`.
 */
export async function validateChanges(changes, now) {
  const results = [];
  let pausedAt = performance.now();
  for (const [index, sent] of changes.entries()) {
    results.push({ index, ...validateChange(sent, now) });
    if (performance.now() - pausedAt < MS_BETWEEN_PAUSES) continue;
    await letOthersIn();
    pausedAt = performance.now();
  }
  return {
    valid: results.filter(({ code }) => !code),
    rejected: results.filter(({ code }) => code),
  };
}
