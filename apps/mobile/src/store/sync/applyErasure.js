import { afterErasure } from '@selfcare/records';
import { saveOutbox } from '../device/keepOutbox.js';
import { selectOutboxEntries } from '../selectors/account.js';
import { selectQueued } from '../selectors/records.js';
import { changesReplaced } from '../slices/outbox.js';
import { absorb } from './absorb.js';

/**
 * Takes cycle data off the device while its erasure still waits in the outbox, so that it needs no
 * connection. Each sync starts with this too, in case the app was closed halfway.
 */
export const applyErasure = () => async (dispatch, getState) => {
  const [erasure] = selectQueued(getState(), 'cycleErasure');
  if (!erasure) return;
  const leftOf = (change) => afterErasure(change, erasure.record);
  const dropped = selectOutboxEntries(getState())
    .map(({ change }) => change)
    .filter((change) => leftOf(change) !== change);
  dispatch(changesReplaced({ dropped, added: dropped.map(leftOf).filter(Boolean) }));
  // Only once the erasure is stored: without it, the server would keep what the device has lost.
  if (await dispatch(saveOutbox())) await dispatch(absorb([erasure], { isUnconfirmed: true }));
};
