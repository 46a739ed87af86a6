// Stage 11: steps into routines, one for each subject and time of day.
import { daysBetween } from '@selfcare/planner';
import { CATEGORIES, LIMITS, TIME_SLOTS } from '@selfcare/records';
import chunk from 'lodash/chunk.js';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { categoryNamedIn } from '../categories.js';
import { withoutFiller } from './labels.js';
import { DAILY } from './phrases/frequency.js';
import { says } from './when.js';

const NOUNS = { medications: 'medicines', other: 'routine' };

const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

/** The schedule that most steps share, unless any is daily. */
function defaultScheduleOf(parts, today) {
  const shared = parts.filter(
    ({ schedule, entry }) => schedule.kind !== 'everyNthTime' && !entry.when.turn && !entry.ramp,
  );
  const groups = Object.values(groupBy(shared, ({ schedule }) => JSON.stringify(schedule)));
  const isCounted = parts.some(({ schedule }) => schedule.kind === 'everyNthTime');
  const most = maxBy(groups, 'length');
  const isDaily = shared.some(({ schedule }) => schedule.kind === 'daily');
  return most && !isDaily && (isCounted || most.length === parts.length)
    ? most[0].schedule
    : { ...DAILY, anchorDate: today };
}

/** The editor shows a turn only if each of its days has one step at most. */
function isOneTurn(parts) {
  const turns = parts
    .filter(({ entry, schedule }) => entry.when.turn && schedule.intervalDays)
    .map(({ entry }) => entry.when.turn);
  return turns.every(
    (turn, i) => i === 0 || (turn.length === turns[0].length && turn.first > turns[i - 1].last),
  );
}

function rampIdOf({ entry }, parts) {
  const stages = parts.filter((part) => entry.ramp && part.entry.ramp === entry.ramp);
  // A ramp has no gaps: the planner would close them.
  const isInOrder = stages.every(
    ({ step }, i) => i === 0 || daysBetween(stages[i - 1].step.endDate, step.startDate) === 1,
  );
  const number = String(parts.indexOf(stages[0])).padStart(12, '0');
  return stages.length > 1 && isInOrder && `00000000-0000-4000-8000-${number}`;
}

function categoryOf(parts) {
  const [{ entry, subject }] = parts;
  const named = [subject, ...entry.under, entry.label]
    .map((heading) => heading && categoryNamedIn(heading.text))
    .find(Boolean);
  const counts = countBy(parts.flatMap(({ step }) => categoryNamedIn(step.title) ?? []));
  return named ?? maxBy(CATEGORIES, (category) => counts[category]) ?? 'other';
}

function nameOf({ subject, slot }, category, isOneOfSeveral) {
  const noun = NOUNS[category] ?? category.replace('_', ' ');
  if (!subject || !withoutFiller(subject.text)) return capitalized(slot ? `${slot} ${noun}` : noun);
  const name = capitalized(
    subject.aspects.length > 0 ? subject.text.split(/(?<=.) [-–—(]/, 1)[0] : subject.text,
  );
  return isOneOfSeveral && slot ? `${capitalized(slot)}: ${name}` : name;
}

function routineOf(parts, today, isOneOfSeveral) {
  const defaultSchedule = defaultScheduleOf(parts, today);
  const category = categoryOf(parts);
  const takesTurns = isOneTurn(parts);
  const steps = parts.map((part, position) => {
    const { entry, schedule, step } = part;
    const insteadOfIndex = parts.findIndex((other) => other.entry === entry.replaces);
    const rampId = rampIdOf(part, parts);
    return {
      position,
      ...step,
      ...(!isEqual(schedule, defaultSchedule) && { scheduleOverride: schedule }),
      ...(takesTurns && entry.when.turn && schedule.intervalDays && { takesTurns }),
      ...(insteadOfIndex >= 0 && { insteadOfIndex }),
      ...(rampId && { rampId }),
    };
  });
  return {
    routine: {
      name: nameOf(parts.find(({ slot }) => slot) ?? parts[0], category, isOneOfSeveral),
      category,
      timeSlot: parts[0].slot ?? TIME_SLOTS[0],
      defaultSchedule,
      isActive: true,
      reminderEnabled: false,
      cyclePhases: [],
      startDate: today,
    },
    steps,
    origins: parts.map(({ origin }) => origin),
  };
}

/** "Cleanser (AM and PM)" may stand under both headings, and is still one step in each. */
const withoutRepeats = (parts) =>
  uniqBy(parts, (part) =>
    part.origin.reading.times.length > 1
      ? JSON.stringify([part.slot, part.schedule, part.step])
      : part,
  );

export function assembled(all, today) {
  const parts = withoutRepeats(all);
  // A stage that names no time of day goes with the first stage of its ramp that does.
  const staged = parts.filter(({ entry }) => entry.ramp);
  const firstSlots = new Map();
  for (const { entry, slot } of staged)
    firstSlots.set(entry.ramp, firstSlots.get(entry.ramp) ?? slot);
  for (const part of staged) part.slot ??= firstSlots.get(part.entry.ramp);
  // Steps with no time of day join the morning's, unless they have a heading beside the morning's.
  const hasTimeHeadings = parts.some(({ entry }) => says(entry.outer, 'time'));
  const slotOf = ({ slot }) => slot ?? (hasTimeHeadings ? 'any' : TIME_SLOTS[0]);
  const groups = Object.values(
    groupBy(parts, (part) => `line ${part.subject?.line.index} ${slotOf(part)}`),
  );
  const counts = countBy(groups, ([{ subject }]) => subject?.line.index);
  return groups
    .flatMap((group) => chunk(group, LIMITS.stepsPerRoutine))
    .map((group) => routineOf(group, today, counts[group[0].subject?.line.index] > 1));
}
