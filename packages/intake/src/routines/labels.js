// A label is the part of a line that says when, or what kind of line it is: "PM:", "Notes:".
import { hasOnlySmallWords, namesThing } from './evidence.js';
import { remembered } from './memory.js';
import { matchesOf, WEEKDAY } from './phrases/words.js';
import { scan } from './scan.js';
import { isThing, oneOf, wordsOf } from './vocabulary.js';
import { isTimed } from './when.js';
import { isAction, namesStep } from './wording.js';

const isFiller =
  oneOf(`a and at basics body both care checklist continue current dose essentials every extra face
  following for habit hair her his in just list med medication medicine my new on only our phase pills
  plan product regimen ritual routine schedule self simple skin skincare stack start step supplement
  tablets taking task the these thing time todo treatments used usual vitamins`);
const COUNTED_FILLER =
  /\b(?:\d{1,2} ?(?:min(?:ute)?s?|hours?|hrs?)|(?:phase|stage|part) \d|add-ons?|to do)\b/gi;
const NAMED_DAY = /\b(?:days?|nights?|routine)$/i;

export const withoutBrackets = (text) => text.replace(/\([^()]{0,80}\)/g, '').trim();

export const withoutFiller = (text) =>
  wordsOf(text.replace(COUNTED_FILLER, ''))
    .filter((word) => !isFiller(word))
    .join(' ');

/** "Morning routine", "Night 1 (exfoliate)" and "Retinol nights (Mon/Thu)" only say when. */
export function isLabel({ asHeading: { when, rest } }) {
  const words = withoutBrackets(rest);
  return (
    (isTimed(when) || when.isUnclear) &&
    (!withoutFiller(words) ||
      (NAMED_DAY.test(words) && wordsOf(words).length < 6 && !/\d ?m[cgl]/.test(words)))
  );
}

/** "Evening pills" and "Sunday treat" say when, and name nothing to do. */
export const opensWithTiming = ({ asHeading: { when, rest, opensWithPhrase } }) =>
  opensWithPhrase &&
  isTimed(when) &&
  wordsOf(rest).length < 4 &&
  !namesThing(withoutFiller(rest)) &&
  !isAction(rest);

/** Before a colon, "Travel days" and "My evening is simple" are labels too. */
const mayLead = (label, content) =>
  (opensWithTiming(label) && namesThing(content) && namesStep(content)) ||
  isLabel(label) ||
  (isTimed(label.when) && hasOnlySmallWords(label.rest)) ||
  /^(?:before|after|if|when|during|pre|post)[ -][^,.]{2,24}$/i.test(label.text) ||
  /^\w+ (?:days|nights)$/i.test(label.asHeading.rest) ||
  (isTimed(label.asHeading.when) && /^my (?:\w+ )?(?:is|looks|goes)\b/i.test(label.asHeading.rest));

const LABEL_END = /:(?!\d\d)|\?(?= )|：| [-–—=→] | -> |(?<=[a-z])[-–—] /gi;
const LONGEST_LABEL = 70;

/** `{ label, content }` for a line such as "Mon - Fri: walk", with the longest label that it has. */
export const splitAtLabel = remembered((text) => {
  const ends = matchesOf(LABEL_END, text.slice(0, LONGEST_LABEL)).slice(0, 3);
  // The dash of "Days 15 - 28" is part of a phrase.
  const { mask } = ends.length > 0 ? scan(text.slice(0, LONGEST_LABEL)) : {};
  for (const { index, 0: mark } of ends.reverse()) {
    if (mask[index] !== text[index]) continue;
    const label = scan(text.slice(0, index));
    const content = text.slice(index + mark.length).trim();
    if (content && mayLead(label, content) && !/:(?!\d)/.test(label.text))
      return { label, content };
  }
  return null;
});

/** Whether a line starts with a few words and a colon, whatever they mean. */
export const hasOwnLabel = (text) => /^[^:,.]{2,24}: /.test(text) && !detailIn(text);

