import { toInstant } from '@selfcare/records';
import { asNewSteps, stepsForRoutine } from '../../forms/routine/pastedRoutines.js';
import { withDefaultStays } from '../../forms/routine/suggestions.js';
import { commitWithUndo, remove, commit } from '../edits/commit.js';
import { draftWrites } from '../edits/draftWrites.js';
import { wholeRoutine } from '../edits/routines.js';
import { readClock } from '../slices/clock.js';
import { checkRoom } from './room.js';

function newRoutineWrites(state, pasted, { clock, newId }) {
  const routine = { ...pasted.routine, id: newId(), createdAt: toInstant(clock.now()) };
  return draftWrites(state, withDefaultStays({ routine, steps: asNewSteps(pasted, newId) }));
}

function addedStepWrites(state, pasted, today, { newId }) {
  const original = wholeRoutine(state, pasted.joins.id);
  const { routine } = original;
  const { steps } = withDefaultStays({
    routine,
    steps: stepsForRoutine(original, [pasted], newId),
  });
  return draftWrites(state, { original, routine, steps: [...original.steps, ...steps] }, today);
}

/** Saves what `reviewOf` made of a pasted text, and returns the thunk that undoes it. */
export const addPastedRoutines =
  (routines) =>
  (dispatch, getState, { services }) => {
    const today = dispatch(readClock());
    const state = getState();
    const withNews = routines.filter(({ rows }) => rows.some(({ isThere }) => !isThere));
    const fresh = withNews.filter(({ joins }) => !joins);
    checkRoom(state, { routines: fresh.length });
    const created = fresh.flatMap((pasted) => newRoutineWrites(state, pasted, services));
    const added = withNews
      .filter(({ joins }) => joins)
      .flatMap((pasted) => addedStepWrites(state, pasted, today, services));
    const undoAdded = dispatch(commitWithUndo(added));
    dispatch(commit(created));
    return () => {
      dispatch(undoAdded);
      // Only the routines, so that Restore brings each back whole.
      const made = created.filter(({ type }) => type === 'routine');
      dispatch(commit(made.map(({ identity }) => remove('routine', identity))));
    };
  };
