import { useLayoutEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';
import { createLaggingStore } from '../../store/lagging';

/**
 * For what the person is not looking at, such as another tab. It shows an edit a moment later, so
 * that the edit itself paints first. With `lags` false it is up to date at once.
 */
export function Unhurried({ lags = true, children }) {
  const store = useStore();
  const [lagging] = useState(() => createLaggingStore(store, lags));
  useLayoutEffect(() => lagging.follow(lags), [lagging, lags]);
  return <Provider store={lagging}>{children}</Provider>;
}
