// The server stops at the first problem. A list that is too long is then refused for its length,
// before any of its items is looked at.
import { fields, RECORD_TYPES, recordKey, TYPES } from '@selfcare/records';
import mapValues from 'lodash/mapValues.js';
import zipObject from 'lodash/zipObject.js';
import { createAjv } from './ajv.js';
import { problemsAcrossFields, problemsFrom } from './problems.js';
import { SCHEMAS } from './schemas.js';

const { choice, instant, object, unless } = fields;
const ajv = createAjv();

export { SCHEMAS };

/** What is wrong with a value, such as a request's body, as a list of `{ field, message }`. */
export const schemaProblems = (schema, value) => problemsFrom(ajv.compile(schema), value);

const anObject = (title) => ({ title, description: 'an object', type: 'object' });

const CHANGE = {
  ...anObject('A change'),
  properties: { type: choice('type', RECORD_TYPES), record: anObject('record') },
  required: ['type', 'record'],
};

const STAMPS = mapValues(TYPES, (_, type) => {
  const { updatedAt, ...stampable } = { ...SCHEMAS[type].properties, '*': {} };
  const stamps = mapValues(stampable, (__, name) => instant(`The stamp of "${name}"`));
  return fields.optional(object('stamps', stamps, ['*']));
});

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** An edit's key and value must be valid for the record and the field that it changes. */
function editProblems({ of, key, field, value, updatedAt }) {
  const type = RECORD_TYPES.includes(of) && TYPES[of];
  if (!type.history?.includes(field)) {
    return [{ field: 'field', message: 'of and field must name a field that keeps its past.' }];
  }
  // A deleted record needs no field but its key, and for a step its routine.
  const sample = {
    ...zipObject(type.key, key.split('/')),
    ...(of === 'step' && { routineId: NIL_UUID }),
    updatedAt,
    deletedAt: updatedAt,
    ...((value != null || type.required?.includes(field)) && { [field]: value ?? null }),
  };
  return firstProblems(
    () => unless(recordKey(of, sample) === key, 'key', `key must be the key of a ${of}.`),
    () => schemaProblems(SCHEMAS[of], sample),
    () => problemsAcrossFields(of, sample),
  );
}

function firstProblems(...checks) {
  for (const check of checks) {
    const problems = check();
    if (problems.length > 0) return problems;
  }
  return [];
}

/** What is wrong with anything that was sent as a `{ type, record, stamps? }`. */
export function changeProblems(change) {
  const { type, record, stamps } = change ?? {};
  return firstProblems(
    () => schemaProblems(CHANGE, change),
    () => schemaProblems(SCHEMAS[type], record),
    () => schemaProblems(STAMPS[type], stamps ?? null),
    () => problemsAcrossFields(type, record),
    () => unless(!record.purged || record.deletedAt, 'purged', 'purged needs deletedAt.'),
    () => (type === 'edit' ? editProblems(record) : []),
  );
}
