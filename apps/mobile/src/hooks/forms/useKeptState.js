import { createContext, useContext, useState } from 'react';

/** A Map that a CrashBoundary holds for the screen inside it. */
export const KeptStateContext = createContext(null);

/** useState for what a person has typed: after a crash, "Try again" finds it under its `name`. */
export function useKeptState(name, initial) {
  const kept = useContext(KeptStateContext);
  const [value, setValue] = useState(kept.get(name) ?? initial);
  function keep(next) {
    kept.set(name, next);
    setValue(next);
  }
  return [value, keep];
}
