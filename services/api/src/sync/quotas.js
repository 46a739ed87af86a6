import { isLive, LIMITS, nameOf, TYPES } from '@selfcare/records';
import { parentIdOf } from '../db/recordRows.js';
import { countLive } from '../db/records.js';
import { recordCountsOf } from '../db/writes.js';

const holdsAtMost = (holder, most, things) =>
  `${holder} holds at most ${most.toLocaleString('en')} ${things}`;

const LIVE_QUOTAS = {
  routine: { holder: 'An account', most: LIMITS.routines },
  step: { holder: 'A routine', most: LIMITS.stepsPerRoutine },
  product: { holder: 'An account', most: LIMITS.products },
};

/** Which live records a change counts among; null if it is deleted. */
const groupOf = (change) =>
  isLive(change?.record) ? `${change.type}/${parentIdOf(change)}` : null;

async function findOverLiveQuota(db, userId, updates) {
  const counted = updates.filter(({ change }) => LIVE_QUOTAS[change.type]);
  const freed = counted.filter(({ change }) => !groupOf(change)).map(({ held }) => groupOf(held));
  const roomIn = new Map();
  const overQuota = [];

  for (const { name, change, held } of counted) {
    const group = groupOf(change);
    if (!group || group === groupOf(held)) continue;
    const { holder, most } = LIVE_QUOTAS[change.type];
    const room =
      roomIn.get(group) ??
      most -
        (await countLive(db, userId, change.type, parentIdOf(change))) +
        freed.filter((other) => other === group).length;
    roomIn.set(group, room - 1);
    if (room <= 0) {
      overQuota.push([name, `${holdsAtMost(holder, most, TYPES[change.type].limit.things)}.`]);
    }
  }
  return overQuota;
}

function findOverTotal(user, updates) {
  const counts = recordCountsOf(user);
  return updates
    .filter(({ held }) => !held)
    .flatMap(({ name, change: { type } }) => {
      const { most, things } = TYPES[type].limit;
      counts[type] = (counts[type] ?? 0) + 1;
      if (counts[type] <= most) return [];
      return [[name, `${holdsAtMost('An account', most, things)}, deleted ones included.`]];
    });
}

/** Resolves to a Map from name to message, of the `changes` for which there is no room. */
export async function findOverQuota(db, user, changes, heldByName) {
  const updates = changes.map((change) => {
    const name = nameOf(change.type, change.record);
    return { name, change, held: heldByName.get(name) };
  });
  return new Map([
    ...findOverTotal(user, updates),
    ...(await findOverLiveQuota(db, user.id, updates)),
  ]);
}
