import { whyNeverDue } from '@selfcare/planner';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { stepErrors, titleOf } from '../../forms/routine/routineForm';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { describeStep, NEVER_DUE } from '../../text/schedules';
import { ErrorText } from '../fields/Field';
import { Stack } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Hint, Text } from '../common/Text';

export const DraftStepRow = memo(function DraftStepRow({ routineId, timing, step, steps, onOpen }) {
  const today = useSelector(selectToday);
  const cycleSettings = useSelector(selectCycleSettings);
  const [error] = Object.values(stepErrors(routineId, step));
  const isDescribed = timing && !error;
  const never = isDescribed && whyNeverDue({ routine: timing, step, steps, cycleSettings }, today);
  return (
    <Stack gap="none">
      <Tappable label={`Edit ${titleOf(step)}`} onPress={() => onOpen(step.id)}>
        <Text variant="strong">{titleOf(step)}</Text>
        {isDescribed && <Hint>{describeStep(timing, step, today, steps)}</Hint>}
        {never && (
          <Text variant="label" tone="accentText">
            {NEVER_DUE[never]}
          </Text>
        )}
      </Tappable>
      {error && <ErrorText>{error}</ErrorText>}
    </Stack>
  );
});
