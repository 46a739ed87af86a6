// The clauses of one line into entries. Each clause does one of five things, tried in this order:
//
//   leads       "On Sundays,"               says when for the clauses after it
//   remarks     "it really helps"           is no step
//   recalls     "I use the acid weekly"     says more of a step on an earlier line
//   continues   "then 20 mg for 3 days"     says more of the step before it
//   names       "clay mask"                 is a new step
import { cite, entryOf, whenUnder } from './entryList.js';
import { withoutBrackets } from './labels.js';
import { continued } from './stages.js';
import { combined, isTimed, says, within, without } from './when.js';
import {
  dosesIn,
  hasLooseTiming,
  isAction,
  isAdvice,
  isInSequence,
  isPause,
  isRest,
  isShort,
  isSpoken,
  isTalk,
  namesStep,
  titleFrom,
} from './wording.js';

/** Whether commas part steps here, as in "AM: wash, tone", and not remarks, as in "Balm, if dry". */
function listsSteps({ line, label, isSentence }, clauses) {
  if (label || line.isRow) return Boolean(label);
  const names = clauses.filter(({ rest }) => namesStep(rest));
  const areShort = names.every(({ rest }) => isShort(rest));
  if (line.isItem) return isSentence || (names.length > 2 && areShort);
  const isRun =
    (names.length > 2 || areShort) && clauses.some(({ joinedBy }) => /^[,;]/.test(joinedBy));
  return isSentence || isRun || clauses[0].opensWithPhrase || /[.?] [A-Z]/.test(line.text);
}

/** "Magnesium and zinc at night": the last one's time is that of the others too. */
function shareBackwards(sentence) {
  const [last, others] = [sentence.at(-1), sentence.slice(0, -1)];
  if (!last?.isAfterAnd || last.clause.opensWithPhrase || last.clause.text.endsWith(')')) return;
  if (others.some(({ own, led }) => isTimed(own) || isTimed(led))) return;
  const hasVerb = isAction(last.clause.rest) || isSpoken(last.clause.rest);
  const shared = hasVerb ? without(last.own, 'days', 'stage') : last.own;
  for (const entry of others) {
    // In a longer list, "and a mask on Sundays" is more likely said of the mask alone.
    const isOfLastAlone = others.length > 1 || isTimed(entry.outer);
    entry.outer = within(entry.outer, isOfLastAlone ? without(shared, 'days') : shared);
  }
}

// `at` is where the reading of the line stands. `led` is what leads the sentence, `slots` the last
// time of day that one named, and `current` the entry that the last clause was about.

function leads(clause, at) {
  const { when, rest, text, opensSentence, joinedBy } = clause;
  // "And at night?" leads its answer.
  const isQuestion = text.endsWith('?') && at.next?.opensSentence && !at.next.text.endsWith('?');
  const isAtStart = (opensSentence || /and|but/.test(joinedBy)) && (!at.current || at.isProse);
  if (!isTimed(when) || !at.next || !(isQuestion || (isAtStart && !rest))) return false;
  if (rest) at.list.skip(at.node.line, clause);
  Object.assign(at, { led: within(at.labelled, when), leader: clause, isInRemark: false });
  return true;
}

function isRemark({ when, rest, joint, opensSentence }, { node, led, isProse, next }) {
  const isDeed = isAction(rest) || isInSequence(rest) || joint === 'then';
  if (isAdvice(rest) || (isProse && !isTimed(when) && /(?:routine|cycling)$/.test(rest)))
    return true;
  if (isTalk(rest)) return !(isTimed(when) && isDeed);
  const isListed = isTimed(whenUnder(node.under)) && isShort(rest);
  // "Zinc. Take it at night."
  const isDirected =
    !isSpoken(rest) &&
    (dosesIn(rest).length > 0 ||
      (next && isTimed(next.when) && next.rest && !namesStep(next.rest)));
  const isStep = isDeed || isListed || isDirected || isTimed(when) || isTimed(led);
  return isProse && opensSentence && namesStep(rest) && !isStep;
}

function remarks(clause, at) {
  const { current, isProse, list, node } = at;
  const isOne = isRemark(clause, at);
  // "Hi Sam, take the iron daily" turns from talk into a step. Advice stays advice to its end.
  const isStep = !isOne && !at.isInAdvice && isTimed(clause.when) && isAction(clause.rest);
  if (clause.opensSentence) at.isInAdvice = isAdvice(clause.rest);
  if (clause.opensSentence || isStep) at.isInRemark = isOne;
  if (!at.isInRemark && !(isOne && current)) return false;
  if (!current || isProse) list.skip(node.line, clause);
  else {
    current.notes.push(clause.text);
    if (says(clause.when, 'days')) current.own = { ...current.own, isUnclear: true };
  }
  return true;
}

