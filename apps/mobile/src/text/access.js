import { wallClockAt } from '@selfcare/planner';
import { DAY_MS } from '@selfcare/records';
import { dateWithYear } from './dates.js';
import { plural } from './words.js';

const daysLeft = ({ endsAt, now }) => Math.max(1, Math.round((endsAt - now) / DAY_MS));

export function describeAccess(access, timeZone) {
  if (access.status === 'trial')
    return `${plural(daysLeft(access), 'day')} left in your free trial`;
  const date = dateWithYear(wallClockAt(access.endsAt, timeZone).date);
  return access.status === 'active' ? `Premium until ${date}` : `Your access ended on ${date}`;
}
