import { createSlice, original } from '@reduxjs/toolkit';
import { withItems } from '../tables.js';

export const covers = (range, { from, to }) => range.from <= from && range.to >= to;

/**
 * `tables` has the loaded records that the server has too: all the current ones, and what the days
 * in `ranges` need. Of one record's edits, it has all or none. A range's `lookBack` says which
 * checks from before it were loaded too: see selectors/lookBack.js.
 */
export const confirmed = createSlice({
  name: 'confirmed',
  initialState: { tables: {}, ranges: [] },
  reducers: {
    // Past Immer's drafts, which are slow on tables this large.
    recordsLoaded(draft, { payload: { changes, removed = [], range, outdatesLookBack } }) {
      const { tables, ranges } = original(draft);
      const remaining = withItems(tables, removed, () => undefined);
      const kept = outdatesLookBack ? ranges.map(({ from, to }) => ({ from, to })) : ranges;
      return {
        tables: withItems(remaining, changes, (_, change) => change),
        ranges: range ? [...ranges.filter((each) => !covers(range, each)), range] : kept,
      };
    },
  },
});

export const { recordsLoaded } = confirmed.actions;
