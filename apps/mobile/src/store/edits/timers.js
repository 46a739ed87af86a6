import { DAY_MS } from '@selfcare/records';
import pickBy from 'lodash/pickBy.js';
import { TIMERS } from '../device/accountDisk.js';
import { timerName, timersChanged } from '../slices/timers.js';

const setTimer =
  ({ kind, entry, date }, timesAt) =>
  (dispatch, getState, { services: { clock }, account: { disk } }) => {
    const now = clock.now();
    const timers = {
      ...pickBy(getState().timers, ({ startedAt }) => startedAt > now - 2 * DAY_MS),
      [timerName(kind, entry.stepId, date)]: timesAt(now),
    };
    dispatch(timersChanged(timers));
    // On a full disk it still runs, until the app closes.
    disk.write({ values: { [TIMERS]: timers } }).catch(() => {});
  };

export const startDuration = (entry, date) =>
  setTimer({ kind: 'duration', entry, date }, (now) => ({
    startedAt: now,
    endsAt: now + entry.step.durationSeconds * 1000,
  }));

export const extendTimer = (timer, seconds) =>
  setTimer(timer, (now) => ({
    startedAt: timer.startedAt,
    endsAt: Math.max(now, timer.endsAt) + seconds * 1000,
  }));

export const endTimer = (timer) => setTimer(timer, () => ({ startedAt: timer.startedAt }));
