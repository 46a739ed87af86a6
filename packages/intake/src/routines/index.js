// The stages, in order. phrases/ is the vocabulary, which scan.js finds in a piece of text.
import partition from 'lodash/partition.js';
import { assembled } from './assemble.js';
import { addDoubts } from './doubts.js';
import { entriesOf } from './entries.js';
import { leftOutOf } from './leftOut.js';
import { linesOf } from './lines.js';
import { linked } from './links.js';
import { forgetText } from './memory.js';
import { outlineOf } from './outline.js';
import { heedRemarks } from './remarks.js';
import { stepsOf } from './steps.js';
import { withTablesAsLines } from './tables.js';

/**
 * Reads routines from text, as `{ routines: [{ routine, steps, origins }], leftOut }`. A step that
 * the person must look at has `unsure`. `origins[i]` is where `steps[i]` came from: its `id`, its
 * `source` and its possible `readings`. `answers` has, by that id, the reading that the person
 * chose, or null to leave the step out.
 */
export function readRoutines(text, { today, answers = {} }) {
  const lines = linesOf(text);
  const outline = outlineOf(withTablesAsLines(lines));
  const list = entriesOf(outline);
  heedRemarks(list);
  const { entries, skipped } = list;
  const [kept, dropped] = partition(
    linked(entries, text),
    ({ id, title, isRest, when }) =>
      title.trim() && !isRest && !when.isStopped && answers[id] !== null,
  );
  addDoubts(kept);
  const clock = {};
  const parts = kept.flatMap((entry) => stepsOf(entry, { today, answers, clock }));
  const routines = assembled(parts, today);
  const leftOut = leftOutOf({ lines, outline, parts, dropped, skipped, routines });
  forgetText();
  return { routines, leftOut };
}
