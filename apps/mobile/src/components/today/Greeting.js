import { useSelector } from 'react-redux';
import { selectAccount } from '../../store/selectors/account';
import { selectToday } from '../../store/selectors/plan';
import { fullDate, NIGHT_ENDS } from '../../text/dates';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

function selectGreeting(state) {
  const { time } = state.clock;
  const { displayName } = selectAccount(state).user;
  const part =
    time < NIGHT_ENDS || time >= '18:00' ? 'evening' : time < '12:00' ? 'morning' : 'afternoon';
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
