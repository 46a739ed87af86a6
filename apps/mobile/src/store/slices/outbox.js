import { createSlice } from '@reduxjs/toolkit';
import { addressOf } from '../buckets.js';

export const refusalKey = ({ bucket, key }) => `${bucket}/${key}`;

const isStillPending = (state, change) => {
  const { bucket, key } = addressOf(change);
  return state.pending[bucket]?.[key]?.updatedAt === change.record.updatedAt;
};

function queue(state, change) {
  const address = addressOf(change);
  state.pending[address.bucket] ??= {};
  state.pending[address.bucket][address.key] = change.record;
  delete state.refused[refusalKey(address)];
}

/**
 * `pending` holds the buckets of edits that the server has not taken. `refused` marks those that
 * it turned down, with its message: they stay on the screens, but are not sent again unasked.
 */
export const outbox = createSlice({
  name: 'outbox',
  initialState: { pending: {}, refused: {} },
  reducers: {
    outboxLoaded: (state, { payload }) => payload ?? state,
    changesQueued(state, { payload: changes }) {
      for (const change of changes) queue(state, change);
    },
    // An entry that was edited again meanwhile has another stamp, and stays.
    changesDropped(state, { payload: changes }) {
      for (const change of changes.filter((each) => isStillPending(state, each))) {
        const address = addressOf(change);
        delete state.pending[address.bucket][address.key];
        delete state.refused[refusalKey(address)];
      }
      for (const [name, bucket] of Object.entries(state.pending)) {
        if (Object.keys(bucket).length === 0) delete state.pending[name];
      }
    },
    changesRefused(state, { payload: refusals }) {
      for (const { change, message } of refusals) {
        if (isStillPending(state, change)) state.refused[refusalKey(addressOf(change))] = message;
      }
    },
    refusalsCleared(state) {
      state.refused = {};
    },
  },
});

export const { outboxLoaded, changesQueued, changesDropped, changesRefused, refusalsCleared } =
  outbox.actions;
