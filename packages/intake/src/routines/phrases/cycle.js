// Where in the menstrual cycle: "luteal phase", "during my period", "cycle days 14-25".
import { RANGES } from '@selfcare/records';
import { pattern, phrase } from './words.js';

const PHASE = '(?:menstrual|menstruation|follicular|ovulatory|ovulation|luteal)';
const DURING = '(?:(?:only )?(?:during|in|on|around|for|throughout) )?(?:my |the |your )?';
const RANGE = pattern`(\d{1,2})(?:(?: ?- ?| to | through )(?:day )?(\d{1,2})|( ?\+| onwards?| (?:to|until|till) (?:my |your |the )?(?:period|end)))?`;
const PHASE_OF = { men: 'menstrual', fol: 'follicular', ovu: 'ovulatory', lut: 'luteal' };

function cycleDays([, first, last = first, onwards]) {
  const days = { first: Number(first), ...(!onwards && { last: Number(last) }) };
  const isPossible =
    days.first >= 1 &&
    !(days.last < days.first) &&
    Math.max(first, last) <= RANGES.cycleDay.maximum;
  return isPossible ? { cycleDays: days } : null;
}

export const CYCLE = [
  phrase(`${DURING}(?:cycle days?|cd) ?${RANGE}`, cycleDays),
  phrase(
    `(?:from )?${DURING}days? ${RANGE} of (?:my|your|the|each|every) (?:menstrual )?cycle`,
    cycleDays,
  ),
  phrase(
    `${DURING}(?:(?:week|days) )?(?:before|leading up to) (?:my |your |the )?period|pms week`,
    { cyclePhases: ['luteal'], isUnclear: true },
  ),
  phrase(
    `${DURING}${PHASE}(?:(?: ?[/&+,] ?| and )${PHASE}){0,3}(?: phases?| week| days)?(?! (?:cup|cycle|disc|test))`,
    ([words]) => ({
      cyclePhases: words.match(/men(?=s)|fol|ovu|lut/g).map((start) => PHASE_OF[start]),
    }),
  ),
  phrase(
    `(?:only )?(?:during|on|while on|when on|when i'm on) (?:my |your |the )?period(?: days)?|(?:while|when) (?:menstruating|bleeding)|period (?:days|week)|^period(?= ?(?:$|[:(-]))`,
    { cyclePhases: ['menstrual'] },
  ),
];
