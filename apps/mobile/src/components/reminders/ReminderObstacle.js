import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { refreshReminders } from '../../store/reminders/refresh';
import { Button } from '../common/Button';
import { Callout } from '../common/Card';
import { ErrorText } from '../fields/Field';
import { Hint, Text } from '../common/Text';
import { NotificationsOff } from './NotificationsOff';

function SchedulingFailure({ message }) {
  const dispatch = useDispatch();
  const task = useTask();
  const retry = () => task.run(() => dispatch(refreshReminders()));
  return (
    <Callout role="alert">
      <Text variant="label">Some reminders couldn&apos;t be set on this device</Text>
      <Hint>{message}</Hint>
      <Button label="Try again" tone="plain" onPress={retry} />
    </Callout>
  );
}

function ExactAlarmsOff() {
  const { reminders } = useServices();
  const task = useTask();
  const open = () => task.run(reminders.openAlarmSettings);
  return (
    <Callout>
      <Text variant="label">Android may delay reminders by an hour</Text>
      <Hint>To get them on the minute, allow “Alarms & reminders” for this app.</Hint>
      <Button label="Open alarm settings" tone="plain" onPress={open} />
      {task.error && <ErrorText>{task.error.message}</ErrorText>}
    </Callout>
  );
}

/** What keeps reminders from ringing on time on this device, if anything does, and what to do. */
export function ReminderObstacle({ permission, mayBeDelayed }) {
  const failure = useSelector((state) => state.reminderFailure);
  if (permission === 'denied') return <NotificationsOff />;
  if (failure) return <SchedulingFailure message={failure.message} />;
  return mayBeDelayed ? <ExactAlarmsOff /> : null;
}
