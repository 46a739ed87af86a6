import { createSelector } from '@reduxjs/toolkit';
import { distinctNames } from '../../text/productNames.js';
import { selectByKey, selectProducts } from './records.js';

export const selectDistinctNames = createSelector(selectProducts, distinctNames);

/** Gives `nameProducts(ids)`: the names of some products, on one line. */
export const selectProductNamer = createSelector(
  [selectDistinctNames, (state) => selectByKey(state, 'product')],
  (names, shelf) => (ids) =>
    ids.flatMap((id) => names[id]?.full ?? shelf[id]?.name ?? []).join(', '),
);

export const selectProductLine = (state, ids) => selectProductNamer(state)(ids);
