import { planDays } from '@selfcare/planner';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { completionBucket } from '../store/buckets';
import { loadBuckets } from '../store/device/loadBuckets';
import { selectAccess } from '../store/selectors/account';
import { pastBucketsFor, pastInput } from '../store/selectors/past';
import { selectErasure, selectPlanInput } from '../store/selectors/plan';
import { selectBucket } from '../store/selectors/records';
import { useLoaded } from './useTask';

function useBucketsLoaded(names) {
  const dispatch = useDispatch();
  const isLoaded = useSelector((state) => names.every((name) => state.confirmed[name]));
  const load = useCallback(() => dispatch(loadBuckets(names)), [dispatch, names]);
  const { error, reload } = useLoaded(isLoaded ? null : load);
  return { isLoaded, error: isLoaded ? null : error, reload };
}

/** The time at which `view` became what it is. */
function useOpenedAt(view) {
  const store = useStore();
  const open = () => ({ view, at: selectAccess(store.getState()).now });
  const [opened, setOpened] = useState(open);
  if (opened.view !== view) setOpened(open());
  return opened.at;
}

/** A step that a past day lists only for its check stays in view when it is unchecked. */
const withUncheckedSince = (since) => (completion) =>
  Date.parse(completion.deletedAt) >= since ? { ...completion, deletedAt: null } : completion;

function planFrom({ input, names, buckets, erasure }, { from, to, openedAt }) {
  const { versions, completions } = pastInput(names, buckets, erasure);
  const shown = from === to ? completions.map(withUncheckedSince(openedAt)) : completions;
  return planDays({ ...input, versions, completions: shown }, from, to);
}

/**
 * The planner's `days` from `from` to `to`, or null while their history loads; `routine` narrows
 * them to one. Today's check-offs are loaded but not watched, so a check redraws only its row.
 * With `mayLag`, for a range that never changes, they follow an edit after it has been painted.
 */
export function usePlannedDays(from, to, { routine, mayLag } = {}) {
  const everything = useSelector(selectPlanInput);
  const openedAt = useOpenedAt(`${from} ${everything.today}`);
  const erasure = useSelector(selectErasure);
  const input = useMemo(
    () => (routine ? { ...everything, routines: [routine] } : everything),
    [everything, routine],
  );
  const names = useMemo(() => pastBucketsFor(input, from, to), [input, from, to]);
  const needed = useMemo(() => [...names, completionBucket(input.today)], [names, input.today]);
  const { isLoaded, error, reload } = useBucketsLoaded(needed);
  const buckets = useSelector(
    (state) => names.map((name) => selectBucket(state, name)),
    shallowEqual,
  );

  const latest = useMemo(
    () => (isLoaded ? { input, names, buckets, erasure } : null),
    [buckets, erasure, input, isLoaded, names],
  );
  const lagging = useDeferredValue(mayLag ? latest : null);
  const source = (mayLag && lagging) || latest;
  const days = useMemo(
    () => source && planFrom(source, { from, to, openedAt }),
    [from, openedAt, source, to],
  );
  return { days, error, reload };
}
