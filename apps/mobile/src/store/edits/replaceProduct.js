import { addDays } from '@selfcare/planner';
import { selectIsDone } from '../selectors/checks.js';
import { selectLive, selectProductUses } from '../selectors/records.js';
import { readClock } from '../slices/clock.js';
import { commitWithUndo, create, NotAllowed, remove, update } from './commit.js';

export const selectIsDoneToday = (state, { id }) =>
  selectIsDone(state, { stepId: id, date: state.clock.date });

/**
 * Swaps a product for another in every step, from today. With `keepsToday`, a step that is already
 * checked changes from tomorrow. Returns the thunk that undoes it.
 */
export const replaceProduct =
  ({ oldId, newId, keepsToday, isFinished }) =>
  (dispatch, getState) => {
    const today = dispatch(readClock());
    const state = getState();
    if (![oldId, newId].every((id) => selectLive(state, 'product', { id }))) {
      throw new NotAllowed('This product was deleted on another device.');
    }
    const swaps = selectProductUses(state, oldId).flatMap(({ step }) => {
      const firstDay = keepsToday && selectIsDoneToday(state, step) ? addDays(today, 1) : today;
      const tagOf = (productId) => ({ stepId: step.id, productId, routineId: step.routineId });
      const hasBoth = selectLive(state, 'stepProduct', tagOf(newId));
      return [
        remove('stepProduct', tagOf(oldId), firstDay),
        ...(hasBoth ? [] : [create('stepProduct', tagOf(newId), firstDay)]),
      ];
    });
    const status = isFinished ? [update('product', { id: oldId }, { status: 'finished' })] : [];
    return dispatch(commitWithUndo([...swaps, ...status]));
  };
