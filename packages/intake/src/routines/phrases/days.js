// Which days: "Mon/Wed/Fri", "weekends", "except Sunday", "the first Sunday of the month".
import range from 'lodash/range.js';
import { every } from './frequency.js';
import { AND, numberIn, ORDINAL, pattern, phrase, WEEKDAY, weekdayIn } from './words.js';

const THROUGH = '(?: ?- ?| to | through | thru )';
const GROUP = '(?:week ?days?|week ?nights?|work ?days|weekends?)';
const SHORT = '(?:mo?|tu?|we?|th|r|fr?|sa|su)';
const DAYS = `(?:${WEEKDAY}|${GROUP})(?:(?:${AND}|${THROUGH}| or | )(?:on )?${WEEKDAY}){0,6}`;
const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december)';
const OF_MONTH = '(?:of|in) (?:the|each|every) month';
const LAST_WEEK = -1;

const PARTS = new RegExp(`${GROUP}|${WEEKDAY}|${THROUGH}|\\b${SHORT}\\b`, 'g');

function weekdaysIn(words) {
  const parts = words.match(PARTS);
  const isThrough = (part) => /^[ -]/.test(part ?? '');
  // "Mon-Fri" is five days, but "Mon-Wed-Fri" is three.
  const isList = parts.length > 3 && isThrough(parts[1]) && isThrough(parts[3]);
  const days = parts.flatMap((part, i) => {
    if (/^w(?:ee|or)k/.test(part)) return part.includes('end') ? [6, 0] : range(1, 6);
    if (!isThrough(part)) return weekdayIn(part);
    const [from, to] = [weekdayIn(parts[i - 1]), weekdayIn(parts[i + 1])];
    return isList ? [] : range(from, to < from ? to + 7 : to).map((day) => day % 7);
  });
  return [...new Set(days)].filter((day) => day >= 0).sort();
}

const onDays = (words) => ({
  weekdays: weekdaysIn(words),
  isUnclear: words.includes(' or '),
  ...(words.includes('night') && { slots: ['evening'] }),
});

export const DAYS_OF_MONTH = [
  phrase(
    pattern`(?:on |every )?(?:the )?(first|second|third|fourth|last|[1-4](?:st|nd|rd|th)) (${WEEKDAY}) ${OF_MONTH}`,
    ([, nth, day]) => ({
      often: [{ ...every(1, 'month'), week: nth === 'last' ? LAST_WEEK : numberIn(nth) }],
      weekdays: [weekdayIn(day)],
    }),
    { cue: / (?:of|in) / },
  ),
  phrase(pattern`(?:on |every )?(?:the )?(${ORDINAL}|last)(?: day)? ${OF_MONTH}`, ([, nth]) => ({
    often: [every(1, 'month')],
    dayOfMonth: nth === 'last' ? 31 : numberIn(nth),
  })),
  phrase(pattern`on the (\d{1,2})(?:st|nd|rd|th)(?! [a-z])`, ([, day]) => ({
    dayOfMonth: Number(day),
  })),
];

export const DAYS_OF_WEEK = [
  phrase(
    `every (other|${ORDINAL}) (${DAYS})|(?:on )?alternate (${DAYS})`,
    ([, nth, days, only]) => ({
      often: [every(numberIn(nth ?? 'other'), 'week')],
      ...onDays(days ?? only),
    }),
    { cue: /every|alternate/ },
  ),
  phrase(
    `(?:but )?(?:except(?: for)?|excluding|but|not|never|apart from|skip(?:ping)?|(?<=[,(] ?)off) (?:on |at )?(?:the )?(${DAYS})|(?<=[,(] ?)(${DAYS}) off`,
    ([, days, off]) => ({ exceptDays: weekdaysIn(days ?? off) }),
    { cue: /exc|but|not|never|apart|skip|off/ },
  ),
  phrase(
    `(?:start(?:ing|ed|s)?|beginning|from|until|till|since|last|next|this) (?:on |from )?${WEEKDAY}(?![a-z]|${THROUGH})`,
    { isUnclear: true },
    { cue: /start|begin|from|til|since|last|next|this/, stays: true },
  ),
  phrase(
    `(?:only )?(?:on|every|each|at|from|during) (?:the )?(${DAYS})`,
    ([, days]) => (days === 'sun' ? null : onDays(days)),
    { cue: /on |every|each|at |from|during/ },
  ),
  phrase(pattern`(?:on )?(${SHORT}(?: ?[/,&] ?${SHORT}){1,6}|m-f|m-w-f|m w f|m-th)`, ([, days]) =>
    onDays(days),
  ),
  phrase('^(?:m|tu?|w|th|f|sa|su)$', ([day]) => onDays(day)),
  phrase('mwf|tth|tuth|tths', ([days]) => ({
    weekdays: { mwf: [1, 3, 5], tths: [2, 4, 6] }[days] ?? [2, 4],
  })),
  phrase(`${DAYS}(?= (?:night|morning|evening|afternoon|[ap]m)s?\\b)`, ([days]) => onDays(days), {
    cue: /night|ing|noon|[ap]m/,
  }),
  phrase(DAYS, ([days]) => (days.match(PARTS).length > 1 ? onDays(days) : null)),
  phrase(DAYS, ([day]) => onDays(day), { mayBeName: true }),
  phrase(
    `(?:in |during )?(?:the )?(?:${MONTH}|winter|summer|spring|autumn)`,
    { isUnclear: true },
    { mayBeName: true, stays: true },
  ),
];
