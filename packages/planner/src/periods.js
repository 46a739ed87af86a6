import { isLive, RANGES, updatedMs } from '@selfcare/records';
import { lengthsOf, loggedCycles, SHORTEST_CYCLE } from './cycle.js';
import { daysBetween } from './dates.js';

const SAME_PERIOD_DAYS = 10;
const CYCLES_FOR_AVERAGE = { fewest: 3, most: 6 };

export const isSamePeriod = (start, other) =>
  Math.abs(daysBetween(start, other)) < SAME_PERIOD_DAYS;

/** Two devices may log one period on different days. The one that was written last counts. */
function withoutDoubles(periods) {
  const kept = [];
  for (const period of [...periods].sort((a, b) => a.start.localeCompare(b.start))) {
    const previous = kept.at(-1);
    if (!previous || !isSamePeriod(previous.start, period.start)) kept.push(period);
    else if (updatedMs(period) >= updatedMs(previous)) kept.splice(-1, 1, period);
  }
  return kept;
}

/**
 * The planner's `cycleSettings`, from the settings record and the period records. The latest
 * start is found among the periods, because the settings may come from a device that missed it.
 */
export function cycleSettingsFrom(record, periods) {
  if (!isLive(record)) return null;
  const { lastPeriodStart: start } = record;
  const isOnlyInSettings = start && !periods.some((period) => period.start === start);
  const cycles = withoutDoubles([
    ...periods.filter(isLive),
    ...(isOnlyInSettings ? [{ ...record, start }] : []),
  ]).map((period) => ({ start: period.start, ...lengthsOf(period) }));
  return {
    ...record,
    ...lengthsOf(record),
    lastPeriodStart: cycles.at(-1)?.start ?? null,
    earlierCycles: cycles.slice(0, -1),
  };
}

/** The start that logging `date` corrects, or null if `date` is a new period. */
export function startCorrectedByLog(settings, date) {
  const distance = (start) => Math.abs(daysBetween(start, date));
  const near = loggedCycles(settings)
    .map(({ start }) => start)
    .filter((start) => isSamePeriod(start, date));
  return near.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

/** The same for a date entered as the last period start. */
export function startCorrectedByLastStart(settings, date) {
  const latest = settings?.lastPeriodStart;
  return latest && daysBetween(latest, date) < SAME_PERIOD_DAYS ? latest : null;
}

/** The average of the latest whole cycles as `{ days, cycles }`, or null if there are too few. */
export function averageCycle(settings) {
  const cycles = loggedCycles(settings);
  // A gap with room for another cycle hides an unlogged period; a tiny one is a double entry.
  const gaps = cycles
    .slice(1)
    .map((next, i) => ({ ...cycles[i], days: daysBetween(cycles[i].start, next.start) }))
    .filter(
      ({ days, cycleLength }) => days >= SAME_PERIOD_DAYS && days < cycleLength + SHORTEST_CYCLE,
    )
    .slice(-CYCLES_FOR_AVERAGE.most);
  if (gaps.length < CYCLES_FOR_AVERAGE.fewest) return null;
  const days = Math.round(gaps.reduce((sum, gap) => sum + gap.days, 0) / gaps.length);
  const { minimum, maximum } = RANGES.cycleLength;
  return days >= minimum && days <= maximum ? { days, cycles: gaps.length } : null;
}
