import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { plannedDaysSelector } from '../../store/selectors/days';
import { serverNow } from '../../store/serverClock';
import { useLoadedDays } from './useLoadedDays';
import { useServices } from '../useServices';

/**
 * The planner's `days` from `from` to `to`, or null while they load. `instead` replaces parts of
 * the planner's input, such as its `routines`.
 */
export function usePlannedDays(from, to, instead) {
  const store = useStore();
  const { clock } = useServices();
  const selectDays = useMemo(() => {
    // A single day is a list with checkboxes.
    const viewedSince = from === to ? serverNow(store.getState(), clock) : undefined;
    return plannedDaysSelector({ from, to }, { instead, viewedSince });
  }, [clock, from, instead, store, to]);
  return { days: useSelector(selectDays), ...useLoadedDays(from, to) };
}
