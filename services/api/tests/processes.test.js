import { connect } from 'node:net';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import { FOR_AN_EMAIL } from '../src/accountLimits.js';
import { createScratchDatabase, ENGINES } from './support/databases.js';
import { deviceOn, expectRefusal, signUp } from './support/people.js';
import { startProcess } from './support/processes.js';
import { product, times } from './support/records.js';

// These servers run on the real clock.
const newProduct = () => product({ updatedAt: '2020-01-01T00:00:00.000Z' });

describe.each(ENGINES)('real processes on $engine', ({ postgresUrl }) => {
  let database;
  let running;

  beforeEach(async () => {
    database = await createScratchDatabase(postgresUrl);
    running = [];
  });
  afterEach(async () => {
    await Promise.all(running.map((server) => server.stop()));
    await database.remove();
  });

  async function start(env) {
    const { location } = database;
    const server = await startProcess({
      ...(postgresUrl ? { DATABASE_URL: location } : { DATA_DIR: dirname(location) }),
      ...env,
    });
    running.push(server);
    return server;
  }

  const on = ({ baseUrl }, token) => deviceOn({ baseUrl }, token);

  test('a kill in mid-write loses nothing acknowledged, and no batch lands in part', async () => {
    const doomed = await start();
    const { token } = await signUp({ baseUrl: doomed.baseUrl });
    const batches = [];
    let acknowledged = 0;

    async function writeUntilKilled(device) {
      for (;;) {
        const batch = { changes: times(50, newProduct) };
        batches.push(batch);
        await device.push(...batch.changes);
        batch.isAcknowledged = true;
        if (++acknowledged === 12) doomed.stop('SIGKILL');
      }
    }
    await Promise.all(
      times(4, () => expectRefusal(writeUntilKilled(on(doomed, token)), 0, 'offline')),
    );

    const stored = new Set((await on(await start(), token).pull()).map(({ record }) => record.id));
    expect(acknowledged).toBeGreaterThanOrEqual(12);
    for (const { changes, isAcknowledged } of batches) {
      const landed = changes.filter(({ record }) => stored.has(record.id)).length;
      expect(isAcknowledged ? [50] : [0, 50]).toContain(landed);
    }
  });

  test('a local run prints its codes, refuses a busy port and stops cleanly', async () => {
    const server = await start();
    await on(server).requestCode({ email: 'mia@example.com' });
    const { port } = new URL(server.baseUrl);
    await expect(start({ PORT: port })).rejects.toThrow(`Port ${port} is in use`);
    expect(await server.stop()).toBe(0);
    expect(server.output()).toMatch(/Sign-in code for mia@example.com: \d{6}/);
  });

  test('a local run gives no code or subscription to a request that came through a proxy', async () => {
    const server = await start();
    const { token, email } = await signUp({ baseUrl: server.baseUrl });
    const receipt = { store: 'local', planId: 'yearly', purchasedAt: '2020-01-01T00:00:00Z' };

    /** Resolves to the status of the reply. */
    async function post(path, fields, version, header) {
      const body = JSON.stringify(fields);
      const socket = connect(new URL(server.baseUrl).port, '127.0.0.1');
      const head = [
        `POST ${path} HTTP/${version}`,
        `authorization: Bearer ${token}`,
        'content-type: application/json',
        `content-length: ${body.length}`,
        'connection: close',
        ...(header.startsWith('host') ? [] : ['host: localhost']),
        header,
      ];
      socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
      return Number((await text(socket)).split(' ')[1]);
    }
    const statuses = async (...how) => [
      await post('/auth/code/request', { email }, ...how),
      await post('/entitlement/receipt', receipt, ...how),
    ];

    for (const how of [
      ['1.1', 'x-forwarded-for: 127.0.0.1'],
      ['1.1', 'forwarded: for=192.0.2.1'],
      ['1.1', 'x-real-ip: 192.0.2.1'],
      ['1.1', 'cf-connecting-ip: 192.0.2.1'],
      ['1.1', 'host: planner.example.com'],
      ['1.0', 'host: 127.0.0.1'],
    ]) {
      expect([how, await statuses(...how)]).toEqual([how, [503, 403]]);
    }
    expect(server.output()).not.toContain('code for');
    expect(await statuses('1.1', 'host: 127.0.0.1')).toEqual([200, 200]);
    await server.stop();
    expect(server.output()).toContain('SMTP_URL_NOT_SET');
  });

  if (!postgresUrl) return;

  test('two that start together share sessions, writes and attempt limits', async () => {
    const servers = await Promise.all([start(), start()]);
    const { token, email } = await signUp({ baseUrl: servers[0].baseUrl });

    const sent = [];
    const views = await Promise.all(
      times(4, async (index) => {
        const seen = [];
        let cursor = null;
        for (let turn = 0; turn < 25; turn += 1) {
          sent.push(newProduct());
          const reply = await on(servers[(index + turn) % 2], token).sync({
            cursor,
            changes: sent.slice(-1),
          });
          expect(reply.reset).toBe(false);
          seen.push(...reply.changes);
          cursor = reply.cursor;
        }
        return { seen, cursor };
      }),
    );
    const ids = (changes) => changes.map(({ record }) => record.id).sort();
    for (const { seen, cursor } of views) {
      const rest = await on(servers[0], token).sync({ cursor, changes: [] });
      expect(ids([...seen, ...rest.changes])).toEqual(ids(sent));
    }

    const guess = (turn) => on(servers[turn % 2]).login({ email, password: 'wrong' });
    for (let turn = 0; turn < FOR_AN_EMAIL.passwords.fromOne; turn += 1)
      await expectRefusal(guess(turn), 401, 'invalid_credentials');
    await expectRefusal(guess(0), 429, 'too_many_attempts');
  });
});
