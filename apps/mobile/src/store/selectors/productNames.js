import { createSelector } from '@reduxjs/toolkit';
import { distinctNames } from '../../text/productNames.js';
import { selectByKey, selectProducts } from './records.js';

export const selectDistinctNames = createSelector(selectProducts, distinctNames);

/** The names of some products, on one line. */
export const selectProductLine = (state, ids) =>
  ids
    .flatMap(
      (id) => selectDistinctNames(state)[id]?.full ?? selectByKey(state, 'product')[id]?.name ?? [],
    )
    .join(', ');
