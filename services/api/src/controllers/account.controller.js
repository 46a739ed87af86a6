import { deleteAttempts } from '../db/attempts.js';
import { deleteCode } from '../db/codes.js';
import { dropDeletedPages } from '../db/connection.js';
import { savePushToken } from '../db/pushTokens.js';
import { deleteUser, updateUser, withUserLocked } from '../db/users.js';
import { accountView, userView } from './views.js';

export const getAccount = async ({ server, user }) => accountView(server, user);

export async function updateAccount({ server, user, body }) {
  const columns = { display_name: body.displayName, timezone: body.timezone };
  const isEmpty = Object.keys(body).length === 0;
  return { user: userView(isEmpty ? user : await updateUser(server.db, user.id, columns)) };
}

export async function deleteAccount({ server, user }) {
  await server.db.transaction(async (trx) => {
    await deleteUser(trx, user.id);
    await deleteCode(trx, user.email);
    await deleteAttempts(trx, user.email);
  });
  await dropDeletedPages(server.db);
  return {};
}

export async function registerPushToken({ server, user, body }) {
  await withUserLocked(server.db, user.id, (trx) => savePushToken(trx, user.id, body));
  return {};
}
