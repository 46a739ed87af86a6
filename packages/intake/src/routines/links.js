// Stage 6: what entries say of each other, and what "night 2" or "days 1-14" counts from.
import { spreadOverWeek } from '@selfcare/planner';
import groupBy from 'lodash/groupBy.js';
import { NEARBY } from './entryList.js';
import { every } from './phrases/frequency.js';
import { says, within, without } from './when.js';
import { dosesIn } from './wording.js';

const ALTERNATING =
  /\(?\b(?:alternat(?:e|es|ing|ed)|rotat(?:e|ing|ion)|switch(?:ing)? between)\b(?: (?:nights|days|between))?\)?:?/i;
const BETWEEN = /,? (?:and|with|or|&|vs\.?) | ?\/ ?|, /;
const ABOUT_CYCLE =
  /seed cycl|cycle[ -]sync|menstru|luteal|follicular|ovulat|\b(?:my|your) (?:cycle|period)\b/i;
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
  return names.map((name, place) => ({
    ...entry,
    id: `${entry.id}.${place}`,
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
  const isInRotation = ({ under, own, when }) =>
    ALTERNATING.test(under.at(-1)?.text ?? '') &&
    !says(own, 'days') &&
    !when.turn &&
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
    const words = wordsOf(title.slice(0, 200));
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
          .filter((each) => each.when.slots?.[0] === slots?.[0])
          .flatMap(({ when }) => when.weekdays ?? []);
  if (!other || isUnclear) return;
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
  const isOfCycle =
    unit === 'd' && (text.isAboutCycle || round.some(({ when }) => when.cyclePhases));
  const isCourse = round.some(
    ({ ramp, isOfHeading, title }) =>
      ramp || isOfHeading || dosesIn(title).some((dose) => dose.unit !== '%'),
  );
  const isTurn = 'dn'.includes(unit) && length > 1 && length <= 31 && (text.repeats || !isCourse);
  for (const entry of round) {
    const { span, ...when } = entry.when;
    const { first, last } = span;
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

function dateStage(entry) {
  const { after, besides, when } = entry;
  if (when.daysBefore !== undefined || !(after ?? besides)) return;
  const { daysBefore = 0, days } = (after ?? besides).when;
  when.daysBefore = daysBefore + (after ? (days ?? 0) : 0);
  if (besides && when.days) besides.when.days ??= when.days;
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
  for (const entry of found) entry.when = withHint(within(entry.outer, entry.own), entry.hint);
  const whole = { isAboutCycle: ABOUT_CYCLE.test(text), repeats: REPEATS.test(text) };
  for (const round of roundsOf(found)) settleRound(round, whole);
  const entries = found.flatMap(splitAlternating).filter(({ isMerged }) => !isMerged);
  rotate(entries);
  entries.forEach(dateStage);
  entries.forEach(link);
  return entries;
}

export const turnSchedule = ({ first, last, length }) => ({
  ...every(length, 'day'),
  ...(last > first && { daysOn: last - first + 1 }),
});
