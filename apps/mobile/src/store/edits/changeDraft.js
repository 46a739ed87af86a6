import difference from 'lodash/difference.js';
import { withSuggestedFields, withSuggestedStays } from '../../forms/suggestions.js';
import { draftChanged } from '../slices/draft.js';

/** Changes the open draft. `touched` names the fields that the person set, which the others follow. */
export const changeDraft =
  (changes, touched = []) =>
  (dispatch, getState) => {
    const { draft } = getState();
    const changed = { ...draft, ...changes, untouched: difference(draft.untouched, touched) };
    const suggested = { ...changed, routine: withSuggestedFields(changed) };
    dispatch(draftChanged({ ...suggested, ...withSuggestedStays(draft, suggested) }));
  };

export const changeDraftRoutine = (fields) => (dispatch, getState) =>
  dispatch(
    changeDraft({ routine: { ...getState().draft.routine, ...fields } }, Object.keys(fields)),
  );

export const changeDraftStep = (id, fields) => (dispatch, getState) =>
  dispatch(
    changeDraft({
      steps: getState().draft.steps.map((step) => (step.id === id ? { ...step, ...fields } : step)),
    }),
  );
