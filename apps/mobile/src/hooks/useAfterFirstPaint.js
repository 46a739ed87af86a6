import { useEffect, useEffectEvent } from 'react';

const AFTER_FIRST_PAINT_MS = 150;

/** Does `work` once, when it can no longer hold up the first screen. */
export function useAfterFirstPaint(work) {
  const run = useEffectEvent(work);
  useEffect(() => {
    const timer = setTimeout(() => run(), AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
}