const NEXT_LABEL = new RegExp(
  `(?<![\\d,/&-]|and|${WEEKDAY}) (?=(?:[ap]m|morning|afternoon|evening|night|(?:night|day) \\d|${WEEKDAY}) ?: )`,
  'i',
);

/** "I keep it simple. At night: cream" is two lines. */
export function splitBeforeLabels(text) {
  if (!text.includes(':')) return [text];
  const lines = [];
  for (const part of text.split(/(?<=[.;!] )(?=[^.:;]{2,40}: )/)) {
    if (lines.length === 0 || splitAtLabel(part)) lines.push(part);
    else lines[lines.length - 1] += part;
  }
  return lines.flatMap((line) => splitRunTogether(line.replace(/;? $/, '')));
}

/** So are "AM: wash PM: cream" and "Reps: 10 When: daily". */
function splitRunTogether(text) {
  if (detailIn(text)) return text.split(NEXT_DETAIL);
  const first = splitAtLabel(text)?.label.text;
  if (!first) return [text];
  const parts = text.slice(first.length).split(NEXT_LABEL);
  return parts.map((part, i) => (i === 0 ? first : '') + part.replace(/ ?[|/;,]$/, ''));
}

const isAsideWord = oneOf(`age allergic allergies allergy avoid background budget climate
  concern cost date disp dob doctor dr edit equipment goal gp ingredient location name note patient
  pharmacy phone prescriber previously price ps question reference reminder result review rule source
  subject supplies tel tip tool total trigger update vet warning wishlist`);
const isAsideFiller = oneOf(`a birth eta few general important key last main next of other pro
  quick skin some the things to`);
// What was used once, or may be used one day.
const NOT_IN_USE =
  /\b(?:side effects|next (?:appointment|visit)|about me|(?:skin|hair) type|tl;?dr|you(?: will|.ll)? need|shopping|wish list|to (?:buy|try|add|avoid)|(?:do|did)(?: not|n.?t) (?:take|use|work|like)|used to|tried|stop(?:ped)?|discontinued|removed|dropped|ditched|considering|thinking (?:of|about)|not (?:yet|using|taking)|no longer)\b|^(?:previous|past|old|former)\b/;

/** Whether what stands under these words is no step, as with "Allergies" or "You will need". */
export function isAsideLabel(label) {
  const words = wordsOf(withoutBrackets(label));
  const isOnlyAside =
    words.some(isAsideWord) && words.every((word) => isAsideWord(word) || isAsideFiller(word));
  return (
    isOnlyAside ||
    (words.length < 8 && !words.some(isThing) && NOT_IN_USE.test(words.join(' '))) ||
    /^stop/i.test(label)
  );
}

const DETAIL =
  /^(?:(when|frequency|how often|time|timing|schedule|days|directions?|instructions?|sig|duration|take|use|dos(?:e|age))|how(?: to(?: use)?)?|why|purpose|for|amount|reps|sets|hold|weight|strength|form|route|reason|indication|brand|product|notes?|tip|benefits?|quantity|qty|refills?) ?: ?/i;

const NEXT_DETAIL = /[,;| ]{0,2} (?=(?:when|frequency|how often|duration|dose|reps|sets|hold): )/i;

/** For a line such as "When: daily" below a step: its `content`, and whether it `saysWhen`. */
export function detailIn(text) {
  const match = DETAIL.exec(text);
  return match && { content: text.slice(match[0].length), saysWhen: Boolean(match[1]) };
}

const NAME =
  /^(name|product|medication|medicine|drug|supplement|exercise|item|task|habit) ?: (?=.)/i;

/** "Medicine: zinc" is a step called zinc. "Name:" is a person's, unless it is in a list, and "Product:" a detail, unless it comes first. */
export function withoutNameLabel({ text, isItem, opensBlock }) {
  const [label = '', word] = NAME.exec(text) ?? [];
  const isOther = /^name$/i.test(word) ? !isItem : /^product$/i.test(word) && !opensBlock;
  return isOther ? text : text.slice(label.length);
}
