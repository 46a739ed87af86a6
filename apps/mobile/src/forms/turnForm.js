import { roundStart, turnProblem } from '@selfcare/planner';
import { findProblems } from '@selfcare/validation/app';
import { byField } from './errors.js';

/** By field: `startDate`, `parts.<index>.days`, or `parts` for the turn as a whole. */
export function turnErrors(turn) {
  const problems = findProblems('turn', turn);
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
