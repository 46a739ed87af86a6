import { LIMITS, TOO_MANY_STEPS } from '@selfcare/records';
import {
  LONGEST_PASTE,
  productMatcher,
  reviewOf,
  rowsIn,
  stepsForRoutine,
} from '../../forms/routine/pastedRoutines.js';
import { firstDayFor } from '../../forms/routine/routineForm.js';
import { changeDraft } from '../edits/changeDraft.js';
import { NotAllowed } from '../edits/commit.js';
import { selectToday } from '../selectors/plan.js';
import { selectProducts } from '../selectors/records.js';
import { loadIntake } from './loadIntake.js';

/** Moves reviewed steps from "Add a step" into the draft. Its first steps may set its time of day. */
export const addPastedSteps =
  (pasted) =>
  (dispatch, getState, { services: { newId } }) => {
    const { routine, steps, untouched } = getState().draft;
    if (steps.length + rowsIn(pasted).length > LIMITS.stepsPerRoutine) {
      throw new NotAllowed(TOO_MANY_STEPS);
    }
    const timed = pasted.find(({ rows }) => rows.some(({ origin }) => origin.namesTime));
    const setsSlot = timed && steps.length === 0 && untouched?.includes('timeSlot');
    const placed = setsSlot ? { ...routine, timeSlot: timed.routine.timeSlot } : routine;
    const added = stepsForRoutine({ routine: placed, steps }, pasted, newId);
    const changes = { routine: placed, steps: [...steps, ...added], entry: '' };
    dispatch(changeDraft(changes, setsSlot ? ['timeSlot'] : []));
  };

/** Reads the list in "Add a step", and adds it if all of it is clear. Resolves to whether it was. */
export const addListIfClear = () => async (dispatch, getState) => {
  const { readRoutines } = await loadIntake();
  const state = getState();
  const { entry = '' } = state.draft ?? {};
  if (!entry) return true;
  if (entry.length > LONGEST_PASTE) return false;
  const today = firstDayFor(state.draft, selectToday(state));
  const { routines, leftOut } = readRoutines(entry, { today });
  const productFor = productMatcher(selectProducts(state));
  const pasted = reviewOf(routines, { stored: [], productFor, today });
  const isClear = leftOut.length === 0 && !rowsIn(pasted).some(({ step }) => step.unsure);
  if (isClear) dispatch(addPastedSteps(pasted));
  return isClear;
};
