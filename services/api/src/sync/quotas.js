import { isLive, LIMITS } from '@selfcare/records';
import { parentIdOf } from '../db/recordRows.js';
import { countLive } from '../db/records.js';

const quota = (most, holder, things) => ({
  most,
  message: `${holder} holds at most ${most.toLocaleString('en')} ${things}.`,
});

const QUOTAS = {
  routine: quota(LIMITS.routines, 'An account', 'routines'),
  step: quota(LIMITS.stepsPerRoutine, 'A routine', 'steps'),
  product: quota(LIMITS.products, 'An account', 'products'),
};

/** What a record counts toward; null once it is deleted. */
const groupOf = (type, record) => (isLive(record) ? `${type}/${parentIdOf(type, record)}` : null);

/** Resolves to a Map from name to message, of the winners for which there is no room. */
export async function findOverQuota(db, userId, winners, held) {
  const counted = winners.filter(({ type }) => QUOTAS[type]);
  const freed = counted
    .filter(({ record }) => !isLive(record))
    .map(({ type, name }) => groupOf(type, held.get(name)));
  const roomIn = new Map();
  const overQuota = new Map();

  for (const { type, name, record } of counted) {
    const group = groupOf(type, record);
    if (!group || group === groupOf(type, held.get(name))) continue;
    const room =
      roomIn.get(group) ??
      QUOTAS[type].most -
        (await countLive(db, userId, type, parentIdOf(type, record))) +
        freed.filter((other) => other === group).length;
    roomIn.set(group, room - 1);
    if (room <= 0) overQuota.set(name, QUOTAS[type].message);
  }
  return overQuota;
}
