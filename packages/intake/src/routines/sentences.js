// The clauses of one line into entries. Each clause does one of five things, tried in this order:
//
//   leads       "On Sundays,"               says when for the clauses after it
//   remarks     "it really helps"           is no step
//   recalls     "I use the acid weekly"     says more of a step on an earlier line
//   continues   "then 20 mg for 3 days"     says more of the step before it
//   names       "clay mask"                 is a new step
import { cite, entryOf, whenUnder } from './entryList.js';
import { isDescription, namesThing, setsTime } from './evidence.js';
import { withoutBrackets } from './labels.js';
import { isNewStep, listsSteps } from './parting.js';
import { continued } from './stages.js';
import { isRemark, isWarning } from './talk.js';
import { aspectsOf, combined, isTimed, says, within, without } from './when.js';
import {
  isAction,
  isAdvice,
  isInSequence,
  isPause,
  isRest,
  isShort,
  isSpoken,
  namesStep,
  titleFrom,
} from './wording.js';

/** "Magnesium and zinc at night": the last one's time is that of the others too. */
function shareWith(others, last) {
  const { clause, own, isAfterAnd, isProse } = last;
  const isLastOfList = isAfterAnd || (isProse && clause.joint === 'comma');
  if (!isLastOfList || clause.opensWithPhrase || clause.text.endsWith(')')) return;
  const hasVerb = isAction(clause.rest) || isSpoken(clause.rest);
  const shared = hasVerb ? without(own, 'days', 'stage') : own;
  for (const entry of others) {
    // In a longer list, "and a mask on Sundays" is more likely said of the mask alone.
    const isOfLastAlone = others.length > 1 || isTimed(entry.outer) || clause.joint === 'comma';
    entry.outer = within(entry.outer, isOfLastAlone ? without(shared, 'days') : shared);
  }
}

function shareBackwards(sentence) {
  let untimed = [];
  for (const entry of sentence) {
    if (![entry.own, entry.led, entry.hint].some(isTimed)) untimed.push(entry);
    else {
      shareWith(untimed, entry);
      untimed = [];
    }
  }
}

// `at` is where the reading of the line stands. `led` is what leads the sentence, `slots` the last
// time of day that one named, and `current` the entry that the last clause was about.

function leads(clause, at) {
  const { when, rest, text, opensSentence, joinedBy } = clause;
  // "And at night?" leads its answer.
  const isQuestion = text.endsWith('?') && at.next?.opensSentence && !at.next.text.endsWith('?');
  // In "AM | wash | PM | cream", "PM" leads because "AM" did.
  const isLikeLeader =
    at.leader &&
    `${aspectsOf(when)}`.includes(`${aspectsOf(at.leader.when)}`) &&
    !at.next?.opensSentence &&
    namesStep(at.next?.rest ?? '');
  const isAtStart =
    isLikeLeader || ((opensSentence || /and|but/.test(joinedBy)) && (!at.current || at.isProse));
  const mayLead = isQuestion || (isAtStart && !rest);
  if (!mayLead || !isTimed(when) || !at.next || isWarning(clause, at.next)) return false;
  if (rest) at.list.skip(at.node.line, clause);
  Object.assign(at, { led: within(at.labelled, when), leader: clause, isInRemark: false });
  return true;
}

function remarks(clause, at) {
  const { current, isProse, list, node } = at;
  const isOne = isRemark(clause, at);
  // "Hi Sam, take the iron daily" turns from talk into a step. Advice stays advice to its end.
  const isStep =
    !isOne &&
    !at.isInAdvice &&
    isTimed(clause.when) &&
    namesStep(clause.rest) &&
    (isAction(clause.rest) || (namesThing(clause.rest) && isShort(clause.rest)));
  if (clause.opensSentence) at.isInAdvice = isAdvice(clause.rest) || isWarning(clause, at.next);
  if (clause.opensSentence || isStep) at.isInRemark = isOne;
  if (!at.isInRemark && !(isOne && current)) return false;
  // "At night I am more thorough." says when for the sentences after it.
  if (isProse && clause.opensSentence && setsTime(clause)) at.slots = clause.asHeading.when.slots;
  // After "I also started zinc.", a dose is no longer that of the step before.
  if (
    isProse &&
    clause.opensSentence &&
    current &&
    namesThing(clause.rest) &&
    !isAdvice(clause.rest)
  ) {
    current.isOpen = false;
    at.current = null;
  }
  if (!current || isProse) list.skip(node.line, clause);
  else list.note(current, node.line, clause);
  return true;
}

