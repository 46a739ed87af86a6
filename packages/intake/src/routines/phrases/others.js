// What ties a step to another: "instead of the retinal", "on non-tret nights".
import { pattern, phrase, slotsIn, WEEKDAY, weekdayIn } from './words.js';

const NAME = pattern`([a-z][a-z\d'-]{0,24}(?: (?!on |at |in |every |once |twice |and |for |if |when )[a-z][a-z\d'-]{0,24}){0,3})`;
const WORD = pattern`((?!${WEEKDAY} |alt|week|most|some|all |both |these |those |cycle |period )[a-z][a-z-]{1,24}(?: [a-z]{1,24})??)`;
const THE = '(?:the |my |your )?';
const DAYS = '(days|nights|evenings|mornings)';

const offDays = (name, days) => ({ follows: { name, isOff: true }, ...slotsIn(days) });

export const OTHER_STEPS = [
  phrase(`(?:instead of|in place of|replaces|replacing|rather than) ${THE}${NAME}`, ([, name]) => ({
    insteadOf: name,
  })),
  phrase(
    `(?:on |for )?(?:all )?(?:the )?(?<!every )(?:other|off|remaining|in-between)[ -]${DAYS}|(?:on )?the ${DAYS} in between|(?:the )?rest of the (?:week|${DAYS.slice(1, -1)})`,
    ([words]) => offDays(null, words),
  ),
  phrase(
    `(?:(?:on )?(?:non|no)[ -]|(?:skip|not|except|never)(?: it)? on )${WORD} ${DAYS}`,
    ([, name, days]) => offDays(name, days),
  ),
  phrase(
    `(?:on )?(?:the )?${DAYS} (?:when |that )?(?:(?:i|you)(?: do not| don't|'m not| am not| skip)(?: use| using| do| doing)?|without) ${THE}([a-z-]{1,24})`,
    ([, days, name]) => offDays(name, days),
  ),
  phrase(
    `(?:only )?on ${THE}${WORD} ${DAYS}|^(wash|rest|training|workout|gym) (days?)`,
    ([, ...groups]) => {
      const [name, days] = groups.filter(Boolean);
      return { follows: { name }, ...slotsIn(days) };
    },
    { stays: true },
  ),
  phrase(
    `(?:the )?same(?: routine| steps)? as (?:in |on )?${THE}(?:(${WEEKDAY})|(am|pm|mornings?|evenings?|nights?))`,
    ([, day, part]) => ({
      sameAs: day ? { weekdays: [weekdayIn(day)] } : slotsIn(part),
    }),
  ),
  phrase(
    '(?:stopped|(?:quit|ran out)(?= ?(?:$|[,.;(-]))|discontinued|no longer (?:taking|using)|cycling off|paused|on hold)',
    { isStopped: true },
  ),
];
