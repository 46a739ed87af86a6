// Words that bear on when a step is done, and that no phrase took. They make the reader ask.
import { remembered } from './memory.js';
import { slotsIn } from './phrases/words.js';
import { isThing, oneOf, wordsOf } from './vocabulary.js';
import { says } from './when.js';

const isOfFrequency = oneOf(`alternate alternated alternating annually biw daily every except
  fortnight frequently gradually hourly increase increasing initially midweek monthly nightly odd often reduce
  regularly rotate rotating seldom skip taper thrice tiw twice weekday weekend weekly yearly`);
const isOfLength = oneOf('cycle day mo month period season today tomorrow week wk');
const isOfCondition = oneOf(
  'depending depends if previously started till unless until whatever when whenever',
);
const LAST_DAY = /\b(?:(?<!the )sun|sat)$/;
const isOccasion =
  oneOf(`appointment visit breakout cardio date event exercise flare flight gym holiday lifting run
  running sex shaving sport swim swimming training travel traveling travelling trip vacation waxing workout`);
const isBeforeOccasion = oneOf('after before during post pre while');
const isMeal = oneOf('meal');
const isPartOfDay = oneOf(`afternoon bedtime evening midnight morning night nite noon pm tonight
  wake waking`);

/** The same for "wensday" as for "Wednesday": its first letter, and which consonants it has. */
const skeletonOf = (word) =>
  word[0] + [...new Set(word.slice(1).replace(/[aeiou]/g, ''))].sort().join('');
const OFTEN_MISSPELT = new Map(
  'every weekly daily nightly monthly morning evening night monday tuesday wednesday thursday friday saturday sunday'
    .split(' ')
    .map((word) => [skeletonOf(word), word]),
);

function isMisspelt(word) {
  const meant =
    word.length > 3 && /^[dfemnstw].*[ygth]s?$/.test(word) && OFTEN_MISSPELT.get(skeletonOf(word));
  return Boolean(meant) && !word.startsWith(meant) && Math.abs(word.length - meant.length) < 3;
}

const COUNT =
  /\b(?:(?<=.)[1-4] ?x(?! ?\d)|(?:[1-4]|two|three|four|few|several|many) times|once(?! [a-z]))\b/i;
const SHORTHAND =
  /\bq\.?\d?[dhw]|\be\d\.\d[dw]|\/ ?(?:7|52)\b|\d ?x? ?(?:pw|pd|wk)\b|\b(?:(?:a|per) year|same as|same (?:night|day|time)|each (?:session|time|wash|use)|other time|in rotation|or so|(?:build|work)\w* up)\b/i;
const DATE =
  /\d{4}-\d\d-|\b(?:march|april|june|july|august)\b|\b(?:septem|octo|novem|decem)ber|uary\b|\d[/.]\d\d?[/.]\d\d|\b\d{1,2}(?:st|nd|rd|th)? (?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)|\b(?:jan|feb|mar|apr|ju[nl]|aug|sep|oct|nov|dec)(?:[a-z]* \d|\b)/i;
const SECOND_TIME = /\b(?:(?:second|another|other) (?:one|dose)|again (?:at|in|later))\b/i;
const CLOCK =
  /\b(?:at|by|around) \d{1,2}(?:ish| o.?clock)?(?= ?(?:$|[,.)]))|(?:[5-9]|\d\d):\d\d|\dish|o.clock/i;

// A capital inside a line marks a name, such as "7 Days Mask".
const wordsBesideNames = remembered((rest) =>
  wordsOf(rest.replace(/(?<=\S )[A-Z][a-z]+|^[A-Z][a-z]+(?= [A-Z][a-z])/g, 'name')),
);

/** Whether they speak of how often, whatever else they are about. */
export const hasLooseFrequency = (rest) =>
  wordsBesideNames(rest).some((word) => isOfFrequency(word) || isMisspelt(word)) ||
  SHORTHAND.test(rest);

/** Whether they say more of the days than `when` has: "in hay fever season", "after the gym". */
export function hasLooseDays(rest, when = {}) {
  const isOpen = !says(when, 'days') && !when.perDay;
  const isLoose = (word, i, words) =>
    (isOfLength(word) &&
      !isThing(words[i + 1]) &&
      (word !== 'day' || (isOpen && !/^(?:all|the)$/.test(words[i - 1])))) ||
    (isOfCondition(word) &&
      !when.isAsNeeded &&
      !/^(?:until (?:dry|absorbed)|when (?:damp|wet))$/.test(`${word} ${words[i + 1]}`)) ||
    (isOpen && /^(?:night|morning|evening)s$/.test(word) && !isThing(words[i - 1])) ||
    (isOpen && isOccasion(word) && words.slice(Math.max(0, i - 2), i).some(isBeforeOccasion));
  return (
    hasLooseFrequency(rest) ||
    wordsBesideNames(rest).some(isLoose) ||
    (isOpen && (COUNT.test(rest) || LAST_DAY.test(rest))) ||
    DATE.test(rest)
  );
}

/** Whether they name a time of day that `when` lacks. "Night cream" names none. */
export function hasLooseTime(rest, when = {}) {
  const isLoose = (word, i, words) =>
    isMeal(word)
      ? !when.perDay && !when.isAsNeeded && word === 'meals' && !(when.slots?.length > 1)
      : isPartOfDay(word) &&
        !words.slice(i + 1, i + 3).some(isThing) &&
        !when.times &&
        !when.slots?.includes(slotsIn(word).slots[0]);
  const isOnce = !when.perDay && !(when.slots?.length > 1);
  return (
    wordsBesideNames(rest).some(isLoose) ||
    (isOnce && SECOND_TIME.test(rest)) ||
    (!says(when, 'time') && CLOCK.test(rest))
  );
}
