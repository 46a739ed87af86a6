import { useSelector } from 'react-redux';
import { selectIsTracking, selectToday } from '../../store/selectors/plan';
import { describeCycleTies } from '../../text/cycle';
import { CATEGORY, labelIn } from '../../text/labels';
import { describeBounds, describeDays, describeSlots } from '../../text/schedules';
import { dotted } from '../../text/words';
import { Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

export function RoutineFacts({ routine, steps, children }) {
  const today = useSelector(selectToday);
  const isTracking = useSelector(selectIsTracking);
  const ties = describeCycleTies(routine);
  const limits = dotted(describeBounds(routine, today), ties);
  return (
    <Stack gap="hair" grow>
      <Text variant="strong">
        {dotted(labelIn(CATEGORY, routine.category).label, describeSlots(routine, steps))}
      </Text>
      <Hint>{describeDays(routine, steps)}</Hint>
      {limits ? <Hint>{limits}</Hint> : null}
      {ties && !isTracking && <Hint>It shows throughout until you track your cycle.</Hint>}
      {children}
    </Stack>
  );
}
