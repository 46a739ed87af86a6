import { createSlice } from '@reduxjs/toolkit';

/**
 * `status` is loading, loadFailed, damaged, tooNew, signedOut or ready. `accounts` has the user and
 * the entitlement of each person with data on this device. `offer` is what Today suggests just after
 * signing in: confirmEmail, setPassword, replacePassword, or null.
 */
export const session = createSlice({
  name: 'session',
  initialState: { status: 'loading', accounts: {}, userId: null, offer: null },
  reducers: {
    accountsChanged(state, { payload }) {
      state.accounts = payload;
    },
    accountOpened(state, { payload: { userId, offer = null } }) {
      Object.assign(state, { status: 'ready', userId, offer });
    },
    accountClosed(state, { payload: status }) {
      Object.assign(state, { status, userId: null, offer: null });
    },
    offerEnded(state) {
      state.offer = null;
    },
  },
});

export const { accountsChanged, accountOpened, accountClosed, offerEnded } = session.actions;
