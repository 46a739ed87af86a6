import { DEFAULT_PREFERENCES, historyOf, isLive, recordKey, TIME_SLOTS } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { addDays } from './dates.js';
import { reminderTimeOf } from './days/order.js';
import { entriesOf, planDays } from './days/plan.js';
import { effectiveSlot, slotAt } from './schedule.js';
import { nextPlannedDate, nextPlannedDates } from './days/upcoming.js';
import { instantOf, wallClockAt } from './wallClock.js';

export const MAX_PENDING_REMINDERS = 60;
const SHARE_FOR_RARE_STEPS = 1 / 3;
const DAYS_PER_PASS = 14;

/** The time at which a step is reminded of: its own if it has one, or else its routine's. */
const ringTimeOf = (routine, step) => reminderTimeOf(step.reminderTime ? step : routine);

const slotIndexOf = ({ routine, step }) => TIME_SLOTS.indexOf(effectiveSlot(routine, step));

/** A routine's reminder in the morning is not about its evening steps, unless it has no others. */
function remindedOf(day, nightEnds) {
  const ringing = entriesOf(day).filter(({ routine, step }) => ringTimeOf(routine, step));
  const isLater = (entry) =>
    [entry.routine.timeSlot, slotAt(entry.routine.reminderTime, nightEnds)].every(
      (slot) => slotIndexOf(entry) > TIME_SLOTS.indexOf(slot),
    );
  const isOnTime = (entry) => !entry.step.reminderTime && !isLater(entry);
  const withStepsOnTime = new Set(ringing.filter(isOnTime).map(({ routineId }) => routineId));
  return ringing.filter(
    (entry) => entry.step.reminderTime || !isLater(entry) || !withStepsOnTime.has(entry.routineId),
  );
}

/** The planner's input with only the routines that ring, or once did. */
function withRingingRoutines({ edits = [], ...input }) {
  const ids = new Set([
    ...input.routines.filter(reminderTimeOf).map(({ id }) => id),
    ...input.steps.filter(reminderTimeOf).map(({ routineId }) => routineId),
    ...edits
      .filter(({ field }) => field === 'reminderEnabled')
      .map(({ routineId, key }) => routineId ?? key),
  ]);
  return {
    ...input,
    edits,
    routines: input.routines.filter(({ id }) => ids.has(id)),
    steps: input.steps.filter(({ routineId }) => ids.has(routineId)),
  };
}

function createReader(input, { now, timeZone, nightEnds = DEFAULT_PREFERENCES.nightEnds }) {
  const today = wallClockAt(now, timeZone).date;
  const plan = { ...withRingingRoutines(input), today };
  const checked = new Set(
    (input.completions ?? []).filter(isLive).map((check) => recordKey('completion', check)),
  );
  const withDate = (entries, date) =>
    entries
      .map((entry) => ({ ...entry, date }))
      .filter((entry) => !checked.has(recordKey('completion', entry)));
  const openOn = (day) => withDate(remindedOf(day, nightEnds), day.date);
  const isAtNight = ({ routine, step }) =>
    effectiveSlot(routine, step) === 'evening' && ringTimeOf(routine, step) < nightEnds;

  /** What yesterday left open rings tonight by the reminders as they stand today. */
  function openYesterday() {
    const date = addDays(today, -1);
    const [day] = planDays({ ...plan, today: date }, date, date);
    const asOfToday = (record) =>
      historyOf(
        record,
        plan.edits.filter(({ key }) => key === record.id),
      )(today);
    const current = (records, id) => asOfToday(records.find((each) => each.id === id));
    return withDate(day.evening, date)
      .map((entry) => ({
        ...entry,
        routine: current(plan.routines, entry.routineId),
        step: current(plan.steps, entry.stepId),
      }))
      .filter(({ routine, step }) => routine.isActive && ringTimeOf(routine, step));
  }

  function remindersOn(date, entries) {
    const byTime = groupBy(entries, ({ routine, step }) => ringTimeOf(routine, step));
    // By instant, since a change of clocks can bring two times of day together.
    const byInstant = groupBy(Object.keys(byTime).sort(), (time) =>
      instantOf({ date, time }, timeZone),
    );
    return Object.entries(byInstant)
      .map(([at, times]) => ({
        at: Number(at),
        wallTime: `${date}T${times[0]}`,
        entries: times.flatMap((time) => byTime[time]),
      }))
      .sort((a, b) => a.at - b.at);
  }

  /** The reminders that ring from the start of one date to the end of another. */
  function ringing(from, to) {
    const days = planDays(plan, from === today ? from : addDays(from, -1), to);
    let dayBefore = from === today ? openYesterday() : openOn(days.shift());
    return days.flatMap((day) => {
      const open = openOn(day);
      const entries = [...dayBefore.filter(isAtNight), ...open.filter((each) => !isAtNight(each))];
      dayBefore = open;
      return remindersOn(day.date, entries);
    });
  }

  return { plan, ringing };
}

