import { useSelector } from 'react-redux';
import { selectHasPhases, selectToday } from '../../store/selectors/plan';
import { CATEGORY, labelIn } from '../../text/labels';
import { describeBounds, describeDays, describePhases, describeSlots } from '../../text/schedules';
import { dotted } from '../../text/words';
import { Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

export function RoutineFacts({ routine, steps, children }) {
  const today = useSelector(selectToday);
  const hasPhases = useSelector(selectHasPhases);
  const phases = describePhases(routine);
  const limits = dotted(describeBounds(routine, today), phases);
  return (
    <Stack gap="hair" grow>
      <Text variant="strong">
        {dotted(labelIn(CATEGORY, routine.category).label, describeSlots(routine, steps))}
      </Text>
      <Hint>{describeDays(routine, steps)}</Hint>
      {limits ? <Hint>{limits}</Hint> : null}
      {phases && !hasPhases && <Hint>It shows in every phase until you track your cycle.</Hint>}
      {children}
    </Stack>
  );
}
