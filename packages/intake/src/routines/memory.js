// Most pieces of a text are looked at by several stages, so what was found in them is kept.
const caches = [];

export function remembered(find) {
  const cache = new Map();
  caches.push(cache);
  return (text) => {
    let found = cache.get(text);
    if (found === undefined) cache.set(text, (found = find(text)));
    return found;
  };
}

/** Called when a text has been read, so that none of it stays in memory. */
export const forgetText = () => caches.forEach((cache) => cache.clear());
