// How long: "for 7 days", "weeks 1-2", "night 3", "wait 20 minutes".
import { AMOUNT, amountsIn, daysIn, NUMBER, numberIn, ORDINAL, pattern, phrase } from './words.js';

const LONG = '(days?|nights?|weeks?|wks?|months?)';
const SHORT = '(seconds?|secs?|s|minutes?|mins?|m|hours?|hrs?|h)';
const LENGTH = `(${NUMBER}|an?|another)`;
const ONWARDS = pattern`( ?\+| (?:and )?(?:onwards?|on|beyond|after|later))?`;

const secondsIn = (count, unit) => numberIn(count) * { s: 1, m: 60, h: 3600 }[unit[0]];
const lengthIn = (count, period) => numberIn(count) * daysIn(period);

/** A span is some days counted from the first: those of a course, a turn or the cycle. */
function span([words, unit, first, between, last = first, isOpen]) {
  const onwards = isOpen || (!between && /^(?:from|starting)/.test(words));
  const days = daysIn(unit);
  const [from, to] = [numberIn(first), numberIn(last)];
  if (from < 1 || to < from) return null;
  return {
    span: { unit: unit[0], first: (from - 1) * days + 1, last: onwards ? null : to * days },
    isUnclear: /[,&/]|and/.test(between) && to > from + 1,
    ...(unit[0] === 'n' && { slots: ['evening'] }),
  };
}

export const COURSES = [
  // How long someone has done a thing says nothing of how long it goes on.
  phrase(
    pattern`(?:been|have used|'ve used|since|started)(?: (?:it|this|these|on|using|taking|doing|for|about|over|a|last|few)){0,6} (?:${NUMBER} ?)?(?:days|weeks?|months?|years?)|(?:for )?[a-z\d]{1,8} (?:days|weeks?|months?|years?) (?:now|ago|so far|in(?! [a-z]))`,
    {},
    { cue: /been|used|since|started|now|ago|so far| in/, stays: true },
  ),
  phrase(
    `(?:(?:take|have) an? )?(?:pause|break|stop|rest|off|nothing|none)(?: for| of)? ${LENGTH} ${LONG}|(?:(?:take|have) )?(?:an? )?${LENGTH}[ -]${LONG} (?:break|off|pause|rest)`,
    ([, count, period, otherCount, otherPeriod], before) =>
      /(?:^|then |by |and |, )$/.test(before)
        ? { daysOff: lengthIn(count ?? otherCount, period ?? otherPeriod) }
        : null,
    { cue: /pause|break|stop|rest|off|no/ },
  ),
  phrase(
    pattern`(?:(?:on|from|for|during|in|starting(?: in| from)?) )?(?<!(?:a|per|every|each|other) |/)${LONG} ?#?(${NUMBER})(?:( ?- ?| to | through | ?[&,/] ?| and )(?:${LONG.replace('(', '(?:')} )?(${NUMBER})(?! ?(?:x|times|mg|min|tab)))?${ONWARDS}(?! ?(?:x|times|mg|tab|cap|pill|drop|min|%))`,
    span,
  ),
  phrase(pattern`^(n|w)(\d)(?= ?(?:$|[:(=>¤-]))`, ([, unit, count]) => span([null, unit, count])),
  phrase(
    `^(?:then )?after (?:the first )?${LENGTH} ${LONG}(?! (?:of|off))`,
    ([, count, period]) => ({
      span: { unit: 'w', first: lengthIn(count, period) + 1, last: null },
    }),
    { cue: /after/ },
  ),
  phrase('(night|day) ([a-d])(?= ?(?:$|[:(-]))', ([, unit, letter]) =>
    span([null, unit, String('abcd'.indexOf(letter) + 1)]),
  ),
  phrase(
    pattern`(?:for|x) ?(?:the )?(?:first |next |a further |up to |about )?(?:${LENGTH}(?:(?: ?- ?| to | or )(${NUMBER}))?|(?<=first ))[ -]?(?:more )?(days?|d|nights?|weeks?|wks?|months?|mos?)( or (?:longer|more|so))?(?: only)?`,
    ([, count = 1, most, period, isOpen]) => ({
      days: lengthIn(most ?? count, period),
      isUnclear: Boolean(most || isOpen),
    }),
    { cue: /for|x/ },
  ),
  phrase(
    `(?:on |^)the (${ORDINAL})(?:( and | to )(${ORDINAL}))? (night|day)s?(?! of)`,
    ([, first, between, last, unit]) => span([null, unit, first, between, last]),
    { cue: /the / },
  ),
  // A prescriber's "5/7" is five days, "2/52" two weeks and "3/12" three months.
  phrase(pattern`(?:for|x) ?(\d{1,2})/(7|52|12)`, ([, count, of]) => ({
    days: count * { 7: 1, 52: 7, 12: 30 }[of],
  })),
  phrase(
    `^(?:the )?(first|next|following|last) (?:(${NUMBER}) )?${LONG}`,
    ([, which, count = 1, period]) => ({
      days: lengthIn(count, period),
      isLater: which !== 'first',
    }),
  ),
  phrase(
    `(?:(?:through|for) )?(?:the |a )?(${NUMBER})[ -](day|week) (?:pack|course)`,
    ([, count, period]) => ({ days: lengthIn(count, period) }),
    { cue: /pack|course/ },
  ),
  phrase('thereafter|from then on|after (?:finishing|completing)|once (?:finished|done)', {
    isLater: true,
  }),
  phrase('ongoing|indefinitely', { isOngoing: true }),
  phrase(
    'after that|afterwards|maintenance',
    { isLater: true },
    {
      mayBeName: true,
    },
  ),
];

export const WAITS = [
  // "Wait 20 minutes after washing" is a wait before this step, so it is only kept as words.
  phrase(
    pattern`(?:then |and )?(?:wait|let (?:it |this )?(?:dry|absorb|sink in|sit))(?: for)?(?: about| at least| around)? ~?${AMOUNT} ?${SHORT}\.?(?![a-z]| (?:after|first|between))|${AMOUNT}[ -]?${SHORT} wait`,
    ([, ...groups]) => {
      const [low, high, unit] = groups[0] ? groups : groups.slice(3);
      return amountsIn(low, high) && { waitSeconds: secondsIn(high ?? low, unit) };
    },
    { cue: /wait|let / },
  ),
  phrase(
    pattern`(?<=for |leave on |\(|[-,:] )(?<!\d - )(${NUMBER}) ?(seconds?|secs?|minutes?|mins?)(?= ?(?:$|[).,]))`,
    ([, count, unit]) => ({ durationSeconds: secondsIn(count, unit) }),
    { stays: true },
  ),
];
