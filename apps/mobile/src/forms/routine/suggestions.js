// Until the person sets a field themselves, it follows the name and the other fields: "Evening
// vitamins" is in Supplements, in the evening, and so its reminder is at 21:00.
import { categoryNamedIn } from '@selfcare/intake/categories';
import { canCountFromLastDone, isPattern, roundLength, slotAt } from '@selfcare/planner';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import union from 'lodash/union.js';
import { folded } from '../../text/search.js';
import { isMedicine } from '../exceptions.js';
import { isValidSchedule } from './scheduleForm.js';

export const DEFAULT_REMINDER_TIME = { morning: '08:00', afternoon: '13:00', evening: '21:00' };

// A reminder in the small hours belongs to the evening before.
const MORNING_BEGINS = '04:00';

const SLOT_WORDS = [
  ['morning', /\b(mornings?|breakfast|wake|waking)\b|(?<!\bi )\bam\b/],
  ['afternoon', /\b(afternoons?|lunch\w*|midday|noon)\b/],
  ['evening', /\b(evenings?|\w*night\w*|bed|bedtime|dinner|sleep|wind down)\b|(?<!\d ?)\bpm\b/],
];

const slotNamedIn = (name) => SLOT_WORDS.find(([, pattern]) => pattern.test(folded(name)))?.[0];

/** A draft's routine with a value for each of its `untouched` fields. */
export function withSuggestedFields({ original, routine, untouched = [] }) {
  const follows = (field) => untouched.includes(field);
  const suggested = { ...routine };
  if (follows('category')) {
    suggested.category = categoryNamedIn(folded(routine.name)) ?? original.routine.category;
  }
  if (follows('timeSlot')) {
    const chosenTime = routine.reminderEnabled && !follows('reminderTime') && routine.reminderTime;
    suggested.timeSlot =
      slotNamedIn(routine.name) ??
      (chosenTime ? slotAt(chosenTime, MORNING_BEGINS) : original.routine.timeSlot);
  }
  if (follows('reminderTime')) {
    suggested.reminderTime = routine.reminderEnabled
      ? DEFAULT_REMINDER_TIME[suggested.timeSlot]
      : null;
  }
  return suggested;
}

const STAYS_FROM_DAYS = 14;

/** Whether a schedule stays until done, unless the person says otherwise. */
function staysByDefault(schedule, category) {
  // A dose that stayed on Today could be taken days late, just before the next.
  if (!isPattern(schedule) || isMedicine({ category }) || schedule.fromLastDone) return false;
  // One due day in each round: a run of days, or chosen days of a week, does not stay.
  const isPlain = canCountFromLastDone({ ...schedule, week: null });
  return isPlain && isValidSchedule(schedule) && roundLength(schedule) >= STAYS_FROM_DAYS;
}

/** A routine and steps that were not made in the editor, with "Stays until done" as it would set it. */
export function withDefaultStays({ routine, steps }) {
  const suggested = (record, field) =>
    record[field] && staysByDefault(record[field], routine.category)
      ? { ...record, [field]: { staysUntilDone: true, ...record[field] } }
      : record;
  return {
    routine: suggested(routine, 'defaultSchedule'),
    steps: steps.map((step) => suggested(step, 'scheduleOverride')),
  };
}

const schedulesIn = ({ routine, steps }) =>
  new Map([
    [routine.id, routine.defaultSchedule],
    ...steps.map((step) => [step.id, step.scheduleOverride]),
  ]);

/**
 * The `routine` and `steps` of a `changed` draft, with "Stays until done" set on each schedule that
 * is new or edited. `ownStays` lists the routine and the steps on which the person has set it.
 */
export function withSuggestedStays(before, changed) {
  const [saved, last] = [changed.original, before].map(schedulesIn);
  const [lastCategory, category] = [before, changed].map(({ routine }) => routine.category);
  const setByHand = [...last]
    .filter(
      ([, each]) => each && Boolean(each.staysUntilDone) !== staysByDefault(each, lastCategory),
    )
    .map(([id]) => id);
  const ownStays = union(before.ownStays, setByHand);

  function suggested(record, field) {
    if (!record[field] || ownStays.includes(record.id)) return record;
    const { staysUntilDone, ...schedule } = record[field];
    const isAsIn = (schedules) =>
      isEqual(omit(schedules.get(record.id), 'staysUntilDone'), schedule);
    const hasChanged = !isAsIn(last) || (category !== lastCategory && !isAsIn(saved));
    if (!hasChanged) return record;
    const stays = staysByDefault(schedule, category);
    return { ...record, [field]: stays ? { ...schedule, staysUntilDone: true } : schedule };
  }
  return {
    routine: suggested(changed.routine, 'defaultSchedule'),
    steps: changed.steps.map((step) => suggested(step, 'scheduleOverride')),
    ownStays,
  };
}
