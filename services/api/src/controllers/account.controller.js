import { savePushToken } from '../db/pushTokens.js';
import { withSessionLocked } from '../db/sessions.js';
import { dropDeletedPages } from '../db/sqliteLog.js';
import { updateUser } from '../db/users.js';
import { closeAccount, removeClosedAccount } from '../services/accountDeletion.js';
import { accountView, userView } from './views.js';

export const getAccount = async (request) => accountView(request, request.user);

export async function updateAccount({ server, user, body }) {
  const columns = { display_name: body.displayName, timezone: body.timezone };
  const isEmpty = Object.keys(body).length === 0;
  return { user: userView(isEmpty ? user : await updateUser(server.db, user.id, columns)) };
}

export async function deleteAccount({ server: { db, now }, session }) {
  await withSessionLocked(db, session, (trx, user) => closeAccount(trx, user, now()));
  await removeClosedAccount(db, session.user_id);
  await dropDeletedPages(db);
  return {};
}

export async function registerPushToken({ server: { db, now }, session, body }) {
  await withSessionLocked(db, session, (trx, user) => savePushToken(trx, user.id, body, now()));
  return {};
}
