import { createSlice } from '@reduxjs/toolkit';

/**
 * The timers that the person has started or changed on this device, as `{ startedAt, endsAt }` (ms)
 * by `kind/stepId/date`. One that was ended early has no `endsAt`. A wait needs no entry until it is
 * changed, since it follows from its step's check.
 */
export const timers = createSlice({
  name: 'timers',
  initialState: {},
  reducers: { timersChanged: (_, { payload }) => payload },
});

export const { timersChanged } = timers.actions;

export const timerName = (kind, stepId, date) => `${kind}/${stepId}/${date}`;
