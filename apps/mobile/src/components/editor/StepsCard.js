import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { groupsOf, plannableSteps, titleOf, withGroupMoved } from '../../forms/routine/routineForm';
import { draftChanged } from '../../store/slices/draft';
import { Card } from '../common/Card';
import { Sortable } from '../common/Sortable';
import { Stack } from '../common/Stack';
import { DraftStepRow } from './DraftStepRow';
import { StepEntry } from './StepEntry';
import { StepHelpers } from './StepHelpers';

const StepList = memo(function StepList({ routineId, timing, steps }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const open = useCallback((stepId) => navigation.navigate('StepEditor', { stepId }), [navigation]);
  const groups = groupsOf(steps);
  const siblings = useMemo(() => plannableSteps({ id: routineId }, steps), [routineId, steps]);
  return (
    <Sortable
      items={groups}
      nameOf={({ members }) => titleOf(members[0])}
      renderItem={({ members }) => (
        <Stack gap="sm">
          {members.map((step) => (
            <DraftStepRow
              key={step.id}
              {...{ routineId, timing, step }}
              steps={siblings}
              onOpen={open}
            />
          ))}
        </Stack>
      )}
      onMove={(from, to) => dispatch(draftChanged({ steps: withGroupMoved(groups, from, to) }))}
    />
  );
});

/** `timing` is the routine without its name, or null while it cannot be planned. */
export function StepsCard({ routineId, timing, steps, entry }) {
  return (
    <>
      <Card>
        {steps.length > 0 && <StepList routineId={routineId} timing={timing} steps={steps} />}
        <StepEntry entry={entry} stepCount={steps.length} />
      </Card>
      <StepHelpers steps={steps} />
    </>
  );
}
