import { whyNeverDue } from '@selfcare/planner';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { space } from '../../../styles';
import { stepErrors } from '../../forms/routineForm';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { describeStep, NEVER_DUE } from '../../text/schedules';
import { ErrorText } from '../common/Field';
import { Row, Stack } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Hint, Text } from '../common/Text';
import { OrderButtons } from './OrderButtons';

/** `timing` is the routine's schedule, dates and phases, or null while one of them is invalid. */
export const DraftStepRow = memo(function DraftStepRow({
  routineId,
  timing,
  step,
  index,
  isLast,
  onOpen,
  onMove,
}) {
  const today = useSelector(selectToday);
  const cycleSettings = useSelector(selectCycleSettings);
  const [error] = Object.values(stepErrors(routineId, step));
  const isDescribed = timing && !error;
  const never = isDescribed && whyNeverDue({ routine: timing, step, cycleSettings }, today);
  return (
    <Stack gap="none">
      <Row gap="none" style={styles.row}>
        <Tappable label={`Edit ${step.title}`} onPress={() => onOpen(step.id)} style={styles.text}>
          <Text variant="strong">{step.title}</Text>
          {isDescribed && <Hint>{describeStep(timing, step, today)}</Hint>}
          {never && (
            <Text variant="label" tone="accentText">
              {NEVER_DUE[never]}
            </Text>
          )}
        </Tappable>
        <OrderButtons name={step.title} index={index} isLast={isLast} onMove={onMove} />
      </Row>
      {error && <ErrorText>{error}</ErrorText>}
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -space.sm },
  text: { flex: 1 },
});
