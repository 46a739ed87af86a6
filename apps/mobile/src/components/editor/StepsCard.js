import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { groupsOf, plannableSteps, titleOf, withGroupMoved } from '../../forms/routineForm';
import { draftChanged } from '../../store/slices/draft';
import { Card } from '../common/Card';
import { Sortable } from '../common/Sortable';
import { Stack } from '../common/Stack';
import { DraftStepRow } from './DraftStepRow';
import { StepEntry } from './StepEntry';
import { StepHelpers } from './StepHelpers';

export function StepsCard({ routine, steps, isTimingValid, entry }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { defaultSchedule, startDate, endDate, cyclePhases, cycleDays } = routine;
  const timing = useMemo(
    () => (isTimingValid ? { defaultSchedule, startDate, endDate, cyclePhases, cycleDays } : null),
    [cycleDays, cyclePhases, defaultSchedule, endDate, isTimingValid, startDate],
  );
  const open = useCallback((stepId) => navigation.navigate('StepEditor', { stepId }), [navigation]);
  const groups = groupsOf(steps);
  const siblings = useMemo(() => plannableSteps({ id: routine.id }, steps), [routine.id, steps]);

  return (
    <>
      <Card>
        {steps.length > 0 && (
          <Sortable
            items={groups}
            nameOf={({ members }) => titleOf(members[0])}
            renderItem={({ members }) => (
              <Stack gap="sm">
                {members.map((step) => (
                  <DraftStepRow
                    key={step.id}
                    routineId={routine.id}
                    timing={timing}
                    step={step}
                    steps={siblings}
                    onOpen={open}
                  />
                ))}
              </Stack>
            )}
            onMove={(from, to) =>
              dispatch(draftChanged({ steps: withGroupMoved(groups, from, to) }))
            }
          />
        )}
        <StepEntry entry={entry} stepCount={steps.length} />
      </Card>
      <StepHelpers steps={steps} />
    </>
  );
}
