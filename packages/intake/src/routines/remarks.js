// Stage 6: what the text's remarks say of its steps. "The acid is only on Sundays" is followed, since
// all its words are accounted for. "I never use the acid on the same night" makes the reader ask.
import isEqual from 'lodash/isEqual.js';
import uniq from 'lodash/uniq.js';
import { cite, NEARBY } from './entryList.js';
import { namesNothing } from './evidence.js';
import { hasLooseFrequency } from './looseWords.js';
import { scan } from './scan.js';
import {
  isBodyPart,
  isForm,
  isManner,
  isNegation,
  isSmallWord,
  oneOf,
  wordsOf,
} from './vocabulary.js';
import { isTimed, says, timingOf, within } from './when.js';
import { headOf } from './wording.js';

// The past, a question, and what to do if things go badly do not change the plan.
const isBesideThePlan = oneOf(`ago been could had i've if may might missed since started stopped
  tried unless was were would`);
const isEnd = oneOf('discontinue finish stop');

const KEY_LENGTH = 4;
const keyOf = (word) => word.slice(0, KEY_LENGTH);
const isSameWord = (a, b) => a.startsWith(b) || b.startsWith(a);

const namingWordsOf = (text) =>
  uniq(wordsOf(text)).filter(
    (word) => /^\D../.test(word) && !isSmallWord(word) && !isManner(word) && !isBodyPart(word),
  );

/** Returns a function that finds the entries with a word in their name: "tret" finds Tretinoin. */
function indexOf(entries) {
  const byKey = new Map();
  for (const entry of entries) {
    for (const word of namingWordsOf(headOf(entry.title).slice(0, 100))) {
      const held = byKey.get(keyOf(word)) ?? [];
      byKey.set(keyOf(word), [...held.slice(-NEARBY), { word, entry }]);
    }
  }
  return (wanted) =>
    (byKey.get(keyOf(wanted)) ?? [])
      .filter(({ word }) => isSameWord(word, wanted))
      .map(({ entry }) => entry);
}

/** The entries that the words name, and the words that name none. "Cream" names only the one cream. */
function namedIn(rest, entriesWith) {
  const found = namingWordsOf(rest).map((word) => ({ word, entries: entriesWith(word) }));
  const byName = found.filter(({ word }) => !isForm(word)).flatMap(({ entries }) => entries);
  const byForm = found.find(({ entries }) => entries.length === 1)?.entries ?? [];
  return {
    named: byName.length > 0 ? uniq(byName) : byForm,
    otherWords: found.filter(({ entries }) => entries.length === 0).map(({ word }) => word),
  };
}

function agrees({ outer, own }, said) {
  const when = { often: [{ kind: 'daily' }], ...within(outer, own) };
  if (when.perDay?.[0] > 1) when.slots ??= ['morning', 'evening'];
  when.perDay ??= [when.slots?.length ?? 1];
  return Object.entries(said).every(([fact, value]) =>
    Array.isArray(value)
      ? value.every((each) => when[fact]?.some((held) => isEqual(held, each)))
      : isEqual(value, when[fact]),
  );
}

/** With no name, a remark is about the step that it stands with, or else about the list above it. */
function meantBy({ entry, entryCount }, rest, entries) {
  if (entry) return [entry];
  if (!namesNothing(rest)) return [];
  const near =
    entryCount > 0
      ? entries.slice(Math.max(0, entryCount - NEARBY), entryCount).reverse()
      : entries.slice(0, NEARBY);
  return near.filter(({ under }) => under.at(-1) === near[0].under.at(-1));
}

function heed(sentence, remark, { entries, entriesWith }) {
  const {
    when: { follows, ...when },
    rest,
  } = scan(sentence);
  const words = wordsOf(rest);
  const isNegated = words.some(isNegation);
  const isLoose =
    (isNegated && /\b(?:days|nights) (?:i|you|when|that)\b/i.test(sentence)) ||
    hasLooseFrequency(rest) ||
    (words.some(isEnd) && /\d/.test(sentence));
  if (!(isTimed(when) || isLoose) || sentence.endsWith('?') || words.some(isBesideThePlan)) return;

  const said = isNegated ? { ...(when.weekdays && { exceptDays: when.weekdays }) } : timingOf(when);
  const { named, otherWords } = namedIn(rest, entriesWith);
  const meant = named.length > 0 ? named : meantBy(remark, rest, entries);
  if (
    !isLoose &&
    (isTimed(said)
      ? meant[named.length > 0 ? 'some' : 'every']((entry) => agrees(entry, said))
      : !says(when, 'days') && !when.span)
  )
    return;

  const isClear =
    named.length === 1 &&
    !remark.isUnderAside &&
    otherWords.every(isNegation) &&
    !says(named[0].own, 'days') &&
    says(said, 'days');
  remark.isFollowed = isClear && sentence === (remark.text ?? remark.line.text);
  for (const entry of meant) {
    if (isClear) entry.own = within(entry.own, said);
    else entry.doubt ??= { otherwise: said, line: named.length === 0 && remark.line };
    cite(entry, remark.line);
  }
}

/** Changes the entries that a remark is about, or gives them a `doubt`. */
export function heedRemarks({ entries, skipped, noted }) {
  const entriesWith = indexOf(entries);
  for (const remark of [...skipped, ...noted]) {
    for (const sentence of (remark.text ?? remark.line.text).split(/(?<=[.!?]) /))
      heed(sentence, remark, { entries, entriesWith });
  }
}
