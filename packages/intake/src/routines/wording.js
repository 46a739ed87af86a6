// What the words around the phrases are: the name of a step, more about the one before, or talk.
import { DOSE, matchesOf, pattern } from './phrases/words.js';

const anyOf = (words) => `(?:${words.trim().split(/,\s+/).join('|')})`;
const opening = (source) => new RegExp(`^(?:${source})(?![a-z'’-])`, 'i');

const LINK =
  anyOf(`and, ok, then, next, first, firstly, second, third, last(?! thing), lastly, finally, also, but, so, plus,
  after that, afterwards, followed by, to finish, last of all, usually, always, just, please, now`);
const PERSON = pattern`(?:i|we|you)(?:['’](?:ll|d|m))?(?: ${anyOf(`will, should, can, usually, always,
  also, just, then, only, normally, typically, generally, try to, like to, need to, still, am,
  make sure to, currently`)}){0,3}`;
const LIGHT_VERB =
  anyOf(`use, using, apply, applying, take, taking, do, doing, put on, pop on, add in,
  add, go in with, go for, go to, reach for, swallow, slap on, layer on, throw on, have, get, comes, it['’]?s(?: just)?, (?:is|are)(?: for)?,
  (?:start|begin|finish|end|follow|top)(?: it| that| this)?(?: off| up)? (?:with|by), start(?= the), continue(?= the)`);
const ARTICLE = '(?:an?|the|my|your|some)';
const DIRECTION =
  anyOf(`${LIGHT_VERB}, start, begin, increase, reduce, decrease, drop, go, move, work,
  build, building, working, increasing, continue, change, replace, inject, instill?, inhale, give, place, put,
  insert, repeat, dissolve, chew, up, down, gradually, slowly, maybe, about, roughly, only, again, stop`);
const ACTION =
  anyOf(`${LIGHT_VERB}, wash, cleanse, double, rinse, brush, floss, shower, shave, scrub,
  exfoliate, moisturi[sz]e, tone, massage, oil, shampoo, condition, deep, clarify, trim, stretch, walk, run,
  jog, swim, lift, go, meditate, journal, read, write, drink, soak, spray, dab, pat, rub, splash, remove,
  file, clip, paint, change, replace, inject, mask, wear, practi[sc]e, train, cycle, dry, comb, seal, put,
  alternate, rotate, swap, switch, co-wash, diffuse, refresh, scrape, clean, gargle, check, mist`);

