import { newRoutine } from '../../forms/routine/newRoutine.js';
import { withTimesJoined } from '../../forms/routine/stepTimes.js';
import { selectIsLocked } from '../selectors/account.js';
import { isDraftEdited } from '../selectors/draft.js';
import { selectToday } from '../selectors/plan.js';
import { selectWholeRoutine } from '../selectors/records.js';
import { draftClosed, draftDiscarded, draftOpened } from '../slices/draft.js';
import { draftLeft } from '../slices/leftDrafts.js';

export const isDraftOf = (draft, routineId) =>
  Boolean(draft) && (routineId ? draft.routine.id === routineId : draft.isNew);

/** The fields that follow the others when a draft opens: see forms/routine/suggestions.js. */
const untouchedIn = ({ routine, isNew }) => [
  ...(isNew ? ['category', 'timeSlot'] : []),
  ...(routine.reminderTime ? [] : ['reminderTime']),
];

/** A draft that was cut short comes first. */
function draftFor(state, { routineId, resumesNew, newId }) {
  const left = routineId
    ? state.leftDrafts[routineId]
    : resumesNew && Object.values(state.leftDrafts).findLast(({ isNew }) => isNew);
  if (left) return { ...left, wasLeft: true };
  const fresh = routineId
    ? selectWholeRoutine(state, routineId)
    : { routine: newRoutine(newId(), selectToday(state)), steps: [], isNew: true };
  return fresh && { ...fresh, steps: withTimesJoined(fresh.steps), untouched: untouchedIn(fresh) };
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
    dispatch(draft ? draftOpened(draft) : draftClosed());
  };

/** Discards a draft that was cut short, and returns the action that brings it back. */
export const discardLeftDraft = (routineId) => (dispatch, getState) => {
  const left = getState().leftDrafts[routineId];
  dispatch(draftDiscarded(routineId));
  return draftLeft(left);
};

/** Puts the routine as it is saved in place of the open draft, and returns the action that undoes it. */
export const restartDraft = () => (dispatch, getState) => {
  const { draft } = getState();
  dispatch(draftOpened(draftFor(getState(), { routineId: draft.routine.id })));
  return draftOpened(draft);
};
