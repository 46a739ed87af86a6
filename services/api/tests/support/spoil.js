// Valid and spoiled values, made from JSON schemas, so that a new field is tested with no new test.
import { schemaProblems } from '@selfcare/validation/server';
import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { at, times } from './records.js';

const PLAIN_VALUES = [
  '2027-03-01',
  at(0),
  '6f1c2a9e-8b57-4c1d-9a43-0d2e7b5f3c18',
  'someone@example.com',
  '123456',
  '07:30',
  'ab'.repeat(32),
  true,
];

/** A value that fits the schema. An object has its required fields. */
export function exampleOf(schema) {
  if (schema.type === 'object') {
    const required = [...(schema.required ?? []), ...(schema.else?.required ?? [])];
    return mapValues(pick(schema.properties, required), exampleOf);
  }
  if (schema.type === 'array') return [exampleOf(schema.items)];
  const fits = (value) => value !== undefined && schemaProblems(schema, value).length === 0;
  const example = [schema.enum?.[0], schema.minimum, ...PLAIN_VALUES].find(fits);
  if (example === undefined) throw new Error(`PLAIN_VALUES has nothing for "${schema.title}".`);
  return example;
}

const MALFORMED = [
  ...[undefined, null, false, 0, -1, 0.5, 2 ** 53, 1e308, [], [[]], [null, null], {}],
  ...['', ' ', '\u0000', '\ud800', 'a\ud800@b.co', '%', "'", '?', '__proto__', 'constructor'],
  ...['2027-02-30', '1900-01-01', '2999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
  ...['1900-01-01T00:00:00+23:59', '2027-03-01T00:00:00+99:99', { toString: 0, length: 1e9 }],
];

const OVERSIZED = [
  'x'.repeat(20_000),
  `a${'\u0301'.repeat(5000)}${'\u0316'.repeat(5000)}`,
  times(10_000, () => 0),
  Object.fromEntries(times(2000, (index) => [`x${index}`, 0])),
];

const atTheEdges = ({ maxLength, minimum, maximum }) => [
  ...(maxLength ? ['\u0000', '😀'].map((each) => each.repeat(maxLength)) : []),
  ...(maximum ? [minimum - 1, maximum, maximum + 1] : []),
];

const anyJson = fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });

/** Spoiled values for a schema and each of its parts, as `{ path, value, isOversized }`. */
export function spoiledValues(schema, valid = exampleOf(schema), path = '') {
  const random = fc.sample(anyJson, { seed: path.length, numRuns: 4 });
  const within = (key, part, validPart, put) =>
    spoiledValues(part, validPart, `${path}/${key}`).map((each) => ({
      ...each,
      value: put(each.value),
    }));
  return [
    ...[...MALFORMED, ...atTheEdges(schema), ...random].map((value) => ({ path, value })),
    ...OVERSIZED.map((value) => ({ path, value, isOversized: true })),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, part]) =>
      within(name, part, valid[name], (value) => ({ ...valid, [name]: value })),
    ),
    ...(schema.items ? within(0, schema.items, valid[0], (value) => [value]) : []),
  ];
}
