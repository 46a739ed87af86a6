export const reminderTimeOf = ({ reminderEnabled, reminderTime }) =>
  (reminderEnabled && reminderTime) || null;

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

const oldestFirst = (a, b) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || compare(a.id, b.id);

/** The routines that the person has put in order come before the others. */
const asChosen = (a, b) => compare(a.position ?? Infinity, b.position ?? Infinity);

const byReminder = (a, b) => compare(reminderTimeOf(a) ?? '24:00', reminderTimeOf(b) ?? '24:00');

/** Compares routines for a list of them. */
export const byListOrder = (a, b) => asChosen(a, b) || oldestFirst(a, b);

/** Compares routines for a day. */
export const byDayOrder = (a, b) => asChosen(a, b) || byReminder(a, b) || oldestFirst(a, b);

export const inDayOrder = (stretches) =>
  [...stretches].sort((a, b) => byDayOrder(a.routine, b.routine));
