import {
  intervalOf,
  isInTurn,
  nextRun,
  slotsOf,
  spreadOverWeek,
  stagesOf,
  timesBetween,
} from '@selfcare/planner';
import { describeCycleTies } from './cycle.js';
import { dateRange, dayAndMonth, relativeDate } from './dates.js';
import { describePause } from './days.js';
import { NEEDS_UPDATE, PHASE, SLOT } from './labels.js';
import { describeOwnTimes, describeTimers } from './timers.js';
import { capitalized, dotted, listed, lowerFirst, ordinal, plural, unbroken } from './words.js';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WEEKS = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', '-1': 'last' };
const TIMES = { 1: 'Once', 2: 'Twice' };

function weekdayList(weekdays) {
  const days = [...weekdays].sort((a, b) => (a || 7) - (b || 7));
  return listed(
    days.map((day) => (days.length > 2 ? WEEKDAYS[day].slice(0, 3) : `${WEEKDAYS[day]}s`)),
  );
}

const weekdayOf = (date) => new Date(date).getUTCDay();

/** For a monthly schedule: "on the 15th", "on the first Sunday". */
export function describeDayOfMonth({ anchorDate, week }) {
  if (week) return `on the ${WEEKS[week]} ${WEEKDAYS[weekdayOf(anchorDate)]}`;
  const day = Number(anchorDate.slice(8));
  if (day === 31) return 'on the last day';
  return `on the ${ordinal(day)}${day > 28 ? ', or the last day of February' : ''}`;
}

const every = (count, unit) =>
  `Every ${{ 1: unit, 2: `other ${unit}` }[count] ?? `${count} ${unit}s`}`;

// For each kind: how `often` it is due, on which `days`, and the `unit` of its interval.
const IN_WORDS = {
  daily: { often: () => 'Daily' },
  weekdays: { often: ({ weekdays }) => (weekdays.length === 7 ? 'Daily' : weekdayList(weekdays)) },
  timesPerWeek: {
    often: ({ timesPerWeek: times }) => `${TIMES[times] ?? `${times} times`} a week`,
    days: ({ timesPerWeek }) => `on ${weekdayList(spreadOverWeek(timesPerWeek))}`,
  },
  everyNDays: {
    unit: 'day',
    often: ({ intervalDays, daysOn }) =>
      daysOn > 1 ? `${daysOn} days on, ${intervalDays - daysOn} off` : every(intervalDays, 'day'),
  },
  everyNWeeks: {
    unit: 'week',
    often: ({ intervalWeeks, daysOn }) =>
      `${every(intervalWeeks, 'week')}${daysOn > 1 ? ` for ${daysOn} days` : ''}`,
    days({ weekdays, daysOn, anchorDate }) {
      if (daysOn > 1 && !weekdays) return `from a ${WEEKDAYS[weekdayOf(anchorDate)]}`;
      return `on ${weekdayList(weekdays ?? [weekdayOf(anchorDate)])}`;
    },
  },
  monthly: {
    unit: 'month',
    often: ({ intervalMonths }) => every(intervalMonths, 'month'),
    days: describeDayOfMonth,
  },
  everyNthTime: {
    often: ({ intervalTimes: times }) => `Every ${times === 2 ? 'other' : ordinal(times)} time`,
  },
  asNeeded: { often: () => 'As needed' },
};

/** How often a schedule is due, without its days: "Twice a week", "6 weeks after the last time". */
export function describeFrequency(schedule) {
  const words = IN_WORDS[schedule.kind];
  if (!words) return NEEDS_UPDATE;
  return schedule.fromLastDone
    ? `${plural(intervalOf(schedule), words.unit)} after the last time`
    : words.often(schedule);
}

export function describeSchedule(schedule) {
  const details = schedule.fromLastDone
    ? []
    : [IN_WORDS[schedule.kind]?.days?.(schedule), schedule.staysUntilDone && 'stays until done'];
  return [describeFrequency(schedule), ...details].filter(Boolean).join(', ');
}

/** "From 4 March to 10 March", or null without dates. */
export function describeBounds({ startDate, endDate }, today) {
  const [from, to] = [startDate, endDate].map((date) => date && dayAndMonth(date, today));
  if (from && to) return from === to ? `On ${from}` : `From ${from} to ${to}`;
  return from ? `From ${from}` : to ? `Until ${to}` : null;
}

function whoseSchedule(routine, step, steps) {
  const { scheduleOverride: own, rampId } = step;
  const words = lowerFirstUnlessName(describeSchedule(own ?? routine.defaultSchedule));
  const stages = stagesOf(steps, rampId).map(({ id }) => id);
  if (stages.includes(step.id))
    return `Stage ${stages.indexOf(step.id) + 1} of ${stages.length}: ${words}`;
  if (isInTurn(step)) return `Takes turns: ${words}`;
  return `${own ? 'Own schedule' : 'Same as routine'}: ${words}`;
}

function describeInsteadOf({ insteadOf }, steps) {
  const other = insteadOf && steps.find(({ id }) => id === insteadOf);
  return other && `Instead of ${other.title}`;
}

const lowerFirstUnlessName = (words) =>
  words === NEEDS_UPDATE || WEEKDAYS.some((day) => words.startsWith(day.slice(0, 3)))
    ? words
    : lowerFirst(words);

/** A step's effective schedule, marked as inherited or its own, with what else it has of its own. */
export const describeStep = (routine, step, today, steps = []) =>
  dotted(
    whoseSchedule(routine, step, steps),
    describeInsteadOf(step, steps),
    describeOwnTimes(step) || SLOT[step.timeSlotOverride]?.label,
    describeTimers(step),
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

/** A schedule's next `dates`. Those that hang on when the person does it are only about right. */
export function describeNext(schedule, dates, today) {
  if (schedule.kind === 'asNeeded')
    return 'It is never due. When you do it, add it to the day with + on Today.';
  const [next, later] = dates.map((date) => relativeDate(date, today));
  const isEstimate = later && (schedule.fromLastDone || timesBetween(schedule));
  return isEstimate
    ? `Next: ${next}, then about ${dayAndMonth(dates[1], today)}`
    : describeDates(dates, today);
}

export const describeNextDate = (date, today) =>
  `${date === today ? 'Due' : 'Next due'} ${relativeDate(date, today)}`;

/** For the reasons of the planner's `whyNeverDue`. */
export const NEVER_DUE = {
  ended: 'This has ended, so it will not be due again.',
  endsBeforeRoutine: 'This would never be due: it ends before the routine starts.',
  startsAfterRoutine: 'This would never be due: it starts after the routine ends.',
  weekdays: 'This would never be due: none of the chosen days of the week is among its days on.',
  nothingToCount:
    "This would never be due: it counts the times that you do the routine, and no other step follows the routine's schedule.",
  routineAsNeeded:
    "This would never be due: it comes on one of the routine's days, and an as-needed routine has none.",
  replaced: 'This would never be due: another step takes its place on all of its days.',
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
