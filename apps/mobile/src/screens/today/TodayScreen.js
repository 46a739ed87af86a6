import { hasEntries } from '@selfcare/planner';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { AddButton } from '../../components/common/Button';
import { Failure } from '../../components/common/Message';
import { ListPage } from '../../components/common/Page';
import { PhaseChip } from '../../components/cycle/PhaseChip';
import { dayItems, renderDayItem, slotItems } from '../../components/day/dayItems';
import { PasswordOffer, TrialLine } from '../../components/today/AccountNotices';
import { EmptyToday } from '../../components/today/EmptyToday';
import { FirstSync } from '../../components/today/FirstSync';
import { Greeting } from '../../components/today/Greeting';
import { LeftDrafts } from '../../components/today/LeftDrafts';
import { useLastEvening } from '../../hooks/useLastEvening';
import { usePlannedDays } from '../../hooks/usePlannedDays';
import { useRoutineActions } from '../../hooks/useRoutineActions';
import { selectToday } from '../../store/selectors/plan';
import { weekdayAndDate } from '../../text/dates';

export function TodayScreen() {
  const { create, open } = useRoutineActions();
  const today = useSelector(selectToday);
  const hasSynced = useSelector((state) => state.sync.checkpoint.hasCurrent);
  const { days, error, reload } = usePlannedDays(today, today);
  const day = days?.[0];
  const lastEvening = useLastEvening(today);

  const items = useMemo(() => {
    const title = lastEvening && `Last evening, ${weekdayAndDate(lastEvening.date, today)}`;
    return [
      ...(lastEvening ? slotItems(lastEvening, 'evening', { title, onOpen: open }) : []),
      ...(day ? dayItems(day, open) : []),
    ];
  }, [day, lastEvening, open, today]);

  const whenEmpty = hasSynced ? <EmptyToday onCreate={create} /> : <FirstSync />;
  return (
    <ListPage
      header={
        <>
          <Greeting />
          <PhaseChip />
          <TrialLine />
          <PasswordOffer />
          <LeftDrafts />
        </>
      }
      items={items}
      renderItem={renderDayItem}
      footer={
        error ? <Failure error={error} onRetry={reload} /> : day && !hasEntries(day) && whenEmpty
      }
      floating={<AddButton label="New routine" onPress={create} />}
    />
  );
}
