// Whether a clause is a remark, and no step. `at` is where the reading stands: see sentences.js.
import { whenUnder } from './entryList.js';
import { namesThing, readsLikeTalk, weightOf } from './evidence.js';
import { isThing, wordsOf } from './vocabulary.js';
import { isTimed } from './when.js';
import {
  dosesIn,
  headOf,
  isAction,
  isAdvice,
  isInSequence,
  isShort,
  isSpoken,
  isTalk,
  nameIn,
  namesStep,
} from './wording.js';

/** "If it stings, use it less" is no step, but "If I have a headache, I take aspirin" is. */
export const isWarning = ({ text, when }, next) =>
  /^if /i.test(text) &&
  !((when.isOnCondition || when.isAsNeeded) && namesThing(`${text} ${next?.text}`));

const isToBeDone = ({ rest, joint }) => isAction(rest) || isInSequence(rest) || joint === 'then';

/** "Zinc. Take it at night." */
const isDirected = ({ rest }, next) =>
  !isSpoken(rest) &&
  (dosesIn(rest).length > 0 ||
    (next && isTimed(next.when) && (next.rest || !next.opensSentence) && !namesStep(next.rest)));

/** "Heat" in "Heat and sun will undo it". */
const opensTalk = (next) =>
  next?.joint === 'and' && !isTimed(next.when) && (isTalk(next.rest) || readsLikeTalk(next.rest));

/** A sentence that neither says when nor tells you what to do needs another reason to be a step. */
function isBareStep(clause, { node, next }) {
  const { rest } = clause;
  const head = headOf(rest);
  const isUnderTime = isTimed(whenUnder(node.under));
  const isName =
    isShort(head) &&
    namesThing(head) &&
    (isUnderTime || (next && !next.opensSentence) || / (?:if|when) /.test(rest));
  return (
    !opensTalk(next) && (isName || (isUnderTime && !rest.includes(' ')) || isDirected(clause, next))
  );
}

function isRemarkInProse(clause, at) {
  const { when, rest, opensSentence } = clause;
  const { node, list, led, next, current } = at;
  const saysWhat = isTimed(when) || isToBeDone(clause);
  // "With two kids," has no step before it to be about.
  if (!namesStep(rest))
    return Boolean(next) && !current && !list.last?.isOpen && !saysWhat && !/\d/.test(rest);
  const isListed = opensSentence
    ? isInSequence(rest) || (at.isProse ? !rest.includes(' ') : node.line.isListed)
    : Boolean(current);
  if (weightOf({ rest, when: { ...led, ...when }, isListed }) < 1) return true;
  return at.isProse && opensSentence && !saysWhat && !isTimed(led) && !isBareStep(clause, at);
}

export function isRemark(clause, at) {
  const { when, rest, opensSentence } = clause;
  const { node, isProse, next, current } = at;
  if (isAdvice(rest) || (opensSentence && !node.line.isItem && isWarning(clause, next)))
    return true;
  if (isProse && !isTimed(when) && /(?:routine|cycling)$/.test(rest)) return true;
  // "I have started you on sertraline" is all lead, up to its medicine.
  const isTold = isSpoken(rest) && isThing(wordsOf(nameIn(rest))[0]);
  if (isTalk(rest)) return !(isTimed(when) && (isToBeDone(clause) || isTold));
  const isPlainTalk = !node.line.isItem && !node.label && !current && readsLikeTalk(rest);
  return (isProse || isPlainTalk) && isRemarkInProse(clause, at);
}
