import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

function WakeLock() {
  // Where a browser refused the lock, there is none to give back.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on. A browser lets go whenever its tab is hidden, so each return asks anew. */
export function StayAwake() {
  const { appEvents } = useServices();
  const [returns, setReturns] = useState(0);
  useEffect(() => appEvents.onForeground(() => setReturns((count) => count + 1)), [appEvents]);
  return <WakeLock key={returns} />;
}