const LEAD = new RegExp(
  `^(?:[a-z ]{1,30} please )?(?:${LINK},? ){0,3}(${PERSON} )?(?:${LINK} )?`,
  'i',
);
const LIGHT_START = new RegExp(`^(?:${LIGHT_VERB} )?(?:${ARTICLE} )?`, 'i');
const DOSES = new RegExp(DOSE, 'gi');
const NO_SUBJECT = new RegExp(
  pattern`^(?:(?:${DIRECTION}|${ARTICLE}|\x03|\d{1,4}(?: sets?(?: of)?| reps?| ?(?:min(?:ute)?s?|hours?|miles|km)| ?x ?\d{1,3})?|one|two|three|half|pea[ -]sized?|thin|small|amount|layer|[(),:;x/-])(?: |$|(?![a-z\d]))){0,12}(?:$|${anyOf(`to, for, with, without, on, onto, in,
  into, at, by, after, before, until, if, when, as, over, it, this, these, them, that, which, each, per, po,
  orally, both, because, or, since, from, while, not, under`)}(?![a-z-]))`,
  'i',
);
const DIRECTIONS = new RegExp(`^(?:(?:${DIRECTION}|${ARTICLE}) ){1,3}`, 'i');
const SEQUENCE = /^(?:first(?:ly)?|second|third|then|next|last(?:ly)?|finally|after that),? /i;
const ACTS = opening(ACTION);
const ADVICE = opening(
  anyOf(`do not, don['’]?t, never, avoid, no, remember, be sure, make sure, keep, store, call, contact,
  see your, ask, tell, consult, if you, finish the, complete the, start over, start again, repeat, leave \\d+`),
);
const TALK = new RegExp(
  `^0:\\d\\d|^#[a-z]|@\\w|^https?\\b|^www\\.|\\b${anyOf(`is, are, was, were, has, had, been, seems?, feels?, felt, think, hope, love,
  thanks, thank you, follow me, subscribe, let me know, link in, hi, hello, hey, here, here['’]s, anyone, advice, tried, started, used to, works, helps,
  can, could, would, might, may, that['’]s, i['’]ve, i['’]m(?! using| taking), i have, i am(?! using| taking)`)}\\b`,
  'i',
);
const PAUSE = opening(
  `wait|let (?:it|this|that|everything|skin|dry)|allow|give it|until (?:absorbed|dry)|leave (?:it|on|for)|rinse (?:it )?off`,
);
const REST =
  /: (?:none|nothing|n\/a)$|^(?:(?:full |complete )?rest(?: day| night)?|off|day off|night off|nothing|none|break|skip|n\/a|stop)(?: ?\(.{0,60}\))?$/i;

export const dosesIn = (text) =>
  matchesOf(DOSES, text).map(({ 0: words, 1: unit, index }) => ({
    words,
    unit: unit.toLowerCase().slice(0, 3).replace(/s$/, ''),
    start: index,
    end: index + words.length,
  }));

const afterLead = (text) => text.replace(LEAD, '');

/** "Zinc 15 mg" names a step. "Take 2 tablets with food" only says more about one. */
export const namesStep = (rest) =>
  !NO_SUBJECT.test(afterLead(rest).replace(LIGHT_START, '').replace(DOSES, '\x03')) &&
  !isPause(rest);

/** "Do these every morning" is about the whole list above it. */
export const isAboutList = (rest) =>
  /^(?:do|repeat|take|use|perform) (?:all|these|each|both|everything|the above|this (?:routine|circuit|sequence))\b/i.test(
    afterLead(rest),
  );

/** "Start the tretinoin" gives "tretinoin". */
export const nameIn = (rest) => afterLead(rest).replace(DIRECTIONS, '').toLowerCase();

export const isPause = (text) => PAUSE.test(afterLead(text));

export const isInSequence = (text) => SEQUENCE.test(text);

export const isShort = (rest) => rest.split(' ', 5).length < 5;

export const isRest = (rest) => REST.test(rest);

export const isAdvice = (text) => ADVICE.test(afterLead(text)) && !/^no\.? ?\d|^no-/i.test(text);

/** Whether the main words are conversation, such as "My skin is dry". "Toner - it helps" is not. */
export const isTalk = (text) =>
  TALK.test(
    text.split(/ (?:[-–—(]|(?:if|when|because|which|that|since|as|until|while|so) )|: /i, 1)[0],
  ) || /^[^(]{0,400}\?$/.test(text);

export const isAction = (text) => ACTS.test(afterLead(text));

export const isSpoken = (text) => Boolean(LEAD.exec(text)[1]);

/** "Then I put on a clay mask" gives "Clay mask". A list's own "Take vitamins" stays as it is. */
export function titleFrom(words, isSentence) {
  const [lead, person] = LEAD.exec(words);
  const isPlainItem = !isSentence && !person && !/^(?:then|next|and|finally)\b/i.test(lead);
  const said = words.slice(lead.length);
  return (isPlainItem ? words : said.replace(LIGHT_START, '') || said)
    .replace(/(?:[,:]| [-–—]) (?:start|begin|use|apply|take)(?: with| at)?$/i, '')
    .replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
}

// Words about time that no phrase took. A capital marks a name, such as "7 Days Mask".
const LOOSE_TIMING =
  /\b(?:[Ee]very|times|twice|weeks?|wks?|months?|days|nights|hourly|daily|weekly|nightly|monthly|[Aa]lternat\w{1,4}|[Rr]otat\w{1,4}|except|until (?!dry|absorbed)|unless|skip|often|regularly|[Ii]f|[Ww]hen(?:ever)?|cycle|period|or so|[Ss]ame as|other time|for the first)\b|\b\d ?x(?! ?\d)\b/;

export const hasLooseTiming = (rest) => LOOSE_TIMING.test(rest);
