// The clauses of one line into entries. Each clause does one of five things, tried in this order:
//
//   leads       "On Sundays,"               says when for the clauses after it
//   remarks     "it really helps"           is no step
//   recalls     "I use the acid weekly"     says more of a step on an earlier line
//   continues   "then 20 mg for 3 days"     says more of the step before it
//   names       "clay mask"                 is a new step
import { cite, entryOf, whenUnder } from './entryList.js';
import { isDescription, namesThing, readsLikeTalk, setsTime, weightOf } from './evidence.js';
import { withoutBrackets } from './labels.js';
import { continued } from './stages.js';
import { isBodyPart, isThing, wordsOf } from './vocabulary.js';
import { aspectsOf, combined, isTimed, says, within, without } from './when.js';
import {
  dosesIn,
  headOf,
  isAction,
  isAdvice,
  isInSequence,
  isPause,
  isRest,
  isShort,
  isSpoken,
  isTalk,
  nameIn,
  namesStep,
  titleFrom,
} from './wording.js';

/** Whether commas part steps here, as in "AM: wash, tone", and not remarks, as in "Balm, if dry". */
function listsSteps({ line, label, isSentence }, clauses) {
  if (label || line.isRow) return Boolean(label) && !line.isOneStep;
  // What follows "Retinol - " is all about the retinol.
  if (/^[^,]{2,60} [-–—] /.test(line.text) && namesStep(headOf(clauses[0].rest)) && !isSentence)
    return false;
  const names = clauses.filter(({ rest }) => namesStep(rest));
  const areShort = names.every(({ rest }) => isShort(rest));
  if (line.isItem) return isSentence || (names.length > 2 && areShort);
  const isRun =
    (names.length > 2 || areShort) && clauses.some(({ joinedBy }) => /^[,;]/.test(joinedBy));
  return isSentence || isRun || clauses[0].opensWithPhrase || /[.?] [A-Z]/.test(line.text);
}

/** "Magnesium and zinc at night": the last one's time is that of the others too. */
function shareWith(others, last) {
  const { clause, own, isAfterAnd, isProse } = last;
  if (
    !(isAfterAnd || (isProse && clause.joint === 'comma')) ||
    clause.opensWithPhrase ||
    clause.text.endsWith(')')
  )
    return;
  const hasVerb = isAction(clause.rest) || isSpoken(clause.rest);
  const shared = hasVerb ? without(own, 'days', 'stage') : own;
  for (const entry of others) {
    // In a longer list, "and a mask on Sundays" is more likely said of the mask alone.
    const isOfLastAlone = others.length > 1 || isTimed(entry.outer) || !isAfterAnd;
    entry.outer = within(entry.outer, isOfLastAlone ? without(shared, 'days') : shared);
  }
}

