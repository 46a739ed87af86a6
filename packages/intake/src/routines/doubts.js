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

/** Where most steps say when they are done, a plain line that does not may be no step. */
function hasTooLittleWeight(
  { clause: { rest }, led, label, own, when, line, isListed },
  { isMostlyTimed },
) {
  const isOddOneOut = isMostlyTimed && !line.isItem && !isTimed(when);
  return (
    weightOf({ rest, when: { ...(!label && led), ...own }, isListed: isListed && !isOddOneOut }) < 1
  );
}

/** "Now each day has one job" has a time, and nothing else of a step. */
const isSentenceWithTime = ({ isProse, clause: { rest } }) =>
  isProse &&
  wordsOf(rest).length > 2 &&
  !/ [A-Z]|[\d:]/.test(rest) &&
  !namesThing(rest) &&
  !isDeed(rest) &&
  !isSpoken(rest);

/** A list of products may be followed by sentences on how each is used. */
const isSaidAgain = ({ title, when }, { timedTitles }) =>
  !isTimed(when) &&
  (timedTitles.has(title.toLowerCase()) || timedTitles.has(wordsOf(title).at(-1)));

function mayBeNoStep(entry, before, text) {
  if (!entry.clause || entry.after || entry.besides) return false;
  if (entry.mayBeHeading) return true;
  if (before?.mayBeNoStep && before.line === entry.line && !isTimed(entry.own)) return true;
  return hasTooLittleWeight(entry, text) || isSentenceWithTime(entry) || isSaidAgain(entry, text);
}

/** A plain line that speaks of time, and names nothing, may be a heading that was not understood. */
function mayHead(entry) {
  const { line, label, title, own, hint, under } = entry;
  if (line.isItem || title.length > LONGEST_HEADING || namesThing(title) || isAction(title))
    return false;
  if (label) return line.opensBlock;
  const said = { ...hint, ...own };
  const isPlacedAsOne = line.opensBlock || `${aspectsOf(said)}` === `${under.at(-1)?.aspects}`;
  return (isTimed(said) && isPlacedAsOne) || lacksDays(entry) || lacksTime(entry);
}

/** Asks about the steps below such a line, as long as they say nothing of when themselves. */
function doubtHeadings(entries) {
  let heading = null;
  for (const entry of entries) {
    const { line, label, own, under } = entry;
    const isElsewhere = under.at(-1) !== heading?.under.at(-1);
    if (line.opensBlock || label || isTimed(own) || isElsewhere) heading = null;
    if (heading && heading.line !== line && !entry.doubt) {
      entry.doubt = { otherwise: timingOf(heading.when), line: heading.line };
      heading.mayBeHeading = true;
      entry.sources = [heading.line.source, ...entry.sources];
    }
    if (mayHead(entry)) heading = entry;
  }
}

/**
 * Gives a `doubt` to each entry that needs one, and says if it `mayBeNoStep` at all. A doubt may have
 * what else the text might mean as `otherwise`, and the `line` that raised it for several entries.
 */
export function addDoubts(entries) {
  const timed = entries.filter(({ own, outer }) => isTimed(own) || isTimed(outer));
  const text = {
    isMostlyTimed: timed.length > 1 && timed.length * 2 > entries.length,
    timedTitles: new Set(
      timed.filter(({ isProse }) => isProse).map(({ title }) => title.toLowerCase()),
    ),
  };
  doubtHeadings(entries);
  entries.forEach((entry, i) => {
    const before = entries[i - 1];
    entry.mayBeNoStep = mayBeNoStep(entry, before, text);
    if (lacksTime(entry)) entry.doubt ??= { isOfTime: true };
    if (
      entry.mayBeNoStep ||
      lacksDays(entry) ||
      hasUnreadLabel(entry, before) ||
      isOutOfStep(entry)
    )
      entry.doubt ??= {};
  });
}
