import { PHASE } from './labels.js';

export const describePosition = ({ phase, day }) => `${PHASE[phase].label} · day ${day}`;

/** For one phase of the planner's `phaseDays`. */
export function describePhaseDays(days) {
  if (!days) return 'No such day';
  return days.first === days.last ? `Day ${days.first}` : `Days ${days.first}–${days.last}`;
}
