// A step that is done several times a day is stored as one step for each time, so that each has its
// own check, skip and reminder. Steps that differ in nothing but their time are edited as one: in a
// draft they are a single step with `times`, which holds what each has for itself.
import { slotAt } from '@selfcare/planner';
import { changedFields, tidyLine } from '@selfcare/records';
import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { isTimeOfDay } from '../timesDone.js';

export const MOST_TIMES = 12;

const OWN_FIELDS = ['id', 'position', 'reminderTime', 'timeSlotOverride', 'createdAt', 'updatedAt'];
const THREE_TIMES = ['08:00', '14:00', '20:00'];
const HOURS_BETWEEN = 2;

const isSame = (a, b) => isEmpty(changedFields(a, b)) && isEmpty(changedFields(b, a));

/** Whether a step can have several times. A turn or a ramp sets each of its steps' days by itself. */
export const canHaveTimes = (step) => !step.takesTurns && !step.rampId;

export const areTimesOfOneStep = (a, b) =>
  [a, b].every((step) => step.reminderTime && canHaveTimes(step)) &&
  a.reminderTime !== b.reminderTime &&
  isSame(omit(a, OWN_FIELDS), omit(b, OWN_FIELDS));

/** Stored steps as a draft has them. */
export function withTimesJoined(steps) {
  const groups = [];
  for (const step of steps) {
    const group = groups.find((members) => members.every((each) => areTimesOfOneStep(each, step)));
    if (group) group.push(step);
    else groups.push([step]);
  }
  return groups.map((members) =>
    members.length > 1
      ? { ...members[0], times: members.map((each) => pick(each, OWN_FIELDS)) }
      : members[0],
  );
}

// The small hours are the end of an evening.
const inDayOrder = (times) =>
  sortBy(times, [
    ({ reminderTime, timeSlotOverride }) =>
      timeSlotOverride === 'evening' && reminderTime <= '12:00',
    'reminderTime',
  ]);

/** A draft's steps as they are stored. One that was moved has no position, nor then have its times. */
export const withTimesApart = (steps) =>
  steps.flatMap(({ times, ...step }) =>
    times
      ? inDayOrder(times).map((time) => ({
          ...omit(step, OWN_FIELDS),
          ...(step.position == null ? omit(time, 'position') : time),
        }))
      : step,
  );

export const draftWithTimesApart = ({ original, steps, ...draft }) => ({
  ...draft,
  steps: withTimesApart(steps),
  original: original && { ...original, steps: withTimesApart(original.steps) },
});

/** Each time of a draft's step, as `{ id, reminderTime, … }`. */
export const timesOf = (step) =>
  step.times ?? (step.reminderTime == null ? [] : [pick(step, OWN_FIELDS)]);

/** The fields that give a draft's step these times. */
export function fieldsForTimes(step, times) {
  if (times.length === 0) {
    return { times: null, reminderTime: null, timeSlotOverride: null, reminderEnabled: false };
  }
  const [{ id, reminderTime, timeSlotOverride }, ...others] = times;
  const isPlain = others.length === 0 && id === step.id;
  return { times: isPlain ? null : times, reminderTime, timeSlotOverride };
}

/** A time, set to what was typed. It is listed in the part of the day that it lies in. */
export const timeSetTo = (time, typed, nightEnds) => ({
  ...time,
  reminderTime: typed ?? '',
  ...(isTimeOfDay(typed) && { timeSlotOverride: slotAt(typed, nightEnds) }),
});

/** A free hour after the last of the times. */
export function nextFreeTime(times) {
  const hours = times.map(({ reminderTime }) => parseInt(reminderTime, 10) || 0);
  let hour = (hours.at(-1) + HOURS_BETWEEN) % 24;
  while (hours.includes(hour)) hour = (hour + 1) % 24;
  return `${String(hour).padStart(2, '0')}:00`;
}

/** The fields that make a step ring three times a day. The step itself becomes the first. */
export function threeTimesFor(step, { newId, nightEnds }) {
  const times = THREE_TIMES.map((time, i) =>
    timeSetTo(i === 0 ? pick(step, OWN_FIELDS) : { id: newId() }, time, nightEnds),
  );
  return { ...fieldsForTimes(step, times), reminderEnabled: true };
}

/** What is wrong with the time at `index`, if anything. */
export function timeProblem(times, index) {
  const { reminderTime } = times[index];
  if (!isTimeOfDay(reminderTime)) return 'Choose a time.';
  const isRepeated = times.slice(0, index).some((each) => each.reminderTime === reminderTime);
  return isRepeated ? 'Each time must be different.' : undefined;
}

export const stepFromName = (routine, id) => ({
  id,
  title: tidyLine(routine.name),
  productIds: [],
});

/** While a new routine's one step has the routine's name, it follows that name. */
export function stepsFollowingName(before, { routine, steps, isNew }) {
  const [step] = steps;
  const follows = isNew && steps.length === 1 && step.times && step.title === tidyLine(before.name);
  return follows ? [{ ...step, title: tidyLine(routine.name) }] : steps;
}
