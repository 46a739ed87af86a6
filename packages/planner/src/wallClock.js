import { DAY_MS } from '@selfcare/records';

// Intl rather than Date's local time, which Hermes keeps in the zone that the app started in.
const formats = new Map();

function formatFor(timeZone) {
  if (!formats.has(timeZone)) {
    const twoDigits = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
    const options = { timeZone, hourCycle: 'h23', year: 'numeric', ...twoDigits };
    formats.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formats.get(timeZone);
}

/** The `date` and `time` (HH:mm) that clocks in a zone show at an instant (ms). */
export function wallClockAt(instant, timeZone) {
  const parts = formatFor(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const asUtc = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

/** The instant (ms) of a wall time. A skipped time moves forward; a repeated one is the first. */
export function instantOf(wallTime, timeZone) {
  const wall = asUtc(wallTime);
  const shown = (instant) => asUtc(wallClockAt(instant, timeZone));
  const withOffsetAt = (instant) => wall - (shown(instant) - instant);
  const early = withOffsetAt(wall - DAY_MS);
  if (shown(early) === wall) return early;
  const late = withOffsetAt(wall + DAY_MS);
  return shown(late) === wall ? late : early;
}
