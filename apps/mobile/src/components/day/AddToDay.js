import { effectiveSchedule, entriesOf } from '@selfcare/planner';
import { isLive } from '@selfcare/records';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPlanInput } from '../../store/selectors/plan';
import { nearDay } from '../../text/dates';
import { AddButton } from '../common/Button';
import { lateSheet } from '../frame/lateSheet';

const AddSheet = lateSheet('AddSheet');

/** The steps that a day lacks, and those that are taken as needed, as `{ routine, step }`. */
function choicesFor(day, { routines, steps, today }) {
  const onDay = new Set(entriesOf(day).flatMap(({ stepId, left }) => (left ? [] : stepId)));
  // Today hides a routine that is off, and so would hide its check.
  const shown = routines.filter(({ isActive }) => isActive || day.date < today);
  const byId = new Map(shown.map((routine) => [routine.id, routine]));
  return steps
    .filter((step) => isLive(step) && byId.has(step.routineId))
    .map((step) => ({ routine: byId.get(step.routineId), step }))
    .filter(
      ({ routine, step }) =>
        !onDay.has(step.id) || effectiveSchedule(routine, step).kind === 'asNeeded',
    );
}

/**
 * The + of a day, for the steps of all routines or `only` one. With no step to add, it goes straight
 * to `onNewRoutine`, if that is given.
 */
export function AddToDay({ day, only, onNewRoutine }) {
  const input = useSelector(selectPlanInput);
  const choices = useMemo(
    () => (day ? choicesFor(day, only ? { ...input, routines: [only] } : input) : []),
    [day, input, only],
  );
  const [isOpen, setIsOpen] = useState(false);
  if (choices.length === 0) {
    return onNewRoutine ? <AddButton inline label="New routine" onPress={onNewRoutine} /> : null;
  }
  return (
    <>
      <AddButton
        inline
        label={`Add to ${nearDay(day.date, input.today)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AddSheet date={day.date} {...{ choices, onNewRoutine }} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
