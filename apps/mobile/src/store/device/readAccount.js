import { CURRENT_TYPES, CYCLE_EDITS_PREFIX, RECORD_TYPES } from '@selfcare/records';
import partition from 'lodash/partition.js';
import { serverClockFrom } from '../serverClock.js';
import { readClock } from '../slices/clock.js';
import { confirmed, recordsLoaded } from '../slices/confirmed.js';
import { leftDraftsLoaded } from '../slices/leftDrafts.js';
import { outboxLoaded } from '../slices/outbox.js';
import { checkpointReached, deletedElsewhereChanged } from '../slices/sync.js';
import { timersChanged } from '../slices/timers.js';
import { CHECKPOINT, DELETED_ELSEWHERE, DRAFTS, openAccountDisk, TIMERS } from './accountDisk.js';
import { readForDays, readLookBack, recentDays } from './loadDays.js';

const readTypes = async (disk, types) =>
  (await Promise.all(types.map((type) => disk.readStarting(`${type}/`)))).flat();

/** Resolves to the checkpoint, once the types that an earlier release only kept are rightly filed. */
async function fileNewTypes(disk) {
  const stored = await disk.readValue(CHECKPOINT);
  const [known, unknownTypes] = partition(stored?.unknownTypes, (type) =>
    RECORD_TYPES.includes(type),
  );
  const checkpoint = { ...stored, unknownTypes };
  if (known.length > 0) {
    const [gone, changes] = [known.map((type) => `${type}/`), await readTypes(disk, known)];
    await disk.write({ gone, changes, values: { [CHECKPOINT]: checkpoint } });
  }
  return checkpoint;
}

/** Reads what the app opens with. Resolves to the person's `disk`, and `actions` that load it all. */
export const readAccount =
  (userId, { timing, onDamage }) =>
  async (dispatch, _, { services }) => {
    const disk = openAccountDisk(services.storage, userId, onDamage);
    const today = dispatch(readClock());
    const range = recentDays(today);
    // The outbox first: what leaves it meanwhile, in a tab that is being replaced, is in the rest.
    const [outbox, checkpoint] = await Promise.all([disk.outbox.load(), fileNewTypes(disk)]);
    const [drafts = {}, timers = {}, deletedElsewhere, current, ofCycle, recent] =
      await Promise.all([
        disk.readValue(DRAFTS),
        disk.readValue(TIMERS),
        disk.readValue(DELETED_ELSEWHERE),
        readTypes(disk, CURRENT_TYPES),
        // These are few, and say since when the cycle has been paused.
        disk.readStarting(CYCLE_EDITS_PREFIX),
        readForDays(disk, { outbox, confirmed: confirmed.getInitialState() }, range),
      ]);
    const loaded = recordsLoaded({ changes: [...current, ...ofCycle, ...recent], range });
    const state = { outbox, confirmed: confirmed.reducer(undefined, loaded) };
    const actions = [
      outboxLoaded(outbox),
      checkpointReached({ ...checkpoint, ...(timing && serverClockFrom(checkpoint, timing)) }),
      deletedElsewhereChanged(deletedElsewhere?.routineIds ?? []),
      loaded,
      recordsLoaded(await readLookBack(disk, state, range, today)),
      leftDraftsLoaded(drafts),
      timersChanged(timers),
    ];
    return { disk, actions };
  };
