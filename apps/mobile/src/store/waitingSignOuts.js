// Signing out offline must end the session too. The token leaves the device at once; its hash, which
// can only end the session, waits here until the server has had it.
import { exactly, rowOf, startingWith } from './device/rows.js';

const SIGN_OUTS = 'signOut/';

export const keepSignOut =
  (tokenHash) =>
  (_, __, { services: { storage } }) =>
    storage.write({ put: [rowOf(SIGN_OUTS + tokenHash, {})] });

export const sendSignOut =
  (tokenHash) =>
  async (_, __, { services }) => {
    await services.createApi({}).logoutByHash(tokenHash);
    await services.storage.write({ remove: [exactly(SIGN_OUTS + tokenHash)] });
  };

export const sendWaitingSignOuts =
  () =>
  async (dispatch, _, { services: { storage } }) => {
    for (const { key } of await storage.read(startingWith(SIGN_OUTS))) {
      await dispatch(sendSignOut(key.slice(SIGN_OUTS.length)));
    }
  };
