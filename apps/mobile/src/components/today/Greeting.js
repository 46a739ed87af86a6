import { slotAt } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { selectAccount } from '../../store/selectors/account';
import { selectNightEnds, selectToday } from '../../store/selectors/plan';
import { fullDate } from '../../text/dates';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';

function selectGreeting(state) {
  const { displayName } = selectAccount(state).user;
  const part = slotAt(state.clock.time, selectNightEnds(state));
  return displayName ? `Good ${part}, ${displayName}` : `Good ${part}`;
}

/** `children` stand beside the date. */
export function Greeting({ children }) {
  const today = useSelector(selectToday);
  return (
    <Stack gap="none">
      <Text tone="muted">{useSelector(selectGreeting)}</Text>
      <Row>
        <Stack grow>
          <Text variant="display" level={1}>
            {fullDate(today, today)}
          </Text>
        </Stack>
        {children}
      </Row>
    </Stack>
  );
}
