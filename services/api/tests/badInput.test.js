import { jest } from '@jest/globals';
import { LIMITS } from '@selfcare/records';
import { SCHEMAS } from '@selfcare/validation/server';
import fc from 'fast-check';
import { ENGINES } from './support/databases.js';
import { PASSWORD } from './support/people.js';
import {
  at,
  completion,
  cycleErasure,
  cycleSettings,
  period,
  edit,
  product,
  routine,
  step,
  tag,
  times,
} from './support/records.js';
import { useApi } from './support/useApi.js';

const evening = routine();
const cleanse = step(evening);

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(
    '\u0000',
    'a\ud800@b.co',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    1e308,
    -1,
    undefined,
  ),
);

/** A valid object with one field replaced. */
const spoiled = (valid, names = Object.keys(valid)) =>
  fc
    .tuple(fc.constantFrom(...names), oddValue)
    .map(([name, value]) => ({ ...valid, [name]: value }));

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
    const unknown = Object.fromEntries(times(60_000, (index) => [`x${index}`, 0]));
    const messageFor = async (fields) => (await mia.push(routine(fields))).rejected[0].message;
    expect(await messageFor({ cyclePhases: times(490_000, () => 0) })).toBe(
      'Cycle phases must be a list of different phases.',
    );
    expect(await messageFor(unknown)).toBe('Routine has no field "x0".');
  });

  test('deep nesting is rejected', async () => {
    const deep = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;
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

  test('no spoiled request fails the server', async () => {
    const email = 'mia@example.com';
    const bodies = {
      'POST /auth/register': { email, password: PASSWORD, displayName: 'Mia', timezone: 'UTC' },
      'POST /auth/login': { email, password: PASSWORD },
      'POST /auth/code/request': { email },
      'POST /auth/code/verify': { email, code: '123456', timezone: 'UTC' },
      'POST /auth/password': { password: PASSWORD },
      'PATCH /account': { displayName: 'Mia', timezone: 'UTC' },
      'POST /entitlement/receipt': { store: 'local', planId: 'monthly', purchasedAt: at(0) },
      'POST /push-token': { token: 'abc', platform: 'ios' },
      'POST /shares': { routineId: evening.record.id },
      'POST /sync': { cursor: null, changes: [] },
    };
    const request = fc.oneof(
      ...Object.entries(bodies).map(([route, body]) =>
        fc.tuple(fc.constant(route), fc.oneof(spoiled(body), spoiled(body), oddValue)),
      ),
    );
    await fc.assert(
      fc.asyncProperty(request, async ([route, body]) => {
        expect((await send(route, body)).status).toBeLessThan(500);
      }),
      { seed: 11, numRuns: 300 },
    );
  });

  test('no spoiled record fails its batch', async () => {
    const valid = [
      evening,
      cleanse,
      product(),
      tag(cleanse, product()),
      completion(cleanse, '2027-03-01'),
      period('2027-03-01'),
      cycleSettings(),
      cycleErasure(),
      edit(cleanse, 'title', '2027-03-01'),
    ];
    const change = fc.oneof(
      oddValue,
      ...valid.map(({ type, record }) =>
        fc.record({
          type: fc.constant(type),
          record: spoiled(record, Object.keys(SCHEMAS[type].properties)),
        }),
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(change, { maxLength: 40, size: 'max' }), async (changes) => {
        const good = product();
        const { changes: pulled } = await mia.push(...changes, good);
        expect(pulled.map(({ record }) => record.id)).toContain(good.record.id);
      }),
      { seed: 12, numRuns: 100 },
    );
  });
});