function shareBackwards(sentence) {
  let untimed = [];
  for (const entry of sentence) {
    if (!isTimed(entry.own) && !isTimed(entry.led)) untimed.push(entry);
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
  if (
    !isTimed(when) ||
    !at.next ||
    isWarning(clause, at.next) ||
    !(isQuestion || (isAtStart && !rest))
  )
    return false;
  if (rest) at.list.skip(at.node.line, clause);
  Object.assign(at, { led: within(at.labelled, when), leader: clause, isInRemark: false });
  return true;
}

/** "If it stings, use it less" is no step, but "If I have a headache, I take aspirin" is. */
const isWarning = ({ text, when }, next) =>
  /^if /i.test(text) &&
  !((when.isOnCondition || when.isAsNeeded) && namesThing(`${text} ${next?.text}`));

function isRemark(clause, { node, list, led, isProse, next, current }) {
  const { when, rest, joint, opensSentence } = clause;
  const isDeed = isAction(rest) || isInSequence(rest) || joint === 'then';
  if (opensSentence && isWarning(clause, next) && !node.line.isItem) return true;
  if (isAdvice(rest) || (isProse && !isTimed(when) && /(?:routine|cycling)$/.test(rest)))
    return true;
  if (isTalk(rest)) return !(isTimed(when) && isDeed);
  const isPlainTalk = !node.line.isItem && !node.label && !current && readsLikeTalk(rest);
  if (!(isProse || isPlainTalk)) return false;
  if (!namesStep(rest))
    return (
      !current &&
      !list.last?.isOpen &&
      !isTimed(when) &&
      !isDeed &&
      !/\d/.test(rest) &&
      Boolean(next)
    );
  const isListed = opensSentence
    ? isTimed(whenUnder(node.under)) && isShort(rest) && !rest.includes(' ')
    : Boolean(current);
  if (weightOf({ rest, when: { ...led, ...when }, isListed: isListed || isInSequence(rest) }) < 1)
    return true;
  // "Zinc. Take it at night."
  const isDirected =
    !isSpoken(rest) &&
    (dosesIn(rest).length > 0 ||
      (next && isTimed(next.when) && (next.rest || !next.opensSentence) && !namesStep(next.rest)));
  // "Heat and sun will undo it" is one remark.
  if (
    opensSentence &&
    !isDeed &&
    !isTimed(when) &&
    next?.joint === 'and' &&
    !isTimed(next.when) &&
    (isTalk(next.rest) || readsLikeTalk(next.rest))
  )
    return true;
  const head = headOf(rest);
  const isName =
    isShort(head) &&
    namesThing(head) &&
    (isTimed(whenUnder(node.under)) || (next && !next.opensSentence) || / (?:if|when) /.test(rest));
  return (
    opensSentence && !(isDeed || isListed || isName || isDirected || isTimed(when) || isTimed(led))
  );
}

function remarks(clause, at) {
  const { current, isProse, list, node } = at;
  const isOne = isRemark(clause, at);
  // "Hi Sam, take the iron daily" turns from talk into a step. Advice stays advice to its end.
  const isStep =
    !isOne &&
    !at.isInAdvice &&
    isTimed(clause.when) &&
    (isAction(clause.rest) || (namesThing(clause.rest) && isShort(clause.rest)));
  if (clause.opensSentence) at.isInAdvice = isAdvice(clause.rest) || isWarning(clause, at.next);
  if (clause.opensSentence || isStep) at.isInRemark = isOne;
  if (!at.isInRemark && !(isOne && current)) return false;
  // "At night I am more thorough." says when for the sentences after it.
  if (isProse && clause.opensSentence && setsTime(clause)) at.slots = clause.asHeading.when.slots;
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

/** "To the face" and then "neck twice a day". */
const goesOnWithPlaces = (rest, { title }) =>
  isBodyPart(wordsOf(title).at(-1)) &&
  isBodyPart(wordsOf(rest)[0]) &&
  !namesThing(rest) &&
  / (?:to|on|over) /i.test(title);

function isNewStep(
  { when, rest, joint, joinedBy },
  { current, isList, isProse, hasCommas, led, labelled },
) {
  if (when.sameAs) return true;
  if (!namesStep(rest)) return false;
  if (current?.own.sameAs) return !/^(?:minus|without|no|skip)\b/i.test(rest);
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
  if (goesOnWithPlaces(rest, current)) return false;
  if (isTimed(when) && (isList || joint === 'stop' || isTimed(current.own))) return true;
  // "Rinse your mouth after." says how to do the step in the sentence before it.
  const words = wordsOf(nameIn(rest));
  const isHow =
    joint === 'stop' &&
    led === labelled &&
    words.length > 1 &&
    !words.slice(1).some(isThing) &&
    !isInSequence(rest) &&
    !isSpoken(rest) &&
    isAction(rest) &&
    !/^(?:use|apply|take)/i.test(rest);
  if (isHow && isTimed(current.own)) return false;
  // "Chest and triceps" is one step, since nothing shows that it is two.
  const mayBePart =
    joint === 'and' &&
    !joinedBy.includes('+') &&
    !hasCommas &&
    !/^[A-Z]/.test(rest) &&
    !namesThing(rest) &&
    !isAction(rest);
  if (mayBePart || (isDescription(rest) && !isAction(rest))) return false;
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
    ? namesStep(withoutBrackets(clause.rest)) && !isDescription(clause.rest)
    : line.opensBlock &&
      entry === list.last &&
      entry.line.isItem &&
      !entry.isOfHeading &&
      !node.label;
  const when = combined(
    !current ? led : at.previous === at.leader && at.leader ? at.leader.when : {},
    {
      ...clause.when,
      ...(isDoubtful && isTimed(clause.when) && clause.joint !== 'and' && { isUnclear: true }),
    },
  );
  const next = continued(entry, { ...clause, when }, isSameSentence);
  at.current = next ? list.add({ ...next, line }) : entry;
  cite(at.current, line);
  return true;
}

function names(clause, at) {
  const { node, isList, isProse } = at;
  const { when, rest, opensWithPhrase } = clause;
  if (opensWithPhrase && isList) at.led = within(at.labelled, when);
  const { led, slots } = at;
  const outer = within(whenUnder(node.under), slots && isList && !when.perDay ? { slots } : {});
  at.current = at.list.add(
    entryOf(node, {
      title: titleFrom(clause.title, isProse || node.isSentence),
      outer: within(outer, without(led, 'stage')),
      own: { span: led.span, days: led.days, isLater: led.isLater, ...when },
      leftOver: [rest],
      isProse,
      isListed:
        Boolean(at.current || at.next?.joint === 'arrow' || node.label) || node.line.isListed,
      hint: {
        ...node.line.pictured,
        ...(at.sentence[0]?.clause.asHeading.opensWithPhrase && at.sentence[0].hint),
        ...clause.hint,
      },
      clause,
      led,
      isAfterAnd: /and|&|\+/.test(clause.joinedBy) && clause.joint !== 'then',
      isRest: isRest(rest),
    }),
  );
  if (led.slots && !node.label) at.slots = led.slots;
  if (
    when.slots &&
    (opensWithPhrase ||
      (isProse && (at.next?.joint === 'then' || isInSequence(at.next?.text ?? ''))))
  )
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
