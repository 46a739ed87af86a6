import sortBy from 'lodash/sortBy.js';

const WRITES = ['write', 'leaveOnly'];

export const isWrite = (method) => WRITES.includes(method);

/**
 * Both storage services on Maps, with one queue as on a device: `rows` by key, and format 1's
 * `oldValues`. `before(method, argument)` and `after` run around each call: they can delay it, fail
 * it, or never let it end.
 */
export function createMemoryStorage(rows, oldValues = new Map()) {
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
  const within = ({ by = 'key', from, to }) =>
    [...rows.values()].filter((row) => row[by] >= from && row[by] <= to);

  const storage = {
    writes: [],
    /** Resolves once every call made so far has ended. */
    settled: () => queue,
    get: queued('get', (keys) => keys.flatMap((key) => rows.get(key) ?? [])),
    read: queued('read', (range) => {
      const found = sortBy(within(range), [range.by ?? 'key', 'key']);
      return (range.backwards ? found.reverse() : found).slice(0, range.limit);
    }),
    write: queued('write', ({ remove = [], put = [] }) => {
      const keysIn = (range) =>
        range.from === range.to ? range.from : within(range).map(({ key }) => key);
      for (const key of remove.flatMap(keysIn)) rows.delete(key);
      for (const row of put) rows.set(row.key, row);
    }),
    readAll: queued('readAll', () => [...oldValues].map(([key, value]) => ({ key, value }))),
    leaveOnly: queued('leaveOnly', ({ key, value }) => {
      oldValues.clear();
      oldValues.set(key, value);
    }),
  };
  return storage;
}
