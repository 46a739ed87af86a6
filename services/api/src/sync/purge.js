import { purgedTombstone } from '@selfcare/records';
import { purgeTimeOf } from '../db/recordRows.js';
import { findRecords, findRoutinesToPurge } from '../db/records.js';
import { withUserLocked } from '../db/users.js';
import { Refusal } from '../errors.js';
import { storeChanges } from './push.js';

const purge = (db, { user_id: userId, name }, now) =>
  withUserLocked(db, userId, async (trx, user) => {
    // Read under the lock: a device may have revived it, or another process purged it.
    const routine = (await findRecords(trx, userId, [name])).get(name);
    if ((purgeTimeOf('routine', routine) ?? now) >= now) return;
    await storeChanges(trx, user, [{ type: 'routine', record: purgedTombstone(routine) }]);
  });

function ignoreDeletedAccount(error) {
  if (!(error instanceof Refusal)) throw error;
}

export async function purgeRecords(db, now) {
  for (const routine of await findRoutinesToPurge(db, now)) {
    await purge(db, routine, now).catch(ignoreDeletedAccount);
  }
}
