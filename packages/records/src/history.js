// An edit changes a field from a first day. On any day, a field has the value of the newest edit
// of it that had begun by then.
import groupBy from 'lodash/groupBy.js';
import { isLive } from './identity.js';
import { compareInstants } from './stamps.js';

/** The first day of an edit that applies throughout: the earliest date there is. */
export const THE_START = '1900-01-01';

/**
 * One field's edits, newest first, as `{ edit, firstDay }`. An edit that names no first day takes
 * the place of the one before it.
 */
function newestFirst(edits) {
  let firstDay = THE_START;
  return [...edits]
    .sort((a, b) => compareInstants(a.editedAt, b.editedAt))
    .map((edit) => ({ edit, firstDay: (firstDay = edit.firstDay ?? firstDay) }))
    .reverse();
}

const byField = (edits) => Object.values(groupBy(edits.filter(isLive), 'field')).map(newestFirst);

/**
 * Returns a function of a date, which gives a record as it stood on that day. Before the record was
 * added, it has its first values and counts as deleted. The record itself holds the newest value of
 * each field, so `edits` are needed only for earlier days.
 */
export function historyOf(record, edits) {
  const fields = byField(edits);
  return (date) => {
    let state = record;
    for (const history of fields) {
      const begun = history.find(({ firstDay }) => firstDay <= date);
      const { field, value, editedAt } = (begun ?? history.at(-1)).edit;
      const isYetToCome = !begun && field === 'deletedAt';
      if (begun !== history[0]) state = { ...state, [field]: isYetToCome ? editedAt : value };
    }
    return state;
  };
}

/** The edits of one record that no day shows, because a newer one began no later. */
export const hiddenEdits = (edits) =>
  byField(edits).flatMap((history) => {
    let coveredFrom;
    return history.flatMap(({ edit, firstDay }) => {
      if (firstDay >= coveredFrom) return edit;
      coveredFrom = edit.firstDay ?? coveredFrom;
      return [];
    });
  });
