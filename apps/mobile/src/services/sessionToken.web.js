import { storage } from './storage';

const KEY = 'session';

export const sessionToken = {
  load: async () => JSON.parse((await storage.getMany([KEY]))[0] ?? null),
  save: (session) => storage.setMany([[KEY, JSON.stringify(session)]]),
  clear: () => storage.removeMany([KEY]),
};
