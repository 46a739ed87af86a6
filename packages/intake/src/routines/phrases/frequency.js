// How often: "twice a week", "every 3rd night", "BID", "21 days on, 7 off". `often` lists schedules
// and `perDay` numbers. More than one of either means that the text leaves it open.
import {
  AMOUNT,
  amountsIn,
  daysIn,
  NUMBER,
  numberIn,
  ORDINAL,
  pattern,
  PERIOD,
  phrase,
  slotsIn,
  TO,
  UNIT,
} from './words.js';

export const DAILY = { kind: 'daily' };
export const AS_NEEDED = { kind: 'asNeeded' };

export const timesAWeek = (times) =>
  times === 7 ? DAILY : { kind: 'timesPerWeek', timesPerWeek: times };

export function every(count, period) {
  const days = daysIn(period);
  if (days >= 30) return { kind: 'monthly', intervalMonths: count * (days > 30 ? 12 : 1) };
  if (days === 7)
    return count === 1 ? timesAWeek(1) : { kind: 'everyNWeeks', intervalWeeks: count };
  return count === 1 ? DAILY : { kind: 'everyNDays', intervalDays: count };
}

export const onAndOff = (on, off) => ({ kind: 'everyNDays', intervalDays: on + off, daysOn: on });

const MOST_A_DAY = 12;

function timesPer(counts, period) {
  if (!counts || counts.at(-1) > MOST_A_DAY) return null;
  const days = daysIn(period);
  if (days === 1) return { perDay: counts, ...slotsIn(period) };
  if (days === 7) return { often: counts.map(timesAWeek) };
  if (days > 30) return { often: counts.map((count) => every(Math.round(12 / count), 'month')) };
  // Twice a month is only about every two weeks.
  const inMonth = (count) => (count === 1 ? every(1, period) : every(count > 3 ? 1 : 2, 'week'));
  return { often: counts.map(inMonth), isUnclear: counts[0] > 1 };
}

function everyHours(hours) {
  if (!hours) return null;
  if (hours.every((each) => each % 24 === 0))
    return { often: hours.map((each) => every(each / 24, 'day')) };
  const perDay = hours.map((each) => Math.min(MOST_A_DAY, Math.ceil(24 / each))).reverse();
  return { perDay, isUnclear: 24 % hours[0] !== 0 };
}

const ADVERB = '(?:daily|nightly|weekly|monthly|yearly|annually)';
const periodOf = (adverb) => (adverb === 'annually' ? 'year' : adverb);
const PER = pattern`(?: ?/ ?| (?:an?|per|each|every|in a|a single) | ?)(${PERIOD}|${ADVERB}|(?<=[/x])[dw])`;
const COUNT = `(?:once|twice|thrice|${NUMBER})`;
const TIMES = pattern`(${COUNT})(?:(?: ?x)?${TO}(${COUNT}))?(?:(?<=ce)| ?x'?s?| (?:time|session|application)s?)`;
const EVERY = '(?:(?:once|1 ?x) )?(?:eve?ry|each)';
const ROUGHLY =
  '(?:(?:about|like|maybe|roughly|around|approx\\.?|approximately|at least|only|just) |~ ?)?';
const HOURS = '(?:hours?|hrs?|h)';
const SYMPTOM =
  "(?:ache|anxi|break|can(?:'?t|not) sleep|chapped|cold|congest|cramp|flak|flar|headache|heartburn|itch|migraine|nause|pain|sick|sore|spot|pimple|stiff|stress|tight|wheez)";
const LATIN = { qd: 1, od: 1, bid: 2, bd: 2, tid: 3, tds: 3, qid: 4, qds: 4 };
const dotted = (letters) => `${[...letters].join('\\.?')}\\.?`;

