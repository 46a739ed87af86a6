import { changesToUndo, planImport, readExport } from '@selfcare/intake/ownExport';
import { MAX_STAMP_LEAD_MS, merge, nameOf, toInstant, TYPES, updatedMs } from '@selfcare/records';
import chunk from 'lodash/chunk.js';
import countBy from 'lodash/countBy.js';
import partition from 'lodash/partition.js';
import { dateWithYear } from '../../text/dates.js';
import { saveOutbox } from '../device/keepOutbox.js';
import { readHistories } from '../device/loadDays.js';
import { NotAllowed } from '../edits/commit.js';
import { selectOutboxEntries } from '../selectors/account.js';
import { serverNow } from '../serverClock.js';
import { recordsLoaded } from '../slices/confirmed.js';
import { changesReplaced } from '../slices/outbox.js';
import { storeForSending } from '../sync/storeForSending.js';
import { betweenSyncs } from '../sync/syncNow.js';
import { checkRoom } from './room.js';

const MOST_FOR_OUTBOX = 2000;
const STORED_AT_ONCE = 5000;

const newestMs = (changes) =>
  changes.reduce((newest, { record }) => Math.max(newest, updatedMs(record)), 0);

/** Resolves to `held`, all of the account's changes by name, and `at`, a stamp that beats them. */
const readAccount =
  () =>
  (_, getState, { services, account: { disk } }) =>
    disk.oneAtATime(async () => {
      const stored = await disk.readStarting('');
      const queued = selectOutboxEntries(getState()).map(({ change }) => change);
      const held = new Map();
      for (const change of [...stored, ...queued]) {
        const name = nameOf(change.type, change.record);
        held.set(name, merge(held.get(name), change));
      }
      const now = serverNow(getState(), services.clock);
      return { held, now, at: toInstant(Math.max(now, newestMs([...held.values()]) + 1)) };
    });

/** What changes whenever the account does. */
const basisOf = ({ outbox, sync }) => [outbox, sync.checkpoint.cursor];

const planFor = (file) => async (dispatch, getState) => {
  if (!getState().sync.checkpoint.hasHistory) {
    throw new NotAllowed('Your account is still arriving on this device. Try again once it has.');
  }
  const basis = basisOf(getState());
  const { held, now, at } = await dispatch(readAccount());
  const newest = newestMs(file.changes);
  if (newest > now + MAX_STAMP_LEAD_MS) {
    const day = dateWithYear(toInstant(newest).slice(0, 10));
    throw new NotAllowed(
      `This export has a change from ${day} whose time has not come yet. The clock where it was made, or here, is wrong.`,
    );
  }
  const plan = { ...planImport(file, held, at), basis };
  const { routine: routines, product: products } = countBy(plan.added, 'type');
  checkRoom(getState(), { routines, products });
  return plan;
};

/** Resolves to what an export would do: see the intake package's `planImport`. */
export const previewExport = (text) => async (dispatch) => {
  const file = readExport(text);
  const plan = await dispatch(planFor(file));
  return { ...plan, file, isEmpty: plan.writes.length === 0 };
};

/** Whole records, which the server takes even if it has forgotten them since their deletion. */
const queue =
  (added) =>
  async (dispatch, getState, { account: { disk } }) => {
    await disk.whileOpen(() => dispatch(changesReplaced({ added })));
    if (!(await dispatch(saveOutbox()))) {
      throw new NotAllowed("This device couldn't store it all. Free some space, and try again.");
    }
    // Days in memory need the rest of any history that the import added to.
    await disk.oneAtATime(async () =>
      dispatch(recordsLoaded({ changes: await readHistories(disk, getState(), []) })),
    );
  };

const isNewOnDay = ({ before, after: { type } }) => !before && TYPES[type].dayOf && type !== 'edit';

const write = (writes, onProgress) => async (dispatch) => {
  const [ofDays, others] = partition(writes, isNewOnDay).map((some) =>
    some.map(({ after }) => after),
  );
  if (ofDays.length <= MOST_FOR_OUTBOX) return dispatch(queue([...others, ...ofDays]));
  await dispatch(queue(others));
  for (const [index, some] of chunk(ofDays, STORED_AT_ONCE).entries()) {
    onProgress?.((others.length + index * STORED_AT_ONCE) / writes.length);
    await dispatch(storeForSending(some));
  }
};

/** Resolves to the thunk that undoes it. `onProgress` hears of the part that is done, up to 1. */
export const addExport =
  (preview, onProgress) =>
  async (dispatch, getState, { services }) => {
    async function planAndWrite() {
      const isCurrent = basisOf(getState()).every((part, i) => part === preview.basis[i]);
      const current = isCurrent ? preview : await dispatch(planFor(preview.file));
      await dispatch(write(current.writes, onProgress));
      return current;
    }
    const isLarge = preview.writes.filter(isNewOnDay).length > MOST_FOR_OUTBOX;
    const plan = await (isLarge ? dispatch(betweenSyncs(planAndWrite)) : planAndWrite());
    return async () => {
      const { held, at } = await dispatch(readAccount());
      await dispatch(queue(changesToUndo(plan, held, { at, id: services.newId() })));
    };
  };
