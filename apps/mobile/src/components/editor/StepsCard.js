import { useNavigation } from '@react-navigation/native';
import { isInTurn } from '@selfcare/planner';
import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { withOneMoved } from '../../forms/routineForm';
import { draftChanged } from '../../store/slices/draft';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Sortable } from '../common/Sortable';
import { DraftStepRow } from './DraftStepRow';
import { StepEntry } from './StepEntry';

export function StepsCard({ routine, steps, isTimingValid, entry }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { defaultSchedule, startDate, endDate, cyclePhases } = routine;
  const timing = useMemo(
    () => (isTimingValid ? { defaultSchedule, startDate, endDate, cyclePhases } : null),
    [cyclePhases, defaultSchedule, endDate, isTimingValid, startDate],
  );
  const open = useCallback((stepId) => navigation.navigate('StepEditor', { stepId }), [navigation]);

  return (
    <Card>
      {steps.length > 0 && (
        <Sortable
          items={steps}
          nameOf={({ title }) => title}
          renderItem={(step) => (
            <DraftStepRow routineId={routine.id} timing={timing} step={step} onOpen={open} />
          )}
          onMove={(from, to) => dispatch(draftChanged({ steps: withOneMoved(steps, from, to) }))}
        />
      )}
      <StepEntry entry={entry} stepCount={steps.length} />
      {steps.length > 1 && (
        <Button
          label={steps.some(isInTurn) ? 'Change the turn' : 'Take turns'}
          icon="sync-outline"
          tone="outline"
          onPress={() => navigation.navigate('Turns')}
        />
      )}
    </Card>
  );
}
