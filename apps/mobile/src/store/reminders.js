import { planReminders } from '@selfcare/planner';
import { reminderText } from '../text/reminderText.js';
import { loadDays, recentDays } from './device/loadDays.js';
import { selectAccess } from './selectors/account.js';
import { CHECK_TYPES } from './selectors/checks.js';
import { selectNightEnds, selectPlanInput } from './selectors/plan.js';
import { selectAllOf } from './selectors/records.js';
import { readClock } from './slices/clock.js';
import { noticeShown } from './slices/notice.js';
import { remindersFailed, remindersScheduled } from './slices/reminderFailure.js';

// Android may delay a reminder by an hour, and by more while it saves the battery.
const LONGEST_DELAY_MS = 3 * 60 * 60_000;

/** The reminders with open steps, between two instants. */
function remindersBetween(state, start, end) {
  const { date, timeZone } = state.clock;
  const input = selectPlanInput(state);
  const { from } = recentDays(date);
  const recent = CHECK_TYPES.flatMap((type) => selectAllOf(state, type));
  const completions = [...input.completions, ...recent.filter((check) => check.date >= from)];
  const nightEnds = selectNightEnds(state);
  const until = Math.min(end, selectAccess(state).endsAt - state.sync.checkpoint.clockOffset);
  return planReminders({ ...input, completions }, { now: start, until, timeZone, nightEnds }).map(
    (reminder) => ({
      at: reminder.at,
      timeZone,
      ...reminderText(reminder, input.steps),
    }),
  );
}

const replaceReminders =
  () =>
  async (dispatch, getState, { services }) => {
    const today = dispatch(readClock());
    if (getState().session.status === 'ready') await dispatch(loadDays(recentDays(today)));
    const state = getState();
    // While the data can't be read, the reminders that are pending are the best that there are.
    if (state.session.status === 'signedOut') await services.reminders.replace([]);
    if (state.session.status === 'ready') {
      const now = services.clock.now();
      await services.reminders.replace(
        remindersBetween(state, now, Infinity),
        remindersBetween(state, now - LONGEST_DELAY_MS, now + 1),
      );
    }
  };

const showFailure = (error) => (dispatch, getState) => {
  const { session, notice, reminderFailure } = getState();
  if (session.status !== 'ready') return;
  dispatch(remindersFailed({ message: error.message }));
  // Said once, and not over an Undo. Settings and each routine go on showing it.
  if (!reminderFailure && !notice?.undo)
    dispatch(noticeShown({ text: 'Some reminders couldn’t be set. Settings says why.' }));
};

/** Makes the device's pending reminders those that the planner gives now; none if signed out. */
export const refreshReminders = () => async (dispatch) => {
  try {
    await dispatch(replaceReminders());
    dispatch(remindersScheduled());
  } catch (error) {
    dispatch(showFailure(error));
    throw error;
  }
};
