import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

/**
 * For what is slow to draw: the same object or list again, until one of its parts has changed and
 * no other screen covers this one.
 */
export function useSteady(value) {
  const [steady, setSteady] = useState(value);
  if (useIsFocused() && !shallowEqual(steady, value)) {
    setSteady(value);
    return value;
  }
  return steady;
}
