import { toDayNumber } from '../dates.js';

export const NOTHING_HAPPENED = { checks: [], moves: [] };

/**
 * By step id, what the person did with it: its `checks`, as day numbers, and its `moves`, as
 * `{ from, to, record }`. A skip has a `to` of null.
 */
export function happeningsByStep({ completions = [], moves = [] }) {
  const byStep = new Map();
  const of = ({ stepId }) =>
    byStep.get(stepId) ?? byStep.set(stepId, { checks: [], moves: [] }).get(stepId);
  // Index loops: callbacks are slow on Hermes.
  for (let i = 0; i < completions.length; i += 1) {
    const check = completions[i];
    if (!check.deletedAt) of(check).checks.push(toDayNumber(check.date));
  }
  for (const record of moves.filter(({ deletedAt }) => !deletedAt)) {
    const to = record.to ? toDayNumber(record.to) : null;
    of(record).moves.push({ from: toDayNumber(record.date), to, record });
  }
  return byStep;
}
