import { blueprintOf, withStepIds } from '@selfcare/records';
import { copyOf } from '../../forms/routine/copies.js';
import { copyName } from '../../text/copyName.js';
import { readClock } from '../slices/clock.js';
import { saveRoutine, wholeRoutine } from './routines.js';

const saveCopy =
  ({ routine, steps }, fields) =>
  (dispatch, _, { services: { newId } }) =>
    dispatch(
      saveRoutine({
        routine: { cyclePhases: [], reminderEnabled: false, ...routine, ...fields, id: newId() },
        steps: withStepIds(steps, () => newId()),
      }),
    );

export const duplicateRoutine = (id) => (dispatch, getState) => {
  const { routine, steps } = wholeRoutine(getState(), id);
  const today = dispatch(readClock());
  const copy = copyOf(blueprintOf(routine, steps, { isOwn: true }), today, today);
  const tagged = copy.steps.map((step, i) => ({ ...step, productIds: steps[i].productIds }));
  return dispatch(saveCopy({ ...copy, steps: tagged }, { name: copyName(routine.name) }));
};

export const addSharedRoutine =
  ({ id, snapshot, sharedOn }) =>
  (dispatch) =>
    dispatch(saveCopy(copyOf(snapshot, dispatch(readClock()), sharedOn), { sourceShareId: id }));
