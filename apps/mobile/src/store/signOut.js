import { hashOfToken } from '@selfcare/client/tokenHash';
import { leave, removeFromDevice } from './session.js';
import { keepSignOut, sendSignOut } from './waitingSignOuts.js';

export const signOut =
  () =>
  async (dispatch, _, { services, account: { userId, token } }) => {
    const tokenHash = hashOfToken(token);
    // Neither a full disk nor being offline may keep someone from signing out.
    await dispatch(keepSignOut(tokenHash)).catch(() => {});
    await services.sessionToken.clear();
    await dispatch(leave(() => dispatch(removeFromDevice(userId))));
    await dispatch(sendSignOut(tokenHash)).catch(() => {});
  };
