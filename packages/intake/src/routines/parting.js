// Where one step of a line ends and the next begins. Where nothing shows it, they stay together.
import { isDescription, namesThing } from './evidence.js';
import { isBodyPart, isThing, wordsOf } from './vocabulary.js';
import { isTimed } from './when.js';
import {
  dosesIn,
  headOf,
  isAction,
  isInSequence,
  isShort,
  isSpoken,
  nameIn,
  namesStep,
} from './wording.js';

/** Whether commas separate steps here, as in "AM: wash, tone", and not remarks, as in "Balm, if dry". */
export function listsSteps({ line, label, isSentence }, clauses) {
  if (label || line.isRow) return Boolean(label) && !line.isOneStep;
  if (isSentence) return true;
  // What follows "Retinol - " is all about the retinol.
  if (/^[^,]{2,60} [-–—] /.test(line.text) && namesStep(headOf(clauses[0].rest))) return false;
  const names = clauses.filter(({ rest }) => namesStep(rest));
  const areShort = names.every(({ rest }) => isShort(rest));
  if (line.isItem) return names.length > 2 && areShort;
  const isRun =
    (names.length > 2 || areShort) && clauses.some(({ joinedBy }) => /^[,;]/.test(joinedBy));
  return isRun || clauses[0].opensWithPhrase || /[.?] [A-Z]/.test(line.text);
}

/** "Apply a thin layer to clean, dry skin" names nothing on either side of its comma. */
const isInsideDirection = ({ joint }, { current: { clause, title }, isProse }) =>
  joint === 'comma' &&
  isProse &&
  clause &&
  !namesStep(clause.rest) &&
  !isSpoken(clause.rest) &&
  dosesIn(title).length === 0;

/** "Cream to the face", and then "neck twice a day". */
const isAnotherPlace = ({ rest }, { current: { title } }) =>
  isBodyPart(wordsOf(rest)[0]) &&
  !namesThing(rest) &&
  / (?:to|on|over) /i.test(title) &&
  isBodyPart(wordsOf(title).at(-1));

/** "Rinse your mouth after." says how to do the step in the sentence before it. */
function saysHow({ rest, joint }, { current, led, labelled }) {
  if (joint !== 'stop' || led !== labelled || !isTimed(current.own) || !isAction(rest))
    return false;
  const others = wordsOf(nameIn(rest)).slice(1);
  const opensStep = isInSequence(rest) || isSpoken(rest) || /^(?:use|apply|take)/i.test(rest);
  return others.length > 0 && !others.some(isThing) && !opensStep;
}

/** "Triceps" in "chest and triceps", and "both eyes" in "drops, both eyes". */
function isPartOfName({ rest, joint, joinedBy }, { hasCommas }) {
  const isAfterAnd = joint === 'and' && !joinedBy.includes('+') && !hasCommas;
  return (
    !isAction(rest) &&
    (isDescription(rest) || (isAfterAnd && !/^[A-Z]/.test(rest) && !namesThing(rest)))
  );
}

/** `at` is where the reading stands: see sentences.js. */
export function isNewStep(clause, at) {
  const { when, rest, joint } = clause;
  const { current, isList, isProse } = at;
  if (when.sameAs) return true;
  if (!namesStep(rest)) return false;
  if (current?.own.sameAs) return !/^(?:minus|without|no|skip)\b/i.test(rest);
  if (!current || joint === 'arrow' || joint === 'then') return true;
  if (isInsideDirection(clause, at) || isAnotherPlace(clause, at)) return false;
  if (isTimed(when) && (isList || joint === 'stop' || isTimed(current.own))) return true;
  if (saysHow(clause, at) || isPartOfName(clause, at)) return false;
  const isName = isShort(rest) && (!rest.includes(' ') || namesThing(rest) || isAction(rest));
  return isList && (joint !== 'stop' || isProse || isName);
}
