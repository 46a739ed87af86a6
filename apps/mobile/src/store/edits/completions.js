import { completionBucket } from '../buckets.js';
import { selectLive } from '../selectors/records.js';
import { readClock } from '../slices/clock.js';
import { commit, deleted, RefusedEdit } from './commit.js';
import { correctedNow, toInstant } from './stamps.js';

/** Checks a step or unchecks it. The day's completions must be loaded. */
export const toggleDone =
  ({ stepId, routineId, date }) =>
  (dispatch, getState, { services }) => {
    if (date > dispatch(readClock())) throw new RefusedEdit("Future steps can't be checked.");
    const state = getState();
    if (!state.confirmed[completionBucket(date)])
      throw new RefusedEdit('This day is still loading.');
    const done = selectLive(state, 'completion', { stepId, date });
    const completedAt = toInstant(correctedNow(state, services.clock));
    const record = done
      ? deleted(done)
      : { id: services.newId(), stepId, routineId, date, completedAt };
    dispatch(commit([{ type: 'completion', record }]));
  };
