import { createSlice } from '@reduxjs/toolkit';

/**
 * The passing message at the top of the screen: `{ text, undo }`, `undo` being a thunk. An Undo ends
 * with its screen, unless it `isForNextScreen`, as when deleting something closes its screen.
 */
export const notice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeShown: (_, { payload }) => payload,
    noticeDismissed: () => null,
    undoWithdrawn(state) {
      if (state?.isForNextScreen) return { ...state, isForNextScreen: false };
      return state?.undo ? null : state;
    },
  },
});

export const { noticeShown, noticeDismissed, undoWithdrawn } = notice.actions;
