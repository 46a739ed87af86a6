import { timesOf } from '../forms/routine/stepTimes.js';
import { isTimeOfDay } from '../forms/timesDone.js';
import { timeOfDay } from './dates.js';
import { listed } from './words.js';

const twoDigits = (number) => String(number).padStart(2, '0');

const partsOf = (seconds) => [
  Math.floor(seconds / 3600),
  Math.floor(seconds / 60) % 60,
  seconds % 60,
];

/** "20 min", "1 min 30 s" or "1 h 15 min". */
export const describeSeconds = (seconds) =>
  partsOf(seconds)
    .flatMap((count, i) => (count > 0 ? `${count} ${['h', 'min', 's'][i]}` : []))
    .join(' ');

/** "14:12", or "1:14:12". */
export function countdown(secondsLeft) {
  const [hours, minutes, seconds] = partsOf(secondsLeft);
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

/** "2 min", "Then wait 20 min", both, or nothing. */
export function describeTimers({ durationSeconds, waitSeconds }) {
  const duration = durationSeconds ? describeSeconds(durationSeconds) : '';
  if (!waitSeconds) return duration;
  return `${duration ? `${duration}, then` : 'Then'} wait ${describeSeconds(waitSeconds)}`;
}

/** "At 7:00 and 15:00, with a reminder", or nothing for a step with no time of its own. */
export function describeOwnTimes(step) {
  const times = timesOf(step).map(({ reminderTime }) => reminderTime);
  const shown = listed(times.filter(isTimeOfDay).map(timeOfDay));
  return shown && `At ${shown}${step.reminderEnabled ? ', with a reminder' : ''}`;
}

/** "Antibiotic, 15:00", which tells a step's times apart. */
export const titleWithTime = ({ title, reminderTime }) =>
  reminderTime ? `${title}, ${timeOfDay(reminderTime)}` : title;
