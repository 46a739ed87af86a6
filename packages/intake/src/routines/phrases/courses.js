// How long: "for 7 days", "weeks 1-2", "night 3", "wait 20 minutes".
import { AMOUNT, amountsIn, daysIn, NUMBER, numberIn, ORDINAL, pattern, phrase } from './words.js';

const LONG = '(days?|nights?|weeks?|wks?|months?)';
const SHORT = '(seconds?|secs?|s|minutes?|mins?|m|hours?|hrs?|h)';
const LENGTH = `(${NUMBER}|an?|another)`;
const ONWARDS = pattern`( ?\+| (?:and )?(?:onwards?|on|beyond|after|later))?`;

const secondsIn = (count, unit) => numberIn(count) * { s: 1, m: 60, h: 3600 }[unit[0]];
const lengthIn = (count, period) => numberIn(count) * daysIn(period);

/** A span is some days counted from the first: those of a course, a turn or the cycle. */
function span([, unit, first, between, last = first, onwards]) {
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
  phrase(
    `(?:(?:take|have) an? )?(?:pause|break|stop|rest|off|nothing|none)(?: for| of)? ${LENGTH} ${LONG}|(?:(?:take|have) )?(?:an? )?${LENGTH}[ -]${LONG} (?:break|off|pause|rest)`,
    ([, count, period, otherCount, otherPeriod], before) =>
      /(?:^|then |by |and |, )$/.test(before)
        ? { daysOff: lengthIn(count ?? otherCount, period ?? otherPeriod) }
        : null,
  ),
  phrase(
    pattern`(?:(?:on|from|for|during|in) )?(?<!(?:a|per|every|each|other) |/)${LONG} ?#?(${NUMBER})(?:( ?- ?| to | through | ?[&,/] ?| and )(?:${LONG.replace('(', '(?:')} )?(${NUMBER})(?! ?(?:x|times|mg|min|tab)))?${ONWARDS}(?! ?(?:x|times|mg|tab|cap|pill|drop|min|%))`,
    span,
  ),
  phrase('(night|day) ([a-d])(?= ?(?:$|[:(-]))', ([, unit, letter]) =>
    span([null, unit, String('abcd'.indexOf(letter) + 1)]),
  ),
  phrase(
    pattern`(?:for|x) ?(?:the )?(?:first |next |a further |up to |about )?(?:${LENGTH}(?:(?: ?- ?| to | or )(${NUMBER}))?|(?<=first ))[ -]?(?:more )?(days?|d|nights?|weeks?|wks?|months?)( or (?:longer|more|so))?(?: only)?`,
    ([, count = 1, most, period, isOpen]) => ({
      days: lengthIn(most ?? count, period),
      isUnclear: Boolean(most || isOpen),
    }),
  ),
  phrase(
    `(?:on |^)the (${ORDINAL})(?:( and | to )(${ORDINAL}))? (night|day)s?(?! of)`,
    ([, first, between, last, unit]) => span([null, unit, first, between, last]),
  ),
  // A prescriber's "5/7" is five days, "2/52" two weeks and "3/12" three months.
  phrase(pattern`(?:for|x) ?(\d{1,2})/(7|52|12)`, ([, count, of]) => ({
    days: count * { 7: 1, 52: 7, 12: 30 }[of],
  })),
  phrase(
    `^(?:the )?(first|next|following|last) (?:(${NUMBER}) )?${LONG}`,
    ([, , count = 1, period]) => ({ days: lengthIn(count, period) }),
  ),
  phrase(
    `(?:(?:through|for) )?(?:the |a )?(${NUMBER})[ -](day|week) (?:pack|course)`,
    ([, count, period]) => ({ days: lengthIn(count, period) }),
  ),
  phrase(
    'after that|afterwards|thereafter|from then on|ongoing|maintenance',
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
  ),
  phrase(
    pattern`(?<=for |leave on |\(|[-,:] )(?<!\d - )(${NUMBER}) ?(seconds?|secs?|minutes?|mins?)(?= ?(?:$|[).,]))`,
    ([, count, unit]) => ({ durationSeconds: secondsIn(count, unit) }),
    { stays: true },
  ),
];
