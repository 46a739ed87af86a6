// The words that phrases are made of, as parts of regular expressions over lower-case text.
// Every repetition is bounded, so reading takes time in proportion to the text.

import { remembered } from '../memory.js';

export const pattern = String.raw;

const PLAIN = { '–': '-', '—': '-', '−': '-', '‑': '-', '×': 'x', '’': "'", '：': ':' };
const ANY_OTHER = '¤';

/**
 * The text in lower-case Latin-1, with every character at the same index. Splitting and joining
 * makes it a one-byte string: for a two-byte one, the engine would compile each pattern again.
 */
export const plain = remembered((text) =>
  text
    .replace(/[×\u0100-\uffff]/g, (sign) => PLAIN[sign] ?? ANY_OTHER)
    .toLowerCase()
    .split('')
    .join(''),
);

const SPELT = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const VALUES = new Map([
  ...[SPELT, ORDINALS].flatMap((words) => words.map((word, i) => [word, i + 1])),
  ...Object.entries({ a: 1, an: 1, another: 1, once: 1, twice: 2, thrice: 3, other: 2 }),
  ...Object.entries({ fourteen: 14, fifteen: 15, twenty: 20, thirty: 30 }),
]);

export const numberIn = (word) => VALUES.get(word) ?? parseInt(word, 10);

// Not the end of "2.5", "1,000" or "1/2", nor a number that is part of a name.
export const NUMBER = pattern`(?:(?<!\d[.,/]|omega.|spf.|#)\d{1,3}(?![.,]?\d)|${SPELT.join('|')}|fourteen|fifteen|twenty|thirty)`;
export const ORDINAL = pattern`(?:\d{1,2}(?:st|nd|rd|th)|${ORDINALS.join('|')})`;
export const TO = pattern`(?: ?- ?| to | or )`;
export const AND = pattern`(?: ?[,/&+] ?(?:and |& )?| and )`;

/** A number or a range, as two groups. */
export const AMOUNT = `(${NUMBER})(?:${TO}(${NUMBER}))?`;

/** One number, both ends of a range, or null for what only looks like one, such as "6 - 2". */
export function amountsIn(low, high) {
  const amounts = [low, high].filter(Boolean).map(numberIn);
  return amounts[0] === 0 || amounts[0] >= amounts[1] ? null : amounts;
}

export const PERIOD = pattern`(?:days?|nights?|mornings?|evenings?|weeks?|wks?|months?|mos?|mths?|years?|yrs?)`;

const DAYS_IN = { w: 7, mo: 30, mt: 30, y: 365 };

export const daysIn = (period) =>
  period.startsWith('morn') ? 1 : (DAYS_IN[period[0]] ?? DAYS_IN[period.slice(0, 2)] ?? 1);

export const WEEKDAY = pattern`(?:(?:sun|mon|tues|wednes|thurs|fri|satur)days?|(?:sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)\.?)`;

const WEEKDAYS = ['su', 'm', 'tu', 'w', 'th', 'f', 'sa'];

/** From 0 for Sunday. A lone "T" is Tuesday, and "R" Thursday. */
export const weekdayIn = (word) =>
  ({ t: 2, r: 4 })[word] ?? WEEKDAYS.findIndex((start) => word.startsWith(start));

const SLOT_WORDS = [
  ['afternoon', /noon|lunch|mid-?day/],
  ['morning', /morn|^first thing$|fast|brekkie|wak|woke|ris|get up|mane|a\.?m\b|daytime/],
  ['evening', /night|nite|evening|dinner|supper|tea|bed|sleep|wind|nocte|\bq?\.?h\.?s|p\.?m\b/],
];

/** `{ slots }` for the times of day that some words name, or nothing. */
export function slotsIn(words = '') {
  const slots = SLOT_WORDS.filter(([, named]) => named.test(words)).map(([slot]) => slot);
  return slots.length > 0 ? { slots } : {};
}

export const UNIT = pattern`(?:mg|mcg|µg|ug|g|grams?|micrograms?|milligrams?|ml|iu|units?|%|percent|tablets?|tabs?|pills?|capsules?|caps?|softgels?|gumm(?:y|ies)|drops?|puffs?|sprays?|pumps?|scoops?|doses?|patch(?:es)?|sachets?|tsp|tbsp|teaspoons?|tablespoons?)`;

/** An amount and its unit, which is the one group: "2.5 mg", "1-2 tablets", "half a pill". */
export const DOSE = pattern`(?<![a-z\d.,/]|\d:)(?:(?:\d{1,6}(?:[.,/]\d{1,3})?|\.\d{1,3}|[½¼¾]|half(?: an?)?|${SPELT.join('|')})(?: ?[-x] ?| to | or | )?){1,2}(${UNIT})(?![a-z])`;

/**
 * A phrase, and what it says of when a step is done. `read` gets the match, and may turn it down
 * with null. With `stays`, the words also stay in the title, as "with breakfast" must. With
 * `mayBeName`, they count only where they stand apart, since "Night Cream" names no time. A long
 * pattern has a `cue`, which all its matches fit, so that it is compiled only for a text that needs it.
 */
export const phrase = (source, read, options) => ({
  words: new RegExp(`(?<![a-z0-9])(?:${source})(?![a-z0-9])`, 'g'),
  read: typeof read === 'function' ? read : () => read,
  ...options,
});

/** As `matchAll`, which copies its pattern on each call, and so is slow on short texts. */
export function matchesOf(words, text) {
  const matches = [];
  words.lastIndex = 0;
  for (let match; (match = words.exec(text));) matches.push(match);
  return matches;
}
