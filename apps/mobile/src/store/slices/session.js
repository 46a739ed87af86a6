import { createSlice } from '@reduxjs/toolkit';

/**
 * `status` is loading, loadFailed, tooNew, signedOut or ready. `accounts` has the user and the
 * entitlement of each person with data on this device.
 */
export const session = createSlice({
  name: 'session',
  initialState: { status: 'loading', accounts: {}, userId: null, offersPassword: false },
  reducers: {
    accountsChanged(state, { payload }) {
      state.accounts = payload;
    },
    accountOpened(state, { payload: { userId, offersPassword = false } }) {
      Object.assign(state, { status: 'ready', userId, offersPassword });
    },
    accountClosed(state, { payload: status }) {
      Object.assign(state, { status, userId: null, offersPassword: false });
    },
    passwordOfferEnded(state) {
      state.offersPassword = false;
    },
  },
});

export const { accountsChanged, accountOpened, accountClosed, passwordOfferEnded } =
  session.actions;
