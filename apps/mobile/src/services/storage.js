import Store from 'expo-sqlite/kv-store';
import pLimit from 'p-limit';

// Concurrent use of expo-sqlite can fail with "database is locked".
const inTurn = pLimit(1);

export const storage = {
  getMany: (keys) => inTurn(async () => (await Store.multiGet(keys)).map(([, text]) => text)),
  setMany: (pairs) => inTurn(() => Store.multiSet(pairs)),
  removeMany: (keys) => inTurn(() => Store.multiRemove(keys)),
  keys: () => inTurn(() => Store.getAllKeys()),
};
