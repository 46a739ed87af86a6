// Stage 6: what entries say of each other, and what "night 2" or "days 1-14" counts from.
import { spreadOverWeek } from '@selfcare/planner';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import { NEARBY } from './entryList.js';
import { every } from './phrases/frequency.js';
import { says, within, without } from './when.js';
import { dosesIn, namesStep } from './wording.js';

const MOST_COPIES = 12;
const ALTERNATING =
  /\(?\b(?:alternat(?:e|es|ing|ed)|rotat(?:e|ing|ion)|switch(?:ing)? between)\b(?: (?:nights|days|between))?\)?:?/i;
const BETWEEN = /,? (?:and|with|or|&|vs\.?) | ?\/ ?|, /;
const ABOUT_CYCLE =
  /seed cycl|cycle[ -]sync|menstru|luteal|follicular|ovulat|\b(?:my|your) (?:cycle|period)\b/i;
const AFTERCARE = /after ?care|post-? ?(?:op|treat|proc)|surgery|healing|after your/i;
const REPEATS = /repeat|start (?:over|again)|cycling|rotat|\bsplit\b|\bcycle\b/i;

/** "Alternate retinol and acid" is two steps that take turns. */
function splitAlternating(entry, i, entries) {
  const { title, when } = entry;
  const isSaid = ALTERNATING.test(title);
  if (!isSaid && !when.alternates) return entry;
  const names = title
    .replace(ALTERNATING, ' ')
    .split(isSaid ? BETWEEN : / or | ?\/ ?| and /, 8)
    .map((name) => name.replace(/^[ ,(]+|[ ,:)-]{1,4}$/g, ''))
    .filter(Boolean);
  const next = entries[i + 1];
  if (names.length === 1 && isSaid && next?.line === entry.line && next.isAfterAnd) {
    names.push(next.title);
    next.isMerged = true;
    Object.assign(when, within(when, next.when));
  }
  const isDayByDay = (when.often ?? []).every(
    ({ kind, intervalDays }) => kind === 'daily' || intervalDays === 2,
  );
  if (names.length < 2 || when.weekdays || !isDayByDay) return entry;
  if (!names.every(namesStep)) return { ...entry, doubt: {} };
  return names.map((name, place) => ({
    ...entry,
    id: `${entry.id}.${place}`,
    leftOver: [],
    title: name[0].toUpperCase() + name.slice(1),
    when: {
      ...without(when, 'days'),
      alternates: false,
      isUnclear: false,
      turn: { first: place + 1, last: place + 1, length: names.length },
    },
  }));
}

/** So do the steps under a heading such as "In rotation:". */
function rotate(entries) {
  const withSpans = new Set(
    entries.filter(({ when }) => when.turn).map(({ under }) => under.at(-1)),
  );
  const isInRotation = ({ under, own, when }) =>
    ALTERNATING.test(under.at(-1)?.text ?? '') &&
    !says(own, 'days') &&
    !withSpans.has(under.at(-1)) &&
    !when.weekdays;
  for (const group of Object.values(
    groupBy(entries.filter(isInRotation), ({ under }) => under.at(-1).line.index),
  )) {
    if (group.length > 1) takeTurns(group);
  }
}

const wordsOf = (text) => text.toLowerCase().match(/[\p{L}\d]{3,}/gu) ?? [];

/** The nearest entry whose title has the words of `name`, or their start: "tret" is Tretinoin. */
function entryNamed(name, entries, i) {
  const wanted = wordsOf(name).filter((word) => !/^(?:regular|usual|normal)$/.test(word));
  const near = [
    ...entries.slice(Math.max(0, i - NEARBY), i).reverse(),
    ...entries.slice(i + 1, i + NEARBY),
  ];
  const { slots } = entries[i].when;
  const isNamed = ({ title }) => {
    const words = wordsOf(title.slice(0, 200).replace(/^shampoo/i, 'wash $&'));
    return (
      wanted.length > 0 &&
      wanted.every((word) => words.some((each) => each.startsWith(word.slice(0, 6))))
    );
  };
  const named = near.filter(isNamed);
  return named.find(({ when }) => slots && when.slots?.includes(slots[0])) ?? named[0];
}

const isEveryOtherDay = ({ often }) => often?.length === 1 && often[0].intervalDays === 2;

