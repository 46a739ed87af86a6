import {
  effectiveSchedule,
  entriesOf,
  identityOf,
  stageOn,
  withItsStages,
} from '@selfcare/planner';

/**
 * What the + of a planned `day` offers, as `{ routine, step, stageIds, hasEnded }`: the steps that it lacks,
 * and those that are taken as needed. Of a ramp it offers only that day's stage, so that a taper
 * never suggests last week's dose.
 */
export function stepsToAdd(day, { routines, stepsByRoutine, today }) {
  // Today hides a routine that is off, and so would hide its check.
  const shown = routines.filter(({ isActive }) => isActive || day.date < today);
  const listed = entriesOf(day).filter(({ left }) => !left);
  const keyOf = (step) => `${step.routineId}/${identityOf(step)}`;
  const onDay = new Set(listed.map(({ step }) => keyOf(step)));
  return shown.flatMap((routine) => {
    const steps = stepsByRoutine.get(routine.id) ?? [];
    return steps
      .filter((step) => step === stageOn(day.date, withItsStages(step, steps)))
      .filter(
        (step) => !onDay.has(keyOf(step)) || effectiveSchedule(routine, step).kind === 'asNeeded',
      )
      .map((step) => ({
        routine,
        step,
        stageIds: withItsStages(step, steps).map(({ id }) => id),
        hasEnded: routine.endDate < day.date || step.endDate < day.date,
      }));
  });
}
