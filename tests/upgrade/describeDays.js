import { reminderTimeOf } from '@selfcare/planner';
import { TIME_SLOTS } from '@selfcare/records';
import { selectByKey, selectLive } from '../../apps/mobile/src/store/selectors/records.js';
import { daysShown } from '../../apps/mobile/tests/store/support/person.js';

// 1.0.0 listed a step's products in the order in which they happened to reach the device.
export const withSortedProducts = (line) =>
  line
    .split(' | ')
    .map((part, i) => (i === 6 ? part.split(', ').sort().join(', ') : part))
    .join(' | ');

/** Each day that a device shows, with its place in the cycle and a line of text for each step. */
export async function describeDays(device, from, to) {
  const days = await daysShown(device, from, to);
  const shelf = device.select(selectByKey, 'product');
  const lineOf = (date, slot, { routine, step, stepId, productIds }) =>
    [
      slot,
      routine.name,
      routine.category,
      reminderTimeOf(routine) ?? '-',
      step.title,
      step.note || '-',
      productIds.map((id) => shelf[id].name).join(', ') || '-',
      device.select(selectLive, 'completion', { stepId, date }) ? 'done' : 'open',
    ].join(' | ');
  return days.map((day) => ({
    date: day.date,
    position: day.position,
    lines: TIME_SLOTS.flatMap((slot) =>
      day[slot].map((entry) => withSortedProducts(lineOf(day.date, slot, entry))),
    ),
  }));
}
