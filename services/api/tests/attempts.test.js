import { BY_ACCOUNT, BY_ADDRESS } from '../src/services/attemptLimits.js';
import { ENGINES } from './support/databases.js';
import { expectRefusal, newEmail, PASSWORD } from './support/people.js';
import { times } from './support/records.js';
import { useApi } from './support/useApi.js';

const countOf = (results, status) =>
  results.filter(({ reason }) => reason?.status === status).length;

describe.each(ENGINES)('attempt limits on $engine', (engine) => {
  const api = useApi(engine, { trustProxy: ['127.0.0.1'] });

  const guessCode = (forwardedFor, remoteAddress = '127.0.0.1') =>
    api.server.inject({
      method: 'POST',
      url: '/auth/code/verify',
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
      payload: { email: newEmail(), code: '123456' },
    });

  test('wrong passwords, even in parallel, lock an account for a while but not its codes', async () => {
    const { email } = await api.signUp();
    const { most, windowMs } = BY_ACCOUNT.passwords;
    const results = await Promise.allSettled(
      times(most + 3, () => api.device().login({ email, password: 'wrong' })),
    );
    expect([countOf(results, 401), countOf(results, 429)]).toEqual([most, 3]);
    await expect(api.device().login({ email, password: PASSWORD })).rejects.toMatchObject({
      code: 'too_many_attempts',
      message: 'Too many attempts. Try again in 15 min.',
    });
    expect(await api.codeSentTo(email)).toMatch(/^\d{6}$/);
    api.advance(windowMs);
    expect((await api.device().login({ email, password: PASSWORD })).user.email).toBe(email);
  });

  test('right passwords never count', async () => {
    const { email } = await api.signUp();
    for (let count = 0; count <= BY_ACCOUNT.passwords.most; count += 1)
      await api.device().login({ email, password: PASSWORD });
    expect(
      (await api.dump()).attempts.filter(({ kind, count }) => kind !== 'sign-up' && count > 0),
    ).toEqual([]);
  });

  test('an inbox gets only a few codes', async () => {
    const email = newEmail();
    for (let count = 0; count < BY_ACCOUNT.emails.most; count += 1) await api.codeSentTo(email);
    await expectRefusal(api.codeSentTo(email), 429, 'too_many_attempts');
  });

  test('guesses count by the address that a trusted proxy reports, and only such a one', async () => {
    await Promise.all(times(BY_ADDRESS.guesses.most, () => guessCode('192.0.2.1')));
    const refused = await guessCode('192.0.2.1');
    expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '900']);
    expect((await guessCode('192.0.2.2')).statusCode).toBe(401);
    expect((await guessCode('192.0.2.2, 192.0.2.1')).statusCode).toBe(429);
    expect((await guessCode('192.0.2.2', '192.0.2.1')).statusCode).toBe(429);
  });
});
