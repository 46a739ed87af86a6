import { textOf } from '../selectors/dayNotes.js';
import { selectLive } from '../selectors/records.js';
import { commitWithUndo, create, NOW, update } from './commit.js';

/**
 * Puts `text` in place of the notes that were `opened` for a day; with no text, deletes them. A note
 * that has arrived since stays. Returns the thunk that undoes it.
 */
export const saveDayNote =
  ({ date, text, opened }) =>
  (dispatch, getState, { services: { newId } }) => {
    const writes = [
      ...opened
        .filter((note) => selectLive(getState(), 'dayNote', note))
        .map((note) => update('dayNote', note, { text: null, deletedAt: NOW })),
      ...(text ? [create('dayNote', { id: newId(), date, text, createdAt: NOW })] : []),
    ];
    return dispatch(commitWithUndo(text === textOf(opened) ? [] : writes));
  };
