// What the period records add up to, and what a newly entered start means.
import { historyOf, isLive, THE_START, updatedMs } from '@selfcare/records';
import {
  byStart,
  cycleLengthRange,
  cycleOn,
  lengthsOf,
  loggedCycles,
  SHORTEST_CYCLE,
  switchingsOf,
  toCycle,
} from './cycle.js';
import { addDays, daysBetween } from './dates.js';

const SAME_PERIOD_DAYS = 10;
const CYCLES_FOR_AVERAGE = { fewest: 3, most: 6 };

const daysApart = (date, other) => Math.abs(daysBetween(date, other));

export const isSamePeriod = (start, other) => daysApart(start, other) < SAME_PERIOD_DAYS;

/** Two devices may log one period on different days. The one that was written last counts. */
function withoutDoubles(periods) {
  const kept = [];
  for (const period of [...periods].sort(byStart)) {
    const previous = kept.at(-1);
    if (!previous || !isSamePeriod(previous.start, period.start)) kept.push(period);
    else if (updatedMs(period) >= updatedMs(previous)) kept.splice(-1, 1, period);
  }
  return kept;
}

/** An estimate gives way to a logged start, or a newer estimate, less than a cycle from it. */
const isOvertaken = (estimate, periods) =>
  periods.some(
    (other) =>
      daysApart(estimate.start, other.start) < SHORTEST_CYCLE &&
      (!other.estimated || updatedMs(other) > updatedMs(estimate)),
  );

/**
 * The planner's `cycleSettings`, from the settings record and the period records. The latest
 * start is found among the periods, because the settings may come from a device that missed it.
 */
export function cycleSettingsFrom(record, periods) {
  if (!isLive(record)) return null;
  const { lastPeriodStart: named } = record;
  const isOnlyInSettings =
    named && !periods.some(({ start, estimated }) => start === named && !estimated);
  const live = [
    ...periods.filter(isLive),
    ...(isOnlyInSettings ? [{ ...record, start: named }] : []),
  ];
  const logged = withoutDoubles(live.filter(({ estimated }) => !estimated)).map((period) =>
    toCycle({ ...period, runsOn: period.runsOn || (period.start === named && record.runsOn) }),
  );
  return {
    ...record,
    ...lengthsOf(record),
    lastPeriodStart: logged.at(-1)?.start ?? null,
    runsOn: Boolean(logged.at(-1)?.runsOn),
    earlierCycles: logged.slice(0, -1),
    estimatedCycles: live.filter((each) => each.estimated && !isOvertaken(each, live)).map(toCycle),
  };
}

/** The start that logging `date` corrects, or null if `date` is a new period. */
export function startCorrectedByLog(settings, date) {
  const near = loggedCycles(settings)
    .map(({ start }) => start)
    .filter((start) => isSamePeriod(start, date));
  return near.sort((a, b) => daysApart(a, date) - daysApart(b, date))[0] ?? null;
}

/** The same for a date entered as the last period start. */
export function startCorrectedByLastStart(settings, date) {
  const latest = settings?.lastPeriodStart;
  return latest && daysBetween(latest, date) < SAME_PERIOD_DAYS ? latest : null;
}

/**
 * If `today` is counted from a period that was only expected: its `start`, and the cycle `before`
 * it, which runs on if that period has not come. Else null.
 */
export function expectedPeriod(settings, today) {
  const cycle = cycleOn(settings, today);
  if (!cycle || cycle.runsOn || cycle.start <= settings.lastPeriodStart) return null;
  return { start: cycle.start, before: cycleOn(settings, addDays(cycle.start, -1)) };
}

/** Each pause as `{ from, to? }`, oldest first. `edits` must have the settings' whole history. */
export function cyclePauses(settings, edits) {
  if (!settings) return [];
  const switchings = switchingsOf(edits, 'paused');
  const settingsOn = historyOf(settings, switchings);
  const days = [THE_START, ...switchings.flatMap(({ firstDay }) => firstDay ?? [])].sort();
  const isPaused = (date) => Boolean(date && settingsOn(date)?.paused);
  const changes = days.filter((date, i) => isPaused(date) !== isPaused(days[i - 1]));
  return changes.flatMap((from, i) =>
    i % 2 === 0 ? { from, ...(changes[i + 1] && { to: addDays(changes[i + 1], -1) }) } : [],
  );
}

/**
 * The logged starts with an estimated period between them, as `{ from, to, estimate }`. `estimate`
 * is the start of the first. A pause is reason enough for a gap, so one with a pause is left out.
 */
export function gapsWithEstimates(settings, pauses = []) {
  const cycles = loggedCycles(settings);
  return cycles.slice(1).flatMap(({ start: to }, i) => {
    const { start: from, cycleLength } = cycles[i];
    const hasPause = pauses.some((pause) => pause.from < to && !(pause.to < from));
    if (hasPause || daysBetween(from, to) < cycleLength + SHORTEST_CYCLE) return [];
    const { start, estimated } = cycleOn(settings, addDays(from, cycleLength + SHORTEST_CYCLE - 1));
    return estimated ? { from, to, estimate: start } : [];
  });
}

/** The average of the latest whole cycles as `{ days, cycles }`, or null if there are too few. */
export function averageCycle(settings) {
  const cycles = loggedCycles(settings);
  const { minimum, maximum } = cycleLengthRange(settings?.irregular);
  // A gap with room for another cycle may hide an unlogged period; a tiny one is a double entry.
  const isWhole = ({ days, cycleLength }) =>
    days >= SAME_PERIOD_DAYS && (days < cycleLength + SHORTEST_CYCLE || days <= maximum);
  const gaps = cycles
    .slice(1)
    .map((next, i) => ({ ...cycles[i], days: daysBetween(cycles[i].start, next.start) }))
    .filter(isWhole)
    .slice(-CYCLES_FOR_AVERAGE.most);
  if (gaps.length < CYCLES_FOR_AVERAGE.fewest) return null;
  const days = Math.round(gaps.reduce((sum, gap) => sum + gap.days, 0) / gaps.length);
  return days >= minimum && days <= maximum ? { days, cycles: gaps.length } : null;
}
