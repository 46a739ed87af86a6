import { syncFailed } from '../slices/sync.js';
import { exchange } from './exchange.js';

async function exchangeAll(dispatch, account) {
  try {
    // What is asked for during a request may have come too late for it, so another follows.
    while (account.wantsSync) {
      account.wantsSync = false;
      if (await account.disk.whileOpen(() => dispatch(exchange()))) account.wantsSync = true;
    }
    return true;
  } catch (error) {
    if (account.disk.isOpen()) dispatch(syncFailed(error.code === 'offline' ? 'offline' : 'error'));
    return false;
  } finally {
    account.syncing = null;
  }
}

/** Sends the outbox and pulls until nothing is left. Resolves to whether it got that far. */
export const syncNow =
  () =>
  async (dispatch, _, { account }) => {
    if (!account) return false;
    account.wantsSync = true;
    account.syncing ??= exchangeAll(dispatch, account);
    return account.syncing;
  };
