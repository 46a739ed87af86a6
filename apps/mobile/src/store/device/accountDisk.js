import pLimit from 'p-limit';
import { createPersistoid, getStoredState } from 'redux-persist';
import { storedObject } from './storedShape.js';

export const CHECKPOINT = 'checkpoint';
export const DRAFTS = 'drafts';
const OUTBOX = 'outbox';

const prefixOf = (userId) => `user/${userId}/`;

async function keysOf(storage, userId) {
  return (await storage.keys()).filter((key) => key.startsWith(prefixOf(userId)));
}

export const eraseAccountDisk = async (storage, userId) =>
  storage.removeMany(await keysOf(storage, userId));

/**
 * One person's keys on the device, as JSON values. Once it is closed, every call fails, so work
 * that was under way can touch neither the device nor the next person's store.
 */
export function openAccountDisk(storage, userId) {
  const keyPrefix = prefixOf(userId);
  let isOpen = true;

  async function whileOpen(work) {
    const result = isOpen && (await work());
    if (!isOpen) throw new Error('The account is closed.');
    return result;
  }

  // Not persistReducer: that writes its initial state over stored data that it failed to read.
  let failedWrites = 0;
  const outboxConfig = {
    key: OUTBOX,
    keyPrefix,
    storage: {
      getItem: async (key) => (await storage.getMany([key]))[0],
      setItem: (key, text) => whileOpen(() => storage.setMany([[key, text]])),
    },
    writeFailHandler: () => (failedWrites += 1),
  };
  const outboxWriter = createPersistoid(outboxConfig);

  return {
    isOpen: () => isOpen,
    close: () => (isOpen = false),
    whileOpen,

    /** Runs reads and rewrites of buckets one at a time, so that none sees half of another. */
    inTurn: pLimit(1),

    names: () =>
      whileOpen(async () =>
        (await keysOf(storage, userId)).map((key) => key.slice(keyPrefix.length)),
      ),

    /** `{ [name]: value }`, with `{}` for a name that was never written. */
    read: (names) =>
      whileOpen(async () => {
        const texts = await storage.getMany(names.map((name) => keyPrefix + name));
        return Object.fromEntries(
          names.map((name, i) => [name, storedObject(JSON.parse(texts[i] ?? '{}'))]),
        );
      }),

    /** Writes `{ [name]: value }` in one transaction. */
    write: (values) =>
      whileOpen(() =>
        storage.setMany(
          Object.entries(values).map(([name, value]) => [keyPrefix + name, JSON.stringify(value)]),
        ),
      ),

    async loadOutbox() {
      const stored = await whileOpen(() => getStoredState(outboxConfig));
      return (
        stored && { pending: storedObject(stored.pending), refused: storedObject(stored.refused) }
      );
    },

    /** Resolves to whether the write succeeded. */
    async saveOutbox({ pending, refused }) {
      const failedBefore = failedWrites;
      // A new `pending`, or redux-persist would skip a second try at the same state.
      outboxWriter.update({ pending: { ...pending }, refused });
      await outboxWriter.flush();
      return failedWrites === failedBefore;
    },
  };
}
