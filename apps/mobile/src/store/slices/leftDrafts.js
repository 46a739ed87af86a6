import { createSlice } from '@reduxjs/toolkit';
import { draftDiscarded, draftOpened } from './draft.js';

/** By routine id, the drafts that were open when the app closed or crashed, or its session ended. */
export const leftDrafts = createSlice({
  name: 'leftDrafts',
  initialState: {},
  reducers: {
    leftDraftsLoaded: (_, { payload }) => payload,
    draftLeft(state, { payload }) {
      state[payload.routine.id] = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(draftOpened, (state, { payload }) => {
        delete state[payload.routine.id];
      })
      .addCase(draftDiscarded, (state, { payload: routineId }) => {
        delete state[routineId];
      }),
});

export const { leftDraftsLoaded, draftLeft } = leftDrafts.actions;
