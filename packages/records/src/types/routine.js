import { CATEGORIES, TIME_SLOTS } from '../choices.js';
import {
  bounds,
  boundsProblems,
  choice,
  cycleTies,
  cycleTiesProblems,
  date,
  flag,
  object,
  optional,
  requiredText,
  schedule,
  timeOfDay,
  unless,
  uuid,
  wholeNumber,
} from '../fields.js';
import { LIMITS, RANGES } from '../limits.js';

const shared = [
  'name',
  'category',
  'timeSlot',
  'defaultSchedule',
  'cyclePhases',
  'cycleDays',
  'startDate',
  'endDate',
];
const copied = ['reminderEnabled', 'reminderTime'];

export const routine = {
  title: 'Routine',
  fields: {
    id: uuid('id'),
    name: requiredText('Name', LIMITS.routineName),
    category: choice('Category', CATEGORIES),
    timeSlot: choice('Time of day', TIME_SLOTS),
    defaultSchedule: schedule,
    isActive: flag('isActive'),
    reminderEnabled: flag('reminderEnabled'),
    reminderTime: optional(timeOfDay('Reminder time')),
    ...cycleTies,
    // Its place among the routines, once the person has put them in order. It holds on every day.
    position: optional(wholeNumber('position', RANGES.position)),
    sourceShareId: optional(uuid('sourceShareId')),
    // Only on a copy that has never been on: the day on which its original started.
    originalStart: optional(date('originalStart')),
    // Both days are included. With no `to`, it lasts until the person ends it.
    pause: optional(
      object(
        'Pause',
        { from: date('First day of the pause'), to: optional(date('Last day of the pause')) },
        ['from'],
      ),
    ),
    ...bounds,
  },
  limit: { most: 5000, things: 'routines' },
  key: ['id'],
  required: ['name', 'category', 'timeSlot', 'defaultSchedule', 'isActive'],
  problems: (record) => [
    ...boundsProblems(record),
    ...cycleTiesProblems(record),
    ...unless(
      !(record.pause?.to < record.pause?.from),
      'pause.to',
      'The last day of the pause must not be before its first.',
    ),
    ...unless(
      !record.reminderEnabled || record.reminderTime,
      'reminderTime',
      'Reminder time is required.',
    ),
  ],
  together: [Object.keys(bounds)],
  history: [...shared, ...copied, 'isActive', 'pause'],
  tombstone: ['id'],
  shared,
  copied,
};
