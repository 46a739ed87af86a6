// Finds the phrases in a piece of text, and separates what they say from the words around them.
import { remembered } from './memory.js';
import { GROUPS } from './phrases/index.js';
import { plain } from './phrases/words.js';
import { isSmallWord, isThing, wordsOf } from './vocabulary.js';
import { combined, isTimed } from './when.js';

// In a mask, these stand for each character of a phrase, and of one that may be part of a name.
const [PHRASE, MAYBE] = ['\x01', '\x02'];
const REACH = 40;

const APART_BEFORE =
  /(?:^|[\x01,;:.([)\]/|=>+&-]|\b(?:only|and|(?<=^\(?)all|also|so|then|take|use|apply)|\d ?(?:mc?g|g|ml|iu))[\x02 ]*$/;
const APART_AFTER =
  /^[\x02 ]*(?:$|[\x01,;:.!?([)\]/|=>+&]|-(?![a-z])|w\/|(?:only|with|for|after|before|i|and|to|until|if|as|in|on|at|then|is|are|it'?s)\b)/;

/** A phrase is `firm` where it stands apart, a `hint` at either end of a name, or else `inName`. */
function standingOf({ start, end, when }, mask, text) {
  const isApartBefore = APART_BEFORE.test(mask.slice(Math.max(0, start - REACH), start));
  const isApartAfter = APART_AFTER.test(mask.slice(end, end + REACH));
  const words = text.slice(start, end);
  // "Floss daily" and "Retinal Wed" are clear, but "Tylenol PM" and "Relief Sun" are names.
  const isClearAtEnd = when.weekdays
    ? !/^sun\.?$/i.test(words)
    : when.often && /^[a-z]|[A-Z]$/.test(words);
  if (isApartAfter && (isApartBefore || isClearAtEnd)) return 'firm';
  const isTitleCase = /^[A-Z][a-z]/.test(isApartAfter ? words : text.slice(end + 1, end + 3));
  const isName = /^(?:sun|sat)$/i.test(words) || (isTitleCase && !when.weekdays);
  return (isApartBefore || isApartAfter) && !isName ? 'hint' : 'inName';
}

function findPhrases(text) {
  const found = [];
  let mask = plain(text);
  function find({ words, read, stays, mayBeName }) {
    let [masked, from] = ['', 0];
    words.lastIndex = 0;
    for (let match; (match = words.exec(mask));) {
      // The full stop of "at 9 p.m." also ends its sentence.
      const endsSentence = /^\. [A-Z]/.test(text.slice(words.lastIndex - 1, words.lastIndex + 2));
      const [start, end] = [match.index, words.lastIndex - Number(endsSentence)];
      const when = read(match, mask.slice(Math.max(0, start - REACH), start));
      if (when) {
        found.push({ start, end, when, stays, mayBeName });
        masked += mask.slice(from, start) + (mayBeName ? MAYBE : PHRASE).repeat(end - start);
        from = end;
      } else words.lastIndex = start + 1;
    }
    if (from > 0) mask = masked + mask.slice(from);
  }
  for (const { phrases, cue } of GROUPS) {
    if (!cue.test(mask)) continue;
    for (const each of phrases) if ((each.cue ?? each.words).test(mask)) find(each);
  }
  return found
    .sort((a, b) => a.start - b.start)
    .map((each) => ({ ...each, standing: each.mayBeName ? standingOf(each, mask, text) : 'firm' }));
}

function masking(text, phrases) {
  let [masked, from] = ['', 0];
  for (const { start, end } of phrases) {
    masked += text.slice(from, start) + PHRASE.repeat(end - start);
    from = end;
  }
  return masked + text.slice(from);
}

/** The words around the phrases, without the commas and brackets that only held those. */
const withoutPhrases = (masked) =>
  masked
    .replace(/\x01+(?:(?:[ ,;/&+-]|and\b|but\b|only\b){1,6}\x01+)*(?: only\b)?/gi, PHRASE)
    .replace(/ ?[([] ?(?:(?:use|take|only|start|\x01,?) ){0,3}\x01 ?[)\]]/gi, '')
    .replace(/([([])\x01[ ,;:–—-]{0,3}/g, '$1')
    .replace(/(?: ?[,;:]| [–—=-])? ?\x01(?= ?(?:$|[).,;:!\]]|[–—-] ))/g, '')
    .replace(/ ?\x01 ?/g, ' ');

const wordsLeft = (masked) =>
  (masked.includes(PHRASE) ? withoutPhrases(masked) : masked).replace(
    /^(?:[ ,;:=–—]|[.-](?!\d)){1,8}|[ ,;:.!=–—-]{1,8}$/g,
    '',
  );

const whenOf = (phrases) => phrases.reduce((all, { when }) => combined(all, when), {});

const DENIED = /(?:\b(?:no|not|never|than)|n['’]t)(?: [a-z]+){0,2} \x01/i;

/** "Not every day" is no frequency, and "on Monday or acid on Friday" is not one list of days. */
function isMuddled(phrases, mask) {
  const isRepeated = ({ when, start }, i) => {
    const before = phrases[i - 1];
    const between = before ? wordsOf(mask.slice(before.end, start)) : [];
    if (between.every(isSmallWord)) return false;
    const isOtherTime =
      when.slots && before.when.slots && `${when.slots}` !== `${before.when.slots}`;
    return (
      (isOtherTime && between.some(isThing)) ||
      [when, before.when].every((each) => each.weekdays || each.often?.[0].kind.startsWith('every'))
    );
  };
  return (
    phrases.some(({ when }) => isTimed(when)) && (DENIED.test(mask) || phrases.some(isRepeated))
  );
}

/**
 * For "Zinc with dinner, Mondays": `when` has the evening and Monday, `title` is "Zinc with
 * dinner", and `rest` is "Zinc". `mask` is the text with its phrases blanked out. `hint` is what
 * the ends of a name suggest. `asHeading` reads every phrase as firm, as "Morning routine" needs.
 */
function scanAnew(text) {
  const phrases = findPhrases(text);
  const firm = phrases.filter(({ standing }) => standing === 'firm');
  const mask = masking(text, firm);
  const rest = wordsLeft(mask);
  const restOf = (some) => (some.length === firm.length ? rest : wordsLeft(masking(text, some)));
  const gone = firm.filter(({ stays }) => !stays);
  const when = whenOf(firm);
  return {
    text,
    mask,
    when: isMuddled(firm, mask) ? { ...when, isUnclear: true } : when,
    hint: whenOf(phrases.filter(({ standing }) => standing === 'hint')),
    title: restOf(gone),
    rest,
    opensWithPhrase: /^(?:(?:and|then|but|also|ok|so|for),? ){0,3}\x01/i.test(mask),
    asHeading: {
      when: phrases.length === firm.length ? when : whenOf(phrases),
      rest: restOf(phrases),
      opensWithPhrase: phrases[0]?.start === 0,
    },
  };
}

export const scan = remembered(scanAnew);
