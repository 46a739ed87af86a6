// What "night 2" or "days 1-14" counts from, and on which day each stage of a course starts.
import { RANGES } from '@selfcare/records';
import { NEARBY } from './entryList.js';
import { dosesIn } from './wording.js';

const ABOUT_CYCLE =
  /seed cycl|cycle[ -]sync|menstru|luteal|follicular|ovulat|\b(?:my|your) (?:cycle|period)\b/i;
const AFTERCARE = /after ?care|post-? ?(?:op|treat|proc|peel)|surgery|healing|after your/i;
const REPEATS = /repeat|start (?:over|again)|cycling|rotat|\bsplit\b|\bcycle\b/i;
const [WEEK, LONGEST_TURN, SHORTEST_CYCLE, LONGEST_CYCLE] = [7, 31, 21, 35];

/** Spans in rounds: a round ends where the counting starts again. */
function roundsOf(entries) {
  const rounds = [];
  for (const entry of entries.filter(({ when }) => when.span)) {
    const previous = rounds.at(-1)?.at(-1).when.span;
    const { first, unit } = entry.when.span;
    if (!previous || unit !== previous.unit || (first === 1 && previous.first > 1)) rounds.push([]);
    rounds.at(-1).push(entry);
  }
  return rounds;
}

const isOfCourse = ({ ramp, isOfHeading, title, when: { span } }) =>
  ramp ||
  isOfHeading ||
  dosesIn(title).some(({ unit }) => unit !== '%') ||
  (span.unit === 'd' && span.last - span.first > 1);

/** A round is days of the `cycle`, a `turn` that repeats, or a `course` that happens once. */
function kindOf(round, length, { isAboutCycle, isAftercare, repeats }) {
  const { unit } = round[0].when.span;
  const fitsCycle = round.every(
    ({ when: { span } }) => (span.last ?? span.first) <= RANGES.cycleDay.maximum,
  );
  if (unit === 'd' && fitsCycle && (isAboutCycle || round.some(({ when }) => when.cyclePhases)))
    return { kind: 'cycle' };
  if (isAftercare && !repeats) return { kind: 'course' };
  const mayBeCycle = unit === 'd' && length > SHORTEST_CYCLE && length <= LONGEST_CYCLE;
  // Days that do not start with the first must count from something that the text leaves out.
  if (round.every(({ when, after }) => when.span.first > 1 && !after))
    return { kind: mayBeCycle ? 'cycle' : 'course', isUnclear: length < Infinity };
  const mayBeTurn = 'dn'.includes(unit) && length > 1 && length <= LONGEST_TURN;
  if (mayBeTurn && repeats) return { kind: 'turn' };
  if (mayBeTurn && !round.some(isOfCourse))
    return { kind: 'turn', isUnclear: unit === 'd' && length > WEEK };
  return { kind: 'course', isUnclear: mayBeCycle && !round.some(({ ramp }) => ramp) };
}

const DAYS_OF = {
  cycle: ({ first, last }) => ({ cycleDays: { first, ...(last && { last }) } }),
  turn: ({ first, last }, length) => ({ turn: { first, last, length } }),
  course: ({ first, last }) => ({ daysBefore: first - 1, days: last && last - first + 1 }),
};

/** Gives each entry with a span its `cycleDays`, its `turn` or its `daysBefore` in its place. */
export function settleSpans(entries, text) {
  for (const { when } of entries) {
    // In "Day 1 (Monday)", the number only counts the lines.
    if (when.weekdays && when.span && when.span.first === when.span.last) delete when.span;
  }
  const about = {
    isAboutCycle: ABOUT_CYCLE.test(text),
    isAftercare: AFTERCARE.test(text),
    repeats: REPEATS.test(text),
  };
  for (const round of roundsOf(entries)) {
    const length = round.reduce((most, { when }) => Math.max(most, when.span.last ?? Infinity), 0);
    const { kind, isUnclear } = kindOf(round, length, about);
    for (const entry of round) {
      const { span, ...when } = entry.when;
      entry.when = {
        ...when,
        ...DAYS_OF[kind](span, length),
        isUnclear: when.isUnclear || isUnclear,
      };
    }
  }
}

/** "Next 2 weeks:" follows the nearest step above it that says for how long. */
function stageBefore({ label, under, outer }, i, entries) {
  const heading = label ?? (outer.isLater ? under.at(-1) : null);
  return entries
    .slice(Math.max(0, i - NEARBY), i)
    .findLast((each) => each.when.days && (each.label ?? each.under.at(-1)) !== heading);
}

export function dateStage(entry, i, entries) {
  const { besides, when } = entry;
  const after = entry.after ?? (when.isLater && !besides ? stageBefore(entry, i, entries) : null);
  if (after?.title === entry.title) entry.ramp = after.ramp ??= after;
  // "Twice a week, and after 2 weeks nightly" says only later how long its first stage is.
  if (after && when.daysBefore) after.when.days ??= when.daysBefore - (after.when.daysBefore ?? 0);
  if (when.daysBefore !== undefined || !(after ?? besides)) return;
  const { daysBefore = 0, days } = (after ?? besides).when;
  when.daysBefore = daysBefore + (after ? (days ?? 0) : 0);
  if (besides && when.days) besides.when.days ??= when.days;
}
