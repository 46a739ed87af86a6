import { hasEntries } from '@selfcare/planner';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { OnceArrived } from '../../components/account/OnceArrived';
import { AddButton } from '../../components/common/Button';
import { Chip } from '../../components/common/Chips';
import { Failure } from '../../components/common/Message';
import { ListPage } from '../../components/common/Page';
import { Row } from '../../components/common/Stack';
import { PhaseChip } from '../../components/cycle/PhaseChip';
import { dayItems, renderDayItem, slotItems } from '../../components/day/dayItems';
import { SignInOffer, TrialLine } from '../../components/today/AccountNotices';
import { DataNotices } from '../../components/today/DataNotices';
import { EmptyToday } from '../../components/today/EmptyToday';
import { Greeting } from '../../components/today/Greeting';
import { LeftDrafts } from '../../components/today/LeftDrafts';
import { useLastEvening } from '../../hooks/useLastEvening';
import { usePlannedDays } from '../../hooks/usePlannedDays';
import { useRoutineActions } from '../../hooks/useRoutineActions';
import { useSlotSkip } from '../../hooks/useSlotSkip';
import { selectToday } from '../../store/selectors/plan';
import { weekdayAndDate } from '../../text/dates';

export function TodayScreen() {
  const { create, open } = useRoutineActions();
  const today = useSelector(selectToday);
  const { days, error, reload } = usePlannedDays(today, today);
  const day = days?.[0];
  const lastEvening = useLastEvening(today);
  const { shown, skipTo, hasSkipped, toggle } = useSlotSkip(day);

  const items = useMemo(() => {
    const title = lastEvening && `Last evening, ${weekdayAndDate(lastEvening.date, today)}`;
    return [
      ...(lastEvening ? slotItems(lastEvening, 'evening', { title, onOpen: open }) : []),
      ...(shown ? dayItems(shown, open) : []),
    ];
  }, [lastEvening, open, shown, today]);

  const whenEmpty = (
    <OnceArrived>
      <EmptyToday onCreate={create} />
    </OnceArrived>
  );
  return (
    <ListPage
      // A new day starts at its top.
      key={`${today} ${Boolean(lastEvening)}`}
      header={
        <>
          <Greeting />
          <PhaseChip />
          <TrialLine />
          <SignInOffer />
          <DataNotices />
          <LeftDrafts />
          {skipTo && (
            <Row>
              <Chip
                icon={hasSkipped ? 'arrow-up' : 'arrow-down'}
                label={hasSkipped ? 'Show earlier steps' : `Skip to this ${skipTo}`}
                onPress={toggle}
              />
            </Row>
          )}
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
