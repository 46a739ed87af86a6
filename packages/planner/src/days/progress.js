// Where a routine and its steps stand, for the schedules that depend on what has been done.
import { isLive } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import { identityOf } from '../editing/ramps.js';
import { NOTHING_HAPPENED } from './happenings.js';
import { timesBetween } from '../schedule.js';

const NEVER = -Infinity;

const followsRoutine = (step) => !step.scheduleOverride;

/** Whether checking this step means that its routine was done. */
const countsAsRoutine = (step) =>
  followsRoutine(step) || Boolean(timesBetween(step.scheduleOverride));

function progressOf(step, { checks, moves }) {
  return {
    step,
    checks: new Set(checks),
    departures: new Map(moves.map((move) => [move.from, move])),
    arrivals: groupBy(moves, 'to'),
    /** The last day on which it was done or skipped. */
    lastTime: NEVER,
    /** The days on which the routine has been done since. */
    timesWithout: 0,
    /** The day to which it has been put off. */
    putOffTo: NEVER,
    /** The day on which it was last due, unless it has been done, skipped or moved since. */
    openSince: NEVER,
  };
}

/**
 * Follows a routine through the days, oldest first. `steps` has each step's progress by id, and
 * `lastTime` is the last day on which the routine was done, or all that follows it was skipped.
 */
export function createProgress(steps, happenings) {
  const all = steps.map((step) => progressOf(step, happenings.get(step.id) ?? NOTHING_HAPPENED));
  const following = all.filter(({ step }) => isLive(step) && followsRoutine(step));

  const progress = {
    steps: new Map(all.map((each) => [each.step.id, each])),
    lastTime: NEVER,

    /** Notes what happened on a day. The steps in `assumed` count as done too. */
    endDay(day, assumed) {
      const isDone = (each) => each.checks.has(day) || assumed?.has(each.step.id);
      const isSkipped = (each) => each.departures.get(day)?.to === null;
      const wasDone = all.some((each) => countsAsRoutine(each.step) && isDone(each));
      if (wasDone || (following.length > 0 && following.every(isSkipped))) progress.lastTime = day;
      // The next stage of a ramp counts on from the last time of the one before.
      const closed = all
        .filter((each) => isDone(each) || isSkipped(each))
        .map(({ step }) => identityOf(step));
      for (const each of all) {
        const move = each.departures.get(day);
        if (closed.includes(identityOf(each.step))) {
          Object.assign(each, {
            lastTime: day,
            timesWithout: 0,
            putOffTo: NEVER,
            openSince: NEVER,
          });
        } else {
          if (wasDone) each.timesWithout += 1;
          if (move) Object.assign(each, { putOffTo: move.to, openSince: NEVER });
        }
      }
    },

    /** Goes through all that happened before a day. */
    catchUpTo(first) {
      const days = all.flatMap(({ checks, departures }) => [...checks, ...departures.keys()]);
      const earlier = [...new Set(days)].filter((day) => day < first);
      for (const day of earlier.sort((a, b) => a - b)) progress.endDay(day);
    },
  };
  return progress;
}
