import { ACCOUNT_FIELDS, fields, RANGES, RECORD_SCHEMAS } from '@selfcare/records';

const turn = fields.object('Turn', {
  startDate: fields.date('First day'),
  parts: {
    type: 'array',
    items: { type: 'object', properties: { days: fields.wholeNumber('Days', RANGES.daysOn) } },
  },
});

/** By name, the schema of each record type, and of the forms that are not records. */
export const SCHEMAS = {
  ...RECORD_SCHEMAS,
  account: fields.object('Account', ACCOUNT_FIELDS),
  turn,
};
