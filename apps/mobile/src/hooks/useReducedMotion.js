import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Asked once, at the start: the answer comes too late for a sheet that is already opening.
let isReduced = false;
const listeners = new Set();

function update(reduced) {
  isReduced = reduced;
  listeners.forEach((listener) => listener());
}

AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useReducedMotion = () => useSyncExternalStore(subscribe, () => isReduced);
