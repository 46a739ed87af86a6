// Whether a line is a heading, and what it says. `around` is `{ above, next, afterNext, hasHeadings }`.
import { categoryNamedIn } from '../categories.js';
import { detailIn, isAsideLabel, isLabel, withoutBrackets, withoutFiller } from './labels.js';
import { scan } from './scan.js';
import { aspectsOf, isTimed, says } from './when.js';
import { dosesIn, hasLooseTiming, isSpoken, isTalk, namesStep } from './wording.js';

const TITLE =
  /\b(?:routines?|regimen|plan|schedule|stack|checklist|protocol|cycling|rotation|list|program(?:me)?|instructions|aftercare|my week|club)\b|^\w+['’]s (?:tablets|meds|medicines|pills)$/i;
const TOPIC =
  /^(?:teeth|nails?|oral|dental|feet|hands|fitness|exercises?|workouts?|movement|wellness|mind|health|grooming|other|misc)(?: care| hygiene)?$/i;
const CONDITION =
  /^(?:only )?(?:if|when(?:ever)?|in case|(?:for|during) (?:an? )?(?:flare|breakout|emergenc|attack))/i;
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
    line.opensBlock && !line.isItem && !says(label.asHeading.when, 'time') && isAboveRun;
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
  const isStep =
    (line.isItem || when.times) && !isBelow(around.next, line) && withoutBrackets(asHeading.rest);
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

/** A short line with no mark of its own, such as "Hair" or "My winter plan". */
function isPlainHeading(line, { above, next, afterNext, hasHeadings }) {
  const { text, opensBlock, reading } = line;
  if (/[.!?]$|: |→|->/.test(text) || wordCount(text) > 10 || isTalk(text)) return false;
  if (above?.isItem && !opensBlock && line.indent > above.indent) return false;
  if (TITLE.test(text) || isAsideLabel(text) || !withoutFiller(text)) return true;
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
  // The first line is a title if it is the only one that does not say when.
  const isAboveTimed =
    [next, afterNext].every(
      (each) => each && isTimed(each.reading.when) && namesStep(each.reading.rest),
    ) &&
    !categoryNamedIn(text) &&
    wordCount(text) > 1;
  return Boolean(
    next.labelled ||
    isLabel(next.reading) ||
    isAboveTimed ||
    (next.opensBlock && /^my /i.test(text)),
  );
}

export function isHeading(line, around) {
  if (line.isRow || line.isAside || line.text.length > LONGEST_HEADING || !around.next)
    return false;
  if (line.text.endsWith(':')) return true;
  if (line.labelled) return isNamedDay(line, around);
  if (line.level && !line.isNumbered) return true;
  if (isLabel(line.reading)) return isLabelHeading(line, around);
  return line.isItem ? isGroupOfItems(line, around) : isPlainHeading(line, around);
}

function whenOf({ text, asHeading: { when } }, words) {
  if (CONDITION.test(words) || when.isOccasional)
    return { ...when, isAsNeeded: true, isOccasional: false };
  // "Retinol nights" and "Actives (alternate)" are only some days, and do not say which.
  const isOfSomeDays =
    withoutFiller(words) && !TITLE.test(words) && (SOME_DAYS.test(text) || hasLooseTiming(words));
  const namesNone = aspectsOf(when).every((aspect) => aspect === 'time');
  return isOfSomeDays && namesNone ? { ...when, follows: {} } : when;
}

/** `words` is what it says besides when, such as the `remark` "Chest" in "Monday - Chest". */
export function headingOf(line, reading, remark) {
  const words = reading.asHeading.rest;
  const when = whenOf(reading, words);
  return {
    line,
    when,
    aspects: aspectsOf(when),
    text: reading.text.replace(/:$/, ''),
    words: remark ?? (withoutFiller(words) && !isTalk(words) ? words : ''),
    meal: MEAL.exec(reading.text)?.[0],
    isTitle: TITLE.test(words),
    isAside: Boolean(when.isStopped) || isAsideLabel(words),
  };
}
