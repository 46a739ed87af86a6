// Stage 4: a line into its clauses, each with what joins it to the one before.
import { matchesOf } from './phrases/words.js';
import { scan } from './scan.js';

const JOINTS = [
  ['arrow', / ?(?:[→⇒➔➜➡⟶»▶]|[-=–—]{1,2}>|(?<!<\/?\w{1,10})>{1,2}(?= |[a-z])) ?| [|•·] /iy],
  ['then', /[,;]? (?:and |& )?(?:then|followed by)(?:,? |$)/iy],
  [
    'stop',
    /(?<=[.!?])(?<!(?:^[A-Z]|Dr|St|[Vv]it|approx|e\.g|i\.e|vs|No|tab|cap|tbsp|tsp)\.) (?:(?=[^a-z])|(?<!\b[A-Z]\. ))|; /y,
  ],
  ['comma', /, (?:and |& |plus |but )?|、/y],
  ['and', / (?:and|plus|but) (?![A-Z][a-z]+ [A-Z])| [+/] /y],
];
const ONLY_LINK =
  /^(?:first(?:ly)?|second|third|then|next|last(?:ly)?|finally|also|usually|personally|so)$/i;
const MAY_JOIN =
  /[→⇒➔➜➡⟶»▶>,;、()[\]]|[-=–—](?=.?>)|(?<=[.!?]) | (?=[^a-z\d\x01(]|and |then|followed|plus |but )/gi;

function jointAt(mask, index) {
  for (const [kind, words] of JOINTS) {
    words.lastIndex = index;
    if (words.test(mask)) return { kind, end: words.lastIndex };
  }
  return null;
}

/** The clauses as `scan` reads them, with `joint` and `joinedBy`. Brackets and phrases stay whole. */
export function clausesOf(text) {
  const whole = scan(text);
  const { mask } = whole;
  const clauses = [];
  let [start, depth, joined] = [0, 0, { joint: 'start', joinedBy: '', opensSentence: true }];
  for (const { index, 0: mark } of matchesOf(MAY_JOIN, mask)) {
    if ('(['.includes(mark)) depth += 1;
    if (')]'.includes(mark)) depth = Math.max(0, depth - 1);
    const joint = depth === 0 && index > start && jointAt(mask, index);
    if (!joint || (index - start < 12 && ONLY_LINK.test(text.slice(start, index)))) continue;
    clauses.push({ ...scan(text.slice(start, index)), ...joined });
    const opensSentence = joint.kind === 'stop' || '.!?'.includes(text[index - 1]);
    joined = { joint: joint.kind, joinedBy: text.slice(index, joint.end), opensSentence };
    start = joint.end;
  }
  return [...clauses, { ...(start === 0 ? whole : scan(text.slice(start))), ...joined }];
}
