// Whether a line is a heading, and what it says. `around` is `{ above, next, afterNext, hasHeadings, lastHeading }`.
import { categoryNamedIn } from '../categories.js';
import { hasOnlySmallWords, namesThing, setsTime } from './evidence.js';
import {
  detailIn,
  isAsideLabel,
  isLabel,
  opensWithTiming,
  withoutBrackets,
  withoutFiller,
} from './labels.js';
import { hasLooseDays, hasLooseFrequency, hasLooseTime } from './looseWords.js';
import { scan } from './scan.js';
import { isBodyPart, isThing, wordsOf } from './vocabulary.js';
import { aspectsOf, isTimed, says } from './when.js';
import { dosesIn, isAction, isSpoken, isTalk, namesStep } from './wording.js';

const TITLE =
  /\b(?:routines?|regimen|(?<=.)plan|schedule|stack|checklist|protocol|cycling|rotation|list|program(?:me)?|instructions|rota|aftercare|my week|club)\b|^\w+['’]s (?:tablets|meds|medicines|pills)$/i;
const TOPIC =
  /^(?:teeth|nails?|oral|dental|feet|hands|fitness|exercises?|workouts?|movement|wellness|mind|health|grooming|other|misc)(?: care| hygiene)?$/i;
const TOPIC_WORD =
  /\b(?:meds|medic\w+s|supplements|supps|vitamins|exercises|\w+ ?care|stuff|update)\b/i;
const CONDITION =
  /^(?:only )?(?:if|when(?:ever)?|in case|rescue$|emergenc|flare.ups?$|(?:for|during) (?:an? )?(?:flare|breakout|emergenc|attack))/i;
const MEAL =
  /\b(?:\d{1,2} ?[a-z]{1,7} before \w+|(?:with|before|after) (?:breakfast|lunch|dinner|supper))\b/i;
const SOME_DAYS = /(?<!\b(?:at|every|each|my|the|per|a|and)|&) (?:nights?|days?):?$/i;

const LONGEST_HEADING = 300;
const NO_PRODUCTS = [undefined, 'exercise', 'body_care'];

const wordCount = (text) => text.split(' ', 40).length;

/** Whether the layout puts `next` under `line`: by Markdown's levels, an indent, or a bullet. */
export function isBelow(next, line) {
  if (!next) return false;
  if (line.level > 0) return !next.level || next.level > line.level;
  return !next.level && (next.indent > line.indent || (next.isItem && !line.isItem));
}

/** "Monday - Chest", with the exercises below it. */
function isNamedDay(line, { next }) {
  const { label, content } = line.labelled;
  const isName = wordCount(content) <= 5 && !/[,→>]/.test(content) && namesStep(scan(content).rest);
  const isAboveRun = !next.opensBlock && !next.labelled && !next.text.endsWith('.');
  const opensRun =
    line.opensBlock &&
    !line.isItem &&
    (label.when.span
      ? !namesThing(content) || !/[a-z]/.test(content)
      : !says(label.asHeading.when, 'time')) &&
    isAboveRun;
  return isName && (isBelow(next, line) || opensRun);
}

/** "Three times a day" below a medicine belongs to it, though it reads like a heading. */
function isTimingOfLineAbove(line, { above, next, hasHeadings }) {
  if (!above || above.isHeading || line.level || isBelow(next, line)) return false;
  if (line.indent > above.indent) return true;
  if (line.opensBlock || line.reading.asHeading.rest) return false;
  const { often, perDay, days, isAsNeeded } = line.reading.when;
  const isFrequency = Boolean(often || perDay || days || isAsNeeded);
  if (line.isItem) return isFrequency;
  return next.opensBlock || (isFrequency && (!hasHeadings || /^[^A-Z]/.test(line.text)));
}

/** "Morning skincare" is a heading, unless it is a bullet or has a time, and heads no list. */
function isLabelHeading(line, around) {
  const { when, asHeading } = line.reading;
  const isAmongSteps =
    !asHeading.opensWithPhrase &&
    isTimed(when) &&
    isTimed(around.next.reading.when) &&
    !around.next.labelled;
  const isStep =
    (line.isItem || when.times || isAmongSteps) &&
    !isBelow(around.next, line) &&
    withoutBrackets(asHeading.rest);
  return !isStep && !isTimingOfLineAbove(line, around);
}

/** A bullet is a heading if what is below it is steps, and not its own details. */
function isGroupOfItems(line, { next }) {
  if (line.level || !isBelow(next, line)) return false;
  if (!withoutFiller(line.text)) return true;
  if (next.labelled) return namesStep(scan(next.labelled.content).rest);
  const { when, rest } = next.reading;
  return isTimed(when) && namesStep(rest) && !isSpoken(rest);
}

/** "Workout B (Wed)" is a heading if "Workout A (Mon)" was one. */
function isLike(heading, { text, reading: { asHeading } }) {
  if (!heading?.aspects.length) return false;
  const [own, others] = [text, heading.text].map((each) => wordsOf(withoutBrackets(each)));
  const isWordedAlike =
    own.length === others.length && (own[0] === others[0] || own.at(-1) === others.at(-1));
  return isWordedAlike && `${heading.aspects}` === `${aspectsOf(asHeading.when)}`;
}

/** A short line with no mark of its own, such as "Hair" or "My winter plan". */
function isPlainHeading(line, { above, next, afterNext, hasHeadings, lastHeading }) {
  const { text, opensBlock, reading } = line;
  if (isAsideLabel(text) && isBelow(next, line)) return true;
  if (/[.!?]$|\w{3}[.?] |: |→|->/.test(text) || wordCount(text) > 10 || isTalk(text)) return false;
  if (above?.isItem && !opensBlock && line.indent > above.indent) return false;
  if (TITLE.test(text) || isAsideLabel(text)) return true;
  // "Meds" among other plain lines is a step.
  const isAmongSteps =
    !opensBlock &&
    !above.isHeading &&
    !isBelow(next, line) &&
    !isTimed(next.reading.when) &&
    /[a-z]/.test(text);
  if (!withoutFiller(text)) return !isAmongSteps;
  if (TOPIC.test(text) && opensBlock && !next.opensBlock) return true;
  if (line.isBold && !next.isBold && !detailIn(next.text)) return true;

  const hasDose = dosesIn(text).length > 0;
  if (isBelow(next, line)) {
    const endsRun = !opensBlock && !above.isItem && !above.isHeading && hasDose;
    const isInsideNumbering = above?.isNumbered && next.isNumbered && next.number !== 1;
    if (!endsRun && !isInsideNumbering) return true;
  }
  if (hasDose) return false;
  // Where other blocks open with a heading, so does one whose first words name no product.
  const opensRun =
    opensBlock && !next.opensBlock && namesStep(next.reading.rest) && !detailIn(next.text);
  // "02 TREAT", with its product below it.
  if (
    opensRun &&
    !/[a-z]/.test(text) &&
    /^[A-Z][a-z]/.test(next.text) &&
    !isTimed(reading.when) &&
    !isAction(next.text) &&
    namesThing(next.text.split('. ', 1)[0])
  )
    return true;
  if (isLike(lastHeading, line) && !next.opensBlock) return true;
  // "Weekly musts" says when, and names nothing to do.
  if (
    opensRun &&
    opensWithTiming(reading) &&
    !says(next.reading.when, 'time') &&
    !reading.when.times
  )
    return true;
  // "Upper body (Mon/Thu)" heads the lines below it, but "Retinol (Mon/Thu)" does not.
  if (isTimed(reading.when)) {
    const isProduct = !NO_PRODUCTS.includes(categoryNamedIn(text));
    return (
      opensRun &&
      Boolean(reading.when.weekdays) &&
      text.endsWith(')') &&
      !isProduct &&
      !isTimed(next.reading.when)
    );
  }
  if (above)
    return (
      hasHeadings && opensRun && !above.isHeading && wordCount(text) < 5 && !categoryNamedIn(text)
    );
  // The first line is a title if it stands apart, or is the only one that does not say when.
  if (wordCount(text) > 2 && next.opensBlock && afterNext && !afterNext.opensBlock) return true;
  const isTopic = (TOPIC_WORD.test(text) || isBodyPart(wordsOf(text)[0])) && !isAction(text);
  if (
    isTopic &&
    !wordsOf(text)
      .slice(1)
      .some((word) => isThing(word) && !TOPIC_WORD.test(word)) &&
    (next.opensBlock || isTimed(next.reading.when))
  )
    return true;
  const isAboveTimed =
    [next, afterNext].every(
      (each) => each && isTimed(each.reading.when) && namesStep(each.reading.rest),
    ) &&
    !(namesThing(text) && categoryNamedIn(text)) &&
    wordCount(text) > 1;
  return Boolean(
    next.labelled ||
    isLabel(next.reading) ||
    isAboveTimed ||
    (next.opensBlock && /^my /i.test(text)),
  );
}

/** "I do these every other night.", above a list that has not begun yet. */
const introducesList = ({ reading: { when, rest }, opensBlock }, { above, next }) =>
  isTimed(when) &&
  (hasOnlySmallWords(rest) || /^(?:i )?(?:do|take|use) (?:these|the following) /i.test(rest)) &&
  (!above || above.isHeading || (opensBlock && next.isItem && !next.opensBlock)) &&
  !(next.number > 1) &&
  namesStep(next.reading.rest);

/** "My evenings are simple.", above steps that name no time of day. */
const introducesTime = ({ text, reading }, { next }) =>
  isTalk(text) &&
  setsTime(reading) &&
  wordCount(text) < 12 &&
  !next.labelled &&
  !says(next.reading.when, 'time') &&
  !next.opensBlock;

/** "Getting used to retinol", with "Weeks 1-2: once a week" below it. */
const isAboveStages = ({ text, reading }, { next }) =>
  isTalk(text) &&
  namesThing(reading.rest) &&
  Boolean(next.labelled?.label.when.span) &&
  !namesStep(scan(next.labelled.content).rest);

export function isHeading(line, around) {
  if (line.isRow || line.isAside || line.text.length > LONGEST_HEADING || !around.next)
    return false;
  if (line.text.endsWith(':')) return true;
  if (/^\*[^* ][^*]*$/.test(line.source) && isTimed(line.reading.when)) return false;
  if (line.labelled) return isNamedDay(line, around);
  if (line.level && !line.isNumbered) return true;
  if (isLabel(line.reading)) return isLabelHeading(line, around);
  if (
    !line.isItem &&
    (introducesList(line, around) || introducesTime(line, around) || isAboveStages(line, around))
  )
    return true;
  return line.isItem ? isGroupOfItems(line, around) : isPlainHeading(line, around);
}

/** In "My winter routine" and "6 month update", a word of time is said of the whole text. */
const isGeneral = (words) =>
  TITLE.test(words) ||
  (!hasLooseFrequency(words.toLowerCase()) &&
    (isTalk(words) || /\b(?:update\w*|as of|this year|ago)\b/i.test(words)));

function whenOf({ text, asHeading }, words) {
  const when =
    (isGeneral(words) || withoutFiller(words)) &&
    !isTimed(asHeading.when) &&
    !asHeading.when.isStopped
      ? {}
      : asHeading.when;
  if (CONDITION.test(words) || when.isOccasional || when.isOnCondition)
    return { ...when, isAsNeeded: true, isOccasional: false };
  // "Retinol nights" and "Actives (alternate)" are only some days, and do not say which.
  const isOfSomeDays =
    withoutFiller(words) &&
    !isGeneral(words) &&
    (SOME_DAYS.test(text) || hasLooseDays(words.toLowerCase(), when));
  const namesNone = aspectsOf(when).every((aspect) => aspect === 'time');
  if (isOfSomeDays && namesNone) return { ...when, follows: {} };
  return isOfSomeDays && (hasLooseFrequency(words) || /^(?:to|until|till) /i.test(words))
    ? { ...when, isUnclear: true }
    : when;
}

/** `words` is what it says besides when, such as the `remark` "Chest" in "Monday - Chest". */
export function headingOf(line, reading, remark) {
  const words = reading.asHeading.rest;
  const when = { ...(!line.labelled && line.pictured), ...whenOf(reading, words) };
  return {
    line,
    when,
    aspects: aspectsOf(when),
    text: reading.text.replace(/:$/, ''),
    words:
      remark ??
      (withoutFiller(words) && !hasOnlySmallWords(words) && (!isTalk(words) || namesThing(words))
        ? words
        : ''),
    hasLooseTime: hasLooseTime(words.toLowerCase(), when) && !isGeneral(words),
    meal: MEAL.exec(reading.text)?.[0],
    isTitle: TITLE.test(words),
    isAside: Boolean(when.isStopped) || (isAsideLabel(words) && !when.often),
  };
}
