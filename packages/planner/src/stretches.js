import { byPosition, isLive } from '@selfcare/records';
import { toDayNumber } from './dates.js';
import { differedSince } from './history.js';
import { effectiveSlot, stepPattern } from './schedule.js';

const NONE = [];

/** A step that is off, removed or not there yet has no pattern. */
function rowOf(routine, state, step, tags) {
  const productIds = tags.length > 0 ? tags.map((tag) => tag.productId) : NONE;
  const isOn = routine.isActive && isLive(routine) && isLive(state);
  return {
    slot: effectiveSlot(routine, step),
    pattern: isOn ? stepPattern(routine, step) : null,
    entry: { stepId: step.id, routineId: routine.id, routine, step, productIds },
  };
}

/** The history of each of a routine's records that has any in the range, by record. */
function historiesOf({ routine, steps, tagsOf }, historyOf, { from, today }) {
  const histories = new Map();
  if (from >= today) return histories;
  const differed = differedSince(from);
  const add = (type, record) => differed(record) && histories.set(record, historyOf(type, record));
  add('routine', routine);
  steps.forEach((step) => {
    add('step', step);
    tagsOf(step).forEach((tag) => add('stepProduct', tag));
  });
  return histories;
}

/** The first day of the range, and those on which a routine may differ from the day before. */
function startsOf(histories, { from, to, today }) {
  const starts = new Set([from]);
  histories.forEach(({ dates }) => {
    dates.forEach((date) => date > from && date <= to && date < today && starts.add(date));
    if (today <= to) starts.add(today);
  });
  return [...starts].sort();
}

/**
 * Cuts a range of dates into the stretches in which one routine stays the same, each as
 * `{ routine, rows, first, last }` with day numbers and one row a step, in order. `current` is
 * `{ routine, steps, tagsOf(step) }`.
 */
export function stretchesOf(current, historyOf, range) {
  const histories = historiesOf(current, historyOf, range);
  const starts = startsOf(histories, range);
  const { createdAt } = current.routine;
  return starts.map((date, i) => {
    const stateOf = (record) => (histories.has(record) ? histories.get(record).on(date) : record);
    const stood = stateOf(current.routine) ?? { ...current.routine, isActive: false };
    const routine = stood.createdAt === createdAt ? stood : { ...stood, createdAt };
    const isTagged = (tag) => isLive(stateOf(tag));
    const rows = current.steps.map((step) => {
      const state = stateOf(step);
      return rowOf(routine, state, state ?? step, current.tagsOf(step).filter(isTagged));
    });
    return {
      routine,
      rows: rows.sort((a, b) => byPosition(a.entry.step, b.entry.step)),
      first: toDayNumber(date),
      last: starts[i + 1] ? toDayNumber(starts[i + 1]) - 1 : toDayNumber(range.to),
    };
  });
}
