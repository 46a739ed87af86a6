import { isLive, isRestorable, LIMITS, toInstant, TOO_MANY_STEPS } from '@selfcare/records';
import { withPatternsReachingBack } from '../../forms/routine/appliesFrom.js';
import { withCopyStarted } from '../../forms/routine/copies.js';
import { draftWithTimesApart, withTimesApart } from '../../forms/routine/stepTimes.js';
import { selectFirstDay } from '../selectors/draft.js';
import {
  selectLive,
  selectRecord,
  selectRoutines,
  selectWholeRoutine,
} from '../selectors/records.js';
import { readClock } from '../slices/clock.js';
import { draftDiscarded } from '../slices/draft.js';
import { forgetDeletedElsewhere } from '../sync/deletedElsewhere.js';
import { commit, NotAllowed, remove, update } from './commit.js';
import { draftWrites } from './draftWrites.js';

const ERASED = 'This routine was deleted over 30 days ago, and has been erased.';

function checkRoomForRoutine(state) {
  if (selectRoutines(state).length >= LIMITS.routines) {
    throw new NotAllowed(`You can have ${LIMITS.routines} routines at most. Delete one first.`);
  }
}

/** Saves a draft, new or not, and returns the routine's id. */
export const saveRoutine =
  (draft) =>
  (dispatch, getState, { services }) => {
    const today = dispatch(readClock());
    const state = getState();
    const { routine } = draft;
    const steps = withTimesApart(draft.steps);
    const stored = selectRecord(state, 'routine', routine);
    if (stored?.purged) throw new NotAllowed(ERASED);
    if (steps.length > LIMITS.stepsPerRoutine) throw new NotAllowed(TOO_MANY_STEPS);
    if (stored) {
      const original = draft.original.asStored ?? draft.original;
      const firstDay = selectFirstDay(state, draft);
      const saved = withPatternsReachingBack(withCopyStarted(draft, today), firstDay, today);
      dispatch(commit(draftWrites(state, draftWithTimesApart({ ...saved, original }), firstDay)));
    } else {
      checkRoomForRoutine(state);
      // By the device's clock, like every date: it tells whether the routine was made today.
      const createdAt = toInstant(services.clock.now());
      dispatch(commit(draftWrites(state, { routine: { ...routine, createdAt }, steps })));
    }
    return routine.id;
  };

export function wholeRoutine(state, id) {
  const whole = selectWholeRoutine(state, id);
  if (!whole) throw new NotAllowed('This routine was deleted on another device.');
  return whole;
}

/** `keepsRhythm` is for a copy that is switched on for the first time: see forms/routine/copies.js. */
export const setRoutineActive =
  (id, isActive, { keepsRhythm } = {}) =>
  (dispatch, getState) => {
    const original = wholeRoutine(getState(), id);
    const routine = { ...original.routine, isActive };
    dispatch(saveRoutine({ ...original, original, routine, keepsRhythm, appliesFrom: 'today' }));
  };

/** Its steps, tags, checks and past were never touched, so they all come back with it. */
export const restoreRoutine = (id) => (dispatch, getState) => {
  const routine = selectRecord(getState(), 'routine', { id });
  if (isLive(routine)) return;
  if (!isRestorable('routine', routine)) throw new NotAllowed(ERASED);
  checkRoomForRoutine(getState());
  dispatch(commit([update('routine', routine, { deletedAt: null })]));
  dispatch(forgetDeletedElsewhere(id));
};

/** Returns the thunk that undoes it. */
export const deleteRoutine = (id) => (dispatch, getState) => {
  if (selectLive(getState(), 'routine', { id })) dispatch(commit([remove('routine', { id })]));
  dispatch(draftDiscarded(id));
  dispatch(forgetDeletedElsewhere(id));
  return restoreRoutine(id);
};
