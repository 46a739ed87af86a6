// A lock screen is public, so a notification names only what the person has chosen to show.
import { isTiedToCycle } from '@selfcare/planner';
import { CATEGORIES, isLive } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import { isMedicine } from '../forms/exceptions.js';

// A category from a later release may be private too.
const OPEN_CATEGORIES = CATEGORIES.filter((category) => !isMedicine({ category }));
const MOST_STEPS_NAMED = 5;

// Nothing that follows the cycle is ever named. One such step hides its routine on every day, since
// a name that came and went would tell the phase.
const followsCycle = (routine, steps) =>
  isTiedToCycle(routine) ||
  steps.some((step) => step.routineId === routine.id && isLive(step) && isTiedToCycle(step));

const mayBeNamed = (routine, { names, steps }) =>
  (names === 'steps' || (names === 'routines' && OPEN_CATEGORIES.includes(routine.category))) &&
  !followsCycle(routine, steps);

const andMore = (names, more) => names.join(', ') + (more > 0 ? ` and ${more} more` : '');

function nameOf(entries, { names }) {
  const { name } = entries[0].routine;
  const titles = entries.map(({ step }) => step.title);
  if (names !== 'steps' || titles.join() === name) return name;
  return `${name}: ${andMore(titles.slice(0, MOST_STEPS_NAMED), titles.length - MOST_STEPS_NAMED)}`;
}

function bodyFor(byRoutine, naming) {
  const named = byRoutine.filter(([{ routine }]) => mayBeNamed(routine, naming));
  if (named.length === 0) return 'Open Today to see what is planned.';
  const names = named.map((entries) => nameOf(entries, naming));
  const parts = naming.names === 'steps' ? [names.join('. ')] : names;
  return `${andMore(parts, byRoutine.length - named.length)}.`;
}

/** `naming` is `{ names, steps }`: the person's choice, and all the account's steps. */
export function reminderText({ entries, isLast, isAgain }, naming) {
  const byRoutine = Object.values(groupBy(entries, 'routineId'));
  const what = byRoutine.length > 1 ? 'routines' : 'routine';
  return {
    title: isAgain ? `Your ${what}, when you are ready` : `Time for your ${what}`,
    body:
      bodyFor(byRoutine, naming) + (isLast ? ' Open the app to keep your reminders coming.' : ''),
  };
}

export const timerText = ({ kind, entry }, naming) => ({
  title: kind === 'wait' ? 'Your wait is over' : 'Time is up',
  body: mayBeNamed(entry.routine, naming)
    ? `${nameOf([entry], naming)}.`
    : 'Go on when you are ready.',
});