function recalls({ when, rest }, at) {
  const mayRecall = at.isProse && namesStep(rest) && says(when, 'days');
  const entry = mayRecall && at.list.namedEarlier(rest, within(at.led, when));
  if (!entry) return false;
  entry.own = combined(entry.own, when);
  at.current = entry;
  cite(entry, at.node.line);
  return true;
}

function isNewStep({ when, rest, joint }, { current, isList, isProse }) {
  if (!namesStep(rest)) return false;
  if (!current || joint === 'arrow' || joint === 'then') return true;
  // "Apply a thin layer to clean, dry skin" names nothing on either side of its comma.
  if (
    joint === 'comma' &&
    isProse &&
    current.clause &&
    !namesStep(current.clause.rest) &&
    !isSpoken(current.clause.rest) &&
    !dosesIn(current.title).length
  )
    return false;
  if (isTimed(when) && (isList || joint === 'stop' || isTimed(current.own))) return true;
  return isList && (joint !== 'stop' || isProse || isShort(rest));
}

function continues(clause, at) {
  const { list, node, current, led } = at;
  const { line } = node;
  if (isNewStep(clause, at)) return false;
  const entry = current ?? list.subjectOf(node, clause);
  if (!entry) {
    const isNothing = !clause.rest || isPause(clause.rest);
    if (isNothing) list.skip(line, clause);
    return isNothing;
  }
  const isSameSentence = current?.line === line && !clause.opensSentence && clause.joint !== 'then';
  // Is "Cleanser, retinol on Tuesdays" one step? Is a line below a whole list about its last step?
  const isDoubtful = current
    ? namesStep(withoutBrackets(clause.rest))
    : line.opensBlock &&
      entry === list.last &&
      entry.line.isItem &&
      !entry.isOfHeading &&
      !node.label;
  const when = combined(current ? {} : led, {
    ...clause.when,
    ...(isDoubtful && isTimed(clause.when) && clause.joint !== 'and' && { isUnclear: true }),
  });
  const next = continued(entry, { ...clause, when }, isSameSentence);
  at.current = next ? list.add({ ...next, line }) : entry;
  cite(at.current, line);
  return true;
}

function names(clause, at) {
  const { node, isList, isProse } = at;
  const { when, rest, opensWithPhrase } = clause;
  if (opensWithPhrase && isList && !at.current?.own.span) {
    at.led = within(at.labelled, without(when, 'stage'));
  }
  const { led, slots } = at;
  const outer = within(whenUnder(node.under), slots && isList && !when.perDay ? { slots } : {});
  // A line that neither looks like a step nor says when may be a comment.
  const isLoose =
    !node.line.isItem &&
    !node.label &&
    !isProse &&
    !isTimed(when) &&
    !at.current &&
    ((at.list.last?.line.isItem && at.list.last.under.at(-1) === node.under.at(-1)) ||
      rest.split(' ', 10).length > 9);
  const isUnclear = when.isUnclear || hasLooseTiming(rest) || isLoose;
  at.current = at.list.add(
    entryOf(node, {
      title: titleFrom(clause.title, isProse || node.isSentence),
      outer: within(outer, without(led, 'stage')),
      own: { span: led.span, days: led.days, ...when, isUnclear },
      hint: clause.hint,
      clause,
      led,
      isAfterAnd: /and|&|\+/.test(clause.joinedBy) && clause.joint !== 'then',
      isRest: isRest(rest),
    }),
  );
  if (led.slots && !node.label) at.slots = led.slots;
  if (when.slots && (opensWithPhrase || (isProse && at.next?.joint === 'then')))
    at.slots = when.slots;
  cite(at.current, node.line);
  at.sentence.push(at.current);
  return true;
}

const ROLES = [leads, remarks, recalls, continues, names];

export function readSentences(node, clauses, list) {
  const { line, label, isSentence } = node;
  const labelled = label?.when ?? {};
  const at = {
    node,
    list,
    labelled,
    led: labelled,
    sentence: [],
    isList: listsSteps(node, clauses),
    isProse: !line.isItem && !label && (isSentence || /[.!?](?:$| [A-Z])/.test(line.text)),
  };
  for (const [i, clause] of clauses.entries()) {
    if (clause.opensSentence) shareBackwards(at.sentence.splice(0));
    if (clause.joint === 'stop' && at.leader !== clauses[i - 1]) at.led = labelled;
    at.next = clauses[i + 1];
    ROLES.some((role) => role(clause, at));
  }
  shareBackwards(at.sentence);
}
