import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../useServices';

// Often enough that no second is seen to be skipped.
const LOOK_MS = 250;

/** The whole seconds until an instant (ms), by the clock. 0 once it has passed, or without one. */
export function useSecondsLeft(endsAt) {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onChange) => {
      let timer;
      function look() {
        onChange();
        if (clock.now() < endsAt) timer = setTimeout(look, LOOK_MS);
      }
      look();
      return () => clearTimeout(timer);
    },
    [clock, endsAt],
  );
  return useSyncExternalStore(subscribe, () =>
    endsAt ? Math.max(0, Math.ceil((endsAt - clock.now()) / 1000)) : 0,
  );
}
