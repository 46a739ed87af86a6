// A notification names its steps as `{ stepId, date }`.
import { entriesOf, planDays } from '@selfcare/planner';
import uniq from 'lodash/uniq.js';
import { loadDays } from '../device/loadDays.js';
import { selectIsDone } from '../selectors/checks.js';
import { selectPlanInput } from '../selectors/plan.js';

const datesOf = (steps) => uniq(steps.map(({ date }) => date));

export const loadDaysOf = (steps) => (dispatch) =>
  Promise.all(datesOf(steps).map((date) => dispatch(loadDays({ from: date, to: date }))));

/** The planned entries, each with its `date`, of those steps that are still to be done. */
export function selectStillOpen(state, steps) {
  const input = selectPlanInput(state);
  const isOn = (id) => input.routines.some((routine) => routine.id === id && routine.isActive);
  return datesOf(steps).flatMap((date) => {
    const today = date < input.today ? date : input.today;
    return entriesOf(planDays({ ...input, today }, date, date)[0])
      .filter(({ stepId }) => steps.some((each) => each.stepId === stepId && each.date === date))
      .map((entry) => ({ ...entry, date }))
      .filter((entry) => isOn(entry.routineId) && !selectIsDone(state, entry));
  });
}
