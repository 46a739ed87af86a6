import { CATEGORIES } from '@selfcare/records';

// A category from a later release may be private too.
const OPEN_CATEGORIES = CATEGORIES.filter((each) => !['medications', 'supplements'].includes(each));

// A lock screen is public: it names no step, no medicine and nothing that tells a cycle phase.
const mayBeNamed = ({ category, cyclePhases }) =>
  OPEN_CATEGORIES.includes(category) && !cyclePhases?.length;

function bodyFor(routines) {
  const names = routines.filter(mayBeNamed).map(({ name }) => name);
  const unnamed = routines.length - names.length;
  if (names.length === 0) return 'Open Today to see what is planned.';
  return unnamed > 0 ? `${names.join(', ')} and ${unnamed} more.` : `${names.join(', ')}.`;
}

export const reminderText = ({ routines, isLast }) => ({
  title: routines.length > 1 ? 'Time for your routines' : 'Time for your routine',
  body: bodyFor(routines) + (isLast ? ' Open the app to keep your reminders coming.' : ''),
});
