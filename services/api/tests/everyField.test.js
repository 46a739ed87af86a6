import { DAY_MS, LIMITS, RECORD_TYPES, recordKey, TYPES } from '@selfcare/records';
import { SCHEMAS } from '@selfcare/validation/server';
import chunk from 'lodash/chunk.js';
import pick from 'lodash/pick.js';
import { ROUTES } from '../src/routes/index.js';
import { ENGINES } from './support/databases.js';
import { newEmail, PASSWORD } from './support/people.js';
import { at, edit, product, routine } from './support/records.js';
import { exampleOf, spoiledValues } from './support/spoil.js';
import { useApi } from './support/useApi.js';

const SLOW_MS = 60_000;

// A bad cursor starts over, and a bad change is rejected alone: neither fails its request.
const NEVER_REFUSED = ['/cursor', '/changes/0'];

const SPOILED_TEXTS = spoiledValues({ type: 'string' })
  .map(({ value }) => value)
  .filter((value) => typeof value === 'string' && value.isWellFormed());

describe.each(ENGINES)('spoiled values on $engine', (engine) => {
  const api = useApi(engine);
  const evening = routine();

  async function send({ method, url }, body, headers) {
    const reply = await api.server.inject({
      method,
      url,
      payload: JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...headers },
    });
    const { success, message } = reply.json();
    const status = reply.statusCode;
    expect({ method, url, body, status, success }).toMatchObject({ success: status === 200 });
    if (status >= 500) throw new Error(`${method} ${url} ${JSON.stringify(body)}: ${message}`);
    return status;
  }

  /** A new person, and values for a route's fields that take a request all the way through it. */
  async function setUp({ url, schema: { body } }) {
    await api.server.db('attempts').delete();
    const mia = await api.signUp();
    await mia.push(evening);
    const email = ['/auth/register', '/auth/email'].includes(url) ? newEmail() : mia.email;
    const values = {
      email,
      code: await api.codeSentTo(email),
      password: PASSWORD,
      currentPassword: PASSWORD,
      routineId: evening.record.id,
      store: 'local',
      planId: 'monthly',
    };
    return {
      headers: { authorization: `Bearer ${mia.token}` },
      valid: body && { ...exampleOf(body), ...pick(values, Object.keys(body.properties)) },
    };
  }

  test.each(ROUTES.filter(({ schema }) => schema.body))(
    'in any field of $method $url cause no fault, and the oversized ones are refused',
    async (route) => {
      const schema = route.schema.body;
      let { headers, valid } = await setUp(route);
      let cases = spoiledValues(schema, valid);
      for (let index = 0; index < cases.length; index += 1) {
        const { path, value, isOversized } = cases[index];
        const status = await send(route, value, headers);
        if (isOversized && !NEVER_REFUSED.includes(path)) {
          expect([route.url, path, status]).toEqual([route.url, path, 400]);
        }
        // Otherwise the remaining cases would all stop at a full counter or a spent code.
        if (status === 429 || (status === 200 && valid.code)) {
          ({ headers, valid } = await setUp(route));
          cases = spoiledValues(schema, valid);
        }
      }
      ({ headers, valid } = await setUp(route));
      expect([route.url, await send(route, valid, headers)]).toEqual([route.url, 200]);
    },
    SLOW_MS,
  );

  test(
    'in an address or a header, or as a body where none belongs, cause no fault',
    async () => {
      for (const route of ROUTES) {
        const { headers, valid } = await setUp(route);
        for (const text of SPOILED_TEXTS) {
          const escaped = encodeURIComponent(text);
          const url = `${route.url.replace(/:\w+/, escaped)}?${escaped}=${escaped}`;
          await send({ ...route, url }, {}, { ...headers, 'device-key': escaped });
          await send(route, undefined, { authorization: `Bearer ${escaped}` });
        }
        if (route.method === 'GET') continue;
        const tooLarge = { ...valid, padding: 'x'.repeat(LIMITS.requestBytes) };
        expect(await send(route, tooLarge, headers)).toBe(413);
      }
    },
    SLOW_MS,
  );

  test(
    'in any field of any record, stamp or edit fail no batch, and the oversized ones are rejected',
    async () => {
      const within = (schema, valid, toChange) =>
        spoiledValues(schema, valid).map((each) => ({ ...each, change: toChange(each.value) }));
      const casesOf = (type) => {
        const schema = SCHEMAS[type];
        const record =
          type === 'edit' ? edit(evening, 'name', '2027-03-01').record : exampleOf(schema);
        const stamps = { type: 'object', properties: { '*': schema.properties.updatedAt } };
        const editsOf = (field) =>
          within(schema.properties[field], undefined, (value) =>
            edit({ type, record }, field, '2027-03-01', { key: recordKey(type, record), value }),
          );
        return {
          valid: { type, record },
          spoiled: [
            ...within(schema, record, (value) => ({ type, record: value })),
            ...within(stamps, { '*': at(0) }, (value) => ({ type, record, stamps: value })),
            ...(TYPES[type].history ?? []).flatMap(editsOf),
          ],
        };
      };

      for (const { valid, spoiled } of RECORD_TYPES.map(casesOf)) {
        const mia = await api.signUp();
        await mia.upload([valid]);
        for (const batch of chunk(spoiled, 200)) {
          const good = product();
          const { changes, rejected } = await mia.push(...batch.map(({ change }) => change), good);
          expect(changes.map(({ record }) => record.id)).toContain(good.record.id);
          const taken = batch.filter((_, index) => !rejected.some((each) => each.index === index));
          expect(taken.filter(({ isOversized }) => isOversized).map(({ path }) => path)).toEqual(
            [],
          );
        }
        await mia.exportAccount();
      }
      api.advance(31 * DAY_MS);
      await api.server.runUpkeep();
    },
    SLOW_MS,
  );
});
