// A clause that names no step goes with the one before. It adds to it ("with food"), is its next
// stage ("then 20 mg for 3 days"), or is another dose of it ("and 10 mg at night").
import { hasLooseFrequency } from './looseWords.js';
import { aspectsOf, combined, says, within, without } from './when.js';
import { dosesIn, isPause, isRest, nameIn } from './wording.js';

/** The title with another dose in place of its own. It `isUnclear` which one, if the units differ. */
function withDose(title, doses) {
  if (doses.length === 0) return { title };
  const dose = doses.map(({ words }, i) => (i > 0 ? `(${words})` : words)).join(' ');
  const held = dosesIn(title);
  const same = held.findLast(({ unit }) => unit === doses[0].unit);
  if (held.length === 0) return { title: `${title} ${dose}` };
  const isClear = same && !/\([^)]{0,80}$/.test(title.slice(0, same.start));
  const { start, end } = isClear ? same : held[0];
  const tail = held.at(-1).end === end ? title.slice(end) : '';
  return { title: title.slice(0, start) + dose + tail, isUnclear: !isClear };
}

function relationOf({ own }, { when, joint, text }, doses) {
  const isLater = joint === 'then' || when.isLater || when.isOngoing || /^then\b/i.test(text);
  const isOtherwise = doses.length > 0 || says(when, 'days') || says(when, 'time');
  if (when.span && (own.span || (when.span.first > 1 && says(own, 'days') && isOtherwise)))
    return 'stage';
  if ((own.days || own.span) && !when.daysOff && (when.days || (isLater && isOtherwise)))
    return 'stage';
  const repeated = aspectsOf(when).filter((aspect) => says(own, aspect));
  const isSecondTime = when.slots && own.slots && when.weekdays && own.weekdays;
  const isSecondDose =
    doses.length > 0 && repeated.length > 0 && !when.isLimit && !(own.perDay && !when.perDay);
  return isSecondTime || isSecondDose ? 'dose' : 'addition';
}

function nextOf(entry, clause, relation, doses) {
  const { title, isUnclear } = withDose(entry.title, doses);
  const isStage = relation === 'stage';
  const saysTimeAnew = clause.when.perDay || (isStage && says(clause.when, 'time'));
  const before = without(
    isStage ? within(entry.outer, entry.own) : entry.own,
    ...(isStage ? ['stage'] : []),
    ...(saysTimeAnew ? ['time'] : []),
  );
  // After "twice a day", "then every other day" is once on each of those days.
  if (says(clause.when, 'days')) delete before.perDay;
  // "Then 30" has a number, but is it the dose?
  const hasLooseNumber =
    doses.length === 0 && /\d|\b(?:half|one|two|three|four)\b/i.test(clause.rest);
  const said = { ...clause.when, isUnclear: clause.when.isUnclear || isUnclear || hasLooseNumber };
  delete before.isUnclear;
  if (isStage) entry.ramp ??= entry;
  return {
    ...entry,
    title,
    // What a stage takes from the one before gives way to any of its own clauses.
    ...(isStage ? { outer: before, own: said } : { own: within(before, said) }),
    isRest: isRest(clause.rest),
    notes: [],
    leftOver: [isStage ? nameIn(clause.rest) : clause.rest],
    sources: [],
    ...(isStage ? { after: entry } : { besides: entry }),
  };
}

const LONGEST_TITLE = 500;
const LEFT_OVER = /[a-z]{2}/i;

/**
 * Puts a clause with the entry before it, and returns the new entry if it makes one. Words from the
 * same sentence go on in the title; of others, the dose does, and the rest goes in the note.
 */
export function continued(entry, clause, isSameSentence) {
  if (isPause(clause.text) || clause.when.waitSeconds) {
    const { waitSeconds } = clause.when;
    if (waitSeconds) entry.own = combined(entry.own, { waitSeconds });
    if (!waitSeconds || clause.rest) entry.notes.push(clause.text);
    return null;
  }
  const doses = dosesIn(clause.title);
  const relation = relationOf(entry, clause, doses);
  const saysMore = LEFT_OVER.test(
    doses
      .reduce((words, dose) => words.replace(dose.words, ''), clause.title)
      .replace(/^(?:then |take |use |apply ){1,2}|^(?:take|use|apply)$/i, ''),
  );
  if (relation !== 'addition') {
    const next = nextOf(entry, clause, relation, doses);
    if (saysMore) next.notes.push(clause.text);
    return next;
  }
  const isDirection = clause.saysWhen || aspectsOf(clause.when).length > 0;
  if (isSameSentence || isDirection || hasLooseFrequency(clause.rest))
    entry.leftOver.push(clause.rest);
  // "Every evening. For the first week, every other day." has a later stage that it does not spell out.
  const isEarlierStage =
    says(clause.when, 'stage') &&
    says(clause.when, 'days') &&
    (entry.own.perDay || says(entry.own, 'days'));
  entry.own = combined(entry.own, { ...clause.when, ...(isEarlierStage && { isUnclear: true }) });
  if (entry.title.length > LONGEST_TITLE) entry.notes.push(clause.text);
  else if (isSameSentence) entry.title += clause.title && clause.joinedBy + clause.title;
  else {
    if ((isDirection || !saysMore) && doses.length > 0)
      entry.title += `${/\d/.test(entry.title) ? ',' : ''} ${doses.map(({ words }) => words).join(', ')}`;
    if (saysMore || (doses.length === 0 && /\d/.test(clause.title))) entry.notes.push(clause.text);
  }
  return null;
}
