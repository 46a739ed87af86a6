/** Adds a DOM listener, and returns the function that removes it. */
export function listen(target, eventNames, listener) {
  const stopper = new AbortController();
  for (const name of eventNames)
    target.addEventListener(name, listener, { signal: stopper.signal });
  return () => stopper.abort();
}
