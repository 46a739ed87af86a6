import { useSelector } from 'react-redux';
import { useReminderPermission } from '../../hooks/account/useReminderPermission';
import { selectIsLocked } from '../../store/selectors/account';
import { timeOfDay } from '../../text/dates';
import { dotted } from '../../text/words';
import { Hint } from '../common/Text';

/** When a routine's reminder rings or, with no `time`, that its steps have their own; and what keeps it from ringing. */
export function ReminderLine({ time }) {
  const isLocked = useSelector(selectIsLocked);
  const failure = useSelector((state) => state.reminderFailure);
  const { permission = 'granted', mayBeDelayed } = useReminderPermission();
  const obstacle =
    (isLocked && 'Needs Premium') ||
    (permission !== 'granted' && 'Not allowed on this device') ||
    (failure && 'May not ring: see Settings') ||
    (mayBeDelayed && 'May be delayed: see Settings');
  return (
    <Hint>
      {dotted(time ? `Reminder at ${timeOfDay(time)}` : "Reminders at its steps' times", obstacle)}
    </Hint>
  );
}
