// The due-date rules as RFC 5545 recurrences, for a second opinion. Nothing here uses the planner.
import { RRuleTemporal } from 'rrule-temporal';

const DAY_MS = 86_400_000;
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const SPREAD = ['MO', 'MO,TH', 'MO,WE,FR', 'MO,TU,TH,SA', 'MO,TU,WE,FR,SA', 'MO,TU,WE,TH,FR,SA'];

const later = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

const weekdayOf = (date) => new Date(date).getUTCDay();

// RFC 5545 leaves out a month that lacks the date; the last of these days is the one that it has.
const dayOfMonthOrLast = (day) =>
  day <= 28
    ? `BYMONTHDAY=${day}`
    : `BYMONTHDAY=${[28, 29, 30, 31].filter((each) => each <= day)};BYSETPOS=-1`;

const onWeekdays = (days, from) => [[from, `FREQ=WEEKLY;BYDAY=${days}`]];

const eachOf = (anchorDate, daysOn, rule) =>
  Array.from({ length: daysOn }, (_, i) => [later(anchorDate, i), rule]);

/** For each kind, a list of `[first date, rule]`. */
const RULES = {
  daily: (_, from) => [[from, 'FREQ=DAILY']],
  weekdays: ({ weekdays }, from) =>
    onWeekdays(
      weekdays.map((day) => WEEKDAY_CODES[day]),
      from,
    ),
  timesPerWeek: ({ timesPerWeek }, from) => onWeekdays(SPREAD[timesPerWeek - 1], from),
  everyNDays: ({ intervalDays, daysOn = 1, anchorDate }) =>
    eachOf(anchorDate, daysOn, `FREQ=DAILY;INTERVAL=${intervalDays}`),
  everyNWeeks: ({ intervalWeeks, weekdays, daysOn = weekdays ? 7 : 1, anchorDate }) =>
    eachOf(anchorDate, daysOn, `FREQ=WEEKLY;INTERVAL=${intervalWeeks}`).filter(
      ([start]) => !weekdays || weekdays.includes(weekdayOf(start)),
    ),
  monthly({ intervalMonths, week, anchorDate }) {
    const days = week
      ? `BYDAY=${week}${WEEKDAY_CODES[weekdayOf(anchorDate)]}`
      : dayOfMonthOrLast(Number(anchorDate.slice(8)));
    return [[anchorDate, `FREQ=MONTHLY;INTERVAL=${intervalMonths};${days}`]];
  },
};

/** A schedule's occurrences, at noon in a zone less than 12 hours from UTC. */
const occurrences = (schedule, from, to, timeZone) =>
  RULES[schedule.kind](schedule, from).flatMap(([start, rule]) =>
    new RRuleTemporal({
      rruleString: `DTSTART;TZID=${timeZone}:${start.replaceAll('-', '')}T120000\nRRULE:${rule}`,
      cache: false,
    }).between(new Date(from), new Date(later(to, 1))),
  );

export const datesOf = (found) => found.map((each) => each.toPlainDate().toString()).sort();

/** The occurrences of a step's own or inherited schedule, within its dates and its routine's. */
export function stepOccurrences(routine, step, from, to, timeZone) {
  const first = [from, routine.startDate, step.startDate].filter(Boolean).sort().at(-1);
  const last = [to, routine.endDate, step.endDate].filter(Boolean).sort()[0];
  const schedule = step.scheduleOverride ?? routine.defaultSchedule;
  return first <= last ? occurrences(schedule, first, last, timeZone) : [];
}
