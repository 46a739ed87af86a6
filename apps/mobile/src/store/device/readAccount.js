import { addDays } from '@selfcare/planner';
import { completionBucket, CURRENT_BUCKETS } from '../buckets.js';
import { readClock } from '../slices/clock.js';
import { bucketsArrived } from '../slices/confirmed.js';
import { leftDraftsLoaded } from '../slices/leftDrafts.js';
import { outboxLoaded } from '../slices/outbox.js';
import { checkpointReached } from '../slices/sync.js';
import { correctedOffset } from '../sync/exchange.js';
import { CHECKPOINT, DRAFTS, openAccountDisk } from './accountDisk.js';

/** Reads what the app opens with. Resolves to the person's `disk`, and `actions` that load it all. */
export const readAccount =
  (userId, timing) =>
  async (dispatch, _, { services }) => {
    const disk = openAccountDisk(services.storage, userId);
    const today = dispatch(readClock());
    const days = [today, addDays(today, -1)].map(completionBucket);
    // The outbox first: what leaves it meanwhile, in a tab that is being replaced, is in the rest.
    const outbox = await disk.loadOutbox();
    const {
      [CHECKPOINT]: checkpoint,
      [DRAFTS]: drafts,
      ...buckets
    } = await disk.read([CHECKPOINT, DRAFTS, ...CURRENT_BUCKETS, ...days]);
    if (timing) checkpoint.clockOffset = correctedOffset(checkpoint.clockOffset ?? 0, timing);
    const actions = [
      outboxLoaded(outbox),
      checkpointReached(checkpoint),
      bucketsArrived(buckets),
      leftDraftsLoaded(drafts),
    ];
    return { disk, actions };
  };
