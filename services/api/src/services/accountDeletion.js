// Years of records in one statement would hold up everyone else. So an account is closed in one short
// write, and its rows go after that, a few at a time.
import { deleteAttempts } from '../db/attempts.js';
import { deleteCodes } from '../db/codes.js';
import { deleteInBatches } from '../db/deleteInBatches.js';
import { deleteRecords } from '../db/recordBatches.js';
import { endSessionsForDeletion } from '../db/sessions.js';
import { deleteShares, sharesOf } from '../db/shares.js';
import { updateUser } from '../db/users.js';

/** After this, nothing can read or write the account, and its email is free. */
export async function closeAccount(trx, { id, email, email_proven_at }, now) {
  await endSessionsForDeletion(trx, id, now);
  await updateUser(trx, id, { is_deleted: true, email: id, display_name: '', password_hash: null });
  // An unconfirmed address may be someone else's. Deleting must not reset the limits that guard it.
  if (email_proven_at === null) return;
  await deleteCodes(trx, email);
  await deleteAttempts(trx, email);
}

export async function removeClosedAccount(db, id) {
  await deleteShares(sharesOf(db, id));
  await deleteRecords(db, id);
  await deleteInBatches(db('sync_marks').where({ user_id: id }), 'seq');
  // The few rows of every other table with a `user_id` go with it.
  await db('users').where({ id }).delete();
}

/** Finishes the deletions that a crash has cut short. */
export async function removeClosedAccounts(db) {
  for (const id of await db('users').where({ is_deleted: true }).pluck('id')) {
    await removeClosedAccount(db, id);
  }
}
