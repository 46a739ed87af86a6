import difference from 'lodash/difference.js';
import { isList, withTypedStep } from '../../forms/routine/routineForm.js';
import {
  fieldsForTimes,
  stepFromName,
  stepsFollowingName,
  threeTimesFor,
} from '../../forms/routine/stepTimes.js';
import { withSuggestedFields, withSuggestedStays } from '../../forms/routine/suggestions.js';
import { isTimeOfDay } from '../../forms/timesDone.js';
import { selectNightEnds } from '../selectors/plan.js';
import { draftChanged } from '../slices/draft.js';

/** Changes the open draft. `touched` names the fields that the person set, which the others follow. */
export const changeDraft =
  (changes, touched = []) =>
  (dispatch, getState) => {
    const { draft } = getState();
    const changed = { ...draft, ...changes, untouched: difference(draft.untouched, touched) };
    const suggested = {
      ...changed,
      routine: withSuggestedFields(changed),
      steps: stepsFollowingName(draft.routine, changed),
    };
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

/** For a routine of one step at most. With none yet, what is typed in "Add a step" or its name is it. */
export const setSeveralTimes =
  (isOn) =>
  (dispatch, getState, { services: { newId } }) => {
    const { routine, steps, entry = '' } = getState().draft;
    const typed = steps.length === 0 && !isList(entry) && withTypedStep([], entry, newId).steps;
    const [step = stepFromName(routine, newId()), ...others] = typed || steps;
    const nightEnds = selectNightEnds(getState());
    const fields = isOn ? threeTimesFor(step, { newId, nightEnds }) : fieldsForTimes(step, []);
    dispatch(
      changeDraft({
        // The step's times take the place of the routine's reminder.
        routine: {
          ...routine,
          reminderEnabled: false,
          ...(!isTimeOfDay(routine.reminderTime) && { reminderTime: null }),
        },
        steps: [{ ...step, ...fields }, ...others],
        ...(typed && { entry: '' }),
      }),
    );
  };
