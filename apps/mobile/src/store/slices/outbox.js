import { createSlice, original } from '@reduxjs/toolkit';
import { merge, TYPES } from '@selfcare/records';
import { withItems } from '../tables.js';

// An edit of some fields must not bring back a record that the server erased long ago.
const editsKnownRecord = ({ type, stamps }) => Boolean(stamps) && TYPES[type]?.key.length > 0;

const queued = (tables, changes, isEdit = () => false) =>
  withItems(tables, changes, (entry, change) => ({
    change: merge(entry?.change, change),
    onlyIfKnown: (entry?.onlyIfKnown ?? true) && isEdit(change),
  }));

// An entry that was edited again meanwhile has another change, and stays.
const without = (tables, changes) =>
  withItems(tables, changes, (entry, change) => (entry?.change === change ? undefined : entry));

/**
 * Tables of what the server has not taken, as `{ change, onlyIfKnown, rejection? }`. `rejection` is
 * the server's reason for turning one down: it stays on the screens, but is not sent again unasked.
 */
export const outbox = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: {
    outboxLoaded: (_, { payload }) => payload,
    changesQueued: (state, { payload }) => queued(original(state), payload, editsKnownRecord),
    changesReplaced: (state, { payload: { dropped = [], added = [] } }) =>
      queued(without(original(state), dropped), added),
    changesRejected(state, { payload: rejections }) {
      const messages = new Map(rejections.map(({ change, message }) => [change, message]));
      return withItems(original(state), messages.keys(), (entry, change) =>
        entry?.change === change ? { ...entry, rejection: messages.get(change) } : entry,
      );
    },
  },
});

export const { outboxLoaded, changesQueued, changesReplaced, changesRejected } = outbox.actions;
