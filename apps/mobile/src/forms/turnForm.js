import { roundStart, turnProblem } from '@selfcare/planner';
import { RANGES } from '@selfcare/records';
import { fields, schemaProblems } from '@selfcare/records/validate';
import { byField } from './errors.js';

export const PART_DAYS = { minimum: 1, maximum: RANGES.intervalDays.maximum - 1 };

const TURN = fields.object('Turn', {
  startDate: fields.date('First day'),
  parts: {
    type: 'array',
    items: { type: 'object', properties: { days: fields.wholeNumber('Days', PART_DAYS) } },
  },
});

/** By field: `startDate`, `parts.<index>.days`, or `parts` for the turn as a whole. */
export function turnErrors(turn) {
  const problems = schemaProblems(TURN, turn);
  const whole = problems.length === 0 && turnProblem(turn);
  return whole ? { parts: whole } : byField(problems);
}

/** The turn with exactly these steps: new ones join at the end, and rests stay where they are. */
export function withMembers(turn, stepIds) {
  const kept = turn.parts.filter(({ stepId }) => !stepId || stepIds.includes(stepId));
  const joining = stepIds.filter((id) => !kept.some(({ stepId }) => stepId === id));
  return { ...turn, parts: [...kept, ...joining.map((stepId) => ({ stepId, days: 1 }))] };
}

/** A running turn with other parts counts from its current round, so today keeps its place. */
export function withParts(opened, turn, parts, today) {
  const isUnmoved = opened.parts.length > 0 && turn.startDate === opened.startDate;
  return { parts, startDate: isUnmoved ? roundStart(opened, today) : turn.startDate };
}
