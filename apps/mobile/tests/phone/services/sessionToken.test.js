import * as SecureStore from 'expo-secure-store';
import { sessionToken } from '../../../src/services/sessionToken';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: async (key, text) => items.set(key, text),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const SESSION = { userId: 'ada', token: 'secret' };

beforeEach(() => sessionToken.save(SESSION));

test('a session is kept until it is cleared', async () => {
  expect(await sessionToken.load()).toEqual(SESSION);
  await sessionToken.clear();
  expect(await sessionToken.load()).toBeNull();
});

test('a locked keychain is an error, not a sign-out, and the session outlasts it', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(sessionToken.load()).rejects.toThrow('not allowed');
  expect(await sessionToken.load()).toEqual(SESSION);
});
