import { roundOf, startKeepingPlace, turnProblem } from '@selfcare/planner';
import { findProblems } from '@selfcare/validation/app';
import { byField, hasErrors } from '../errors.js';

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

/**
 * A turn with other parts, in which today keeps its place. `placed` is the turn as it was when its
 * first day was last chosen.
 */
export function withParts(placed, parts, today) {
  const { startDate } = placed;
  if ([placed, { startDate, parts }].some((turn) => hasErrors(turnErrors(turn)))) {
    return { startDate, parts };
  }
  const [before, after] = [placed, { startDate, parts }].map(roundOf);
  return { startDate: startKeepingPlace(before, after, today), parts };
}
