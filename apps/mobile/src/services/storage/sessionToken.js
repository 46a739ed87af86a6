import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionToken = {
  load: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  save: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
