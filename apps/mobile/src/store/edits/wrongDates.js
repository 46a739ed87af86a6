import { daysBetween, wallClockAt } from '@selfcare/planner';
import { DAY_MS } from '@selfcare/records';
import { selectAllOf } from '../selectors/records.js';
import { readClock } from '../slices/clock.js';
import { commit, DATE_TOLERANCE_DAYS, update } from './commit.js';

/**
 * An edit that was made while a device's date was a year ahead would not begin for a year. Once a
 * sync has shown this device's date to be right, such an edit takes the day on which it was made.
 */
export const mendFirstDays = () => (dispatch, getState) => {
  const today = dispatch(readClock());
  const state = getState();
  if (Math.abs(state.sync.checkpoint.clockOffset) >= DAY_MS) return;
  const dayOf = ({ editedAt }) => wallClockAt(Date.parse(editedAt), state.clock.timeZone).date;
  const writes = selectAllOf(state, 'edit')
    .filter(
      ({ firstDay }) => firstDay > today && daysBetween(today, firstDay) > DATE_TOLERANCE_DAYS,
    )
    .map((edit) => update('edit', edit, { firstDay: dayOf(edit) }));
  dispatch(commit(writes));
};
