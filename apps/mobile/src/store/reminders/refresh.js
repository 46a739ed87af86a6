import { DAY_MS } from '@selfcare/records';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { REMINDER_TIMES } from '../device/accountDisk.js';
import { loadDays, recentDays } from '../device/loadDays.js';
import { selectTimers } from '../selectors/timers.js';
import { readClock } from '../slices/clock.js';
import { noticeShown } from '../slices/notice.js';
import { remindersFailed, remindersScheduled } from '../slices/reminderFailure.js';
import { takeAnswers } from './answers.js';
import { loadDaysOf, selectStillOpen } from './openSteps.js';
import { selectWanted, timerKeyOf } from './wanted.js';

/** Takes the notifications off the screen whose steps or timer need nothing more. */
const dismissFinished =
  () =>
  async (dispatch, getState, { services: { reminders } }) => {
    const shown = await reminders.shown();
    const steps = shown.flatMap((each) => each.steps ?? []);
    await dispatch(loadDaysOf(steps));
    const state = getState();
    const open = new Set(selectStillOpen(state, steps).map(({ stepId, date }) => stepId + date));
    const isFinished = (each) =>
      each.opens
        ? !selectTimers(state).some((timer) => timerKeyOf(timer) === each.key)
        : each.steps?.every(({ stepId, date }) => !open.has(stepId + date));
    for (const { key } of shown.filter(isFinished)) await reminders.dismiss(key);
  };

const replaceReminders =
  () =>
  async (dispatch, getState, { services: { clock, reminders }, account: { disk } }) => {
    const today = dispatch(readClock());
    const answers = await dispatch(takeAnswers());
    const snoozes = answers.filter(
      ({ action, at }) => action === 'snooze' && at > clock.now() - DAY_MS,
    );
    const setFor = (await disk.readValue(REMINDER_TIMES)) ?? {};
    await dispatch(loadDaysOf(snoozes.flatMap(({ steps }) => steps)));
    await disk.whileOpen(() => dispatch(loadDays(recentDays(today))));

    const now = clock.now();
    const { planned, overdue } = selectWanted(getState(), { now, snoozes, setFor });
    const times = {
      ...pickBy(setFor, (at) => at <= now && at > now - 2 * DAY_MS),
      ...Object.fromEntries(planned.map(({ key, at }) => [key, at])),
      // One that a flight has jumped over rings now.
      ...Object.fromEntries(overdue.flatMap(({ key }) => (setFor[key] > now ? [[key, now]] : []))),
    };
    await reminders.replace(planned, overdue).finally(async () => {
      // A full disk must not keep reminders from ringing.
      if (!isEqual(times, setFor))
        await disk.write({ values: { [REMINDER_TIMES]: times } }).catch(() => {});
    });
    await disk.whileOpen(() => dispatch(dismissFinished()));
  };

async function removeAll(reminders) {
  await reminders.replace([]);
  for (const { key } of await reminders.shown()) await reminders.dismiss(key);
}

const showFailure = (error) => (dispatch, getState) => {
  const { session, notice, reminderFailure } = getState();
  if (session.status !== 'ready') return;
  dispatch(remindersFailed({ message: error.message }));
  // Said once, and not over an Undo. Settings and each routine go on showing it.
  if (!reminderFailure && !notice?.undo)
    dispatch(noticeShown({ text: "Some reminders couldn't be set. Settings says why." }));
};

/**
 * Carries out the answers to reminders, and makes the device's notifications those that are wanted
 * now. Signed out, that is none. While the data can't be read, they stay as they are.
 */
export const refreshReminders = () => (dispatch, getState, context) =>
  context.reminderQueue(async () => {
    const { account, services } = context;
    try {
      if (account) await dispatch(replaceReminders());
      else if (getState().session.status === 'signedOut') await removeAll(services.reminders);
      dispatch(remindersScheduled());
    } catch (error) {
      if (account === context.account) dispatch(showFailure(error));
      throw error;
    }
  });
