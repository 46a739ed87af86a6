// A timer is `{ kind, entry, date, startedAt, endsAt }`. It is an end time and not a count of ticks,
// so it is right after a restart. Its kind is `duration`, before the check, or `wait`, after it.
import { addDays, planDays } from '@selfcare/planner';
import { TIME_SLOTS } from '@selfcare/records';
import { timeOf } from '../../forms/timesDone.js';
import { timerName } from '../slices/timers.js';
import { selectTimesDone } from './checks.js';
import { selectClockSettings, selectPlanInput } from './plan.js';
import { selectAllOf, selectSteps } from './records.js';

export const hasTimer = (step) => Boolean(step.waitSeconds || step.durationSeconds);

/** A check that was only entered on a later day has no time, and so starts no wait. */
function lastDoneAt(state, stepId, date) {
  const last = selectTimesDone(state, { stepId, date }).at(-1);
  return last && timeOf(last, selectClockSettings(state)) ? Date.parse(last.completedAt) : NaN;
}

function waitOf(state, { routineId, stepId, step }, date) {
  const startedAt = lastDoneAt(state, stepId, date);
  const hasGoneOn = selectSteps(state, routineId).some(
    ({ id, position }) => position > step.position && lastDoneAt(state, id, date) >= startedAt,
  );
  if (!step.waitSeconds || !startedAt || hasGoneOn) return null;
  const changed = state.timers[timerName('wait', stepId, date)];
  return changed?.startedAt === startedAt
    ? changed
    : { startedAt, endsAt: startedAt + step.waitSeconds * 1000 };
}

/** A planned entry's timer, running or run out, or null. Only today and yesterday have any. */
export function selectTimer(state, entry, date) {
  if (!hasTimer(entry.step) || entry.left || date < addDays(state.clock.date, -1)) return null;
  const isDone = selectTimesDone(state, { stepId: entry.stepId, date }).length > 0;
  const kind = isDone ? 'wait' : 'duration';
  const times = isDone
    ? waitOf(state, entry, date)
    : state.timers[timerName(kind, entry.stepId, date)];
  return times?.endsAt ? { kind, entry, date, ...times } : null;
}

/** Every timer, the latest first, each with the `slot` that lists its step. */
export function selectTimers(state) {
  const input = selectPlanInput(state);
  const timed = new Set(input.steps.filter(hasTimer).map(({ routineId }) => routineId));
  const routines = input.routines.filter(({ id, isActive }) => isActive && timed.has(id));
  const completions = selectAllOf(state, 'completion');
  return [addDays(input.today, -1), input.today]
    .flatMap((date) => planDays({ ...input, routines, completions, today: date }, date, date))
    .flatMap((day) =>
      TIME_SLOTS.flatMap((slot) =>
        day[slot].flatMap((entry) => {
          const timer = selectTimer(state, entry, day.date);
          return timer ? { ...timer, slot } : [];
        }),
      ),
    )
    .sort((a, b) => b.endsAt - a.endsAt);
}
