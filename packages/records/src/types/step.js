import { TIME_SLOTS } from '../choices.js';
import {
  bounds,
  boundsProblems,
  choice,
  cycleTies,
  cycleTiesProblems,
  flag,
  optional,
  requiredText,
  schedule,
  text,
  timeOfDay,
  uuid,
  wholeNumber,
} from '../fields.js';
import { LIMITS, RANGES } from '../limits.js';

const shared = [
  'position',
  'title',
  'note',
  'scheduleOverride',
  'timeSlotOverride',
  'takesTurns',
  'rampId',
  'cyclePhases',
  'cycleDays',
  'startDate',
  'endDate',
  'reminderTime',
  'waitSeconds',
  'durationSeconds',
];
const copied = ['reminderEnabled'];

export const step = {
  title: 'Step',
  fields: {
    id: uuid('id'),
    routineId: uuid('routineId'),
    position: wholeNumber('position', RANGES.position),
    title: requiredText('Title', LIMITS.stepTitle),
    note: optional(text('Note', LIMITS.stepNote)),
    scheduleOverride: optional(schedule),
    timeSlotOverride: optional(choice('Time of day', TIME_SLOTS)),
    // A step with a time of its own rings then or not at all: the routine's reminder leaves it out.
    reminderTime: optional(timeOfDay('Time')),
    reminderEnabled: flag('reminderEnabled'),
    waitSeconds: optional(wholeNumber('Wait', RANGES.timerSeconds)),
    durationSeconds: optional(wholeNumber('Duration', RANGES.timerSeconds)),
    takesTurns: flag('takesTurns'),
    // While it takes turns: its own schedule from before, which it can go back to.
    scheduleBeforeTurn: optional(schedule),
    // The same on all the steps of its routine that are stages of one ramp or taper.
    rampId: optional(uuid('rampId')),
    // The step of its routine whose place it takes, on the days that list it.
    insteadOf: optional(uuid('insteadOf')),
    ...cycleTies,
    ...bounds,
  },
  limit: { most: 25_000, things: 'steps' },
  key: ['id'],
  alwaysRequired: ['routineId'],
  required: ['position', 'title'],
  problems: (record) => [...boundsProblems(record), ...cycleTiesProblems(record)],
  together: [Object.keys(bounds)],
  history: [...shared, ...copied, 'insteadOf', 'deletedAt'],
  owners: ({ routineId }) => ({ routine: routineId }),
  tombstone: ['id', 'routineId'],
  shared,
  copied,
};
