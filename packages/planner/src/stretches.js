import { byPosition, isLive } from '@selfcare/records';
import { toDayNumber } from './dates.js';
import { groupBy } from './groups.js';
import { historyReader } from './history.js';
import { effectiveSlot, stepPattern } from './schedule.js';

const NO_PRODUCTS = [];

const asItIs = (_, record) => record;

/** The routine and one row a step, in order. A step that is off or removed has no pattern. */
function compile(current, stateOf) {
  const stood = stateOf('routine', current.routine) ?? { ...current.routine, isActive: false };
  const routine = { ...stood, createdAt: current.routine.createdAt };
  const isOn = isLive(routine) && routine.isActive;
  const tags = current.tags.filter((tag) => isLive(stateOf('stepProduct', tag)));
  const tagsByStep = groupBy(tags, (tag) => tag.stepId);
  const rows = current.steps.map((currentStep) => {
    const state = stateOf('step', currentStep);
    const step = state ?? currentStep;
    const productIds = tagsByStep.get(step.id)?.map((tag) => tag.productId) ?? NO_PRODUCTS;
    return {
      slot: effectiveSlot(routine, step),
      pattern: isOn && isLive(state) ? stepPattern(routine, step) : null,
      entry: { stepId: step.id, routineId: routine.id, routine, step, productIds },
    };
  });
  return { routine, rows: rows.sort((a, b) => byPosition(a.entry.step, b.entry.step)) };
}

/** The days after `from`, up to `to`, on which a routine may differ from the day before. */
function changeDates({ routine, steps, tags }, versions, { from, to, today }) {
  if (from >= today) return [];
  const dates = [
    ...versions.map(({ date }) => date),
    ...[routine, ...steps, ...tags].flatMap(({ addedOn, changedOn }) => [addedOn, changedOn]),
  ].filter((date) => date > from && date < today);
  return [...new Set([...dates, today])].filter((date) => date <= to).sort();
}

/**
 * Cuts a range of dates into the stretches in which one routine stays the same, each as
 * `{ routine, rows, first, last }` with day numbers. `current` is `{ routine, steps, tags }`.
 */
export function stretchesOf(current, versions, range) {
  const stateAt = historyReader(versions);
  const starts = [range.from, ...changeDates(current, versions, range)];
  return starts.map((date, i) => {
    const stateOf = date < range.today ? (type, record) => stateAt(type, record, date) : asItIs;
    const last = starts[i + 1] ? toDayNumber(starts[i + 1]) - 1 : toDayNumber(range.to);
    const { routine, rows } = compile(current, stateOf);
    return { routine, rows, first: toDayNumber(date), last };
  });
}
