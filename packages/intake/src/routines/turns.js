// Steps that take turns.
import groupBy from 'lodash/groupBy.js';
import { NEARBY } from './entryList.js';
import { every } from './phrases/frequency.js';
import { says, within, without } from './when.js';
import { namesStep } from './wording.js';

const ALTERNATING =
  /\(?\b(?:alternat(?:e|es|ing|ed)|rotat(?:e|ing|ion)|switch(?:ing)? between)\b(?: (?:nights|days|between))?\)?:?/i;
const BETWEEN = /,? (?:and|with|or|&|vs\.?) | ?\/ ?|, /;

export function takeTurns(entries) {
  entries.forEach((entry, i) => {
    const turn = { first: i + 1, last: i + 1, length: entries.length };
    entry.when = { ...without(entry.when, 'days'), alternates: false, turn };
  });
}

/** "Alternate retinol and acid" is two steps that take turns. */
export function splitAlternating(entry, i, entries) {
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
export function rotate(entries) {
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

/** "Night 3: balm" and "Night 4: balm" are one step, on two nights of the turn. */
export function joinNights(entry, i, entries) {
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

export const turnSchedule = ({ first, last, length }) => ({
  ...every(length, 'day'),
  ...(last > first && { daysOn: last - first + 1 }),
});
