// Where a day lies in the cycle, and what that lets be due.
import { historyOf, PHASES, RANGES } from '@selfcare/records';
import { addDays, mod, toDate, toDayNumber } from './dates.js';

export const DEFAULT_LENGTHS = { cycleLength: 28, periodLength: 5 };

export const SHORTEST_CYCLE = RANGES.cycleLength.minimum;
const LAST_CYCLE_DAY = RANGES.cycleDay.maximum;
const DAYS_AFTER_OVULATION = 14;

export const lengthsOf = ({ cycleLength, periodLength }) => ({
  cycleLength: cycleLength ?? DEFAULT_LENGTHS.cycleLength,
  periodLength: periodLength ?? DEFAULT_LENGTHS.periodLength,
});

export const cycleLengthRange = (irregular) =>
  irregular ? RANGES.irregularCycleLength : RANGES.cycleLength;

/** The phase formula. Where phases overlap, menstrual wins. */
export function phaseOfDay(day, { cycleLength, periodLength }) {
  const ovulationDay = cycleLength - DAYS_AFTER_OVULATION;
  if (day <= periodLength) return 'menstrual';
  if (day < ovulationDay - 1) return 'follicular';
  return day <= ovulationDay + 1 ? 'ovulatory' : 'luteal';
}

export const byStart = (a, b) => (a.start < b.start ? -1 : 1);

/** A cycle is `{ start, cycleLength, periodLength }`, with `runsOn` and `estimated` if they hold. */
export const toCycle = ({ start, runsOn, estimated, ...lengths }) => ({
  start,
  ...lengthsOf(lengths),
  ...(runsOn && { runsOn }),
  ...(estimated && { estimated }),
});

/** Every logged cycle, oldest first. */
export function loggedCycles(settings) {
  if (!settings?.lastPeriodStart) return [];
  const { lastPeriodStart: start, runsOn, irregular, earlierCycles } = settings;
  const latest = { start, ...lengthsOf(settings), runsOn: runsOn || irregular };
  return [...(earlierCycles ?? []), latest].map(toCycle).sort(byStart);
}

/** Those, and the stored estimates that count. An estimate has the lengths of the cycle before. */
function storedCycles(settings) {
  const cycles = [];
  const estimates = settings?.estimatedCycles ?? [];
  for (const cycle of [...loggedCycles(settings), ...estimates].sort(byStart)) {
    const before = cycles.at(-1);
    if (!estimates.includes(cycle)) cycles.push(cycle);
    else if (before && !before.runsOn) cycles.push({ ...cycle, ...lengthsOf(before) });
  }
  return cycles;
}

/** Maps a day number to `{ day, phase }` or null, as if tracking were on and not paused. */
function positionFinder(settings) {
  const cycles = storedCycles(settings);
  const starts = cycles.map(({ start }) => toDayNumber(start));
  return (dayNumber) => {
    if (cycles.length === 0) return null;
    let index = cycles.length - 1;
    while (index > 0 && starts[index] > dayNumber) index -= 1;
    const cycle = cycles[index];
    const since = dayNumber - starts[index];
    let day = cycle.runsOn && since >= 0 ? since + 1 : mod(since, cycle.cycleLength) + 1;
    const cycleStart = dayNumber - day + 1;
    // A period was expected, and the next start came too soon for it to have happened.
    if (cycleStart > starts[index] && starts[index + 1] - cycleStart < SHORTEST_CYCLE) {
      day += cycle.cycleLength;
    }
    return day > LAST_CYCLE_DAY ? null : { day, phase: phaseOfDay(day, cycle) };
  };
}

export const cyclePosition = (settings, date) =>
  settings?.enabled && !settings.paused ? positionFinder(settings)(toDayNumber(date)) : null;

/** The cycle that a date lies in, whatever the switches say. Undefined if no period is logged. */
export function cycleOn(settings, date) {
  const cycles = storedCycles(settings);
  const stored = cycles.findLast(({ start }) => start <= date) ?? cycles[0];
  const position = positionFinder(settings)(toDayNumber(date));
  const start = position && addDays(date, 1 - position.day);
  return !start || start === stored.start
    ? stored
    : { start, ...lengthsOf(stored), estimated: true };
}