function takeTurns(entries) {
  entries.forEach((entry, i) => {
    const turn = { first: i + 1, last: i + 1, length: entries.length };
    entry.when = { ...without(entry.when, 'days'), alternates: false, turn };
  });
}

/** "On tret nights" are that step's days, and "on the other nights" those that it leaves. */
function follow(entry, i, entries) {
  const { name, isOff } = entry.when.follows;
  const before = entries
    .slice(Math.max(0, i - NEARBY), i)
    .filter(
      ({ when }) => when.weekdays || when.turn || when.often?.some(({ kind }) => kind !== 'daily'),
    );
  const other = name ? entryNamed(name, entries, i) : before.at(-1);
  const { often, weekdays, turn, isUnclear, slots } = other?.when ?? {};
  const own = { slots, ...without(entry.when, 'days') };
  const spread =
    often?.length === 1 && often[0].timesPerWeek && spreadOverWeek(often[0].timesPerWeek);
  const taken =
    name || !weekdays
      ? weekdays
      : before
          .filter((each) => (each.when.slots ?? slots)?.[0] === slots?.[0])
          .flatMap(({ when }) => when.weekdays ?? []);
  if (!other || isUnclear) return;
  for (const { when } of name
    ? [other]
    : before.filter((each) => each.under.at(-1) === entry.under.at(-1)))
    if (!says(when, 'time')) when.slots = own.slots;
  if (!isOff && (often || weekdays || turn)) entry.when = { ...own, often, weekdays, turn };
  else if (taken || spread) entry.when = { ...own, exceptDays: taken || spread };
  else if (isEveryOtherDay(other.when) || turn?.length === 2) {
    entry.when = own;
    takeTurns([other, entry]);
  }
}

function link(entry, i, entries) {
  const { follows, insteadOf, alternates, often, weekdays } = entry.when;
  if ((follows?.name || follows?.isOff) && !often && !weekdays) follow(entry, i, entries);
  if (alternates && isEveryOtherDay(entry.when)) {
    const isPartner = ({ when }) =>
      when.alternates && isEveryOtherDay(when) && when.slots?.[0] === entry.when.slots?.[0];
    const partner = entries.slice(i + 1, i + NEARBY).find(isPartner);
    if (partner) takeTurns([entry, partner]);
  }
  if (!insteadOf) return;
  entry.replaces = entryNamed(insteadOf, entries, i);
  if (!entry.replaces) entry.notes.push(`Instead of ${insteadOf}`);
  else if (!says(entry.own, 'time')) entry.when.slots = entry.replaces.when.slots;
  if (!says(entry.when, 'days') && !says(entry.when, 'cycle')) entry.when.isUnclear = true;
}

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

/** A round of spans is days of the cycle, a turn that repeats, or a course that happens once. */
function settleRound(round, text) {
  const { unit } = round[0].when.span;
  const length = round.reduce((most, { when }) => Math.max(most, when.span.last ?? Infinity), 0);
  // Days that do not start with the first must count from something that the text leaves out.
  const startsLate = round.every(({ when, after }) => when.span.first > 1 && !after);
  const isOfCycle =
    unit === 'd' &&
    (text.isAboutCycle ||
      (startsLate && length > 14 && length <= 35) ||
      round.some(({ when }) => when.cyclePhases));
  const isCourse =
    text.isAftercare ||
    round.some(
      ({ ramp, isOfHeading, title, when: { span } }) =>
        ramp ||
        isOfHeading ||
        dosesIn(title).some((dose) => dose.unit !== '%') ||
        (unit === 'd' && span.last - span.first > 1),
    );
  const isTurn =
    'dn'.includes(unit) && length > 1 && length <= 31 && (text.repeats || !isCourse) && !startsLate;
  // Four weeks of numbered days may well be a menstrual cycle.
  const mayBeCycle = unit === 'd' && !isOfCycle && !text.repeats && length >= 26 && length <= 32;
  for (const entry of round) {
    const { span, ...when } = entry.when;
    const { first, last } = span;
    if (mayBeCycle || (startsLate && !text.isAboutCycle && last)) when.isUnclear = true;
    if (isOfCycle)
      entry.when = when.cyclePhases
        ? when
        : { ...when, cycleDays: { first, ...(last && { last }) } };
    else if (isTurn) {
      const isUnclear = when.isUnclear || (unit === 'd' && !text.repeats && length > 7);
      entry.when = { ...when, isUnclear, turn: { first, last, length } };
    } else entry.when = { ...when, daysBefore: first - 1, days: last && last - first + 1 };
  }
}

