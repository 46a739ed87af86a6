import { whyNotToday } from '@selfcare/planner';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { describeAbsence } from '../../text/schedules';
import { Text } from '../common/Text';

/** Why a routine is not on Today. Nothing if it is. */
export function RoutineStatus({ routine, steps }) {
  const cycleSettings = useSelector(selectCycleSettings);
  const today = useSelector(selectToday);
  const status = useMemo(() => {
    const absence = whyNotToday({ routine, steps, cycleSettings }, today);
    if (!routine.isActive && absence?.reason !== 'ended') return 'Switched off';
    return absence && describeAbsence(absence, today);
  }, [cycleSettings, routine, steps, today]);
  if (!status) return null;
  return (
    <Text variant="label" tone="accentText">
      {status}
    </Text>
  );
}
