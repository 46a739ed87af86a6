import { startApp } from '../session.js';
import { syncNow } from '../sync/syncNow.js';
import { keepAnswer } from './answers.js';
import { refreshReminders } from './refresh.js';

/** For a tap on Done or Snooze. If the account is not open, it takes effect once it is. */
export const answerReminder = (answer) => async (dispatch) => {
  await dispatch(keepAnswer(answer));
  await dispatch(refreshReminders());
};

/** All that the app does when the system runs it out of sight, with or without an `answer`. */
export const wakeUp = (answer) => async (dispatch, getState) => {
  if (answer) await dispatch(keepAnswer(answer));
  if (['loading', 'loadFailed'].includes(getState().session.status)) await dispatch(startApp());
  // Before the sync too, since the system may not wait for a slow connection.
  await dispatch(refreshReminders()).catch(() => {});
  await dispatch(syncNow());
  await dispatch(refreshReminders());
};
