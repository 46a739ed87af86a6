import { reminderTimeOf } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { selectRoutines } from '../../store/selectors/records';
import { ListRow } from '../common/ListRow';
import { ReminderObstacle } from './ReminderObstacle';

const PERMISSION = {
  granted: 'Allowed',
  denied: 'Not allowed',
  undetermined: 'Tap to allow reminders',
};

const selectHasReminders = (state) =>
  selectRoutines(state).some((routine) => routine.isActive && reminderTimeOf(routine));

export function NotificationsRow() {
  const { permission, request, mayBeDelayed } = useReminderPermission();
  const hasReminders = useSelector(selectHasReminders);
  return (
    <ListRow
      icon="notifications-outline"
      title="Notifications"
      description={PERMISSION[permission]}
      onPress={permission === 'undetermined' ? request : undefined}
    >
      <ReminderObstacle permission={permission} mayBeDelayed={hasReminders && mayBeDelayed} />
    </ListRow>
  );
}
