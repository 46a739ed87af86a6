import { planDays } from '@selfcare/planner';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { completionBucket } from '../store/buckets';
import { loadBuckets } from '../store/device/loadBuckets';
import { selectAccess } from '../store/selectors/account';
import {
  pastBucketsFor,
  undueChecksSelector,
  versionBucketsFor,
  versionsIn,
} from '../store/selectors/past';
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

/** Only the check of a step that was not due changes a plan, so no other check replans. */
function usePlanWithChecks(source, from, to, openedAt) {
  const due = useMemo(() => source && planDays(source, from, to), [from, source, to]);
  const selectChecks = useMemo(() => undueChecksSelector(due ?? [], source?.today), [due, source]);
  const checks = useSelector(selectChecks, shallowEqual);
  return useMemo(() => {
    const completions = from === to ? checks.map(withUncheckedSince(openedAt)) : checks;
    return completions.length > 0 ? planDays({ ...source, completions }, from, to) : due;
  }, [checks, due, from, openedAt, source, to]);
}

/**
 * The planner's `days` from `from` to `to`, or null while their history loads; `routine` narrows
 * them to one. With `mayLag`, for a range that never changes, they follow an edit after it has
 * been painted.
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
  const versionNames = useMemo(() => versionBucketsFor(input, from), [from, input]);
  const buckets = useSelector(
    (state) => versionNames.map((name) => selectBucket(state, name)),
    shallowEqual,
  );

  const latest = useMemo(
    () => (isLoaded ? { ...input, versions: versionsIn(buckets, erasure) } : null),
    [buckets, erasure, input, isLoaded],
  );
  const lagging = useDeferredValue(mayLag ? latest : null);
  const days = usePlanWithChecks((mayLag && lagging) || latest, from, to, openedAt);
  return { days, error, reload };
}
