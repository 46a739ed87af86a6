import { createSlice, original } from '@reduxjs/toolkit';
import { withItems } from '../tables.js';

/**
 * `tables` has the loaded records that the server has too: all the current ones, and what the days
 * in `ranges` need. Of one record's edits, it has all or none.
 */
export const confirmed = createSlice({
  name: 'confirmed',
  initialState: { tables: {}, ranges: [] },
  reducers: {
    // Past Immer's drafts, which are slow on tables this large.
    recordsLoaded(draft, { payload: { changes, removed = [], range } }) {
      const { tables, ranges } = original(draft);
      const remaining = withItems(tables, removed, () => undefined);
      return {
        tables: withItems(remaining, changes, (_, change) => change),
        ranges: range ? [...ranges, range] : ranges,
      };
    },
  },
});

export const { recordsLoaded } = confirmed.actions;
