// Stage 5: the outline into entries. A line is an aside, a detail of the step above it, or steps.
import { clausesOf } from './clauses.js';
import { cite, EntryList } from './entryList.js';
import { detailIn, isAsideLabel } from './labels.js';
import { readSentences } from './sentences.js';
import { continued } from './stages.js';
import { combined, isTimed, says } from './when.js';
import { hasLooseTiming, isAboutList, isAction, isAdvice, isTalk, namesStep } from './wording.js';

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
  const isIndented = line.indent > above.indent + 1;
  const isBelowItem = above.isItem && !above.isRow && !line.isItem && !line.opensBlock;
  const isBelowHeading = last.isOfHeading || (above.level > 0 && !line.level);
  return isIndented || isBelowHeading || isBelowItem;
}

/** After "When:", even "Evening meal" is a time, and words that are none make the step unsure. */
const asTiming = (clause) =>
  isTimed(clause.when)
    ? clause
    : {
        ...clause,
        when: { ...clause.asHeading.when, isUnclear: hasLooseTiming(clause.asHeading.rest) },
      };

/** A detail's directions go to the step above, and its other words into that step's note. */
function readDetail({ line }, { content, saysWhen }, list) {
  let [entry, wasNote] = [list.last, false];
  for (const clause of clausesOf(content)) {
    const { when, rest, text, joinedBy } = clause;
    const saysSomething = isTimed(when) || when.waitSeconds || when.isStopped;
    const isDirection = saysWhen || (saysSomething && !namesStep(rest) && !isAdvice(rest));
    if (isDirection) {
      const next = continued(entry, saysWhen ? asTiming(clause) : clause, false);
      if (next) entry = list.add(next);
    } else {
      entry.notes.push(wasNote ? entry.notes.pop() + joinedBy + text : text);
      if (when.often && !says(entry.own, 'days'))
        entry.own = combined(entry.own, { ...when, isUnclear: true });
    }
    wasNote = !isDirection;
    cite(entry, line);
  }
}

const saysWhen = (node) => (node?.heading ?? node?.label)?.aspects.length > 0;

/** What comes before the first heading that says when, and says nothing of when itself. */
function isIntroduction({ line, label, text }, clauses, next) {
  if (line.isItem || label || clauses.some(({ when }) => isTimed(when))) return false;
  // A name with "Week 1: 2 drops" below it is a step.
  if (next?.label && !namesStep(clausesOf(next.text)[0].rest)) return false;
  return saysWhen(next) || /[.!:]/.test(text);
}

function readLine(node, list, { next, mayIntroduce }) {
  const { line, under, text } = node;
  const isUnderAside = line.isAside || under.some(({ isAside }) => isAside);
  const detail = detailIn(text);
  const isLooseNote = line.opensBlock && /^(?:note|tip)/i.test(text);
  if (detail && isUnderSameHeading(list.last, node) && !isUnderAside && !isLooseNote) {
    return readDetail(node, detail, list);
  }
  if (isUnderAside || (text.includes(':') && isAsideLabel(text.split(':', 1)[0])))
    return list.skip(line);

  const clauses = clausesOf(detail?.saysWhen ? detail.content : text);
  const [{ when, rest }] = clauses;
  if (list.last && isTimed(when) && isAboutList(rest)) return list.sayOfList(line, when);
  if (
    line.source.startsWith('*') &&
    isTimed(when) &&
    !namesStep(rest) &&
    list.sayOfStarred(line, when)
  )
    return;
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
    if (!node.heading)
      readLine(node, list, { next: outline[i + 1], mayIntroduce: i < introductionEnd });
  });
  return list;
}
