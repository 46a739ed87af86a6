import { daysBetween, effectiveSchedule, effectiveSlot } from '@selfcare/planner';
import { isLive } from '@selfcare/records';
import { dayAndMonth, dayOfMonth, monthAndYear, relativeDate } from './dates.js';
import { labelIn, SLOT } from './labels.js';
import { describeSchedule } from './schedules.js';
import { capitalized, listed } from './words.js';

const STATES = {
  isActive: ({ routine }) => (routine.isActive ? 'Switched on' : 'Switched off'),
  pause: ({ isPaused }) => (isPaused ? 'Paused' : 'No longer paused'),
};

const VALUES = {
  title: ({ step }) => step.title,
  products: ({ productIds }, nameProducts) => nameProducts(productIds) || 'No product',
  schedule: ({ routine, step }) => describeSchedule(effectiveSchedule(routine, step)),
  slot: ({ routine, step }) => labelIn(SLOT, effectiveSlot(routine, step)).label,
  note: ({ step }) => (step.note ? `“${step.note}”` : 'No note'),
};

function changesBetween(earlier, later, { nameProducts, today }) {
  const [was, is] = [earlier, later].map(({ step }) => isLive(step));
  const day = () => dayAndMonth(later.from, today);
  if (!was || !is) {
    return was === is ? [] : [{ of: 'step', text: `${is ? 'Added' : 'Removed'} on ${day()}` }];
  }
  return Object.entries({ ...VALUES, ...STATES }).flatMap(([of, describe]) => {
    const [before, now] = [earlier, later].map((stretch) => describe(stretch, nameProducts));
    if (before === now) return [];
    return { of, text: `${now} from ${day()}`, ...(VALUES[of] && { before }) };
  });
}

/**
 * What changed along a step's timeline, oldest first, as `{ of, text, before? }`: such as the
 * 'title', "5 mg from 3 March", and "10 mg". `context` has `today` and `nameProducts(ids)`.
 */
export const describeChanges = (timeline, context) =>
  timeline.slice(1).flatMap((later, index) => changesBetween(timeline[index], later, context));

export const HISTORY_COMING =
  'Some of your history has not reached this device yet, so days may be missing here.';

/** "Yesterday", or "3 March". */
export const describeDay = (date, today) =>
  Math.abs(daysBetween(today, date)) <= 1
    ? capitalized(relativeDate(date, today))
    : dayAndMonth(date, today);

/** A drawn month for a screen reader: "Done in March 2027 on 1, 5 and 9". */
export function describeDaysOfMonth(verb, { from, to }, dates) {
  const own = [...new Set(dates)].filter((date) => date >= from && date <= to).sort();
  const month = monthAndYear(from);
  return own.length > 0 ? `${verb} in ${month} on ${listed(own.map(dayOfMonth))}` : month;
}
