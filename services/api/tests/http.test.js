import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import { PASSWORD } from './support/people.js';
import { period, product, routine, times } from './support/records.js';
import { useApi } from './support/useApi.js';

describe('routes', () => {
  const api = useApi({}, { corsOrigins: ['https://app.example.com'] });

  test('take an empty body that is called JSON for none', async () => {
    const { token } = await api.signUp();
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const deletion = await api.server.inject({ method: 'DELETE', url: '/account', headers });
    expect(deletion.statusCode).toBe(200);
  });

  test('need a session, but for those that the OpenAPI description calls open', async () => {
    const { paths } = (await api.server.inject('/openapi.json')).json();
    const open = [];
    for (const [path, methods] of Object.entries(paths)) {
      for (const [method, { security }] of Object.entries(methods)) {
        const { statusCode } = await api.server.inject({
          method,
          url: path,
          headers: { authorization: 'Bearer wrong' },
        });
        expect(statusCode !== 401).toBe(security?.length === 0);
        if (statusCode !== 401) open.push(`${method} ${path}`);
      }
    }
    expect(open).toEqual([
      'get /health',
      'get /legal',
      'post /auth/register',
      'post /auth/login',
      'post /auth/code/request',
      'post /auth/code/verify',
      'post /auth/logout/by-hash',
      'get /shares/{id}',
    ]);
  });

  test('answer with security headers, and are never cached', async () => {
    const { headers } = await api.server.inject('/health');
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
    expect(headers['content-security-policy']).toMatch(/^default-src 'self';/);
    expect(headers['content-security-policy']).toContain("script-src 'self';");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  test('allow only the listed origins', async () => {
    const allowed = async (origin) =>
      (await api.server.inject({ url: '/health', headers: { origin } })).headers[
        'access-control-allow-origin'
      ];
    expect(await allowed('https://app.example.com')).toBe('https://app.example.com');
    expect(await allowed('https://other.example.com')).toBeUndefined();
  });

  test('compress a long reply', async () => {
    const mia = await api.signUp();
    await mia.upload(times(100, () => product()));
    const headers = { authorization: `Bearer ${mia.token}`, 'accept-encoding': 'gzip, br' };
    for (const request of [{ url: '/export' }, { method: 'POST', url: '/sync', payload: {} }]) {
      const { rawPayload } = await api.server.inject({ ...request, headers });
      expect(JSON.parse(gunzipSync(rawPayload)).success).toBe(true);
    }
  });
});

describe('the web app', () => {
  const webFolder = mkdtempSync(join(tmpdir(), 'planner-web-'));
  const SCRIPT = '/_expo/static/js/web/index-abc.js';
  const files = {
    '/index.html': 'page',
    '/sw.js': 'worker',
    '/.fingerprint': 'hidden',
    [SCRIPT]: 'script',
    [`${SCRIPT}.br`]: brotliCompressSync('script'),
  };
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(webFolder, path)), { recursive: true });
    writeFileSync(join(webFolder, path), content);
  }
  afterAll(() => rmSync(webFolder, { recursive: true }));
  const api = useApi({}, { webFolder });
  const get = (url, headers) => api.server.inject({ url, headers });

  test('answers at the address of every screen', async () => {
    for (const url of ['/', '/today', '/calendar/2027-03-04', '/s/anything?from=a.b']) {
      for (const accept of ['text/html,*/*', '*/*']) {
        const { statusCode, body, headers } = await get(url, { accept });
        expect([statusCode, body, headers['cache-control']]).toEqual([200, 'page', 'no-cache']);
      }
    }
  });

  test('caches hashed files for good and the service worker not at all', async () => {
    const { headers } = await get(SCRIPT, { 'accept-encoding': 'gzip, br' });
    expect(headers).toMatchObject({
      'content-encoding': 'br',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    expect((await get('/sw.js')).headers['cache-control']).toBe('no-cache');
  });

  test('does not stand in for a missing file or an API route', async () => {
    for (const [url, accept] of [
      ['/_expo/gone.js', '*/*'],
      ['/nothing', 'application/json'],
      ['/.fingerprint', 'text/plain'],
      ['/shares/x', 'text/html'],
      ['/shares/a/b', '*/*'],
      [`/shares/${'x'.repeat(200)}`, '*/*'],
    ]) {
      const reply = await get(url, { accept });
      expect([reply.statusCode, reply.json().code]).toEqual([404, 'not_found']);
    }
  });
});

describe('the log', () => {
  let log = '';
  const api = useApi({}, { log: { level: 'info', stream: { write: (line) => (log += line) } } });

  test('holds no personal data, even of a request that fails', async () => {
    const mia = await api.signUp({ displayName: 'Mia Secret' });
    const evening = routine({ name: 'Secret medicine' });
    await mia.push(evening, period('2026-11-17'));
    const share = await mia.createShare(evening.record.id);
    await mia.getShare(share.id);
    await api.server.inject(`/s/${share.id}`);
    await api.server.db.schema.dropTable('shares');
    await expect(mia.createShare(evening.record.id)).rejects.toMatchObject({
      status: 500,
      message: 'Something went wrong on the server. Please try again.',
    });

    expect(log).toContain('"route":"/shares/:id"');
    expect(log).toContain('SQLITE_ERROR');
    for (const secret of [
      mia.email,
      mia.token,
      mia.user.id,
      PASSWORD,
      share.id,
      'Secret',
      '2026-11-17',
      '127.0.0.1',
    ]) {
      expect(log).not.toContain(secret);
    }
  });
});
