import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { NotificationsRow } from '../../components/reminders/NotificationsRow';
import { Card, ListCard, SectionTitle } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/frame/Screen';
import { DeviceLimits } from '../../components/reminders/DeviceLimits';
import { NamesChoice } from '../../components/reminders/NamesChoice';
import { NextReminders } from '../../components/reminders/NextReminders';
import { RepeatsCard } from '../../components/reminders/RepeatsCard';
import { TestRow } from '../../components/reminders/TestRow';
import { useReminderPermission } from '../../hooks/account/useReminderPermission';
import { useServices } from '../../hooks/useServices';
import { selectUpcoming } from '../../store/reminders/wanted';
import { selectIsLocked } from '../../store/selectors/account';
import { selectAllOf } from '../../store/selectors/records';

const EXAMPLE = ['Cleanse', 'Moisturise'].map((title) => ({
  routine: { name: 'Evening skincare', category: 'skincare' },
  step: { title },
}));

// Only the parts of the state that the plan reads, so that a notice or a draft plans nothing anew.
const selectNext = createSelector(
  [
    (state) => state.clock,
    (state) => state.session,
    (state) => state.confirmed,
    (state) => state.outbox,
    (state) => state.sync,
  ],
  (clock, session, confirmed, outbox, sync) =>
    selectUpcoming({ clock, session, confirmed, outbox, sync }, clock.minute),
);

export function RemindersScreen({ navigation }) {
  const { reminders } = useServices();
  const { permission } = useReminderPermission();
  const isLocked = useSelector(selectIsLocked);
  const next = useSelector(selectNext);
  const steps = useSelector((state) => selectAllOf(state, 'step'));
  return (
    <Screen title="Reminders">
      <ListCard>
        {isLocked && (
          <ListRow
            icon="ribbon-outline"
            title="Reminders need Premium"
            description="They have stopped, and start again when you subscribe."
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <NotificationsRow />
        {permission === 'granted' && <TestRow />}
        {(reminders.ringOnlyWhileOpen || (permission === 'granted' && next.length > 0)) && (
          <DeviceLimits last={next.find(({ isLast }) => isLast)} />
        )}
      </ListCard>
      {!isLocked && (
        <>
          <SectionTitle icon="time-outline" title="Next" />
          <NextReminders reminders={next} />
        </>
      )}
      <SectionTitle icon="options-outline" title="Options" />
      <Card>
        <NamesChoice entries={next[0]?.entries ?? EXAMPLE} steps={steps} />
      </Card>
      <RepeatsCard canSnooze={reminders.hasButtons()} />
    </Screen>
  );
}
