import { useSelector } from 'react-redux';
import { useReminderPermission } from '../../hooks/account/useReminderPermission';
import { selectHasReminders } from '../../store/selectors/plan';
import { ListRow } from '../common/ListRow';
import { ReminderObstacle } from './ReminderObstacle';

const PERMISSION = {
  granted: 'Allowed',
  denied: 'Not allowed',
  undetermined: 'Tap to allow reminders',
};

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
