// Schema building blocks. `title` names a field in a message and `description` says what it takes.
import { PHASES } from './choices.js';
import { RANGES } from './limits.js';

export const optional = (schema) => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

export const uuid = (title) => ({
  title,
  description: 'a lower-case UUID',
  type: 'string',
  pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
});

export const date = (title) => ({
  title,
  description: 'a real date between the years 1900 and 2999',
  type: 'string',
  format: 'calendar-date',
});

export const instant = (title) => ({
  title,
  description: 'an ISO 8601 time with its zone',
  type: 'string',
  format: 'instant',
});

export const flag = (title) => ({ title, description: 'true or false', type: 'boolean' });

export const timeOfDay = (title) => ({
  title,
  description: 'a time from 00:00 to 23:59',
  type: 'string',
  pattern: '^([01]\\d|2[0-3]):[0-5]\\d$',
});

export const requiredText = (title, maxLength) => ({
  title,
  description: `1 to ${maxLength} characters long`,
  type: 'string',
  maxLength,
  pattern: '\\S',
});

export const text = (title, maxLength) => ({
  title,
  description: `at most ${maxLength} characters long`,
  type: 'string',
  maxLength,
});

export const wholeNumber = (title, { minimum, maximum }) => ({
  title,
  description: `a whole number from ${minimum} to ${maximum}`,
  type: 'integer',
  minimum,
  maximum,
});

export const choice = (title, values) => ({
  title,
  description: `one of ${values.join(', ')}`,
  type: 'string',
  enum: values,
});

export const object = (title, properties, required = []) => ({
  title,
  description: 'an object',
  type: 'object',
  properties,
  required,
  additionalProperties: false,
});

/** packages/validation puts the schema here, from the kinds of schedule in packages/planner. */
export const schedule = { isSchedule: true };

export const periodLength = wholeNumber('Period length', RANGES.periodLength);

/** What ties a routine or a step to the cycle. With no `last`, the days run to the cycle's end. */
export const cycleTies = {
  cyclePhases: {
    title: 'Cycle phases',
    description: 'a list of different phases',
    type: 'array',
    maxItems: PHASES.length,
    uniqueItems: true,
    items: choice('Cycle phase', PHASES),
  },
  cycleDays: optional(
    object(
      'Cycle days',
      {
        first: wholeNumber('First cycle day', RANGES.cycleDay),
        last: optional(wholeNumber('Last cycle day', RANGES.cycleDay)),
      },
      ['first'],
    ),
  ),
};

/** When a step was done. `utcOffset`, in minutes, keeps the time of day that the clock showed. */
export const timeDone = {
  completedAt: optional(instant('completedAt')),
  utcOffset: optional(wholeNumber('utcOffset', RANGES.utcOffset)),
};

export const bounds = {
  startDate: optional(date('Start date')),
  endDate: optional(date('End date')),
};

/** A list with one problem, or none if the rule `holds`. */
export const unless = (holds, field, message) => (holds ? [] : [{ field, message }]);

export const boundsProblems = ({ startDate, endDate }) =>
  unless(
    !startDate || !endDate || startDate <= endDate,
    'endDate',
    'End date must not be before the start date.',
  );

export const cycleTiesProblems = ({ cycleDays }) =>
  unless(
    !cycleDays?.last || cycleDays.first <= cycleDays.last,
    'cycleDays.last',
    'Last cycle day must not be before the first.',
  );
