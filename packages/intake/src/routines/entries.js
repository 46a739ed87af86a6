// Stage 5: the outline into entries. A line is an aside, a detail of the step above it, or steps.
import { clausesOf } from './clauses.js';
import { cite, EntryList } from './entryList.js';
import { namesNothing, namesThing } from './evidence.js';
import { detailIn, hasOwnLabel, isAsideLabel } from './labels.js';
import { readSentences } from './sentences.js';
import { continued } from './stages.js';
import { combined, isTimed } from './when.js';
import { dosesIn, isAboutList, isAction, isAdvice, isShort, isTalk, namesStep } from './wording.js';

const LONGEST_INTRODUCTION = 6;

const isUnderSameHeading = (entry, { under }) =>
  Boolean(entry) && entry.under.at(-1) === under.at(-1);

/** Whether a line only describes the step above it. */
function describes(last, node, [{ when, rest }, next]) {
  const { line, label } = node;
  if (!isUnderSameHeading(last, node) || !last.isOpen || label) return false;
  if (line.isDetail) return true;
  const named = rest || next?.rest || '';
  if (isTimed(when) && namesStep(named) && (!isTalk(named) || isAction(named))) return false;

  const above = last.line;
  // Below a medicine and its directions, "3 refills left" is about that medicine.
  const isRecord =
    last.sources.length > 1 || (hasOwnLabel(line.text) && dosesIn(last.title).length > 0);
  if (isRecord && !line.opensBlock && !line.isItem && !isTimed(when) && !namesThing(line.text))
    return true;
  const isIndented = line.indent > above.indent + 1;
  const isBelowItem = above.isItem && !above.isRow && !line.isItem && !line.opensBlock;
  const isBelowHeading = last.isOfHeading || (above.level > 0 && !line.level);
  return isIndented || isBelowHeading || isBelowItem;
}

/** After "When:", even "Evening meal" is a time. */
const asTiming = (clause) => ({
  ...clause,
  ...(!isTimed(clause.when) && clause.asHeading),
  saysWhen: true,
});

/** A detail's directions go to the step above, and its other words into that step's note. */
function readDetail({ line }, { content, saysWhen }, list) {
  let entry = list.last;
  for (const clause of clausesOf(content)) {
    const { when, rest } = clause;
    const saysSomething = isTimed(when) || when.waitSeconds || when.isStopped || when.isLimit;
    if (saysWhen || (saysSomething && !namesStep(rest) && !isAdvice(rest))) {
      const next = continued(entry, saysWhen ? asTiming(clause) : clause, false);
      if (next) entry = list.add(next);
    } else list.note(entry, line, clause);
    cite(entry, line);
  }
}

/** Is "Twice a week", below a list of bullets, said of the last or of all? remarks.js will ask. */
function mayBeAboutList(node, clauses, { entries }, next) {
  const { line, label } = node;
  const isBareItem = (entry) =>
    isUnderSameHeading(entry, node) && entry.line.isItem && entry.sources.length === 1;
  const isBelowList =
    [entries.at(-1), entries.at(-2)].every(isBareItem) && line.indent <= entries.at(-1).line.indent;
  const isLast = !next?.line.isItem || next.line.opensBlock;
  return (
    isBelowList &&
    isLast &&
    !line.isItem &&
    !label &&
    isTimed(clauses[0].when) &&
    clauses.every(({ rest }) => namesNothing(rest))
  );
}

const saysWhen = (node) => (node?.heading ?? node?.label)?.aspects.length > 0;

/** What comes before the first heading that says when, and says nothing of when itself. */
function isIntroduction({ line, label, text }, clauses, next) {
  if (line.isItem || label || clauses.some(({ when }) => isTimed(when))) return false;
  // A name with "Week 1: 2 drops" below it is a step.
  if (next?.label && !namesStep(clausesOf(next.text)[0].rest)) return false;
  if (namesThing(text) && isShort(text) && !isTalk(text)) return false;
  return saysWhen(next) || /[.!:]/.test(text) || !line.isListed;
}

function readLine(node, list, { next, mayIntroduce }) {
  const { line, under, text } = node;
  const isUnderAside = line.isAside || under.some(({ isAside }) => isAside);
  const detail = detailIn(text);
  const isLooseNote =
    (line.opensBlock ||
      (line.indent <= list.last?.line.indent && list.last.line.isItem && !line.isRow)) &&
    /^(?:note|tip)/i.test(text);
  if (detail && isUnderSameHeading(list.last, node) && !isUnderAside && !isLooseNote) {
    return readDetail(node, detail, list);
  }
  if (isUnderAside || (text.includes(':') && isAsideLabel(text.split(':', 1)[0])))
    return list.skip(
      line,
      null,
      under.some(({ isAside, text: words }) => isAside && !/note|rule/i.test(words)),
    );

  const clauses = clausesOf(detail?.saysWhen ? detail.content : text);
  const [{ when, rest }] = clauses;
  if (list.last && isTimed(when) && isAboutList(rest, line.isItem || !list.last.line.isItem))
    return list.sayOfList(line, clauses.map((clause) => clause.when).reduce(combined));
  if (
    line.source.startsWith('*') &&
    isTimed(when) &&
    !namesStep(rest) &&
    list.sayOfStarred(line, when)
  )
    return;
  if (mayBeAboutList(node, clauses, list, next)) return list.skip(line);
  if (describes(list.last, node, clauses)) return readDetail(node, { content: text }, list);
  if (mayIntroduce && isIntroduction(node, clauses, next)) return list.skip(line);
  return readSentences(node, clauses, list);
}

/** `{ entries, skipped }`: see entryList.js. */
export function entriesOf(outline) {
  const list = new EntryList();
  const first = outline.findIndex(saysWhen);
  const opensRoutine = outline[first]?.heading || outline[first]?.label.when.slots;
  const introductionEnd = opensRoutine ? Math.min(first, LONGEST_INTRODUCTION) : 0;
  outline.forEach((node, i) => {
    const next = outline[i + 1];
    if (!node.heading) readLine(node, list, { next, mayIntroduce: i < introductionEnd });
    // "Twice a week" with nothing below it may be said of the step above.
    else if (
      list.last?.isOpen &&
      node.heading.when.often &&
      !node.line.opensBlock &&
      !next.line.isItem &&
      !node.line.text.endsWith(':') &&
      next.line.opensBlock
    )
      list.noted.push({ line: node.line, entry: list.last });
  });
  return list;
}
