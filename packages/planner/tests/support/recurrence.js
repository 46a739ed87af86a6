// The due-date rules as RFC 5545 recurrences, for a second opinion. Nothing here uses the planner.
import { RRuleTemporal } from 'rrule-temporal';

const DAY_MS = 86_400_000;
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const SPREAD = ['MO', 'MO,TH', 'MO,WE,FR', 'MO,TU,TH,SA', 'MO,TU,WE,FR,SA', 'MO,TU,WE,TH,FR,SA'];

const later = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

function rulesOf({ kind, weekdays, timesPerWeek, intervalDays, daysOn = 1, anchorDate }, from) {
  if (kind === 'daily') return [[from, 'FREQ=DAILY']];
  if (kind === 'everyNDays') {
    const rule = `FREQ=DAILY;INTERVAL=${intervalDays}`;
    return Array.from({ length: daysOn }, (_, i) => [later(anchorDate, i), rule]);
  }
  const days =
    kind === 'weekdays' ? weekdays.map((day) => WEEKDAY_CODES[day]) : SPREAD[timesPerWeek - 1];
  return [[from, `FREQ=WEEKLY;BYDAY=${days}`]];
}

/** A schedule's occurrences, at noon in a zone less than 12 hours from UTC. */
const occurrences = (schedule, from, to, timeZone) =>
  rulesOf(schedule, from).flatMap(([start, rule]) =>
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
