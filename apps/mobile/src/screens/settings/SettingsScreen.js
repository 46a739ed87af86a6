import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ExportRow } from '../../components/account/ExportRow';
import { LeaveCard } from '../../components/account/LeaveCard';
import { LegalLinks } from '../../components/signIn/LegalLinks';
import { NameSheet } from '../../components/account/NameSheet';
import { NightRow } from '../../components/account/NightRow';
import { NotificationsRow } from '../../components/reminders/NotificationsRow';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ListPage, TabTitle } from '../../components/frame/Page';
import { Hint } from '../../components/common/Text';
import { ReportRow } from '../../components/report/ReportRow';
import { selectAccess, selectAccount } from '../../store/selectors/account';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { describeAccess } from '../../text/access';
import { describeCycle } from '../../text/cycle';

function selectCycleLine(state) {
  const settings = selectCycleSettings(state);
  return settings?.enabled ? describeCycle(settings, selectToday(state)) : 'Not tracking';
}

export function SettingsScreen({ navigation }) {
  const { email, emailConfirmed, hasPassword, displayName } = useSelector(
    (state) => selectAccount(state).user,
  );
  const access = useSelector((state) => describeAccess(selectAccess(state), state.clock.timeZone));
  const cycle = useSelector(selectCycleLine);
  const [isNaming, setIsNaming] = useState(false);
  return (
    <ListPage
      header={
        <>
          <TabTitle title="Settings" />
          <ListCard>
            <ListRow
              icon="mail-outline"
              title="Account"
              description={email}
              onPress={() => navigation.navigate('Email')}
            >
              {emailConfirmed === false && <Hint>Not confirmed yet</Hint>}
            </ListRow>
            <ListRow
              icon="lock-closed-outline"
              title="Password"
              description={hasPassword === false ? 'Not set: you sign in with a code' : 'Change it'}
              onPress={() => navigation.navigate('NewPassword')}
            />
            <ListRow
              icon="person-outline"
              title="Display name"
              description={displayName || 'Not set'}
              onPress={() => setIsNaming(true)}
            />
            <ListRow
              icon="ribbon-outline"
              title="Subscription"
              description={access}
              onPress={() => navigation.navigate('Paywall')}
            />
          </ListCard>
          <ListCard>
            <ListRow
              icon="moon-outline"
              title="Cycle"
              description={cycle}
              onPress={() => navigation.navigate('Cycle')}
            />
            <NotificationsRow />
            <ListRow
              icon="alarm-outline"
              title="Reminders"
              description="What rings next, and what it shows"
              onPress={() => navigation.navigate('Reminders')}
            />
            <NightRow />
            <ListRow
              icon="link-outline"
              title="Shared links"
              description="See and revoke them"
              onPress={() => navigation.navigate('Links')}
            />
            <ListRow
              icon="trash-outline"
              title="Recently deleted"
              description="Restore a routine or a product"
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
            <ListRow
              icon="enter-outline"
              title="Bring it in"
              description="A routine, periods, products or an export"
              onPress={() => navigation.navigate('Imports')}
            />
            <ReportRow />
            <ExportRow />
          </ListCard>
          <LeaveCard />
          <LegalLinks />
          {isNaming && <NameSheet displayName={displayName} onClose={() => setIsNaming(false)} />}
        </>
      }
    />
  );
}
