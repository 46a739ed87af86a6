import { KINDS, SCHEDULE_OPTIONS } from '@selfcare/planner';
import { ACCOUNT_FIELDS, fields, RANGES, TYPES } from '@selfcare/records';
import mapValues from 'lodash/mapValues.js';

const { choice, date, flag, instant, object, optional, uuid, wholeNumber } = fields;

const fieldsOfKinds = Object.assign({}, ...Object.values(KINDS).map((kind) => kind.fields));

const schedule = object(
  'Schedule',
  {
    kind: choice('Schedule kind', Object.keys(KINDS)),
    ...mapValues({ ...fieldsOfKinds, ...SCHEDULE_OPTIONS }, optional),
  },
  ['kind'],
);

function schemaOf({ title, key, alwaysRequired = [], required = [], tombstone, ...type }) {
  const properties = {
    id: optional(uuid('id')),
    createdAt: optional(instant('createdAt')),
    updatedAt: instant('updatedAt'),
    deletedAt: optional(instant('deletedAt')),
    ...(tombstone && { purged: flag('purged') }),
    ...mapValues(type.fields, ({ isSchedule, ...field }) =>
      isSchedule ? { ...schedule, ...field } : field,
    ),
  };
  const titles = required.map((name) => [name, { title: properties[name].title }]);
  return {
    ...object(title, properties, [...key, ...alwaysRequired, 'updatedAt']),
    if: { required: ['deletedAt'], properties: { deletedAt: { type: 'string' } } },
    else: { required, properties: Object.fromEntries(titles) },
  };
}

const turn = object('Turn', {
  startDate: date('First day'),
  parts: {
    type: 'array',
    items: { type: 'object', properties: { days: wholeNumber('Days', RANGES.turnPartDays) } },
  },
});

const stageDays = {
  ...wholeNumber('Length', RANGES.stageDays),
  description: 'a whole number, from a day to a year',
};

const ramp = object('Ramp', {
  id: uuid('id'),
  startDate: date('First day'),
  stages: { type: 'array', items: { type: 'object', properties: { days: optional(stageDays) } } },
});

/** By name, the schema of each record type, and of the forms that are not records. */
export const SCHEMAS = {
  ...mapValues(TYPES, schemaOf),
  account: object('Account', ACCOUNT_FIELDS),
  turn,
  ramp,
};
