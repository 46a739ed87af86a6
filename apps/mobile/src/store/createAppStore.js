import { combineSlices, configureStore } from '@reduxjs/toolkit';
import memoize from 'lodash/memoize.js';
import pLimit from 'p-limit';
import { keepDrafts } from './device/keepDrafts.js';
import { keepOutbox } from './device/keepOutbox.js';
import { clock, readClock } from './slices/clock.js';
import { confirmed } from './slices/confirmed.js';
import { draft } from './slices/draft.js';
import { leftDrafts } from './slices/leftDrafts.js';
import { notice } from './slices/notice.js';
import { outbox } from './slices/outbox.js';
import { reminderFailure } from './slices/reminderFailure.js';
import { accountClosed, session } from './slices/session.js';
import { sync } from './slices/sync.js';
import { timers } from './slices/timers.js';

const slices = combineSlices(
  clock,
  confirmed,
  draft,
  leftDrafts,
  notice,
  outbox,
  reminderFailure,
  session,
  sync,
  timers,
);

// Nothing of one person may stay in memory for the next.
const reducer = (state, action) =>
  slices(
    accountClosed.match(action) ? { clock: state.clock, session: state.session } : state,
    action,
  );

/**
 * `services` is all that touches the device or the network (see services/index.js). Thunks get
 * `{ services, account }`, where `account` is the signed-in person's storage and API client.
 */
export function createAppStore(services) {
  const context = { services, account: null, reminderQueue: pLimit(1), answerQueue: pLimit(1) };
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(keepOutbox(context), keepDrafts(context)),
  });
  store.dispatch(readClock());
  return store;
}

/** The screens and the work in the background share a store: two would overwrite each other's data. */
export const storeOf = memoize(createAppStore);
