// What the schedule picker does to a schedule. A change returns the whole new schedule.
import {
  intervalOf,
  isCalendarDate,
  isPattern,
  KINDS,
  startKeepingPlace,
  weeksOfMonth,
  withInterval,
} from '@selfcare/planner';
import pick from 'lodash/pick.js';
import { NIL } from 'uuid';
import { errorsWithin, hasErrors } from '../errors.js';
import { recordErrors } from '../recordErrors.js';

export const newSchedule = (kind, anchorDate) => ({ kind, ...KINDS[kind].defaults, anchorDate });

export const scheduleErrors = (scheduleOverride) =>
  errorsWithin(
    recordErrors('step', { id: NIL, routineId: NIL, position: 0, title: 'Any', scheduleOverride }),
    'scheduleOverride',
  );

export const isValidSchedule = (schedule) => !hasErrors(scheduleErrors(schedule));

/** A pattern in days, weeks or months instead, with the same number. */
export const inUnit = (pattern, kind) =>
  withInterval(
    { ...pick(pattern, 'anchorDate', 'fromLastDone', 'staysUntilDone'), kind },
    intervalOf(pattern),
  );

/**
 * A `changed` pattern with the first day that keeps today's place in it. `placed` is the pattern as
 * it was when its first day was last chosen.
 */
export function keepingPlace(placed, changed, today) {
  const pattern = { ...changed, anchorDate: placed.anchorDate };
  // Counted from the last time, it has no place to keep.
  const hasPlace = (each) => isPattern(each) && !each.fromLastDone && isValidSchedule(each);
  if (![placed, pattern].every(hasPlace)) return pattern;
  return { ...pattern, anchorDate: startKeepingPlace(placed, pattern, today) };
}

/** A pattern with another first day. One that goes by a week of the month takes that day's week. */
export function withFirstDay(pattern, anchorDate) {
  const weeks = pattern.week && isCalendarDate(anchorDate ?? '') && weeksOfMonth(anchorDate);
  const isOutOfWeek = weeks && !weeks.includes(pattern.week);
  return { ...pattern, anchorDate, ...(isOutOfWeek && { week: weeks[0] }) };
}
