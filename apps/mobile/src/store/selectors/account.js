import { createSelector } from '@reduxjs/toolkit';
import { accessAt } from '@selfcare/records';
import { addressOf, changesIn } from '../buckets.js';
import { refusalKey } from '../slices/outbox.js';

/** The signed-in person's `{ user, entitlement }`. */
export const selectAccount = ({ session }) => session.accounts[session.userId];

/** `{ status, endsAt, now }` by the server's clock, so a wrong device clock changes nothing. */
export function selectAccess(state) {
  const { user, entitlement } = selectAccount(state);
  const now = state.clock.minute + state.sync.checkpoint.clockOffset;
  return { ...accessAt(user, entitlement, now), now };
}

export const selectIsLocked = (state) => selectAccess(state).status === 'expired';

/** The outbox as `{ waiting, refused }`: changes to send, and `{ change, message }` set aside. */
export const selectOutbox = createSelector(
  (state) => state.outbox,
  ({ pending, refused }) => {
    const entries = changesIn(pending).map((change) => ({
      change,
      message: refused[refusalKey(addressOf(change))],
    }));
    return {
      waiting: entries.filter(({ message }) => !message).map(({ change }) => change),
      refused: entries.filter(({ message }) => message),
    };
  },
);

/** Whether the server may lack something: an edit, or what it lost in a restore. */
export const selectHasUnsynced = ({ outbox, sync }) =>
  Object.keys(outbox.pending).length > 0 || Boolean(sync.checkpoint.resend);
