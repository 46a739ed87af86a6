import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { Callout } from '../common/Card';
import { Hint, Text } from '../common/Text';

export function NotificationsOff() {
  const { reminders } = useServices();

  return (
    <Callout role="alert">
      <Text variant="label">Notifications are off in system settings</Text>
      {reminders.openSettings ? (
        <Button label="Open settings" tone="plain" onPress={reminders.openSettings} />
      ) : (
        <Hint>Allow them for this site from the icon beside the address bar.</Hint>
      )}
    </Callout>
  );
}
