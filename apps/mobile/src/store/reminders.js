import { addDays, planReminders } from '@selfcare/planner';
import { reminderText } from '../text/reminderText.js';
import { completionBucket } from './buckets.js';
import { loadBuckets } from './device/loadBuckets.js';
import { selectAccess } from './selectors/account.js';
import { selectInputSince, versionBucketsFor } from './selectors/past.js';
import { selectPlanInput } from './selectors/plan.js';
import { selectBucket } from './selectors/records.js';
import { readClock } from './slices/clock.js';

const recentBuckets = (today) => [addDays(today, -1), today].map(completionBucket);

/** The buckets of the check-offs that can still cancel a reminder. */
export const selectRecentChecks = (state) =>
  recentBuckets(state.clock.date).map((name) => selectBucket(state, name));

function plannedReminders(state, now) {
  const { date, timeZone } = state.clock;
  const input = selectInputSince(state, addDays(date, -1));
  const completions = selectRecentChecks(state).flatMap(Object.values);
  const until = selectAccess(state).endsAt - state.sync.checkpoint.clockOffset;
  return planReminders({ ...input, completions }, { now, until, timeZone }).map((reminder) => ({
    at: reminder.at,
    timeZone,
    ...reminderText(reminder),
  }));
}

/** Makes the device's pending reminders those that the planner gives now; none if signed out. */
export const refreshReminders =
  () =>
  async (dispatch, getState, { services }) => {
    const today = dispatch(readClock());
    if (getState().session.status === 'ready') {
      const versions = versionBucketsFor(selectPlanInput(getState()), addDays(today, -1));
      await dispatch(loadBuckets([...recentBuckets(today), ...versions]));
    }
    const state = getState();
    // While the data can't be read, the reminders that are pending are the best that there are.
    if (state.session.status === 'signedOut') await services.reminders.replace([]);
    if (state.session.status === 'ready') {
      await services.reminders.replace(plannedReminders(state, services.clock.now()));
    }
  };
