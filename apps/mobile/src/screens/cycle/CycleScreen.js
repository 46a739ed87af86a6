import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/frame/Screen';
import { SwitchRow } from '../../components/fields/Switch';
import { Hint } from '../../components/common/Text';
import { CycleRows } from '../../components/cycle/CycleRows';
import { CycleSummary } from '../../components/cycle/CycleSummary';
import { LastStartForm } from '../../components/cycle/LastStartForm';
import { LogPeriodSheet } from '../../components/cycle/LogPeriodSheet';
import { useConfirm } from '../../hooks/useDialog';
import { useEdit } from '../../hooks/useEdit';
import { useNotice } from '../../hooks/useNotice';
import { usePeriodEntry } from '../../hooks/cycle/usePeriodEntry';
import { changeCycleSettings, eraseCycleData } from '../../store/edits/cycle';
import { selectCycleSettings, selectPeriods, selectToday } from '../../store/selectors/plan';

const ERASURE = {
  title: 'Erase your cycle data?',
  message:
    "Every logged period and your lengths are removed from all your devices and from the server. Your routines stay. This can't be undone.",
  action: 'Erase for good',
};

function FirstPeriodCard() {
  return (
    <Card>
      <LastStartForm latest={null} entry={usePeriodEntry()} />
    </Card>
  );
}

export function CycleScreen({ navigation }) {
  const dispatch = useDispatch();
  const edit = useEdit();
  const confirm = useConfirm();
  const notify = useNotice();
  const settings = useSelector(selectCycleSettings);
  // A device that had not heard of an erasure can leave a period without settings.
  const hasPeriods = useSelector(selectPeriods).length > 0;
  const today = useSelector(selectToday);
  const [isLogging, setIsLogging] = useState(false);
  const isOn = Boolean(settings?.enabled);

  async function erase() {
    if (!(await confirm(ERASURE))) return;
    dispatch(eraseCycleData());
    notify('Cycle data erased');
  }

  return (
    <Screen title="Cycle">
      <Card>
        <SwitchRow
          label="Track my cycle"
          description={!isOn && 'Show steps only in the phases or on the cycle days you choose'}
          value={isOn}
          onChange={(enabled) => edit(changeCycleSettings({ enabled }))}
        />
      </Card>
      {isOn && settings.lastPeriodStart && (
        <CycleSummary settings={settings} today={today} onLog={() => setIsLogging(true)} />
      )}
      {isOn && !settings.lastPeriodStart && <FirstPeriodCard />}
      {isOn && <CycleRows settings={settings} today={today} />}
      <Card flush>
        <ListRow
          title="Bring in periods"
          description="From drip, Clue, Flo, or your own list"
          onPress={() => navigation.navigate('ImportPeriods')}
        />
      </Card>
      <Hint centered>Phases are estimates for planning, not for contraception or diagnosis.</Hint>
      {(settings || hasPeriods) && (
        <Button label="Erase cycle data" tone="danger" onPress={erase} />
      )}
      {isLogging && <LogPeriodSheet onClose={() => setIsLogging(false)} />}
    </Screen>
  );
}
