import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { Callout } from '../common/Card';
import { Hint, Text } from '../common/Text';

const OFF = 'Notifications are off in system settings';
const MISSING = "This browser can't show reminders";

const IN_A_BROWSER = {
  addressBar: [OFF, 'Allow them for this site from the icon beside the address bar.'],
  deviceSettings: [OFF, "Allow them for this app in your device's settings, under Notifications."],
  homeScreen: [MISSING, 'Tap Share, then Add to Home Screen, and open the app from there.'],
  nowhere: [MISSING, 'They can still ring on your other devices.'],
};

export function NotificationsOff() {
  const { reminders } = useServices();
  const [title, advice] = reminders.openSettings ? [OFF] : IN_A_BROWSER[reminders.whereToAllow()];

  return (
    <Callout role="alert">
      <Text variant="label">{title}</Text>
      {reminders.openSettings ? (
        <Button label="Open settings" tone="plain" onPress={reminders.openSettings} />
      ) : (
        <Hint>{advice}</Hint>
      )}
    </Callout>
  );
}
