import { keepAccount, readingAccount } from './keepAccount.js';
import { selectAccount, selectOutbox } from './selectors/account.js';
import { syncNow } from './sync/syncNow.js';

/** Calls the API as the signed-in person. */
export const callApi =
  (method, ...args) =>
  (_, __, { account: { api, disk } }) =>
    disk.whileOpen(() => api[method](...args));

/** Calls a route that needs no session. */
export const callOpenApi =
  (method, ...args) =>
  async (_, __, { services }) =>
    services.createApi({})[method](...args);

/** Calls a route that answers with the changed `user`. */
export const changeAccount = (method, fields) => async (dispatch) =>
  dispatch(keepAccount(await dispatch(callApi(method, fields))));

export const refreshAccount = () => async (dispatch, getState) => {
  const { user } = await dispatch(readingAccount(() => dispatch(callApi('getAccount'))));
  const timezone = getState().clock.timeZone;
  if (user.timezone !== timezone) await dispatch(changeAccount('updateAccount', { timezone }));
};

export const registerForPush =
  () =>
  async (dispatch, _, { services: { pushChannel } }) => {
    const token = await pushChannel.register();
    if (token) await dispatch(callApi('savePushToken', { token, platform: pushChannel.platform }));
  };

const redeem = (receipt) => async (dispatch) => {
  await dispatch(keepAccount({ entitlement: await dispatch(callApi('submitReceipt', receipt)) }));
};

/** Resolves to false if the person cancelled. */
export const purchase =
  (planId) =>
  async (dispatch, _, { services: { billing } }) => {
    // First, so that nobody pays while the server cannot hear of it.
    await dispatch(refreshAccount());
    const receipt = await billing.purchase(planId);
    if (receipt) await dispatch(redeem(receipt));
    return Boolean(receipt);
  };

/** Resolves to whether there is a subscription afterwards. */
export const restorePurchase =
  () =>
  async (dispatch, getState, { services: { billing } }) => {
    await dispatch(refreshAccount());
    const receipt = await billing.restore();
    if (receipt) await dispatch(redeem(receipt));
    return selectAccount(getState()).entitlement.status === 'active';
  };

/** The server takes its snapshot from what it has, so the waiting edits go first. */
export const shareRoutine = (routineId) => async (dispatch, getState) => {
  if (!(await dispatch(syncNow())) && selectOutbox(getState()).waiting.length > 0) {
    const isOffline = getState().sync.failure === 'offline';
    throw new Error(
      isOffline ? "You're offline" : "Your edits couldn't be synced. Try again soon.",
    );
  }
  return dispatch(callApi('createShare', routineId));
};
