import { LIMITS } from '@selfcare/records';
import chunk from 'lodash/chunk.js';
import { countBytes } from '../db/records.js';
import { revokeSharesOfRoutines } from '../db/shares.js';
import { dropDeletedPages, withLateCheckpoint } from '../db/sqliteLog.js';
import { findUser, withUserLocked } from '../db/users.js';
import { commitWrite, hasSameRecords, latestWriteOf } from '../db/writes.js';
import { letOthersIn } from '../letOthersIn.js';
import { draftWrite, LARGE_WRITE } from './draftWrite.js';
import { purgeContents } from './purge.js';

/**
 * The write is drafted before the account is locked, because SQLite serves nobody else during the
 * lock. It is drafted again if another device has written in between.
 */
async function pushPart(db, sender, sent, now) {
  const early = await draftWrite(db, sender, sent, now);
  const commit = () =>
    withUserLocked(db, sender.id, async (trx, user) => {
      const draft = hasSameRecords(sender, user) ? early : await draftWrite(trx, user, sent, now);
      await revokeSharesOfRoutines(trx, user.id, draft.deletedRoutineIds, now);
      return { ...draft, ...(await commitWrite(trx, user, draft)) };
    });
  const isLarge = sent.length + early.removed.length >= LARGE_WRITE;
  if (isLarge) await letOthersIn();
  const { write, written, rejected, removed, tombstones } = isLarge
    ? await withLateCheckpoint(db, commit)
    : await commit();

  for (const tombstone of tombstones) await purgeContents(db, sender.id, tombstone);
  if (removed.length + tombstones.length > 0) await dropDeletedPages(db);
  return { write, written, rejected };
}

/** An erasure, or small changes to very long records, can rewrite far more than was sent. */
async function isTooHeavy(db, userId, sent) {
  if (sent.length <= LARGE_WRITE) return false;
  if (sent.some(({ change }) => change.type === 'cycleErasure')) return true;
  const names = sent.map(({ name }) => name);
  return (await countBytes(db, userId, names)) > LIMITS.requestBytes;
}

/**
 * Stores valid changes, in one write unless that would hold others up. Resolves to the newest
 * `write`, the rows that were `written`, and the changes that were `rejected`.
 */
export async function pushChanges(db, sender, sent, now) {
  const size = (await isTooHeavy(db, sender.id, sent)) ? LARGE_WRITE : sent.length;
  const parts = [];
  for (const part of chunk(sent, size)) {
    const user = parts.length === 0 ? sender : await findUser(db, sender.id);
    parts.push(await pushPart(db, user, part, now));
  }
  return {
    write: parts.at(-1)?.write ?? latestWriteOf(sender),
    written: parts.flatMap(({ written }) => written),
    rejected: parts.flatMap(({ rejected }) => rejected),
  };
}
