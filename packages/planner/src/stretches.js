import { byPosition, isLive } from '@selfcare/records';
import { toDayNumber } from './dates.js';
import { differedSince } from './history.js';
import { effectiveSlot, stepPattern } from './schedule.js';

const followsRoutine = (step) => !(step.scheduleOverride || step.startDate || step.endDate);

function productIdsOf(tags, stateOf) {
  const ids = [];
  for (let t = 0; t < tags.length; t += 1) {
    if (isLive(stateOf(tags[t]))) ids.push(tags[t].productId);
  }
  return ids;
}

/** A step that is off, removed or not there yet has a row with no pattern. */
function rowsOf(routine, { steps, tagsOf }, stateOf) {
  const inherited = routine.isActive && isLive(routine) && stepPattern(routine, {});
  const rows = steps.map((current) => {
    const state = stateOf(current);
    const step = state ?? current;
    const isOn = inherited && isLive(state);
    const productIds = productIdsOf(tagsOf(current), stateOf);
    return {
      slot: effectiveSlot(routine, step),
      pattern: isOn && (followsRoutine(step) ? inherited : stepPattern(routine, step)),
      entry: { stepId: step.id, routineId: routine.id, routine, step, productIds },
    };
  });
  return rows.sort((a, b) => byPosition(a.entry.step, b.entry.step));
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
    return {
      routine,
      rows: rowsOf(routine, current, stateOf),
      first: toDayNumber(date),
      last: starts[i + 1] ? toDayNumber(starts[i + 1]) - 1 : toDayNumber(range.to),
    };
  });
}
