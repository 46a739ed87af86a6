// Whether some words are a thing to do at all. The reader counts what speaks for it, and against.
import { remembered } from './memory.js';
import {
  isBodyPart,
  isManner,
  isNegation,
  isOfSentence,
  isSmallWord,
  isThing,
  wordsOf,
} from './vocabulary.js';
import { says } from './when.js';
import { dosesIn, headOf, isAction, nameIn, namesStep } from './wording.js';

const LONGEST_NAME = 9;
// An order with a verb that the reader does not know: "Fill in your diary".
const ORDER = /^[a-z]{2,9}(?<!ed|ing|s)(?: (?:in|up|out|off|on))? (?:the|your) /i;
const SETS = /\d ?x ?\d|\d (?:sets|reps)/i;

/** Whether the words have a dose, or a word for something that people use or do. */
export const namesThing = remembered(
  (rest) => wordsOf(rest).some(isThing) || dosesIn(rest).length > 0 || SETS.test(rest),
);

export const hasOnlySmallWords = (rest) => wordsOf(rest).every(isSmallWord);

export const namesNothing = (rest) =>
  wordsOf(rest).every((word) => isSmallWord(word) || isNegation(word));

/** "Both eyes", "rinsed well" and "neck" say more of a step, where they follow one. */
export const isDescription = (rest) =>
  !namesThing(rest) &&
  (hasOnlySmallWords(rest) ||
    wordsOf(headOf(rest)).some((word) => isManner(word) || isBodyPart(word) || isOfSentence(word)));

/** Whether the words tell someone what to do. The "is" of "Sunday is for masks" does not. */
export const isDeed = (rest) =>
  (isAction(rest) && !/^(?:is|are)\b/i.test(rest)) ||
  (ORDER.test(rest) && namesStep(rest) && !wordsOf(rest).some(isOfSentence));

/** "My evenings are simple" says what time of day the next words are about. */
export const setsTime = ({ text, asHeading: { when, rest } }) =>
  Boolean(when.slots) &&
  !says(when, 'days') &&
  !namesThing(rest) &&
  !/\b(?:not|never|nothing|but|by)\b|n['’]t/i.test(text);

export function readsLikeTalk(rest) {
  const words = wordsOf(headOf(nameIn(rest)));
  const isPastVerb = (word, i) =>
    i > 0 && /^.{3,}[^e]ed$/.test(word) && !words.slice(i + 1, i + 3).some(isThing);
  return (
    words.length > LONGEST_NAME ||
    words.some(isOfSentence) ||
    (!isAction(rest) && words.some(isPastVerb))
  );
}

/** Above 0 the words are a step, and below 0 they are none. `isListed` if they stand in a list. */
export function weightOf({ rest, when, isListed }) {
  if (hasOnlySmallWords(rest)) return 0;
  const saysWhen = says(when, 'time') || says(when, 'days') || says(when, 'cycle');
  const signs = [namesThing(rest), isDeed(rest), saysWhen, isListed];
  return signs.filter(Boolean).length - Number(readsLikeTalk(rest));
}
