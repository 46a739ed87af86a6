// Stage 4: a line into its clauses, each with what joins it to the one before.
import { matchesOf } from './phrases/words.js';
import { scan } from './scan.js';
import { isThing, wordsOf } from './vocabulary.js';
import { isTimed } from './when.js';
import { namesStep } from './wording.js';

const JOINTS = [
  ['arrow', / ?(?:[→⇒➔➜➡⟶»▶]|[-=–—]{1,2}>|(?<!<\/?\w{1,10})>{1,2}(?= |[a-z])) ?| [|•·] /iy],
  ['then', /[,;]? (?:and |& )?(?:then|followed by)(?:,? |$)/iy],
  [
    'stop',
    /(?<=[.!?])(?<!(?:^[A-Z]|Dr|St|[Vv]it|approx|e\.g|i\.e|vs|No|[Tt]ab|[Cc]ap|TAB|CAP|Inj|Syp|tbsp|tsp)\.) (?:(?=[^a-z])|(?<!\b[A-Z]\. ))|; | (?:\|\||\/\/) /y,
  ],
  ['comma', /, (?:and |[&+] |plus |but )?|、/y],
  ['and', / (?:and|plus|but) (?![A-Z][a-z]+ [A-Z])| [+/] (?!K2)/y],
];
const ONLY_LINK =
  /^(?:first(?:ly)?|second|third|then|next|last(?:ly)?|finally|also|usually|personally|so)$/i;
// What only introduces the steps after its colon: "So to keep the colour bright:".
const OPENING = /^(?:so|to|here|this|what|my|i|ok|anyway)\b[a-z'’]{0,3}(?: [a-z'’]{1,20}){3,14}$/i;
const isOpening = (words) => OPENING.test(words) && !wordsOf(words).some(isThing);
const STAGES_IN_BRACKETS = / \(([^()]{2,80} then [^()]{2,80})\)/;
const MAY_JOIN =
  /[→⇒➔➜➡⟶»▶>,;、()[\]]|:(?= )|[-=–—](?=.?>)|(?<=[.!?)\x01]) | (?=[^a-z\d\x01(]|and |then|followed|plus |but )/gi;

function jointAt(mask, index) {
  for (const [kind, words] of JOINTS) {
    words.lastIndex = index;
    if (words.test(mask)) return { kind, end: words.lastIndex };
  }
  return null;
}

/** In "zinc at night iron on Mondays", nothing but the end of "at night" separates the two steps. */
function unmarkedJointAt(mask, start, index) {
  const [, link = '', next] =
    /^ ((?:or|also|&) )?([^\x01,;.(]{2,40})\(?\x01/.exec(mask.slice(index, index + 50)) ?? [];
  const first = mask.slice(Math.max(start, index - 80), index);
  const isNew =
    next &&
    namesStep(next.trim()) &&
    wordsOf(next).some(isThing) &&
    !first.startsWith('\x01') &&
    wordsOf(first).some(isThing);
  return isNew ? { kind: 'then', end: index + 1 + link.length } : null;
}

/** The clauses as `scan` reads them, with `joint` and `joinedBy`. Brackets and phrases stay whole. */
export function clausesOf(written) {
  const text = written.replace(STAGES_IN_BRACKETS, (all, words) =>
    isTimed(scan(words).when) ? `, ${words}` : all,
  );
  const whole = scan(text);
  const { mask } = whole;
  const clauses = [];
  let [start, depth, joined] = [0, 0, { joint: 'start', joinedBy: '', opensSentence: true }];
  for (const { index, 0: mark } of matchesOf(MAY_JOIN, mask)) {
    if ('(['.includes(mark)) depth += 1;
    if (')]'.includes(mark)) depth = Math.max(0, depth - 1);
    const isAfterOpening =
      mark === ':' && isOpening(mask.slice(Math.max(start, index - 80), index));
    const joint = isAfterOpening
      ? { kind: 'stop', end: index + 2 }
      : depth === 0 &&
        index > start &&
        (jointAt(mask, index) ??
          (/\x01\)?$/.test(mask.slice(index - 2, index)) && unmarkedJointAt(mask, start, index)));
    if (!joint || (index - start < 12 && ONLY_LINK.test(text.slice(start, index)))) continue;
    clauses.push({ ...scan(text.slice(start, index)), ...joined });
    const opensSentence = joint.kind === 'stop' || '.!?'.includes(text[index - 1]);
    joined = { joint: joint.kind, joinedBy: text.slice(index, joint.end), opensSentence };
    start = joint.end;
  }
  return [...clauses, { ...(start === 0 ? whole : scan(text.slice(start))), ...joined }];
}
