// Stage 3: which headings each line stands under.
import { categoryNamedIn } from '../categories.js';
import { headingOf, isBelow, isHeading } from './headings.js';
import {
  hasOwnLabel,
  isLabel,
  splitAtLabel,
  splitBeforeLabels,
  withoutNameLabel,
} from './labels.js';
import { scan } from './scan.js';
import { isTimed } from './when.js';
import { isAction, isSpoken, namesStep } from './wording.js';

const DEEPEST = 8;
const LONGEST_ITEM = 50;

/** "PM" takes the place of "AM", "Tuesday" of "Monday", and "Hair" of "Skin". */
function replaces(heading, open) {
  const isShared = (aspect) => heading.aspects.includes(aspect);
  if (open.aspects.length === 0) return heading.aspects.length === 0 && !open.line.level;
  return open.isTitle
    ? heading.isTitle && open.aspects.some(isShared)
    : open.aspects.every(isShared);
}

/** Whether a new heading goes on below `open`, which already has steps of its own. */
function goesOnBelow(heading, open) {
  const { line, aspects, when, text } = heading;
  if (line.isItem && !open.line.isItem) return true;
  if (open.isAside) return false;
  if (aspects.length > 0 && open.labelAspects === aspects.join()) return true;
  if (aspects.length === 0)
    return (
      open.aspects.length > 0 &&
      !line.opensBlock &&
      !categoryNamedIn(text) &&
      !/^(?:extra|other|misc)/i.test(text)
    );
  if (open.aspects.join() === 'time') return Boolean(when.weekdays || when.span || when.follows);
  return (
    aspects.join() === 'time' && !line.opensBlock && Boolean(open.when.weekdays || open.when.span)
  );
}

/** The headings that stay open above a new one. Layout decides first, and then what they say. */
function openAbove(heading, open) {
  const { level, indent } = heading.line;
  const isOutranked = ({ line }) =>
    level ? !line.level || line.level >= level : line.indent > indent;
  const isHigher = ({ line }) => line.indent < indent || (line.level > 0 && level > 0);
  const ranked = open.filter((each) => !isOutranked(each));

  const isFirstBelow = heading.aspects.length === 0 && !open.at(-1)?.hasLines;
  const replaced = isFirstBelow
    ? -1
    : ranked.findLastIndex((each) => !isHigher(each) && replaces(heading, each));
  const kept = replaced < 0 ? ranked : ranked.slice(0, replaced);
  const last = kept.at(-1);
  const isOver =
    last?.hasSteps && !isHigher(last) && !last.line.level && !goesOnBelow(heading, last);
  return (isOver ? kept.slice(0, -1) : kept).slice(-DEEPEST);
}

/** A bullet that is a heading ends at the next such bullet, and a label or an aside with its block. */
function ends(heading, line) {
  const own = heading.line;
  const isNextItem =
    own.isItem &&
    !own.level &&
    line.isItem &&
    line.indent <= own.indent &&
    line.isNumbered === own.isNumbered;
  if (isNextItem && (heading.hasIndented || own.isNumbered)) return true;
  // A sentence of its own, below a list for Sundays, is not about Sundays.
  const { when } = line.reading;
  const isApart =
    line.opensBlock &&
    heading.hasRun &&
    !line.isItem &&
    !own.level &&
    !heading.isTitle &&
    !line.labelled;
  const isOnSomeDays = heading.aspects.some((aspect) => aspect !== 'time');
  if (isApart && isTimed(when) && !isLabel(line.reading) && (isOnSomeDays || when.perDay))
    return true;
  // After "PM: cream", "Before the gym: creatine" is not in the evening.
  if (
    heading.isInline &&
    !line.isItem &&
    !line.labelled &&
    hasOwnLabel(line.text) &&
    !heading.hasLines
  )
    return true;
  const endsWithBlock = heading.isInline || (heading.isAside && !own.level);
  return endsWithBlock && heading.hasSteps && line.opensBlock;
}

function noteLineUnder(heading, line, label) {
  if (!heading.hasLines) heading.labelAspects = label?.aspects.join();
  heading.hasLines = true;
  heading.hasRun ||= line.isItem || !line.opensBlock;
  heading.hasSteps ||= !label || heading.aspects.length > 0;
  heading.hasIndented ||= line.indent > heading.line.indent;
}

/** "PM: cleanser" also heads the lines that follow it. */
const headsNextLines = (label, line, next) =>
  !line.isItem && (isBelow(next, line) || (label.when.slots && label.aspects.length === 1));

const isSentence = ({ reading: { rest }, isItem, text }) =>
  isSpoken(rest) ||
  /[,.] (?:i|we) [a-z]/i.test(rest) ||
  (!isItem && isAction(rest) && /[.!]$/.test(text));

const scanned = (line) =>
  splitBeforeLabels(withoutNameLabel(line)).map((text, i, parts) => ({
    ...line,
    source: parts.length > 1 ? text : line.source,
    text,
    opensBlock: line.opensBlock && i === 0,
    reading: scan(text),
    labelled: splitAtLabel(text),
  }));

/** A bullet is in a list, and so is a plain line among others like it, but not one below bullets. */
function isListed(line, above, next, hasEmptyLines) {
  if (line.isItem || line.level) return true;
  const isSpacedOut = hasEmptyLines && line.text.length < LONGEST_ITEM;
  if (hasOwnLabel(line.text) || /[!?]$/.test(line.text)) return false;
  const hasLineAbove = above && (!line.opensBlock || isSpacedOut || above.isHeading);
  const hasLineBelow = next && (!next.opensBlock || isSpacedOut);
  return hasLineAbove ? !above.isItem || above.isHeading : (!above && !next) || hasLineBelow;
}

/**
 * Each line as `{ line, heading }` or as `{ line, under, label?, text }`, where `under` lists the
 * headings above it, and `label` is the heading at its own start.
 */
export function outlineOf(plainLines) {
  const lines = plainLines.flatMap(scanned);
  const hasEmptyLines = lines.filter(({ opensBlock }) => opensBlock).length > lines.length * 0.7;
  let [open, hasHeadings] = [[], false];
  return lines.map((line, i) => {
    const [above, next, { labelled }] = [lines[i - 1], lines[i + 1], line];
    const ended = open.findIndex((heading) => ends(heading, line));
    if (ended >= 0) open = open.slice(0, ended);

    line.isHeading = isHeading(line, {
      above,
      next,
      afterNext: lines[i + 2],
      hasHeadings,
      lastHeading: open.at(-1),
    });
    if (line.isHeading) {
      const heading = headingOf(line, labelled?.label ?? line.reading, labelled?.content);
      open = [...openAbove(heading, open), heading];
      hasHeadings ||= heading.aspects.length > 0;
      return { line, heading };
    }

    line.isListed = isListed(line, above, next, hasEmptyLines);
    const label = labelled && headingOf(line, labelled.label);
    const isStage = label?.when.span && !namesStep(scan(labelled.content).rest);
    const under =
      label && !line.isItem && !(isStage && !open.at(-1)?.isInline) ? openAbove(label, open) : open;
    if (under.length > 0) noteLineUnder(under.at(-1), line, label);
    const heads = label && headsNextLines(label, line, next);
    open = heads ? [...under, Object.assign(label, { isInline: true, hasSteps: true })] : under;
    return {
      line,
      under,
      label,
      text: labelled?.content ?? line.text,
      isSentence: isSentence(line),
    };
  });
}
