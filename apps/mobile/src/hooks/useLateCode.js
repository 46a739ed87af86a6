import { createContext, useContext } from 'react';
import { useLoaded } from './useTask';

/** `{ load, loaded }`, for the code that is fetched after Today has shown. */
export const LateCodeContext = createContext(null);

/** The `Component` of this name in navigation/lateBundle.js, once it is there, or else the `error`. */
export function useLateCode(name) {
  const { load, loaded } = useContext(LateCodeContext);
  const { data = loaded, error, reload } = useLoaded(loaded ? null : load);
  return { Component: data?.[name], error, reload };
}
