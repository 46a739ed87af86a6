import { effectiveSchedule, KINDS } from '@selfcare/planner';
import { TYPES } from '@selfcare/records';
import countBy from 'lodash/countBy.js';
import { describeCycleTies } from './cycle.js';
import { timeOfDay } from './dates.js';
import { describeBounds, describeFrequency } from './schedules.js';
import { describeTimers } from './timers.js';
import { capitalized, dotted, listed, lowerFirst, plural } from './words.js';

/** How often a pasted step is due, for its tag in the review. */
export function describeOften(routine, step) {
  const schedule = effectiveSchedule(routine, step);
  const onDays =
    schedule.weekdays &&
    KINDS[schedule.kind].later &&
    describeFrequency({ kind: 'weekdays', weekdays: schedule.weekdays });
  return dotted(describeFrequency(schedule), onDays);
}

/** All else that was read of it. */
export function describeDetails(routine, step, steps, today) {
  const { anchorDate, kind } = effectiveSchedule(routine, step);
  const startsLater = !step.startDate && KINDS[kind].later && anchorDate > today;
  return dotted(
    step.reminderTime && timeOfDay(step.reminderTime),
    step.takesTurns && 'Takes turns',
    describeBounds(startsLater ? { startDate: anchorDate } : step, today),
    describeCycleTies(step),
    step.insteadOfIndex >= 0 && `Instead of ${steps[step.insteadOfIndex].title}`,
    describeTimers(step),
  );
}

/** One way of reading a line. Its times of day are named if `namesTimes`. */
export function describeReading({ schedule, times }, namesTimes) {
  const often = describeFrequency(schedule);
  if (!namesTimes) return often;
  const slots = times.map(({ slot }) => slot);
  const aDay =
    slots[0] && slots.length < 3
      ? listed(slots)
      : `${['once', 'twice'][slots.length - 1] ?? `${slots.length} times`} a day`;
  return schedule.kind === 'daily' ? capitalized(aDay) : `${often}, ${aDay}`;
}

// Nobody would count these: they are details of a routine or a step.
const UNCOUNTED = ['edit', 'stepProduct'];
const NOUNS = { completion: 'check', addition: 'added time', move: 'skipped or moved step' };

/** "2 routines", "340 checks", "your cycle settings". */
export const describeCounts = (changes) =>
  Object.entries(countBy(changes, 'type'))
    .filter(([type]) => !UNCOUNTED.includes(type))
    .map(([type, count]) => {
      const { title, key } = TYPES[type];
      const noun = NOUNS[type] ?? lowerFirst(title);
      return key.length === 0 ? `your ${noun}` : plural(count, noun);
    });
