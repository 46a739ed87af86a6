import groupBy from 'lodash/groupBy.js';
import { calendarDays } from './calendarDays.js';
import { isTiedToCycle } from '../cycle.js';
import { toDayNumber } from '../dates.js';
import { planDayByDay } from './dayByDay.js';
import { happeningsByStep } from './happenings.js';
import { inDayOrder } from './order.js';
import { dependsOnChecks } from '../schedule.js';
import { stretchesIn } from './stretches.js';

const NONE = [];

const sharesRoutineDays = (step) =>
  !(step.scheduleOverride || step.startDate || step.endDate || isTiedToCycle(step));

const looksBack = ({ routine, rows }) =>
  dependsOnChecks(routine.defaultSchedule) ||
  rows.some(
    ({ entry: { step } }) => step.scheduleOverride && dependsOnChecks(step.scheduleOverride),
  );

function hasExceptions({ rows, first, last }, happenings) {
  const isWithin = (day) => day >= first && day <= last;
  const isMovedWithin = ({ from, to }) => isWithin(from) || isWithin(to);
  return rows.some(
    ({ entry }) => entry.step.insteadOf || happenings.get(entry.stepId)?.moves.some(isMovedWithin),
  );
}

/** The due days, and the other days from `first` to `last` on which the step was checked. */
function withChecks(dueDays, checks, first, last) {
  const days = dueDays.slice();
  // Index loops: callbacks are slow on Hermes.
  for (let i = 0; i < checks.length; i += 1) {
    const day = checks[i];
    if (day >= first && day <= last && !days.includes(day)) days.push(day);
  }
  return days;
}

/** Strides from one due day to the next: testing each step on each day is far slower on a phone. */
function listByCalendar(stretch, { happenings, positionOn, lastDayWithChecks }, list) {
  const { routine, rows, first, last } = stretch;
  const lastWithChecks = Math.min(last, lastDayWithChecks(routine));
  let routineDays;
  for (let i = 0; i < rows.length; i += 1) {
    const { isOn, slot, entry } = rows[i];
    let due = NONE;
    if (isOn) {
      due = sharesRoutineDays(entry.step)
        ? (routineDays ??= calendarDays(routine, {}, stretch, positionOn))
        : calendarDays(routine, entry.step, stretch, positionOn);
    }
    const checks = happenings.get(entry.stepId)?.checks;
    list(slot, entry, checks ? withChecks(due, checks, first, lastWithChecks) : due);
  }
}

function listFrom(byStep, { rows, first, last }, keepsMoved, list) {
  for (const { slot, entry } of rows) {
    for (const { day, remarks } of byStep.get(entry.stepId)) {
      const isShown = day >= first && day <= last && (keepsMoved || !remarks.left);
      if (isShown) list(slot, { ...entry, ...remarks }, [day]);
    }
  }
}

/**
 * Calls `list(slot, entry, days)` for each step that some days from `from` to `to` list, in the
 * order of a day. plan.js describes `input`.
 */
export function findListings(input, { from, to }, positionOn, list) {
  const range = { first: toDayNumber(from), last: toDayNumber(to) };
  const today = input.today ? toDayNumber(input.today) : Infinity;
  const context = {
    happenings: happeningsByStep(input),
    positionOn,
    lastDayWithChecks: (routine) => (routine.isActive ? Infinity : today - 1),
  };
  const stretches = stretchesIn(input, { from, to });

  const byRoutine = groupBy(stretches, ({ routine }) => routine.id);
  const walked = new Map();
  for (const routine of input.routines) {
    const own = byRoutine[routine.id] ?? [];
    const options = { ...context, looksBack: own.some(looksBack) };
    if (options.looksBack || own.some((stretch) => hasExceptions(stretch, context.happenings))) {
      walked.set(routine.id, planDayByDay(input, routine, range, options));
    }
  }

  for (const stretch of inDayOrder(stretches)) {
    const byStep = walked.get(stretch.routine.id);
    if (byStep) listFrom(byStep, stretch, input.keepsMoved, list);
    else listByCalendar(stretch, context, list);
  }
}
