import { isTiedToCycle } from '@selfcare/planner';
import { CATEGORIES, isLive } from '@selfcare/records';

// A category from a later release may be private too.
const OPEN_CATEGORIES = CATEGORIES.filter((each) => !['medications', 'supplements'].includes(each));

// A lock screen is public: it names no step, no medicine and nothing that follows the cycle. One such
// step hides the name on every day, since a name that came and went would tell the phase.
const mayBeNamed = (routine, steps) =>
  OPEN_CATEGORIES.includes(routine.category) &&
  !isTiedToCycle(routine) &&
  !steps.some((step) => step.routineId === routine.id && isLive(step) && isTiedToCycle(step));

function bodyFor(routines, steps) {
  const names = routines.filter((routine) => mayBeNamed(routine, steps)).map(({ name }) => name);
  const unnamed = routines.length - names.length;
  if (names.length === 0) return 'Open Today to see what is planned.';
  return unnamed > 0 ? `${names.join(', ')} and ${unnamed} more.` : `${names.join(', ')}.`;
}

/** `steps` are all the account's steps. */
export const reminderText = ({ routines, isLast }, steps) => ({
  title: routines.length > 1 ? 'Time for your routines' : 'Time for your routine',
  body: bodyFor(routines, steps) + (isLast ? ' Open the app to keep your reminders coming.' : ''),
});
