import { purgeRevokedShares } from '../db/shares.js';
import { dropDeletedPages } from '../db/sqliteLog.js';
import { purgeRecords } from '../sync/purge.js';
import { removeClosedAccounts } from './accountDeletion.js';

const EVERY_MS = 3_600_000;

/** Purges what was deleted or revoked long enough ago, and clears what has expired. */
export async function runUpkeep(db, now) {
  await removeClosedAccounts(db);
  await purgeRecords(db, now);
  await purgeRevokedShares(db, now);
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
