// When a step was done. A check keeps the instant, and the offset that the clock had then.
import { addDays, instantOf, wallClockAt } from '@selfcare/planner';
import { DAY_MS, toInstant } from '@selfcare/records';
import memoize from 'lodash/memoize.js';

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

const dayOffsetsIn = memoize((timeZone) =>
  memoize((day) => doneAt(day * DAY_MS, timeZone).utcOffset),
);

// Intl is too slow for each check of a year, so it is asked once a day, unless the clocks changed.
function offsetAt(ms, timeZone) {
  const day = Math.floor(ms / DAY_MS);
  const offsetAtStartOf = dayOffsetsIn(timeZone);
  const offset = offsetAtStartOf(day);
  return offset === offsetAtStartOf(day + 1) ? offset : doneAt(ms, timeZone).utcOffset;
}

/** The `date` and `time` on the clock when a step was done, or null if it was entered on a later day. */
export function momentOf({ date, completedAt, utcOffset }, { timeZone, nightEnds }) {
  if (!completedAt) return null;
  const ms = Date.parse(completedAt);
  const shown = toInstant(ms + (utcOffset ?? offsetAt(ms, timeZone)) * MINUTE_MS);
  const clock = { date: shown.slice(0, 10), time: shown.slice(11, 16) };
  const isItsDay =
    clock.date === date || (clock.date === addDays(date, 1) && clock.time < nightEnds);
  return isItsDay ? clock : null;
}

export const timeOf = (done, clockSettings) => momentOf(done, clockSettings)?.time ?? null;

export const isTimeOfDay = (text) => /^\d\d:\d\d$/.test(text);
