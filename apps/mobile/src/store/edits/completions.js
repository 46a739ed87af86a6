import { selectAreDaysLoaded } from '../selectors/days.js';
import { selectLive } from '../selectors/records.js';
import { readClock } from '../slices/clock.js';
import { commit, create, NotAllowed, NOW, remove } from './commit.js';

/** Checks a step or unchecks it. The day must be loaded. */
export const toggleDone =
  ({ stepId, routineId, date }) =>
  (dispatch, getState, { services }) => {
    if (date > dispatch(readClock())) throw new NotAllowed("Future steps can't be checked.");
    const state = getState();
    if (!selectAreDaysLoaded(state, { from: date, to: date })) {
      throw new NotAllowed('This day is still loading.');
    }
    const done = selectLive(state, 'completion', { stepId, date });
    const write = done
      ? remove('completion', done)
      : create('completion', { id: services.newId(), stepId, routineId, date, completedAt: NOW });
    dispatch(commit([write]));
  };
