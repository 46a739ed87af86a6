import { purgedTombstone } from '@selfcare/records';
import { dropDeletedPages } from '../db/connection.js';
import { purgeTimeOf } from '../db/recordRows.js';
import { findRecords, findRoutinesToPurge } from '../db/records.js';
import { withUserLocked } from '../db/users.js';
import { Refusal } from '../errors.js';
import { storeChanges } from '../sync/push.js';

const EVERY_MS = 3_600_000;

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

/** Purges routines deleted long enough ago, and clears what has expired. */
export async function runUpkeep(db, now) {
  for (const routine of await findRoutinesToPurge(db, now)) {
    await purge(db, routine, now).catch(ignoreDeletedAccount);
  }
  for (const table of ['sessions', 'codes', 'attempts']) {
    await db(table).where('expires_at', '<=', now).delete();
  }
  await dropDeletedPages(db);
}

/** Runs the upkeep at start and then hourly, and lets a run finish before the server closes. */
export function scheduleUpkeep(server) {
  let running;
  let timer;
  const run = () => {
    running = server.runUpkeep().catch((err) => server.log.error({ err }, 'The upkeep failed'));
  };
  server.addHook('onReady', async () => {
    run();
    timer = setInterval(run, EVERY_MS).unref();
  });
  server.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}
