import { storage } from './storage';

const KEY = 'session';

export const sessionToken = {
  load: async () => JSON.parse((await storage.get([KEY]))[0]?.value ?? null),
  save: (session) => storage.write({ put: [{ key: KEY, value: JSON.stringify(session) }] }),
  clear: () => storage.write({ remove: [{ from: KEY, to: KEY }] }),
};
