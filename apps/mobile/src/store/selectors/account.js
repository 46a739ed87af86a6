import { createSelector } from '@reduxjs/toolkit';
import { accessAt, RECORD_TYPES } from '@selfcare/records';
import { tableOf } from '../tables.js';

/** The signed-in person's `{ user, entitlement }`. */
export const selectAccount = ({ session }) => session.accounts[session.userId];

export const selectOffersPassword = ({ session }) =>
  ['setPassword', 'replacePassword'].includes(session.offer);

/** `{ status, endsAt, planId, now }` by the server's clock, so a wrong device clock changes nothing. */
export function selectAccess(state) {
  const { user, entitlement } = selectAccount(state);
  const now = state.clock.minute + state.sync.checkpoint.clockOffset;
  return { ...accessAt(user, entitlement, now), planId: entitlement.productId, now };
}

export const selectIsLocked = (state) => selectAccess(state).status === 'expired';

/** An account on this device with the same email, which the server must have lost. */
export function selectLostUser(state) {
  const { id, email } = selectAccount(state).user;
  const users = Object.values(state.session.accounts).map(({ user }) => user);
  return users.find((user) => user.email === email && user.id !== id);
}

/** The outbox's entries, in the order in which they are sent. */
export const selectOutboxEntries = createSelector(
  (state) => state.outbox,
  (tables) =>
    [...new Set([...RECORD_TYPES, ...Object.keys(tables)])].flatMap((type) =>
      Object.values(tableOf(tables, type)),
    ),
);

/** The entries that are `waiting` to be sent, and those that the server has `rejected`. */
export const selectOutbox = createSelector(selectOutboxEntries, (entries) => ({
  waiting: entries.filter(({ rejection }) => !rejection),
  rejected: entries.filter(({ rejection }) => rejection),
}));

/** Whether the server may lack something: an edit, or what it lost in a restore. */
export const selectHasUnsynced = (state) =>
  selectOutboxEntries(state).length > 0 || Boolean(state.sync.checkpoint.resend);
