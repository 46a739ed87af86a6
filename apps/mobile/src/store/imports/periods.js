import { isSamePeriod, loggedCycles } from '@selfcare/planner';
import { TYPES } from '@selfcare/records';
import { NotAllowed } from '../edits/commit.js';
import { changeCycleSettings, logEarlierPeriods } from '../edits/cycle.js';
import { selectCycleSettings, selectIsTracking, selectPeriods } from '../selectors/plan.js';
import { readClock } from '../slices/clock.js';
import { loadIntake } from './loadIntake.js';

function notLogged(state, starts) {
  const { most } = TYPES.period.limit;
  if (selectPeriods(state).length + starts.length > most) {
    throw new NotAllowed(
      `This has ${starts.length} periods, and an account holds ${most} at most.`,
    );
  }
  const settings = selectCycleSettings(state);
  const logged = settings ? loggedCycles(settings) : [];
  return starts.filter((start) => !logged.some((cycle) => isSamePeriod(cycle.start, start)));
}

/** Resolves to the `starts` that a file would add. `known` counts those that are logged already. */
export const previewPeriods = (text, dayFirst) => async (dispatch, getState) => {
  const { readPeriods } = await loadIntake();
  const read = readPeriods(text, { today: dispatch(readClock()), dayFirst });
  const starts = notLogged(getState(), read.starts);
  return {
    ...read,
    starts,
    known: read.starts.length - starts.length,
    startsTracking: !selectIsTracking(getState()),
    isEmpty: starts.length === 0,
  };
};

/** Switches tracking on if it is off, and returns the thunk that undoes both. */
export const addPeriods =
  ({ starts }) =>
  (dispatch, getState) => {
    const wasTracking = selectIsTracking(getState());
    dispatch(changeCycleSettings({ enabled: true }));
    const undo = dispatch(logEarlierPeriods(notLogged(getState(), starts)));
    return () => {
      dispatch(undo);
      if (!wasTracking) dispatch(changeCycleSettings({ enabled: false }));
    };
  };
