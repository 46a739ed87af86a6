import { isInTurn, nextRun, slotsOf, spreadOverWeek } from '@selfcare/planner';
import { describeCycleTies } from './cycle.js';
import { dateRange, dayAndMonth, relativeDate } from './dates.js';
import { describePause } from './days.js';
import { NEEDS_UPDATE, PHASE, SLOT } from './labels.js';
import { capitalized, dotted, listed, lowerFirst, unbroken } from './words.js';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const TIMES = { 1: 'Once', 2: 'Twice' };

function weekdayList(weekdays) {
  const days = [...weekdays].sort((a, b) => (a || 7) - (b || 7));
  return listed(
    days.map((day) => (days.length > 2 ? WEEKDAYS[day].slice(0, 3) : `${WEEKDAYS[day]}s`)),
  );
}

const IN_WORDS = {
  daily: () => 'Daily',
  weekdays: ({ weekdays }) => (weekdays.length === 7 ? 'Daily' : weekdayList(weekdays)),
  timesPerWeek: ({ timesPerWeek: times }) =>
    `${TIMES[times] ?? `${times} times`} a week, on ${weekdayList(spreadOverWeek(times))}`,
  everyNDays({ intervalDays, daysOn }) {
    if (daysOn > 1) return `${daysOn} days on, ${intervalDays - daysOn} off`;
    return intervalDays === 2 ? 'Every other day' : `Every ${intervalDays} days`;
  },
};

export const describeSchedule = (schedule) => IN_WORDS[schedule.kind]?.(schedule) ?? NEEDS_UPDATE;

/** "From 4 March to 10 March", or null without dates. */
export function describeBounds({ startDate, endDate }, today) {
  const [from, to] = [startDate, endDate].map((date) => date && dayAndMonth(date, today));
  if (from && to) return from === to ? `On ${from}` : `From ${from} to ${to}`;
  return from ? `From ${from}` : to ? `Until ${to}` : null;
}

function whoseSchedule(routine, step) {
  if (step.scheduleOverride) {
    const words = lowerFirstUnlessName(describeSchedule(step.scheduleOverride));
    return `${isInTurn(step) ? 'Takes turns' : 'Own schedule'}: ${words}`;
  }
  return `Same as routine: ${lowerFirstUnlessName(describeSchedule(routine.defaultSchedule))}`;
}

const lowerFirstUnlessName = (words) =>
  words === NEEDS_UPDATE || WEEKDAYS.some((day) => words.startsWith(day.slice(0, 3)))
    ? words
    : lowerFirst(words);

/** A step's effective schedule, marked as inherited or its own, with its own slot and dates. */
export const describeStep = (routine, step, today) =>
  dotted(
    whoseSchedule(routine, step),
    SLOT[step.timeSlotOverride]?.label,
    describeBounds(step, today),
    describeCycleTies(step),
  );

export const describeSlots = (routine, steps) =>
  capitalized(listed(slotsOf(routine, steps)) || routine.timeSlot);

/** The routine's schedule, unless no step follows it. */
export const describeDays = (routine, steps) =>
  steps.length > 0 && steps.every((step) => step.scheduleOverride)
    ? 'Each step has its own days'
    : describeSchedule(routine.defaultSchedule);

/** Where a pattern of days on and days off stands. Nothing for other schedules, or for a turn. */
export function describeRun(routine, step, today) {
  const run = !isInTurn(step) && nextRun({ routine, step }, today);
  if (!run) return null;
  const { date, day, daysOn, daysOff } = run;
  const place = `${capitalized(relativeDate(date, today))} is day ${day} of ${daysOn}`;
  return daysOff ? `${place}\nDays off: ${dateRange(daysOff, today)}` : place;
}

export const describeDates = (dates, today) =>
  dates.length > 0 &&
  `Next: ${dotted(...dates.map((date) => unbroken(relativeDate(date, today))))}`;

export const describeNextDate = (date, today) =>
  `${date === today ? 'Due' : 'Next due'} ${relativeDate(date, today)}`;

/** For the reasons of the planner's `whyNeverDue`. */
export const NEVER_DUE = {
  ended: 'This has ended, so it will not be due again.',
  dates: 'This would never be due: no day of the schedule lies between its start and end.',
  phases: 'This would never be due: the schedule and the chosen days of your cycle never meet.',
  awaitsCycle: 'Its next days will show once your next period is logged.',
};

/** For the answer of the planner's `whyNotToday`. */
export function describeAbsence({ reason, date, phase }, today) {
  switch (reason) {
    case 'ended':
      return `Ended ${dayAndMonth(date, today)}`;
    case 'notStarted':
      return `Starts ${dayAndMonth(date, today)}`;
    case 'phase':
      return `${PHASE[phase].label} phase, from ${dayAndMonth(date, today)}`;
    case 'schedule':
      return describeNextDate(date, today);
    case 'paused':
      return describePause({ to: date }, today);
    case 'awaitsCycle':
      return 'Due again once your next period is logged';
    case 'asNeeded':
      return 'Add it to a day with + on Today';
    case 'empty':
      return 'No steps yet';
    default:
      return 'No day ahead has a step due';
  }
}
