import { startingOn, whyNotToday } from '@selfcare/planner';
import { blueprintOf, isLive, LIMITS, TOO_MANY_STEPS } from '@selfcare/records';
import { copyName } from '../../text/copyName.js';
import {
  selectLive,
  selectRecord,
  selectRoutines,
  selectWholeRoutine,
} from '../selectors/records.js';
import { readClock } from '../slices/clock.js';
import { draftDiscarded } from '../slices/draft.js';
import { commit, deleted, RefusedEdit } from './commit.js';
import { routineEdits } from './routineEdits.js';
import { correctedNow, toInstant } from './stamps.js';

const NOTHING_YET = { routine: {}, steps: [] };
const DELETED_ELSEWHERE = 'This routine was deleted on another device.';

// A routine that has not begun has no past to keep, so a typo mended on day one leaves no trace.
export const hasPast = (routine, today) =>
  Boolean(routine) && (Boolean(routine.changedOn) || !(routine.startDate >= today));

/** Saves a draft, new or not, and returns the routine's id. */
export const saveRoutine =
  ({ original = NOTHING_YET, routine, steps }) =>
  (dispatch, getState, { services }) => {
    const today = dispatch(readClock());
    const state = getState();
    const stored = selectRecord(state, 'routine', routine);
    if (stored?.purged) throw new RefusedEdit(DELETED_ELSEWHERE);
    if (!isLive(stored) && selectRoutines(state).length >= LIMITS.routines) {
      throw new RefusedEdit(`You can have ${LIMITS.routines} routines at most. Delete one first.`);
    }
    if (steps.length > LIMITS.stepsPerRoutine) throw new RefusedEdit(TOO_MANY_STEPS);
    const createdAt = toInstant(correctedNow(state, services.clock));
    const edited = { routine: stored ? routine : { ...routine, createdAt }, steps };
    const edits = routineEdits(state, original, edited).map((edit) => ({
      ...edit,
      keepsPast: hasPast(stored, today) || Boolean(edit.previous?.changedOn),
    }));
    dispatch(commit(edits));
    return routine.id;
  };

function wholeRoutine(state, id) {
  const whole = selectWholeRoutine(state, id);
  if (!whole) throw new RefusedEdit(DELETED_ELSEWHERE);
  return whole;
}

export const setRoutineActive = (id, isActive) => (dispatch, getState) => {
  const { routine } = wholeRoutine(getState(), id);
  const original = { routine, steps: [] };
  dispatch(saveRoutine({ original, routine: { ...routine, isActive }, steps: [] }));
};

/** Its steps and history stay until the purge, in case a later edit elsewhere brings it back. */
export const deleteRoutine = (id) => (dispatch, getState) => {
  const routine = selectLive(getState(), 'routine', { id });
  if (routine) dispatch(commit([{ type: 'routine', record: deleted(routine) }]));
  dispatch(draftDiscarded(id));
};

const saveCopy =
  ({ routine, steps }) =>
  (dispatch, _, { services: { newId } }) =>
    dispatch(
      saveRoutine({
        routine: {
          cyclePhases: [],
          reminderEnabled: false,
          ...routine,
          id: newId(),
          isActive: false,
        },
        steps: steps.map((step) => ({ ...step, id: newId() })),
      }),
    );

export const duplicateRoutine = (id) => (dispatch, getState) => {
  const { routine, steps } = wholeRoutine(getState(), id);
  const { reminderEnabled = false, reminderTime = null } = routine;
  const today = dispatch(readClock());
  const asItIs = blueprintOf(routine, steps);
  // A course that is over is copied to be run again.
  const blueprint =
    whyNotToday({ routine, steps }, today)?.reason === 'ended'
      ? startingOn(asItIs, today, today)
      : asItIs;
  return dispatch(
    saveCopy({
      routine: {
        ...blueprint.routine,
        name: copyName(routine.name),
        reminderEnabled,
        reminderTime,
      },
      steps: blueprint.steps.map((step, i) => ({ ...step, productIds: steps[i].productIds })),
    }),
  );
};

export const addSharedRoutine =
  ({ id, snapshot, sharedOn }) =>
  (dispatch) => {
    const { routine, steps } = startingOn(snapshot, dispatch(readClock()), sharedOn);
    return dispatch(saveCopy({ routine: { ...routine, sourceShareId: id }, steps }));
  };
