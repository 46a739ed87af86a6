import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadDays } from '../../store/device/loadDays';
import { selectHasLookBack } from '../../store/selectors/days';
import { useLoaded } from '../useTask';

/** Loads what a range of days needs from the device. Gives the `error` if that fails. */
export function useLoadedDays(from, to) {
  const dispatch = useDispatch();
  const isLoaded = useSelector((state) => selectHasLookBack(state, { from, to }));
  const load = useCallback(() => dispatch(loadDays({ from, to })), [dispatch, from, to]);
  const { error, reload } = useLoaded(isLoaded ? null : load);
  return { error: isLoaded ? null : error, reload };
}
