// When a step was done. A check keeps the instant, and the offset that the clock had then.
import { addDays, instantOf, wallClockAt } from '@selfcare/planner';
import { toInstant } from '@selfcare/records';

const MINUTE_MS = 60_000;

/** The fields of a check that was made at an instant (ms). */
export function doneAt(ms, timeZone) {
  const { date, time } = wallClockAt(ms, timeZone);
  const utcOffset = Date.parse(`${date}T${time}Z`) / MINUTE_MS - Math.floor(ms / MINUTE_MS);
  return { completedAt: toInstant(ms), utcOffset };
}

/** The instant of a `time` on a step's `date`. An evening step's 00:20 is in the night after it. */
export const instantOnDay = ({ date, time, slot }, { timeZone, nightEnds }) =>
  instantOf(
    { date: slot === 'evening' && time < nightEnds ? addDays(date, 1) : date, time },
    timeZone,
  );

/** A check's time of day, or null if it was only entered on a later day. */
export function timeOf({ date, completedAt, utcOffset }, { timeZone, nightEnds }) {
  if (!completedAt) return null;
  const ms = Date.parse(completedAt);
  const offset = utcOffset ?? doneAt(ms, timeZone).utcOffset;
  const [day, time] = toInstant(ms + offset * MINUTE_MS)
    .slice(0, 16)
    .split('T');
  return day === date || (day === addDays(date, 1) && time < nightEnds) ? time : null;
}

export const isTimeOfDay = (text) => /^\d\d:\d\d$/.test(text);
