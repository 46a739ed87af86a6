import { addDays } from '@selfcare/planner';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectNightEnds } from '../store/selectors/plan';
import { selectLive } from '../store/selectors/records';
import { usePlannedDays } from './usePlannedDays';

/** Until 04:00, yesterday's plan if an evening step was open. Checking the last one keeps it. */
export function useLastEvening(today) {
  const isNight = useSelector((state) => state.clock.time < selectNightEnds(state));
  const date = isNight ? addDays(today, -1) : today;
  const day = usePlannedDays(date, date).days?.[0];
  const hasOpenStep = useSelector(
    (state) =>
      isNight &&
      Boolean(
        day?.evening.some(({ stepId }) => !selectLive(state, 'completion', { stepId, date })),
      ),
  );
  const [offeredDate, setOfferedDate] = useState(null);
  if (hasOpenStep && offeredDate !== date) setOfferedDate(date);
  return isNight && offeredDate === date ? day : null;
}
