// Years of checks are too many for the outbox, which is all in memory. They are stored like
// confirmed records instead, and sent from there, as they are to a server that was restored.
import union from 'lodash/union.js';
import { CHECKPOINT } from '../device/accountDisk.js';
import { checkpointReached } from '../slices/sync.js';
import { absorb } from './absorb.js';

/** Call it between syncs. The records and the note to send them are one transaction. */
export const storeForSending =
  (changes) =>
  async (dispatch, getState, { account: { disk } }) => {
    const before = getState().sync.checkpoint;
    const types = union(
      before.resend?.types,
      changes.map(({ type }) => type),
    );
    const checkpoint = { ...before, resend: { types } };
    await dispatch(absorb(changes, { values: { [CHECKPOINT]: checkpoint }, areNew: true }));
    await disk.whileOpen(() => dispatch(checkpointReached(checkpoint)));
  };
