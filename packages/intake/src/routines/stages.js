// A clause that names no step goes with the one before. It adds to it ("with food"), is its next
// stage ("then 20 mg for 3 days"), or is another dose of it ("and 10 mg at night").
import { aspectsOf, combined, says, within, without } from './when.js';
import { dosesIn, hasLooseTiming, isPause } from './wording.js';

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
  const isLater = joint === 'then' || when.isLater || /^then\b/i.test(text);
  const isOtherwise = doses.length > 0 || says(when, 'days') || says(when, 'time');
  if (when.span && own.span) return 'stage';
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
  const before = without(
    entry.own,
    ...(isStage ? ['stage'] : []),
    ...(clause.when.perDay ? ['time'] : []),
  );
  // "Then 30" has a number, but is it the dose?
  const hasLooseNumber = doses.length === 0 && /\d/.test(clause.rest);
  const own = within(
    { ...before, isUnclear: isUnclear || hasLooseNumber || hasLooseTiming(clause.rest) },
    clause.when,
  );
  if (isStage) entry.ramp ??= entry;
  return {
    ...entry,
    title,
    own,
    notes: [],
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
  const isUnclear =
    hasLooseTiming(clause.rest) && (isSameSentence || aspectsOf(clause.when).length > 0);
  entry.own = combined(entry.own, {
    ...clause.when,
    isUnclear: clause.when.isUnclear || isUnclear,
  });
  if (entry.title.length > LONGEST_TITLE) entry.notes.push(clause.text);
  else if (isSameSentence) entry.title += clause.title && clause.joinedBy + clause.title;
  else {
    const isDirection = aspectsOf(clause.when).length > 0 || !saysMore;
    if (isDirection && doses.length > 0)
      entry.title += `${/\d/.test(entry.title) ? ',' : ''} ${doses.map(({ words }) => words).join(', ')}`;
    if (saysMore || (doses.length === 0 && /\d/.test(clause.title))) entry.notes.push(clause.text);
  }
  return null;
}
