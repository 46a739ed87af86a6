import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { jest } from '@jest/globals';
import { ENGINES } from './support/databases.js';
import { expectRefusal, newEmail, otherThan, PASSWORD } from './support/people.js';
import { period, product, routine, times } from './support/records.js';
import { useApi } from './support/useApi.js';

const MINUTE = 60_000;
const NEW_PASSWORD = 'another long password';

describe.each(ENGINES)('on $engine', (engine) => {
  const api = useApi(engine);
  const evening = routine();
  let mia;
  let email;
  let share;

  beforeEach(async () => {
    mia = await api.signUp();
    ({ email } = mia);
    await mia.push(evening);
    share = await mia.createShare(evening.record.id);
    await mia.savePushToken({ token: 'hers', platform: 'ios' });
  });

  const login = (fields) => api.device().login({ email, password: PASSWORD, ...fields });
  const verify = (fields) => api.device().verifyCode({ email, ...fields });

  async function expectAllKept() {
    expect((await login()).user.id).toBe(mia.user.id);
    expect((await mia.exportAccount()).pushTokens).toHaveLength(1);
    expect((await api.device().getShare(share.id)).id).toBe(share.id);
  }

  describe('an unconfirmed address', () => {
    test('is confirmed from the signed-in device, and then a code elsewhere takes nothing away', async () => {
      const currentCode = await api.codeSentTo(email);
      expect((await mia.prove({ currentPassword: PASSWORD })).user.emailConfirmed).toBe(false);
      await expectRefusal(
        mia.prove({ currentCode: otherThan(currentCode) }),
        403,
        'wrong_current_code',
      );
      expect((await mia.prove({ currentCode })).user.emailConfirmed).toBe(true);
      await expectRefusal(verify({ code: currentCode }), 401, 'invalid_code');

      const reply = await verify({ code: await api.codeSentTo(email), askFirst: true });
      expect(reply.passwordCleared).toBe(false);
      await expectAllKept();
    });

    test('asks for the password at its first code, and with it everything stays', async () => {
      const code = await api.codeSentTo(email);
      await expectRefusal(verify({ code: otherThan(code), askFirst: true }), 401, 'invalid_code');
      await expectRefusal(verify({ code, askFirst: true }), 409, 'password_needed');
      for (const password of times(6, (index) => `wrong ${index}`))
        await expectRefusal(verify({ code, password }), 401, 'invalid_credentials');
      await expectAllKept();

      expect(await verify({ code, password: PASSWORD })).toMatchObject({
        user: { id: mia.user.id, emailConfirmed: true, hasPassword: true },
        passwordCleared: false,
      });
      expect((await api.signInByCode(email)).passwordCleared).toBe(false);
      await expectAllKept();
    });

    test('without the password, loses all that whoever registered it set up', async () => {
      const code = await api.codeSentTo(email);
      await expectRefusal(verify({ code, askFirst: true }), 409, 'password_needed');
      const { token, ...reply } = await verify({ code });
      const owner = api.device(token);
      expect(reply).toMatchObject({ passwordCleared: true, user: { hasPassword: false } });
      await expectRefusal(mia.getAccount(), 401, 'unauthorized');
      await expectRefusal(login(), 401, 'invalid_credentials');
      await expectRefusal(owner.getShare(share.id), 404, 'not_found');
      expect((await owner.exportAccount()).pushTokens).toEqual([]);
      expect(await owner.everything()).toEqual([evening]);
    });

    test('keeps what its owner stores from an upload or a download that began before', async () => {
      await mia.upload(times(100, () => product({ notes: 'x'.repeat(2000) })));
      const baseUrl = await api.server.listen({ host: '127.0.0.1', port: 0 });
      const headers = { authorization: `Bearer ${mia.token}`, 'content-type': 'application/json' };
      const body = new PassThrough();
      body.write('{"changes":');
      const upload = fetch(`${baseUrl}/sync`, { method: 'POST', headers, body, duplex: 'half' });
      await once(api.server.server, 'request');
      const download = await api.server.inject({ url: '/export', headers, payloadAsStream: true });

      await (await api.signInByCode(email)).push(product({ name: 'Secret' }), period('2026-11-17'));
      body.end(`${JSON.stringify([product()])}}`);
      expect((await upload).status).toBe(401);
      await expect(text(download.stream())).rejects.toThrow();
    });

    test('cannot be moved away, with its owner inside, while the first code is checked', async () => {
      const elsewhere = { email: newEmail(), currentPassword: PASSWORD };
      const [code, codeThere] = [
        await api.codeSentTo(email),
        await api.codeSentTo(elsewhere.email),
      ];
      const [moved, { value: owner }] = await Promise.allSettled([
        mia.changeEmail({ ...elsewhere, code: codeThere }),
        verify({ code }),
      ]);
      expect(owner.user.email).toBe(email);
      expect(moved.status).toBe(owner.user.id === mia.user.id ? 'rejected' : 'fulfilled');
    });
  });

  describe('changing the password', () => {
    const change = (device, proof) => device.setPassword({ password: NEW_PASSWORD, ...proof });

    test.each([
      ['the old one', async () => ({ currentPassword: PASSWORD })],
      ['a code', async () => ({ currentCode: await api.codeSentTo(email) })],
    ])('works with %s, and ends the other sessions', async (_, makeProof) => {
      const tablet = api.device((await login()).token);
      await change(mia, await makeProof());
      await expectRefusal(tablet.getAccount(), 401, 'unauthorized');
      await expectRefusal(login(), 401, 'invalid_credentials');
      expect((await login({ password: NEW_PASSWORD })).user).toEqual((await mia.getAccount()).user);
    });

    test('is refused to a session alone, a wrong password, and a code for another address', async () => {
      const currentCode = await api.codeSentTo(newEmail());
      await expectRefusal(change(mia), 403, 'code_required');
      await expectRefusal(change(mia, { currentPassword: 'wrong' }), 403, 'wrong_password');
      await expectRefusal(change(mia, { currentCode }), 403, 'wrong_current_code');
      await expectAllKept();
    });

    test('needs nothing more for 15 minutes after signing in by code', async () => {
      const stale = await api.signInByCode(email);
      api.advance(16 * MINUTE);
      await expectRefusal(change(stale), 403, 'code_required');
      expect((await change(await api.signInByCode(email))).user.hasPassword).toBe(true);
      await expectRefusal(stale.getAccount(), 401, 'unauthorized');
    });
  });

  describe('changing the email', () => {
    let next;
    beforeEach(async () => {
      const address = newEmail();
      next = { email: address, code: await api.codeSentTo(address) };
    });

    test.each([
      ['the password', async () => ({ currentPassword: PASSWORD })],
      ['a code', async () => ({ currentCode: await api.codeSentTo(email) })],
    ])('works with %s, confirms the new address and tells the old', async (_, makeProof) => {
      const { user } = await mia.changeEmail({ ...next, ...(await makeProof()) });
      expect(user).toEqual({ ...mia.user, email: next.email, emailConfirmed: true });
      expect(api.toldOfChange).toEqual([email]);
      await expectRefusal(login(), 401, 'invalid_credentials');
      expect(await (await api.signInByCode(email)).everything()).toEqual([]);

      ({ email } = next);
      await expectRefusal(verify(next), 401, 'invalid_code');
      await expectAllKept();
    });

    test('needs both the proof and the code from the new address, and a refusal spends neither', async () => {
      const proof = { currentCode: await api.codeSentTo(email) };
      for (const [fields, status, refusal] of [
        [{}, 403, 'code_required'],
        [{ currentPassword: 'wrong' }, 403, 'wrong_password'],
        [{ currentCode: otherThan(proof.currentCode) }, 403, 'wrong_current_code'],
        [{ ...proof, code: otherThan(next.code) }, 403, 'wrong_code'],
        [{ ...proof, email }, 400, 'invalid_request'],
      ]) {
        await expectRefusal(mia.changeEmail({ ...next, ...fields }), status, refusal);
      }
      expect([(await mia.getAccount()).user, api.toldOfChange]).toEqual([mia.user, []]);
      expect((await mia.changeEmail({ ...next, ...proof })).user.email).toBe(next.email);
    });

    test('is refused for an address that has an account', async () => {
      await api.signUp({ email: next.email });
      await expectRefusal(
        mia.changeEmail({ ...next, currentPassword: PASSWORD }),
        409,
        'email_taken',
      );
      await expectAllKept();
    });

    test('works when the old address was mistyped and takes no mail', async () => {
      jest.spyOn(api.server.mailer, 'sendEmailChanged').mockRejectedValue(new Error('No mailbox'));
      const { user } = await mia.changeEmail({ ...next, currentPassword: PASSWORD });
      expect(user.email).toBe(next.email);
    });
  });
});
