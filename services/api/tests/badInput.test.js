import { jest } from '@jest/globals';
import { LIMITS, RECORD_TYPES } from '@selfcare/records';
import { SCHEMAS } from '@selfcare/validation/server';
import mapValues from 'lodash/mapValues.js';
import sum from 'lodash/sum.js';
import { MOST_PARTS } from '../src/middleware/jsonBody.js';
import { ENGINES } from './support/databases.js';
import { PASSWORD } from './support/people.js';
import { dayNote, edit, routine, step, times } from './support/records.js';
import { useApi } from './support/useApi.js';

const evening = routine();

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

/** How many fields, objects and lists the fullest value of a schema has. */
const partsOf = ({ properties, items }) =>
  properties
    ? 1 + sum(Object.values(properties).map((field) => 1 + partsOf(field)))
    : Number(Boolean(items));

test.each(RECORD_TYPES)('a request has room for 500 of the fullest %s, with stamps', (type) => {
  const fields = { type: {}, onlyIfKnown: {}, record: SCHEMAS[type] };
  const stamps = { properties: mapValues(SCHEMAS[type].properties, () => ({})) };
  const change = partsOf({ properties: { ...fields, stamps } });
  expect(change * LIMITS.changesPerSync).toBeLessThan(MOST_PARTS);
});

describe.each(ENGINES)('bad input on $engine', (engine) => {
  const api = useApi(engine);
  let mia;
  beforeEach(async () => {
    mia = await api.signUp();
  });

  async function send(route, payload, headers) {
    const [method, url] = route.split(' ');
    const reply = await api.server.inject({
      method,
      url,
      payload: typeof payload === 'string' ? payload : JSON.stringify(payload),
      headers: {
        authorization: `Bearer ${mia.token}`,
        'content-type': 'application/json',
        ...headers,
      },
    });
    return { status: reply.statusCode, ...reply.json() };
  }

  test('a refusal names its cause', async () => {
    const cases = [
      ['POST /sync', '{"changes": [', 400, 'valid JSON'],
      ['POST /sync', '', 400, 'must be an object'],
      ['POST /sync', '{"__proto__": {}}', 400, 'valid JSON'],
      ['POST /sync', [], 400, 'must be an object'],
      ['POST /sync', null, 400, 'must be an object'],
      ['POST /sync', { changes: {} }, 400, 'changes must be a list'],
      [
        'POST /sync',
        { changes: times(LIMITS.changesPerSync + 1, () => 0) },
        400,
        'at most 500 changes',
      ],
      ['POST /sync', { cursor: 'x'.repeat(LIMITS.requestBytes) }, 413, 'at most 1 MB'],
      ['POST /sync', nested(MOST_PARTS), 400, 'must be an object'],
      ['POST /sync', nested(MOST_PARTS + 1), 413, 'at most 50,000 fields, objects and lists'],
      ['POST /sync', {}, 415, 'application/json', { 'content-type': 'text/plain' }],
      ['POST /auth/register', { email: 'mia', password: PASSWORD }, 400, 'Email must be'],
      [
        'POST /auth/register',
        { email: 'a@b.co', password: 'short' },
        400,
        'Password must be 8 to 200',
      ],
      ['POST /auth/login', { email: 'a@b.co' }, 400, 'Password is required'],
      ['POST /shares', { routineId: 7 }, 400, 'routineId must be'],
      ['PUT /sync', {}, 404, 'nothing at this address'],
    ];
    for (const [route, payload, status, cause, headers] of cases) {
      expect(await send(route, payload, headers)).toEqual({
        status,
        success: false,
        code: expect.any(String),
        message: expect.stringContaining(cause),
      });
    }
  });

  test.each(['email', 'password', 'displayName'])(
    'a huge %s is refused for its length, and never normalised',
    async (field) => {
      const accents = `a${'\u0301'.repeat(240_000)}${'\u0316'.repeat(240_000)}`;
      const normalize = jest.spyOn(String.prototype, 'normalize');
      const body = { email: 'a@b.co', password: PASSWORD, [field]: accents };
      expect(await send('POST /auth/register', body)).toMatchObject({ status: 400 });
      const lengths = normalize.mock.contexts.map((text) => text.length);
      normalize.mockRestore();
      expect(Math.max(...lengths)).toBeGreaterThan(0);
      expect(Math.max(...lengths)).toBeLessThan(100);
    },
  );

  test('a huge list is rejected for its length, and many unknown fields for the first', async () => {
    const unknown = Object.fromEntries(times(MOST_PARTS - 100, (index) => [`x${index}`, 0]));
    const messageFor = async (fields) => (await mia.push(routine(fields))).rejected[0].message;
    expect(await messageFor({ cyclePhases: times(490_000, () => 0) })).toBe(
      'Cycle phases must be a list of different phases.',
    );
    expect(await messageFor(unknown)).toBe('Routine has no field "x0".');
  });

  test('colons and brackets in a text do not count as fields, also after a quote', async () => {
    const text = '\\"{[:'.repeat(LIMITS.dayNote / 5);
    const notes = times(100, () => dayNote('2027-03-01', { text }));
    expect((await mia.push(...notes)).rejected).toEqual([]);
  });

  test('deep nesting is rejected', async () => {
    const deep = nested(MOST_PARTS / 3 - 100);
    const changes = [
      edit(step(evening, { scheduleOverride: 'DEEP' }), 'scheduleOverride', '2027-03-01'),
      routine({ cyclePhases: ['DEEP', 'DEEP'] }),
    ];
    const { data } = await send(
      'POST /sync',
      JSON.stringify({ changes }).replaceAll('"DEEP"', deep),
    );
    expect(data.rejected).toMatchObject([{ code: 'invalid_record' }, { code: 'invalid_record' }]);
  });
});
