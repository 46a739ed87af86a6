import { useNavigation } from '@react-navigation/native';
import { isInTurn } from '@selfcare/planner';
import { useCallback, useMemo } from 'react';
import { useStore } from 'react-redux';
import { withStepMoved } from '../../forms/routineForm';
import { draftChanged } from '../../store/slices/draft';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DraftStepRow } from './DraftStepRow';
import { StepEntry } from './StepEntry';

export function StepsCard({ routine, steps, isTimingValid, entry }) {
  const navigation = useNavigation();
  const store = useStore();
  const { defaultSchedule, startDate, endDate, cyclePhases } = routine;
  const timing = useMemo(
    () => (isTimingValid ? { defaultSchedule, startDate, endDate, cyclePhases } : null),
    [cyclePhases, defaultSchedule, endDate, isTimingValid, startDate],
  );
  const open = useCallback((stepId) => navigation.navigate('StepEditor', { stepId }), [navigation]);
  const move = useCallback(
    (from, to) =>
      store.dispatch(
        draftChanged({ steps: withStepMoved(store.getState().draft.steps, from, to) }),
      ),
    [store],
  );

  return (
    <Card>
      {steps.map((step, index) => (
        <DraftStepRow
          key={step.id}
          routineId={routine.id}
          timing={timing}
          step={step}
          index={index}
          isLast={index === steps.length - 1}
          onOpen={open}
          onMove={move}
        />
      ))}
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
