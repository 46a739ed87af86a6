// What a day's list, a step's menu and the Add sheet say.
import { timeOf } from '../forms/timesDone.js';
import { dayAndMonth, nearDay, timeOfDay, weekdayAndFullDate } from './dates.js';
import { listed } from './words.js';

/** "14:10 and 20:30", of the times that are known. */
export const describeTimes = (timesDone, clockSettings) =>
  listed(timesDone.flatMap((done) => timeOf(done, clockSettings) ?? []).map(timeOfDay));

/** "Last done Sunday", with the time if `done` is a check's record and it is known. */
export function describeLastDone(done, today, clockSettings) {
  if (!done) return null;
  const time = clockSettings && describeTimes([done], clockSettings);
  return `Last done ${nearDay(done.date, today)}${time ? ` at ${time}` : ''}`;
}

export function describeNextTime(date, today) {
  if (!date) return 'It is not due again';
  const near = nearDay(date, today);
  return ['today', 'tomorrow'].includes(near)
    ? `Next ${near}`
    : `Next on ${weekdayAndFullDate(date, today)}`;
}

/** Where a step went that has left its day. */
export function describeMove({ to, restOf }, today) {
  if (to) return `Moved to ${nearDay(to, today)}`;
  return restOf ? 'Resting' : 'Skipped';
}

export const describeArrivals = (arrivals, today) =>
  `Moved from ${listed(arrivals.map(({ date }) => nearDay(date, today)))}`;

export const WHEN_YOU_CAN = 'When you can';

export function describePause({ from, to }, today) {
  const start = from > today ? ` from ${dayAndMonth(from, today)}` : '';
  return `Paused${start}${to ? ` until ${dayAndMonth(to, today)}` : ''}`;
}
