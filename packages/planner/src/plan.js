import { isLive, TIME_SLOTS } from '@selfcare/records';
import { fitsPhase, positionFinder } from './cycle.js';
import { toDate, toDayNumber } from './dates.js';
import { groupBy } from './groups.js';
import { historyReader } from './history.js';
import { routineTimeline } from './routineTimeline.js';

export const reminderTimeOf = ({ reminderEnabled, reminderTime }) =>
  (reminderEnabled && reminderTime) || null;

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const timeRank = (routine) => reminderTimeOf(routine) ?? '24:00';

export const oldestFirst = (a, b) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || compare(a.id, b.id);

const inDayOrder = ({ routine: a }, { routine: b }) =>
  compare(timeRank(a), timeRank(b)) || oldestFirst(a, b);

function timelinesOf({ routines, steps, stepProducts = [] }, versionsByRoutine) {
  const stepsByRoutine = groupBy(steps, (step) => step.routineId);
  const tagsByStep = groupBy(stepProducts, (tag) => tag.stepId);
  return routines.filter(isLive).map((routine) => {
    const own = stepsByRoutine.get(routine.id) ?? [];
    const tags = own.flatMap((step) => tagsByStep.get(step.id) ?? []);
    return routineTimeline({ routine, steps: own, tags }, versionsByRoutine.get(routine.id) ?? []);
  });
}

/** Sorts again only when one of the routines differs from those of the day before. */
function daySorter() {
  let given = [];
  let sorted = [];
  return (routines) => {
    if (routines.some((routine, i) => routine !== given[i]))
      sorted = [...routines].sort(inDayOrder);
    given = routines;
    return sorted;
  };
}

/**
 * The plan of each day from `from` to `to`, both included.
 *
 * With `today` given, earlier days are planned from `versions` and also list every step that
 * has one of `completions`; pass deleted steps and tags too, since the past still has them.
 * A day is `{ date, position, morning, afternoon, evening }`. `position` is its `{ day, phase }`
 * if tracking is on or was on then. An entry is `{ stepId, routineId, routine, step, productIds }`.
 */
export function planDays(input, from, to) {
  const { cycleSettings, today = '', versions = [], completions = [] } = input;
  const versionsByRoutine = groupBy(versions, ({ routineId }) => routineId ?? null);
  const timelines = timelinesOf(input, versionsByRoutine);
  const completionsByDate = groupBy(completions.filter(isLive), ({ date }) => date);
  const settingsAt = historyReader(versionsByRoutine.get(null) ?? []);
  const positionOn = positionFinder(cycleSettings);
  const sort = daySorter();

  const days = [];
  const lastDay = toDayNumber(to);
  for (let dayNumber = toDayNumber(from); dayNumber <= lastDay; dayNumber += 1) {
    const date = toDate(dayNumber);
    const isPast = date < today;
    const settings =
      isPast && cycleSettings ? settingsAt('cycleSettings', cycleSettings, date) : cycleSettings;
    const position = settings?.enabled || cycleSettings?.enabled ? positionOn(dayNumber) : null;
    const phase = settings?.enabled ? position?.phase : null;
    const done = isPast && new Set(completionsByDate.get(date)?.map(({ stepId }) => stepId));

    const day = { date, position, morning: [], afternoon: [], evening: [] };
    for (const { routine, rows } of sort(timelines.map((t) => (isPast ? t.at(date) : t.now())))) {
      const inPhase = fitsPhase(routine, phase);
      for (const { slot, isDueOn, entry } of rows) {
        if ((inPhase && isDueOn(dayNumber)) || (done && done.has(entry.stepId)))
          day[slot].push(entry);
      }
    }
    days.push(day);
  }
  return days;
}

export const entriesOf = (day) => TIME_SLOTS.flatMap((slot) => day[slot]);

export const hasEntries = (day) => TIME_SLOTS.some((slot) => day[slot].length > 0);
