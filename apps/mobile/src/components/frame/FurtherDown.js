import { useDeferredValue } from 'react';

/** The lower part of a long screen. It is drawn right after the upper part has painted. */
export const FurtherDown = ({ children }) => (useDeferredValue(true, false) ? children : null);
