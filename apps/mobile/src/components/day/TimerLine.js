import { useSelector } from 'react-redux';
import { useSecondsLeft } from '../../hooks/days/useSecondsLeft';
import { selectTimer } from '../../store/selectors/timers';
import { countdown } from '../../text/timers';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

/** A step's wait or duration, while it runs. */
export function TimerLine({ entry, date }) {
  const endsAt = useSelector((state) => selectTimer(state, entry, date)?.endsAt);
  const isWait = useSelector((state) => selectTimer(state, entry, date)?.kind === 'wait');
  const left = useSecondsLeft(endsAt);
  if (left === 0) return null;
  return (
    <Row gap="xs">
      <Icon name="hourglass-outline" scale="sm" />
      <Text variant="label" tone="accentText">
        {isWait ? `Wait ${countdown(left)}` : `${countdown(left)} to go`}
      </Text>
    </Row>
  );
}
