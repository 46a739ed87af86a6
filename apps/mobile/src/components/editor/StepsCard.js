import { useNavigation } from '@react-navigation/native';
import { isInTurn } from '@selfcare/planner';
import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { titleOf, withOneMoved } from '../../forms/routineForm';
import { draftChanged } from '../../store/slices/draft';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Sortable } from '../common/Sortable';
import { DraftStepRow } from './DraftStepRow';
import { StepEntry } from './StepEntry';

export function StepsCard({ routine, steps, isTimingValid, entry }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { defaultSchedule, startDate, endDate, cyclePhases, cycleDays } = routine;
  const timing = useMemo(
    () => (isTimingValid ? { defaultSchedule, startDate, endDate, cyclePhases, cycleDays } : null),
    [cycleDays, cyclePhases, defaultSchedule, endDate, isTimingValid, startDate],
  );
  const open = useCallback((stepId) => navigation.navigate('StepEditor', { stepId }), [navigation]);

  const hasTurn = steps.some(isInTurn);

  return (
    <>
      <Card>
        {steps.length > 0 && (
          <Sortable
            items={steps}
            nameOf={titleOf}
            renderItem={(step) => (
              <DraftStepRow routineId={routine.id} timing={timing} step={step} onOpen={open} />
            )}
            onMove={(from, to) => dispatch(draftChanged({ steps: withOneMoved(steps, from, to) }))}
          />
        )}
        <StepEntry entry={entry} stepCount={steps.length} />
      </Card>
      {(steps.length > 1 || hasTurn) && (
        <Card flush>
          <ListRow
            icon="sync-outline"
            title={hasTurn ? 'Change the turn' : 'Take turns'}
            description="Such as exfoliate one night, retinoid the next"
            onPress={() => navigation.navigate('Turns')}
          />
        </Card>
      )}
    </>
  );
}
