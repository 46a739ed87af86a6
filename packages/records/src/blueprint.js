const ROUTINE_FIELDS = [
  'name',
  'category',
  'timeSlot',
  'defaultSchedule',
  'cyclePhases',
  'startDate',
  'endDate',
];
const STEP_FIELDS = [
  'position',
  'title',
  'note',
  'scheduleOverride',
  'timeSlotOverride',
  'takesTurns',
  'startDate',
  'endDate',
];

const pick = (record, names) =>
  Object.fromEntries(
    names.filter((name) => record[name] != null).map((name) => [name, record[name]]),
  );

export const byPosition = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

/** What a share or a copy takes of a routine: no ids, products, reminders or history. */
export const blueprintOf = (routine, steps) => ({
  routine: pick(routine, ROUTINE_FIELDS),
  steps: [...steps].sort(byPosition).map((step) => pick(step, STEP_FIELDS)),
});
