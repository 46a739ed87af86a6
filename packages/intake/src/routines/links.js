// Stage 7: what entries say of each other. spans.js and turns.js are parts of it.
import { spreadOverWeek } from '@selfcare/planner';
import pick from 'lodash/pick.js';
import { cite, NEARBY } from './entryList.js';
import { namesThing } from './evidence.js';
import { dateStage, settleSpans } from './spans.js';
import { joinNights, rotate, splitAlternating, takeTurns } from './turns.js';
import { wordsOf } from './vocabulary.js';
import { isTimed, says, within, without } from './when.js';
import { namesStep } from './wording.js';

const MOST_COPIES = 12;

/** The nearest entry whose title has the words of `name`, or their start: "tret" is Tretinoin. */
function entryNamed(name, entries, i) {
  const wanted = wordsOf(name).filter(
    (word) => word.length > 2 && !/^(?:regular|usual|normal)$/.test(word),
  );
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
  // "On the other nights" shows that the steps before it are at night too.
  const others = name ? [other] : before.filter(({ under }) => under.at(-1) === entry.under.at(-1));
  for (const { when } of others) if (!says(when, 'time')) when.slots = own.slots;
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

/** A pharmacy's label may have its directions first, and the medicine's name below them. */
function nameFromBelow(entries) {
  const at = entries.findIndex(({ title }) => namesStep(title));
  const name = entries[at];
  if (
    at < 1 ||
    isTimed(name.own) ||
    name.label ||
    name.line.isItem ||
    name.line.opensBlock ||
    !namesThing(name.title)
  )
    return;
  const nameless = entries.slice(0, at);
  if (!nameless.every(({ when }) => isTimed(when))) return;
  for (const entry of nameless) {
    entry.title = `${name.title}: ${entry.title}`;
    cite(entry, name.line);
  }
  name.isMerged = true;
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
  nameFromBelow(found);
  settleSpans(found, text);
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
