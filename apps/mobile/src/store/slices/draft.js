import { createSlice } from '@reduxjs/toolkit';

/**
 * The routine being edited, shared by the editor's screens: `{ original, routine, steps }`, where
 * each step carries its `productIds` (and any `times`: see forms/routine/stepTimes.js) and
 * `original` is `{ routine, steps }` as the editor opened.
 * It may also have:
 *
 *   entry                   The text in "Add a step".
 *   appliesFrom, chosenOn   From when the changes apply, and the day on which the person chose that.
 *   untouched, ownStays     Which fields still follow the others: see forms/routine/suggestions.js.
 *   wasLeft                 It was cut short once, and has been opened again.
 */
export const draft = createSlice({
  name: 'draft',
  initialState: null,
  reducers: {
    draftOpened: (_, { payload }) => ({ original: payload, ...payload }),
    draftChanged: (state, { payload }) => state && { ...state, ...payload },
    draftClosed: () => null,
    draftDiscarded: (state, { payload: routineId }) =>
      state?.routine.id === routineId ? null : state,
  },
});

export const { draftOpened, draftChanged, draftClosed, draftDiscarded } = draft.actions;
