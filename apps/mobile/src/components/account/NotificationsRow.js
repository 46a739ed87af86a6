import { useReminderPermission } from '../../hooks/useReminderPermission';
import { ListRow } from '../common/ListRow';
import { NotificationsOff } from './NotificationsOff';

const PERMISSION = {
  granted: 'Allowed',
  denied: 'Not allowed',
  undetermined: 'Tap to allow reminders',
};

export function NotificationsRow() {
  const { permission, request } = useReminderPermission();
  return (
    <ListRow
      icon="notifications-outline"
      title="Notifications"
      description={PERMISSION[permission]}
      onPress={permission === 'undetermined' ? request : undefined}
    >
      {permission === 'denied' && <NotificationsOff />}
    </ListRow>
  );
}
