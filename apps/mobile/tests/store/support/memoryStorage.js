const WRITES = ['setMany', 'removeMany'];

export const isWrite = (method) => WRITES.includes(method);

/**
 * The storage service on a Map, with one queue as on a device. `before(method, argument)` and
 * `after` run around each call: they can delay it, fail it, or never let it end.
 */
export function createMemoryStorage(values) {
  let queue = Promise.resolve();
  const queued = (method, work) => (argument) => {
    const result = queue.then(async () => {
      await storage.before?.(method, argument);
      const value = work(argument);
      if (isWrite(method)) storage.writes.push(argument);
      await storage.after?.(method, argument);
      return value;
    });
    queue = result.catch(() => {});
    return result;
  };
  const storage = {
    writes: [],
    /** Resolves once every call made so far has ended. */
    settled: () => queue,
    getMany: queued('getMany', (keys) => keys.map((key) => values.get(key) ?? null)),
    setMany: queued('setMany', (pairs) => pairs.forEach((pair) => values.set(...pair))),
    removeMany: queued('removeMany', (keys) => keys.forEach((key) => values.delete(key))),
    keys: queued('keys', () => [...values.keys()]),
  };
  return storage;
}
