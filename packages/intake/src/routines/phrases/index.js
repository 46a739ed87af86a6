import { COURSES, WAITS } from './courses.js';
import { CYCLE } from './cycle.js';
import { DAYS_OF_MONTH, DAYS_OF_WEEK } from './days.js';
import { COUNTS, NAMED_FREQUENCIES } from './frequency.js';
import { OTHER_STEPS } from './others.js';
import { TIME_OF_DAY } from './timeOfDay.js';

/**
 * An earlier phrase takes its words from the later ones: "night 2" is no time of day. Each phrase of
 * a group has one of the group's cues in it, so most groups need not be tried on most lines.
 */
export const GROUPS = [
  { phrases: DAYS_OF_MONTH, cue: /month|on the \d/ },
  { phrases: CYCLE, cue: /cycle|cd ?\d|period|pms|menstr|follic|ovul|luteal|bleeding/ },
  {
    phrases: OTHER_STEPS,
    cue: /instead|same|plac|rather|days|nights|ings|rest of|^\w+ day|stopped|quit|cycling off|ran out|discont|no longer|paused|on hold/,
  },
  {
    phrases: COUNTS,
    cue: /da[yi]|night|morning|evening|w(?:ee)?k|mo[ns]|mth|y(?:ea)?r|annual|eve?ry|each|in 24|apply|hourly|\b[qe] ?\d|[/x][dw]\b|\/mo|\bon\b.{1,30} off/,
  },
  {
    phrases: NAMED_FREQUENCIES,
    cue: /ly\b|\b[eqobt]\.?[oid]\b|\b[eqbt]\.?[oid]\.?[ds]|\bb\.?d|fortn|quarter|- ?[0-2½] ?-|need|requir|necess|p\.?r\.?n|sos|as and|times|now and|while|often|to time|occas|as [dt]|most |\b(?:if|when|only)/,
  },
  { phrases: WAITS, cue: /wait|let |min|sec/ },
  {
    phrases: COURSES,
    cue: /day|night|w(?:ee)?k|mo[ns]|mo\b|year|^[nw]\d|\d ?d\b|\/(?:7|52|12)|after|then on|indef|once [fd]|ongoing|maint/,
  },
  {
    phrases: DAYS_OF_WEEK,
    cue: /\b(?:sun|mon|tue|wed|thu|fri|sat|week|work|mwf|tu?th|(?:mo?|tu?|we?|th|r|fr?|sa|su)\b)|ary\b|ber\b|march|april|may|ju[nl]|august|winter|summer|spring|autumn/,
  },
  {
    phrases: TIME_OF_DAY,
    cue: /[ap]\.?m\b|:\d\d|daytime|^day|-?day (?:[ab&]|\))|\(day|mid-?day|night|nite|morn|noon|even|bed|sleep|fast|brekkie|wind|first thing|lunch|dinner|supper|meal|wak|get up|rising|tea|h\.?s\b|nocte|mane|both| o[mn]$|work|school/,
  },
];
