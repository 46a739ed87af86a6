// Stage 3: which headings each line stands under.
import { categoryNamedIn } from '../categories.js';
import { headingOf, isBelow, isHeading } from './headings.js';
import { splitAtLabel, splitBeforeLabels, withoutNameLabel } from './labels.js';
import { scan } from './scan.js';
import { isAction, isSpoken } from './wording.js';

const DEEPEST = 8;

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
  if (aspects.length === 0)
    return open.aspects.length > 0 && !line.opensBlock && !categoryNamedIn(text);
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
  const endsWithBlock = heading.isInline || (heading.isAside && !own.level);
  return endsWithBlock && heading.hasSteps && line.opensBlock;
}

function noteLineUnder(heading, line, label) {
  heading.hasLines = true;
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
  splitBeforeLabels(withoutNameLabel(line)).map((text, i) => ({
    ...line,
    text,
    opensBlock: line.opensBlock && i === 0,
    reading: scan(text),
    labelled: splitAtLabel(text),
  }));

/**
 * Each line as `{ line, heading }` or as `{ line, under, label?, text }`, where `under` lists the
 * headings above it, and `label` is the heading at its own start.
 */
export function outlineOf(plainLines) {
  const lines = plainLines.flatMap(scanned);
  let [open, hasHeadings] = [[], false];
  return lines.map((line, i) => {
    const [above, next, { labelled }] = [lines[i - 1], lines[i + 1], line];
    const ended = open.findIndex((heading) => ends(heading, line));
    if (ended >= 0) open = open.slice(0, ended);

    line.isHeading = isHeading(line, { above, next, afterNext: lines[i + 2], hasHeadings });
    if (line.isHeading) {
      const heading = headingOf(line, labelled?.label ?? line.reading, labelled?.content);
      open = [...openAbove(heading, open), heading];
      hasHeadings ||= heading.aspects.length > 0;
      return { line, heading };
    }

    const label = labelled && headingOf(line, labelled.label);
    const under = label && !line.isItem ? openAbove(label, open) : open;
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
