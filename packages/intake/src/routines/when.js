// A `when` is all that some words say of when a step is done. The files in phrases/ make them:
//
//   slots, times, perDay             The time of day
//   often, weekdays, exceptDays, dayOfMonth, follows    The days
//   isAsNeeded, isOccasional, isOnCondition             No fixed days
//   days, daysOff, span, isLater, isOngoing    A course, or a stage of one
//   cycleDays, cyclePhases           The place in the cycle
//   waitSeconds, durationSeconds, insteadOf, sameAs, alternates, isLimit, isStopped, isUnclear
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import unionWith from 'lodash/unionWith.js';

const ASPECTS = {
  time: ['slots', 'times', 'perDay'],
  days: [
    'often',
    'weekdays',
    'exceptDays',
    'dayOfMonth',
    'isAsNeeded',
    'isOccasional',
    'isOnCondition',
    'follows',
  ],
  stage: ['span', 'days', 'daysOff', 'isLater', 'isOngoing'],
  cycle: ['cycleDays', 'cyclePhases'],
};

const LONGEST_LIST = 12;

const ASPECT_OF = Object.fromEntries(
  Object.entries(ASPECTS).flatMap(([aspect, facts]) => facts.map((fact) => [fact, aspect])),
);

export function says(when, aspect) {
  for (const fact in when) if (when[fact] && ASPECT_OF[fact] === aspect) return true;
  return false;
}

export const aspectsOf = (when) => Object.keys(ASPECTS).filter((aspect) => says(when, aspect));

export function isTimed(when) {
  for (const fact in when) if (when[fact] && ASPECT_OF[fact]) return true;
  return false;
}

export const timingOf = (when) => pickBy(when, (value, fact) => value && ASPECT_OF[fact]);

export function without(when, ...aspects) {
  const left = {};
  for (const fact in when) if (!aspects.includes(ASPECT_OF[fact])) left[fact] = when[fact];
  return left;
}

/** What two phrases about one step say together. If they disagree, it is unclear. */
export function combined(when, other) {
  const both = { ...when };
  for (const fact in other) {
    const held = both[fact];
    const value = other[fact];
    if (!held) both[fact] = value;
    else if (Array.isArray(held))
      both[fact] = unionWith(held, value, isEqual).slice(0, LONGEST_LIST);
    else if (value && !isEqual(held, value)) both.isUnclear = true;
  }
  return both;
}

/** Under "Sunday", "every 2 weeks" still means a Sunday, and the other way round. */
function daysKept({ weekdays, often }, own) {
  const isEach = (schedules, kinds) => schedules?.every(({ kind }) => kinds.test(kind));
  if (own.weekdays) return !own.often && isEach(often, /everyNWeeks/) && { often };
  return isEach(own.often, /Week|monthly/) && { weekdays };
}

/** A step's own timing, with whatever it leaves open taken from its heading. */
export function within(outer, own) {
  const hasOwnDays = says(own.exceptDays ? { ...own, exceptDays: null } : own, 'days');
  const kept = hasOwnDays ? { ...without(outer, 'days'), ...daysKept(outer, own) } : { ...outer };
  if (own.slots) delete kept.times;
  // "Twice a day" under "Morning" may well stand under "Evening" too.
  const isAtOdds = own.perDay?.at(-1) > 1 && !own.slots && outer.slots?.length === 1;
  for (const fact in own) if (own[fact]) kept[fact] = own[fact];
  kept.isUnclear ||= isAtOdds;
  return kept;
}
