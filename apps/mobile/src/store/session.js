import { eraseAccountDisk } from './device/accountDisk.js';
import { DEVICE_FORMAT, readDirectory, saveAccountEntry } from './device/directory.js';
import { readAccount } from './device/readAccount.js';
import { isDamage } from './device/rows.js';
import { accountClosed, accountOpened, accountsChanged } from './slices/session.js';

/** Lets go of the account, and of nothing that is stored. */
export const closeAccount = (status) => (dispatch, _, context) => {
  context.account?.disk.close();
  context.account = null;
  dispatch(accountClosed(status));
};

/** The API client of a session. A 401 ends the session, and leaves the data for the next one. */
const sessionApi =
  (token, disk) =>
  (dispatch, _, { services }) =>
    services.createApi({
      token,
      async onUnauthorized() {
        if (!disk.isOpen()) return;
        dispatch(closeAccount('signedOut'));
        await services.sessionToken.clear();
      },
    });

const openAccount =
  ({ userId, token, timing, offersPassword }) =>
  async (dispatch, _, context) => {
    const onDamage = () => dispatch(closeAccount('damaged'));
    const { disk, actions } = await dispatch(readAccount(userId, { timing, onDamage }));
    dispatch(closeAccount('loading'));
    for (const action of actions) dispatch(action);
    context.account = { userId, disk, api: dispatch(sessionApi(token, disk)) };
    dispatch(accountOpened({ userId, offersPassword }));
  };

const giveUpLoading = (error) => closeAccount(isDamage(error) ? 'damaged' : 'loadFailed');

/** Loads what is on the device. If that fails, nothing is written, and it can be tried again. */
export const startApp =
  () =>
  async (dispatch, _, { services }) => {
    dispatch(closeAccount('loading'));
    try {
      const { format, accounts } = await readDirectory(services);
      if (format > DEVICE_FORMAT) return dispatch(closeAccount('tooNew'));
      dispatch(accountsChanged(accounts));
      const saved = await services.sessionToken.load();
      // On iOS a token outlives a reinstall; without its account it is nobody's.
      await dispatch(accounts[saved?.userId] ? openAccount(saved) : closeAccount('signedOut'));
    } catch (error) {
      dispatch(giveUpLoading(error));
    }
  };

/** `method` is the client's `register`, `login` or `verifyCode`. */
export const signIn =
  (method, fields) =>
  async (dispatch, _, { services }) => {
    const { clock } = services;
    const askedAt = clock.now();
    const timezone = method === 'login' ? undefined : clock.timeZone();
    const reply = await services.createApi({})[method]({ ...fields, timezone });
    const { token, user, entitlement } = reply;
    const timing = { serverTime: Date.parse(reply.serverTime), askedAt, answeredAt: clock.now() };
    await dispatch(saveAccountEntry(user.id, { user, entitlement }));
    await services.sessionToken.save({ userId: user.id, token });
    const offersPassword = method === 'verifyCode' && { wasCleared: reply.passwordCleared };
    await dispatch(openAccount({ userId: user.id, token, timing, offersPassword })).catch((error) =>
      dispatch(giveUpLoading(error)),
    );
  };

export const requestCode =
  (email) =>
  (_, __, { services }) =>
    services.createApi({}).requestCode({ email });

export const removeFromDevice =
  (userId) =>
  async (dispatch, _, { services }) => {
    await eraseAccountDisk(services.storage, userId);
    await dispatch(saveAccountEntry(userId, null));
  };

// The id is given, since a 401 may have closed the account meanwhile.
const leaveDevice =
  (userId) =>
  async (dispatch, _, { services }) => {
    await services.sessionToken.clear();
    dispatch(closeAccount('loading'));
    await dispatch(removeFromDevice(userId)).finally(() => dispatch(closeAccount('signedOut')));
  };

export const signOut =
  () =>
  async (dispatch, _, { account: { api, userId } }) => {
    await dispatch(leaveDevice(userId));
    // Offline, the token is gone all the same, and its session runs out unused.
    await api.logout().catch(() => {});
  };

export const deleteAccount =
  () =>
  async (dispatch, _, { account: { api, userId } }) => {
    await api.deleteAccount();
    await dispatch(leaveDevice(userId));
  };
