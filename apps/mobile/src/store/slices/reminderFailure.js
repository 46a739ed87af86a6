import { createSlice } from '@reduxjs/toolkit';

/** `{ message }` while the last attempt to schedule the reminders has failed. */
export const reminderFailure = createSlice({
  name: 'reminderFailure',
  initialState: null,
  reducers: {
    remindersFailed: (_, { payload }) => payload,
    remindersScheduled: () => null,
  },
});

export const { remindersFailed, remindersScheduled } = reminderFailure.actions;
