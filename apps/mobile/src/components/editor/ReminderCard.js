import { effectiveSlot } from '@selfcare/planner';
import { DEFAULT_REMINDER_TIME } from '../../forms/suggestions';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useServices } from '../../hooks/useServices';
import { ReminderObstacle } from '../account/ReminderObstacle';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DateField } from '../common/DateField';
import { SwitchRow } from '../common/Switch';
import { Hint } from '../common/Text';

export function ReminderCard({ routine, steps, error, onChange }) {
  const { reminders } = useServices();
  const { permission, request, mayBeDelayed } = useReminderPermission();
  const hasOtherSlots = steps.some((step) => effectiveSlot(routine, step) !== routine.timeSlot);

  function toggle(reminderEnabled) {
    // A half-typed time must not stay behind, out of sight.
    const mended = error && { reminderTime: DEFAULT_REMINDER_TIME[routine.timeSlot] };
    onChange({ reminderEnabled, ...mended });
    if (reminderEnabled) request();
  }

  return (
    <Card>
      <SwitchRow
        label="Reminder"
        description="On days when a step is due"
        value={Boolean(routine.reminderEnabled)}
        onChange={toggle}
      />
      {routine.reminderEnabled && (
        <>
          <DateField
            mode="time"
            label="Reminder time"
            hint={
              reminders.ringOnlyWhileOpen &&
              'In a browser, reminders ring only while this app is open.'
            }
            value={routine.reminderTime}
            error={error}
            onChange={(reminderTime) => onChange({ reminderTime })}
          />
          {hasOtherSlots && (
            <Hint>
              It rings once a day. For steps at another time of day to ring too, give them a routine
              of their own.
            </Hint>
          )}
          <ReminderObstacle permission={permission} mayBeDelayed={mayBeDelayed} />
          {permission === 'undetermined' && (
            <Button label="Allow notifications" tone="outline" onPress={request} />
          )}
        </>
      )}
    </Card>
  );
}
