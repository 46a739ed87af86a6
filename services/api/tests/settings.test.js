import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { readSettings } from '../src/index.js';
import { deviceOn, expectRefusal, signUp } from './support/people.js';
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

  test.each([
    [{}, {}, ['local']],
    [{ HOST: '192.168.1.5' }, { forPhone: true }, ['local']],
    [{ HOST: '0.0.0.0', SMTP_URL }, {}, []],
    [{ PUBLIC_URL, SMTP_URL }, {}, []],
    [{ PUBLIC_URL, SMTP_URL, BILLING: 'local' }, {}, ['local']],
  ])('%j %j sells through %j', (env, options, stores) => {
    expect(Object.keys(readSettings(env, options).stores)).toEqual(stores);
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
  let standIn;

  beforeAll(async () => {
    smtp = new SMTPServer({
      authOptional: true,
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
    const { mailer, stores } = readSettings({
      PUBLIC_URL,
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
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
