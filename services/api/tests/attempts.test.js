import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { DAY_MS } from '@selfcare/records';
import countBy from 'lodash/countBy.js';
import { FOR_AN_EMAIL, FROM_A_NETWORK } from '../src/accountLimits.js';
import { ENGINES } from './support/databases.js';
import { expectRefusal, newEmail, otherThan, PASSWORD } from './support/people.js';
import { times } from './support/records.js';
import { useApi } from './support/useApi.js';

const { passwords, codes, emails } = FOR_AN_EMAIL;
const HOME = '198.51.100.1';

/** Makes `count` calls at once. Resolves to how many were answered with each status. */
const statusesOf = async (count, call) =>
  countBy(await Promise.allSettled(times(count, call)), ({ reason }) => reason?.status ?? 200);

describe.each(ENGINES)('attempt limits on $engine', (engine) => {
  const api = useApi(engine, { trustProxy: ['127.0.0.1'] });
  const email = 'mia@example.com';
  const stranger = (index = 0) => api.deviceAt(`192.0.2.${index}`, { deviceKey: randomUUID() });
  const login = (device, password = PASSWORD) => device.login({ email, password });
  const verify = (device, code) => device.verifyCode({ email, code });
  const loginByCode = async (device) => verify(device, await api.codeSentTo(email, device));
  const expectLimit = (call) => expectRefusal(call, 429, 'too_many_attempts');

  let deviceKey;
  let mia;
  beforeEach(async () => {
    deviceKey = randomUUID();
    const { token } = await api
      .deviceAt(HOME, { deviceKey })
      .register({ email, password: PASSWORD });
    mia = api.deviceAt(HOME, { deviceKey, token });
  });

  async function guessFromEverywhere() {
    expect(await statusesOf(40, (index) => login(stranger(index), 'wrong'))).toEqual({
      401: passwords.inAll,
      429: 40 - passwords.inAll,
    });
    expect(await statusesOf(40, (index) => verify(stranger(index), '123456'))).toEqual({
      401: codes.inAll,
      429: 40 - codes.inAll,
    });
    expect(await statusesOf(40, (index) => stranger(index).requestCode({ email }))).toEqual({
      200: emails.inAll,
      429: 40 - emails.inAll,
    });
  }

  test('guesses from one address stop, even in parallel, and keep only that address out', async () => {
    const newPhone = api.deviceAt(HOME);
    const code = await api.codeSentTo(email, newPhone);
    expect(await statusesOf(50, () => login(stranger(), 'wrong'))).toEqual({
      401: passwords.fromOne,
      429: 50 - passwords.fromOne,
    });
    expect(await statusesOf(50, () => verify(stranger(), otherThan(code)))).toEqual({
      401: codes.fromOne,
      429: 50 - codes.fromOne,
    });
    expect(await statusesOf(20, () => stranger().requestCode({ email }))).toEqual({
      200: emails.fromOne,
      429: 20 - emails.fromOne,
    });
    await expect(login(stranger())).rejects.toThrow('Too many attempts. Try again in 15 min.');

    expect((await login(newPhone)).user.email).toBe(email);
    expect((await verify(newPhone, code)).user.email).toBe(email);
    expect((await loginByCode(newPhone)).user.email).toBe(email);
  });

  test('one address cannot keep the owner out by timing its guesses around the end of a window', async () => {
    await login(stranger(), 'wrong').catch(() => {});
    for (const wait of [passwords.windowMs - 1, 1, passwords.windowMs - 1]) {
      api.advance(wait);
      await statusesOf(12, () => login(stranger(), 'wrong'));
      expect((await login(api.deviceAt(HOME))).user.email).toBe(email);
    }
  });

  test('guesses from many addresses stop, and a device that has signed in before still gets in', async () => {
    await mia.logout();
    await guessFromEverywhere();
    await expectLimit(login(stranger(99)));

    const amongThem = api.deviceAt('192.0.2.0', { deviceKey });
    expect((await login(amongThem)).user.email).toBe(email);
    expect((await loginByCode(amongThem)).user.email).toBe(email);
    api.advance(codes.windowMs);
    expect((await loginByCode(stranger(99))).user.email).toBe(email);
  });

  test('a device that signed in without a key is known once it has used its session with one', async () => {
    const { token } = await login(api.device());
    const upgraded = { deviceKey: randomUUID() };
    api.advance(DAY_MS + 1);
    await api.deviceAt(HOME, { ...upgraded, token }).push();
    await guessFromEverywhere();
    expect((await login(api.deviceAt(HOME, upgraded))).user.email).toBe(email);
  });

  test('a device is known only to its own account, and not once it has been signed out by another', async () => {
    const [lost, neighbour] = [stranger(98), stranger(99)];
    await login(lost);
    await neighbour.register({ email: newEmail(), password: PASSWORD });
    await mia.logoutOthers();
    await guessFromEverywhere();
    for (const device of [lost, neighbour]) await expectLimit(login(device));
    expect((await login(mia)).user.email).toBe(email);
  });

  test('whoever registered an address gains no more guesses at its codes by signing in often, or anew', async () => {
    const sessions = [];
    while (sessions.length < 4) sessions.push(api.device((await login(stranger())).token));
    const guess = (index) => sessions[index % sessions.length].prove({ currentCode: '123456' });
    expect(await statusesOf(32, guess)).toEqual({ 403: codes.inAll, 429: 32 - codes.inAll });

    await mia.deleteAccount();
    await expectLimit((await api.signUp({ email })).prove({ currentCode: '123456' }));
    expect((await loginByCode(api.deviceAt(HOME))).passwordCleared).toBe(true);
  });

  test('a session gives only a few guesses at the password', async () => {
    expect(await statusesOf(12, () => mia.prove({ currentPassword: 'wrong' }))).toEqual({
      403: passwords.fromOne,
      429: 12 - passwords.fromOne,
    });
  });

  test('a new password can be used at once, after too many tries at the forgotten one', async () => {
    const laptop = api.deviceAt(HOME);
    await statusesOf(passwords.fromOne, () => login(laptop, 'wrong'));
    await api.device((await loginByCode(laptop)).token).setPassword({ password: 'a new password' });
    expect((await login(laptop, 'a new password')).user.email).toBe(email);
  });

  test('a guess meets one code, however many have been sent', async () => {
    const sent = [];
    for (const index of [1, 2]) {
      api.advance(1);
      sent.push(await api.codeSentTo(email, stranger(index)));
    }
    await expectRefusal(verify(stranger(3), sent[0]), 401, 'invalid_code');
    expect((await verify(stranger(3), sent[1])).user.email).toBe(email);
  });

  test('250 right passwords at once from one address all get in, and count as nothing', async () => {
    expect(await statusesOf(250, () => login(api.device()))).toEqual({ 200: 250 });
    expect(
      (await api.dump()).attempts.filter(({ kind, count }) => kind !== 'sign-up' && count > 0),
    ).toEqual([]);
  }, 60_000);

  test('a code that could not be sent voids no earlier one, and does not count', async () => {
    const code = await api.codeSentTo(email);
    const failing = jest.spyOn(api.server.mailer, 'sendCode').mockRejectedValue(new Error('Down'));
    for (let count = 0; count <= emails.fromOne; count += 1)
      await expectRefusal(api.codeSentTo(email), 503, 'mail_unavailable');
    failing.mockRestore();
    expect((await verify(api.device(), code)).user.email).toBe(email);
    expect(await statusesOf(emails.fromOne, () => api.codeSentTo(email))).toEqual({
      200: emails.fromOne - 1,
      429: 1,
    });
  });

  test('guesses count by the address that a trusted proxy reports, and only such a one', async () => {
    const guessCode = (forwardedFor, remoteAddress = '127.0.0.1') =>
      api.server.inject({
        method: 'POST',
        url: '/auth/code/verify',
        remoteAddress,
        headers: { 'x-forwarded-for': forwardedFor },
        payload: { email: newEmail(), code: '123456' },
      });
    await Promise.all(times(FROM_A_NETWORK.guesses.most, () => guessCode('192.0.2.1')));
    const refused = await guessCode('192.0.2.1');
    expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '900']);
    expect((await guessCode('192.0.2.2')).statusCode).toBe(401);
    expect((await guessCode('192.0.2.2, 192.0.2.1')).statusCode).toBe(429);
    expect((await guessCode('192.0.2.2', '192.0.2.1')).statusCode).toBe(429);
    expect((await login(api.deviceAt('192.0.2.1', { deviceKey }))).user.email).toBe(email);
  });
});
