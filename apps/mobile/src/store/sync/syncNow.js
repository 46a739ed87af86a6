import { mendFirstDays } from '../edits/wrongDates.js';
import { selectOutbox } from '../selectors/account.js';
import { syncFailed } from '../slices/sync.js';
import { applyErasure } from './applyErasure.js';
import { exchange } from './exchange.js';

/** Resolves to whether more is left to send or to pull. */
const syncOnce =
  () =>
  async (dispatch, getState, { account: { disk } }) => {
    await dispatch(applyErasure());
    const hasMore = await disk.whileOpen(() => dispatch(exchange()));
    dispatch(mendFirstDays());
    return hasMore || selectOutbox(getState()).waiting.length > 0;
  };

/** Resolves to whether it worked, and asks for another if more is left. */
async function attempt(dispatch, account) {
  try {
    if (await account.disk.whileOpen(() => dispatch(syncOnce()))) account.wantsSync = true;
    return true;
  } catch (error) {
    if (account.disk.isOpen()) dispatch(syncFailed(error.code === 'offline' ? 'offline' : 'error'));
    return false;
  }
}

async function exchangeAll(dispatch, account) {
  let hasWorked;
  // A sync that is asked for during a request follows it, even if that fails: the connection may
  // have just come back.
  while (account.wantsSync) {
    account.wantsSync = false;
    hasWorked = await attempt(dispatch, account);
  }
  account.syncing = null;
  return hasWorked;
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

/** Runs `work` while no sync does, and syncs after it. Resolves when the work is done. */
export const betweenSyncs =
  (work) =>
  async (dispatch, _, { account }) => {
    while (account.syncing) await account.syncing;
    const working = work();
    account.wantsSync = true;
    account.syncing = working.catch(() => {}).then(() => exchangeAll(dispatch, account));
    return working;
  };
