import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { jest } from '@jest/globals';
import nodemailer from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { readSettings } from '../src/index.js';
import { deviceOn, expectRefusal, PASSWORD, signUp } from './support/people.js';
import { at } from './support/records.js';
import { createStandIn } from './support/standIn.js';

const SMTP_URL = 'smtp://127.0.0.1:2525';
const PUBLIC_URL = 'https://planner.example.com/';

describe('settings', () => {
  test('default to a local run with its data outside the package', () => {
    const settings = readSettings({ PORT: '' });
    expect(settings).toMatchObject({ host: '127.0.0.1', port: 3000, trustProxy: false });
    expect(settings.database).toMatch(/self-care-routine-planner.*planner\.sqlite$/);
    expect(settings.database.startsWith(process.cwd())).toBe(false);
  });

  test.each([{ HOST: '0.0.0.0' }, { PUBLIC_URL }])('%j needs SMTP_URL', (env) => {
    expect(() => readSettings(env)).toThrow('needs SMTP_URL');
  });

  test.each(
    [
      [{}, 'localhost', true],
      [{ HOST: '192.168.1.5' }, '192.168.1.5', true, { forPhone: true }],
      [{ HOST: '192.168.1.5' }, 'planner.example.com', false, { forPhone: true }],
      [{ HOST: '0.0.0.0', SMTP_URL }, 'localhost', false],
      [{ PUBLIC_URL, SMTP_URL }, 'localhost', false],
      [{ PUBLIC_URL, SMTP_URL, BILLING: 'local' }, 'planner.example.com', true],
    ].map(([env, host, sells, options]) => ({ env, host, sells, options })),
  )('$env, called at $host, sells at no charge: $sells', async ({ env, host, sells, options }) => {
    const { stores, localHost } = readSettings(env, options);
    const { server, close } = await createStandIn({ stores, localHost });
    const reply = await server.inject({
      method: 'POST',
      url: '/auth/register',
      headers: { host },
      payload: { email: 'mia@example.com', password: PASSWORD },
    });
    await close();
    expect(reply.json().data.entitlement.purchasesAvailable).toBe(sells);
  });

  test('give the app the links that the host has set', async () => {
    const { legalLinks } = readSettings({ TERMS_URL: 'https://example.com/terms' });
    const standIn = await createStandIn({ legalLinks });
    const links = await deviceOn({ adapter: standIn.adapter }).getLegalLinks();
    await standIn.close();
    expect(links).toEqual({ privacyUrl: null, termsUrl: 'https://example.com/terms' });
  });

  test.each(
    Object.entries({
      PORT: '70000',
      PUBLIC_URL: 'https://example.com/app',
      PRIVACY_URL: 'javascript:alert(1)',
      TERMS_URL: 'terms',
      DATABASE_URL: 'mysql://x',
      SMTP_URL: 'mail',
      BILLING: 'yes',
      TRUST_PROXY: 'true',
      CORS_ORIGINS: '*',
      LOG_LEVEL: 'loud',
    }),
  )('a bad %s is named', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name} must be`);
  });
});

describe('a hosted run', () => {
  const inbox = [];
  let log = '';
  let smtp;
  let port;
  let signIns = 0;
  let standIn;

  beforeAll(async () => {
    smtp = new SMTPServer({
      authOptional: true,
      allowInsecureAuth: true,
      onAuth: (_, __, done) => done(null, { user: (signIns += 1) }),
      disableReverseLookup: true,
      disabledCommands: ['STARTTLS'],
      onRcptTo: ({ address }, _, done) =>
        done(address.startsWith('nobody') ? new Error(`No mailbox ${address}`) : null),
      async onData(stream, { envelope }, done) {
        inbox.push({ envelope, message: await text(stream) });
        done();
      },
    });
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    port = listener.address().port;
    const { mailer, stores } = readSettings({
      PUBLIC_URL,
      SMTP_URL: `smtp://127.0.0.1:${port}`,
    });
    standIn = await createStandIn({
      mailer,
      stores,
      log: { level: 'info', stream: { write: (line) => (log += line) } },
    });
  });
  afterAll(() => Promise.all([standIn.close(), new Promise((done) => smtp.close(done))]));

  const stranger = () => deviceOn({ adapter: standIn.adapter });

  test('emails a code that signs in', async () => {
    await stranger().requestCode({ email: 'Mia@example.com' });
    const [{ envelope, message }] = inbox;
    expect(envelope).toMatchObject({
      mailFrom: { address: 'no-reply@planner.example.com' },
      rcptTo: [{ address: 'mia@example.com' }],
    });
    const [, code] = / is (\d{6})\./.exec(message);
    expect((await stranger().verifyCode({ email: 'mia@example.com', code })).user.email).toBe(
      'mia@example.com',
    );
  });

  test('says when the mail server refuses, and logs no address', async () => {
    await expectRefusal(
      stranger().requestCode({ email: 'nobody@example.com' }),
      503,
      'mail_unavailable',
    );
    expect(log).toContain('EENVELOPE');
    expect(log).not.toContain('nobody');
  });

  test('tells the old address of a change, without naming the new one', async () => {
    const mia = await signUp({ adapter: standIn.adapter }, { email: 'old@example.com' });
    const email = 'new@example.com';
    await stranger().requestCode({ email });
    const [, code] = / is (\d{6})\./.exec(inbox.at(-1).message);
    await mia.changeEmail({ email, code, currentPassword: PASSWORD });
    const { envelope, message } = inbox.at(-1);
    expect(envelope.rcptTo).toMatchObject([{ address: 'old@example.com' }]);
    expect(message).toContain('Your email was changed');
    expect(message).not.toContain(email);
  });

  test('gives a remote mail server that offers no TLS nothing, unless told to', async () => {
    // The mailer is given a remote name, and its connection goes to the server of this test.
    const { createTransport } = nodemailer;
    const redirect = jest
      .spyOn(nodemailer, 'createTransport')
      .mockImplementation(({ url, ...options }) =>
        createTransport({ ...options, url: url.replace('mail.example.com', '127.0.0.1') }),
      );
    const [strict, lax] = ['', '?requireTLS=false'].map(
      (query) =>
        readSettings({ SMTP_URL: `smtp://mia:secret@mail.example.com:${port}${query}` }).mailer,
    );
    redirect.mockRestore();
    const [letter, before] = [{ email: 'mia@example.com', code: '123456' }, inbox.length];

    await expect(strict.sendCode(letter)).rejects.toMatchObject({ code: 'ETLS' });
    expect([signIns, inbox.length]).toEqual([0, before]);
    await lax.sendCode(letter);
    expect([signIns, inbox.length]).toEqual([1, before + 1]);
  });

  test('takes no free receipts', async () => {
    const mia = await signUp({ adapter: standIn.adapter });
    await expectRefusal(
      mia.submitReceipt({ store: 'local', planId: 'yearly', purchasedAt: at(0) }),
      403,
      'purchases_unavailable',
    );
    expect(await mia.getEntitlement()).toMatchObject({
      status: 'trial',
      purchasesAvailable: false,
    });
  });
});
