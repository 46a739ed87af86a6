// Stage 8: a step is sure only if all that could bear on it is accounted for. This finds what is not.
import { isDeed, namesThing, weightOf } from './evidence.js';
import { hasLooseDays, hasLooseTime } from './looseWords.js';
import { wordsOf } from './vocabulary.js';
import { aspectsOf, isTimed, says, timingOf } from './when.js';
import { headOf, isAction, isSpoken } from './wording.js';

const LONGEST_HEADING = 24;

const lacksDays = ({ leftOver, when }) => leftOver.some((rest) => hasLooseDays(rest, when));

const lacksTime = ({ leftOver, when, own, under }) =>
  leftOver.some((rest) => hasLooseTime(rest, when)) ||
  (!says(own, 'time') && under.at(-1)?.hasLooseTime);

/** Below "Fri - weights", the start of "Sa/So - hike" most likely says when too. */
const hasUnreadLabel = ({ label, line, own }, before) =>
  !label &&
  !isTimed(own) &&
  before?.label &&
  before.line.isItem === line.isItem &&
  !line.opensBlock &&
  line.text.slice(0, 16).includes(before.line.text.slice(before.label.text.length).slice(0, 2)) &&
  !namesThing(headOf(line.text));

/** A stage must start on the day after the one before it ends. */
function isOutOfStep({ after, when }) {
  if (!after || when.turn || when.cycleDays) return false;
  const { daysBefore = 0, days } = after.when;
  return when.daysBefore !== daysBefore + days;
}

/** Where most steps say when, a plain line that does not is no longer one of a list. */
function mayBeNoStep(
  { clause, led, own, when, line, isListed, isProse, after, besides },
  isMostlyTimed,
) {
  if (!clause || after || besides) return false;
  const isOddOneOut = isMostlyTimed && !line.isItem && !isTimed(when);
  const { rest } = clause;
  const hasOnlyTiming = !namesThing(rest) && !isDeed(rest) && !isSpoken(rest);
  if (isProse && hasOnlyTiming && wordsOf(rest).length > 2 && !/ [A-Z]|[\d:]/.test(rest))
    return true;
  return weightOf({ rest, when: { ...led, ...own }, isListed: isListed && !isOddOneOut }) < 1;
}

/** A plain line that names nothing, but speaks of time, may be a heading that was not understood. */
function mayHead(entry) {
  const { line, label, title, own, hint, under } = entry;
  if (
    line.isItem ||
    label ||
    title.length > LONGEST_HEADING ||
    namesThing(title) ||
    isAction(title)
  )
    return false;
  const isLikeHeading =
    isTimed({ ...hint, ...own }) &&
    `${aspectsOf({ ...hint, ...own })}` === `${under.at(-1)?.aspects}`;
  return (
    isLikeHeading ||
    (line.opensBlock && isTimed({ ...hint, ...own })) ||
    lacksDays(entry) ||
    lacksTime(entry)
  );
}

/** Gives a `doubt` to each entry that needs one, and says if it `mayBeNoStep` at all. */
export function addDoubts(entries) {
  const known = entries.filter(({ title, when }) => namesThing(title) || isTimed(when));
  const isMostlyTimed = known.filter(({ when }) => isTimed(when)).length > known.length * 0.6;
  const timedTitles = new Set(
    entries
      .filter(({ isProse, when }) => isProse && isTimed(when))
      .map(({ title }) => title.toLowerCase()),
  );
  let heading = null;
  for (const [i, entry] of entries.entries()) {
    const before = entries[i - 1];
    const { line, own, under } = entry;
    if (line.opensBlock || isTimed(own) || under.at(-1) !== heading?.under.at(-1)) heading = null;
    if (heading && heading.line !== line && !entry.doubt) {
      entry.doubt = {
        otherwise: timingOf({ ...heading.hint, ...heading.own }),
        line: heading.line,
      };
      entry.sources = [heading.line.source, ...entry.sources];
    }
    if (mayHead(entry)) heading = entry;
    const goesOnWithNoStep = before?.mayBeNoStep && before.line === line && !isTimed(own);
    // A list of products may be followed by how each is used.
    const isSaidAgain =
      !isTimed(entry.when) &&
      [entry.title.toLowerCase(), wordsOf(entry.title).at(-1)].some((name) =>
        timedTitles.has(name),
      );
    entry.mayBeNoStep = goesOnWithNoStep || isSaidAgain || mayBeNoStep(entry, isMostlyTimed);
    if (lacksTime(entry)) entry.doubt ??= { isOfTime: true };
    if (
      entry.mayBeNoStep ||
      hasUnreadLabel(entry, before) ||
      lacksDays(entry) ||
      isOutOfStep(entry)
    )
      entry.doubt ??= {};
  }
}
