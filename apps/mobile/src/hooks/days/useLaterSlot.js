import { slotAt } from '@selfcare/planner';
import { TIME_SLOTS } from '@selfcare/records';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectOpenEntries } from '../../store/selectors/checks';
import { selectNightEnds } from '../../store/selectors/plan';

const STEPS_ON_A_SCREEN = 6;

// After midnight, all of the new day is still ahead.
function selectSlot(state) {
  const [{ time }, nightEnds] = [state.clock, selectNightEnds(state)];
  return time < nightEnds ? TIME_SLOTS[0] : slotAt(time, nightEnds);
}

/**
 * Lets a person put away the earlier parts of a long `day`, when steps in them are still open. Gives
 * the day as `shown`, and the `laterSlot` that this leads to, or null if there is no need.
 */
export function useLaterSlot(day) {
  const now = useSelector(selectSlot);
  const [choice, setChoice] = useState({ moment: null, hasGoneThere: false });
  const first = TIME_SLOTS.findIndex(
    (slot, i) => i >= TIME_SLOTS.indexOf(now) && day?.[slot].length,
  );
  const earlier = useMemo(() => TIME_SLOTS.slice(0, Math.max(first, 0)), [first]);
  const entries = earlier.flatMap((slot) => day[slot]);
  const isNeeded = useSelector(
    (state) =>
      entries.length > STEPS_ON_A_SCREEN && selectOpenEntries(state, entries, day.date).length > 0,
  );
  // The offer and the choice last for one part of the day, so that no step is hidden unasked, and
  // the list doesn't jump at the last check.
  const moment = `${day?.date} ${first}`;
  if (isNeeded && choice.moment !== moment) setChoice({ moment, hasGoneThere: false });
  const isOffered = choice.moment === moment;
  const hasGoneThere = isOffered && choice.hasGoneThere;
  const shown = useMemo(
    () =>
      hasGoneThere ? { ...day, ...Object.fromEntries(earlier.map((slot) => [slot, []])) } : day,
    [day, earlier, hasGoneThere],
  );
  return {
    shown,
    laterSlot: isOffered ? TIME_SLOTS[first] : null,
    hasGoneThere,
    toggle: () => setChoice({ moment, hasGoneThere: !hasGoneThere }),
  };
}
