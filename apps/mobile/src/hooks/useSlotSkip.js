import { TIME_SLOTS } from '@selfcare/records';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectNightEnds } from '../store/selectors/plan';
import { slotAt } from '../text/dates';

const STEPS_ON_A_SCREEN = 6;

// After midnight, all of the new day is still ahead.
function selectSlot(state) {
  const [{ time }, nightEnds] = [state.clock, selectNightEnds(state)];
  return time < nightEnds ? TIME_SLOTS[0] : slotAt(time, nightEnds);
}

/**
 * Lets a person put away the earlier parts of a long `day`. Gives the day as `shown`, and `skipTo`,
 * the slot that a skip leads to, or null if there is too little to skip.
 */
export function useSlotSkip(day) {
  const now = useSelector(selectSlot);
  const [skipped, setSkipped] = useState(null);
  const first = TIME_SLOTS.findIndex(
    (slot, i) => i >= TIME_SLOTS.indexOf(now) && day?.[slot].length,
  );
  const earlier = useMemo(() => TIME_SLOTS.slice(0, Math.max(first, 0)), [first]);
  const isLong = earlier.flatMap((slot) => day[slot]).length > STEPS_ON_A_SCREEN;
  // A skip ends with its part of the day, so that it never hides steps unasked.
  const moment = `${day?.date} ${first}`;
  const hasSkipped = isLong && skipped === moment;
  const shown = useMemo(
    () => (hasSkipped ? { ...day, ...Object.fromEntries(earlier.map((slot) => [slot, []])) } : day),
    [day, earlier, hasSkipped],
  );
  return {
    shown,
    skipTo: isLong ? TIME_SLOTS[first] : null,
    hasSkipped,
    toggle: () => setSkipped(hasSkipped ? null : moment),
  };
}
