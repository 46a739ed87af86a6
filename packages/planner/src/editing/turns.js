import { byPosition, isLive, RANGES } from '@selfcare/records';
import maxBy from 'lodash/maxBy.js';
import { addDays, daysBetween, mod } from '../dates.js';

// Steps that take turns, such as exfoliate, retinoid and two nights of recovery, make a turn.
// It is `{ startDate, parts: [{ stepId, days }] }`; a part without a step is a rest.

export const turnLength = ({ parts }) => parts.reduce((sum, { days }) => sum + days, 0);

/** The schedule on which each round of a turn begins. */
export const roundOf = (turn) => ({
  kind: 'everyNDays',
  intervalDays: turnLength(turn),
  anchorDate: turn.startDate,
});

export const isInTurn = (step) =>
  Boolean(step.takesTurns) && step.scheduleOverride?.kind === 'everyNDays';

/** The turn that these steps' overrides spell out, or null. Days that no step has are rests. */
export function readTurn(steps) {
  const members = steps
    .filter(isInTurn)
    .map(({ id, scheduleOverride }) => ({ id, ...scheduleOverride }))
    .sort((a, b) => a.anchorDate.localeCompare(b.anchorDate));
  if (members.length === 0) return null;
  const { anchorDate: startDate, intervalDays } = members[0];
  const turn = { startDate, parts: [] };
  const restUntil = (offset) => {
    const days = offset - turnLength(turn);
    if (days > 0) turn.parts.push({ stepId: null, days });
  };
  for (const { id, anchorDate, daysOn } of members) {
    restUntil(daysBetween(startDate, anchorDate));
    turn.parts.push({ stepId: id, days: daysOn ?? 1 });
  }
  restUntil(intervalDays);
  return turn;
}

/** What keeps a turn from being written, as a message, or null. */
export function turnProblem(turn) {
  const { maximum } = RANGES.intervalDays;
  if (turn.parts.length < 2 || !turn.parts.some(({ stepId }) => stepId)) {
    return 'Choose two steps, or one step and rest days.';
  }
  return turnLength(turn) > maximum ? `One round can last ${maximum} days at most.` : null;
}

/**
 * The steps with the turn written into their overrides. A step that leaves it gets back the schedule
 * that it had before or, with `keepsDays`, keeps the days that the turn gave it.
 */
export function applyTurn(steps, turn, { keepsDays } = {}) {
  const overrides = new Map();
  let offset = 0;
  for (const { stepId, days } of turn?.parts ?? []) {
    overrides.set(stepId, {
      ...roundOf(turn),
      ...(days > 1 && { daysOn: days }),
      anchorDate: addDays(turn.startDate, offset),
    });
    offset += days;
  }
  return steps.map((step) => {
    const { scheduleOverride: own, scheduleBeforeTurn: before } = step;
    if (overrides.has(step.id)) {
      const remembered = own && !isInTurn(step) && { scheduleBeforeTurn: own };
      return { ...step, ...remembered, takesTurns: true, scheduleOverride: overrides.get(step.id) };
    }
    if (!isInTurn(step)) return step;
    const scheduleOverride = keepsDays ? own : (before ?? null);
    return {
      ...step,
      ...(before && { scheduleBeforeTurn: null }),
      takesTurns: false,
      scheduleOverride,
    };
  });
}

/** Whether two steps of a turn have rounds of the same length, and never share a day. */
function fitTogether({ scheduleOverride: a }, { scheduleOverride: b }) {
  const offset = mod(daysBetween(a.anchorDate, b.anchorDate), a.intervalDays);
  return (
    a.intervalDays === b.intervalDays &&
    offset >= (a.daysOn ?? 1) &&
    offset + (b.daysOn ?? 1) <= a.intervalDays
  );
}

const fittingWith = (first, members) =>
  members.reduce(
    (kept, step) => (kept.every((each) => fitTogether(each, step)) ? [...kept, step] : kept),
    [first],
  );

/**
 * A routine's steps, with one step of its turn on a day. Stored days can clash if one device added a
 * step to the turn while another changed it. The added step then comes at the end of the round.
 */
export function withTurnLinedUp(steps) {
  const members = steps.filter((step) => isInTurn(step) && isLive(step)).sort(byPosition);
  if (members.length < 2 || fittingWith(members[0], members).length === members.length)
    return steps;
  const kept = maxBy(
    members.map((first) => fittingWith(first, members)),
    'length',
  );
  const { startDate, parts } = readTurn(kept);
  const added = members
    .filter((step) => !kept.includes(step))
    .map(({ id, scheduleOverride }) => ({ stepId: id, days: scheduleOverride.daysOn ?? 1 }));
  const written = applyTurn(members, { startDate, parts: [...parts, ...added] });
  return steps.map((step) => written[members.indexOf(step)] ?? step);
}
