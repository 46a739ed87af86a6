import { RECORD_TYPES } from '@selfcare/records';
import isEqual from 'lodash/isEqual.js';
import { CHECKPOINT } from '../device/accountDisk.js';
import { saveOutbox } from '../device/keepOutbox.js';
import { loadDays, recentDays } from '../device/loadDays.js';
import { readingAccount } from '../keepAccount.js';
import { selectOutbox } from '../selectors/account.js';
import { selectLookBack } from '../selectors/lookBack.js';
import { serverClockFrom } from '../serverClock.js';
import { changesRejected, changesReplaced } from '../slices/outbox.js';
import { checkpointReached, pageReceived } from '../slices/sync.js';
import { absorb } from './absorb.js';
import { firstBatch, resendBatch } from './batches.js';
import { noteDeletedElsewhere } from './deletedElsewhere.js';
import { restamp } from './restamp.js';

/**
 * Sends entries, and resolves to the reply with its `timing`. A reply that starts afresh comes with
 * all its pages up to what Today needs, so that the screens are never empty in between.
 */
async function fetchReply(
  { services: { clock }, account: { api, disk } },
  { cursor, resend },
  entries,
) {
  const send = (request) => disk.whileOpen(() => api.sync(request));
  // While it is being sent everything again, the server may lack a record that it once had.
  const changes = entries.map(({ change, onlyIfKnown }) =>
    onlyIfKnown && !resend ? { ...change, onlyIfKnown } : change,
  );
  const askedAt = clock.now();
  const first = await send({ cursor, changes });
  const timing = { serverTime: Date.parse(first.serverTime), askedAt, answeredAt: clock.now() };

  const pages = [first];
  while (first.afresh && !pages.at(-1).currentComplete) {
    pages.push(await send({ cursor: pages.at(-1).cursor, changes: [] }));
  }
  const withoutUserId = ({ type, record: { userId, ...record }, stamps }) =>
    stamps ? { type, record, stamps } : { type, record };
  return {
    ...pages.at(-1),
    changes: pages.flatMap((page) => page.changes).map(withoutUserId),
    rejected: first.rejected.map((each) => ({ ...each, change: entries[each.index].change })),
    reset: pages.some(({ reset }) => reset),
    afresh: first.afresh,
    timing,
  };
}

function checkpointAfter(before, reply, resend) {
  const types = new Set([...before.unknownTypes, ...reply.changes.map(({ type }) => type)]);
  const unknownTypes = [...types].filter((type) => !RECORD_TYPES.includes(type));
  return {
    cursor: reply.cursor,
    ...serverClockFrom(before, reply.timing),
    hasCurrent: before.hasCurrent || reply.currentComplete,
    hasHistory: !reply.hasMore || (before.hasHistory && !reply.afresh),
    resend: reply.reset ? { types: [...RECORD_TYPES, ...unknownTypes] } : resend,
    unknownTypes,
  };
}

/** Stores the records of a reply, and its cursor, in one transaction. */
const storeReply =
  (reply, accepted, resend) =>
  async (dispatch, getState, { account: { disk } }) => {
    const before = getState().sync.checkpoint;
    const checkpoint = checkpointAfter(before, reply, resend);
    // If the site's data was cleared under the open app, the device has nothing to go on from.
    if (before.cursor && !(await disk.readValue(CHECKPOINT))) checkpoint.cursor = null;
    await dispatch(noteDeletedElsewhere(reply.changes));
    await dispatch(
      absorb([...accepted, ...reply.changes], {
        values: isEqual(checkpoint, before) ? undefined : { [CHECKPOINT]: checkpoint },
        replacesAll: reply.afresh && !before.resend && !reply.reset,
      }),
    );
    // The steps that go by their last check show from now on, and without it would flash as due.
    const isHistoryNew = checkpoint.hasHistory && !before.hasHistory;
    if (isHistoryNew && selectLookBack(getState()).deciding.length > 0) {
      await dispatch(loadDays(recentDays(getState().clock.date)));
    }
    await disk.whileOpen(() => dispatch(checkpointReached(checkpoint)));
  };

/** A confirmed record that a restored server turns down waits in the outbox like any edit. */
const keepInOutbox =
  (changes) =>
  async (dispatch, _, { account: { disk } }) => {
    dispatch(changesReplaced({ added: changes }));
    if (!(await disk.whileOpen(() => dispatch(saveOutbox())))) {
      throw new Error("The outbox couldn't be saved.");
    }
  };

/**
 * One exchange with /sync. Resolves to whether more is left to pull or to send again. Entries leave
 * the outbox only after the reply is stored, which is what makes a crash harmless.
 */
export const exchange = () => async (dispatch, getState, context) => {
  const { disk } = context.account;
  const { checkpoint } = getState().sync;
  const { waiting } = selectOutbox(getState());
  const isResend = waiting.length === 0 && Boolean(checkpoint.resend);
  const { entries, resend } = isResend
    ? await resendBatch(disk, checkpoint.resend)
    : { entries: firstBatch(waiting), resend: checkpoint.resend };

  const reply = await dispatch(readingAccount(() => fetchReply(context, checkpoint, entries)));
  const rejected = reply.rejected.map(({ change }) => change);
  const accepted = entries.map(({ change }) => change).filter((each) => !rejected.includes(each));
  if (isResend && rejected.length > 0) await dispatch(keepInOutbox(rejected));
  await dispatch(storeReply(reply, accepted, resend));

  const withCode = (isCode) => reply.rejected.filter(({ code }) => isCode(code));
  const gone = withCode((code) => code === 'gone').map(({ change }) => change);
  dispatch(changesReplaced({ dropped: [...accepted, ...gone] }));
  dispatch(changesRejected(withCode((code) => !['gone', 'clock_ahead'].includes(code))));
  dispatch(pageReceived({ count: reply.changes.length, remaining: reply.remaining }));

  const wasAhead = withCode((code) => code === 'clock_ahead').length > 0;
  if (wasAhead && !(await dispatch(restamp(reply.timing.serverTime))) && !reply.hasMore) {
    throw new Error("The server's clock is behind.");
  }
  const { cursor, resend: left } = getState().sync.checkpoint;
  return reply.hasMore || !cursor || Boolean(left);
};
