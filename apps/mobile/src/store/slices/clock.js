import { createSlice } from '@reduxjs/toolkit';
import { wallClockAt } from '@selfcare/planner';

const MINUTE_MS = 60_000;

export const clock = createSlice({
  name: 'clock',
  initialState: { minute: 0, date: null, time: null, timeZone: null },
  reducers: { clockMoved: (_, { payload }) => payload },
});

/** Brings the store's clock up to date, and returns today's date. */
export const readClock =
  () =>
  (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const minute = now - (now % MINUTE_MS);
    const timeZone = services.clock.timeZone();
    const shown = getState().clock;
    if (minute !== shown.minute || timeZone !== shown.timeZone) {
      dispatch(clock.actions.clockMoved({ minute, timeZone, ...wallClockAt(now, timeZone) }));
    }
    return getState().clock.date;
  };
