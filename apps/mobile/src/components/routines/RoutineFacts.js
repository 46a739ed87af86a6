import { useSelector } from 'react-redux';
import { selectToday } from '../../store/selectors/plan';
import { CATEGORY, SLOT } from '../../text/labels';
import { describeBounds, describeDays, describePhases } from '../../text/schedules';
import { dotted } from '../../text/words';
import { Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

export function RoutineFacts({ routine, steps, children }) {
  const today = useSelector(selectToday);
  const limits = dotted(describeBounds(routine, today), describePhases(routine.cyclePhases));
  return (
    <Stack gap="hair" grow>
      <Text variant="strong">
        {dotted(CATEGORY[routine.category].label, SLOT[routine.timeSlot].label)}
      </Text>
      <Hint>{describeDays(routine, steps)}</Hint>
      {limits ? <Hint>{limits}</Hint> : null}
      {children}
    </Stack>
  );
}
