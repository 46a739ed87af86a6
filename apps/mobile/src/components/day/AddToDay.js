import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { stepsToAdd } from '../../forms/stepsToAdd';
import { selectToday } from '../../store/selectors/plan';
import { selectRoutines, selectStepsByRoutine } from '../../store/selectors/records';
import { nearDay } from '../../text/dates';
import { AddButton } from '../common/Button';
import { lateSheet } from '../frame/lateSheet';

const AddSheet = lateSheet('AddSheet');

/**
 * The + of a day, for the steps of all routines or `only` one. With no step to add, it goes straight
 * to `onNewRoutine`, if that is given.
 */
export function AddToDay({ day, only, onNewRoutine }) {
  const today = useSelector(selectToday);
  const all = useSelector(selectRoutines);
  const stepsByRoutine = useSelector(selectStepsByRoutine);
  const choices = useMemo(
    () => (day ? stepsToAdd(day, { routines: only ? [only] : all, stepsByRoutine, today }) : []),
    [all, day, only, stepsByRoutine, today],
  );
  const [isOpen, setIsOpen] = useState(false);
  if (choices.length === 0) {
    return onNewRoutine ? <AddButton inline label="New routine" onPress={onNewRoutine} /> : null;
  }
  return (
    <>
      <AddButton
        inline
        label={`Add to ${nearDay(day.date, today)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AddSheet date={day.date} {...{ choices, onNewRoutine }} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
