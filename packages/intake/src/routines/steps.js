// Stage 10: an entry into its steps, one for each time of day.
import { LIMITS } from '@selfcare/records';
import pickBy from 'lodash/pickBy.js';
import uniq from 'lodash/uniq.js';
import { categoryNamedIn } from '../categories.js';
import { datedFrom, readingsOf } from './timing.js';
import { says } from './when.js';

const EASY_TITLE = 60;
const LONGEST_SUBJECT = LIMITS.routineName - 'Afternoon: '.length;
const LONGEST_TIMER = 24 * 60 * 60;
const DESCRIPTION = /(?<=.{3})(?: [-–—] |: | \(|, | (?:to|because|which) )/;

/** Cuts at a space that is not inside a dose such as "5 mg". */
function cut(text, most) {
  if (text.length <= most) return text;
  const start = text.slice(0, most);
  const words = /^.*[^\d\s] /.exec(start)?.[0].trimEnd();
  return `${words ?? start.slice(0, -1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** A long title ends where its description begins, unless that has a number, such as a dose. */
function splitTitle(title) {
  const isTooLong = title.length > LIMITS.stepTitle;
  const at = title.length > EASY_TITLE ? title.slice(0, LIMITS.stepTitle).search(DESCRIPTION) : -1;
  if (at > 0 && (isTooLong || !/\d/.test(title.slice(at)))) {
    return [title.slice(0, at), title.slice(at).replace(/^[ ,:–—-]+/, '')];
  }
  return [cut(title, LIMITS.stepTitle), isTooLong && title];
}

function namesSubject({ aspects, words, isTitle, line, text, isUsed }) {
  if (isUsed || line.isItem || text.length > LONGEST_SUBJECT) return false;
  return (
    aspects.length === 0 ||
    Boolean(words && (isTitle || (categoryNamedIn(words) && !line.labelled)))
  );
}

/** The heading that names an entry's routine: the last one above any that says a time of day. */
function subjectOf({ under }) {
  const timed = under.findIndex(({ when, isTitle }) => says(when, 'time') && !isTitle);
  return (timed < 0 ? under : under.slice(0, timed)).findLast(namesSubject);
}

/** What a heading says of its steps besides when: "Chest", "with breakfast". */
function remarksOf(heading) {
  const { words, meal, isUsed, isTitle, aspects, line } = heading;
  const isRemark =
    /\p{L}/u.test(words) && !isUsed && !isTitle && (aspects.length > 0 || line.isItem);
  return [isRemark && words.replace(/^\((.*)\)$/, '$1'), meal];
}

/** Where the schedule cannot hold all that was said, the note has the person's own words. */
function noteOf(entry, { subject, description, isUnsure }) {
  const { when, under, label, line, sources, notes } = entry;
  const isPartlyRead = isUnsure || (when.isAsNeeded && (when.perDay || when.often));
  const ownWords = sources.length > 1 || line.isRow ? sources : [line.text];
  const headings = [...under, label].filter((heading) => heading && heading !== subject);
  const parts = [
    ...headings.flatMap(remarksOf),
    ...(isPartlyRead ? ownWords : [description, ...notes]),
  ];
  return uniq(parts.filter(Boolean)).join('\n');
}

/** Steps that are unsure only because of their heading, or of one remark, share one question. */
function questionIdOf({ id, own, label, under, doubt, mayBeNoStep }) {
  if (doubt) return doubt.line && !mayBeNoStep ? `line ${doubt.line.index}` : id;
  const heading = label ?? under.findLast(({ aspects }) => aspects.includes('days'));
  const isOwn = says(own, 'days') || own.perDay || own.isUnclear;
  return heading && !isOwn ? `line ${heading.line.index}` : id;
}

const timer = (seconds) => seconds <= LONGEST_TIMER && seconds;

/** Each `step`, with what the next stage needs to know of it. `isCut` if its note lacks the end. */
export function stepsOf(entry, { today, answers, clock }) {
  const { id, when, sources } = entry;
  const { readings, isUnsure } = readingsOf(entry, clock);
  const reading = answers[id] ?? readings[0];
  const { times } = reading;
  const { schedule, ...dates } = datedFrom(today, reading.schedule, when);
  const subject = subjectOf(entry);
  const [title, description] = splitTitle(entry.title);
  const note = noteOf(entry, { subject, description, isUnsure });
  const origin = {
    id,
    questionId: questionIdOf(entry),
    source: sources.join('\n'),
    mayBeNoStep: entry.mayBeNoStep,
    readings,
    reading,
    namesDays: Boolean(answers[id] || when.turn || when.daysOff) || says(when, 'days'),
    namesTime: Boolean(times[0].slot),
  };
  const hasTwins = (slot) => times.filter((each) => each.slot === slot && !each.time).length > 1;
  return times.map(({ slot, time }, i) => ({
    entry,
    subject,
    slot,
    schedule,
    origin,
    isCut: note.length > LIMITS.stepNote,
    step: pickBy({
      title: hasTwins(slot)
        ? cut(`${title} (${i + 1} of ${times.length})`, LIMITS.stepTitle)
        : title,
      note: cut(note, LIMITS.stepNote),
      ...dates,
      reminderTime: time,
      waitSeconds: timer(when.waitSeconds),
      durationSeconds: timer(when.durationSeconds),
      cyclePhases: when.cyclePhases && uniq(when.cyclePhases),
      cycleDays: !when.cyclePhases && when.cycleDays,
      unsure: isUnsure && !answers[id],
    }),
  }));
}
