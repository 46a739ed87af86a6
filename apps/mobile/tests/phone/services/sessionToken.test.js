import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { sessionToken } from '../../../src/services/storage/sessionToken';
import { system } from '../support/system';

const SESSION = { userId: 'ada', token: 'secret' };

beforeEach(() => sessionToken.save(SESSION));

test('a session is kept until it is cleared', async () => {
  expect(await sessionToken.load()).toEqual(SESSION);
  await sessionToken.clear();
  expect(await sessionToken.load()).toBeNull();
});

test('a session does not move to another phone', () => {
  expect([...system.keychain.values()]).toMatchObject([
    { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
});

test('a locked keychain is an error, not a sign-out, and the session outlasts it', async () => {
  system.isKeychainLocked = true;
  await expect(sessionToken.load()).rejects.toThrow('not allowed');
  system.isKeychainLocked = false;
  expect(await sessionToken.load()).toEqual(SESSION);
});
