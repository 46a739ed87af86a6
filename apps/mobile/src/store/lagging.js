import debounce from 'lodash.debounce';

const LAG_MS = 300;

/**
 * A view of `store` that can lag: it then takes up a change only once the store has been quiet for a
 * moment. Edits still go straight to the store.
 */
export function createLaggingStore(store, isLaggingAtFirst) {
  const listeners = new Set();
  let isLagging = isLaggingAtFirst;
  let shown = store.getState();

  function catchUp() {
    if (shown === store.getState()) return;
    shown = store.getState();
    listeners.forEach((listener) => listener());
  }
  const catchUpSoon = debounce(catchUp, LAG_MS, { maxWait: 5 * LAG_MS });

  return {
    ...store,
    getState: () => (isLagging ? shown : store.getState()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Follows the store, at once or lagging, until the returned function is called. */
    follow(lags) {
      isLagging = lags;
      const update = lags ? catchUpSoon : catchUp;
      const stop = store.subscribe(update);
      update();
      return () => {
        stop();
        catchUpSoon.cancel();
      };
    },
  };
}
