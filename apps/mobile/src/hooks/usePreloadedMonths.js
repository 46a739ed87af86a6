import { useFocusEffect } from '@react-navigation/native';
import { addMonths, monthOf } from '@selfcare/planner';
import { startTransition, useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { loadBuckets } from '../store/device/loadBuckets';
import { pastBucketsFor } from '../store/selectors/past';
import { selectPlanInput } from '../store/selectors/plan';

const SETTLE_MS = 60;

/**
 * The first days of the months whose history is loaded ahead: once the screen has settled, the
 * month that starts on `first` and its two neighbours.
 */
export function usePreloadedMonths(first) {
  const store = useStore();
  const [loaded, setLoaded] = useState([]);
  const isCentred = loaded[1] === first;
  const loadSoon = useCallback(() => {
    if (isCentred) return;
    const timer = setTimeout(() => {
      const months = [addMonths(first, -1), first, addMonths(first, 1)];
      const input = selectPlanInput(store.getState());
      // If it fails, it is tried again when the days are shown.
      store.dispatch(loadBuckets(pastBucketsFor(input, months[0], monthOf(months[2]).to))).then(
        () => startTransition(() => setLoaded(months)),
        () => {},
      );
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [first, isCentred, store]);
  useFocusEffect(loadSoon);
  return loaded;
}
