import { isLive, LIMITS, nameOf, TYPES } from '@selfcare/records';
import countBy from 'lodash/countBy.js';
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import { parentIdOf } from '../db/recordRows.js';
import { countLive, countStarting } from '../db/records.js';
import { recordCountsOf } from '../db/writes.js';

const holdsAtMost = (holder, most, things) =>
  `${holder} holds at most ${most.toLocaleString('en')} ${things}`;

const LIVE_QUOTAS = {
  routine: { holder: 'An account', most: LIMITS.routines },
  step: { holder: 'A routine', most: LIMITS.stepsPerRoutine },
  product: { holder: 'An account', most: LIMITS.products },
};

/** The group whose limit a change counts towards, such as one routine's steps. Null if deleted. */
const groupOf = (change) =>
  isLive(change?.record) ? `${change.type}/${parentIdOf(change)}` : null;

async function findOverLiveQuota(db, userId, updates) {
  const counted = updates.filter(({ change }) => LIVE_QUOTAS[change.type]);
  const freed = counted.filter(({ change }) => !groupOf(change)).map(({ held }) => groupOf(held));
  const added = counted.filter(
    ({ change, held }) => ![null, groupOf(held)].includes(groupOf(change)),
  );
  const types = uniq(added.map(({ change }) => change.type));
  const parentIds = uniq(added.map(({ change }) => parentIdOf(change)));
  const counts = mapValues(countBy(freed), (count) => -count);
  for (const { type, parent_id, count } of await countLive(db, userId, types, parentIds)) {
    const group = `${type}/${parent_id}`;
    counts[group] = (counts[group] ?? 0) + count;
  }

  return added.flatMap(({ name, change }) => {
    const { holder, most } = LIVE_QUOTAS[change.type];
    const group = groupOf(change);
    counts[group] = (counts[group] ?? 0) + 1;
    if (counts[group] <= most) return [];
    return [[name, `${holdsAtMost(holder, most, TYPES[change.type].limit.things)}.`]];
  });
}

/** An erasure and the purge read all the edits of a record at once, so those have a limit too. */
async function findOverEditQuota(db, userId, updates) {
  const prefixOf = ({ change: { record } }) => `edit/${record.key}/${record.of}/`;
  const added = updates.filter(({ change, held }) => change.type === 'edit' && !held);
  const counts = await countStarting(db, userId, uniq(added.map(prefixOf)));
  return added.flatMap((update) => {
    const prefix = prefixOf(update);
    counts.set(prefix, counts.get(prefix) + 1);
    const most =
      update.change.record.of === 'cycleSettings'
        ? LIMITS.editsOfCycleSettings
        : LIMITS.editsPerRecord;
    if (counts.get(prefix) <= most) return [];
    return [[update.name, `${holdsAtMost('This record', most, 'edits')}.`]];
  });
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
    ...(await findOverEditQuota(db, user.id, updates)),
  ]);
}
