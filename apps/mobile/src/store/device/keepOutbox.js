import { writeEnded } from '../slices/sync.js';

/** Resolves to whether the write succeeded. */
export const saveOutbox =
  () =>
  async (dispatch, getState, { account }) => {
    const saved = await account.disk.outbox.save(getState().outbox);
    if (account.disk.isOpen() && saved === getState().sync.writeFailed) {
      dispatch(writeEnded({ failed: !saved }));
    }
    return saved;
  };

export const retryFailedWrite = () => (dispatch, getState) => {
  if (getState().sync.writeFailed) dispatch(saveOutbox());
};

/** Middleware that writes each change of the outbox at once. No account is set until it loads. */
export const keepOutbox = (context) => (store) => (next) => (action) => {
  const before = store.getState().outbox;
  const result = next(action);
  if (context.account && store.getState().outbox !== before) store.dispatch(saveOutbox());
  return result;
};
