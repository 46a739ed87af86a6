import { useSelector } from 'react-redux';
import { selectAccount } from '../../store/selectors/account';
import { selectNightEnds, selectToday } from '../../store/selectors/plan';
import { fullDate, slotAt } from '../../text/dates';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

function selectGreeting(state) {
  const { displayName } = selectAccount(state).user;
  const part = slotAt(state.clock.time, selectNightEnds(state));
  return displayName ? `Good ${part}, ${displayName}` : `Good ${part}`;
}

export function Greeting() {
  const today = useSelector(selectToday);
  return (
    <Stack gap="hair">
      <Text tone="muted">{useSelector(selectGreeting)}</Text>
      <Text variant="display" level={1}>
        {fullDate(today, today)}
      </Text>
    </Stack>
  );
}
