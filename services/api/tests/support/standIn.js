// The real server, on an in-memory database, behind a wrapper that injects faults:
//
//   const api = await createStandIn({ now });    // Takes the options of buildServer.
//   createClient({ baseUrl: await api.listen(), getToken });     // Over loopback,
//   createClient({ adapter: api.adapter, getToken });            // or with no socket at all.
//   api.fail({ path: '/sync', status: 401 });
//   await api.close();
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { notFound, Refusal, unauthorized } from '../../src/errors.js';
import { buildServer } from '../../src/index.js';

const HANG = Symbol('no answer ever comes');
const DROP = Symbol('the connection breaks');

function refusalWith(statusCode) {
  const { code, message } =
    { 401: unauthorized(), 404: notFound() }[statusCode] ??
    new Refusal(statusCode, 'server_error', 'The stand-in was told to fail.');
  return {
    statusCode,
    headers: { 'content-type': 'application/json' },
    rawPayload: Buffer.from(JSON.stringify({ success: false, code, message })),
  };
}

export async function createStandIn(options = {}) {
  const codes = new Map();
  const toldOfChange = [];
  const mailer = {
    sendCode: async ({ email, code }) => codes.set(email, code),
    sendEmailChanged: async ({ email }) => toldOfChange.push(email),
  };
  const server = await buildServer({ mailer, ...options });
  let faults = [];

  async function answer(request) {
    const fault = faults.find(({ path, times }) => times > 0 && request.url.startsWith(path));
    if (!fault) return server.inject(request);
    fault.times -= 1;
    if (fault.delayMs) await sleep(fault.delayMs);
    if (fault.status) return refusalWith(fault.status);
    if (fault.timeout) return HANG;
    if (fault.lose === 'request') return DROP;
    const reply = await server.inject(request);
    return fault.lose === 'reply' ? DROP : reply;
  }

  async function relay(request, response) {
    const { method, url, headers } = request;
    const reply = await answer({ method, url, headers, payload: await buffer(request) });
    if (reply === DROP) response.destroy();
    else if (reply !== HANG)
      response.writeHead(reply.statusCode, reply.headers).end(reply.rawPayload);
  }

  const front = createServer((request, response) =>
    relay(request, response).catch(() => response.destroy()),
  );

  return {
    /** The Fastify instance, with `db` and `runUpkeep()`. */
    server,

    /** The last sign-in code sent to an address. */
    codeFor: (email) => codes.get(email),

    /** The addresses that were told of a change of email. */
    toldOfChange,

    /**
     * Spoils the next `times` (1, or Infinity until `heal`) requests whose URL starts with `path`:
     * `status` answers with that refusal, `delayMs` answers late, `timeout: true` never answers,
     * and `lose: 'request'` or `'reply'` breaks the connection before or after the server has acted.
     */
    fail: (fault) => void faults.push({ path: '/', times: 1, ...fault }),

    heal() {
      faults = [];
    },

    /** Resolves to the address, on loopback. */
    async listen(port = 0) {
      await once(front.listen(port, '127.0.0.1'), 'listening');
      return `http://127.0.0.1:${front.address().port}`;
    },

    /** An axios adapter. A timeout fails at once here, instead of after the client's wait. */
    async adapter(config) {
      const { method, url, headers, data: payload, remoteAddress } = config;
      const reply = await answer({
        method,
        url,
        headers: headers.toJSON(),
        payload,
        remoteAddress,
      });
      if (reply === DROP || reply === HANG) throw new Error(reply.description);
      return {
        status: reply.statusCode,
        headers: reply.headers,
        data: `${reply.rawPayload}`,
        config,
      };
    },

    async close() {
      front.close().closeAllConnections();
      await server.close();
    },
  };
}
