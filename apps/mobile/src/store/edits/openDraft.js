import { newRoutine, withStart } from '../../forms/routineForm.js';
import { selectIsLocked } from '../selectors/account.js';
import { isDraftEdited } from '../selectors/draft.js';
import { selectToday } from '../selectors/plan.js';
import { selectWholeRoutine } from '../selectors/records.js';
import { draftClosed, draftOpened } from '../slices/draft.js';
import { draftLeft } from '../slices/leftDrafts.js';

export const isDraftOf = (draft, routineId) =>
  Boolean(draft) && (routineId ? draft.routine.id === routineId : draft.isNew);

/** A draft that was cut short comes first. */
function draftFor(state, { routineId, resumesNew, newId }) {
  if (routineId) return state.leftDrafts[routineId] ?? selectWholeRoutine(state, routineId);
  const left = resumesNew && Object.values(state.leftDrafts).findLast(({ isNew }) => isNew);
  return left || { routine: newRoutine(newId(), selectToday(state)), steps: [], isNew: true };
}

/** A new routine that was left on an earlier day starts today, unless its start was chosen. */
function asOf(today, draft) {
  const { original = draft, routine, isNew } = draft;
  const hasOwnStart = routine.startDate !== original.routine.startDate;
  if (!isNew || hasOwnStart || routine.startDate === today) return draft;
  const restarted = { ...original, routine: { ...original.routine, startDate: today } };
  return { ...draft, ...withStart(draft, today), original: restarted };
}

/**
 * Opens the draft of a routine or, with no id, of a new one. `resumesNew` is for a new one that was
 * open before: the address that a reload keeps has no id for it.
 */
export const openDraft =
  (routineId, { resumesNew }) =>
  (dispatch, getState, { services: { newId } }) => {
    const state = getState();
    if (isDraftOf(state.draft, routineId)) return dispatch(draftOpened(state.draft));
    if (state.draft && isDraftEdited(state.draft)) dispatch(draftLeft(state.draft));
    const draft = !selectIsLocked(state) && draftFor(state, { routineId, resumesNew, newId });
    dispatch(draft ? draftOpened(asOf(selectToday(state), draft)) : draftClosed());
  };
