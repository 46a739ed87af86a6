import { wallClockAt } from '@selfcare/planner';
import { DAY_MS, LOCAL_PLANS } from '@selfcare/records';
import { dateWithYear, relativeDate, timeOfDay } from './dates.js';
import { plural } from './words.js';

function describeTrial({ endsAt, now }, timeZone) {
  const days = Math.max(1, Math.round((endsAt - now) / DAY_MS));
  const left = `${plural(days, 'day')} left in your free trial`;
  if (days > 1) return left;
  const { date, time } = wallClockAt(endsAt, timeZone);
  return `${left}, until ${relativeDate(date, wallClockAt(now, timeZone).date)} at ${timeOfDay(time)}`;
}

export function describeAccess(access, timeZone) {
  if (access.status === 'trial') return describeTrial(access, timeZone);
  const date = dateWithYear(wallClockAt(access.endsAt, timeZone).date);
  if (access.status === 'expired') return `Your access ended on ${date}`;
  const plan = LOCAL_PLANS.find(({ id }) => id === access.planId);
  return `Premium until ${date}${plan ? `, on the ${plan.title.toLowerCase()} plan` : ''}`;
}
