import { checksNeededFor } from '@selfcare/planner';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { plannableSteps } from '../../forms/routine/routineForm';
import { readLastChecks } from '../../store/device/lastDone';
import { selectPlanInput } from '../../store/selectors/plan';
import { useLoaded } from '../useTask';

/**
 * What the planner needs, besides a draft's routine, to preview it. A schedule that has just been
 * set to go by its last checks needs some that no screen has loaded.
 */
export function useDraftInput(routine, draftSteps) {
  const dispatch = useDispatch();
  const { today, moves, cycleSettings } = useSelector(selectPlanInput);
  const steps = plannableSteps(routine, draftSteps);
  const count = checksNeededFor([
    routine.defaultSchedule,
    ...steps.map((step) => step.scheduleOverride),
  ]);
  const stepIds = steps.map(({ id }) => id).join();
  const read = useCallback(
    () => dispatch(readLastChecks(stepIds.split(','), count)),
    [count, dispatch, stepIds],
  );
  const { data: completions } = useLoaded(count > 0 ? read : null);
  return { today, steps, moves, completions, cycleSettings };
}