/** "Next 2 weeks:" follows the nearest line above it that says for how long. */
function stageBefore({ label, under }, i, entries) {
  const heading = label ?? under.at(-1);
  return entries
    .slice(Math.max(0, i - NEARBY), i)
    .findLast((each) => each.when.days && (each.label ?? each.under.at(-1)) !== heading);
}

function dateStage(entry, i, entries) {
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

/** "PM: same as AM" has the morning's steps again, but for any that it says to leave out. */
function withSameSteps(entry, i, entries) {
  const { sameAs, ...when } = entry.when;
  if (!sameAs) return entry;
  // "Cleanser: same as morning" is only about the cleanser.
  if (/^(?!but|minus|without|except)./i.test(entry.title)) return { ...entry, when };
  const [fact] = Object.keys(sameAs);
  const dropped = wordsOf(entry.title).filter(
    (word) => !/^(?:but|minus|without|except|the)$/.test(word),
  );
  const same = entries
    .slice(Math.max(0, i - NEARBY), i)
    .filter(
      (each) =>
        !each.when.sameAs &&
        each.when[fact]?.length === 1 &&
        each.when[fact][0] === sameAs[fact][0],
    );
  const kept = same.filter(({ title }) => !wordsOf(title).some((word) => dropped.includes(word)));
  if (same.length === 0 || (dropped.length > 0 && kept.length === same.length))
    return {
      ...entry,
      title: entry.clause?.text ?? entry.title,
      when: { ...when, isUnclear: true },
    };
  return kept.slice(0, MOST_COPIES).map((each, place) => ({
    ...each,
    ...pick(entry, ['under', 'label', 'line', 'sources']),
    id: `${entry.id}.${place}`,
    when: within(each.when, when),
  }));
}

/** "Night 3: balm" and "Night 4: balm" are one step, on two nights of the turn. */
function joinNights(entry, i, entries) {
  const { turn, slots } = entry.when;
  const isNightBefore = ({ title, when, isMerged }) =>
    !isMerged &&
    title === entry.title &&
    when.turn?.last === turn.first - 1 &&
    when.turn.length === turn.length &&
    `${when.slots}` === `${slots}`;
  const near = turn ? entries.slice(Math.max(0, i - NEARBY), i + NEARBY) : [];
  const isAlone = ({ when }) =>
    near.filter((each) => each.when.turn?.first === when.turn.first).length === 1;
  const before = near.find(isNightBefore);
  if (
    !before ||
    !isAlone(before) ||
    !isAlone(entry) ||
    turn.last - before.when.turn.first + 1 === turn.length
  )
    return;
  before.when.turn = { ...before.when.turn, last: turn.last };
  before.sources.push(...entry.sources);
  before.notes.push(...entry.notes);
  entry.isMerged = true;
}

/** What a name such as "Evening walk" suggests counts only where nothing else says it. */
function withHint(when, { slots, often, weekdays }) {
  const hinted = { ...when, ...(!says(when, 'time') && slots && { slots }) };
  if (says(when, 'days') || when.span) return hinted;
  if (weekdays) return { ...hinted, weekdays, isUnclear: true };
  return often ? { ...hinted, often } : hinted;
}

/** Gives each entry its `when`, with a `turn` or `daysBefore` in place of a span. */
export function linked(found, text) {
  for (const entry of found) {
    entry.when = withHint(within(entry.outer, entry.own), entry.hint);
    // In "Day 1 (Monday)", the number only counts the lines.
    if (
      entry.when.weekdays &&
      entry.when.span?.unit !== 'w' &&
      entry.when.span?.first === entry.when.span?.last
    )
      delete entry.when.span;
  }
  const whole = {
    isAboutCycle: ABOUT_CYCLE.test(text),
    repeats: REPEATS.test(text),
    isAftercare: AFTERCARE.test(text),
  };
  for (const round of roundsOf(found)) settleRound(round, whole);
  found.forEach(joinNights);
  const entries = found
    .flatMap(withSameSteps)
    .flatMap(splitAlternating)
    .filter(({ isMerged }) => !isMerged);
  rotate(entries);
  entries.forEach(dateStage);
  entries.forEach(link);
  return entries;
}

export const turnSchedule = ({ first, last, length }) => ({
  ...every(length, 'day'),
  ...(last > first && { daysOn: last - first + 1 }),
});
