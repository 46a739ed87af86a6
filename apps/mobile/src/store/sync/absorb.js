import { isErased, routineIdOf } from '@selfcare/records';
import { overlay, toBuckets, typeOfBucket, versionBucket } from '../buckets.js';
import { doneDaysAfter } from '../device/doneDays.js';
import { storedBucketNames } from '../device/loadBuckets.js';
import { bucketsArrived } from '../slices/confirmed.js';

const CYCLE_BUCKETS = ['period', 'cycleSettings', versionBucket(null)];

const merged = (confirmed, incoming, name) => overlay(confirmed[name], incoming[name] ?? {});

/** What purges and the erasure of cycle data take away, and the buckets that may hold some. */
async function removalsIn(disk, confirmed, incoming) {
  const routines = merged(confirmed, incoming, 'routine');
  const [erasure] = Object.values(merged(confirmed, incoming, 'cycleErasure'));
  // Only a routine or a step that arrives can leave a step under a purged routine.
  const steps =
    incoming.routine || incoming.step ? Object.values(merged(confirmed, incoming, 'step')) : [];
  const stepIds = new Set(
    steps.filter((step) => routines[step.routineId]?.purged).map(({ id }) => id),
  );
  const hasPurge = Object.values(incoming.routine ?? {}).some(
    ({ id, purged }) => purged && confirmed.routine[id] && !confirmed.routine[id].purged,
  );
  return {
    buckets: [
      ...(hasPurge || stepIds.size > 0 ? await storedBucketNames(disk) : []),
      ...(incoming.cycleErasure ? CYCLE_BUCKETS : []),
    ],
    covers: (type, record) =>
      isErased(type, record, erasure) ||
      (type !== 'routine' &&
        (routines[routineIdOf(type, record)]?.purged || stepIds.has(record.stepId))),
  };
}

function without(bucket, isRemoved) {
  const kept = Object.entries(bucket).filter(([, record]) => !isRemoved(record));
  return kept.length === Object.keys(bucket).length ? bucket : Object.fromEntries(kept);
}

/** Merges changes that the server has into the confirmed records: on the device, then in memory. */
export const absorb =
  (changes) =>
  (dispatch, getState, { account: { disk } }) =>
    disk.inTurn(async () => {
      const incoming = toBuckets(changes);
      const { confirmed } = await disk.whileOpen(getState);
      const removals = await removalsIn(disk, confirmed, incoming);
      const names = [...new Set([...Object.keys(incoming), ...removals.buckets])];
      const held = { ...confirmed, ...(await disk.read(names.filter((name) => !confirmed[name]))) };

      const changed = {};
      for (const name of names) {
        const type = typeOfBucket(name);
        const bucket = without(merged(held, incoming, name), (record) =>
          removals.covers(type, record),
        );
        if (bucket !== held[name]) changed[name] = bucket;
      }
      if (Object.keys(changed).length === 0) return;

      await disk.write({ ...changed, ...(await doneDaysAfter(disk, held, changed)) });
      const loaded = Object.entries(changed).filter(([name]) => confirmed[name]);
      if (loaded.length > 0) dispatch(bucketsArrived(Object.fromEntries(loaded)));
    });
