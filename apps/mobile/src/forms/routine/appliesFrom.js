// From which day a draft's changes apply. A draft's `appliesFrom` is the person's choice: 'today',
// 'tomorrow', 'start', or a date.
import {
  addDays,
  haveSameLength,
  isCalendarDate,
  isPattern,
  patternStartOf,
  roundStartOn,
  startKeepingPlace,
  withPatternsMoved,
} from '@selfcare/planner';
import { changedFields, THE_START } from '@selfcare/records';
import isEmpty from 'lodash/isEmpty.js';

export const firstDayOf = (appliesFrom, today) =>
  ({ today, tomorrow: addDays(today, 1), start: THE_START })[appliesFrom] ?? appliesFrom;

/** A draft's choice on a later day: "tomorrow" stays the day that it meant when it was chosen. */
export function choiceAsOf(today, { appliesFrom, chosenOn = today }) {
  const firstDay = firstDayOf(appliesFrom, chosenOn);
  return (
    ['today', 'tomorrow', 'start'].find((name) => firstDayOf(name, today) === firstDay) ?? firstDay
  );
}

/** The stored steps that a draft removes or changes. A move, or one more product, is no change. */
export const alteredSteps = ({ original, steps }) =>
  original.steps.filter((before) => {
    const after = steps.find(({ id }) => id === before.id);
    if (!after) return true;
    const { productIds, ...fields } = after;
    return (
      !isEmpty(changedFields(before, fields)) ||
      before.productIds.some((id) => !productIds.includes(id))
    );
  });

/** Whether a stored record's start has moved. A step that begins a ramp keeps its earlier days. */
export const hasMovedStart = (before, after) =>
  (before.startDate ?? null) !== (after.startDate ?? null) && !(after.rampId && !before.rampId);

/**
 * The first day of the dates and schedules in a draft. A moved start date takes them back with it,
 * to the earlier of where it was and where it is.
 */
export function firstDayOfDates({ original, routine, steps }, firstDay) {
  const originals = [original.routine, ...original.steps];
  const reaches = [routine, ...steps].flatMap((record) => {
    const before = originals.find(({ id }) => id === record.id);
    if (!before) return record.startDate ?? [];
    if (!hasMovedStart(before, record)) return [];
    return [before, record].map(({ startDate }) => startDate ?? THE_START);
  });
  return [firstDay, ...reaches.filter(isCalendarDate)].sort()[0];
}

/**
 * A pattern of another length begins with today's round, so that today keeps its place. If the
 * change applies from an earlier day, the pattern goes back by whole rounds to cover that day.
 */
export function withPatternsReachingBack(draft, firstDay, today) {
  const { original, routine } = draft;
  function patternBefore({ id }) {
    const step = original.steps.find((each) => each.id === id);
    const schedule = id === routine.id ? original.routine.defaultSchedule : step?.scheduleOverride;
    if (!isPattern(schedule)) return null;
    return step ? { ...schedule, anchorDate: patternStartOf(step, original.steps) } : schedule;
  }
  const moved = withPatternsMoved(draft, (pattern, start, record) => {
    const before = patternBefore(record);
    const keptPlace =
      before &&
      !pattern.fromLastDone &&
      !haveSameLength(before, pattern) &&
      start === startKeepingPlace(before, pattern, today);
    const from = keptPlace && [firstDay, before.anchorDate].sort()[1];
    return keptPlace && from < start ? roundStartOn(from, pattern, start) : start;
  });
  return { ...draft, ...moved };
}
