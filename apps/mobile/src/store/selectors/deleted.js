import { createSelector } from '@reduxjs/toolkit';
import { compareInstants, isRestorable } from '@selfcare/records';
import { selectAllOf } from './records.js';

const restorable = (type) =>
  createSelector(
    (state) => selectAllOf(state, type),
    (records) =>
      records
        .filter((record) => isRestorable(type, record))
        .sort((a, b) => compareInstants(b.deletedAt, a.deletedAt)),
  );

/** Newest first. They leave these lists when the server purges them. */
export const selectDeletedRoutines = restorable('routine');
export const selectDeletedProducts = restorable('product');

export const selectDeletedElsewhere = createSelector(
  [selectDeletedRoutines, (state) => state.sync.deletedElsewhere],
  (routines, ids) => routines.filter(({ id }) => ids.includes(id)),
);
