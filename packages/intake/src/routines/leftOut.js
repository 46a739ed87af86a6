// Stage 12: whatever gave no step is listed, so that no line goes missing unseen.
import uniq from 'lodash/uniq.js';
import { dosesIn } from './wording.js';

const dosesOf = (text = '') => dosesIn(text).map(({ words }) => words.toLowerCase());

function unusedHeadings({ outline, parts }) {
  const above = new Set(parts.flatMap(({ entry }) => entry.under));
  const subjects = new Set(parts.map(({ subject }) => subject));
  const isUsed = (heading) =>
    above.has(heading) &&
    (heading.aspects.length > 0 || heading.isUsed || heading.line.isItem || subjects.has(heading));
  return outline.filter(({ heading }) => heading && !isUsed(heading)).map(({ line }) => ({ line }));
}

/** The last guard: a line is listed too if a dose in it is in no step. */
function linesThatLostDose({ lines, routines }, listed) {
  const texts = routines.flatMap(({ routine, steps }) => [
    routine.name,
    ...steps.flatMap(({ title, note }) => [title, note]),
  ]);
  const shown = new Set(uniq([...texts, ...listed]).flatMap((text) => dosesOf(text)));
  return lines.filter(({ text }) => dosesOf(text).some((dose) => !shown.has(dose)));
}

/** The lines, or the parts of lines, that gave no step, in the text's order. */
export function leftOutOf(reading) {
  const withSteps = new Set(reading.parts.map(({ entry }) => entry.line.index));
  const wholeLines = ({ line, sources }) => sources.map((source) => ({ line, source }));
  const ofDropped = (entry) =>
    withSteps.has(entry.line.index) ? { line: entry.line, text: entry.title } : wholeLines(entry);
  const parts = [
    ...unusedHeadings(reading),
    ...reading.skipped.filter(({ isFollowed }) => !isFollowed),
    ...reading.dropped.flatMap(ofDropped),
    ...reading.parts.filter(({ isCut }) => isCut).flatMap(({ entry }) => wholeLines(entry)),
  ].map(({ line, text, source }) => ({
    index: line.index,
    source: source ?? ((withSteps.has(line.index) && text) || line.source),
  }));
  const lost = linesThatLostDose(
    reading,
    parts.map(({ source }) => source),
  );
  return uniq([...parts, ...lost].sort((a, b) => a.index - b.index).map(({ source }) => source));
}
