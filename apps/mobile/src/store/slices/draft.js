import { createSlice } from '@reduxjs/toolkit';

/**
 * The routine being edited, shared by the editor's screens: `{ original, routine, steps }`, where
 * each step carries its `productIds` and `original` is `{ routine, steps }` as the editor opened.
 * It has `appliesFrom` once the person has chosen from when the changes apply.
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
