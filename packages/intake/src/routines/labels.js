// A label is the part of a line that says when, or what kind of line it is: "PM:", "Notes:".
import { matchesOf, WEEKDAY } from './phrases/words.js';
import { scan } from './scan.js';
import { isTimed } from './when.js';

const FILLER =
  /\b(?:\d{1,2} ?(?:min(?:ute)?s?|hours?)|start|continue|taking|these|following|used|my|the|a|our|current|usual|simple|new|every|on|in|at|for|and|only|time|both|just|routines?|regimen|plan|schedule|steps?|ritual|stack|list|checklist|extras?|add-ons?|treatments|tasks|habits|products|phase|care|skin|skin ?care|self-care|hair|body|face|supplements|vitamins|meds|medications?|medicines|doses?|things)\b|[^\p{L}\p{N}]/giu;
const NAMED_DAY = /\b(?:days?|nights?|routine)$/i;

export const withoutBrackets = (text) => text.replace(/\([^()]{0,80}\)/g, '').trim();

export const withoutFiller = (text) => text.replace(FILLER, '');

/** "Morning routine", "Night 1 (exfoliate)" and "Retinol nights (Mon/Thu)" only say when. */
export function isLabel({ asHeading: { when, rest } }) {
  const words = withoutBrackets(rest);
  return (isTimed(when) || when.isUnclear) && (!withoutFiller(words) || NAMED_DAY.test(words));
}

/** Before a colon, "Travel days" and "My evening is simple" are labels too. */
const mayLead = (label) =>
  isLabel(label) ||
  /^\w+ (?:days|nights)$/i.test(label.asHeading.rest) ||
  (isTimed(label.asHeading.when) && /^my (?:\w+ )?(?:is|looks|goes)\b/i.test(label.asHeading.rest));

const LABEL_END = /:(?!\d\d)|：| [-–—=→] | -> |(?<=[a-z])[-–—] /gi;
const LONGEST_LABEL = 70;

/** `{ label, content }` for a line such as "Mon - Fri: walk", with the longest label that it has. */
export function splitAtLabel(text) {
  const ends = matchesOf(LABEL_END, text.slice(0, LONGEST_LABEL)).slice(0, 3);
  // The dash of "Days 15 - 28" is part of a phrase.
  const { mask } = ends.length > 0 ? scan(text.slice(0, LONGEST_LABEL)) : {};
  for (const { index, 0: mark } of ends.reverse()) {
    if (mask[index] !== text[index]) continue;
    const label = scan(text.slice(0, index));
    const content = text.slice(index + mark.length).trim();
    if (content && mayLead(label) && !/:(?!\d)/.test(label.text)) return { label, content };
  }
  return null;
}

const NEXT_LABEL = new RegExp(
  `(?<![\\d,/&-]|and|${WEEKDAY}) (?=(?:[ap]m|morning|afternoon|evening|night|(?:night|day) \\d|${WEEKDAY}) ?: )`,
  'i',
);

/** "AM: wash PM: cream" is two lines. */
export function splitBeforeLabels(text) {
  const first = splitAtLabel(text)?.label.text;
  if (!first) return [text];
  const parts = text.slice(first.length).split(NEXT_LABEL);
  return parts.map((part, i) => (i === 0 ? first : '') + part.replace(/ ?[|/;,]$/, ''));
}

const ASIDE =
  /^(?:(?:important|general|other|some|a few|quick|key) )?(?:notes?|tips?|rules|warnings?|reminders?|goals?|concerns?|skin (?:type|concerns?)|hair type|about me|background|age|name|patient|dob|date(?: of birth)?|doctor|prescriber|pharmacy|phone|allerg\w+|side effects|sources?|references|edit|tl;?dr|ps|questions?|results|ingredients|tools|equipment|supplies|(?:what )?you(?: will|'ll|’ll)? need|shopping list|wish ?list|to (?:buy|try)|(?:things to )?avoid|do not (?:take|use)|(?:previous|past|old)(?:ly)?(?: \w+)?|stop(?: taking)?(?: these)?(?: \w+)?|tried|used to \w+)$/i;

/** Whether what stands under these words is no step, as with "Allergies" or "You will need". */
export const isAsideLabel = (words) => ASIDE.test(withoutBrackets(words));

const DETAIL =
  /^(?:(when|frequency|how often|time|timing|schedule|days|directions?|instructions?|sig|duration|take|use|dos(?:e|age))|how(?: to(?: use)?)?|why|purpose|for|amount|reps|sets|hold|weight|strength|form|route|reason|indication|brand|product|notes?|tip|benefits?|quantity|qty|refills?) ?: ?/i;

/** For a line such as "When: daily" below a step: its `content`, and whether it `saysWhen`. */
export function detailIn(text) {
  const match = DETAIL.exec(text);
  return match && { content: text.slice(match[0].length), saysWhen: Boolean(match[1]) };
}

const NAME = /^(name|medication|medicine|drug|supplement|exercise|item|task|habit) ?: (?=.)/i;

/** "Medicine: zinc" is a step called zinc. "Name:" is a person's, unless it is in a list. */
export function withoutNameLabel({ text, isItem }) {
  const [label = '', word] = NAME.exec(text) ?? [];
  return /^name$/i.test(word) && !isItem ? text : text.slice(label.length);
}
