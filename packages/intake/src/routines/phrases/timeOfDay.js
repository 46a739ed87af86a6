// What time: "at night", "with breakfast", "AM", "7:30 pm".
import { DAILY } from './frequency.js';
import { AND, pattern, phrase, slotsIn } from './words.js';

const PART = pattern`(?:(?:early |late |mid-?)?(?:mornings?|afternoons?|evenings?)|night ?-?time|nights?|nite|bed ?time|daytime|mid-?day|(?:12 )?noon|lunch ?time|[ap]\.?m\.?)`;
const MEAL = '(?:breakfast|bfast|brekkie|lunch|dinner|supper|(?:morning|evening|midday) meal)';
const MERIDIEM = pattern`(?: ?([ap])\.?m\.?)`;
const CLOCK = pattern`(\d{1,2})(?:[:.]([0-5]\d))?`;
const UNTIL = pattern`(?: ?- ?\d{1,2}(?::\d\d(?: ?[ap]m)?| ?[ap]m))?`;

/** "9:30" may be at either end of the day; "09:30", "21:30" and "9:30 pm" may not. */
function clockTime([, hours, minutes = 0, meridiem]) {
  // "0:45" is a place in a video.
  if (hours === '0' || hours > (meridiem ? 12 : 23)) return null;
  const hour = meridiem ? (hours % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  const isExact = Boolean(meridiem) || hour >= 12 || hours.startsWith('0');
  return { times: [{ minute: hour * 60 + Number(minutes), isExact }] };
}

const named = ([words]) => slotsIn(words);

export const TIME_OF_DAY = [
  phrase(
    pattern`(?:at |@ ?|around |by )?${CLOCK}(?: ?- ?\d{1,2}(?::\d\d)?(?= ?[ap]m))?${MERIDIEM}${UNTIL}`,
    clockTime,
    { cue: /\d ?[ap]/ },
  ),
  phrase(pattern`(?:at |@ ?|around |^)(\d{1,2}):([0-5]\d)${UNTIL}(?! ?min)`, clockTime),
  phrase(pattern`(?<!for |to |until )([5-9]|1[0-2]):([0-5]\d)$`, clockTime),
  phrase(pattern`(0\d|1[3-9]|2[0-3]|(?<=\x01.{1,5})\d\d?):([0-5]\d)(?! ?min)`, clockTime),
  phrase(
    '(?<!in )the (?:night|evening|morning|day) (?:before|after)|(?<!(?:at|every|each|a) )(?:night|day) before(?! [b-v])',
    { isUnclear: true },
    { stays: true },
  ),
  phrase('(?<=(?:mc?g|tablet|tab) )o([mn])$', ([, letter]) =>
    slotsIn(letter === 'm' ? 'mane' : 'nocte'),
  ),
  phrase(
    '(before|after) (?:work|school)',
    ([, side]) => slotsIn(side === 'before' ? 'morning' : 'evening'),
    { stays: true },
  ),
  phrase('(?<=\\()day(?=\\))|^day(?=:?$|: | routine)', { slots: ['morning'] }),
  phrase('(?<=\\()both(?=\\))|(?:both )?day (?:and|&) night|night (?:and|&) day', {
    slots: ['morning', 'evening'],
  }),
  phrase(
    `(?:eve?ry|each) (?:single )?${PART}(?:${AND}(?:every |each )?${PART}){0,6}`,
    ([words]) => ({
      often: [DAILY],
      ...slotsIn(words),
    }),
    { cue: /eve?ry|each/ },
  ),
  phrase(
    `(?:with|w/?|before|b4|after|at) ?(?:my |your |the )?${MEAL}(?:${AND}${MEAL}){0,6}|(?:(?:up)?on|after|(?:when|after|as soon as) (?:i|you)) (?:waking(?: up)?|wake(?: up)?|get up|rising)`,
    named,
    { cue: /fast|brekkie|lunch|dinner|supper|meal|wak|get up|rising/, stays: true },
  ),
  phrase('(?:with|before|after) (?:each|every|all) meals?', { perDay: [3] }, { stays: true }),
  phrase(
    pattern`(?<=(?:min(?:ute)?s?|hours?|hrs?|\dh) )before (?:going to )?(?:bed(?:time)?|sleep)`,
    named,
    { stays: true },
  ),
  phrase(
    `(?:only |first thing |last thing )?(?:in the|in|at|during the|for the) ${PART}(?:${AND}(?:in the |at )?${PART}){0,6}(?! (?:cream|serum))|(?:right |just )?(?:before|b4) (?:going to |i go to |you go to )?(?:bed(?:time)?|sleep(?:ing)?)|q\\.?h\\.?s\\.?|q[ap]m|nocte|(?<=\\d |[g,-] |[a-z]s )(?:mane|hs)`,
    named,
    { cue: /in |at |the |before|b4|q|nocte|mane|hs/ },
  ),
  phrase('^good (?:morning|evening|night)(?= ?(?:$|[:!]))', named),
  phrase(`(?:both )?${PART}(?:${AND}${PART}){1,6}`, named, { cue: /[,/&+]| and / }),
  phrase(`${PART} or ${PART}`, ([words]) => ({ slots: slotsIn(words).slots.slice(0, 1) }), {
    cue: / or /,
    stays: true,
  }),
  phrase(
    `(?<!\\bi )(?!am i\\b)${PART}|${MEAL}|overnight|^bed|tea ?time|pre-?bed|^wind[ -]?down|first thing|^wak(?:e[- ]?up|ing|e$)(?! ?\x01)`,
    named,
    { mayBeName: true },
  ),
];
