import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { ApiError, createClient } from '../src/index.js';

let server;
let baseUrl;
let answer;
let received;

beforeAll(async () => {
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    received = { method, url, authorization: headers.authorization, body: await text(request) };
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => server.close().closeAllConnections());

const replyWith = (status, body) => (response) =>
  response.writeHead(status).end(JSON.stringify(body));

const clientWith = (options) => createClient({ baseUrl, getToken: () => null, ...options });

test('unwraps a reply, and sends the token that holds at the time', async () => {
  let token = null;
  const client = clientWith({ getToken: () => token });
  answer = replyWith(200, { success: true, data: { cursor: 'next' } });

  expect(await client.sync({ cursor: null, changes: [] })).toEqual({ cursor: 'next' });
  expect(received).toEqual({ method: 'POST', url: '/sync', body: '{"cursor":null,"changes":[]}' });
  token = 'abc';
  await client.getAccount();
  expect(received.authorization).toBe('Bearer abc');
});

test('a share id cannot reach another route', async () => {
  answer = replyWith(200, { success: true, data: {} });
  await clientWith().revokeShare('../account');
  expect(received).toMatchObject({ method: 'DELETE', url: '/shares/..%2Faccount' });
});

test("a refusal keeps the server's status, code and message", async () => {
  const refusal = { code: 'unauthorized', message: 'Please sign in again.' };
  answer = replyWith(401, { success: false, ...refusal });
  const error = await clientWith()
    .getAccount()
    .catch((thrown) => thrown);
  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ status: 401, ...refusal });
});

test.each([
  ["a proxy's own 401", replyWith(401, { error: 'Proxy sign-in' })],
  ["a captive portal's page", (response) => response.end('<html>Wi-Fi</html>')],
  ['a broken connection', (response) => response.destroy()],
  ['no answer', () => {}],
])('%s counts as offline', async (_, behaviour) => {
  answer = behaviour;
  await expect(clientWith({ timeoutMs: 200 }).getAccount()).rejects.toMatchObject({
    status: 0,
    code: 'offline',
    message: "You're offline",
  });
});
