import { byPosition, historyOf, isLive, recordKey, TIME_SLOTS } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import { toDayNumber } from '../dates.js';
import { linedUp } from '../editing/linedUp.js';
import { effectiveSlot } from '../schedule.js';

const NONE = [];

function productIdsOf(tags, stateOf) {
  const ids = [];
  for (let t = 0; t < tags.length; t += 1) {
    if (isLive(stateOf(tags[t]))) ids.push(tags[t].productId);
  }
  return ids;
}

/** A step that is off, removed or not there yet has a row too, for its checks. */
function rowsOf(routine, { steps, tagsOf }, stateOf) {
  const rows = linedUp(steps.map(stateOf)).map((step) => {
    const productIds = productIdsOf(tagsOf(step), stateOf);
    const slot = effectiveSlot(routine, step);
    return {
      // A time of day from a later release must not hide the step.
      slot: TIME_SLOTS.includes(slot) ? slot : TIME_SLOTS.at(-1),
      isOn: routine.isActive && isLive(step),
      entry: { stepId: step.id, routineId: routine.id, routine, step, productIds },
    };
  });
  return rows.sort((a, b) => byPosition(a.entry.step, b.entry.step));
}

/** The `histories` of a routine's edited records, and the days in a range on which one changes. */
function changesIn({ routine, steps, tagsOf }, editsByKey, { from, to }) {
  const histories = new Map();
  const starts = new Set([from]);
  function add(type, record) {
    const edits = editsByKey.get(recordKey(type, record));
    if (!edits) return;
    histories.set(record, historyOf(record, edits));
    edits.forEach(({ firstDay }) => firstDay > from && firstDay <= to && starts.add(firstDay));
  }
  if (editsByKey.size > 0) {
    add('routine', routine);
    steps.forEach((step) => {
      add('step', step);
      tagsOf(step).forEach((tag) => add('stepProduct', tag));
    });
  }
  return { histories, starts: [...starts].sort() };
}

function stretchesOf(current, editsByKey, range) {
  const { histories, starts } = changesIn(current, editsByKey, range);
  return starts.map((date, i) => {
    const stateOf = (record) => histories.get(record)?.(date) ?? record;
    const routine = stateOf(current.routine);
    return {
      routine,
      rows: rowsOf(routine, current, stateOf),
      first: toDayNumber(date),
      last: starts[i + 1] ? toDayNumber(starts[i + 1]) - 1 : toDayNumber(range.to),
    };
  });
}

/** By record key, all edits of each record that was different on `from`. */
function editsThatMatter(edits, from) {
  const keys = new Set(edits.filter(({ firstDay }) => firstDay > from).map(({ key }) => key));
  const mattering = edits.filter(({ key }) => keys.has(key));
  return new Map(Object.entries(groupBy(mattering, 'key')));
}

/**
 * Cuts a range of dates, for each routine, into the stretches in which it stays the same. Each is
 * `{ routine, rows, first, last }`, with day numbers and one row a step, in order.
 */
export function stretchesIn({ routines, steps, stepProducts = NONE, edits = NONE }, range) {
  const stepsByRoutine = groupBy(steps, 'routineId');
  const tagsByStep = groupBy(stepProducts, 'stepId');
  const tagsOf = (step) => tagsByStep[step.id] ?? NONE;
  const editsByKey = editsThatMatter(edits, range.from);
  return routines.filter(isLive).flatMap((routine) => {
    const own = stepsByRoutine[routine.id] ?? NONE;
    return stretchesOf({ routine, steps: own, tagsOf }, editsByKey, range);
  });
}
