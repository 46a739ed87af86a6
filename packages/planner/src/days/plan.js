import { TIME_SLOTS } from '@selfcare/records';
import { cycleReader } from '../cycle.js';
import { datesFrom, daysBetween, toDayNumber } from '../dates.js';
import { findListings } from './listings.js';

/**
 * The plan of each day from `from` to `to`, both included. Besides `routines`, `steps` and
 * `cycleSettings`, the input may have:
 *
 *   stepProducts   The tags.
 *   edits          Each day then has the records as they stood, so pass deleted steps and tags too.
 *   completions    A day lists every step that was checked on it, due or not.
 *   moves          A step leaves a move's `date`, and is listed on its `to`.
 *   today          From then on, what is listed is taken to be done, and a routine that is off hides
 *                  its checks.
 *   keepsMoved     Also list the steps that have left a day, each with that move as `left`.
 *
 * A day is `{ date, position, morning, afternoon, evening }`, where `position` is its place in the
 * cycle or null. An entry is `{ stepId, routineId, routine, step, productIds }`. It has `arrivals`
 * (and `isAlsoDue`) if moves brought it there, and `isWaiting` if it was due earlier and stays
 * until it is done.
 */
export function planDays(input, from, to) {
  const origin = toDayNumber(from);
  const positionOn = cycleReader(input);
  const days = datesFrom(from, daysBetween(from, to) + 1).map((date, i) => ({
    date,
    position: positionOn(origin + i) ?? null,
    morning: [],
    afternoon: [],
    evening: [],
  }));
  const listsBySlot = Object.fromEntries(
    TIME_SLOTS.map((slot) => [slot, days.map((day) => day[slot])]),
  );
  findListings(input, { from, to }, positionOn, (slot, entry, listed) => {
    const lists = listsBySlot[slot];
    // Index loops: callbacks are slow on Hermes.
    for (let i = 0; i < listed.length; i += 1) lists[listed[i] - origin].push(entry);
  });
  return days;
}

export const entriesOf = (day) => TIME_SLOTS.flatMap((slot) => day[slot]);

export const hasEntries = (day) => TIME_SLOTS.some((slot) => day[slot].length > 0);