export const switchingsOf = (edits, name) =>
  edits.filter(({ of, field }) => of === 'cycleSettings' && field === name);

/** Maps a day number to whether `enabled` or `paused` was on then. */
function switchReader(settings, edits, name) {
  const switchings = switchingsOf(edits, name);
  const settingsOn = historyOf(settings, switchings);
  const lastChange = Math.max(
    ...switchings.flatMap(({ firstDay }) => (firstDay ? toDayNumber(firstDay) : [])),
  );
  return (day) => (day >= lastChange ? settings : settingsOn(toDate(day)))?.[name];
}

/**
 * Maps a day number to its position in the cycle. That is null if the day has no phase, and
 * undefined if tracking was off then.
 */
export function cycleReader({ cycleSettings, edits = [] }) {
  if (!cycleSettings) return () => undefined;
  const wasOn = switchReader(cycleSettings, edits, 'enabled');
  const wasPaused = switchReader(cycleSettings, edits, 'paused');
  const positionOn = positionFinder(cycleSettings);
  // Each step that is tied to the cycle asks about the same days.
  const known = new Map();
  return (day) => {
    if (!known.has(day)) {
      known.set(day, wasOn(day) ? (wasPaused(day) ? null : positionOn(day)) : undefined);
    }
    return known.get(day);
  };
}

export const isTiedToCycle = ({ cyclePhases, cycleDays }) =>
  cyclePhases?.length > 0 || Boolean(cycleDays);

/** Whether a routine or step may be due at a position that `cycleReader` gave. */
export function fitsCycle(record, position) {
  if (position === undefined || !isTiedToCycle(record)) return true;
  if (!position) return false;
  const { cyclePhases, cycleDays } = record;
  return (
    (!cyclePhases?.length || cyclePhases.includes(position.phase)) &&
    (!cycleDays ||
      (position.day >= cycleDays.first && position.day <= (cycleDays.last ?? LAST_CYCLE_DAY)))
  );
}

/** Why a date has no phase while tracking is on: `paused`, `noPeriod` or `tooLong`. Else null. */
export function whyNoPhase(settings, date) {
  if (!settings?.enabled || cyclePosition(settings, date)) return null;
  if (settings.paused) return 'paused';
  return settings.lastPeriodStart ? 'tooLong' : 'noPeriod';
}

/** Whether the days ahead stay unknown until a period is logged, or a pause is ended. */
export function hasNoForecast(settings) {
  const latest = storedCycles(settings).at(-1);
  return Boolean(settings?.enabled && (settings.paused || !latest || latest.runsOn));
}

/** Each phase's cycle days as `{ first, last }`, or null where these lengths leave it none. */
export function phaseDays(settings) {
  const lengths = lengthsOf(settings);
  const phases = Array.from({ length: lengths.cycleLength }, (_, i) => phaseOfDay(i + 1, lengths));
  const daysOf = (phase) =>
    phases.includes(phase)
      ? { first: phases.indexOf(phase) + 1, last: phases.lastIndexOf(phase) + 1 }
      : null;
  return Object.fromEntries(PHASES.map((phase) => [phase, daysOf(phase)]));
}

/** Each phase's dates as `{ from, to }`, or null, in the cycle that `today` lies in. */
export function phaseDates(settings, today) {
  const { day } = positionFinder(settings)(toDayNumber(today));
  const datesOf = (days) =>
    days && { from: addDays(today, days.first - day), to: addDays(today, days.last - day) };
  const usual = phaseDays(settings);
  const luteal = { ...usual.luteal, last: Math.max(usual.luteal.last, day) };
  return Object.fromEntries(
    Object.entries({ ...usual, luteal }).map(([phase, days]) => [phase, datesOf(days)]),
  );
}

/** Whether any day fits all these records, in a cycle of the usual length or an irregular one. */
export function canFitCycle(settings, records) {
  const lengths = lengthsOf(settings);
  const length = settings.irregular ? LAST_CYCLE_DAY : lengths.cycleLength;
  return Array.from({ length }, (_, i) => i + 1).some((day) =>
    records.every((record) => fitsCycle(record, { day, phase: phaseOfDay(day, lengths) })),
  );
}
