import { createSlice } from '@reduxjs/toolkit';

export const sync = createSlice({
  name: 'sync',
  initialState: {
    // Kept on the device: see docs/storage.md.
    checkpoint: {
      cursor: null,
      clockOffset: 0,
      serverDate: '1970-01-01',
      hasCurrent: false,
      hasHistory: false,
      resend: null,
      unknownTypes: [],
    },
    deletedElsewhere: [],
    failure: null,
    download: null,
    writeFailed: false,
  },
  reducers: {
    checkpointReached(state, { payload }) {
      Object.assign(state.checkpoint, payload);
    },
    deletedElsewhereChanged(state, { payload }) {
      state.deletedElsewhere = payload;
    },
    pageReceived(state, { payload: { count, remaining } }) {
      state.failure = null;
      const received = (state.download?.received ?? 0) + count;
      state.download = remaining > 0 ? { received, remaining } : null;
    },
    syncFailed(state, { payload }) {
      state.failure = payload;
    },
    writeEnded(state, { payload: { failed } }) {
      state.writeFailed = failed;
    },
  },
});

export const { checkpointReached, deletedElsewhereChanged, pageReceived, syncFailed, writeEnded } =
  sync.actions;
