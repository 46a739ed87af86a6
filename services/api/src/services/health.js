import { randomBytes } from 'node:crypto';
import { LIMITS } from '@selfcare/records';

const USUAL_BYTES = 100;

const testWrite = (db, bytes) =>
  db.transaction(async (trx) => {
    await trx('test_writes').insert({ filler: randomBytes(bytes) });
    await trx('test_writes').delete();
  });

/**
 * `check()` rejects unless the database takes a write: on a full disk it still answers reads. A
 * small write may fit where a sync did not, so after a fault it must take one as large as any request.
 */
export function createHealth(db) {
  let hadFault = false;
  let checking = null;

  async function check() {
    await testWrite(db, hadFault ? LIMITS.requestBytes : USUAL_BYTES);
    hadFault = false;
  }

  return {
    noteFault: () => (hadFault = true),
    // Anyone may ask, so those who ask at the same time share one write.
    check: () => (checking ??= check().finally(() => (checking = null))),
  };
}
