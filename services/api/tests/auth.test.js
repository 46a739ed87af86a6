import { hashOfToken } from '@selfcare/client/tokenHash';
import { DAY_MS } from '@selfcare/records';
import { ENGINES } from './support/databases.js';
import { expectRefusal, newEmail, otherThan, PASSWORD } from './support/people.js';
import { at } from './support/records.js';
import { useApi } from './support/useApi.js';

const MINUTE = 60_000;

describe.each(ENGINES)('on $engine', (engine) => {
  const api = useApi(engine);
  const login = (email, password = PASSWORD) => api.device().login({ email, password });
  const verify = (email, code) => api.device().verifyCode({ email, code });

  describe('passwords', () => {
    test('an account starts its trial, and signs in with its email in any case', async () => {
      const reply = await api.device().register({ email: ' Mia@Example.com', password: PASSWORD });
      expect(reply).toEqual({
        token: expect.any(String),
        user: {
          id: expect.any(String),
          email: 'mia@example.com',
          emailConfirmed: false,
          hasPassword: true,
          displayName: '',
          createdAt: at(0),
          trialStartedAt: at(0),
          timezone: 'UTC',
        },
        entitlement: {
          status: 'trial',
          expiresAt: at(14 * 86_400),
          productId: null,
          updatedAt: at(0),
          purchasesAvailable: true,
        },
        serverTime: at(0),
      });
      expect((await login('MIA@example.COM')).user).toEqual(reply.user);
    });

    test('an address has one account, even when two ask at once', async () => {
      const email = newEmail();
      const results = await Promise.allSettled([api.signUp({ email }), api.signUp({ email })]);
      expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['email_taken', undefined]);
    });

    test('a wrong password and an unknown address are refused alike', async () => {
      const { email } = await api.signUp();
      const [wrong, unknown] = await Promise.allSettled([login(email, 'short'), login(newEmail())]);
      expect(wrong.reason).toMatchObject({ status: 401, code: 'invalid_credentials' });
      expect(unknown.reason.message).toBe(wrong.reason.message);
    });

    test('no password, token or code is stored as it is', async () => {
      const { email, token } = await api.signUp();
      const code = await api.codeSentTo(email);
      const tables = await api.dump();
      expect(tables.users[0].password_hash).toMatch(/^\$argon2id\$/);
      for (const secret of [PASSWORD, token, `"${code}"`])
        expect(JSON.stringify(tables)).not.toContain(secret);
    });
  });

  describe('sessions', () => {
    test('signing out ends only that session', async () => {
      const phone = await api.signUp();
      const tablet = api.device((await login(phone.email)).token);
      await phone.logout();
      await expectRefusal(phone.getAccount(), 401, 'unauthorized');
      expect((await tablet.getAccount()).user).toEqual(phone.user);
    });

    test("a token's hash ends its session, and opens nothing", async () => {
      const phone = await api.signUp();
      const tablet = api.device((await login(phone.email)).token);
      const hash = hashOfToken(phone.token);
      await expectRefusal(api.device(hash).getAccount(), 401, 'unauthorized');
      await api.device().logoutByHash(hash);
      expect(await api.device().logoutByHash(hash)).toEqual({});
      await expectRefusal(phone.getAccount(), 401, 'unauthorized');
      expect((await tablet.getAccount()).user).toEqual(phone.user);
    });

    test("signing out the other devices keeps this one, and other people's", async () => {
      const [phone, zoe] = [await api.signUp(), await api.signUp()];
      const tablet = api.device((await login(phone.email)).token);
      await phone.logoutOthers();
      await expectRefusal(tablet.getAccount(), 401, 'unauthorized');
      for (const { getAccount, user } of [phone, zoe])
        expect((await getAccount()).user).toEqual(user);
    });

    test('use renews a session, and 90 idle days end it', async () => {
      const mia = await api.signUp();
      for (const days of [89, 89]) {
        api.advance(days * DAY_MS);
        expect((await mia.getAccount()).user).toEqual(mia.user);
      }
      api.advance(90 * DAY_MS);
      await expectRefusal(mia.getAccount(), 401, 'unauthorized');
    });

    test('the upkeep clears expired sessions, codes and attempts', async () => {
      await api.codeSentTo((await api.signUp()).email);
      api.advance(90 * DAY_MS);
      await api.server.runUpkeep();
      expect(await api.dump()).toMatchObject({
        sessions: [],
        codes: [],
        attempts: [],
        users: [{}],
      });
    });
  });

  describe('codes', () => {
    test('a code typed with spaces creates an account, and works once', async () => {
      const email = newEmail();
      const code = await api.codeSentTo(email);
      const spaced = ` ${code.slice(0, 3)} ${code.slice(3)}`;
      const reply = await api.device().verifyCode({
        email: email.toUpperCase(),
        code: spaced,
        displayName: 'Mia',
        timezone: 'Asia/Tokyo',
      });
      expect(reply).toMatchObject({
        user: {
          email,
          emailConfirmed: true,
          hasPassword: false,
          displayName: 'Mia',
          timezone: 'Asia/Tokyo',
        },
        passwordCleared: false,
      });
      await expectRefusal(verify(email, code), 401, 'invalid_code');
    });

    test('of several requests with one code, one signs in', async () => {
      const email = newEmail();
      const code = await api.codeSentTo(email);
      const results = await Promise.allSettled([1, 2, 3].map(() => verify(email, code)));
      expect(results.filter(({ value }) => value)).toHaveLength(1);
    });

    test('a code ends after ten minutes, and after five wrong tries', async () => {
      const email = newEmail();
      const late = await api.codeSentTo(email);
      api.advance(10 * MINUTE);
      await expectRefusal(verify(email, late), 401, 'invalid_code');

      const code = await api.codeSentTo(email);
      for (let tries = 0; tries < 5; tries += 1)
        await expectRefusal(verify(email, otherThan(code)), 401, 'invalid_code');
      await expectRefusal(verify(email, code), 401, 'invalid_code');
    });

    test('a code works only for its address', async () => {
      await expectRefusal(
        verify((await api.signUp()).email, await api.codeSentTo(newEmail())),
        401,
        'invalid_code',
      );
    });

    test('asking for a code does not tell whether there is an account', async () => {
      const { email } = await api.signUp();
      expect(await api.device().requestCode({ email })).toEqual(
        await api.device().requestCode({ email: newEmail() }),
      );
    });
  });
});
