import { isPausedOn } from '@selfcare/planner';
import { selectLive } from '../selectors/records.js';
import { readClock } from '../slices/clock.js';
import { commitWithUndo, update } from './commit.js';

/**
 * Takes, by routine id, a `{ from, to }` pause, or null to end one. Earlier days keep the pauses that
 * they had. Returns the thunk that undoes it.
 */
export const setPauses = (pauses) => (dispatch, getState) => {
  const today = dispatch(readClock());
  const writes = Object.entries(pauses)
    .filter(([id]) => selectLive(getState(), 'routine', { id }))
    .map(([id, pause]) => update('routine', { id }, { pause }, today));
  return dispatch(commitWithUndo(writes));
};

/** Whether a routine is paused now, or will be. */
export const hasPause = (routine, today) =>
  isPausedOn(routine, today) || routine.pause?.from > today;