/** Those with a number and a period. */
export const COUNTS = [
  phrase(
    `(?:in|on) for (${NUMBER}) (days|weeks),? (?:and |then )?(?:out|off) for (${NUMBER})(?: (days?|weeks?))?`,
    ([, on, period, off, offPeriod = period]) => ({
      often: [onAndOff(numberIn(on) * daysIn(period), numberIn(off) * daysIn(offPeriod))],
    }),
    { cue: / for / },
  ),
  phrase('re-?apply(?:ing)?[^,.;)]{0,40}', {}, { stays: true }),
  phrase(
    pattern`(${NUMBER}) ?(${PERIOD})? on(?:[,/; ]|and|then|followed by){1,5}(${NUMBER}) ?(${PERIOD})? off`,
    ([, on, onPeriod, off, offPeriod]) => ({
      often: [
        onAndOff(
          numberIn(on) * daysIn(onPeriod ?? offPeriod ?? 'day'),
          numberIn(off) * daysIn(offPeriod ?? onPeriod ?? 'day'),
        ),
      ],
      ...slotsIn(onPeriod),
    }),
    { cue: /off/ },
  ),
  phrase(
    pattern`(?:up to|max(?:imum)?\.?(?: of)?|no more than) (?:${TIMES}|${NUMBER}(?: ?${UNIT})?(?! days?| weeks?| months?))(?:${PER}| in 24 ?${HOURS})`,
    { isUnclear: true, isLimit: true },
    { cue: /up to|max|no more/, stays: true },
  ),
  phrase(
    pattern`${ROUGHLY}${AMOUNT} (days?|nights?|mornings?|evenings?|sessions?)(?: ?/ ?| (?:a|per|each|every|of the) )(weeks?|wk|month)`,
    ([, low, high, part, period]) => {
      const when = timesPer(amountsIn(low, high), period);
      return when && { ...when, ...slotsIn(part) };
    },
    { cue: /[ayts] ?(?:\/| a | per | each | every | of the )/ },
  ),
  phrase(
    pattern`${ROUGHLY}${EVERY} (?:${AMOUNT}|(other|${ORDINAL})(?:${TO}(${ORDINAL}))?) ?(${PERIOD}|d|w)(?: or so)?`,
    ([, low, high, nth, laterNth, period]) => {
      const counts = amountsIn(low ?? nth, high ?? laterNth);
      return counts && { often: counts.map((count) => every(count, period)), ...slotsIn(period) };
    },
    { cue: /eve?ry|each/ },
  ),
  phrase(
    pattern`${EVERY} (other|${ORDINAL}|${NUMBER})(?:${TO}(${ORDINAL}|${NUMBER}))? (?:wash(?:es| days?)?|times?|showers?|shampoos?|sessions?|workouts?|shaves?)`,
    ([, low, high]) => {
      const counts = amountsIn(low, high);
      const nthTime = (intervalTimes) => ({ kind: 'everyNthTime', intervalTimes });
      return counts && { often: counts.map(nthTime) };
    },
    { cue: /wash|time|show|shamp|sess|work|shav/ },
  ),
  phrase(
    pattern`(?:${EVERY} |q ?)${AMOUNT} ?${HOURS}|(\d{1,2})[ -]hourly`,
    ([, low, high, only]) => everyHours(amountsIn(low ?? only, high)),
    { cue: /\d ?h|hour|hr| h\b/ },
  ),
  phrase(pattern`[qe](\d{1,2}) ?(d|w|${PERIOD})`, ([, count, period]) => ({
    often: [every(Number(count), period)],
  })),
  // "3 weekly" is every three weeks in Britain, and elsewhere three in a week.
  phrase(pattern`(?<=^|[(,-] ?)([2-9]|12)[ -](weekly|monthly)`, ([, count, period]) => ({
    often: [
      every(Number(count), period),
      ...(period === 'weekly' ? [timesAWeek(Number(count))] : []),
    ],
  })),
  phrase(
    pattern`(?<= - )(${NUMBER}) ?(weeks|wks|months)$`,
    ([, count, period]) => ({
      often: [every(numberIn(count), period)],
      isUnclear: true,
    }),
    { cue: / - / },
  ),
  phrase(
    `(?:once|1 ?x)(?: in | per | ?/ ?)(${NUMBER}) (${PERIOD})`,
    ([, count, period]) => ({
      often: [every(numberIn(count), period)],
    }),
    { cue: /once|1 ?x/ },
  ),
  phrase(
    `${ROUGHLY}${TIMES}${PER}`,
    ([, low, high, period]) => timesPer(amountsIn(low, high), periodOf(period)),
    { cue: /x|ce\b|time|session|applic/ },
  ),
  phrase(
    pattern`(${ADVERB}),? (?:x ?([1-6])|(once|twice))(?! ?[\d.a-z])`,
    ([, period, digit, word]) => ({
      ...timesPer([numberIn(digit ?? word)], periodOf(period)),
      isUnclear: digit > 1 && daysIn(period) === 1,
    }),
    { cue: /ly/ },
  ),
  // "2 a day" may be two tablets at once, so it stays in the title and is asked about.
  phrase(
    pattern`(?:(?<!\d )x ?([2-6])(?: daily)|(?<!x )(?:x ?)?([2-6]|two|three|four)(?: ?/ ?| a | per )day)`,
    ([, digit, count]) => ({ perDay: [1, numberIn(digit ?? count)] }),
    { stays: true },
  ),
  phrase(
    pattern`(?<!\d x )(?:x ?)?([1-7])(?:-([2-7]))?(?: ?/ ?| a | per )(${PERIOD})|(?<!\d )x ?([1-7]) (weekly)`,
    ([, low, high, period, count, adverb]) =>
      timesPer(amountsIn(low ?? count, high), period ?? adverb),
  ),
  phrase(
    pattern`(?:a few|a couple(?: of)?|several|multiple|couple) (?:times|x|nights|days)${PER}`,
    ([, period]) => timesPer([2, 3], periodOf(period)),
    { cue: /few|couple|several|multiple/ },
  ),
  phrase(
    pattern`${EVERY} (?:few|couple(?: of)?) (${PERIOD})`,
    ([, period]) => ({
      often: [every(2, period), every(3, period)],
      ...slotsIn(period),
    }),
    { cue: /few|couple/ },
  ),
  phrase(
    pattern`(?:on )?(?:alt\.?|alternate|alternating) (days?|nights?|evenings?|mornings?|weeks?)(?! with (?!food|break|lunch|dinner|a |water))`,
    ([, period]) => ({ often: [every(2, period)], alternates: true, ...slotsIn(period) }),
    { cue: /alt/ },
  ),
  phrase(`${EVERY} (?:single )?(day|week|month|year)|everyday(?! [a-z])`, ([, period]) => ({
    often: [every(1, period ?? 'day')],
  })),
  phrase(
    pattern`(?:a |per |(?<=[a-z\d)] ?/ ?))(day|week|wk|month|(?<=/)d)(?! (?:before|after|or|later|ago|cream|and night))`,
    ([, period], before) =>
      /\bfor $/.test(before) ? null : { often: [every(1, period)], isUnclear: period[0] !== 'd' },
    { stays: true },
  ),
];

