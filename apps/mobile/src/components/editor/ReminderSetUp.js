import { useState } from 'react';
import { useSelector } from 'react-redux';
import { titleOf } from '../../forms/routine/routineForm';
import { useReminderPermission } from '../../hooks/account/useReminderPermission';
import { useServices } from '../../hooks/useServices';
import { selectLive } from '../../store/selectors/records';
import { ReminderObstacle } from '../reminders/ReminderObstacle';
import { Button } from '../common/Button';
import { Hint } from '../common/Text';
import { NamesChoice } from '../reminders/NamesChoice';

/** Under a reminder `about` some of a draft's steps: what it needs to ring, and what it will show. */
export function ReminderSetUp({ routine, steps, about }) {
  const { reminders } = useServices();
  const { permission, request, mayBeDelayed } = useReminderPermission();
  const hasChosen = useSelector((state) => selectLive(state, 'preferences', {})?.reminderNames);
  // It stays in view once the person has chosen, and is then left to Settings.
  const [offersNames] = useState(!hasChosen);
  const named = { ...routine, name: routine.name.trim() || 'Your routine' };
  const titles = about.length > 0 ? about.map(titleOf) : [named.name];
  return (
    <>
      {reminders.ringOnlyWhileOpen && (
        <Hint>In a browser, reminders ring only while this app is open.</Hint>
      )}
      <ReminderObstacle permission={permission} mayBeDelayed={mayBeDelayed} />
      {permission === 'undetermined' && (
        <Button label="Allow notifications" tone="outline" onPress={request} />
      )}
      {offersNames && (
        <NamesChoice
          entries={titles.map((title) => ({ routine: named, step: { title } }))}
          steps={steps.map((step) => ({ ...step, routineId: routine.id }))}
        />
      )}
    </>
  );
}
