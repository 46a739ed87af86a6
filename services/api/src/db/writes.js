// Each write to a person's records raises their counter, `seq`, and leaves a random mark. A restored
// database uses the same numbers again but not the same marks, so a cursor from before is unknown.
import { unauthorized } from '../errors.js';
import { randomText } from './secrets.js';

export const FIRST_WRITE = { seq: 0, mark: 'new' };

export const latestWriteOf = (user) => ({ seq: user.sync_seq, mark: user.sync_mark });

/** Takes `count` numbers, ending at the result's `seq`, and locks the account until `trx` ends. */
export async function beginWrite(trx, userId, count) {
  const mark = randomText(9);
  const [user] = await trx('users')
    .where({ id: userId })
    .update({ sync_seq: trx.raw('sync_seq + ?', [count]), sync_mark: mark })
    .returning('sync_seq');
  if (!user) throw unauthorized();
  await trx('sync_marks').insert({ user_id: userId, seq: user.sync_seq, mark });
  return { seq: user.sync_seq, mark };
}

export async function isKnownWrite(db, user, { seq, mark }) {
  const isIt = (write) => write.seq === seq && write.mark === mark;
  if (isIt(latestWriteOf(user)) || isIt(FIRST_WRITE)) return true;
  return Boolean(await db('sync_marks').where({ user_id: user.id, seq, mark }).first('seq'));
}
