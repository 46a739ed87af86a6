// A duplicate or a shared copy starts on the day on which it is first switched on. Until then it
// has an `originalStart`.
import {
  anchorMoved,
  effectiveSchedule,
  roundStartOn,
  startingOn,
  startOf,
  withPatternsMoved,
} from '@selfcare/planner';

export const isWaitingCopy = (routine) => Boolean(routine.originalStart) && !routine.isActive;

/** A copy of a routine and its steps that is off, with dates as if it started today. */
export function copyOf(blueprint, today, takenOn) {
  const { routine, steps } = startingOn(blueprint, today, takenOn);
  const originalStart = startOf(blueprint, today);
  return { routine: { ...routine, originalStart, isActive: false }, steps };
}

/** A routine and its steps as they are shown. A waiting copy has the dates that it would have today. */
export const asOfToday = (today, whole) =>
  isWaitingCopy(whole.routine) ? { ...startingOn(whole, today), asStored: whole } : whole;

/** Whether saving this draft is what starts a copy. A start date that the person chose stays. */
export const startsCopy = ({ original, routine }) =>
  isWaitingCopy(original.routine) &&
  routine.isActive &&
  routine.startDate === original.routine.startDate;

/** Moves each pattern back by under a round, to the days on which the original has it. */
const inOriginalRhythm = (copy, today) =>
  withPatternsMoved(copy, (pattern, start) => {
    if (pattern.fromLastDone) return start;
    const original = anchorMoved(
      { ...pattern, anchorDate: start },
      today,
      copy.routine.originalStart,
    );
    return roundStartOn(start, pattern, original);
  });

/** Whether starting a copy today would put a pattern of it on other days than the original's. */
export function wouldChangeRhythm(copy, today) {
  const anchorsOf = ({ routine, steps }) =>
    steps.map((step) => effectiveSchedule(routine, step).anchorDate).join();
  const started = startingOn(copy, today);
  return anchorsOf(started) !== anchorsOf(inOriginalRhythm(started, today));
}

/** The draft as it is saved. With `keepsRhythm`, a copy's patterns stay in step with the original. */
export function withCopyStarted(draft, today) {
  const { original, routine, keepsRhythm } = draft;
  const hasOwnStart = routine.startDate !== original.routine.startDate;
  if (!isWaitingCopy(original.routine) || !(routine.isActive || hasOwnStart)) return draft;
  const moved = hasOwnStart ? draft : startingOn(draft, today);
  const started = keepsRhythm ? inOriginalRhythm(moved, today) : moved;
  return { ...draft, ...started, routine: { ...started.routine, originalStart: null } };
}
