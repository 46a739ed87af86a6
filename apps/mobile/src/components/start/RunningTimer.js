import { wallClockAt } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { useReminderPermission } from '../../hooks/account/useReminderPermission';
import { useServices } from '../../hooks/useServices';
import { timeOfDay } from '../../text/dates';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { TimerRing } from './TimerRing';

function promiseOf(time, { permission, mayBeDelayed }, { ringOnlyWhileOpen }) {
  if (permission !== 'granted') return `It ends at ${time}.\nWithout notifications, it won't ring.`;
  if (ringOnlyWhileOpen) return `It will ring at ${time}, if this app stays open.`;
  if (mayBeDelayed) return `It ends at ${time}.\nAndroid may ring later: Settings says why.`;
  return `You can put the phone down.\nIt will ring at ${time}.`;
}

/** A timer's ring, and whether it will be heard. */
export function RunningTimer({ timer: { startedAt, endsAt }, left, caption }) {
  const { reminders } = useServices();
  const allowed = useReminderPermission();
  const timeZone = useSelector((state) => state.clock.timeZone);
  const time = timeOfDay(wallClockAt(endsAt, timeZone).time);
  return (
    <>
      <TimerRing left={left} total={(endsAt - startedAt) / 1000} caption={caption} />
      {allowed.permission && (
        <Text tone="muted" centered>
          {promiseOf(time, allowed, reminders)}
        </Text>
      )}
      {allowed.permission === 'undetermined' && (
        <Button label="Allow notifications" tone="plain" onPress={allowed.request} />
      )}
    </>
  );
}
