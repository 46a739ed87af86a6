// A pattern is a schedule that repeats from its first day, every few days, weeks or months. A round
// is one repeat of it: one pack of a 21/7 pill, or each step of a turn once.
import { addDays, daysBetween, toDate, toDayNumber } from '../dates.js';
import { KINDS } from '../kinds/index.js';
import { isInTurn, readTurn } from './turns.js';

export const isPattern = (schedule) => Boolean(KINDS[schedule?.kind]?.later);

/** How many days, weeks or months a round lasts. */
export const intervalOf = (pattern) => pattern[KINDS[pattern.kind].interval];

export const withInterval = (pattern, count) => ({
  ...pattern,
  [KINDS[pattern.kind].interval]: count,
});

export const haveSameLength = (a, b) => a.kind === b.kind && intervalOf(a) === intervalOf(b);

const later = (pattern, day, rounds) => KINDS[pattern.kind].later(pattern, day, rounds);

/** The days in the first round. */
export function roundLength(pattern) {
  const anchor = toDayNumber(pattern.anchorDate);
  return later(pattern, anchor, 1) - later(pattern, anchor, 0);
}

/**
 * The first day of the round that has `date`, if a round begins on `start`. It always gives the same
 * due days as `start`: where a month has no 31st, it is that of an earlier round.
 */
export function roundStartOn(date, pattern, start = pattern.anchorDate) {
  const [day, first] = [date, start].map(toDayNumber);
  const startOf = (round) => later(pattern, first, round);
  let round = Math.floor((day - first) / (startOf(1) - startOf(0)));
  while (startOf(round + 1) <= day) round += 1;
  while (startOf(round) > day || later(pattern, startOf(round), -round) !== startOf(0)) round -= 1;
  return round === 0 ? start : toDate(startOf(round));
}

/** The same for the first round that begins on `date` or after it. */
export function roundStartFrom(date, pattern, start) {
  const before = roundStartOn(addDays(date, -1), pattern, start);
  return roundStartOn(toDate(later(pattern, toDayNumber(before), 1)), pattern, start);
}

/**
 * The first day that a pattern needs, once it has the length of `after`, for today to keep its place:
 * day 10 stays day 10. If the new round has no such day, the next one starts as soon as it can while
 * weeks keep their weekday and months their date.
 */
export function startKeepingPlace(before, after, today) {
  const { anchorDate } = before;
  if (anchorDate >= today || haveSameLength(before, after)) return anchorDate;
  const start = roundStartOn(today, before);
  if (later(after, toDayNumber(start), 1) > toDayNumber(today)) return start;
  return roundStartFrom(today, withInterval(after, 1), start);
}

/** A schedule's first day once the date `from` has become `to`. The weekdays that it names stay. */
export function anchorMoved(schedule, from, to) {
  const [anchor, was, is] = [schedule.anchorDate, from, to].map(toDayNumber);
  return toDate(
    KINDS[schedule.kind]?.anchorMoved?.(schedule, anchor, was, is) ?? anchor + is - was,
  );
}

/** The day on which a step's pattern begins. All the steps of a turn begin with its first. */
export const patternStartOf = (step, steps) =>
  isInTurn(step) ? readTurn(steps).startDate : step.scheduleOverride.anchorDate;

/**
 * The routine and its steps with each pattern beginning on `startFor(pattern, start, record)`
 * instead of on `start`.
 */
export function withPatternsMoved({ routine, steps }, startFor) {
  function moved(record, field, startOf) {
    const pattern = record[field];
    if (!isPattern(pattern)) return record;
    const start = startOf();
    const days = daysBetween(start, startFor(pattern, start, record));
    return { ...record, [field]: { ...pattern, anchorDate: addDays(pattern.anchorDate, days) } };
  }
  return {
    routine: moved(routine, 'defaultSchedule', () => routine.defaultSchedule.anchorDate),
    steps: steps.map((step) => moved(step, 'scheduleOverride', () => patternStartOf(step, steps))),
  };
}