function nearest({ plan, ringing }, { now, until, timeZone }, count) {
  const lastDate = wallClockAt(until, timeZone).date;
  const found = [];
  let from = plan.today;
  while (from && from <= lastDate && found.length < count) {
    const passEnd = addDays(from, DAYS_PER_PASS - 1);
    const to = passEnd < lastDate ? passEnd : lastDate;
    found.push(...ringing(from, to).filter(({ at }) => at > now && at < until));
    if (to === lastDate) break;
    // The last day of a pass can still ring in the night after it.
    const next = nextPlannedDate(plan, to);
    from = next === to ? addDays(to, 1) : next;
  }
  return found.slice(0, count);
}

/** The next reminder of each step that has none among the `near` ones, earliest first. */
function ofRareSteps({ plan, ringing }, near, until) {
  const heard = new Set(near.flatMap(({ entries }) => entries.map(({ stepId }) => stepId)));
  const { at: after, wallTime } = near.at(-1);
  const from = [addDays(wallTime.slice(0, 10), -1), plan.today].sort()[1];
  const stepsOf = groupBy(plan.steps, 'routineId');
  const ringingAround = new Map();
  const around = (date) =>
    ringingAround.get(date) ?? ringingAround.set(date, ringing(date, addDays(date, 1))).get(date);
  const isRunning = (record) => isLive(record) && !(record.endDate < from);

  const found = plan.routines
    .filter((routine) => routine.isActive && isRunning(routine))
    .flatMap((routine) => {
      const steps = stepsOf[routine.id] ?? [];
      const own = { ...plan, routines: [routine], steps };
      return steps
        .filter((step) => !heard.has(step.id) && isRunning(step) && ringTimeOf(routine, step))
        .flatMap(({ id }) => {
          const isNext = ({ at, entries }) =>
            at > after && at < until && entries.some(({ stepId }) => stepId === id);
          // The first date may be one whose reminder is already past.
          for (const date of nextPlannedDates(own, from, { stepIds: [id], count: 2 })) {
            const next = around(date).find(isNext);
            if (next) return [next];
          }
          return [];
        });
    });
  return uniqBy(found, 'at').sort((a, b) => a.at - b.at);
}

/**
 * Every reminder after `now` and before `until` (ms), as `{ at, wallTime, entries }`: one for each
 * minute at which an open step is reminded of. `wallTime`, such as 2027-03-01T21:00, is the same in
 * every time zone. Each entry is that of planDays, with the `date` that lists it.
 */
export const remindersBetween = (input, span) => nearest(createReader(input, span), span, Infinity);

/**
 * Of those, the `limit` that a device should hold: the nearest and, in up to a third of the places,
 * the next one of each step that would be crowded out. `isLast` marks each that is not followed by
 * the reminder that is due next.
 */
export function planReminders(input, { limit = MAX_PENDING_REMINDERS, ...span }) {
  const reader = createReader(input, span);
  const near = nearest(reader, span, limit + 1);
  if (near.length <= limit) return near.map((reminder) => ({ ...reminder, isLast: false }));

  const places = Math.floor(limit * SHARE_FOR_RARE_STEPS);
  const rare = ofRareSteps(reader, near.slice(0, limit - places), span.until).slice(0, places);
  const beyond = (count) => rare.filter(({ at }) => at > near[count - 1].at);
  let count = limit;
  while (count + beyond(count).length > limit) count -= 1;
  return [...near.slice(0, count), ...beyond(count)].map((reminder, i) => ({
    ...reminder,
    isLast: i >= count - 1,
  }));
}
