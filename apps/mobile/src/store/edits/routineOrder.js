import { byDayOrder } from '@selfcare/planner';
import { moved, unplaced } from '../../forms/routine/routineForm.js';
import { selectLive, selectRoutines } from '../selectors/records.js';
import { commit, update } from './commit.js';
import { positioned } from './positions.js';

/** Puts a routine where another is, on every day. The first such move gives all routines a position. */
export const moveRoutine = (id, toPlaceOf) => (dispatch, getState) => {
  const state = getState();
  const routines = [...selectRoutines(state)].sort(byDayOrder);
  const [from, to] = [id, toPlaceOf].map((each) => routines.findIndex((one) => one.id === each));
  if (from < 0 || to < 0) return;
  const inOrder = moved(routines, from, to).map((each) => (each.id === id ? unplaced(each) : each));
  const writes = positioned(inOrder, () => true)
    .filter((routine) => routine.position !== selectLive(state, 'routine', routine).position)
    .map((routine) => update('routine', routine, { position: routine.position }));
  dispatch(commit(writes));
};
