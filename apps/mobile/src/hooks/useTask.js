import { useCallback, useEffect, useRef, useState } from 'react';

/** Runs slow work, one piece at a time, and keeps its `error` for the screen to show. */
export function useTask() {
  const [state, setState] = useState({ isBusy: false, error: null });
  const isRunning = useRef(false);
  const run = useCallback(async (work) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    try {
      await work();
      setState({ isBusy: false, error: null });
    } catch (error) {
      setState({ isBusy: false, error });
    } finally {
      isRunning.current = false;
    }
  }, []);
  const clearError = useCallback(() => setState((held) => ({ ...held, error: null })), []);
  return { ...state, run, clearError };
}

/** The `data` or `error` of `load`, which runs again when it changes and on `reload`. */
export function useLoaded(load) {
  const [outcome, setOutcome] = useState({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let isCurrent = true;
    const settle = (result) => isCurrent && setOutcome(result);
    load?.().then(
      (data) => settle({ data }),
      (error) => settle({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt]);
  const reload = useCallback(() => {
    setOutcome(({ data }) => ({ data }));
    setAttempt((count) => count + 1);
  }, []);
  return { ...outcome, reload };
}
