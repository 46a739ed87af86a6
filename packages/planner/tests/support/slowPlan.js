// The rules for moves, pauses and the schedules that go by checks, in the most obvious way: each day
// looks through all earlier days again. Of the planner it uses only `isDue` and date arithmetic.
import { addDays, datesFrom, daysBetween, isDue } from '../../src/index.js';
import { addMonths } from '../../src/months.js';

const ONE_INTERVAL_AFTER = {
  everyNDays: (date, { intervalDays }) => addDays(date, intervalDays),
  everyNWeeks: (date, { intervalWeeks }) => addDays(date, 7 * intervalWeeks),
  monthly: (date, { intervalMonths }) => addMonths(date, intervalMonths),
};

/** `{ [date]: the ids of its steps }` from `first`, before which nothing happened, to `last`. */
export function slowPlan({ routines: [routine], steps, completions, moves, today }, first, last) {
  const plan = {};
  const wasDue = new Set();
  const scheduleOf = (step) => step.scheduleOverride ?? routine.defaultSchedule;
  const following = steps.filter((step) => !step.scheduleOverride);
  const movesOf = (step) => moves.filter(({ stepId }) => stepId === step.id);
  const moveFrom = (step, date) => movesOf(step).find((move) => move.date === date);
  const isChecked = (step, date) =>
    completions.some((check) => check.stepId === step.id && check.date === date);
  const isDone = (step, date) =>
    isChecked(step, date) || (date >= today && plan[date].includes(step.id));
  const isSkipped = (step, date) => moveFrom(step, date)?.to === null;
  const isRoutineDone = (date) =>
    steps.some(
      (step) =>
        (following.includes(step) || scheduleOf(step).kind === 'everyNthTime') &&
        isDone(step, date),
    );
  const isRoutineSkipped = (date) =>
    following.length > 0 && following.every((step) => isSkipped(step, date));
  const isPaused = (date) => routine.pause?.from <= date && date <= routine.pause.to;
  const isWithinDates = (step, date) =>
    [routine, step].every(({ startDate, endDate }) => !(date < startDate || date > endDate));

  for (const date of datesFrom(first, daysBetween(first, last) + 1)) {
    const earlier = Object.keys(plan).reverse();
    const lastTime = (step, before = date) =>
      earlier.find((day) => day < before && (isDone(step, day) || isSkipped(step, day))) ?? '';
    const isPutOff = (step) =>
      moveFrom(
        step,
        earlier.find((day) => day > lastTime(step) && moveFrom(step, day)),
      )?.to > date;

    function isDueFromLastDone(schedule, lastDone) {
      const { kind, anchorDate } = schedule;
      const next =
        lastDone >= anchorDate ? ONE_INTERVAL_AFTER[kind](lastDone, schedule) : anchorDate;
      return date >= today && date >= next;
    }

    function isRoutineDue() {
      const schedule = routine.defaultSchedule;
      if (!schedule.fromLastDone) return isDue(schedule, date);
      return isDueFromLastDone(
        schedule,
        earlier.find((day) => isRoutineDone(day) || isRoutineSkipped(day)),
      );
    }

    function isWaiting(step) {
      const opened = (day) =>
        wasDue.has(`${step.id}/${day}`) ||
        movesOf(step).some((move) => move.to === day && move.date > lastTime(step, day));
      const dueDay = earlier.find(opened);
      const isClosed = (day) => day >= dueDay && (isDone(step, day) || moveFrom(step, day));
      return (
        Boolean(scheduleOf(step).staysUntilDone && date === today && dueDay) &&
        (plan[dueDay].includes(step.id) || isPaused(dueDay)) &&
        !earlier.some(isClosed)
      );
    }

    function isScheduled(step) {
      const schedule = scheduleOf(step);
      if (isPaused(date) || !isWithinDates(step, date)) return false;
      if (schedule.kind === 'everyNthTime') {
        const times = earlier.filter((day) => day > lastTime(step) && isRoutineDone(day)).length;
        const isRoutineDay =
          isRoutineDue() || following.some((each) => isWithinDates(each, date) && isWaiting(each));
        return isRoutineDay && times >= schedule.intervalTimes - 1 && !isPutOff(step);
      }
      if (!schedule.fromLastDone) return isDue(schedule, date) || isWaiting(step);
      if (isPutOff(step)) return false;
      return following.includes(step)
        ? isRoutineDue()
        : isDueFromLastDone(schedule, lastTime(step));
    }

    function isListed(step) {
      const arrivals = isPaused(date) ? [] : movesOf(step).filter(({ to }) => to === date);
      const times = Number(isScheduled(step)) + arrivals.length - (moveFrom(step, date) ? 1 : 0);
      const isReplaced = steps.some((other) => other.insteadOf === step.id && isListed(other));
      return isChecked(step, date) || (times > 0 && !isReplaced);
    }

    for (const step of steps.filter(isScheduled)) wasDue.add(`${step.id}/${date}`);
    plan[date] = steps.filter(isListed).map(({ id }) => id);
  }
  return plan;
}
