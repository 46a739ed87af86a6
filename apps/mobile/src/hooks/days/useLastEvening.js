import { addDays } from '@selfcare/planner';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectToday, selectTonight } from '../../store/selectors/plan';
import { usePlannedDays } from './usePlannedDays';

/** From midnight until the night ends, yesterday's plan, as if that day were not over. Else null. */
export function useLastEvening() {
  const date = useSelector(selectTonight);
  const isNight = date !== useSelector(selectToday);
  const asOfThen = useMemo(
    () => (isNight ? { today: date, keepsMoved: true } : { routines: [], steps: [] }),
    [date, isNight],
  );
  // By day it looks at tomorrow, which has no checks: one of today's would redraw the whole screen.
  const planned = isNight ? date : addDays(date, 1);
  const { days } = usePlannedDays(planned, planned, asOfThen);
  return isNight ? days?.[0] : null;
}
