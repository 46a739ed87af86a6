// What the words around the phrases are: the name of a step, more about the one before, or talk.
import { remembered } from './memory.js';
import { DOSE, matchesOf, pattern, plain } from './phrases/words.js';
import { isSmallWord, wordsOf } from './vocabulary.js';

const anyOf = (words) => `(?:${words.trim().split(/,\s+/).join('|')})`;
const opening = (source) => new RegExp(`^(?:${source})(?![a-z'-])`);

const LINK =
  anyOf(`and, ok, then, next, first, firstly, second, third, last(?! thing), lastly, finally, also, but, so, plus,
  after that, afterwards, followed by, to finish, last of all, usually, always, just, please, now, basically, personally, oh`);
const PERSON = pattern`(?:i|we|you)(?:'(?:ll|d|m))?(?: ${anyOf(`will, should, can, may, usually, always,
  also, just, then, only, normally, typically, generally, try to, like to, need to, still, am,
  make sure to, currently, would, (?:like|want) you to`)}){0,6}`;
const TOLD = pattern`(?:(?:my |the )?(?:derm[a-z]*|doc(?:tor)?|gp|nurse|physio|dentist|s?he|they) (?:(?:put|has|started) me on|has me|prescribed(?: me)?|gave me|said(?: to)?|told me to|wants me to|recommended)|(?:i|we)(?: have|'ve)? (?:started|put) you on|keep(?: on)?(?= [a-z]{2,8}ing )|carry on with|(?:the )?(?:first |last )?thing i do +is|(?:remember|(?:be|make) sure|don'?t forget|try) to)`;
const LIGHT_VERB =
  anyOf(`use, using, apply, applying, take, taking, do, doing, put on, pop on, add in,
  add, go in with, go for, go to, reach for, swallow, slap on, layer on, throw on, have, get, comes, it'?s(?: just)?, (?:is|are)(?: for| always| just| usually)?,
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

// What may come before a step's own words, in this order: "Hi, so | for my hair | I | then".
const LINKS = new RegExp(`(?:${LINK},? ){0,4}`, 'y');
const SPEAKERS = [TOLD, PERSON].map((source) => new RegExp(`${source} `, 'y'));
const LEADS = [
  /[a-z ]{1,30} please |h(?:ey|i)(?: [a-z]{1,12})? (?=so )/y,
  LINKS,
  /(?:(?:for|from|this|these|to) [a-z ]{1,24}|(?:around|at|by) [\d:]{1,5}),? (?=i[ '])/y,
  ...SPEAKERS,
  LINKS,
];
const LIGHT_START = new RegExp(`^(?:${LIGHT_VERB} )?(?:${ARTICLE} )?`);
const DOSES = new RegExp(DOSE, 'g');
const NO_SUBJECT = new RegExp(
  pattern`^(?:(?:${DIRECTION}|${ARTICLE}|\x03|\d{1,4}(?:-\d{1,4})?(?: sets?(?: of)?| reps?| times| ?(?:min(?:ute)?s?|sec(?:ond)?s?|hours?|hrs?|miles|km)| ?x ?\d{1,3})?|one|two|three|half|pea[ -]sized?|thin|small|amount|layer|[(),:;x/-])(?: |$|(?![a-z\d]))){0,12}(?:$|${anyOf(`to, for, with, without, on, onto, in,
  into, at, by, after, before, until, if, when, whenever, as, over, it, this, these, them, that, which, each, per, po,
  orally, even, both, because, or, since, from, while, not, under`)}(?![a-z-]))`,
);
const DIRECTIONS = new RegExp(`^(?:(?:${DIRECTION}|${ARTICLE})(?![^ ]) ?){0,12}`);
const SEQUENCE = /^(?:first(?:ly)?|second|third|then|next|last(?:ly)?|finally|after that),? /i;
const ACTS = opening(ACTION);
const ADVICE = opening(
  anyOf(`do not, don'?t, never, avoid, no, dear, yours, (?:best|kind) (?:wishes|regards), regards, cheers, good luck, skip, stop(?= [a-z]), discontinue, use code, shop, click, remember, be sure, make sure, keep(?! an? ), store, contact,
  call (?:us|the|your|if|\\d+), follow[ -]up(?! with), review(?! the| my), come back, return, see your, ask, tell, consult, if you, take no, finish the, complete the, start over, start again, repeat, leave \\d+`),
);
const TALK = new RegExp(
  `^0:\\d\\d|^#[a-z]|@\\w|^https?\\b|^www\\.|\\b${anyOf(`is, are, was, were, has, had, been, seems?, feels?, felt, think, hope, love,
  thanks, thank you, follow me, subscribe, let me know, link in, hi, hello, hey, here, here's, anyone, advice, tried, started, used to, i used, i took, works, helps,
  it will, this will, they will, it'll, can, could, would, might, may, that's, i've, i'm(?! using| taking), i have, i am(?! using| taking)`)}\\b`,
);
// What is left of "Retinol is only on Sundays" or "B12 I take weekly" when its phrase is gone.
const IS_WHEN = / (?:is|are|i(?: only| just)? (?:use|take|do))(?: only| just)?$/i;
const HEAD_END = / (?:[-(]|(?:if|when|whenever|because|which|that|since|as|until|while|so) )|: /;
const PAUSE = opening(
  `wait|rest (?:for )?[0-9]+(?:-[0-9]+)?(?: ?[a-z]+)? between|let (?:it|this|that|everything|skin|dry)|allow|give it|until (?:absorbed|dry)|leave (?:it|on|for)|(?:rinse|wash) (?:it )?off(?! [b-z])`,
);
const REST =
  /: (?:none|nothing|n\/a)$|^(?:(?:full |complete )?rest(?: day| night)?|off|day off|night off|nothing|none|(?:take a )?break|skip|n\/a|stop)(?: ?\(.{0,60}\))?$/i;

export const dosesIn = remembered((text) =>
  matchesOf(DOSES, plain(text)).map(({ 0: { length }, 1: unit, index }) => ({
    words: text.slice(index, index + length),
    unit: unit.slice(0, 3).replace(/s$/, ''),
    start: index,
    end: index + length,
  })),
);

/** `said` is the plain text after its lead, which `hasSpeaker` if it is such as "I" or "she told me to". */
const leadOf = remembered((text) => {
  const all = plain(text);
  let [end, hasSpeaker] = [0, false];
  for (const lead of LEADS) {
    lead.lastIndex = end;
    if (!lead.test(all)) continue;
    end = lead.lastIndex;
    hasSpeaker ||= SPEAKERS.includes(lead);
  }
  return { said: all.slice(end), hasSpeaker };
});

const afterLead = (text) => leadOf(text).said;

// "In the shower: body wash" and "After a shower use lotion" name their step further on.
const PLACE = /^[^:]{2,30}: |^(?:in|after|before|for) [^,]{2,30} (?=(?:i )?(?:use|apply|take) )/i;

const hasSubject = (rest) =>
  !NO_SUBJECT.test(afterLead(rest).replace(LIGHT_START, '').replace(DOSES, '\x03'));

/** "Zinc 15 mg" names a step. "Take 2 tablets with food" only says more about one. */
export const namesStep = remembered((rest) => {
  if ((rest && wordsOf(rest).every(isSmallWord)) || isPause(rest)) return false;
  const afterPlace = PLACE.exec(rest)?.[0];
  return hasSubject(rest) || Boolean(afterPlace && hasSubject(rest.slice(afterPlace.length)));
});

/** "Do these every morning" is about the whole list above it. "Do this" is too, unless it `mayBeDetail`. */
export const isAboutList = (rest, mayBeDetail) =>
  /^(?:do|repeat|take|use|perform) (?:all|these|each|both|everything|the (?:above|whole)|this (?:routine|circuit|sequence))\b|^\(?all(?: of)?(?: these| them| the above)?(?: are| taken| done)?(?:\)?$| (?:after|before|with) )/i.test(
    afterLead(rest),
  ) ||
  (!mayBeDetail && /^(?:(?:do|repeat) this|continue)$/i.test(afterLead(rest)));

/** "Start the tretinoin" gives "tretinoin". */
export const nameIn = (rest) =>
  rest.slice(rest.length - afterLead(rest).replace(DIRECTIONS, '').length).toLowerCase();

export const isPause = (text) => PAUSE.test(afterLead(text));

export const isInSequence = (text) => SEQUENCE.test(text);

export const isShort = (rest) => rest.split(' ', 5).length < 5;

export const isRest = (rest) => REST.test(rest);

export const isAdvice = (text) => ADVICE.test(afterLead(text)) && !/^no\.? ?\d|^no-/i.test(text);

/** The main words, before any remark: "Toner" in "Toner - it helps". */
export const headOf = remembered((text) => text.slice(0, HEAD_END.exec(plain(text))?.index));

/** Whether the main words are conversation, such as "My skin is dry". */
export const isTalk = remembered(
  (text) =>
    TALK.test(plain(headOf(text)).replace(IS_WHEN, '')) ||
    (text.endsWith('?') && !text.includes('(')),
);

export const isAction = (text) => ACTS.test(afterLead(text));

export const isSpoken = (text) => leadOf(text).hasSpeaker;

/** "Then I put on a clay mask" gives "Clay mask". A list's own "Take vitamins" stays as it is. */
export function titleFrom(words, isSentence) {
  const { said, hasSpeaker } = leadOf(words);
  const lead = words.slice(0, words.length - said.length);
  const isPlainItem = !isSentence && !hasSpeaker && !/^(?:then|next|and|finally)\b/i.test(lead);
  const name = said.replace(LIGHT_START, '') || said;
  return (isPlainItem ? words : words.slice(words.length - name.length))
    .replace(IS_WHEN, '')
    .replace(/(?:[,:]| [-–—]) (?:start|begin|use|apply|take)(?: with| at)?$/i, '')
    .replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
}
