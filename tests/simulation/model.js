// What people did, by true time, and from that what each field may be on each day. It knows nothing
// of stamps, edit records, outboxes or cursors, and uses none of the product's code.

export const ALWAYS = '0000';
export const IN_THE_END = '9999';

const dateAt = (time) =>
  time === Infinity ? IN_THE_END : new Date(time).toISOString().slice(0, 10);

/**
 * A write is `{ name, field, value, firstDay }`. It is beaten by one that reached a device's storage
 * and was made later: on the same device, or on one whose clock is known to be right. A write under
 * a doubtful clock may count as made at any time up to its device's next whole sync.
 */
export function createModel() {
  const writes = [];
  const firstValues = new Map();

  const sawIt = (write, other) =>
    write.device === other.device && write.order > other.order && other.isStored;
  const beats = (write, other) =>
    write.isStored && (sawIt(write, other) || (write.isOnTime && write.time > other.latestTime));

  // An edit whose first day was a year ahead takes the day on which it counts as made.
  const mayHaveBegun = (write, date) =>
    (write.isMisdated ? dateAt(write.time) : write.firstDay) <= date;
  const hasBegun = (write, date) =>
    (write.isMisdated
      ? dateAt(write.latestTime + 300_000)
      : (write.latestFirstDay ?? write.firstDay)) <= date;

  return {
    /** Notes the values that a record has until they are edited. */
    noteFirstValues(name, values) {
      if (!firstValues.has(name)) firstValues.set(name, values);
    },

    /** Set `isStored` on the result once the write is. */
    note(write) {
      const latestTime = write.isOnTime ? write.time : Infinity;
      const isMisdated = Date.parse(write.firstDay) > write.time + 30 * 86_400_000;
      writes.push({ ...write, order: writes.length, latestTime, isMisdated, isStored: false });
      return writes.at(-1);
    },

    noteSync(device, time) {
      for (const write of writes) {
        if (write.device === device) write.latestTime = Math.min(write.latestTime, time);
      }
    },

    /** `[name, its first values]` of each record of a type. */
    recordsOf: (type) => [...firstValues].filter(([name]) => name.startsWith(`${type}/`)),

    /** The values that a field may have on a day. Nearly always there is just one. */
    allowed(name, field, date) {
      const rivals = writes.filter(
        (write) => write.name === name && write.field === field && mayHaveBegun(write, date),
      );
      const begun = rivals.filter((write) => hasBegun(write, date));
      const values = rivals
        .filter((write) => !begun.some((other) => beats(other, write)))
        .map(({ value }) => value);
      if (!begun.some(({ isStored }) => isStored)) values.push(firstValues.get(name)?.[field]);
      return [...new Set(values.map((value) => value || null))];
    },
  };
}

function isDue({ kind, weekdays, intervalDays, anchorDate }, date) {
  const daysIn = (Date.parse(date) - Date.parse(anchorDate)) / 86_400_000;
  if (kind === 'everyNDays') return daysIn >= 0 && daysIn % intervalDays === 0;
  return kind === 'daily' || weekdays.includes(new Date(date).getUTCDay());
}

/** Every result of `rule`, for each way of taking one value from each list. */
const outcomes = ([values, ...others], rule, taken = []) =>
  values
    ? [...new Set(values.flatMap((value) => outcomes(others, rule, [...taken, value])))]
    : [rule(...taken)];

/** For each thing that a day shows of a step, the values that it may have. */
export function allowedEntry(model, { stepId, routineId }, date, today) {
  const ofRoutine = (field, day = date) => model.allowed(`routine/${routineId}`, field, day);
  const ofStep = (field) => model.allowed(`step/${stepId}`, field, date);
  const isDone = model.allowed(`completion/${stepId}/${date}`, 'isLive', IN_THE_END);
  const isScheduled = outcomes(
    [ofStep('scheduleOverride'), ofRoutine('defaultSchedule'), ofRoutine('endDate')],
    (own, inherited, end) => isDue(own ?? inherited, date) && !(date > end),
  );
  // What each of the step's moves does to this day: it takes one off it, or brings one to it.
  const effects = model
    .recordsOf(`move/${stepId}`)
    .map(([name]) =>
      outcomes([model.allowed(name, 'goesTo', IN_THE_END)], (to) =>
        to && name.endsWith(date) ? -1 : Number(to === date),
      ),
    );
  const isPlanned = outcomes(
    [ofStep('isLive'), ofRoutine('pause'), isScheduled, ...effects],
    (isThere, pause, ...counts) =>
      Boolean(isThere) &&
      !(pause?.from <= date && date <= pause.to) &&
      counts.reduce((sum, count) => sum + count, 0) > 0,
  );
  return {
    isListed: outcomes(
      [ofRoutine('isLive', IN_THE_END), ofRoutine('isActive'), isPlanned, isDone],
      (isKept, isOn, planned, done) =>
        Boolean(isKept && (isOn ? planned || done : done && date < today)),
    ),
    isDone,
    slot: outcomes(
      [ofStep('timeSlotOverride'), ofRoutine('timeSlot')],
      (own, usual) => own ?? usual,
    ),
    name: ofRoutine('name'),
    category: ofRoutine('category'),
    reminderTime: ofRoutine('reminderTime'),
    title: ofStep('title'),
    note: ofStep('note'),
    waitSeconds: ofStep('waitSeconds'),
  };
}
