import groupBy from 'lodash/groupBy.js';

export const reminderTimeOf = ({ reminderEnabled, reminderTime }) =>
  (reminderEnabled && reminderTime) || null;

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

export const oldestFirst = (a, b) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || compare(a.id, b.id);

/** Stretches in the order in which a day lists their routines. */
export function inDayOrder(stretches) {
  const oldest = [...stretches].sort((a, b) => oldestFirst(a.routine, b.routine));
  const byTime = groupBy(oldest, ({ routine }) => reminderTimeOf(routine) ?? '24:00');
  return Object.keys(byTime)
    .sort()
    .flatMap((time) => byTime[time]);
}
