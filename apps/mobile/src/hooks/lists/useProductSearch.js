import { createSelector } from '@reduxjs/toolkit';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectProducts } from '../../store/selectors/records';
import { searchIndexOf, searchProducts } from '../../text/search';

const PAUSE_MS = 120;
export const selectSearchIndex = createSelector(selectProducts, searchIndexOf);

/** The products that match `query`, by name, once the typing pauses. */
export function useProductSearch(query) {
  const index = useSelector(selectSearchIndex);
  const [settled, setSettled] = useState(query);
  const settle = useMemo(() => debounce(setSettled, PAUSE_MS), []);
  useEffect(() => {
    settle(query);
    return settle.cancel;
  }, [query, settle]);
  return useMemo(() => searchProducts(index, settled), [index, settled]);
}