function recalls({ when, rest }, at) {
  const mayRecall = at.isProse && namesStep(rest) && says(when, 'days');
  const entry = mayRecall && at.list.namedEarlier(rest, within(at.led, when));
  if (!entry) return false;
  entry.own = combined(entry.own, { ...when, isUnclear: when.isUnclear || says(at.led, 'days') });
  at.current = entry;
  cite(entry, at.node.line);
  return true;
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
    ? namesStep(withoutBrackets(clause.rest)) && !isDescription(clause.rest)
    : line.opensBlock &&
      entry === list.last &&
      entry.line.isItem &&
      !entry.isOfHeading &&
      !node.label;
  const isUnclear = isDoubtful && isTimed(clause.when) && clause.joint !== 'and';
  const leading = current ? at.previous === at.leader && at.leader.when : led;
  const when = combined(leading || {}, { ...clause.when, ...(isUnclear && { isUnclear }) });
  const next = continued(entry, { ...clause, when }, isSameSentence);
  at.current = next ? list.add({ ...next, line }) : entry;
  cite(at.current, line);
  return true;
}

/** In "pm cleanse, tone", the first name's hint is that of the others too. */
function hintOf(clause, { node, sentence: [first] }) {
  const shared = first?.clause.asHeading.opensWithPhrase && first.hint;
  return { ...node.line.pictured, ...shared, ...clause.hint };
}

/** In "I wash it and add a serum, rain or shine", standing in the list is not enough. */
function isListed({ rest }, { node, current, next, sentence: [first] }) {
  if (first && isSpoken(first.clause.rest) && /^[a-z]+ [a-z]/.test(rest)) return false;
  return Boolean(current || next?.joint === 'arrow' || node.label || node.line.isListed);
}

function names(clause, at) {
  const { node, isList, isProse, current, next } = at;
  const { when, rest, joint, joinedBy, opensWithPhrase } = clause;
  if (opensWithPhrase && isList) at.led = within(at.labelled, when);
  const { led, slots } = at;
  const outer = within(whenUnder(node.under), slots && isList && !when.perDay ? { slots } : {});
  // "Antibiotic for a week, then probiotic daily".
  const isLater = led.isLater || (joint === 'then' && Boolean(current?.own.days) && isTimed(when));
  at.current = at.list.add(
    entryOf(node, {
      title: titleFrom(clause.title, isProse || node.isSentence),
      outer: within(outer, without(led, 'stage')),
      own: { span: led.span, days: led.days, isLater, ...when },
      hint: hintOf(clause, at),
      leftOver: [clause.hint.often ? clause.asHeading.rest : rest],
      clause,
      led,
      isProse,
      isListed: isListed(clause, at),
      isAfterAnd: /and|&|\+/.test(joinedBy) && joint !== 'then',
      isRest: isRest(rest),
    }),
  );
  const isFollowed = isProse && next && (next.joint === 'then' || isInSequence(next.text));
  if (led.slots && !node.label) at.slots = led.slots;
  if (when.slots && (opensWithPhrase || isFollowed)) at.slots = when.slots;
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
    hasCommas: clauses.some(({ joint }) => joint === 'comma'),
    isList: listsSteps(node, clauses),
    isProse: !line.isItem && !label && (isSentence || /[.!?](?:$| [A-Z])/.test(line.text)),
  };
  for (const [i, clause] of clauses.entries()) {
    if (clause.opensSentence) shareBackwards(at.sentence.splice(0));
    if (clause.joint === 'stop' && at.leader !== clauses[i - 1]) at.led = labelled;
    [at.previous, at.next] = [clauses[i - 1], clauses[i + 1]];
    ROLES.some((role) => role(clause, at));
  }
  shareBackwards(at.sentence);
}
