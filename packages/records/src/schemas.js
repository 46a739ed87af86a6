import { CATEGORIES, PHASES, PRODUCT_STATUSES, SCHEDULE_KINDS, TIME_SLOTS } from './choices.js';
import {
  choice,
  date,
  flag,
  instant,
  object,
  optional,
  requiredText,
  text,
  uuid,
  wholeNumber,
} from './fields.js';
import { LIMITS, RANGES } from './limits.js';

const schedule = object(
  'Schedule',
  {
    kind: choice('Schedule kind', SCHEDULE_KINDS),
    weekdays: optional({
      title: 'Weekdays',
      description: 'a list of different days from 0 (Sunday) to 6',
      type: 'array',
      maxItems: 7,
      uniqueItems: true,
      items: wholeNumber('Weekday', { minimum: 0, maximum: 6 }),
    }),
    timesPerWeek: optional(wholeNumber('Times a week', RANGES.timesPerWeek)),
    intervalDays: optional(wholeNumber('Repeat interval', RANGES.intervalDays)),
    daysOn: optional(wholeNumber('Days on', RANGES.daysOn)),
    anchorDate: optional(date('First day')),
  },
  ['kind'],
);

const bounds = { startDate: optional(date('Start date')), endDate: optional(date('End date')) };

/** `addedOn` is the first day that has the record; `changedOn`, the day of its latest version. */
const history = { addedOn: optional(date('addedOn')), changedOn: optional(date('changedOn')) };

const lengths = {
  cycleLength: wholeNumber('Cycle length', RANGES.cycleLength),
  periodLength: wholeNumber('Period length', RANGES.periodLength),
};

/** `identity` is all that a deletion needs; a live record needs `required` too. */
function record(title, { identity, required, fields }) {
  const properties = {
    id: optional(uuid('id')),
    userId: optional(text('userId', 64)),
    createdAt: optional(instant('createdAt')),
    updatedAt: instant('updatedAt'),
    deletedAt: optional(instant('deletedAt')),
    ...fields,
  };
  return {
    ...object(title, properties, [...identity, 'updatedAt']),
    if: { required: ['deletedAt'], properties: { deletedAt: { type: 'string' } } },
    else: {
      required,
      properties: Object.fromEntries(required.map((name) => [name, { title: fields[name].title }])),
    },
  };
}

const VERSIONED_TYPES = ['routine', 'step', 'stepProduct', 'cycleSettings'];

export const RECORD_SCHEMAS = {
  routine: record('Routine', {
    identity: ['id'],
    required: ['name', 'category', 'timeSlot', 'defaultSchedule', 'isActive'],
    fields: {
      id: uuid('id'),
      name: requiredText('Name', LIMITS.routineName),
      category: choice('Category', CATEGORIES),
      timeSlot: choice('Time of day', TIME_SLOTS),
      defaultSchedule: schedule,
      isActive: flag('isActive'),
      reminderEnabled: flag('reminderEnabled'),
      reminderTime: optional({
        title: 'Reminder time',
        description: 'a time from 00:00 to 23:59',
        type: 'string',
        pattern: '^([01]\\d|2[0-3]):[0-5]\\d$',
      }),
      cyclePhases: {
        title: 'Cycle phases',
        description: 'a list of different phases',
        type: 'array',
        maxItems: PHASES.length,
        uniqueItems: true,
        items: choice('Cycle phase', PHASES),
      },
      sourceShareId: optional(uuid('sourceShareId')),
      purged: flag('purged'),
      ...bounds,
      ...history,
    },
  }),

  step: record('Step', {
    identity: ['id', 'routineId'],
    required: ['position', 'title'],
    fields: {
      id: uuid('id'),
      routineId: uuid('routineId'),
      position: wholeNumber('position', RANGES.position),
      title: requiredText('Title', LIMITS.stepTitle),
      note: optional(text('Note', LIMITS.stepNote)),
      scheduleOverride: optional(schedule),
      timeSlotOverride: optional(choice('Time of day', TIME_SLOTS)),
      takesTurns: flag('takesTurns'),
      ...bounds,
      ...history,
    },
  }),

  product: record('Product', {
    identity: ['id'],
    required: ['name', 'category', 'status'],
    fields: {
      id: uuid('id'),
      name: requiredText('Name', LIMITS.productName),
      brand: optional(text('Brand', LIMITS.productBrand)),
      category: choice('Category', CATEGORIES),
      rating: optional(wholeNumber('Rating', RANGES.rating)),
      status: choice('Status', PRODUCT_STATUSES),
      notes: optional(text('Notes', LIMITS.productNotes)),
    },
  }),

  stepProduct: record('Product tag', {
    identity: ['stepId', 'productId'],
    required: [],
    fields: {
      stepId: uuid('stepId'),
      productId: uuid('productId'),
      routineId: optional(uuid('routineId')),
      ...history,
    },
  }),

  completion: record('Completion', {
    identity: ['stepId', 'date'],
    required: [],
    fields: {
      stepId: uuid('stepId'),
      date: date('date'),
      routineId: optional(uuid('routineId')),
      completedAt: optional(instant('completedAt')),
    },
  }),

  cycleSettings: record('Cycle settings', {
    identity: [],
    required: ['enabled'],
    fields: {
      enabled: flag('enabled'),
      lastPeriodStart: optional(date('Last period start')),
      expectedStarts: {
        title: 'Expected starts',
        description: `a list of at most ${LIMITS.expectedStarts} dates`,
        type: 'array',
        maxItems: LIMITS.expectedStarts,
        items: date('Expected start'),
      },
      ...lengths,
      ...history,
    },
  }),

  period: record('Period', {
    identity: ['start'],
    required: ['cycleLength', 'periodLength'],
    fields: { start: date('Period start'), ...lengths },
  }),

  cycleErasure: record('Cycle erasure', { identity: [], required: [], fields: {} }),

  version: record('Version', {
    identity: ['of', 'key', 'date', 'state'],
    required: [],
    fields: {
      of: choice('of', VERSIONED_TYPES),
      key: {
        title: 'key',
        description: 'a record key',
        type: 'string',
        pattern: '^[\\w/-]{1,80}$',
      },
      routineId: optional(uuid('routineId')),
      date: date('date'),
      state: { title: 'state', description: 'an object', type: 'object' },
    },
  }),
};

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS);
