// A step's timeline is a list of stretches, oldest first: `{ from, routine, step, productIds,
// isPaused }` holds from that day until the next stretch.
import { addDays, isPausedOn } from '@selfcare/planner';
import { historyOf, isLive, recordKey, THE_START } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

const inOrder = (dates) => [...new Set([THE_START, ...dates.filter(Boolean)])].sort();

/** `stateOn(date)` of a record, and the `starts`: the days on which that may change. */
export function pastOf(record, edits = []) {
  const pauses = [
    record.pause,
    ...edits.map(({ field, value }) => field === 'pause' && value),
  ].filter(Boolean);
  return {
    stateOn: historyOf(record, edits),
    starts: inOrder([
      ...edits.map(({ firstDay }) => firstDay),
      ...pauses.flatMap(({ from, to }) => [from, to && addDays(to, 1)]),
    ]),
  };
}

/** `edits` are those of the step and its `tags`, and `ofRoutine` is the pastOf its routine. */
export function timelineOf({ step, tags, edits, ofRoutine }) {
  const editsOf = groupBy(edits, 'key');
  const ofStep = pastOf(step, editsOf[step.id]);
  const ofTags = tags.map((tag) => pastOf(tag, editsOf[recordKey('stepProduct', tag)]));
  return inOrder([ofRoutine, ofStep, ...ofTags].flatMap(({ starts }) => starts)).map((from) => {
    const routine = ofRoutine.stateOn(from);
    return {
      from,
      routine,
      step: ofStep.stateOn(from),
      productIds: ofTags
        .map(({ stateOn }) => stateOn(from))
        .filter(isLive)
        .map(({ productId }) => productId),
      isPaused: isPausedOn(routine, from),
    };
  });
}

export const stretchOn = (timeline, date) => timeline.findLast(({ from }) => from <= date);

/** The timelines of steps that follow one another, such as the stages of a dose, as one. */
export function joined(timelines) {
  if (timelines.length === 1) return timelines[0];
  const starts = timelines.flat().flatMap(({ from, step }) => [from, step.startDate]);
  return inOrder(starts).map((from) => {
    const all = sortBy(
      timelines.map((timeline) => stretchOn(timeline, from)),
      ({ step }) => step.startDate ?? THE_START,
    );
    const there = all.filter(({ step }) => isLive(step));
    const current = there.findLast(({ step }) => !(step.startDate > from)) ?? there[0] ?? all[0];
    return { ...current, from };
  });
}
