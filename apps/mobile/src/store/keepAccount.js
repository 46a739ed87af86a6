import pick from 'lodash/pick.js';
import { saveAccountEntry } from './device/directory.js';
import { selectAccount } from './selectors/account.js';

/** Stores the `user` and the `entitlement` of a reply, as far as it has them. */
export const keepAccount =
  (reply) =>
  (dispatch, getState, { account }) =>
    dispatch(
      saveAccountEntry(account.userId, {
        ...selectAccount(getState()),
        ...pick(reply, ['user', 'entitlement']),
      }),
    );

/**
 * Resolves to the reply of `read()`, and keeps the account in it. If this device changed the account
 * meanwhile, say by a purchase, the reply may be from before that, and its account is left out.
 */
export const readingAccount = (read) => async (dispatch, getState) => {
  const before = selectAccount(getState());
  const reply = await read();
  if (selectAccount(getState()) === before) await dispatch(keepAccount(reply));
  return reply;
};
