import { byPosition, isLive } from '@selfcare/records';
import { groupBy } from './groups.js';
import { historyReader } from './history.js';
import { effectiveSlot, stepTest } from './schedule.js';

const never = () => false;
const NO_PRODUCTS = [];

/** A routine ready to be planned: one row a step, removed steps included, in order. */
function compile(current, stateOf) {
  const stood = stateOf('routine', current.routine) ?? { ...current.routine, isActive: false };
  const routine = { ...stood, createdAt: current.routine.createdAt };
  const tags = current.tags.filter((tag) => isLive(stateOf('stepProduct', tag)));
  const tagsByStep = groupBy(tags, (tag) => tag.stepId);
  const rows = current.steps.map((currentStep) => {
    const state = stateOf('step', currentStep);
    const step = state ?? currentStep;
    const productIds = tagsByStep.get(step.id)?.map((tag) => tag.productId) ?? NO_PRODUCTS;
    return {
      slot: effectiveSlot(routine, step),
      isDueOn:
        isLive(state) && isLive(routine) && routine.isActive ? stepTest(routine, step) : never,
      entry: { stepId: step.id, routineId: routine.id, routine, step, productIds },
    };
  });
  return { routine, rows: rows.sort((a, b) => byPosition(a.entry.step, b.entry.step)) };
}

/** The days from which a routine's past may differ from the day before, in order. */
function changeDates({ routine, steps, tags }, versions) {
  const dates = new Set(versions.map(({ date }) => date));
  for (const { changedOn, addedOn } of [routine, ...steps, ...tags])
    dates.add(changedOn).add(addedOn);
  return [...dates].filter(Boolean).sort();
}

/**
 * `now()` gives the compiled routine as it is, and `at(date)` as it stood on a past day. Ask for
 * dates in rising order: it is compiled again only after a day on which something changed.
 */
export function routineTimeline(current, versions) {
  let present, past, changes, stateAt;
  const now = () => (present ??= compile(current, (_, record) => record));
  function at(date) {
    if (past && !(past.until <= date)) return past.compiled;
    changes ??= changeDates(current, versions);
    stateAt ??= historyReader(versions);
    const until = changes.find((change) => change > date);
    const compiled = until
      ? compile(current, (type, record) => stateAt(type, record, date))
      : now();
    past = { until, compiled };
    return compiled;
  }
  return { now, at };
}