export const NAMED_FREQUENCIES = [
  phrase(`eod|${dotted('qod')}`, { often: [every(2, 'day')] }),
  phrase(`fortnightly|(?:every |once a |each |1 ?x ?/ ?)fortnight`, { often: [every(2, 'week')] }),
  phrase('bi-?weekly', { often: [every(2, 'week'), timesAWeek(2)] }),
  phrase('bi-?monthly', { often: [every(2, 'month'), every(2, 'week')] }),
  phrase('quarterly|(?:every|each|once a) quarter', { often: [every(3, 'month')] }),
  phrase(Object.keys(LATIN).map(dotted).join('|'), ([letters]) => ({
    perDay: [LATIN[letters.replaceAll('.', '')]],
  })),
  // Morning, noon and night, as on a prescription.
  phrase(
    pattern`(?<![\d-])([0-2½]) ?- ?([0-2½]) ?- ?([0-2½])(?![-\d])`,
    ([, ...doses]) => ({
      slots: ['morning', 'afternoon', 'evening'].filter((_, i) => doses[i] !== '0'),
    }),
    { stays: true },
  ),
  phrase(
    pattern`(?:only |just )?(?:(?:as|if|when|whenever|where) (?:needed|required|necessary|(?:i|you) need (?:it|to|them|one))|as and when|${dotted('prn')}|sos)`,
    { isAsNeeded: true },
  ),
  phrase(
    pattern`(?:only )?(?:occasionally|sometimes|rarely|(?:every )?now and (?:then|again)|(?:every )?once in a while|every so often|from time to time|on occasion|as (?:directed|tolerated))`,
    ([words]) => (words.startsWith('as ') ? { isUnclear: true } : { isOccasional: true }),
  ),
  phrase(
    `only (?:if|when|for (?=${SYMPTOM}))[^,.;()]{0,40}|(?:if|when|whenever) [a-z' ]{0,24}${SYMPTOM}[a-z]*`,
    (_, before) =>
      /\b(?:stop|skip|less|more|extra|call)\b/.test(before) ? null : { isOnCondition: true },
    { cue: /if|when|only/, stays: true },
  ),
  phrase(pattern`most (days|nights|mornings|evenings)`, ([, part]) => ({
    often: [DAILY, timesAWeek(5)],
    ...slotsIn(part),
  })),
  phrase(ADVERB, ([adverb]) => ({ often: [every(1, periodOf(adverb))], ...slotsIn(adverb) }), {
    mayBeName: true,
  }),
];
