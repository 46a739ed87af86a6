import { eraseAccountDisk } from './device/accountDisk.js';
import { dismissDeletionNotice, leaveDeletionNotice } from './device/deletionNotice.js';
import { deviceKeyOf } from './device/deviceKey.js';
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

export const removeFromDevice =
  (userId) =>
  async (dispatch, _, { services }) => {
    await eraseAccountDisk(services.storage, userId);
    await dispatch(saveAccountEntry(userId, null));
    services.forgetExport();
  };

/** Closes the account, runs `cleanUp`, and goes to Welcome however that ends. */
export const leave = (cleanUp) => async (dispatch) => {
  dispatch(closeAccount('loading'));
  await cleanUp().finally(() => dispatch(closeAccount('signedOut')));
};

// The token goes last: if this is cut short, the next start hears of the deletion again.
const eraseDeletedAccount =
  ({ leavesNotice }) =>
  (dispatch, _, { services, account: { userId } }) =>
    dispatch(
      leave(async () => {
        await dispatch(removeFromDevice(userId));
        if (leavesNotice) await dispatch(leaveDeletionNotice());
        await services.sessionToken.clear();
      }),
    );

/** A 401 ends the session, and leaves the data for the next one, unless the account was deleted. */
const sessionApi =
  ({ token, deviceKey }, disk) =>
  (dispatch, _, { services }) =>
    services.createApi({
      token,
      deviceKey,
      async onUnauthorized({ wasAccountDeleted }) {
        if (!disk.isOpen()) return;
        if (wasAccountDeleted) return dispatch(eraseDeletedAccount({ leavesNotice: true }));
        dispatch(closeAccount('signedOut'));
        await services.sessionToken.clear();
      },
    });

const openAccount =
  ({ userId, token, timing, offer }) =>
  async (dispatch, _, context) => {
    const onDamage = () => dispatch(closeAccount('damaged'));
    const { disk, actions } = await dispatch(readAccount(userId, { timing, onDamage }));
    const deviceKey = await deviceKeyOf(context.services);
    dispatch(closeAccount('loading'));
    for (const action of actions) dispatch(action);
    context.account = {
      userId,
      token,
      disk,
      api: dispatch(sessionApi({ token, deviceKey }, disk)),
    };
    dispatch(accountOpened({ userId, offer }));
  };

const giveUpLoading = (error) => closeAccount(isDamage(error) ? 'damaged' : 'loadFailed');

const loadDevice =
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

/**
 * Loads what is on the device. If that fails, nothing is written, and it can be tried again. The
 * screens and a background task may both ask at once, and then share one load.
 */
export const startApp = () => (dispatch, _, context) =>
  (context.starting ??= dispatch(loadDevice()).finally(() => (context.starting = null)));

const signInApi = async (services) =>
  services.createApi({ deviceKey: await deviceKeyOf(services) });

function offerAfter(method, { password }, { passwordCleared }) {
  if (method === 'register') return 'confirmEmail';
  if (passwordCleared) return 'replacePassword';
  return password ? null : 'setPassword';
}

/** `method` is the client's `register`, `login` or `verifyCode`. */
export const signIn =
  (method, fields) =>
  async (dispatch, _, { services }) => {
    const { clock } = services;
    const api = await signInApi(services);
    const askedAt = clock.now();
    const timezone = method === 'login' ? undefined : clock.timeZone();
    const reply = await api[method]({ ...fields, timezone });
    const { token, user, entitlement } = reply;
    const timing = { serverTime: Date.parse(reply.serverTime), askedAt, answeredAt: clock.now() };
    await dispatch(dismissDeletionNotice());
    await dispatch(saveAccountEntry(user.id, { user, entitlement }));
    await services.sessionToken.save({ userId: user.id, token });
    const offer = offerAfter(method, fields, reply);
    await dispatch(openAccount({ userId: user.id, token, timing, offer })).catch((error) =>
      dispatch(giveUpLoading(error)),
    );
  };

export const requestCode =
  (email) =>
  async (_, __, { services }) =>
    (await signInApi(services)).requestCode({ email });

export const deleteAccount =
  () =>
  async (dispatch, _, { account: { api, disk } }) => {
    await api.deleteAccount();
    // A sync may have heard of the deletion first.
    if (disk.isOpen()) await dispatch(eraseDeletedAccount({ leavesNotice: false }));
  };
