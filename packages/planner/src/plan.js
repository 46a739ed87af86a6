import { isLive, TIME_SLOTS } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import { fitsPhase, positionFinder } from './cycle.js';
import { datesFrom, daysBetween, mod, toDayNumber } from './dates.js';
import { historyReader } from './history.js';
import { stretchesOf } from './stretches.js';

// The inner loops count, since an interpreter pays for each call of a callback.

const NONE = [];

export const reminderTimeOf = ({ reminderEnabled, reminderTime }) =>
  (reminderEnabled && reminderTime) || null;

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

export const oldestFirst = (a, b) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || compare(a.id, b.id);

/** Every routine's stretches, in the order in which a day lists routines. */
function orderedStretches({ routines, steps, stepProducts = NONE }, historyOf, range) {
  const stepsByRoutine = groupBy(steps, (step) => step.routineId);
  const tagsByStep = groupBy(stepProducts, (tag) => tag.stepId);
  const tagsOf = (step) => tagsByStep[step.id] ?? NONE;
  const stretches = routines
    .filter(isLive)
    .sort(oldestFirst)
    .flatMap((routine) => {
      const own = stepsByRoutine[routine.id] ?? NONE;
      return stretchesOf({ routine, steps: own, tagsOf }, historyOf, range);
    });
  const byTime = groupBy(stretches, ({ routine }) => reminderTimeOf(routine) ?? '24:00');
  return Object.keys(byTime)
    .sort()
    .flatMap((time) => byTime[time]);
}

/** The days with nothing listed yet, and for each the phase that filters it. */
function emptyGrid(cycleSettings, historyOf, { from, to }) {
  const settingsHistory = cycleSettings && historyOf('cycleSettings', cycleSettings);
  const positionOn = positionFinder(cycleSettings);
  const origin = toDayNumber(from);
  const phases = [];
  const days = datesFrom(from, daysBetween(from, to) + 1).map((date, i) => {
    const settings = settingsHistory?.on(date);
    const position = settings?.enabled || cycleSettings?.enabled ? positionOn(origin + i) : null;
    phases.push(settings?.enabled ? position?.phase : null);
    return { date, position, morning: [], afternoon: [], evening: [] };
  });
  const listsBySlot = Object.fromEntries(
    TIME_SLOTS.map((slot) => [slot, days.map((day) => day[slot])]),
  );
  return { origin, days, phases, listsBySlot };
}

/** Strides from one due day to the next: testing each step on each day is far slower on a phone. */
function listWhereDue({ origin, listsBySlot }, stretch, { slot, pattern, entry }, isInPhase) {
  const { every, bases } = pattern;
  const lists = listsBySlot[slot];
  const first = Math.max(stretch.first, pattern.first);
  const end = Math.min(stretch.last, pattern.last) - origin;
  for (let b = 0; b < bases.length; b += 1) {
    for (let i = first + mod(bases[b] - first, every) - origin; i <= end; i += every) {
      if (!isInPhase || isInPhase[i]) lists[i].push(entry);
    }
  }
}

/** For each step, the day numbers of the grid's past days on which it was checked. */
function doneDaysByStep({ origin, days }, completions, today) {
  const dayNumbers = new Map(
    days.filter(({ date }) => date < today).map(({ date }, i) => [date, origin + i]),
  );
  const byStep = new Map();
  for (let c = 0; c < completions.length; c += 1) {
    const { stepId, date, deletedAt } = completions[c];
    const day = dayNumbers.get(date);
    if (deletedAt || day === undefined) continue;
    const found = byStep.get(stepId);
    if (found) found.push(day);
    else byStep.set(stepId, [day]);
  }
  return byStep;
}

function listWhereDone({ origin, listsBySlot }, { first, last }, { slot, entry }, doneDays) {
  const lists = listsBySlot[slot];
  for (let d = 0; d < doneDays.length; d += 1) {
    const day = doneDays[d];
    if (day < first || day > last) continue;
    const entries = lists[day - origin];
    if (entries[entries.length - 1] !== entry) entries.push(entry);
  }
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
  const { cycleSettings, today = '', versions = NONE, completions = NONE } = input;
  const range = { from, to, today };
  const historyOf = historyReader(versions, today);

  const grid = emptyGrid(cycleSettings, historyOf, range);
  const doneByStep = doneDaysByStep(grid, completions, today);

  for (const stretch of orderedStretches(input, historyOf, range)) {
    const { routine, rows } = stretch;
    const isInPhase =
      routine.cyclePhases?.length && grid.phases.map((phase) => fitsPhase(routine, phase));
    rows.forEach((row) => {
      if (row.pattern) listWhereDue(grid, stretch, row, isInPhase);
      const done = doneByStep.get(row.entry.stepId);
      if (done) listWhereDone(grid, stretch, row, done);
    });
  }
  return grid.days;
}

export const entriesOf = (day) => TIME_SLOTS.flatMap((slot) => day[slot]);

export const hasEntries = (day) => TIME_SLOTS.some((slot) => day[slot].length > 0);
