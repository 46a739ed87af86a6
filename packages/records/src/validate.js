// An entry of its own, so that the planner and the store don't load ajv.
import Ajv from 'ajv';
import moment from 'moment';
import { object } from './fields.js';
import { recordKey } from './identity.js';
import { ACCOUNT_FIELDS, RECORD_SCHEMAS, RECORD_TYPES } from './schemas.js';

export * as fields from './fields.js';
export { ACCOUNT_FIELDS, RECORD_SCHEMAS, RECORD_TYPES };

const DATE = /^(19|2\d)\d\d-\d\d-\d\d$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;

function isRealDay(text) {
  const [year, month, day] = text.split('-').map(Number);
  return day >= 1 && month >= 1 && month <= 12 && day <= (day > 28 ? daysIn(year, month) : 28);
}

const daysIn = (year, month) => moment.utc([year, month - 1]).daysInMonth();

export const isCalendarDate = (text) => DATE.test(text) && isRealDay(text);

const isInstant = (text) =>
  INSTANT.test(text) && isRealDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));

const ajv = new Ajv({
  allErrors: true,
  verbose: true,
  strictRequired: false,
  validateSchema: false,
  meta: false,
  formats: { 'calendar-date': isCalendarDate, instant: isInstant },
});

function describeError({ keyword, instancePath, params, parentSchema, data }, rootSchema) {
  const path = instancePath.split('/').slice(1);
  if (keyword === 'required') {
    const name = params.missingProperty;
    const { title } = (parentSchema.properties ?? rootSchema.properties)[name];
    return { field: [...path, name].join('.'), message: `${title ?? name} is required.` };
  }
  if (keyword === 'additionalProperties') {
    const field = [...path, params.additionalProperty.slice(0, 40)].join('.');
    return { field, message: `${parentSchema.title} has no field "${field}".` };
  }
  return {
    field: path.join('.'),
    message:
      data === null && parentSchema.format
        ? `${parentSchema.title} is required.`
        : `${parentSchema.title} must be ${parentSchema.description}.`,
  };
}

/** How `value` breaks a schema made from `fields`, as a list of `{ field, message }`. */
export function schemaProblems(schema, value) {
  const validate = ajv.compile(schema);
  if (validate(value)) return [];
  return validate.errors
    .filter(({ keyword }) => keyword !== 'if')
    .map((error) => describeError(error, schema));
}

const unless = (holds, field, message) => (holds ? [] : [{ field, message }]);

function scheduleProblems(schedule, at) {
  const { kind, weekdays, timesPerWeek, intervalDays, daysOn, anchorDate } = schedule ?? {};
  switch (kind) {
    case 'weekdays':
      return unless(weekdays?.length, `${at}.weekdays`, 'Weekdays must include at least one day.');
    case 'timesPerWeek':
      return unless(timesPerWeek, `${at}.timesPerWeek`, 'Times a week is required.');
    case 'everyNDays':
      return [
        ...unless(intervalDays, `${at}.intervalDays`, 'Repeat interval is required.'),
        ...unless(anchorDate, `${at}.anchorDate`, 'First day is required.'),
        ...unless(
          !intervalDays || (daysOn ?? 1) < intervalDays,
          `${at}.daysOn`,
          `Days on must be a whole number from 1 to ${intervalDays - 1}.`,
        ),
      ];
    default:
      return [];
  }
}

const boundsProblems = ({ startDate, endDate }) =>
  unless(
    !startDate || !endDate || startDate <= endDate,
    'endDate',
    'End date must not be before the start date.',
  );

function versionProblems({ of, key, state, updatedAt }) {
  const inner = recordProblems(of, { updatedAt, ...state });
  if (inner.length > 0)
    return inner.map(({ field, message }) => ({ field: `state.${field}`, message }));
  return unless(recordKey(of, state) === key, 'key', 'key must identify the record in state.');
}

const RULES_ACROSS_FIELDS = {
  routine: (routine) => [
    ...scheduleProblems(routine.defaultSchedule, 'defaultSchedule'),
    ...boundsProblems(routine),
    ...unless(
      !routine.reminderEnabled || routine.reminderTime,
      'reminderTime',
      'Reminder time is required.',
    ),
    ...unless(!routine.purged || routine.deletedAt, 'purged', 'purged needs deletedAt.'),
  ],
  step: (step) => [
    ...scheduleProblems(step.scheduleOverride, 'scheduleOverride'),
    ...boundsProblems(step),
  ],
  version: versionProblems,
};

/** All that is wrong with a record of one of the RECORD_TYPES, as `{ field, message }`. */
export function recordProblems(type, record) {
  const problems = schemaProblems(RECORD_SCHEMAS[type], record);
  return problems.length > 0 ? problems : (RULES_ACROSS_FIELDS[type]?.(record) ?? []);
}

const accountSchema = object('Account', ACCOUNT_FIELDS);

/** Checks whichever account fields are given; tidy them first. */
export const accountProblems = (account) => schemaProblems(accountSchema, account);
