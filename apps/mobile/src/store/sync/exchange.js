import { CHECKPOINT } from '../device/accountDisk.js';
import { saveOutbox } from '../device/keepOutbox.js';
import { storedBucketNames } from '../device/loadBuckets.js';
import { addressOf } from '../buckets.js';
import { selectOutbox } from '../selectors/account.js';
import { changesDropped, changesQueued, changesRefused } from '../slices/outbox.js';
import { checkpointReached, pageReceived } from '../slices/sync.js';
import { absorb } from './absorb.js';
import { firstBatch, resendBatch } from './batches.js';
import { restamp } from './restamp.js';

/** The server's time fell between asking and hearing back; an offset that fits that is kept. */
export const correctedOffset = (offset, { serverTime, askedAt, answeredAt }) =>
  Math.min(Math.max(offset, serverTime - answeredAt), serverTime - askedAt);

const saveCheckpoint =
  (fields) =>
  async (dispatch, getState, { account: { disk } }) => {
    const before = getState().sync.checkpoint;
    const checkpoint = { ...before, ...fields };
    if (JSON.stringify(checkpoint) === JSON.stringify(before)) return;
    await disk.write({ [CHECKPOINT]: checkpoint });
    dispatch(checkpointReached(checkpoint));
  };

/** A confirmed record that a restored server turns down waits in the outbox like any edit. */
const queueUnlessEdited =
  (changes) =>
  async (dispatch, getState, { account: { disk } }) => {
    const unedited = changes.filter((change) => {
      const { bucket, key } = addressOf(change);
      return !getState().outbox.pending[bucket]?.[key];
    });
    dispatch(changesQueued(unedited));
    if (!(await disk.whileOpen(() => dispatch(saveOutbox())))) {
      throw new Error("The outbox couldn't be saved.");
    }
  };

/**
 * One request to /sync. Resolves to whether another is needed.
 *
 * The order of the writes is what makes a crash harmless: the records, then the cursor, and only
 * then the outbox.
 */
export const exchange =
  () =>
  async (dispatch, getState, { services, account: { api, disk } }) => {
    const { cursor, clockOffset, hasCurrent, resend } = getState().sync.checkpoint;
    const { waiting } = selectOutbox(getState());
    const isResend = waiting.length === 0 && Boolean(resend);
    const batch = isResend
      ? await resendBatch(disk, resend)
      : { changes: firstBatch(waiting), resend };

    const askedAt = services.clock.now();
    const reply = await disk.whileOpen(() => api.sync({ cursor, changes: batch.changes }));
    const timing = {
      serverTime: Date.parse(reply.serverTime),
      askedAt,
      answeredAt: services.clock.now(),
    };
    const rejected = reply.rejected.map((each) => ({ ...each, change: batch.changes[each.index] }));
    const accepted = batch.changes.filter(
      (change) => !rejected.some((each) => each.change === change),
    );

    await dispatch(absorb([...accepted, ...reply.changes]));
    if (isResend && rejected.length > 0)
      await dispatch(queueUnlessEdited(rejected.map(({ change }) => change)));
    await dispatch(
      saveCheckpoint({
        cursor: reply.cursor,
        clockOffset: correctedOffset(clockOffset, timing),
        hasCurrent: hasCurrent || reply.currentComplete,
        resend: reply.reset ? { buckets: await storedBucketNames(disk), after: '' } : batch.resend,
      }),
    );
    await disk.whileOpen(() => {
      dispatch(changesDropped(accepted));
      dispatch(changesRefused(rejected.filter(({ code }) => code !== 'clock_ahead')));
      dispatch(pageReceived({ count: reply.changes.length, remaining: reply.remaining }));
    });

    const wasAhead = rejected.some(({ code }) => code === 'clock_ahead');
    if (wasAhead && !(await dispatch(restamp(timing.serverTime))) && !reply.hasMore) {
      throw new Error("The server's clock is behind.");
    }
    const state = getState();
    return (
      reply.hasMore ||
      Boolean(state.sync.checkpoint.resend) ||
      selectOutbox(state).waiting.length > 0
    );
  };
