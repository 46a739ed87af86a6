import { historyOf, isLive, TIME_SLOTS } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import { fitsPhase, positionFinder } from './cycle.js';
import { datesFrom, daysBetween, mod, toDayNumber } from './dates.js';
import { stretchesIn } from './stretches.js';

// Index loops: callbacks are slow on Hermes.

const NONE = [];

export const reminderTimeOf = ({ reminderEnabled, reminderTime }) =>
  (reminderEnabled && reminderTime) || null;

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

export const oldestFirst = (a, b) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || compare(a.id, b.id);

/** Every routine's stretches, in the order in which a day lists routines. */
function orderedStretches(input, range) {
  const stretches = stretchesIn(
    { ...input, routines: input.routines.filter(isLive).sort(oldestFirst) },
    range,
  );
  const byTime = groupBy(stretches, ({ routine }) => reminderTimeOf(routine) ?? '24:00');
  return Object.keys(byTime)
    .sort()
    .flatMap((time) => byTime[time]);
}

/** The days with nothing listed yet, and for each the phase that filters it. */
function emptyGrid({ cycleSettings, edits = NONE }, { from, to }) {
  const switchings = edits.filter(({ of }) => of === 'cycleSettings');
  const settingsOn = cycleSettings && historyOf(cycleSettings, switchings);
  const positionOn = positionFinder(cycleSettings);
  const origin = toDayNumber(from);
  const phases = [];
  const days = datesFrom(from, daysBetween(from, to) + 1).map((date, i) => {
    const settings = settingsOn?.(date);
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

/** For each step, the day numbers of the grid's days on which it was checked. */
function doneDaysByStep({ origin, days }, completions) {
  const dayNumbers = new Map(days.map(({ date }, i) => [date, origin + i]));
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
 * Each day has the records as `edits` say that they stood, so pass deleted steps and tags too. It
 * lists what is due, and every step that has one of `completions`, due or not. Only from `today`
 * on does a routine that is off hide its checks.
 * A day is `{ date, position, morning, afternoon, evening }`. `position` is its `{ day, phase }`
 * if tracking is on or was on then. An entry is `{ stepId, routineId, routine, step, productIds }`.
 */
export function planDays(input, from, to) {
  const { today, completions = NONE } = input;
  const range = { from, to };
  const yesterday = today ? toDayNumber(today) - 1 : Infinity;

  const grid = emptyGrid(input, range);
  const doneByStep = doneDaysByStep(grid, completions);

  for (const stretch of orderedStretches(input, range)) {
    const { routine, rows, first, last } = stretch;
    const showsChecks = { first, last: routine.isActive ? last : Math.min(last, yesterday) };
    const isInPhase =
      routine.cyclePhases?.length && grid.phases.map((phase) => fitsPhase(routine, phase));
    rows.forEach((row) => {
      if (row.pattern) listWhereDue(grid, stretch, row, isInPhase);
      const done = doneByStep.get(row.entry.stepId);
      if (done) listWhereDone(grid, showsChecks, row, done);
    });
  }
  return grid.days;
}

export const entriesOf = (day) => TIME_SLOTS.flatMap((slot) => day[slot]);

export const hasEntries = (day) => TIME_SLOTS.some((slot) => day[slot].length > 0);
