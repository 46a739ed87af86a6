import { createSlice } from '@reduxjs/toolkit';
import { draftOpened } from './draft.js';

/** By routine id, the drafts that were open when the app was closed or its session ended. */
export const leftDrafts = createSlice({
  name: 'leftDrafts',
  initialState: {},
  reducers: {
    leftDraftsLoaded: (_, { payload }) => payload,
    leftDraftDiscarded(state, { payload: routineId }) {
      delete state[routineId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(draftOpened, (state, { payload }) => {
      delete state[payload.routine.id];
    }),
});

export const { leftDraftsLoaded, leftDraftDiscarded } = leftDrafts.actions;
