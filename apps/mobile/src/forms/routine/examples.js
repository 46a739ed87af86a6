import { applyTurn } from '@selfcare/planner';

const on = (...weekdays) => ({ kind: 'weekdays', weekdays });
const [SUNDAY, MONDAY, WEDNESDAY, THURSDAY, FRIDAY] = [0, 1, 3, 4, 5];

/** `turnDays` puts a step in the routine's turn, for that many days. */
export const EXAMPLES = [
  {
    routine: { name: 'Simple morning', category: 'skincare', timeSlot: 'morning' },
    steps: [{ title: 'Cleanse' }, { title: 'Moisturise' }, { title: 'Sunscreen' }],
  },
  {
    routine: { name: 'Skin cycling', category: 'skincare', timeSlot: 'evening' },
    steps: [
      { title: 'Cleanse' },
      { title: 'Exfoliate', turnDays: 1 },
      { title: 'Night serum', turnDays: 1 },
      { title: 'Recovery cream', turnDays: 2 },
    ],
  },
  {
    routine: {
      name: 'Hair-wash days',
      category: 'hair_care',
      timeSlot: 'evening',
      defaultSchedule: on(SUNDAY, WEDNESDAY),
    },
    steps: [
      { title: 'Shampoo' },
      { title: 'Hair mask', scheduleOverride: on(SUNDAY) },
      { title: 'Condition' },
    ],
  },
  {
    routine: {
      name: 'Move a little',
      category: 'exercise',
      timeSlot: 'afternoon',
      defaultSchedule: on(MONDAY, WEDNESDAY, FRIDAY),
    },
    steps: [{ title: 'Twenty-minute walk' }, { title: 'Stretch' }],
  },
  {
    routine: { name: 'Wind down', category: 'wellness', timeSlot: 'evening' },
    steps: [
      { title: 'Warm bath', scheduleOverride: on(THURSDAY, SUNDAY) },
      { title: 'Put the phone away' },
      { title: 'Read a few pages' },
    ],
  },
];

/** A new draft's `routine` and `steps`, filled in from an example. */
export function fromExample(example, blank, { firstDay, newId }) {
  const anchored = (schedule) => schedule && { ...schedule, anchorDate: firstDay };
  const steps = example.steps.map(({ title, scheduleOverride }) => ({
    id: newId(),
    title,
    scheduleOverride: anchored(scheduleOverride) ?? null,
    productIds: [],
  }));
  const parts = example.steps
    .map(({ turnDays }, i) => ({ stepId: steps[i].id, days: turnDays }))
    .filter(({ days }) => days);
  const defaultSchedule = anchored(example.routine.defaultSchedule) ?? blank.defaultSchedule;
  return {
    routine: {
      ...blank,
      ...example.routine,
      name: blank.name || example.routine.name,
      defaultSchedule,
    },
    steps: applyTurn(steps, { startDate: firstDay, parts }),
  };
}
