import { createSlice } from '@reduxjs/toolkit';

/** The passing message at the top of the screen: `{ text, undo }`, `undo` being a thunk. */
export const notice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeShown: (_, { payload }) => payload,
    noticeDismissed: () => null,
    undoWithdrawn: (state) => (state?.undo ? null : state),
  },
});

export const { noticeShown, noticeDismissed, undoWithdrawn } = notice.actions;
