import { createSelector } from '@reduxjs/toolkit';
import { whyNotToday } from '@selfcare/planner';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { isWaitingCopy } from '../../forms/routine/copies';
import { selectPlanInput } from '../../store/selectors/plan';
import { describePause } from '../../text/days';
import { describeAbsence } from '../../text/schedules';
import { dotted } from '../../text/words';
import { Text } from '../common/Text';

function statusOf(routine, steps, input) {
  const { edits, today } = input;
  if (isWaitingCopy(routine)) return 'Switched off. It starts when you switch it on.';
  if (edits.some(({ routineId, firstDay }) => routineId === routine.id && firstDay > today)) {
    return 'Your latest changes apply from tomorrow';
  }
  const absence = whyNotToday({ ...input, routine, steps }, today);
  if (!routine.isActive && absence?.reason !== 'ended') return 'Switched off';
  const comingPause = routine.pause?.from > today && describePause(routine.pause, today);
  return dotted(absence && describeAbsence(absence, today), comingPause);
}

/** Why Today does not show a routine as it stands here. Nothing if it does. */
export function RoutineStatus({ routine, steps }) {
  const status = useSelector(
    useMemo(
      () => createSelector(selectPlanInput, (input) => statusOf(routine, steps, input)),
      [routine, steps],
    ),
  );
  if (!status) return null;
  return (
    <Text variant="label" tone="accentText">
      {status}
    </Text>
  );
}
