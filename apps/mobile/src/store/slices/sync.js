import { createSlice } from '@reduxjs/toolkit';

export const sync = createSlice({
  name: 'sync',
  initialState: {
    // Kept on the device. `resend` is what a full exchange has yet to upload.
    checkpoint: { cursor: null, clockOffset: 0, hasCurrent: false, resend: null },
    failure: null,
    download: null,
    writeFailed: false,
  },
  reducers: {
    checkpointReached(state, { payload }) {
      Object.assign(state.checkpoint, payload);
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

export const { checkpointReached, pageReceived, syncFailed, writeEnded } = sync.actions;
