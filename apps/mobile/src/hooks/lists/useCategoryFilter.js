import { useState } from 'react';

/**
 * The category that a list of `records` is filtered by, or null, and its setter. The filter ends
 * when it has nothing left to show, or would hide a record that is new or was just changed to another.
 */
export function useCategoryFilter(records) {
  const [filter, setFilter] = useState(null);
  const hiddenBy = (category) => records.filter((record) => record.category !== category);
  if (filter) {
    const hidden = hiddenBy(filter.category);
    const hasEnded =
      hidden.length === records.length || hidden.some(({ id }) => !filter.hiddenIds.has(id));
    if (hasEnded) setFilter(null);
  }
  const choose = (category) =>
    setFilter(category && { category, hiddenIds: new Set(hiddenBy(category).map(({ id }) => id)) });
  return [filter?.category ?? null, choose];
}
