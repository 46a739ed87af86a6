import { cyclePosition } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { LeaveCard } from '../../components/account/LeaveCard';
import { NameSheet } from '../../components/account/NameSheet';
import { NotificationsOff } from '../../components/account/NotificationsOff';
import { Card, Divider } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ListPage, TabTitle } from '../../components/common/Page';
import { useNotice } from '../../hooks/useNotice';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useTask } from '../../hooks/useTask';
import { saveExport } from '../../services/saveFile';
import { collectExport } from '../../store/exportData';
import { selectAccess, selectAccount } from '../../store/selectors/account';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { describeAccess } from '../../text/access';
import { describePosition } from '../../text/cycle';

const PERMISSION = {
  granted: 'Allowed',
  denied: 'Not allowed',
  undetermined: 'Tap to allow reminders',
};

function selectCycleLine(state) {
  const settings = selectCycleSettings(state);
  if (!settings?.enabled) return 'Not tracking';
  const position = cyclePosition(settings, selectToday(state));
  return position ? describePosition(position) : 'No period logged yet';
}

function ExportRow() {
  const dispatch = useDispatch();
  const notify = useNotice();
  const task = useTask();
  const exportAll = () =>
    dispatch(collectExport())
      .then((data) => saveExport(JSON.stringify(data)))
      .catch((error) => notify(`The export failed. ${error.message}`));
  return (
    <ListRow
      icon="download-outline"
      title="Export my data"
      description={task.isBusy ? 'Collecting it…' : 'Everything, as a JSON file'}
      endIcon={null}
      onPress={() => task.run(exportAll)}
    />
  );
}

export function SettingsScreen({ navigation }) {
  const { email, displayName } = useSelector((state) => selectAccount(state).user);
  const access = useSelector((state) => describeAccess(selectAccess(state), state.clock.timeZone));
  const cycle = useSelector(selectCycleLine);
  const { permission, request } = useReminderPermission();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <ListPage
      header={
        <>
          <TabTitle title="Settings" />
          <Card flush>
            <ListRow icon="mail-outline" title="Account" description={email} />
            <Divider />
            <ListRow
              icon="person-outline"
              title="Display name"
              description={displayName || 'Not set'}
              onPress={() => setIsNaming(true)}
            />
            <Divider />
            <ListRow
              icon="ribbon-outline"
              title="Subscription"
              description={access}
              onPress={() => navigation.navigate('Paywall')}
            />
          </Card>
          <Card flush>
            <ListRow
              icon="moon-outline"
              title="Cycle"
              description={cycle}
              onPress={() => navigation.navigate('Cycle')}
            />
            <Divider />
            <ListRow
              icon="notifications-outline"
              title="Notifications"
              description={PERMISSION[permission]}
              onPress={permission === 'undetermined' ? request : undefined}
            >
              {permission === 'denied' && <NotificationsOff />}
            </ListRow>
            <Divider />
            <ListRow
              icon="link-outline"
              title="Shared links"
              description="See and revoke them"
              onPress={() => navigation.navigate('Links')}
            />
            <Divider />
            <ExportRow />
          </Card>
          <LeaveCard />
          {isNaming && <NameSheet displayName={displayName} onClose={() => setIsNaming(false)} />}
        </>
      }
    />
  );
}
