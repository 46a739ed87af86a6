import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { Callout } from '../common/Card';
import { Hint, Text } from '../common/Text';

/** What stands between the person and their reminders, and the way past it. */
export function PermissionNote({ permission, onRequest }) {
  const { reminders } = useServices();
  if (permission === 'undetermined')
    return <Button label="Allow notifications" tone="outline" onPress={onRequest} />;
  if (permission !== 'denied') return null;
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
