import { daysBetween } from '@selfcare/planner';
import { THE_START } from '@selfcare/records';
import { dayAndMonth } from './dates.js';

const NAMES = { today: 'today', tomorrow: 'tomorrow', start: 'the start' };

export const describeAppliesFrom = (appliesFrom, today) =>
  NAMES[appliesFrom] ?? dayAndMonth(appliesFrom, today);

/** The routine's past days from `firstDay` on, such as "21 past days"; null if there are none. */
export function describeReach(firstDay, { startDate }, today) {
  const from = startDate > firstDay ? startDate : firstDay;
  if (from === THE_START) return 'every past day';
  const days = daysBetween(from, today);
  return days > 1 ? `${days} past days` : days === 1 ? 'yesterday' : null;
}
